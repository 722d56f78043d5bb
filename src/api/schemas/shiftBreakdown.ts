import { z } from 'zod';
import type { ShiftBreakdown } from '../../domain/register/shiftBreakdown';
import { centsSchema, idSchema, timestampSchema } from './primitives';

const figureSchema = z.object({ count: z.int().min(0), amount: z.int().nullish() });

/** The optional parts of a shift report. The app leaves out each one that is absent. */
export const shiftBreakdownSchema = z.object({
  salesByHour: z
    .array(z.object({ startsAt: timestampSchema, total: centsSchema }))
    .nullish()
    .describe('Oldest first. An hour without sales may be omitted.'),
  priceChanges: figureSchema
    .nullish()
    .describe('The amount is the net reduction from list prices.'),
  cashiers: z
    .array(
      z.object({
        cashierId: idSchema,
        cashierName: z.string(),
        sales: figureSchema.nullish(),
        refunds: figureSchema.nullish(),
        priceChanges: figureSchema.nullish(),
        removedItems: figureSchema
          .nullish()
          .describe('line_removed, qty_reduced and amount_reduced.'),
        clearedCarts: figureSchema.nullish().describe('cart_cleared and hold_deleted.'),
        otherEvents: figureSchema.nullish().describe('The other audit events. It has no amount.'),
      }),
    )
    .nullish(),
  earlierCounts: z
    .array(z.object({ amount: centsSchema, cashierName: z.string(), createdAt: timestampSchema }))
    .nullish()
    .describe('The cash_counted events, oldest first, except the one that closed the register.'),
}) satisfies z.ZodType<ShiftBreakdown>;
