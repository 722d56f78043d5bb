import type { Cents } from '../money/money';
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

export interface StoreProfile {
  name: string;
  currencySymbol?: string | null;
  receiptHeader?: string | null;
  receiptFooter?: string | null;
  defaultPrinter?: PrinterConfig | null;
  features?: string[] | null;
  labelPatterns?: string[] | null;
  denominations?: Cents[] | null;
  favoriteProductIds?: string[] | null;
}

export function getCurrencySymbol(storeProfile: StoreProfile | null): string {
  return storeProfile?.currencySymbol ?? '$';
}

export function hasFeature(storeProfile: StoreProfile | null, feature: Feature): boolean {
  return storeProfile?.features?.includes(feature) ?? false;
}
