import { once } from 'node:events';
import { connect, type Socket } from 'node:net';
import { createNodeTcpAdapter } from '../../dev/adapters/nodeTcp';
import { startFakePrinter, type FakePrinter } from '../../dev/printer/fakePrinter';
import { waitUntil } from '../../tests/support/waitUntil';
import type { TcpAdapter, TcpSocket } from '../adapters/types';
import { DEFAULT_CONFIG } from '../config';
import type { Receipt } from '../domain/receipt/receipt';
import { sendPrintJob, type PrintJob, type PrintJobResult } from './printJob';

const SHORT_CONFIG = {
  ...DEFAULT_CONFIG,
  printerConnectTimeoutMs: 300,
  printerRetryDelayMs: 20,
  printerStatusTimeoutMs: 50,
  printerWriteTimeoutMs: 100,
};
const PRINTED = { printerStatus: 'ready', isPrinted: true, isDrawerPulseSent: true };
const NOT_SENT = { printerStatus: 'unreachable', isPrinted: false, isDrawerPulseSent: false };
const INTERRUPTED = { printerStatus: 'unreachable', isPrinted: false, isDrawerPulseSent: true };

let printer: FakePrinter;

beforeEach(async () => {
  printer = await startFakePrinter();
});

afterEach(() => printer.stop());

function buildTextReceipt(text: string): Receipt {
  return { rows: [{ kind: 'text', text, style: 'normal' }] };
}

function sendJob(overrides: Partial<PrintJob> = {}): Promise<PrintJobResult> {
  return sendPrintJob({
    tcp: createNodeTcpAdapter(),
    printerConfig: { ip: printer.host, port: printer.port, paperWidthMm: 58, autoOpenDrawer: true },
    config: DEFAULT_CONFIG,
    receipt: buildTextReceipt('Tea'),
    shouldPulseDrawer: true,
    ...overrides,
  });
}

function getPrintedTexts(): string[] {
  return printer.receipts.map(receipt => receipt.text.trim());
}

/** Opens another register's connection to the printer. */
async function occupyPrinter(): Promise<Socket> {
  const socket = connect(printer.port, printer.host);
  await once(socket, 'connect');
  await waitUntil(() => printer.connectionCount === 1);
  return socket;
}

/** Returns a real adapter whose second write, which carries the job, goes to `writeJob`. */
function interceptJobWrite(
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

describe('a ready printer', () => {
  test('prints the receipt and pulses the drawer over one connection', async () => {
    const result = await sendJob();

    expect(result).toEqual(PRINTED);
    expect(getPrintedTexts()).toEqual(['Tea']);
    expect(printer).toMatchObject({ drawerPulseCount: 1, connectionCount: 1 });
  });

  test('receives only the status query from a probe', async () => {
    const result = await sendJob({ receipt: undefined, shouldPulseDrawer: false });

    expect(result).toEqual({ printerStatus: 'ready', isPrinted: false, isDrawerPulseSent: false });
    expect(printer.receivedBytes.toString('hex')).toBe('100402100404');
  });

  test('pulses the drawer without a receipt', async () => {
    await sendJob({ receipt: undefined });

    expect(printer).toMatchObject({ drawerPulseCount: 1, receipts: [] });
  });

  test('executes no command that is written in the text', async () => {
    await sendJob({
      receipt: buildTextReceipt('Tea ←p022 \x1bp022 \x1dV1'),
      shouldPulseDrawer: false,
    });

    expect(getPrintedTexts()).toEqual(['Tea ?p022 p022 V1']);
    expect(printer.drawerPulseCount).toBe(0);
  });
});

describe('a printer that cannot print', () => {
  test.each(['paper_out', 'cover_open'] as const)(
    'reports %s and still pulses the drawer',
    async fault => {
      printer.setFault(fault, true);

      const result = await sendJob();

      expect(result).toEqual({ printerStatus: fault, isPrinted: false, isDrawerPulseSent: true });
      expect(printer.drawerPulseCount).toBe(1);
    },
  );

  test('prints exactly one receipt after three attempts without paper', async () => {
    printer.setFault('paper_out', true);
    await sendJob();
    await sendJob();
    await sendJob();
    printer.setFault('paper_out', false);

    await sendJob();

    expect(getPrintedTexts()).toEqual(['Tea']);
  });

  test('reports paper that runs out during the job', async () => {
    const tcp = interceptJobWrite((socket, bytes) => {
      printer.setFault('paper_out', true);
      return socket.write(bytes);
    });

    expect(await sendJob({ tcp })).toMatchObject({ printerStatus: 'paper_out', isPrinted: false });
  });
});

describe('an unreachable printer', () => {
  test('is reported after refusing every connection', async () => {
    await printer.stop();

    expect(await sendJob({ config: SHORT_CONFIG })).toEqual(NOT_SENT);
  });

  test('prints after it is turned on again', async () => {
    await printer.stop();
    await sendJob({ config: SHORT_CONFIG });
    await printer.start();

    expect(await sendJob()).toEqual(PRINTED);
  });

  test('has its pending connection aborted at the deadline', async () => {
    const close = jest.fn();
    const tcp = { connect: () => ({ write: jest.fn(), close }) };

    const result = await sendJob({ tcp, config: SHORT_CONFIG });

    expect(result).toEqual(NOT_SENT);
    expect(close).toHaveBeenCalledTimes(1);
  });

  test('is reported when the adapter throws', async () => {
    const tcp = {
      connect() {
        throw new Error('host is invalid');
      },
    };

    expect(await sendJob({ tcp })).toEqual(NOT_SENT);
  });
});

describe('an interrupted job', () => {
  test('is not resent after a reset', async () => {
    printer.setFault('resets_mid_job', true);

    const result = await sendJob();

    expect(result).toEqual(INTERRUPTED);
    expect(printer.connectionCount).toBe(1);
  });

  test.each([
    ['stays pending', () => new Promise<void>(() => {})],
    ['rejects', () => Promise.reject(new Error('socket is closed'))],
  ])('is not printed when its write %s', async (_outcome, writeJob) => {
    const result = await sendJob({ tcp: interceptJobWrite(writeJob), config: SHORT_CONFIG });

    expect(result).toEqual(INTERRUPTED);
  });

  test('is not printed when the printer stops answering', async () => {
    const tcp = interceptJobWrite(() => Promise.resolve());

    const result = await sendJob({ tcp, config: { ...DEFAULT_CONFIG, printerWriteTimeoutMs: 50 } });

    expect(result).toEqual(INTERRUPTED);
  });
});

test('prints to a printer that ignores status queries', async () => {
  printer.setFault('ignores_status', true);

  const result = await sendJob({ config: SHORT_CONFIG });
  await waitUntil(() => printer.receipts.length > 0);

  expect(result).toEqual(PRINTED);
  expect(getPrintedTexts()).toEqual(['Tea']);
});

describe('a printer shared by two registers', () => {
  test.each(['single_connection', 'queues_connections'] as const)(
    'prints each receipt once with the %s fault',
    async fault => {
      printer.setFault(fault, true);

      const results = await Promise.all(
        ['Coffee', 'Tea'].map(text => sendJob({ receipt: buildTextReceipt(text) })),
      );

      expect(results).toEqual([PRINTED, PRINTED]);
      expect(getPrintedTexts().sort()).toEqual(['Coffee', 'Tea']);
    },
  );

  test('is retried until the other register disconnects', async () => {
    printer.setFault('single_connection', true);
    const otherSocket = await occupyPrinter();

    const job = sendJob();
    await waitUntil(() => printer.connectionCount >= 3);
    otherSocket.destroy();

    expect(await job).toEqual(PRINTED);
    expect(getPrintedTexts()).toEqual(['Tea']);
  });

  test('prints a job that it reads only after the status timeout', async () => {
    printer.setFault('queues_connections', true);
    const otherSocket = await occupyPrinter();
    const tcp = interceptJobWrite(async (socket, bytes) => {
      await socket.write(bytes);
      otherSocket.destroy();
    });

    const result = await sendJob({
      tcp,
      config: { ...DEFAULT_CONFIG, printerStatusTimeoutMs: 20 },
    });

    expect(result).toEqual(PRINTED);
    expect(getPrintedTexts()).toEqual(['Tea']);
  });
});
