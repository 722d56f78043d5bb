import { z } from 'zod';
import { amountSchema, centsSchema } from '../money/money';
import { idSchema, timestampSchema } from '../primitives';

export const registerSessionSchema = z.object({
  id: idSchema,
  cashierId: idSchema,
  cashierName: z.string(),
  deviceId: idSchema,
  openedAt: timestampSchema,
  openingFloat: amountSchema,
  status: z.enum(['open', 'closed']),
  closedAt: timestampSchema.nullish(),
  countedCash: amountSchema.nullish(),
  expectedCash: z.int().nullish(),
});

export type RegisterSession = z.infer<typeof registerSessionSchema>;

export const registerSummarySchema = registerSessionSchema.extend({
  saleCount: z.int().min(0),
  cashReceived: centsSchema.describe('The cash handed over, before change.'),
  changeGiven: centsSchema,
  cardTotal: centsSchema,
  cashInTotal: centsSchema.nullish().describe('Sent with the cash_movements feature.'),
  cashOutTotal: centsSchema.nullish().describe('Sent with the cash_movements feature.'),
  expectedCash: z
    .int()
    .describe('openingFloat + cashReceived - changeGiven + cashInTotal - cashOutTotal'),
});

export type RegisterSummary = z.infer<typeof registerSummarySchema>;
