import { once } from 'node:events';
import { connect, type Socket } from 'node:net';
import { createNodeTcpAdapter } from '../../dev/adapters/nodeTcp';
import { startFakePrinter, type FakePrinter } from '../../dev/printer/fakePrinter';
import { waitUntil } from '../../tests/support/waitUntil';
import type { TcpAdapter, TcpSocket } from '../adapters/types';
import { DEFAULT_CONFIG } from '../config';
import type { Receipt } from '../domain/receipt/receipt';
import { createPrinterSettings } from '../domain/setup/printerSettings';
import { LINE_FEED, STATUS_QUERY } from './escPosCommands';
import { sendPrintJob, type PrintJob, type PrintJobResult } from './printJob';

const SHORT_CONFIG = {
  ...DEFAULT_CONFIG,
  printerConnectTimeoutMs: 300,
  printerRetryDelayMs: 20,
  printerStatusTimeoutMs: 50,
  printerWriteTimeoutMs: 100,
};
const PRINTED = { printerStatus: 'ready', document: 'confirmed', drawerPulse: 'confirmed' };
const ASSUMED = { printerStatus: 'ready', document: 'assumed', drawerPulse: 'assumed' };
const NOT_SENT = { printerStatus: 'unreachable', document: 'not_sent', drawerPulse: 'not_sent' };
const INTERRUPTED = {
  printerStatus: 'unreachable',
  document: 'unconfirmed',
  drawerPulse: 'unconfirmed',
};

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

    expect(result).toMatchObject(PRINTED);
    expect(getPrintedTexts()).toEqual(['Tea']);
    expect(printer).toMatchObject({ drawerPulseCount: 1, connectionCount: 1 });
  });

  test('receives only the status query from a probe', async () => {
    const result = await sendJob({ document: undefined, pulseExpiresAtMs: undefined });

    expect(result).toEqual({
      printerStatus: 'ready',
      document: 'not_sent',
      drawerPulse: 'not_sent',
      hasAnswered: true,
    });
    expect(printer.receivedBytes.toString('hex')).toBe('100402100404');
  });

  test('receives no pulse that has expired', async () => {
    const result = await sendJob({ pulseExpiresAtMs: Date.now() - 1 });

    expect(result).toMatchObject({ document: 'confirmed', drawerPulse: 'not_sent' });
    expect(printer.drawerPulseCount).toBe(0);
  });

  test('pulses the drawer without a receipt', async () => {
    await sendJob({ document: undefined });

    expect(printer).toMatchObject({ drawerPulseCount: 1, receipts: [] });
  });

  test('executes no command that is written in the text', async () => {
    await sendJob({
      document: buildTextReceipt('Tea ←p022 \x1bp022 \x1dV1'),
      pulseExpiresAtMs: undefined,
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

      expect(result).toMatchObject({
        printerStatus: fault,
        document: 'not_sent',
        drawerPulse: 'assumed',
      });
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

  test('does not open the drawer again when paper is loaded', async () => {
    printer.setFault('paper_out', true);
    await sendJob();

    printer.setFault('paper_out', false);

    expect(printer.drawerPulseCount).toBe(1);
  });

  test('leaves a receipt unconfirmed when the paper ends during it', async () => {
    printer.setFault('runs_out_mid_job', true);

    expect(await sendJob()).toMatchObject({
      printerStatus: 'paper_out',
      document: 'unconfirmed',
      drawerPulse: 'confirmed',
    });
  });

  test('does not take a ready status, which precedes printing, as proof of a receipt', async () => {
    // The printer answers the queries up to the pulse and reports ready, but never reaches the cut.
    const tcp = interceptJobWrite((socket, bytes) =>
      socket.write(Uint8Array.of(...bytes.slice(0, bytes.indexOf(LINE_FEED)), ...STATUS_QUERY)),
    );

    const result = await sendJob({
      tcp,
      config: { ...DEFAULT_CONFIG, printerWriteTimeoutMs: 700 },
    });

    expect(result.document).toBe('unconfirmed');
  });
});

describe('an unreachable printer', () => {
  test('is reported after refusing every connection', async () => {
    await printer.stop();

    expect(await sendJob({ config: SHORT_CONFIG })).toMatchObject(NOT_SENT);
  });

  test('prints after it is turned on again', async () => {
    await printer.stop();
    await sendJob({ config: SHORT_CONFIG });
    await printer.start();

    expect(await sendJob()).toMatchObject(PRINTED);
  });

  test('has its pending connection aborted at the deadline', async () => {
    const close = jest.fn();
    const tcp = { connect: () => ({ write: jest.fn(), close }) };

    const result = await sendJob({ tcp, config: SHORT_CONFIG });

    expect(result).toMatchObject(NOT_SENT);
    expect(close).toHaveBeenCalledTimes(1);
  });

  test('is reported when the adapter throws', async () => {
    const tcp = {
      connect() {
        throw new Error('host is invalid');
      },
    };

    expect(await sendJob({ tcp })).toMatchObject(NOT_SENT);
  });
});

describe('an interrupted job', () => {
  test('is not resent after a reset', async () => {
    printer.setFault('resets_mid_job', true);

    const result = await sendJob();

    expect(result).toMatchObject({ printerStatus: 'unreachable', document: 'unconfirmed' });
    expect(printer.connectionCount).toBe(1);
  });

  test('has opened the drawer before a reset during the receipt', async () => {
    printer.setFault('resets_mid_job', true);

    await sendJob();

    expect(printer).toMatchObject({ drawerPulseCount: 1, receipts: [] });
  });

  test.each([
    ['stays pending', () => new Promise<void>(() => {})],
    ['rejects', () => Promise.reject(new Error('socket is closed'))],
  ])('is unconfirmed when its write %s', async (_outcome, writeJob) => {
    const result = await sendJob({ tcp: interceptJobWrite(writeJob), config: SHORT_CONFIG });

    expect(result).toMatchObject(INTERRUPTED);
  });

  test('is unconfirmed when the printer freezes after reporting ready', async () => {
    const tcp = interceptJobWrite((socket, bytes) => {
      printer.setFault('frozen', true);
      return socket.write(bytes);
    });

    const result = await sendJob({ tcp, config: { ...DEFAULT_CONFIG, printerWriteTimeoutMs: 50 } });

    expect(result).toMatchObject(INTERRUPTED);
  });
});

test('sends nothing to a frozen printer that has answered before', async () => {
  printer.setFault('frozen', true);

  const result = await sendJob({ config: SHORT_CONFIG, isStatusExpected: true });
  printer.setFault('frozen', false);
  await waitUntil(() => printer.receivedBytes.length > 0);

  expect(result).toMatchObject(NOT_SENT);
  expect(printer).toMatchObject({ drawerPulseCount: 0, receipts: [] });
});

test.each(['ignores_status', 'ignores_completion'] as const)(
  'prints without a confirmation with the %s fault',
  async fault => {
    printer.setFault(fault, true);

    const result = await sendJob();

    expect(result).toMatchObject(ASSUMED);
    expect(getPrintedTexts()).toEqual(['Tea']);
  },
);

describe('a printer shared by two registers', () => {
  test.each(['single_connection', 'queues_connections'] as const)(
    'prints each receipt once with the %s fault',
    async fault => {
      printer.setFault(fault, true);

      const results = await Promise.all(
        ['Coffee', 'Tea'].map(text => sendJob({ document: buildTextReceipt(text) })),
      );

      expect(results).toMatchObject([PRINTED, PRINTED]);
      expect(getPrintedTexts().sort()).toEqual(['Coffee', 'Tea']);
    },
  );

  test('is retried until the other register disconnects', async () => {
    printer.setFault('single_connection', true);
    const otherSocket = await occupyPrinter();

    const job = sendJob();
    await waitUntil(() => printer.connectionCount >= 3);
    otherSocket.destroy();

    expect(await job).toMatchObject(PRINTED);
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

    expect(result).toMatchObject(PRINTED);
    expect(getPrintedTexts()).toEqual(['Tea']);
  });
});
