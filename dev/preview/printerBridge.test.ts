import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import { WebSocket } from 'ws';
import { startFakePrinter, type FakePrinter } from '../printer/fakePrinter';
import { attachPrinterBridge } from './printerBridge';

const STATUS_QUERY = Uint8Array.of(0x10, 0x04, 0x01);

let printer: FakePrinter;
let otherPrinter: FakePrinter;
let httpServer: Server;

beforeEach(async () => {
  printer = await startFakePrinter();
  otherPrinter = await startFakePrinter();
  httpServer = createServer();
  attachPrinterBridge(httpServer, printer);
  await once(httpServer.listen(0, '127.0.0.1'), 'listening');
});

afterEach(async () => {
  await Promise.all([printer.stop(), otherPrinter.stop(), once(httpServer.close(), 'close')]);
});

function openBridge({ host, port }: FakePrinter, origin?: string): WebSocket {
  const bridgeHost = `127.0.0.1:${(httpServer.address() as AddressInfo).port}`;
  return new WebSocket(`ws://${bridgeHost}/printer-bridge?host=${host}&port=${port}`, {
    origin: origin ?? `http://${bridgeHost}`,
  });
}

test('relays bytes to the printer and its reply back', async () => {
  const webSocket = openBridge(printer);
  await once(webSocket, 'message');

  webSocket.send(STATUS_QUERY);
  const [reply] = await once(webSocket, 'message');

  expect([...reply]).toEqual([0x12]);
});

test('closes without a message when the printer is off', async () => {
  await printer.stop();
  const onMessage = jest.fn();

  await once(openBridge(printer).on('message', onMessage), 'close');

  expect(onMessage).not.toHaveBeenCalled();
});

test('attempts no connection to any other address', async () => {
  await once(openBridge(otherPrinter), 'close');

  expect([printer.connectionCount, otherPrinter.connectionCount]).toEqual([0, 0]);
});

test('refuses a page of another origin', async () => {
  const [error] = await once(openBridge(printer, 'null'), 'error');

  expect(error.message).toBe('Unexpected server response: 403');
});
