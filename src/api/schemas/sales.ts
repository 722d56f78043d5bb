import { z } from 'zod';
import { MAX_LINE_COUNT } from '../../domain/cart/cart';
import { MAX_REFERENCE_LENGTH, type Tender } from '../../domain/payment/tender';
import type { Sale, SaleSummary } from '../../domain/sale/sale';
import { loyaltyRewardSchema, pricingRuleSchema } from './catalog';
import {
  adjustmentSchema,
  cashRoundingSchema,
  lineSchema,
  orderDetailsSchema,
  pricingModeSchema,
  ruleApprovalSchema,
  taxByRateSchema,
  totalsSchema,
} from './pricing';
import {
  amountSchema,
  centsSchema,
  createOpenEnumSchema,
  idSchema,
  timestampSchema,
} from './primitives';
import { withFallback, withReadingRule } from './readingRules';
import { paidFeeSchema, refundSchema } from './refunds';

export const MAX_SALE_QUERY_LENGTH = 64;

export const tenderSchema = z.object({
  method: z.enum(['cash', 'card']),
  amount: amountSchema.describe('What this tender pays.'),
  tendered: amountSchema.nullish().describe('The cash handed over.'),
  reference: z.string().max(MAX_REFERENCE_LENGTH).nullish(),
}) satisfies z.ZodType<Tender>;

const recordedMethodSchema = createOpenEnumSchema(tenderSchema.shape.method.options);

/** What the cashier confirmed. It is stored before it is sent, and every retry sends it unchanged. */
export const saleRequestSchema = z.object({
  attemptId: idSchema,
  cashierId: idSchema.describe('Who confirmed the payment. Another cashier may resend it.'),
  registerSessionId: idSchema,
  lines: z.array(lineSchema).min(1).max(MAX_LINE_COUNT),
  ...orderDetailsSchema.shape,
  rules: z.array(pricingRuleSchema),
  approvals: z.array(ruleApprovalSchema),
  reward: loyaltyRewardSchema.nullish(),
  customerId: idSchema.nullish(),
  totals: totalsSchema,
  tenders: z.array(tenderSchema),
  ...pricingModeSchema.shape,
  cashRounding: cashRoundingSchema,
});
export type SaleRequest = z.infer<typeof saleRequestSchema>;

/** A recorded sale, with everything that its receipt shows. */
export const saleSchema = totalsSchema.extend({
  id: idSchema,
  number: z.string().min(1),
  attemptId: idSchema,
  cartId: idSchema,
  registerSessionId: idSchema,
  cashierName: z.string(),
  customerName: z.string().nullish(),
  lines: z.array(
    lineSchema.extend({
      net: amountSchema
        .nullish()
        .describe('The amount after discounts. Sent with the refunds feature.'),
      tax: amountSchema.nullish().describe('Sent with the refunds feature.'),
    }),
  ),
  fees: z.array(paidFeeSchema).nullish().describe('Sent with the refunds feature.'),
  ...orderDetailsSchema.shape,
  adjustments: z.array(adjustmentSchema),
  taxes: z.array(taxByRateSchema),
  tenders: z.array(tenderSchema.extend({ method: recordedMethodSchema })),
  changeDue: centsSchema,
  ...pricingModeSchema.shape,
  cashRounding: cashRoundingSchema,
  pointsEarned: withFallback(z.int().min(0), 0),
  pointsSpent: z.int().min(0).nullish().describe('The cost of the redeemed reward.'),
  pointsBalance: z.int().nullish().describe("The customer's points after this sale."),
  createdAt: timestampSchema,
}) satisfies z.ZodType<Sale>;

/** Unreadable refunds make the sale unreadable, since it would look unrefunded without them. */
export const saleWithRefundsSchema = saleSchema.extend({
  refunds: withReadingRule(z.array(refundSchema), { isEssential: true })
    .nullish()
    .describe('Oldest first.'),
}) satisfies z.ZodType<Sale>;

/** A row of Recent sales. */
const saleSummarySchema = z.object({
  id: idSchema,
  number: z.string().min(1),
  deviceId: idSchema,
  deviceName: z.string(),
  cashierName: z.string(),
  customerName: z.string().nullish(),
  tenderMethods: z.array(recordedMethodSchema).describe('Each method used, once.'),
  total: amountSchema,
  refundStatus: z.enum(['partial', 'full']).nullish().describe('Absent until the first refund.'),
  createdAt: timestampSchema,
}) satisfies z.ZodType<SaleSummary>;

export const cancelAttemptResponseSchema = z.object({
  attemptId: idSchema,
  sale: saleSchema.nullable().describe('null when the attempt is stored as rejected.'),
});

export type CancelAttemptResponse = z.infer<typeof cancelAttemptResponseSchema>;

export const saleListQuerySchema = z.object({
  query: z
    .string()
    .max(MAX_SALE_QUERY_LENGTH)
    .optional()
    .describe('Part of a number. With the refunds feature, also a customer name or an amount.'),
  cursor: z.string().optional().describe('From the previous page.'),
});

/** The store's sales, newest first. */
export const salePageSchema = z.object({
  sales: z.array(saleSummarySchema),
  cursor: z.string().nullish().describe('Absent on the last page.'),
});

export type SalePage = z.infer<typeof salePageSchema>;
