import { screen } from '@testing-library/react-native';
import { MANAGER } from '../../dev/fixtures';
import { submitCashMovement } from '../../src/store/thunks/register/cashMovementThunks';
import { confirmClose, renderCloseRegister, submitCount } from '../support/closingSteps';
import { sellDiscountedOrder } from '../support/registerActions';
import { pressControl, pressDigits, tapControl } from '../support/userActions';
import { waitUntil } from '../support/waitUntil';

function findShiftReport(printer) {
  return printer.receipts.find(({ text }) => text.includes('Expected cash'));
}

describe('the count', () => {
  test('does not count change as cash', async () => {
    await renderCloseRegister({ arrange: register => sellDiscountedOrder(register, 5_000) });

    await submitCount('0');

    expect(screen.getByLabelText('Expected cash $119.80')).toBeOnTheScreen();
  });

  function renderWithMovements() {
    return renderCloseRegister({
      login: MANAGER,
      async arrange(register) {
        const { dispatch } = register;
        await sellDiscountedOrder(register);
        await dispatch(submitCashMovement({ type: 'cash_in', amount: 2_000, reason: 'Coins' }));
        await dispatch(submitCashMovement({ type: 'cash_out', amount: 5_000, reason: 'Safe' }));
      },
    });
  }

  test('includes cash in and out in the expected cash on screen', async () => {
    await renderWithMovements();

    await submitCount('8980');

    expect(screen.getByLabelText('Cash in $20.00')).toBeOnTheScreen();
    expect(screen.getByLabelText('Cash out -$50.00')).toBeOnTheScreen();
    expect(screen.getByLabelText('Expected cash $89.80')).toBeOnTheScreen();
  });

  test('includes cash in and out in the expected cash of the closed session', async () => {
    const { server, printer } = await renderWithMovements();
    await submitCount('8980');

    await confirmClose();

    await waitUntil(() => findShiftReport(printer));
    expect(server.listRegisterSessions()).toMatchObject([{ expectedCash: 8_980 }]);
    expect(findShiftReport(printer).text).toMatch(/Expected cash +\$89\.80/);
  });

  test.each([
    ['10250', 'Difference +$2.50', 'Drawer is over'],
    ['9750', 'Difference -$2.50', 'Drawer is short'],
  ])('shows a count of %s as "%s"', async (digits, expectedLabel, expectedMessage) => {
    await renderCloseRegister();

    await submitCount(digits);

    expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen();
    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  test('keeps the other quantities when one is counted again', async () => {
    await renderCloseRegister();
    await pressControl('Count notes and coins');
    await pressDigits('1');
    await pressControl('$5, 0 counted', 'radio');
    await submitCount('3');

    await pressControl('Count again');
    await submitCount('2');

    expect(screen.getByLabelText('Counted cash $110.00')).toBeOnTheScreen();
  });

  test('shows no earlier figures when the server cannot give fresh ones', async () => {
    const { server } = await renderCloseRegister();
    await submitCount('1');
    await pressControl('Count again');
    const fault = { type: 'error_before_commit' };
    server.addFault({ path: '/register-sessions/:id', fault, count: Infinity });

    await pressControl('Continue');

    expect(await screen.findByText(/^The store server had a problem/)).toBeOnTheScreen();
    expect(screen.queryByText('Expected cash')).toBeNull();
  });
});

describe('closing', () => {
  test("shows the server's message when it rejects the close", async () => {
    const { server } = await renderCloseRegister();
    const fault = { type: 'reject', status: 409, code: 'audit', message: 'An audit is running.' };
    server.addFault({ path: '/register-sessions/:id/close', fault });
    await submitCount('10000');

    await pressControl('Close register');

    expect(await screen.findByText('An audit is running.')).toBeOnTheScreen();
  });

  test('ignores a press on Close register right after Continue', async () => {
    await renderCloseRegister();
    await pressDigits('10000');

    await tapControl('Continue', 0);
    await tapControl('Close register', 550);
    await pressControl('Count again');

    expect(await screen.findByText('Count the drawer')).toBeOnTheScreen();
  });

  test('closes despite a printer fault', async () => {
    const { server, printer } = await renderCloseRegister();
    printer.setFault('paper_out', true);
    await submitCount('10000');

    await confirmClose();

    expect(await screen.findByText(/^Shift report not printed/)).toBeOnTheScreen();
    expect(server.listRegisterSessions()).toMatchObject([{ status: 'closed' }]);
  });

  test('prints an unprinted report on request', async () => {
    const { printer } = await renderCloseRegister();
    printer.setFault('paper_out', true);
    await submitCount('10000');
    await confirmClose();
    await screen.findByText(/^Shift report not printed/);
    printer.setFault('paper_out', false);

    await pressControl('Print again');

    await waitUntil(() => findShiftReport(printer));
    expect(printer.receipts).toHaveLength(1);
  });

  test('drops an unprinted report that the cashier dismisses', async () => {
    const { printer } = await renderCloseRegister();
    printer.setFault('paper_out', true);
    await submitCount('10000');
    await confirmClose();

    await pressControl('Dismiss');

    expect(screen.queryByText('Shift report not printed')).not.toBeOnTheScreen();
  });

  test('says so when the shift report does not arrive', async () => {
    const { server } = await renderCloseRegister();
    const fault = { type: 'drop_request' };
    server.addFault({ path: '/register-sessions/:id/report', fault, count: Infinity });
    await submitCount('10000');

    await confirmClose();

    expect(await screen.findByText(/Sign in to print it/)).toBeOnTheScreen();
  });

  test('mentions no report when the server has no such feature', async () => {
    await renderCloseRegister({ serverOptions: { storeProfile: { features: [] } } });
    await submitCount('10000');

    await confirmClose();

    expect(await screen.findByText('Register closed')).toBeOnTheScreen();
  });
});
