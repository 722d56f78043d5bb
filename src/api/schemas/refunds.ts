import { z } from 'zod';
import { MAX_LINE_COUNT } from '../../domain/cart/cart';
import {
  MAX_REFUND_REASON_LENGTH,
  type PaidFee,
  type Refund,
  type RefundAmounts,
  type RefundSummary,
} from '../../domain/refund/refund';
import { lineSchema, pricingModeSchema, taxByRateSchema } from './pricing';
import { amountSchema, idSchema, taxRateSchema, timestampSchema } from './primitives';

const refundAmountsSchema = z.object({
  total: amountSchema.describe('With tax, before cash rounding.'),
  taxTotal: amountSchema,
  card: amountSchema,
  cash: amountSchema,
}) satisfies z.ZodType<RefundAmounts>;

export const paidFeeSchema = z.object({
  id: idSchema.describe('The id of the rule.'),
  name: z.string(),
  amount: amountSchema,
  tax: amountSchema,
  taxRate: taxRateSchema,
}) satisfies z.ZodType<PaidFee>;

const saleSourceSchema = z.object({
  type: z.literal('sale'),
  saleId: idSchema,
  previousRefundCount: z.int().min(0).describe('How many refunds of the sale the cashier saw.'),
  lines: z.array(z.object({ lineId: idSchema, qty: lineSchema.shape.qty })).max(MAX_LINE_COUNT),
  feeIds: z.array(idSchema),
});

const noReceiptSourceSchema = pricingModeSchema.extend({
  type: z.literal('no_receipt'),
  lines: z
    .array(lineSchema.extend({ id: idSchema }))
    .min(1)
    .max(MAX_LINE_COUNT),
});

/** What the manager approved. It is stored before it is sent, and every retry sends it unchanged. */
export const refundRequestSchema = z.object({
  attemptId: idSchema,
  cashierId: idSchema.describe('Who made the refund. Another cashier may resend it.'),
  registerSessionId: idSchema.describe('The register session that pays.'),
  approvalId: idSchema,
  reason: z.string().min(1).max(MAX_REFUND_REASON_LENGTH),
  isRestocked: z.boolean(),
  source: z.discriminatedUnion('type', [saleSourceSchema, noReceiptSourceSchema]),
  amounts: refundAmountsSchema,
});

export type RefundRequest = z.infer<typeof refundRequestSchema>;

const refundSummarySchema = refundAmountsSchema.extend({
  id: idSchema,
  number: z.string().min(1),
  saleId: idSchema.nullish().describe('Absent for a return without a receipt.'),
  saleNumber: z.string().nullish(),
  cashierName: z.string(),
  customerName: z.string().nullish(),
  reason: z.string(),
  createdAt: timestampSchema,
}) satisfies z.ZodType<RefundSummary>;

/** A recorded refund, with everything that its slip shows. */
export const refundSchema = refundSummarySchema.extend({
  attemptId: idSchema,
  registerSessionId: idSchema,
  managerName: z.string(),
  customerId: idSchema.nullish(),
  isRestocked: z.boolean(),
  lines: z
    .array(lineSchema.extend({ id: idSchema, net: amountSchema, tax: amountSchema }))
    .describe('Each with the refunded qty, net and tax.'),
  fees: z.array(paidFeeSchema),
  taxes: z.array(taxByRateSchema),
  pricesIncludeTax: pricingModeSchema.shape.pricesIncludeTax,
  cardReferences: z.array(z.string()).nullish().describe("Those of the sale's card tenders."),
  pointsRevoked: z.int().min(0).nullish().describe('Earned points that were taken back.'),
  pointsReturned: z.int().min(0).nullish().describe('Redeemed points that were given back.'),
}) satisfies z.ZodType<Refund>;

export const cancelRefundResponseSchema = z.object({
  attemptId: idSchema,
  refund: refundSchema.nullable().describe('null when the attempt is stored as rejected.'),
});

export type CancelRefundResponse = z.infer<typeof cancelRefundResponseSchema>;

/** The store's refunds, newest first. */
export const refundPageSchema = z.object({
  refunds: z.array(refundSummarySchema),
  cursor: z.string().nullish().describe('Absent on the last page.'),
});

export type RefundPage = z.infer<typeof refundPageSchema>;
