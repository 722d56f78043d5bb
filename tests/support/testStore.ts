import { startServerWithPrinter, type FakeStore } from '../../dev/fakeStore';
import { startFakePrinter } from '../../dev/printer/fakePrinter';
import type { FakeServerOptions } from '../../dev/server/fakeServer';
import { DEFAULT_CONFIG, type AppConfig } from '../../src/config';

/**
 * Short retries and intervals, and long timeouts. On a loaded machine, one render can block the
 * event loop for seconds, and a default timeout would then expire on a healthy connection.
 */
export const TEST_CONFIG: AppConfig = {
  ...DEFAULT_CONFIG,
  requestTimeoutMs: 30_000,
  retryWindowMs: 1_000,
  retryInitialDelayMs: 20,
  retryMaxDelayMs: 200,
  healthIntervalMs: 250,
  healthTimeoutMs: 30_000,
  offlineAfterMs: 60_000,
  catalogWriteDelayMs: 20,
  printerConnectTimeoutMs: 10_000,
  printerRetryDelayMs: 20,
  printerStatusTimeoutMs: 10_000,
  drawerPulseExpiryMs: 60_000,
  searchDebounceMs: 0,
  // Keys that share a task are a scan, however slowly they render, and the next task is a pause.
  scanPauseMs: 0,
  scanKeyIntervalMs: 60_000,
};

const cleanups: (() => unknown)[] = [];

/** Runs `cleanup` after the current test, before the cleanups that were added earlier. */
export function addCleanup(cleanup: () => unknown): void {
  cleanups.unshift(cleanup);
}

afterEach(async () => {
  for (const cleanup of cleanups.splice(0)) {
    await cleanup();
  }
  // A pending animation frame must run before Jest tears the environment down.
  await new Promise(requestAnimationFrame);
});

/** Starts a server with fresh state and its default printer, on ephemeral ports. */
export async function startTestStore(options: FakeServerOptions = {}): Promise<FakeStore> {
  const printer = await startFakePrinter();
  const server = await startServerWithPrinter(printer, options);
  addCleanup(() => Promise.all([server.stop(), printer.stop()]));
  return { server, printer };
}
