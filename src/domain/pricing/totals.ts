import { z } from 'zod';
import { amountSchema, centsSchema, taxRateSchema } from '../money/money';
import { idSchema } from '../primitives';

export const totalsSchema = z.object({
  subtotal: centsSchema,
  discountTotal: centsSchema,
  feeTotal: centsSchema,
  taxTotal: centsSchema,
  total: amountSchema,
});

export type Totals = z.infer<typeof totalsSchema>;

/** The amount of one applied rule or reward. Discounts and rewards subtract; fees add. */
export const adjustmentSchema = z.object({
  id: idSchema.describe('The id of the rule or reward.'),
  kind: z.enum(['discount', 'reward', 'fee']),
  name: z.string(),
  amount: centsSchema,
});

export type Adjustment = z.infer<typeof adjustmentSchema>;

export const taxByRateSchema = z.object({ rate: taxRateSchema, amount: centsSchema });

export type TaxByRate = z.infer<typeof taxByRateSchema>;

export function getSignedAmount(adjustment: Adjustment): number {
  return adjustment.kind === 'fee' ? adjustment.amount : -adjustment.amount;
}

/** Sums `taxes` per rate, in ascending order of rate. The zero rate is left out. */
export function groupTaxesByRate(taxes: readonly TaxByRate[]): TaxByRate[] {
  const amountByRate = new Map<number, number>();
  for (const { rate, amount } of taxes) {
    amountByRate.set(rate, (amountByRate.get(rate) ?? 0) + amount);
  }
  return Array.from(amountByRate, ([rate, amount]) => ({ rate, amount }))
    .filter(tax => tax.rate > 0)
    .sort((a, b) => a.rate - b.rate);
}
