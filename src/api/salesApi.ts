import type { Sale } from '../domain/sale/sale';
import { baseApi, TAG_TYPES } from './baseApi';
import { createReceivedSaleSchema, type SaleAttempt } from './receivedSale';
import { createRecordListEndpoint } from './recordList';
import {
  cancelAttemptResponseSchema,
  salePageSchema,
  saleWithRefundsSchema,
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
    listSales: build.infiniteQuery<SalePage, string, string | null>(
      createRecordListEndpoint('/sales', salePageSchema),
    ),
    /** The first page of the sales whose number contains the argument. */
    searchSales: build.query<SalePage, string>({
      query: query => ({ url: '/sales', params: { query }, responseSchema: salePageSchema }),
    }),
    getSale: build.query<Sale, string>({
      query: id => ({
        url: `/sales/${encodeURIComponent(id)}`,
        responseSchema: saleWithRefundsSchema,
      }),
      // Any register may refund from a sale.
      providesTags: ['Sales'],
    }),
  }),
});

export const { useListSalesInfiniteQuery, useGetSaleQuery } = salesApi;
