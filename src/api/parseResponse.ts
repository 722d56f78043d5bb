import type { AxiosResponse } from 'axios';
import type { LogError } from '../domain/diagnostics/errorLog';
import { SERVER_ERROR_CODES } from '../utils/errorCodes';
import { parseJson } from '../utils/parseJson';
import { createSuccess, type Result } from '../utils/result';
import type { ApiRequest } from './apiClient';
import { INVALID_RESPONSE_ERROR, type ApiError } from './apiError';
import { logProblems, readResponse } from './readResponse';
import { readRetryAfterMs } from './retryAfter';
import { errorResponseSchema } from './schemas/error';

/** Several times the largest catalog page or sale. Parsing more would freeze the app. */
const MAX_RESPONSE_LENGTH = 16_000_000;

function getOutcome(status: number): ApiError['outcome'] {
  if (status === 401 || status === 429) {
    return 'deferred';
  }
  // A proxy's 408 can follow a request that the server still handles.
  return status >= 400 && status < 500 && status !== 408 ? 'rejected' : 'unknown';
}

/** Returns "GET /customers/:id". An id can identify a customer, so the log omits it. */
export function formatRoute({ method = 'GET', url }: ApiRequest): string {
  return `${method} ${url.replace(/^(\/[^/]+)\/[^/]+/, '$1/:id')}`;
}

function parseError({ status, headers }: AxiosResponse, body: unknown): ApiError {
  const retryAfterMs = readRetryAfterMs(status, name => headers[name]);
  const reading = readResponse(errorResponseSchema, body);
  if (!reading.ok) {
    return { ...INVALID_RESPONSE_ERROR, retryAfterMs };
  }
  const code = SERVER_ERROR_CODES.find(known => known === reading.value.code) ?? 'unrecognized';
  return { ...reading.value, code, outcome: getOutcome(status), retryAfterMs };
}

export function parseResponse<Response>(
  response: AxiosResponse<string>,
  request: ApiRequest<Response>,
  logError: LogError,
): Result<Response, ApiError> {
  const { status, data } = response;
  const route = formatRoute(request);
  const body = data.length <= MAX_RESPONSE_LENGTH ? parseJson(data) : undefined;
  if (status < 200 || status >= 300) {
    const error = parseError(response, body);
    logError(route, `HTTP ${status} ${error.code}`);
    return { ok: false, error };
  }
  const reading = readResponse(
    request.responseSchema,
    status === 204 ? request.noContentBody : body,
  );
  logProblems(logError, route, reading.problems);
  if (reading.ok) {
    return createSuccess(reading.value);
  }
  const unreadableFields = [route, ...new Set(reading.problems)].join(', ');
  return { ok: false, error: { ...INVALID_RESPONSE_ERROR, unreadableFields } };
}
