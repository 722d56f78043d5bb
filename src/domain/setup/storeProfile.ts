import { DEFAULT_LOCALE, type Locale } from '../../utils/locale';
import type { Cents } from '../money/money';
import type { PricingMode } from '../pricing/totals';
import type { PrinterConfig } from './printerConfig';

/** The optional capabilities of an admin server. The app hides those that a server does not list. */
export const FEATURES = [
  'recent_sales',
  'cash_movements',
  'cash_count',
  'shift_report',
  'sale_details',
  'price_changes',
  'customer_enrollment',
  'refunds',
  'audit_events',
] as const;

export type Feature = (typeof FEATURES)[number];

type LocaleFields = { [Field in keyof Locale]?: Locale[Field] | null };

export interface StoreProfile extends PricingMode, LocaleFields {
  name: string;

  receiptHeader?: string | null;
  receiptFooter?: string | null;
  defaultPrinter?: PrinterConfig | null;
  features?: string[] | null;
  labelPatterns?: string[] | null;
  priceChangeLimitPercent?: number | null;
  denominations?: Cents[] | null;
  idleLockSeconds?: number | null;
  cashDifferenceLimit?: Cents | null;
  favoriteProductIds?: string[] | null;
}

export function hasFeature(storeProfile: StoreProfile | null, feature: Feature): boolean {
  return storeProfile?.features?.includes(feature) ?? false;
}

export function getLocale(storeProfile: LocaleFields | null): Locale {
  const defaultGroupSeparator =
    storeProfile?.decimalSeparator === ',' ? '.' : DEFAULT_LOCALE.groupSeparator;
  return {
    currencySymbol: storeProfile?.currencySymbol ?? DEFAULT_LOCALE.currencySymbol,
    symbolPosition: storeProfile?.symbolPosition ?? DEFAULT_LOCALE.symbolPosition,
    decimalSeparator: storeProfile?.decimalSeparator ?? DEFAULT_LOCALE.decimalSeparator,
    groupSeparator: storeProfile?.groupSeparator ?? defaultGroupSeparator,
    dateOrder: storeProfile?.dateOrder ?? DEFAULT_LOCALE.dateOrder,
    uses24HourClock: storeProfile?.uses24HourClock ?? DEFAULT_LOCALE.uses24HourClock,
  };
}
