import { z } from 'zod';
import { cashMovementSchema } from './cashMovement';
import { centsSchema } from '../money/money';
import { timestampSchema } from '../primitives';
import { registerSummarySchema } from './registerSession';
import { taxByRateSchema } from '../pricing/totals';

/** The sums over one register session's sales, and its cash movements, oldest first. */
export const shiftReportSchema = registerSummarySchema.extend({
  deviceName: z.string(),
  generatedAt: timestampSchema,
  subtotal: centsSchema,
  discountTotal: centsSchema,
  feeTotal: centsSchema,
  taxTotal: centsSchema,
  total: centsSchema,
  taxes: z.array(taxByRateSchema),
  movements: z.array(cashMovementSchema),
});

export type ShiftReport = z.infer<typeof shiftReportSchema>;
