import { test as baseTest, expect } from '@playwright/test';
import { preview, type Plugin } from 'vite';
import { startServerWithPrinter } from '../../../dev/fakeStore';
import { attachPrinterBridge } from '../../../dev/preview/printerBridge';
import { startFakePrinter, type FakePrinter } from '../../../dev/printer/fakePrinter';
import type { FakeServer, FakeServerOptions } from '../../../dev/server/fakeServer';
import { monitorPages, type PageMonitor } from './pageMonitor';

export { expect };

/** Compressing the bundle would take half a second in each test. */
const NO_COMPRESSION: Plugin = {
  name: 'no-compression',
  configurePreviewServer({ middlewares }) {
    middlewares.use((request, _response, next) => {
      delete request.headers['accept-encoding'];
      next();
    });
  },
};

interface Fixtures {
  /** Set with `test.use({ serverOptions })`. */
  serverOptions: FakeServerOptions;
  printer: FakePrinter;
  server: FakeServer;
  allowNetworkFailures: PageMonitor['allowNetworkFailures'];
}

/** Gives each test its own server, printer and preview origin, all on ephemeral ports. */
export const test = baseTest.extend<Fixtures>({
  serverOptions: [{}, { option: true }],

  printer: async ({}, provide) => {
    const printer = await startFakePrinter();
    await provide(printer);
    await printer.stop();
  },

  server: async ({ printer, serverOptions }, provide) => {
    const server = await startServerWithPrinter(printer, serverOptions);
    await provide(server);
    await server.stop();
  },

  baseURL: async ({ printer }, provide) => {
    const previewServer = await preview({
      configFile: false,
      appType: 'mpa',
      build: { outDir: process.env.PREVIEW_BUILD_DIRECTORY },
      preview: { host: '127.0.0.1', port: 0 },
      plugins: [NO_COMPRESSION],
    });
    attachPrinterBridge(previewServer.httpServer, printer);
    await provide(previewServer.resolvedUrls?.local[0]);
    await previewServer.close();
  },

  // Automatic, so that every test fails on a console error or a request to another origin.
  allowNetworkFailures: [
    async ({ server, baseURL, context }, provide) => {
      const monitor = monitorPages(context, [String(baseURL), server.url]);
      await provide(monitor.allowNetworkFailures);
      expect(monitor.getViolations(), 'console errors and outside requests').toEqual([]);
    },
    { auto: true },
  ],
});
