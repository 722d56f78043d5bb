import { sumAmounts, type Cents } from '../money/money';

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
  /** What was sold at `rate`, without its tax. Stated when prices include tax. */
  net?: Cents | null;
}

export function getSignedAmount(adjustment: Adjustment): number {
  const isReduction = adjustment.kind === 'discount' || adjustment.kind === 'reward';
  return isReduction ? -adjustment.amount : adjustment.amount;
}

/** Whether any of `taxTotal` is contained in the prices instead of added to them. */
export function isTaxIncluded(totals: Totals): boolean {
  const { subtotal, discountTotal, feeTotal, taxTotal, total } = totals;
  return total < subtotal - discountTotal + feeTotal + taxTotal;
}

function sumTaxes(rate: number, taxes: readonly TaxByRate[]): TaxByRate {
  const amount = sumAmounts(taxes.map(tax => tax.amount));
  const nets = taxes.flatMap(tax => tax.net ?? []);
  return nets.length === taxes.length ? { rate, amount, net: sumAmounts(nets) } : { rate, amount };
}

/** Sums `taxes` per rate, in ascending order of rate. The zero rate is left out. */
export function groupTaxesByRate(taxes: readonly TaxByRate[]): TaxByRate[] {
  return [...new Set(taxes.map(tax => tax.rate))]
    .filter(rate => rate > 0)
    .sort((a, b) => a - b)
    .map(rate =>
      sumTaxes(
        rate,
        taxes.filter(tax => tax.rate === rate),
      ),
    );
}
