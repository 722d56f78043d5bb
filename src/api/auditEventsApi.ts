import type { AuditEvent } from '../domain/audit/auditEvent';
import type { ShiftEvent } from '../domain/audit/shiftEvent';
import { baseApi } from './baseApi';
import { getRegisterSessionUrl } from './registerSessionsApi';
import {
  auditBatchResponseSchema,
  shiftEventListSchema,
  type ShiftEventsQuery,
} from './schemas/auditEvents';

export const auditEventsApi = baseApi.injectEndpoints({
  endpoints: build => ({
    recordAuditEvents: build.mutation<unknown, AuditEvent[]>({
      query: events => ({
        method: 'POST',
        url: '/audit-events',
        data: { events },
        responseSchema: auditBatchResponseSchema,
        noContentBody: { receivedCount: events.length },
      }),
      invalidatesTags: (_result, error) => (error ? [] : ['RegisterSession']),
    }),
    listShiftEvents: build.query<{ events: ShiftEvent[] }, ShiftEventsQuery & { id: string }>({
      query: ({ id, ...params }) => ({
        url: `${getRegisterSessionUrl(id)}/events`,
        params,
        responseSchema: shiftEventListSchema,
      }),
      providesTags: ['RegisterSession'],
    }),
  }),
});

export const { useListShiftEventsQuery } = auditEventsApi;
