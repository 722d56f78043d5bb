import type { ApiError } from './apiError';

/** A register must recover within a customer's visit, whatever a server or proxy asks. */
const MAX_RETRY_AFTER_MS = 60_000;

/** Returns the wait that a 429 or 503 response asks for, in seconds or as an HTTP date. */
export function readRetryAfterMs(
  status: number,
  getHeader: (name: string) => unknown,
): number | undefined {
  if (status !== 429 && status !== 503) {
    return undefined;
  }
  const header = String(getHeader('retry-after'));
  // The device clock may differ from the server's.
  const nowMs = Date.parse(String(getHeader('date'))) || Date.now();
  const delayMs = /^\d+$/.test(header) ? Number(header) * 1_000 : Date.parse(header) - nowMs;
  return delayMs > 0 ? Math.min(delayMs, MAX_RETRY_AFTER_MS) : undefined;
}

/** Remembers the routes that answered with Retry-After, so that no loop or retry calls one early. */
export interface RetryAfterGate {
  recordError(route: string, error: ApiError): void;
  /** Returns the recorded error with the remaining wait, or undefined when `route` may be called. */
  findError(route: string): ApiError | undefined;
}

export function createRetryAfterGate(): RetryAfterGate {
  const waits = new Map<string, { error: ApiError; endMs: number }>();
  return {
    recordError(route, error) {
      if (error.retryAfterMs !== undefined) {
        waits.set(route, { error, endMs: performance.now() + error.retryAfterMs });
      }
    },
    findError(route) {
      const wait = waits.get(route);
      const retryAfterMs = Math.ceil((wait?.endMs ?? 0) - performance.now());
      return wait && retryAfterMs > 0 ? { ...wait.error, retryAfterMs } : undefined;
    },
  };
}
