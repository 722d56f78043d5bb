import { z } from 'zod';
import { amountSchema } from '../money/money';
import { printerConfigSchema } from './printerConfig';

/** The optional capabilities of an admin server. The app hides those that a server does not list. */
const FEATURES = ['recent_sales', 'cash_movements', 'cash_count', 'shift_report'] as const;

export type Feature = (typeof FEATURES)[number];

export const storeProfileSchema = z.object({
  name: z.string(),
  currencySymbol: z.string().max(8).nullish().describe('Defaults to "$".'),
  receiptHeader: z.string().nullish(),
  receiptFooter: z.string().nullish(),
  defaultPrinter: printerConfigSchema
    .nullish()
    .describe('Used until a manager saves printer settings on the device.'),
  features: z
    .array(z.string())
    .nullish()
    .describe(`Any of ${FEATURES.join(', ')}. Unknown names are ignored.`),
  denominations: z
    .array(amountSchema.min(1))
    .nullish()
    .describe('The notes and coins for cash_count, in cents. Defaults to those of the US.'),
});

export type StoreProfile = z.infer<typeof storeProfileSchema>;

export function getCurrencySymbol(storeProfile: StoreProfile | null): string {
  return storeProfile?.currencySymbol ?? '$';
}

export function hasFeature(storeProfile: StoreProfile | null, feature: Feature): boolean {
  return storeProfile?.features?.includes(feature) ?? false;
}
