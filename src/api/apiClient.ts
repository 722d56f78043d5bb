import axios, { type AxiosResponse } from 'axios';
import type { ZodType } from 'zod';
import type { LogError } from '../domain/diagnostics/errorLog';
import type { ServerAddress } from '../domain/setup/networkAddress';
import type { Result } from '../utils/result';
import { NO_RESPONSE_ERROR, type ApiError } from './apiError';
import { formatRoute, parseResponse } from './parseResponse';
import { createRetryAfterGate } from './retryAfter';
import { healthResponseSchema } from './schemas/pairing';
import { createServerVerifier, type PairedServer, type ServerVerifier } from './serverVerifier';

export interface Tokens {
  deviceToken: string | null;
  sessionToken: string | null;
}

export interface ApiRequest<Response = unknown> {
  /** Defaults to GET. */
  method?: 'GET' | 'POST' | 'PUT' | 'DELETE';
  /** Relative to /api/v1, with every variable segment encoded. */
  url: string;
  params?: Record<string, string | number | undefined>;
  headers?: Record<string, string>;
  data?: unknown;
  responseSchema: ZodType<Response>;
  /** What a 204 stands for, on a write whose response tells the app nothing new. */
  noContentBody?: unknown;
  /** Sends the request to this address, without tokens, instead of to the paired server. */
  address?: ServerAddress;
  timeoutMs?: number;
}

interface ApiClientOptions {
  getServer(): PairedServer | null;
  getTokens(): Tokens;
  onUnauthorized(error: ApiError): void;
  logError: LogError;
  timeoutMs: number;
  /** Once aborted, no request is sent. */
  signal: AbortSignal;
}

export interface ApiClient extends ServerVerifier {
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

export function createApiClient(options: ApiClientOptions): ApiClient {
  const http = axios.create({ responseType: 'text', validateStatus: null });
  const retryAfterGate = createRetryAfterGate();
  const verifier = createServerVerifier((address, timeoutMs) =>
    sendTo(address, { url: '/health', responseSchema: healthResponseSchema, timeoutMs }).then(
      ({ result }) => result,
    ),
  );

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

  /** `status` is undefined when nothing was sent, or no response arrived. */
  async function sendTo<Response>(
    address: ServerAddress,
    request: ApiRequest<Response>,
    tokens: Partial<Tokens> = {},
  ): Promise<{ result: Result<Response, ApiError>; status?: number }> {
    const baseUrl = formatBaseUrl(address);
    const gateKey = `${baseUrl} ${formatRoute(request)}`;
    const waitError = retryAfterGate.findError(gateKey);
    const response =
      waitError || options.signal.aborted ? null : await fetchResponse(request, baseUrl, tokens);
    if (response === null) {
      return { result: { ok: false, error: waitError ?? NO_RESPONSE_ERROR } };
    }
    const result = parseResponse(response, request, options.logError);
    if (!result.ok) {
      retryAfterGate.recordError(gateKey, result.error);
    }
    return { result, status: response.status };
  }

  async function sendWithTokens(
    server: PairedServer,
    request: ApiRequest,
  ): Promise<Result<unknown, ApiError>> {
    const tokens = options.getTokens();
    const verification = await verifier.verifyServer(server);
    if (!verification.ok) {
      return verification;
    }
    const { result, status } = await sendTo(server, request, tokens);
    if (!result.ok && result.error.code === 'no_response') {
      verifier.expireVerification(server);
    }
    if (result.ok || status !== 401) {
      return result;
    }
    // Any other server answers 401 too, since it does not know the tokens.
    const sender = await verifier.checkServer(server);
    // A late 401 for tokens that have since been replaced must not end the new sign-in.
    if (sender.ok && tokens === options.getTokens()) {
      options.onUnauthorized(result.error);
    }
    return sender.ok ? result : sender;
  }

  async function sendRequest(request: ApiRequest): Promise<Result<unknown, ApiError>> {
    if (request.address) {
      return (await sendTo(request.address, request)).result;
    }
    const server = options.getServer();
    return server ? sendWithTokens(server, request) : { ok: false, error: NO_RESPONSE_ERROR };
  }

  return { ...verifier, sendRequest };
}
