import type { Sale } from '../domain/sale/sale';
import { baseApi, TAG_TYPES } from './baseApi';
import { createReceivedSaleSchema, type SaleAttempt } from './receivedSale';
import {
  cancelAttemptResponseSchema,
  salePageSchema,
  saleSchema,
  type CancelAttemptResponse,
  type SalePage,
} from './schemas/sales';

export const salesApi = baseApi.injectEndpoints({
  endpoints: build => ({
    createSale: build.mutation<Sale, SaleAttempt>({
      query: ({ cartId, request }) => ({
        method: 'POST',
        url: '/sales',
        headers: { 'Idempotency-Key': cartId },
        data: request,
        responseSchema: createReceivedSaleSchema({ cartId, request }),
      }),
      invalidatesTags: TAG_TYPES,
    }),
    cancelSaleAttempt: build.mutation<CancelAttemptResponse, SaleAttempt>({
      query: ({ cartId, request }) => ({
        method: 'POST',
        url: `/sale-attempts/${encodeURIComponent(request.attemptId)}/cancel`,
        data: {},
        responseSchema: cancelAttemptResponseSchema
          .extend({ sale: createReceivedSaleSchema({ cartId, request }).nullable() })
          .refine(response => response.attemptId === request.attemptId),
      }),
      invalidatesTags: TAG_TYPES,
    }),
    /** The argument is the search text, and the page parameter is the cursor. */
    listSales: build.infiniteQuery<SalePage, string, string | null>({
      infiniteQueryOptions: {
        initialPageParam: null,
        getNextPageParam: lastPage => lastPage.cursor,
        refetchCachedPages: false,
      },
      query: ({ queryArg, pageParam }) => ({
        url: '/sales',
        params: { query: queryArg || undefined, cursor: pageParam ?? undefined },
        responseSchema: salePageSchema,
      }),
      // A poll must not move a list that the cashier has scrolled past its first page.
      providesTags: data => (data && data.pages.length > 1 ? [] : ['Sales']),
      keepUnusedDataFor: 0,
    }),
    /** The first page of the sales whose number contains the argument. */
    searchSales: build.query<SalePage, string>({
      query: query => ({ url: '/sales', params: { query }, responseSchema: salePageSchema }),
    }),
    getSale: build.query<Sale, string>({
      query: id => ({ url: `/sales/${encodeURIComponent(id)}`, responseSchema: saleSchema }),
      // A sale never changes, so only a failed request is repeated.
      providesTags: sale => (sale ? [] : ['Sales']),
    }),
  }),
});

export const { useListSalesInfiniteQuery, useGetSaleQuery } = salesApi;
