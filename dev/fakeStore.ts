import type { FakePrinter } from './printer/fakePrinter';
import { startFakeServer, type FakeServer, type FakeServerOptions } from './server/fakeServer';

/** The two devices on a store's network. */
export interface FakeStore {
  server: FakeServer;
  printer: FakePrinter;
}

/** Starts a fake server whose store profile names `printer` as the default printer. */
export function startServerWithPrinter(
  printer: FakePrinter,
  options: FakeServerOptions,
): Promise<FakeServer> {
  const defaultPrinter = {
    ip: printer.host,
    port: printer.port,
    paperWidthMm: 80,
    autoOpenDrawer: true,
  } as const;
  return startFakeServer({ ...options, storeProfile: { defaultPrinter, ...options.storeProfile } });
}
