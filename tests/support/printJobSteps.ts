import { createNodeTcpAdapter } from '../../dev/adapters/nodeTcp';
import type { FakePrinter } from '../../dev/printer/fakePrinter';
import type { TcpAdapter, TcpSocket } from '../../src/adapters/types';
import { DEFAULT_CONFIG } from '../../src/config';
import type { Receipt } from '../../src/domain/receipt/receipt';
import { createPrinterSettings } from '../../src/domain/setup/printerSettings';
import { sendPrintJob, type PrintJob, type PrintJobResult } from '../../src/printing/printJob';

export const SHORT_CONFIG = {
  ...DEFAULT_CONFIG,
  printerConnectTimeoutMs: 300,
  printerRetryDelayMs: 20,
  printerStatusTimeoutMs: 50,
  printerWriteTimeoutMs: 100,
};

export const PRINTED = { printerStatus: 'ready', document: 'confirmed', drawerPulse: 'confirmed' };

export const ASSUMED = { printerStatus: 'ready', document: 'assumed', drawerPulse: 'assumed' };

export const NOT_SENT = {
  printerStatus: 'unreachable',
  document: 'not_sent',
  drawerPulse: 'not_sent',
};

export const INTERRUPTED = {
  printerStatus: 'unreachable',
  document: 'unconfirmed',
  drawerPulse: 'unconfirmed',
};

export function buildTextReceipt(text: string): Receipt {
  return { rows: [{ kind: 'text', text, style: 'normal' }] };
}

export function sendJob(
  printer: FakePrinter,
  overrides: Partial<PrintJob> = {},
): Promise<PrintJobResult> {
  return sendPrintJob({
    tcp: createNodeTcpAdapter(),
    settings: createPrinterSettings({
      ip: printer.host,
      port: printer.port,
      paperWidthMm: 58,
      autoOpenDrawer: true,
    }),
    config: DEFAULT_CONFIG,
    document: buildTextReceipt('Tea'),
    pulseExpiresAtMs: Infinity,
    isStatusExpected: false,
    ...overrides,
  });
}

export function listPrintedTexts(printer: FakePrinter): string[] {
  return printer.receipts.map(receipt => receipt.text.trim());
}

/** Returns a real adapter whose second write, which carries the job, goes to `writeJob`. */
export function interceptJobWrite(
  writeJob: (socket: TcpSocket, bytes: Uint8Array) => Promise<void>,
): TcpAdapter {
  return {
    connect(options) {
      const socket = createNodeTcpAdapter().connect(options);
      let writeCount = 0;
      return {
        ...socket,
        write(bytes) {
          writeCount += 1;
          return writeCount === 2 ? writeJob(socket, bytes) : socket.write(bytes);
        },
      };
    },
  };
}
