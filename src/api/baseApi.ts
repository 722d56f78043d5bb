import { createApi, type BaseQueryFn } from '@reduxjs/toolkit/query/react';
import type { AppConfig } from '../config';
import type { ThunkExtra } from '../store/types';
import type { ApiRequest } from './apiClient';
import type { ApiError } from './apiError';

/** Options for `initiate` that keep a mutation's arguments and response out of the Redux state. */
export const UNTRACKED = { track: false } as const;

/** Options for `initiate` that send a query now, without subscribing to it. */
export const UNCACHED = { forceRefetch: true, subscribe: false } as const;

export function getBackoffDelayMs(attemptCount: number, config: AppConfig): number {
  return Math.min(config.retryInitialDelayMs * 2 ** (attemptCount - 1), config.retryMaxDelayMs);
}

const baseQuery: BaseQueryFn<ApiRequest, unknown, ApiError> = async (request, api) => {
  // RTK Query types `extra` as unknown.
  const result = await (api.extra as ThunkExtra).apiClient.sendRequest(request);
  return result.ok ? { data: result.value } : { error: result.error };
};

export const TAG_TYPES = ['Customer', 'HeldCarts', 'RegisterSession', 'Sales'] as const;

/** The one API. Each resource injects its endpoints from its own file. */
export const baseApi = createApi({ baseQuery, tagTypes: TAG_TYPES, endpoints: () => ({}) });
