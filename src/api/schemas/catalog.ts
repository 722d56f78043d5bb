import { z } from 'zod';
import { WEIGHT_UNITS } from '../../domain/cart/lineDetails';
import type { Product } from '../../domain/catalog/product';
import type { LoyaltyReward } from '../../domain/customer/customer';
import { MAX_AMOUNT } from '../../domain/money/money';
import type { PricingRule } from '../../domain/pricing/pricingRule';
import {
  amountSchema,
  idSchema,
  revisionSchema,
  taxRateSchema,
  timestampSchema,
} from './primitives';
import { withFallback, withReadingRule } from './readingRules';
import { storeProfileSchema } from './storeProfile';

export const CATALOG_PAGE_SIZE = 1_000;

const COUNTED_UNITS = ['', 'each', 'ea', 'pc', 'pcs', 'piece'];

function normalizeUnit(value: unknown): unknown {
  const unit = typeof value === 'string' ? value.trim().toLowerCase() : value;
  return COUNTED_UNITS.some(countedUnit => countedUnit === unit) ? null : unit;
}

/** A product is not sold without an unreadable field that decides its price or its age check. */
function createSellingFieldSchema<Schema extends z.ZodType>(schema: Schema) {
  return withReadingRule(schema, { isEssential: true }).nullish();
}

export const productSchema = z.object({
  id: idSchema,
  sku: z.string().max(200),
  barcode: withReadingRule(z.array(z.string().max(512)).max(100), { canSkipItems: true }),
  name: z.string().min(1).max(1_000),
  price: amountSchema,
  taxRate: taxRateSchema,
  stockQty: z.int(),
  trackStock: z.boolean(),
  active: z.boolean(),
  updatedAt: withFallback(timestampSchema, '1970-01-01T00:00:00Z'),
  category: z.string().max(200).nullish(),
  unit: withReadingRule(createSellingFieldSchema(z.enum(WEIGHT_UNITS)), {
    normalize: normalizeUnit,
  }).describe('Sold by weight. price is per unit.'),
  plu: z.string().max(20).nullish().describe('Compared without leading zeros.'),
  isOpenPrice: createSellingFieldSchema(z.boolean()).describe('The cashier types the price.'),
  minimumAge: createSellingFieldSchema(z.int().min(0).max(150)),
  depositProductId: createSellingFieldSchema(z.string().max(200)).describe(
    'Added as a linked line.',
  ),
  isExemptFromRules: createSellingFieldSchema(z.boolean()),
  revision: revisionSchema.describe("The server's change counter at this product's last change."),
}) satisfies z.ZodType<Product>;

export const pricingRuleSchema = z
  .object({
    id: idSchema,
    name: z.string(),
    kind: z.enum(['discount', 'delivery_fee', 'service_fee']),
    mode: z.enum(['percent', 'fixed']),
    value: z.number().min(0).max(MAX_AMOUNT).describe('Percent (10 is 10%), or integer cents.'),
    scope: z.enum(['order', 'line']),
    managerOnly: z.boolean(),
    active: z.boolean(),
    taxRate: taxRateSchema.nullish().describe('Makes a fee taxable.'),
  })
  .refine(rule => rule.mode === 'percent' || Number.isInteger(rule.value), {
    error: 'value must be integer cents when mode is "fixed"',
  }) satisfies z.ZodType<PricingRule>;

export const loyaltyRewardSchema = z.object({
  id: idSchema,
  name: z.string(),
  pointsCost: z.int().min(0),
  value: amountSchema,
}) satisfies z.ZodType<LoyaltyReward>;

export const catalogQuerySchema = z.object({
  cursor: z.string().optional().describe('From the previous page. Omitted to start a full sync.'),
});

export const catalogPageSchema = z.object({
  products: z.array(productSchema).max(CATALOG_PAGE_SIZE),
  deletedProductIds: z.array(idSchema),
  pricingRules: z.array(pricingRuleSchema),
  loyaltyRewards: z.array(loyaltyRewardSchema),
  storeProfile: storeProfileSchema,
  cursor: z.string(),
  hasMore: z.boolean(),
});

export type CatalogPage = z.infer<typeof catalogPageSchema>;
