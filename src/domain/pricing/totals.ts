import type { Cents } from '../money/money';

export interface Totals {
  subtotal: Cents;
  discountTotal: Cents;
  feeTotal: Cents;
  taxTotal: Cents;
  total: Cents;
}

/** How a store turns prices into what is due. An absent field means added tax, or no rounding. */
export interface PricingMode {
  /** Whether prices, fixed discounts and fees contain their tax. */
  pricesIncludeTax?: boolean | null;
  /** What is due in cash is rounded half-up to a multiple of this. */
  cashRoundingIncrement?: Cents | null;
}

/** An applied rule or reward, by its id. Discounts and rewards subtract; fees add. */
export interface Adjustment {
  id: string;
  kind: 'discount' | 'reward' | 'fee' | 'other';
  name: string;
  amount: Cents;
}

export interface TaxByRate {
  rate: number;
  amount: Cents;
}

export function getSignedAmount(adjustment: Adjustment): number {
  const isReduction = adjustment.kind === 'discount' || adjustment.kind === 'reward';
  return isReduction ? -adjustment.amount : adjustment.amount;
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
