import { screen } from '@testing-library/react-native';
import { MANAGER, TEN_DOLLAR_PRODUCT, TEN_PERCENT_RULE } from '../../dev/fixtures';
import { addProduct, editCart } from '../../src/store/thunks/cartThunks';
import { recordCashMovement } from '../../src/store/thunks/cashMovementThunks';
import { holdCart } from '../../src/store/thunks/holdThunks';
import { closeRegister } from '../../src/store/thunks/registerThunks';
import { startNewSale, submitSale } from '../../src/store/thunks/saleThunks';
import { addTender } from '../../src/store/thunks/tenderThunks';
import { unwrapResult } from '../support/headlessRegister';
import { renderApp } from '../support/renderApp';
import { press, pressDigits } from '../support/userActions';
import { waitUntil } from '../support/waitUntil';

/** Sells a 19.80 order for `tendered` in cash. */
async function sellForCash({ dispatch }, tendered) {
  dispatch(addProduct(TEN_DOLLAR_PRODUCT.id));
  dispatch(addProduct(TEN_DOLLAR_PRODUCT.id));
  dispatch(editCart({ appliedRuleIds: [TEN_PERCENT_RULE.id] }));
  unwrapResult(await dispatch(submitSale(1_980, { method: 'cash', amount: 1_980, tendered })));
  dispatch(startNewSale());
}

function addPartlyPaidCart({ dispatch }) {
  dispatch(addProduct(TEN_DOLLAR_PRODUCT.id));
  dispatch(addTender({ method: 'card', amount: 500 }));
}

/** The register has a float of 100.00. */
async function renderCloseRegister(options = {}) {
  const app = await renderApp(options);
  await press('Menu');
  await press('Close register');
  return app;
}

async function submitCount(digits) {
  await pressDigits(digits);
  await press('Continue');
  await screen.findByText('Difference');
}

async function confirmClose() {
  await press('Close register');
  await screen.findByText('Enter your PIN');
}

function findShiftReport(printer) {
  return printer.receipts.find(({ text }) => text.includes('Expected cash'));
}

describe('the count', () => {
  test('closes the session with no difference when the count matches float plus cash sales', async () => {
    const { server } = await renderCloseRegister({
      arrange: register => sellForCash(register, 1_980),
    });

    await submitCount('11980');
    expect(screen.getByLabelText('Difference $0.00')).toBeOnTheScreen();
    await confirmClose();

    expect(server.listRegisterSessions()).toMatchObject([
      { status: 'closed', countedCash: 11_980, expectedCash: 11_980 },
    ]);
  });

  test('does not count change as cash', async () => {
    await renderCloseRegister({ arrange: register => sellForCash(register, 5_000) });

    await submitCount('0');

    expect(screen.getByLabelText('Expected cash $119.80')).toBeOnTheScreen();
  });

  test('includes cash in and out in the expected cash on screen, server and report', async () => {
    const { server, printer } = await renderCloseRegister({
      login: MANAGER,
      async arrange(register) {
        const { dispatch } = register;
        await sellForCash(register, 1_980);
        await dispatch(recordCashMovement({ type: 'cash_in', amount: 2_000, reason: 'Coins' }));
        await dispatch(recordCashMovement({ type: 'cash_out', amount: 5_000, reason: 'Safe' }));
      },
    });

    await submitCount('8980');
    expect(screen.getByLabelText('Cash in $20.00')).toBeOnTheScreen();
    expect(screen.getByLabelText('Cash out -$50.00')).toBeOnTheScreen();
    expect(screen.getByLabelText('Expected cash $89.80')).toBeOnTheScreen();
    await confirmClose();

    await waitUntil(() => findShiftReport(printer));
    expect(server.listRegisterSessions()).toMatchObject([{ expectedCash: 8_980 }]);
    expect(findShiftReport(printer).text).toMatch(/Expected cash +\$89\.80/);
  });

  test.each([
    ['10250', 'Difference +$2.50', 'Drawer is over'],
    ['9750', 'Difference -$2.50', 'Drawer is short'],
  ])('shows a count of %s as "%s"', async (digits, difference, verdict) => {
    await renderCloseRegister();

    await submitCount(digits);

    expect(screen.getByLabelText(difference)).toBeOnTheScreen();
    expect(screen.getByText(verdict)).toBeOnTheScreen();
  });

  test('keeps the other quantities when one is counted again', async () => {
    await renderCloseRegister();
    await press('Count notes and coins');
    await pressDigits('1');
    await press('$5, 0 counted', 'radio');
    await submitCount('3');

    await press('Count again');
    await submitCount('2');

    expect(screen.getByLabelText('Counted cash $110.00')).toBeOnTheScreen();
  });

  test('shows no earlier figures when the server cannot give fresh ones', async () => {
    const { server } = await renderCloseRegister();
    await submitCount('1');
    await press('Count again');
    const fault = { type: 'error_before_commit' };
    server.addFault({ path: '/register-sessions/:id', fault, count: Infinity });

    await press('Continue');

    expect(await screen.findByText(/^The store server had a problem/)).toBeOnTheScreen();
    expect(screen.queryByText('Expected cash')).toBeNull();
  });
});

describe('closing', () => {
  test("shows the server's message when it rejects the close", async () => {
    const { server } = await renderCloseRegister();
    const fault = { type: 'reject', status: 409, code: 'audit', message: 'An audit is running.' };
    server.addFault({ path: '/register-sessions/:id/close', fault });
    await submitCount('0');

    await press('Close register');

    expect(await screen.findByText('An audit is running.')).toBeOnTheScreen();
  });

  test('ignores a press on Close register right after Continue', async () => {
    await renderCloseRegister({ config: { pressGuardMs: 60_000 } });
    await submitCount('0');

    await press('Close register');
    await press('Count again');

    expect(await screen.findByText('Count the drawer')).toBeOnTheScreen();
  });

  test('closes despite a printer fault, and prints the report on request', async () => {
    const { server, printer } = await renderCloseRegister();
    printer.setFault('paper_out', true);
    await submitCount('0');

    await confirmClose();
    await screen.findByText(/^Shift report not printed/);
    expect(server.listRegisterSessions()).toMatchObject([{ status: 'closed' }]);
    printer.setFault('paper_out', false);
    await press('Print again');

    await waitUntil(() => findShiftReport(printer));
    expect(printer.receipts).toHaveLength(1);
  });

  test('drops an unprinted report that the cashier dismisses', async () => {
    const { printer } = await renderCloseRegister();
    printer.setFault('paper_out', true);
    await submitCount('0');
    await confirmClose();

    await press('Dismiss');

    expect(screen.queryByText('Shift report not printed')).not.toBeOnTheScreen();
  });

  test('says so when the shift report does not arrive', async () => {
    const { server } = await renderCloseRegister();
    const fault = { type: 'drop_request' };
    server.addFault({ path: '/register-sessions/:id/report', fault, count: Infinity });
    await submitCount('0');

    await confirmClose();

    expect(await screen.findByText(/The shift report did not arrive/)).toBeOnTheScreen();
  });

  test('mentions no report when the server has no such feature', async () => {
    await renderCloseRegister({ serverOptions: { storeProfile: { features: [] } } });
    await submitCount('0');

    await confirmClose();

    expect(await screen.findByText('Register closed')).toBeOnTheScreen();
  });
});

describe('a cart with items', () => {
  const arrange = ({ dispatch }) => dispatch(addProduct(TEN_DOLLAR_PRODUCT.id));

  test('is on the server after the cashier agrees to hold it', async () => {
    const { server } = await renderCloseRegister({ arrange });

    await press('Hold and continue');
    await submitCount('0');
    await confirmClose();

    expect(server.listHeldCarts()).toHaveLength(1);
  });

  test('stays on Sell when the cashier declines', async () => {
    await renderCloseRegister({ arrange });

    await press('Cancel');

    expect(await screen.findByRole('button', { name: 'Pay $11.00' })).toBeOnTheScreen();
  });
});

describe('blockers', () => {
  test('leads to Payment while the cart has a tender', async () => {
    await renderCloseRegister({ arrange: addPartlyPaidCart });

    await press('Go to payment');

    expect(await screen.findByRole('heading', { name: 'Split payment' })).toBeOnTheScreen();
  });

  test('leads to Held Orders while a payment is set aside', async () => {
    await renderCloseRegister({
      arrange(register) {
        addPartlyPaidCart(register);
        return register.dispatch(holdCart('Table 4'));
      },
    });

    await press('Go to Held Orders');

    expect(await screen.findByText('Table 4')).toBeOnTheScreen();
  });

  test('leads to Cash drawer while a movement is unconfirmed', async () => {
    await renderCloseRegister({
      config: { retryWindowMs: 0 },
      arrange({ dispatch }, { server }) {
        server.addFault({ path: '/cash-movements/:id', fault: { type: 'drop_request' } });
        return dispatch(recordCashMovement({ type: 'cash_in', amount: 2_000, reason: 'Coins' }));
      },
    });

    await press('Go to Cash drawer');

    expect(await screen.findByRole('heading', { name: 'Cash drawer' })).toBeOnTheScreen();
  });

  test('waits while offline, and keeps the count', async () => {
    const { server } = await renderCloseRegister({ config: { offlineAfterMs: 1_500 } });
    await pressDigits('42');

    await server.stop();
    await screen.findByText('The register is offline');
    await server.start();

    expect(await screen.findByLabelText('Counted cash $0.42')).toBeOnTheScreen();
  });
});

describe('after a close without a response', () => {
  function renderAfterUnconfirmedClose() {
    return renderApp({
      async arrange({ dispatch }, { server }) {
        const fault = { type: 'drop_response' };
        server.addFault({ path: '/register-sessions/:id/close', fault, count: Infinity });
        await dispatch(closeRegister(10_000));
        server.clearFaults();
        dispatch(addProduct(TEN_DOLLAR_PRODUCT.id));
      },
    });
  }

  test('Pay is disabled, and a banner says why', async () => {
    await renderAfterUnconfirmedClose();

    expect(await screen.findByText('Closing is not confirmed')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Pay $11.00' })).toBeDisabled();
  });

  test('the banner leads to finishing the close', async () => {
    await renderAfterUnconfirmedClose();

    await press('Finish closing');
    await press('Hold and continue');
    await submitCount('10000');
    await press('Close register');

    expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  });
});
