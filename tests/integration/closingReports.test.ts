import { CASHIER } from '../../dev/fixtures';
import type { FakePrinter } from '../../dev/printer/fakePrinter';
import type { FakeServer } from '../../dev/server/fakeServer';
import { selectIsReportPrinting } from '../../src/store/slices/closingSlice';
import { selectUnprintedReports } from '../../src/store/slices/registerSlice';
import { signIn } from '../../src/store/thunks/auth/authThunks';
import { printClosingReport } from '../../src/store/thunks/register/closingReportThunks';
import { closeRegister } from '../../src/store/thunks/register/closingThunks';
import { openRegister } from '../../src/store/thunks/register/openingThunks';
import type { Result } from '../../src/utils/result';
import {
  relaunchRegister,
  setUpRegister,
  unwrapResult,
  type HeadlessRegister,
} from '../support/headlessRegister';
import { startTestStore } from '../support/testStore';
import { waitUntil } from '../support/waitUntil';

let server: FakeServer;
let printer: FakePrinter;
let register: HeadlessRegister;

async function closeAndWaitForPrinter(): Promise<void> {
  unwrapResult(await register.dispatch(closeRegister(10_000)));
  await waitUntil(() => !selectIsReportPrinting(register.getState()));
}

function signInAsCashier(): Promise<Result> {
  return register.dispatch(signIn({ pin: CASHIER.pin }));
}

beforeEach(async () => {
  ({ server, printer } = await startTestStore());
  register = await setUpRegister(server, { config: { retryWindowMs: 0 } });
});

test('a printed report is not kept', async () => {
  await closeAndWaitForPrinter();

  expect(selectUnprintedReports(register.getState())).toEqual([]);
});

test('an unprinted report survives a restart', async () => {
  printer.setFault('paper_out', true);
  await closeAndWaitForPrinter();

  const restarted = await relaunchRegister(register, {});

  expect(selectUnprintedReports(restarted.getState())).toMatchObject([
    { report: { countedCash: 10_000 } },
  ]);
});

test('a report that the printer did not receive is known as not printed', async () => {
  printer.setFault('paper_out', true);

  await closeAndWaitForPrinter();

  expect(selectUnprintedReports(register.getState())[0].mayHavePrinted).toBeUndefined();
});

test('a report that a printer reset interrupts may have printed, also after a restart', async () => {
  printer.setFault('resets_mid_job', true);
  await closeAndWaitForPrinter();

  const restarted = await relaunchRegister(register, {});

  expect(selectUnprintedReports(restarted.getState())).toMatchObject([{ mayHavePrinted: true }]);
});

test('an unprinted report survives the next close', async () => {
  printer.setFault('paper_out', true);
  await closeAndWaitForPrinter();
  await signInAsCashier();
  await register.dispatch(openRegister(5_000));
  printer.setFault('paper_out', false);

  await closeAndWaitForPrinter();

  expect(selectUnprintedReports(register.getState())).toMatchObject([
    { report: { openingFloat: 10_000 } },
  ]);
});

test('a report whose request failed is fetched and printed after the next sign-in', async () => {
  server.addFault({ path: '/register-sessions/:id/report', fault: { type: 'drop_request' } });
  await closeAndWaitForPrinter();
  await signInAsCashier();

  await register.dispatch(printClosingReport(selectUnprintedReports(register.getState())[0]));

  expect(printer.receipts[0].text).toMatch(/Counted cash +\$100\.00/);
});

test('the report is due when a sign-in reveals that an unconfirmed close took effect', async () => {
  server.addFault({ path: '/register-sessions/:id/close', fault: { type: 'drop_response' } });
  await register.dispatch(closeRegister(10_000));

  await signInAsCashier();

  expect(selectUnprintedReports(register.getState())).toHaveLength(1);
});
