import { createApi, retry, type BaseQueryFn } from '@reduxjs/toolkit/query/react';
import type { AppConfig } from '../config';
import type { ThunkExtra } from '../store/types';
import { sleep } from '../utils/sleep';
import type { ApiRequest } from './apiClient';
import type { ApiError } from './apiError';

interface EndpointOptions {
  /** Resends the request while its outcome is unknown, for `retryWindowMs`. */
  shouldRetry?: boolean;
}

type ApiBaseQuery = BaseQueryFn<ApiRequest, unknown, ApiError, EndpointOptions>;

/** Options for `initiate` that keep a mutation's arguments and response out of the Redux state. */
export const UNTRACKED = { track: false } as const;

/** Options for `initiate` that send a query now, without subscribing to it. */
export const UNCACHED = { forceRefetch: true, subscribe: false } as const;

export function getBackoffDelayMs(attemptCount: number, config: AppConfig): number {
  return Math.min(config.retryInitialDelayMs * 2 ** (attemptCount - 1), config.retryMaxDelayMs);
}

const baseQuery: ApiBaseQuery = (request, api, endpointOptions) => {
  // RTK Query types `extra` as unknown.
  const { apiClient, config, stopSignal } = api.extra as ThunkExtra;
  const deadline = Date.now() + (endpointOptions?.shouldRetry ? config.retryWindowMs : 0);

  const sendOnce: ApiBaseQuery = async () => {
    const result = await apiClient.sendRequest(request);
    if (!result.ok && result.error.outcome !== 'unknown') {
      retry.fail(result.error);
    }
    return result.ok ? { data: result.value } : { error: result.error };
  };

  const sendWithRetries = retry(sendOnce, {
    retryCondition: () => Date.now() < deadline && !stopSignal.aborted,
    backoff: attemptCount => sleep(getBackoffDelayMs(attemptCount, config), stopSignal),
  });
  return sendWithRetries(request, api, {});
};

export const TAG_TYPES = ['Customer', 'HeldCarts', 'RegisterSession', 'Sales'] as const;

/** The one API. Each resource injects its endpoints from its own file. */
export const baseApi = createApi({ baseQuery, tagTypes: TAG_TYPES, endpoints: () => ({}) });
