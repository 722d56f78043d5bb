import { formatDecimal, formatInteger } from '../../utils/formatCount';
import type { Locale } from '../../utils/locale';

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
export function scaleAmount(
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

function addSignAndSymbol(amount: Cents, digits: string, locale: Locale): string {
  const sign = amount < 0 ? '-' : '';
  // The space does not break, so that a wrapped line keeps the symbol with its amount.
  return locale.symbolPosition === 'after' && locale.currencySymbol
    ? `${sign}${digits}\u00a0${locale.currencySymbol}`
    : `${sign}${locale.currencySymbol}${digits}`;
}

/** Formats -120418 as "-$1,204.18" or "-1.204,18 €". */
export function formatMoney(amount: Cents, locale: Locale): string {
  return addSignAndSymbol(amount, formatDecimal(Math.abs(amount), 2, locale), locale);
}

/** Formats like `formatMoney`, without the decimals of a whole amount: "$20". */
export function formatShortMoney(amount: Cents, locale: Locale): string {
  return amount % 100 === 0
    ? addSignAndSymbol(amount, formatInteger(Math.abs(amount) / 100, locale), locale)
    : formatMoney(amount, locale);
}

/** Formats `MAX_AMOUNT` without a symbol: "999,999.99". */
export function formatMaxAmount(locale: Locale): string {
  return formatDecimal(MAX_AMOUNT, 2, locale);
}

/** Formats 0.0725 as "7.25%". */
export function formatRate(rate: number, locale: Locale): string {
  return `${Number((rate * 100).toFixed(4))}%`.replace('.', locale.decimalSeparator);
}
