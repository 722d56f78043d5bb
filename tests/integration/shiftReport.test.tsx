import { screen } from '@testing-library/react-native';
import { MANAGER } from '../../dev/fixtures';
import { submitCashMovement } from '../../src/store/thunks/register/cashMovementThunks';
import { unwrapResult } from '../support/headlessRegister';
import { sellDiscountedOrder } from '../support/registerActions';
import { renderApp } from '../support/renderApp';
import { REJECTION_MESSAGE, rejectRequests } from '../support/serverFaults';
import { approveWithPin, openMenuItem, pressControl } from '../support/userActions';
import { waitUntil } from '../support/waitUntil';

/** On the float of 100.00: a cash sale of 19.80, 20.00 in and 50.00 out. */
async function arrangeShift(register) {
  await sellDiscountedOrder(register);
  for (const movement of [
    { type: 'cash_in', amount: 2000, reason: 'Change' },
    { type: 'cash_out', amount: 5000, reason: 'Safe drop' },
  ]) {
    await unwrapResult(await register.dispatch(submitCashMovement(movement))).drawerPulse;
  }
}

test('shows the figures of the shift', async () => {
  await renderApp({ login: MANAGER, arrange: arrangeShift });

  await openMenuItem('Shift report');

  expect(await screen.findByLabelText('Expected cash $89.80')).toBeOnTheScreen();
  expect(screen.getByLabelText('Discounts -$2.00')).toBeOnTheScreen();
  expect(screen.getByLabelText('Tax 10% $1.80')).toBeOnTheScreen();
  expect(screen.getByLabelText('Cash $19.80')).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Cash out, -\$50\.00, Safe drop/)).toBeOnTheScreen();
});

test('prints a mid-shift report', async () => {
  const { printer } = await renderApp({ login: MANAGER, arrange: arrangeShift });
  await openMenuItem('Shift report');

  await pressControl('Print report');

  await waitUntil(() => printer.receipts.at(-1)?.text.includes('Mid-shift'));
  expect(printer.receipts.at(-1).text).toMatch(/Expected cash +\$89\.80/);
});

test('opens for a cashier with a manager PIN', async () => {
  await renderApp();
  await openMenuItem('Shift report');

  await approveWithPin(MANAGER.pin);

  expect(await screen.findByLabelText('Expected cash $100.00')).toBeOnTheScreen();
});

test('requests the report again on each visit, and shows the message of a rejection', async () => {
  const { server } = await renderApp({ login: MANAGER });
  await openMenuItem('Shift report');
  await screen.findByLabelText('Expected cash $100.00');
  await pressControl('Back');
  rejectRequests(server, 'GET', '/register-sessions/:id/report');

  await openMenuItem('Shift report');

  expect(await screen.findByText(REJECTION_MESSAGE)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Print report' })).toBeNull();
});
