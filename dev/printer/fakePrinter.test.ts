import { once } from 'node:events';
import { connect } from 'node:net';
import { startFakePrinter, type FakePrinter } from './fakePrinter';

let printer: FakePrinter;

beforeEach(async () => {
  printer = await startFakePrinter();
  printer.setFault('paper_out', true);
});

afterEach(() => printer.stop());

/** Sends `commands`, and resolves once the printer has read them and closed the connection. */
async function sendCommands(commands: string): Promise<void> {
  await once(connect(printer.port, printer.host).end(commands, 'latin1').resume(), 'close');
}

test('holds ESC p while the paper is out, and executes it when paper is loaded', async () => {
  await sendCommands('\x1bp022');
  expect(printer.drawerPulseCount).toBe(0);

  printer.setFault('paper_out', false);

  expect(printer.drawerPulseCount).toBe(1);
});

test('executes the real-time pulse while the paper is out', async () => {
  await sendCommands('\x10\x14\x01\x00\x01');

  expect(printer.drawerPulseCount).toBe(1);
});
