import { startFakePrinter, type FakePrinter } from '../../dev/printer/fakePrinter';
import {
  ASSUMED,
  buildTextReceipt,
  interceptJobWrite,
  listPrintedTexts,
  NOT_SENT,
  PRINTED,
  sendJob,
  SHORT_CONFIG,
} from '../../tests/support/printJobSteps';
import { waitUntil } from '../../tests/support/waitUntil';
import { DEFAULT_CONFIG } from '../config';
import { LINE_FEED, STATUS_QUERY } from './escPosCommands';

let printer: FakePrinter;

beforeEach(async () => {
  printer = await startFakePrinter();
});

afterEach(() => printer.stop());

describe('a ready printer', () => {
  test('prints the receipt and pulses the drawer over one connection', async () => {
    const result = await sendJob(printer);

    expect(result).toMatchObject(PRINTED);
    expect(listPrintedTexts(printer)).toEqual(['Tea']);
    expect(printer).toMatchObject({ drawerPulseCount: 1, connectionCount: 1 });
  });

  test('receives only the status query from a probe', async () => {
    const result = await sendJob(printer, { document: undefined, pulseExpiresAtMs: undefined });

    expect(result).toEqual({
      printerStatus: 'ready',
      document: 'not_sent',
      drawerPulse: 'not_sent',
      hasAnswered: true,
    });
    expect(printer.receivedBytes.toString('hex')).toBe('100402100404');
  });

  test('receives no pulse that has expired', async () => {
    const result = await sendJob(printer, { pulseExpiresAtMs: Date.now() - 1 });

    expect(result).toMatchObject({ document: 'confirmed', drawerPulse: 'not_sent' });
    expect(printer.drawerPulseCount).toBe(0);
  });

  test('pulses the drawer without a receipt', async () => {
    await sendJob(printer, { document: undefined });

    expect(printer).toMatchObject({ drawerPulseCount: 1, receipts: [] });
  });

  test('executes no command that is written in the text', async () => {
    await sendJob(printer, {
      document: buildTextReceipt('Tea ←p022 \x1bp022 \x1dV1'),
      pulseExpiresAtMs: undefined,
    });

    expect(listPrintedTexts(printer)).toEqual(['Tea ?p022 p022 V1']);
    expect(printer.drawerPulseCount).toBe(0);
  });
});

describe('a printer that cannot print', () => {
  test.each(['paper_out', 'cover_open'] as const)(
    'reports %s and still pulses the drawer',
    async fault => {
      printer.setFault(fault, true);

      const result = await sendJob(printer);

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
    await sendJob(printer);
    await sendJob(printer);
    await sendJob(printer);
    printer.setFault('paper_out', false);

    await sendJob(printer);

    expect(listPrintedTexts(printer)).toEqual(['Tea']);
  });

  test('does not open the drawer again when paper is loaded', async () => {
    printer.setFault('paper_out', true);
    await sendJob(printer);

    printer.setFault('paper_out', false);

    expect(printer.drawerPulseCount).toBe(1);
  });

  test('leaves a receipt unconfirmed when the paper ends during it', async () => {
    printer.setFault('runs_out_mid_job', true);

    expect(await sendJob(printer)).toMatchObject({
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

    const result = await sendJob(printer, {
      tcp,
      config: { ...DEFAULT_CONFIG, printerWriteTimeoutMs: 700 },
    });

    expect(result.document).toBe('unconfirmed');
  });
});

test('sends nothing to a frozen printer that has answered before', async () => {
  printer.setFault('frozen', true);

  const result = await sendJob(printer, { config: SHORT_CONFIG, isStatusExpected: true });
  printer.setFault('frozen', false);
  await waitUntil(() => printer.receivedBytes.length > 0);

  expect(result).toMatchObject(NOT_SENT);
  expect(printer).toMatchObject({ drawerPulseCount: 0, receipts: [] });
});

test.each(['ignores_status', 'ignores_completion'] as const)(
  'prints without a confirmation with the %s fault',
  async fault => {
    printer.setFault(fault, true);

    const result = await sendJob(printer);

    expect(result).toMatchObject(ASSUMED);
    expect(listPrintedTexts(printer)).toEqual(['Tea']);
  },
);
