import { once } from 'node:events';
import { connect, type Socket } from 'node:net';
import { startFakePrinter, type FakePrinter } from '../../dev/printer/fakePrinter';
import {
  buildTextReceipt,
  interceptJobWrite,
  INTERRUPTED,
  listPrintedTexts,
  NOT_SENT,
  PRINTED,
  sendJob,
  SHORT_CONFIG,
} from '../../tests/support/printJobSteps';
import { waitUntil } from '../../tests/support/waitUntil';
import { DEFAULT_CONFIG } from '../config';

let printer: FakePrinter;

beforeEach(async () => {
  printer = await startFakePrinter();
});

afterEach(() => printer.stop());

/** Opens another register's connection to the printer. */
async function occupyPrinter(): Promise<Socket> {
  const socket = connect(printer.port, printer.host);
  await once(socket, 'connect');
  await waitUntil(() => printer.connectionCount === 1);
  return socket;
}

describe('an unreachable printer', () => {
  test('is reported after refusing every connection', async () => {
    await printer.stop();

    expect(await sendJob(printer, { config: SHORT_CONFIG })).toMatchObject(NOT_SENT);
  });

  test('prints after it is turned on again', async () => {
    await printer.stop();
    await sendJob(printer, { config: SHORT_CONFIG });
    await printer.start();

    expect(await sendJob(printer)).toMatchObject(PRINTED);
  });

  test('has its pending connection aborted at the deadline', async () => {
    const close = jest.fn();
    const tcp = { connect: () => ({ write: jest.fn(), close }) };

    const result = await sendJob(printer, { tcp, config: SHORT_CONFIG });

    expect(result).toMatchObject(NOT_SENT);
    expect(close).toHaveBeenCalledTimes(1);
  });

  test('is reported when the adapter throws', async () => {
    const tcp = {
      connect() {
        throw new Error('host is invalid');
      },
    };

    expect(await sendJob(printer, { tcp })).toMatchObject(NOT_SENT);
  });
});

describe('an interrupted job', () => {
  test('is not resent after a reset', async () => {
    printer.setFault('resets_mid_job', true);

    const result = await sendJob(printer);

    expect(result).toMatchObject({ printerStatus: 'unreachable', document: 'unconfirmed' });
    expect(printer.connectionCount).toBe(1);
  });

  test('has opened the drawer before a reset during the receipt', async () => {
    printer.setFault('resets_mid_job', true);

    await sendJob(printer);

    expect(printer).toMatchObject({ drawerPulseCount: 1, receipts: [] });
  });

  test.each([
    ['stays pending', () => new Promise<void>(() => {})],
    ['rejects', () => Promise.reject(new Error('socket is closed'))],
  ])('is unconfirmed when its write %s', async (_outcome, writeJob) => {
    const result = await sendJob(printer, {
      tcp: interceptJobWrite(writeJob),
      config: SHORT_CONFIG,
    });

    expect(result).toMatchObject(INTERRUPTED);
  });

  test('is unconfirmed when the printer freezes after reporting ready', async () => {
    const tcp = interceptJobWrite((socket, bytes) => {
      printer.setFault('frozen', true);
      return socket.write(bytes);
    });

    const result = await sendJob(printer, {
      tcp,
      config: { ...DEFAULT_CONFIG, printerWriteTimeoutMs: 50 },
    });

    expect(result).toMatchObject(INTERRUPTED);
  });
});

describe('a printer shared by two registers', () => {
  test.each(['single_connection', 'queues_connections'] as const)(
    'prints each receipt once with the %s fault',
    async fault => {
      printer.setFault(fault, true);

      const results = await Promise.all(
        ['Coffee', 'Tea'].map(text => sendJob(printer, { document: buildTextReceipt(text) })),
      );

      expect(results).toMatchObject([PRINTED, PRINTED]);
      expect(listPrintedTexts(printer).sort()).toEqual(['Coffee', 'Tea']);
    },
  );

  test('is retried until the other register disconnects', async () => {
    printer.setFault('single_connection', true);
    const otherSocket = await occupyPrinter();

    const job = sendJob(printer);
    await waitUntil(() => printer.connectionCount >= 3);
    otherSocket.destroy();

    expect(await job).toMatchObject(PRINTED);
    expect(listPrintedTexts(printer)).toEqual(['Tea']);
  });

  test('prints a job that it reads only after the status timeout', async () => {
    printer.setFault('queues_connections', true);
    const otherSocket = await occupyPrinter();
    const tcp = interceptJobWrite(async (socket, bytes) => {
      await socket.write(bytes);
      otherSocket.destroy();
    });

    const result = await sendJob(printer, {
      tcp,
      config: { ...DEFAULT_CONFIG, printerStatusTimeoutMs: 20 },
    });

    expect(result).toMatchObject(PRINTED);
    expect(listPrintedTexts(printer)).toEqual(['Tea']);
  });
});
