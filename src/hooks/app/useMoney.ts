import { useMemo } from 'react';
import { formatMoney, formatShortMoney, type Cents } from '../../domain/money/money';
import { useLocale } from './useLocale';

export interface MoneyFormatter {
  /** "$20.00" */
  format(amount: Cents): string;
  /** "$20" */
  formatShort(amount: Cents): string;
}

/** Formats amounts in the store's currency. */
export function useMoney(): MoneyFormatter {
  const locale = useLocale();
  return useMemo(
    () => ({
      format: amount => formatMoney(amount, locale),
      formatShort: amount => formatShortMoney(amount, locale),
    }),
    [locale],
  );
}
