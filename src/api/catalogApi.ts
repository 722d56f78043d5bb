import { z } from 'zod';
import { baseApi } from './baseApi';
import { CATALOG_PAGE_SIZE, catalogPageSchema, productSchema } from './schemas/catalog';
import { withReadingRule } from './schemas/readingRules';

/** A product whose stock is not tracked needs no `stockQty`. */
export const receivedProductSchema = withReadingRule(productSchema, {
  getFallbacks: ({ trackStock }) => (trackStock === false ? { stockQty: 0 } : {}),
});

/** The caller reads `products`, in batches. Without a readable profile, the last one stays. */
const receivedPageSchema = catalogPageSchema.extend({
  products: z.array(z.unknown()).max(CATALOG_PAGE_SIZE),
  storeProfile: catalogPageSchema.shape.storeProfile.optional(),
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
