import { screen } from '@testing-library/react-native';
import { MANAGER, TEN_PERCENT_RULE } from '../../dev/fixtures';
import { recordCashMovement } from '../../src/store/thunks/cashMovementThunks';
import { editCart } from '../../src/store/thunks/cartThunks';
import { startNewSale } from '../../src/store/thunks/saleThunks';
import { unwrapResult } from '../support/headlessRegister';
import { addTenDollarProduct, payExactCash } from '../support/registerActions';
import { renderApp } from '../support/renderApp';
import { press, pressDigits } from '../support/userActions';
import { waitUntil } from '../support/waitUntil';

/** On the float of 100.00: a cash sale of 19.80, 20.00 in and 50.00 out. */
async function arrangeShift(register) {
  const { dispatch } = register;
  addTenDollarProduct(register);
  addTenDollarProduct(register);
  unwrapResult(dispatch(editCart({ appliedRuleIds: [TEN_PERCENT_RULE.id] })));
  unwrapResult(await payExactCash(register));
  dispatch(startNewSale());
  for (const movement of [
    { type: 'cash_in', amount: 2000, reason: 'Change' },
    { type: 'cash_out', amount: 5000, reason: 'Safe drop' },
  ]) {
    await unwrapResult(await dispatch(recordCashMovement(movement))).drawerOutcome;
  }
}

async function openShiftReport() {
  await press('Menu');
  await press('Shift report');
}

test('shows the figures of the shift', async () => {
  await renderApp({ login: MANAGER, arrange: arrangeShift });

  await openShiftReport();

  expect(await screen.findByLabelText('Expected cash $89.80')).toBeOnTheScreen();
  expect(screen.getByLabelText('Discounts -$2.00')).toBeOnTheScreen();
  expect(screen.getByLabelText('Tax 10% $1.80')).toBeOnTheScreen();
  expect(screen.getByLabelText('Cash $19.80')).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Cash out, -\$50\.00, Safe drop/)).toBeOnTheScreen();
});

test('prints a mid-shift report', async () => {
  const { printer } = await renderApp({ login: MANAGER, arrange: arrangeShift });
  await openShiftReport();

  await press('Print report');

  await waitUntil(() => printer.receipts.at(-1)?.text.includes('Mid-shift'));
  expect(printer.receipts.at(-1).text).toMatch(/Expected cash +\$89\.80/);
});

test('opens for a cashier with a manager PIN', async () => {
  await renderApp();
  await openShiftReport();

  await pressDigits(MANAGER.pin);
  await press('Approve');

  expect(await screen.findByLabelText('Expected cash $100.00')).toBeOnTheScreen();
});

test('requests the report again on each visit, and shows the message of a rejection', async () => {
  const { server } = await renderApp({ login: MANAGER });
  await openShiftReport();
  await screen.findByLabelText('Expected cash $100.00');
  await press('Back');
  const fault = { type: 'reject', status: 400, code: 'paused', message: 'Reports are paused.' };
  server.addFault({ path: '/register-sessions/:id/report', fault, count: Infinity });

  await openShiftReport();

  expect(await screen.findByText('Reports are paused.')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Print report' })).toBeNull();
});
