import { z } from 'zod';
import { loyaltyRewardSchema } from '../../domain/customer/customer';
import { pricingRuleSchema } from '../../domain/pricing/pricingRule';
import { idSchema } from '../../domain/primitives';
import { productSchema } from '../../domain/catalog/product';
import { storeProfileSchema } from '../../domain/setup/storeProfile';

export const CATALOG_PAGE_SIZE = 1_000;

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
