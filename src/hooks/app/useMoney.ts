import { useMemo } from 'react';
import { formatMoney, formatShortMoney, type Cents } from '../../domain/money/money';
import { selectCurrencySymbol } from '../../store/slices/catalogSlice';
import { useAppSelector } from './reduxHooks';

export interface MoneyFormatter {
  /** "$20.00" */
  format(amount: Cents): string;
  /** "$20" */
  formatShort(amount: Cents): string;
}

/** Formats amounts in the store's currency. */
export function useMoney(): MoneyFormatter {
  const currencySymbol = useAppSelector(selectCurrencySymbol);
  return useMemo(
    () => ({
      format: amount => formatMoney(amount, currencySymbol),
      formatShort: amount => formatShortMoney(amount, currencySymbol),
    }),
    [currencySymbol],
  );
}
