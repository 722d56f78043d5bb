import type { Locale } from './locale';

/**
 * Formats "1 item" or "1,114 items". `noun` must form its plural with "s". A count that stays
 * below 1000 needs no `locale`.
 */
export function formatCount(count: number, noun: string, locale?: Locale): string {
  return `${locale ? formatInteger(count, locale) : count} ${noun}${count === 1 ? '' : 's'}`;
}

/** Formats 1234567 as "1,234,567". Intl is avoided because Hermes on Android calls Java for it. */
export function formatInteger(value: number, locale: Locale): string {
  return String(value).replace(/\B(?=(\d{3})+$)/g, () => locale.groupSeparator);
}

/** Formats `scaledValue` / 10^`decimalCount`, which is not negative: 2750 and 3 give "2.750". */
export function formatDecimal(scaledValue: number, decimalCount: number, locale: Locale): string {
  const scale = 10 ** decimalCount;
  const decimals = String(scaledValue % scale).padStart(decimalCount, '0');
  return (
    formatInteger(Math.floor(scaledValue / scale), locale) + locale.decimalSeparator + decimals
  );
}
