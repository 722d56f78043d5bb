import { z } from 'zod';
import { MAX_QTY, type Line } from '../../domain/cart/cart';
import type { Adjustment, TaxByRate, Totals } from '../../domain/pricing/totals';
import {
  amountSchema,
  centsSchema,
  createOpenEnumSchema,
  idSchema,
  taxRateSchema,
} from './primitives';

export const lineSchema = z.object({
  productId: idSchema,
  nameSnapshot: z.string(),
  unitPrice: amountSchema,
  qty: z.int().min(1).max(MAX_QTY),
  taxRate: taxRateSchema,
}) satisfies z.ZodType<Line>;

/** A manager's approval of one manager-only rule on one cart. */
export const ruleApprovalSchema = z.object({ ruleId: idSchema, approvalId: idSchema });

export const totalsSchema = z.object({
  subtotal: centsSchema,
  discountTotal: centsSchema,
  feeTotal: centsSchema,
  taxTotal: centsSchema,
  total: amountSchema,
}) satisfies z.ZodType<Totals>;

/** The amount of one applied rule or reward. Discounts and rewards subtract; fees add. */
export const adjustmentSchema = z.object({
  id: idSchema.describe('The id of the rule or reward.'),
  kind: createOpenEnumSchema(['discount', 'reward', 'fee']),
  name: z.string(),
  amount: centsSchema,
}) satisfies z.ZodType<Adjustment>;

export const taxByRateSchema = z.object({
  rate: taxRateSchema,
  amount: centsSchema,
}) satisfies z.ZodType<TaxByRate>;
