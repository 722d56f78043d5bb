import { formatInteger } from '../../utils/formatCount';

/** An integer number of cents. */
export type Cents = number;

/** The largest total, price or tender: 999,999.99. */
export const MAX_AMOUNT: Cents = 99_999_999;

/** Rates become integers at this scale, which makes their first 12 decimals exact. */
const RATE_SCALE = 1_000_000_000_000n;

function scaleRate(rate: number): bigint {
  return BigInt(Math.round(rate * Number(RATE_SCALE)));
}

/** Returns `amount` × `numerator` / `denominator` of values that are not negative, rounded half-up. */
function scaleAmount(
  amount: Cents,
  numerator: number | bigint,
  denominator: number | bigint,
): Cents {
  const divisor = BigInt(denominator);
  return Number((2n * BigInt(amount) * BigInt(numerator) + divisor) / (2n * divisor));
}

/** Returns `amount` × `rate`, rounded half-up. Floating point would round 200 × 0.0725 to 14. */
export function applyRate(amount: Cents, rate: number): Cents {
  return scaleAmount(amount, scaleRate(rate), RATE_SCALE);
}

/** Returns the tax that `amount` contains at `rate`, rounded half-up. */
export function extractTax(amount: Cents, rate: number): Cents {
  const scaledRate = scaleRate(rate);
  return scaleAmount(amount, scaledRate, RATE_SCALE + scaledRate);
}

/** Rounds `amount`, which is not negative, half-up to a multiple of `increment`, if there is one. */
export function roundCash(amount: Cents, increment?: Cents | null): Cents {
  const step = increment || 1;
  return scaleAmount(amount, 1, step) * step;
}

export function sumAmounts(amounts: readonly Cents[]): Cents {
  return amounts.reduce((sum, amount) => sum + amount, 0);
}

/**
 * Splits `amount` in proportion to `weights` (largest remainder method). The shares sum to
 * `amount`, and ties go to the lower index. `amount` must be 0 when the weights sum to 0.
 */
export function allocateAmount(amount: Cents, weights: readonly number[]): Cents[] {
  if (amount === 0) {
    return weights.map(() => 0);
  }
  const weightSum = BigInt(sumAmounts(weights));
  const shares = weights.map(weight => {
    const numerator = BigInt(amount) * BigInt(weight);
    return { cents: Number(numerator / weightSum), remainder: Number(numerator % weightSum) };
  });
  const unallocatedCents = amount - sumAmounts(shares.map(share => share.cents));
  const ranking = shares
    .map((share, index) => ({ share, index }))
    .sort((a, b) => b.share.remainder - a.share.remainder || a.index - b.index);
  for (const { share } of ranking.slice(0, unallocatedCents)) {
    share.cents += 1;
  }
  return shares.map(share => share.cents);
}

/** Formats -120418 as "-$1,204.18". */
export function formatMoney(amount: Cents, currencySymbol: string): string {
  const magnitude = Math.abs(amount);
  const units = formatInteger(Math.floor(magnitude / 100));
  const cents = String(magnitude % 100).padStart(2, '0');
  return `${amount < 0 ? '-' : ''}${currencySymbol}${units}.${cents}`;
}

/** Formats like `formatMoney`, without the decimals of a whole amount: "$20". */
export function formatShortMoney(amount: Cents, currencySymbol: string): string {
  return formatMoney(amount, currencySymbol).replace(/\.00$/, '');
}

/** Formats 0.0725 as "7.25%". */
export function formatRate(rate: number): string {
  return `${Number((rate * 100).toFixed(4))}%`;
}
