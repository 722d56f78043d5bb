import { MAX_AMOUNT, type Cents } from '../money/money';

const QUICK_AMOUNT_COUNT = 3;
const ROUNDING_INCREMENTS: Cents[] = [500, 1_000, 2_000, 5_000, 10_000, 20_000, 50_000, 100_000];

/** Returns up to three round amounts above `amountDue` that a customer is likely to hand over. */
export function getQuickCashAmounts(amountDue: Cents): Cents[] {
  const roundedAmounts = ROUNDING_INCREMENTS.map(
    increment => Math.ceil(amountDue / increment) * increment,
  );
  return [...new Set(roundedAmounts)]
    .filter(amount => amount > amountDue && amount <= MAX_AMOUNT)
    .sort((a, b) => a - b)
    .slice(0, QUICK_AMOUNT_COUNT);
}
