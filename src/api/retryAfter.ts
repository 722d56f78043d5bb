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
