import { z } from 'zod';
import { amountSchema, sumAmounts, taxRateSchema } from '../money/money';
import { idSchema, revisionSchema, timestampSchema } from '../primitives';

export const MAX_QTY = 999;
export const MAX_LINE_COUNT = 2_000;
export const MAX_LABEL_LENGTH = 60;

export const cartLineSchema = z.object({
  productId: idSchema,
  nameSnapshot: z.string(),
  unitPrice: amountSchema,
  qty: z.int().min(1).max(MAX_QTY),
  taxRate: taxRateSchema,
});

export type CartLine = z.infer<typeof cartLineSchema>;

/** A manager's approval of one manager-only rule on one cart. */
export const ruleApprovalSchema = z.object({ ruleId: idSchema, approvalId: idSchema });

/** The fields that a cart has in every status. */
export const cartSchema = z.object({
  id: idSchema,
  lines: z.array(cartLineSchema).max(MAX_LINE_COUNT),
  customerId: idSchema.nullish(),
  customerName: z.string().nullish(),
  appliedRuleIds: z.array(idSchema),
  approvals: z.array(ruleApprovalSchema),
  redeemedRewardId: idSchema.nullish(),
  label: z.string().nullish(),
  revision: revisionSchema.describe('Incremented by each hold and each claim.'),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});

export type Cart = z.infer<typeof cartSchema>;

export const heldCartSchema = cartSchema.extend({
  status: z.literal('held'),
  cashierName: z.string(),
  total: amountSchema,
});

export type HeldCart = z.infer<typeof heldCartSchema>;

export function countItems(lines: readonly CartLine[]): number {
  return sumAmounts(lines.map(line => line.qty));
}

export function getLineTotal(line: CartLine): number {
  return line.unitPrice * line.qty;
}
