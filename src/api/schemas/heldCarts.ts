import { z } from 'zod';
import { MAX_LINE_COUNT } from '../../domain/cart/cart';
import { lineSchema, orderDetailsSchema, ruleApprovalSchema } from './pricing';
import { amountSchema, idSchema, revisionSchema, timestampSchema } from './primitives';
import { withFallback } from './readingRules';

const heldLineSchema = lineSchema.extend({
  declinedPrice: lineSchema
    .pick({ unitPrice: true, taxRate: true })
    .nullish()
    .describe(
      'A catalog price that the cashier declined. Without it, another register asks again.',
    ),
});

export const heldCartSchema = z.object({
  id: idSchema,
  lines: z.array(heldLineSchema).max(MAX_LINE_COUNT),
  customerId: idSchema.nullish(),
  customerName: z.string().nullish(),
  appliedRuleIds: z.array(idSchema),
  approvals: z.array(ruleApprovalSchema),
  redeemedRewardId: idSchema.nullish(),
  label: z.string().nullish(),
  ...orderDetailsSchema.shape,
  revision: revisionSchema.describe('Incremented by each hold and each claim.'),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
  status: withFallback(z.literal('held'), 'held'),
  cashierName: z.string(),
  total: amountSchema,
});
export type WireHeldCart = z.infer<typeof heldCartSchema>;

export const heldCartListSchema = z.object({ carts: z.array(heldCartSchema) });

export type HeldCartList = z.infer<typeof heldCartListSchema>;

export const claimRequestSchema = z.object({ revision: revisionSchema });

export const deleteHeldCartQuerySchema = z.object({ revision: z.coerce.number().int().min(0) });

/** The response to saving or deleting a held cart, whether or not anything changed. */
export const heldCartAcknowledgementSchema = z.object({ id: idSchema });

export type HeldCartAcknowledgement = z.infer<typeof heldCartAcknowledgementSchema>;
