import {
  createServer,
  request as sendRequest,
  type IncomingMessage,
  type ServerResponse,
} from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import type { FakeServer } from '../../dev/server/fakeServer';
import { setUpRegister, type RegisterOptions } from './headlessRegister';
import { addCleanup, startTestStore } from './testStore';

interface ProxiedResponse {
  status: number;
  headers: Record<string, string>;
  /** Sent as JSON. Undefined for no body. */
  body: unknown;
}

export interface ServerProxy {
  /** The fake server, with the proxy's port. */
  server: FakeServer;
  /** Assign to it to put another server at the proxy's address. */
  upstream: FakeServer;
  /** Assign to it to send what the fake server's schemas forbid. `route` is like "GET /catalog". */
  rewriteResponse(route: string, response: ProxiedResponse): ProxiedResponse;
  /** Passes the body of each later 200 response of `route`, and of no other, through `rewrite`. */
  rewriteBody<Body>(route: string | RegExp, rewrite: (body: Body) => unknown): void;
}

/** Forwards every request to `server`, and passes each JSON response through `rewriteResponse`. */
export async function startServerProxy(server: FakeServer): Promise<ServerProxy> {
  async function relayResponse(route: string, source: IncomingMessage, target: ServerResponse) {
    const { statusCode: status = 500, headers } = source;
    delete headers['content-length'];
    if (!headers['content-type']?.includes('json')) {
      source.on('error', () => target.destroy()).pipe(target.writeHead(status, headers));
      return;
    }
    const body = JSON.parse(await text(source));
    const response = proxy.rewriteResponse(route, { status, headers: {}, body });
    // The XMLHttpRequest of the tests applies CORS, which a phone does not.
    const exposure = { 'access-control-expose-headers': 'retry-after, date' };
    target.writeHead(response.status, { ...headers, ...exposure, ...response.headers });
    target.end(JSON.stringify(response.body));
  }

  const httpServer = createServer((request, response) => {
    const { method, headers, url: path = '' } = request;
    const { host, port } = proxy.upstream;
    const route = `${method} ${path.replace(/^\/api\/v1|\?.*/g, '')}`;
    const upstream = sendRequest({ host, port, method, headers, path, agent: false }, source =>
      relayResponse(route, source, response).catch(() => response.destroy()),
    );
    upstream.on('error', () => response.destroy());
    request.pipe(upstream);
  });
  await new Promise<void>(resolve => httpServer.listen(0, server.host, resolve));
  addCleanup(() => httpServer.close().closeAllConnections());

  const proxy: ServerProxy = {
    server: { ...server, port: (httpServer.address() as AddressInfo).port },
    upstream: server,
    rewriteResponse: (_route, response) => response,
    rewriteBody<Body>(pattern: string | RegExp, rewrite: (body: Body) => unknown) {
      proxy.rewriteResponse = (route, response) => {
        const isMatch = typeof pattern === 'string' ? route === pattern : pattern.test(route);
        return isMatch && response.status === 200
          ? { ...response, body: rewrite(response.body as Body) }
          : response;
      };
    },
  };
  return proxy;
}

/** Takes a register to an open shift, behind a proxy that changes nothing yet. */
export async function setUpProxiedRegister(options?: RegisterOptions) {
  const { server } = await startTestStore();
  const proxy = await startServerProxy(server);
  const register = await setUpRegister(proxy.server, options);
  return { server, proxy, register };
}
