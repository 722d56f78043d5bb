const API_PREFIX = '/api/v1';
const REQUEST_TIMEOUT_MS = 15_000;
const MAX_LOGGED_BODY_LENGTH = 2_000;
const SECRET_FIELD_PATTERN = /"(pin|password|pairingCode|deviceToken|sessionToken)"\s*:\s*"[^"]*"/g;

type Method = 'GET' | 'POST' | 'PUT' | 'DELETE';
type HeaderValues = Record<string, string>;

/** One request and its response, as the report shows them. Secrets are redacted. */
export interface Exchange {
  request: string;
  response: string;
}

export interface ApiResponse {
  status: number;
  /** The parsed JSON, or the text of a body that is not JSON. */
  body: unknown;
}

export interface HttpClient {
  sendRequest(method: Method, path: string, body?: unknown): Promise<ApiResponse>;
  /** Returns before the body ends. The request's timeout also ends the stream. */
  openStream(path: string): Promise<{ response: Response; exchange: Exchange }>;
  /** Returns a client that also sends `headers`. */
  addHeaders(headers: HeaderValues): HttpClient;
}

function formatBody(text = ''): string {
  const redactedText = text.replace(SECRET_FIELD_PATTERN, '"$1":"[redacted]"');
  return redactedText.length > MAX_LOGGED_BODY_LENGTH
    ? `${redactedText.slice(0, MAX_LOGGED_BODY_LENGTH)}…`
    : redactedText;
}

function parseBody(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return text;
  }
}

/** Creates a client of the API at `url`, which appends each request to `exchanges`. */
export function createHttpClient(
  url: string,
  exchanges: Exchange[],
  headers: HeaderValues = {},
): HttpClient {
  async function startRequest(method: Method, path: string, json?: string) {
    const key = headers['idempotency-key'];
    const request = [method, path, key && `(Idempotency-Key: ${key})`, formatBody(json)];
    const exchange = { request: request.filter(Boolean).join(' '), response: 'No response' };
    exchanges.push(exchange);
    const response = await fetch(`${url}${API_PREFIX}${path}`, {
      method,
      headers: json === undefined ? headers : { ...headers, 'content-type': 'application/json' },
      body: json,
      // The app follows no redirect, and one could lead off the local network.
      redirect: 'manual',
      signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
    });
    exchange.response = String(response.status);
    return { response, exchange };
  }

  return {
    async sendRequest(method, path, body) {
      const { response, exchange } = await startRequest(method, path, JSON.stringify(body));
      const text = await response.text();
      exchange.response += ` ${formatBody(text)}`;
      return { status: response.status, body: parseBody(text) };
    },
    openStream: path => startRequest('GET', path),
    addHeaders: extraHeaders => createHttpClient(url, exchanges, { ...headers, ...extraHeaders }),
  };
}
