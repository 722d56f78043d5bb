import { z } from 'zod';
import { cartLineSchema, MAX_LINE_COUNT, ruleApprovalSchema } from '../cart/cart';
import { loyaltyRewardSchema } from '../customer/customer';
import { amountSchema, centsSchema } from '../money/money';
import { pricingRuleSchema } from '../pricing/pricingRule';
import { idSchema, timestampSchema } from '../primitives';
import { tenderSchema } from '../payment/tender';
import { adjustmentSchema, taxByRateSchema, totalsSchema } from '../pricing/totals';

/** What the cashier confirmed. It is stored before it is sent, and every retry sends it unchanged. */
export const saleRequestSchema = z.object({
  attemptId: idSchema,
  cashierId: idSchema.describe('Who confirmed the payment. Another cashier may resend it.'),
  registerSessionId: idSchema,
  lines: z.array(cartLineSchema).min(1).max(MAX_LINE_COUNT),
  rules: z.array(pricingRuleSchema),
  approvals: z.array(ruleApprovalSchema),
  reward: loyaltyRewardSchema.nullish(),
  customerId: idSchema.nullish(),
  totals: totalsSchema,
  tenders: z.array(tenderSchema),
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
  lines: z.array(cartLineSchema),
  adjustments: z.array(adjustmentSchema),
  taxes: z.array(taxByRateSchema),
  tenders: z.array(tenderSchema),
  changeDue: centsSchema,
  pointsEarned: z.int().min(0),
  createdAt: timestampSchema,
});

export type Sale = z.infer<typeof saleSchema>;

/** A row of Recent sales. */
export const saleSummarySchema = z.object({
  id: idSchema,
  number: z.string().min(1),
  deviceId: idSchema,
  deviceName: z.string(),
  cashierName: z.string(),
  customerName: z.string().nullish(),
  tenderMethods: z.array(tenderSchema.shape.method).describe('Each method used, once.'),
  total: amountSchema,
  createdAt: timestampSchema,
});

export type SaleSummary = z.infer<typeof saleSummarySchema>;
