import { sleep } from '../../src/utils/sleep';

const POLL_INTERVAL_MS = 5;

/** Resolves once `condition` is truthy. To wait for an element, use a `findBy` query. */
export async function waitUntil(condition: () => unknown, timeoutMs = 20_000): Promise<void> {
  const deadline = Date.now() + timeoutMs;
  while (!condition()) {
    if (Date.now() > deadline) {
      throw new Error(`condition was still false after ${timeoutMs} ms: ${condition}`);
    }
    await sleep(POLL_INTERVAL_MS);
  }
}
