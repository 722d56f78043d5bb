import { createServer, type ViteDevServer } from 'vite';
import { createConsolePlugin } from '../console/consolePlugin';
import type { FakeStore } from '../fakeStore';
import { attachPrinterBridge } from './printerBridge';
import { createViteConfig } from './viteConfig';

/** Serves the preview and the console on loopback only, because the console has no sign-in. */
export async function startDevServer(store: FakeStore, port: number): Promise<ViteDevServer> {
  const config = createViteConfig('development');
  const devServer = await createServer({
    ...config,
    plugins: [config.plugins, createConsolePlugin(store)],
    server: { host: '127.0.0.1', port, strictPort: true, cors: false },
  });
  if (devServer.httpServer) {
    attachPrinterBridge(devServer.httpServer, store.printer);
  }
  return devServer.listen();
}
