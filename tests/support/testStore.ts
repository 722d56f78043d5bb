import { STORE_PROFILE } from '../../dev/fixtures';
import { startFakePrinter, type FakePrinter } from '../../dev/printer/fakePrinter';
import {
  startFakeServer,
  type FakeServer,
  type FakeServerOptions,
} from '../../dev/server/fakeServer';
import { DEFAULT_CONFIG, type AppConfig } from '../../src/config';

/**
 * Short retries and intervals. Timeouts stay long, because on a loaded machine a short one
 * expires on a healthy connection.
 */
export const TEST_CONFIG: AppConfig = {
  ...DEFAULT_CONFIG,
  retryWindowMs: 1_000,
  retryInitialDelayMs: 20,
  retryMaxDelayMs: 200,
  healthIntervalMs: 250,
  catalogWriteDelayMs: 20,
  printerRetryDelayMs: 20,
  printerStatusTimeoutMs: 3_000,
  pressGuardMs: 0,
  searchDebounceMs: 0,
};

/** One store's admin server and receipt printer. */
export interface TestStore {
  server: FakeServer;
  printer: FakePrinter;
}

const cleanups: (() => unknown)[] = [];

/** Runs `cleanup` after the current test, before the cleanups that were added earlier. */
export function addCleanup(cleanup: () => unknown): void {
  cleanups.unshift(cleanup);
}

afterEach(async () => {
  for (const cleanup of cleanups.splice(0)) {
    await cleanup();
  }
});

/** Starts a server with fresh state and its default printer, on ephemeral ports. */
export async function startTestStore(options: FakeServerOptions = {}): Promise<TestStore> {
  const printer = await startFakePrinter({});
  const defaultPrinter = {
    ip: printer.host,
    port: printer.port,
    paperWidthMm: 80,
    autoOpenDrawer: true,
  };
  const storeProfile = { ...STORE_PROFILE, defaultPrinter, ...options.storeProfile };
  const server = await startFakeServer({ ...options, storeProfile });
  addCleanup(() => Promise.all([server.stop(), printer.stop()]));
  return { server, printer };
}
