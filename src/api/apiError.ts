import type { SerializedError } from '@reduxjs/toolkit';
import type { Failure, Result } from '../utils/result';

export interface ApiError extends Failure {
  /**
   * `rejected`: the server declined the request. `deferred`: it did not consider it (401, 429).
   * `unknown`: no response, a 5xx or an unreadable body, so a write may or may not be recorded.
   */
  outcome: 'rejected' | 'deferred' | 'unknown';
  attemptId?: string | null;
  saleNumber?: string | null;
  /** The remaining wait that the server asked for with Retry-After. */
  retryAfterMs?: number;
  /** The route and fields that made a 2xx response unreadable: "GET /health, serverId: invalid_type". */
  unreadableFields?: string;
}

export const NO_RESPONSE_ERROR: ApiError = {
  outcome: 'unknown',
  code: 'no_response',
  message: 'The store server did not answer. Check the Wi-Fi, then try again.',
};

export const INVALID_RESPONSE_ERROR: ApiError = {
  outcome: 'unknown',
  code: 'invalid_response',
  message: 'The store server sent an answer that this app cannot read. Try again.',
};

export const OTHER_SERVER_ERROR: ApiError = {
  outcome: 'unknown',
  code: 'different_server',
  message: "Another server is answering at the store server's address. Tell a manager.",
};

/** Whether `failure` is the server's final answer, which a retry would only repeat. */
export function isRejection(failure: Failure): boolean {
  return 'outcome' in failure && failure.outcome === 'rejected';
}

/** Narrows the `error` of an RTK Query result, which is a SerializedError after an abort. */
export function toApiError(error: ApiError | SerializedError | undefined): ApiError {
  return error && 'outcome' in error ? error : NO_RESPONSE_ERROR;
}

/** Awaits a dispatched query or mutation. */
export async function getResult<Value>(request: {
  unwrap(): Promise<Value>;
}): Promise<Result<Value, ApiError>> {
  return request.unwrap().then(
    value => ({ ok: true, value }),
    (error: ApiError | SerializedError) => ({ ok: false, error: toApiError(error) }),
  );
}

/** The part of an RTK Query result that describes a failure and retries it. */
export interface QueryStatus {
  error?: ApiError | SerializedError;
  isFetching: boolean;
  refetch(): unknown;
}
