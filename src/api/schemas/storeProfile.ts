import { z } from 'zod';
import type { PrinterConfig } from '../../domain/setup/printerConfig';
import { FEATURES, type StoreProfile } from '../../domain/setup/storeProfile';
import { DATE_ORDERS, DECIMAL_SEPARATORS, SYMBOL_POSITIONS } from '../../utils/locale';
import { pricingModeSchema } from './pricing';
import { amountSchema, idSchema, portSchema } from './primitives';
import { withFallback } from './readingRules';

const printerConfigSchema = z.object({
  ip: z.string().min(1),
  port: portSchema,
  // The narrow layout fits any paper.
  paperWidthMm: withFallback(z.literal([58, 80]), 58),
  autoOpenDrawer: z.boolean(),
}) satisfies z.ZodType<PrinterConfig>;

export const storeProfileSchema = z.object({
  name: z.string(),
  currencySymbol: z.string().max(8).nullish().describe('Defaults to "$".'),
  symbolPosition: z.enum(SYMBOL_POSITIONS).nullish().describe('Defaults to "before".'),
  decimalSeparator: z.enum(DECIMAL_SEPARATORS).nullish().describe('Defaults to ".".'),
  groupSeparator: z
    .string()
    .max(1)
    .nullish()
    .describe('Between thousands; may be empty. Defaults to "," or, with a decimal comma, ".".'),
  dateOrder: z.enum(DATE_ORDERS).nullish().describe('Defaults to "mdy".'),
  uses24HourClock: z.boolean().nullish().describe('Defaults to false.'),
  ...pricingModeSchema.shape,
  receiptHeader: z.string().nullish(),
  receiptFooter: z.string().nullish(),
  defaultPrinter: printerConfigSchema
    .nullish()
    .describe('Used until a manager saves printer settings on the device.'),
  features: z
    .array(z.string())
    .nullish()
    .describe(`Any of ${FEATURES.join(', ')}. Unknown names are ignored.`),
  labelPatterns: z
    .array(z.string())
    .nullish()
    .describe('The 13-character patterns of scale labels, such as "02IIIIIVPPPPC".'),
  favoriteProductIds: z
    .array(idSchema)
    .nullish()
    .describe(
      'The tiles that each sale starts with, in order. Unknown and inactive ids are ignored.',
    ),
  priceChangeLimitPercent: z
    .number()
    .min(0)
    .max(100)
    .nullish()
    .describe('With price_changes, the largest reduction that needs no manager. Defaults to 0.'),
  denominations: z
    .array(amountSchema.min(1))
    .nullish()
    .describe('The notes and coins for cash_count, in cents. Defaults to those of the US.'),
  idleLockSeconds: z
    .int()
    .min(0)
    .max(86_400)
    .nullish()
    .describe('How long without input until the register locks. Defaults to 600; 0 is never.'),
  cashDifferenceLimit: amountSchema
    .nullish()
    .describe('The largest closing difference that needs no note and manager. Absent: no limit.'),
}) satisfies z.ZodType<StoreProfile>;
