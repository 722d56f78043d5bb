import type { z } from 'zod';
import type { SubmittingRefund } from '../domain/refund/localRefund';
import type { Refund } from '../domain/refund/refund';
import { baseApi, TAG_TYPES } from './baseApi';
import { createRecordListEndpoint } from './recordList';
import { withReadingRule } from './schemas/readingRules';
import {
  cancelRefundResponseSchema,
  refundPageSchema,
  refundSchema,
  type CancelRefundResponse,
  type RefundPage,
} from './schemas/refunds';

type RefundAttempt = Pick<SubmittingRefund, 'request' | 'content'>;

/** A response that echoes the attemptId is a refund. The request replaces its unreadable fields. */
function createReceivedRefundSchema({ request, content }: RefundAttempt): z.ZodType<Refund> {
  const { attemptId, registerSessionId, reason, isRestocked } = request;
  const header = { id: attemptId, number: 'unknown', createdAt: new Date().toISOString() };
  return withReadingRule(
    refundSchema.refine(refund => refund.attemptId === attemptId),
    { getFallbacks: () => ({ ...header, ...content, registerSessionId, reason, isRestocked }) },
  );
}

export const refundsApi = baseApi.injectEndpoints({
  endpoints: build => ({
    createRefund: build.mutation<Refund, RefundAttempt>({
      query: attempt => ({
        method: 'POST',
        url: '/refunds',
        data: attempt.request,
        responseSchema: createReceivedRefundSchema(attempt),
      }),
      invalidatesTags: TAG_TYPES,
    }),
    cancelRefundAttempt: build.mutation<CancelRefundResponse, RefundAttempt>({
      query: attempt => ({
        method: 'POST',
        url: `/refund-attempts/${encodeURIComponent(attempt.request.attemptId)}/cancel`,
        data: {},
        responseSchema: cancelRefundResponseSchema
          .extend({ refund: createReceivedRefundSchema(attempt).nullable() })
          .refine(response => response.attemptId === attempt.request.attemptId),
      }),
      invalidatesTags: TAG_TYPES,
    }),
    listRefunds: build.infiniteQuery<RefundPage, string, string | null>(
      createRecordListEndpoint('/refunds', refundPageSchema),
    ),
    getRefund: build.query<Refund, string>({
      query: id => ({ url: `/refunds/${encodeURIComponent(id)}`, responseSchema: refundSchema }),
      // A refund never changes, so only a failed request is repeated.
      providesTags: refund => (refund ? [] : ['Sales']),
    }),
  }),
});

export const { useListRefundsInfiniteQuery, useGetRefundQuery } = refundsApi;
