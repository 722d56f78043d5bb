import { z } from 'zod';
import { baseApi } from './baseApi';
import {
  CATALOG_PAGE_SIZE,
  catalogPageSchema,
  loyaltyRewardSchema,
  pricingRuleSchema,
} from './schemas/catalog';

function createLenientArraySchema<Item>(itemSchema: z.ZodType<Item>) {
  return z.array(z.unknown()).transform(items =>
    items.flatMap(item => {
      const parsed = itemSchema.safeParse(item);
      return parsed.success ? [parsed.data] : [];
    }),
  );
}

/** One malformed item must not reject its page. The caller parses `products`, in batches. */
const receivedPageSchema = catalogPageSchema.extend({
  products: z.array(z.unknown()).max(CATALOG_PAGE_SIZE),
  pricingRules: createLenientArraySchema(pricingRuleSchema),
  loyaltyRewards: createLenientArraySchema(loyaltyRewardSchema),
});

export type ReceivedPage = z.infer<typeof receivedPageSchema>;

export const catalogApi = baseApi.injectEndpoints({
  endpoints: build => ({
    // A mutation, because an untracked one leaves no copy of the page in the Redux state.
    fetchCatalogPage: build.mutation<ReceivedPage, { cursor: string | undefined }>({
      query: params => ({ url: '/catalog', params, responseSchema: receivedPageSchema }),
    }),
  }),
});
