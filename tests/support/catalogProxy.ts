import { createServer, request as sendRequest } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import type { FakeServer } from '../../dev/server/fakeServer';
import type { CatalogPage } from '../../src/api/schemas/catalog';
import { addCleanup } from './testStore';

export interface CatalogProxy {
  /** The fake server, with the proxy's port. */
  server: FakeServer;
  /** Assign to it to send catalog pages that the fake server's own schema forbids. */
  rewritePage(page: CatalogPage): unknown;
}

/** Forwards every request to `server`, and passes each catalog page through `rewritePage`. */
export async function startCatalogProxy(server: FakeServer): Promise<CatalogProxy> {
  const httpServer = createServer((request, response) => {
    const { method, headers, url: path = '' } = request;
    const options = { host: server.host, port: server.port, method, headers, path, agent: false };
    const upstream = sendRequest(options, async upstreamResponse => {
      const { statusCode = 500, headers: responseHeaders } = upstreamResponse;
      delete responseHeaders['content-length'];
      response.writeHead(statusCode, responseHeaders);
      if (method === 'GET' && path.includes('/catalog') && statusCode === 200) {
        const body = await text(upstreamResponse).catch(() => null);
        response.end(body && JSON.stringify(proxy.rewritePage(JSON.parse(body))));
      } else {
        upstreamResponse.pipe(response);
      }
    });
    upstream.on('error', () => response.destroy());
    request.pipe(upstream);
  });
  await new Promise<void>(resolve => httpServer.listen(0, server.host, resolve));
  addCleanup(() => httpServer.close().closeAllConnections());

  const { port } = httpServer.address() as AddressInfo;
  const proxy: CatalogProxy = { server: { ...server, port }, rewritePage: page => page };
  return proxy;
}
