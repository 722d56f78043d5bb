import type { ServerAddress } from '../domain/setup/networkAddress';
import { baseApi } from './baseApi';
import {
  healthResponseSchema,
  pairResponseSchema,
  type HealthResponse,
  type PairRequest,
  type PairResponse,
} from './schemas/pairing';

export const pairingApi = baseApi.injectEndpoints({
  endpoints: build => ({
    // A mutation, because a health response must never come from the cache.
    checkHealth: build.mutation<HealthResponse, { address: ServerAddress; timeoutMs: number }>({
      query: options => ({ url: '/health', ...options, responseSchema: healthResponseSchema }),
    }),
    pair: build.mutation<PairResponse, { address: ServerAddress; request: PairRequest }>({
      query: ({ address, request }) => ({
        method: 'POST',
        url: '/pair',
        address,
        data: request,
        responseSchema: pairResponseSchema,
      }),
    }),
  }),
});
