import type { Cents } from '../domain/money/money';
import type { DifferenceApproval } from '../domain/register/cashDifference';
import type { RegisterSession, RegisterSummary } from '../domain/register/registerSession';
import type { ShiftReport } from '../domain/register/shiftReport';
import { baseApi } from './baseApi';
import {
  registerSessionSchema,
  registerSummarySchema,
  shiftReportSchema,
} from './schemas/registerSessions';

export function getRegisterSessionUrl(id: string): string {
  return `/register-sessions/${encodeURIComponent(id)}`;
}

export const registerSessionsApi = baseApi.injectEndpoints({
  endpoints: build => ({
    openRegisterSession: build.mutation<RegisterSession, { id: string; openingFloat: Cents }>({
      query: ({ id, openingFloat }) => ({
        method: 'PUT',
        url: getRegisterSessionUrl(id),
        data: { openingFloat },
        responseSchema: registerSessionSchema,
      }),
    }),
    closeRegisterSession: build.mutation<
      RegisterSession,
      { id: string; countedCash: Cents } & Partial<DifferenceApproval>
    >({
      query: ({ id, ...data }) => ({
        method: 'POST',
        url: `${getRegisterSessionUrl(id)}/close`,
        data,
        responseSchema: registerSessionSchema.refine(session => session.status === 'closed'),
      }),
    }),
    getRegisterSummary: build.query<RegisterSummary, string>({
      query: id => ({ url: getRegisterSessionUrl(id), responseSchema: registerSummarySchema }),
      providesTags: ['RegisterSession'],
    }),
    getShiftReport: build.query<ShiftReport, { id: string; approvalId?: string }>({
      query: ({ id, approvalId }) => ({
        url: `${getRegisterSessionUrl(id)}/report`,
        params: { approvalId },
        responseSchema: shiftReportSchema,
      }),
      providesTags: ['RegisterSession'],
    }),
  }),
});

export const { useGetShiftReportQuery } = registerSessionsApi;
