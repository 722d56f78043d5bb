import { z } from 'zod';
import {
  MAX_CREDENTIAL_LENGTH,
  MAX_PIN_LENGTH,
  MIN_PIN_LENGTH,
  type Cashier,
} from '../../domain/auth/cashier';
import { MAX_QTY } from '../../domain/cart/cart';
import { tokenSchema } from './pairing';
import { amountSchema, centsSchema, idSchema, timestampSchema } from './primitives';
import { registerSessionSchema } from './registerSessions';

const pinSchema = z.string().regex(/^\d+$/).min(MIN_PIN_LENGTH).max(MAX_PIN_LENGTH);

const cashierSchema = z.object({
  id: idSchema,
  name: z.string(),
  isManager: z.boolean(),
}) satisfies z.ZodType<Cashier>;

export const signInRequestSchema = z.union([
  z.object({ pin: pinSchema }),
  z.object({
    username: z.string().min(1).max(MAX_CREDENTIAL_LENGTH),
    password: z.string().min(1).max(MAX_CREDENTIAL_LENGTH),
  }),
]);

export type SignInRequest = z.infer<typeof signInRequestSchema>;

export const signInResponseSchema = z.object({
  cashier: cashierSchema,
  sessionToken: tokenSchema,
  expiresAt: timestampSchema,
  registerSession: registerSessionSchema.nullish().describe("This device's open register session."),
});

export type SignInResponse = z.infer<typeof signInResponseSchema>;

const managerPinSchema = z.object({
  pin: pinSchema.optional().describe('A manager PIN. A signed-in manager omits it.'),
});

export const approvalRequestSchema = z.discriminatedUnion('approvalType', [
  managerPinSchema.extend({ approvalType: z.literal('settings') }),
  managerPinSchema.extend({
    approvalType: z.literal('rule'),
    ruleId: idSchema,
    cartId: idSchema,
    subtotal: centsSchema
      .optional()
      .describe(
        'The largest subtotal that the approval covers, without lines that are exempt from rules.',
      ),
  }),
  managerPinSchema.extend({
    approvalType: z.literal('cash_difference'),
    registerSessionId: idSchema,
    countedCash: amountSchema,
  }),
  managerPinSchema.extend({
    approvalType: z.literal('refund'),
    attemptId: idSchema,
    amount: amountSchema.describe('The card and cash amounts together.'),
  }),
  managerPinSchema.extend({ approvalType: z.literal('cash_movement'), movementId: idSchema }),
  managerPinSchema.extend({ approvalType: z.literal('shift_report'), registerSessionId: idSchema }),
  managerPinSchema.extend({
    approvalType: z.literal('price_change'),
    cartId: idSchema,
    lineId: idSchema,
    productId: idSchema,
    unitPrice: amountSchema,
    qty: z.int().min(1).max(MAX_QTY),
  }),
]);

export type ApprovalRequest = z.infer<typeof approvalRequestSchema>;

export const approvalResponseSchema = z.object({ approvalId: idSchema, managerName: z.string() });

export type ApprovalResponse = z.infer<typeof approvalResponseSchema>;
