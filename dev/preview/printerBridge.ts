import { connect } from 'node:net';
import type { HttpServer } from 'vite';
import { WebSocketServer, type WebSocket } from 'ws';
import { BRIDGE_PATH, CONNECTED_MESSAGE } from './bridgeProtocol';
import { isSameOrigin } from './isSameOrigin';

interface PrinterAddress {
  host: string;
  port: number;
}

function isPrinterAddress(query: URLSearchParams, printer: PrinterAddress): boolean {
  const host = query.get('host') === 'localhost' ? '127.0.0.1' : query.get('host');
  return host === printer.host && query.get('port') === String(printer.port);
}

function relayToPrinter(webSocket: WebSocket, { host, port }: PrinterAddress): void {
  const socket = connect({ host, port }, () => webSocket.send(CONNECTED_MESSAGE));
  socket.on('data', bytes => webSocket.send(bytes));
  socket.on('error', () => webSocket.close());
  socket.on('close', () => webSocket.close());
  webSocket.on('message', (bytes: Buffer) => socket.write(bytes));
  webSocket.on('close', () => socket.destroySoon());
}

/**
 * Relays the preview's WebSockets to `printer` over TCP. A request for any other address is closed
 * without a connection attempt, which the app sees as an unreachable printer.
 */
export function attachPrinterBridge(httpServer: HttpServer, printer: PrinterAddress): void {
  const webSocketServer = new WebSocketServer({ noServer: true });

  httpServer.on('upgrade', (request, socket, head) => {
    const { pathname, searchParams } = new URL(request.url, 'http://localhost');
    if (pathname !== BRIDGE_PATH) {
      // Vite's own listener handles its hot reload socket.
      return;
    }
    if (!isSameOrigin(request.headers)) {
      socket.end('HTTP/1.1 403 Forbidden\r\n\r\n');
      return;
    }
    webSocketServer.handleUpgrade(request, socket, head, webSocket => {
      webSocket.on('error', () => webSocket.terminate());
      if (isPrinterAddress(searchParams, printer)) {
        relayToPrinter(webSocket, printer);
      } else {
        webSocket.close();
      }
    });
  });
}
