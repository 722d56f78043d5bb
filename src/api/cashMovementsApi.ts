import type { CashMovement } from '../domain/register/cashMovement';
import { baseApi } from './baseApi';
import { getRegisterSessionUrl } from './registerSessionsApi';
import {
  cashMovementListSchema,
  cashMovementSchema,
  type CashMovementList,
  type CashMovementRequest,
} from './schemas/cashMovements';

export const cashMovementsApi = baseApi.injectEndpoints({
  endpoints: build => ({
    listCashMovements: build.query<CashMovementList, string>({
      query: registerSessionId => ({
        url: `${getRegisterSessionUrl(registerSessionId)}/cash-movements`,
        responseSchema: cashMovementListSchema,
      }),
      providesTags: ['RegisterSession'],
    }),
    saveCashMovement: build.mutation<CashMovement, { id: string; request: CashMovementRequest }>({
      query: ({ id, request }) => ({
        method: 'PUT',
        url: `/cash-movements/${encodeURIComponent(id)}`,
        data: request,
        responseSchema: cashMovementSchema.refine(movement => movement.id === id),
        noContentBody: { ...request, id, cashierName: '', createdAt: new Date().toISOString() },
      }),
      invalidatesTags: ['RegisterSession'],
    }),
  }),
});

export const { useListCashMovementsQuery } = cashMovementsApi;
