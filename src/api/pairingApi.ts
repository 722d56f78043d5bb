import type { ServerAddress } from '../domain/setup/networkAddress';
import { buildHeaders } from './apiClient';
import { baseApi } from './baseApi';
import { signInResponseSchema, type SignInResponse } from './schemas/auth';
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
    /** Signs in at a server whose device token is not stored yet. */
    signInAtAddress: build.mutation<
      SignInResponse,
      { address: ServerAddress; deviceToken: string; pin: string }
    >({
      query: ({ address, deviceToken, pin }) => ({
        method: 'POST',
        url: '/sign-in',
        address,
        headers: buildHeaders({ deviceToken }),
        data: { pin },
        responseSchema: signInResponseSchema,
      }),
    }),
  }),
});
