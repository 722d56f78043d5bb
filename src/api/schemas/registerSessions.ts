import { z } from 'zod';
import { MAX_DIFFERENCE_NOTE_LENGTH } from '../../domain/register/cashDifference';
import type { RegisterSession, RegisterSummary } from '../../domain/register/registerSession';
import type { ShiftReport } from '../../domain/register/shiftReport';
import { cashMovementSchema } from './cashMovements';
import { cashRoundingSchema, taxByRateSchema } from './pricing';
import { amountSchema, centsSchema, idSchema, timestampSchema } from './primitives';
import { withFallback, withReadingRule } from './readingRules';
import { shiftBreakdownSchema } from './shiftBreakdown';

export const registerSessionSchema = z.object({
  id: idSchema,
  cashierId: idSchema,
  cashierName: z.string(),
  deviceId: idSchema,
  openedAt: timestampSchema,
  openingFloat: amountSchema,
  status: z.enum(['open', 'closed']),
  closedAt: timestampSchema.nullish(),
  closedByName: z.string().nullish(),
  countedCash: withFallback(amountSchema.nullish(), null),
  expectedCash: z.int().nullish(),
  differenceNote: z.string().nullish(),
  differenceManagerName: z.string().nullish().describe('Who approved the closing difference.'),
}) satisfies z.ZodType<RegisterSession>;

export const registerSummarySchema = registerSessionSchema.extend({
  saleCount: z.int().min(0),
  cashReceived: centsSchema.describe('The cash handed over, before change.'),
  changeGiven: centsSchema,
  cardTotal: centsSchema,
  cashRounding: cashRoundingSchema.describe("The sum of the sales' cashRounding."),
  cashInTotal: centsSchema.nullish().describe('Sent with the cash_movements feature.'),
  cashOutTotal: centsSchema.nullish().describe('Sent with the cash_movements feature.'),
  refundCount: z.int().min(0).nullish().describe('Sent with the refunds feature.'),
  refundTotal: centsSchema.nullish().describe('With tax, before cash rounding.'),
  cashRefunded: centsSchema.nullish(),
  cardRefunded: centsSchema.nullish(),
  expectedCash: z
    .int()
    .describe(
      'openingFloat + cashReceived - changeGiven + cashInTotal - cashOutTotal - cashRefunded',
    ),
}) satisfies z.ZodType<RegisterSummary>;

/** The sums over one register session's sales, and its cash movements, oldest first. */
export const shiftReportSchema = withReadingRule(
  registerSummarySchema.extend({
    deviceName: z.string(),
    generatedAt: timestampSchema,
    subtotal: centsSchema,
    discountTotal: centsSchema,
    feeTotal: centsSchema,
    taxTotal: centsSchema,
    total: centsSchema,
    taxes: z.array(taxByRateSchema),
    refundTaxTotal: centsSchema.nullish().describe('The tax in refundTotal.'),
    refundTaxes: z.array(taxByRateSchema).nullish(),
    movements: z.array(cashMovementSchema),
    ...shiftBreakdownSchema.shape,
  }),
  { canSkipItems: true },
) satisfies z.ZodType<ShiftReport>;

export const openRegisterRequestSchema = z.object({ openingFloat: amountSchema });

export const closeRegisterRequestSchema = z.object({
  countedCash: amountSchema,
  differenceNote: z
    .string()
    .max(MAX_DIFFERENCE_NOTE_LENGTH)
    .optional()
    .describe('Sent with approvalId when the difference is beyond cashDifferenceLimit.'),
  approvalId: idSchema.optional(),
});

export const shiftReportQuerySchema = z.object({
  approvalId: idSchema
    .optional()
    .describe('Required while the register session is open, unless a manager is signed in.'),
});
