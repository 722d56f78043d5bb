export const SYMBOL_POSITIONS = ['before', 'after'] as const;
export const DECIMAL_SEPARATORS = ['.', ','] as const;
export const DATE_ORDERS = ['mdy', 'dmy', 'ymd'] as const;

/** How a store writes amounts, numbers, dates and times. The words stay English. */
export interface Locale {
  currencySymbol: string;
  symbolPosition: (typeof SYMBOL_POSITIONS)[number];
  decimalSeparator: (typeof DECIMAL_SEPARATORS)[number];
  groupSeparator: string;
  dateOrder: (typeof DATE_ORDERS)[number];
  uses24HourClock: boolean;
}

export const DEFAULT_LOCALE: Locale = {
  currencySymbol: '$',
  symbolPosition: 'before',
  decimalSeparator: '.',
  groupSeparator: ',',
  dateOrder: 'mdy',
  uses24HourClock: false,
};
