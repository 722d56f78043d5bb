import axios, { type AxiosResponse } from 'axios';
import type { ZodType } from 'zod';
import type { LogError } from '../domain/diagnostics/errorLog';
import type { ServerAddress } from '../domain/setup/networkAddress';
import { SERVER_ERROR_CODES } from '../utils/errorCodes';
import { parseJson } from '../utils/parseJson';
import { createSuccess, type Result } from '../utils/result';
import { INVALID_RESPONSE_ERROR, NO_RESPONSE_ERROR, type ApiError } from './apiError';
import { errorResponseSchema } from './schemas/error';

/** Several times the largest catalog page or sale. Parsing more would freeze the app. */
const MAX_RESPONSE_LENGTH = 16_000_000;

export interface Tokens {
  deviceToken: string | null;
  sessionToken: string | null;
}

export interface ApiRequest {
  /** Defaults to GET. */
  method?: 'GET' | 'POST' | 'PUT' | 'DELETE';
  /** Relative to /api/v1, with every variable segment encoded. */
  url: string;
  params?: Record<string, string | number | undefined>;
  headers?: Record<string, string>;
  data?: unknown;
  responseSchema: ZodType;
  /** Sends the request to this address, without tokens, instead of to the paired server. */
  address?: ServerAddress;
  timeoutMs?: number;
}

interface ApiClientOptions {
  getBaseUrl(): string | null;
  getTokens(): Tokens;
  onUnauthorized(error: ApiError): void;
  logError: LogError;
  timeoutMs: number;
  /** Once aborted, no request is sent. */
  signal: AbortSignal;
}

export interface ApiClient {
  sendRequest(request: ApiRequest): Promise<Result<unknown, ApiError>>;
}

export function formatBaseUrl({ protocol, host, port }: ServerAddress): string {
  return `${protocol}://${host}:${port}/api/v1`;
}

export function buildHeaders(tokens: Partial<Tokens>): Record<string, string> {
  return {
    // The native HTTP caches are on by default.
    'Cache-Control': 'no-store',
    ...(tokens.deviceToken ? { Authorization: `Bearer ${tokens.deviceToken}` } : {}),
    ...(tokens.sessionToken ? { 'X-Session-Token': tokens.sessionToken } : {}),
  };
}

function getOutcome(status: number): ApiError['outcome'] {
  if (status === 401 || status === 429) {
    return 'deferred';
  }
  // A proxy's 408 can follow a request that the server still handles.
  return status >= 400 && status < 500 && status !== 408 ? 'rejected' : 'unknown';
}

/** Returns "GET /customers/:id". An id can identify a customer, so the log omits it. */
function formatRoute({ method = 'GET', url }: ApiRequest): string {
  return `${method} ${url.replace(/^(\/[^/]+)\/[^/]+/, '$1/:id')}`;
}

function parseResponse(
  { status, data }: AxiosResponse<string>,
  request: ApiRequest,
  logError: LogError,
): Result<unknown, ApiError> {
  const body = data.length <= MAX_RESPONSE_LENGTH ? parseJson(data) : undefined;
  if (status >= 200 && status < 300) {
    const parsed = request.responseSchema.safeParse(body);
    if (parsed.success) {
      return createSuccess(parsed.data);
    }
    logError(formatRoute(request), parsed.error);
    return { ok: false, error: INVALID_RESPONSE_ERROR };
  }
  const response = errorResponseSchema.safeParse(body).data;
  const code = SERVER_ERROR_CODES.find(known => known === response?.code) ?? 'unrecognized';
  logError(formatRoute(request), `HTTP ${status} ${code}`);
  const error: ApiError = response
    ? { ...response, code, outcome: getOutcome(status) }
    : INVALID_RESPONSE_ERROR;
  return { ok: false, error };
}

export function createApiClient(options: ApiClientOptions): ApiClient {
  const http = axios.create({ responseType: 'text', validateStatus: null });

  /** Returns null when no response arrived. */
  async function fetchResponse(
    request: ApiRequest,
    baseURL: string,
    tokens: Partial<Tokens>,
  ): Promise<AxiosResponse<string> | null> {
    // On iOS, the axios timeout measures only idle time.
    const controller = new AbortController();
    const deadline = setTimeout(() => controller.abort(), request.timeoutMs ?? options.timeoutMs);
    const { method, url, params, data } = request;
    const headers = { ...buildHeaders(tokens), ...request.headers };
    return http
      .request<string>({ baseURL, method, url, params, data, headers, signal: controller.signal })
      .catch(error => {
        options.logError(formatRoute(request), error);
        return null;
      })
      .finally(() => clearTimeout(deadline));
  }

  async function sendRequest(request: ApiRequest): Promise<Result<unknown, ApiError>> {
    const baseUrl = request.address ? formatBaseUrl(request.address) : options.getBaseUrl();
    if (baseUrl === null || options.signal.aborted) {
      return { ok: false, error: NO_RESPONSE_ERROR };
    }
    const tokens = request.address ? {} : options.getTokens();
    const response = await fetchResponse(request, baseUrl, tokens);
    if (response === null) {
      return { ok: false, error: NO_RESPONSE_ERROR };
    }
    const result = parseResponse(response, request, options.logError);
    // A late 401 for tokens that have since been replaced must not end the new sign-in.
    if (!result.ok && response.status === 401 && tokens === options.getTokens()) {
      options.onUnauthorized(result.error);
    }
    return result;
  }

  return { sendRequest };
}
