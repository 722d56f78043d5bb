import { z } from 'zod';
import { MAX_NOTE_LENGTH, MAX_QTY, type Line } from '../../domain/cart/cart';
import { WEIGHT_UNITS, type LineDetails } from '../../domain/cart/lineDetails';
import type { Adjustment, PricingMode, TaxByRate, Totals } from '../../domain/pricing/totals';
import {
  amountSchema,
  centsSchema,
  createOpenEnumSchema,
  idSchema,
  taxRateSchema,
} from './primitives';
import { withReadingRule } from './readingRules';

const ageSchema = z.int().min(0).max(150);

const lineDetailsSchema = z.object({
  weight: z
    .object({ thousandths: z.int().min(1), unit: z.enum(WEIGHT_UNITS), pricePerUnit: amountSchema })
    .nullish(),
  labelCode: z.string().nullish().describe('The scanned code of a scale label.'),
  openPrice: z
    .object({ description: z.string().nullish(), barcode: z.string().nullish() })
    .nullish(),
  priceChange: z
    .object({
      listPrice: amountSchema,
      reason: z.string(),
      approvalId: idSchema.nullish(),
      approvedQty: z
        .int()
        .min(1)
        .max(MAX_QTY)
        .nullish()
        .describe('The qty that approvalId was granted for.'),
    })
    .nullish(),
  depositForLineId: idSchema.nullish(),
}) satisfies z.ZodType<LineDetails>;

/** What a held cart, a sale request and a sale carry with the sale_details feature. */
export const orderDetailsSchema = z.object({
  note: z.string().max(MAX_NOTE_LENGTH).nullish(),
  checkedAge: ageSchema.nullish().describe('The highest minimumAge for which an ID was checked.'),
});

export const lineSchema = z.object({
  id: idSchema.nullish().describe('Sent with the sale_details or refunds feature.'),
  productId: idSchema,
  nameSnapshot: z.string(),
  unitPrice: amountSchema,
  qty: z.int().min(1).max(MAX_QTY),
  taxRate: taxRateSchema,
  isExemptFromRules: z.boolean().nullish(),
  minimumAge: ageSchema.nullish(),
  details: lineDetailsSchema.nullish(),
}) satisfies z.ZodType<Line>;

/** A manager's approval of one manager-only rule on one cart. */
export const ruleApprovalSchema = z.object({
  ruleId: idSchema,
  approvalId: idSchema,
  approvedSubtotal: centsSchema
    .nullish()
    .describe('The subtotal that the manager saw. Without it, a recalled cart asks again.'),
});

export const totalsSchema = z.object({
  subtotal: centsSchema,
  discountTotal: centsSchema,
  feeTotal: centsSchema,
  taxTotal: centsSchema,
  total: amountSchema,
}) satisfies z.ZodType<Totals>;

/** An unreadable mode makes its record unreadable, since the default mode has other totals. */
export const pricingModeSchema = z.object({
  pricesIncludeTax: withReadingRule(z.boolean(), { isEssential: true })
    .nullish()
    .describe('Whether prices, fixed discounts and fees contain their tax. Defaults to false.'),
  cashRoundingIncrement: amountSchema
    .nullish()
    .describe('What is due in cash is rounded half-up to a multiple of this. 0 means no rounding.'),
}) satisfies z.ZodType<PricingMode>;

export const cashRoundingSchema = withReadingRule(z.int(), { isEssential: true })
  .nullish()
  .describe('What the tenders paid less the total. Negative when cash was rounded down.');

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
  // A refund's net and tax are rounded separately, so a share of a cent or two can be negative.
  net: z
    .int()
    .nullish()
    .describe('With pricesIncludeTax: what was sold at this rate, without its tax.'),
}) satisfies z.ZodType<TaxByRate>;
