import { screen } from '@testing-library/react-native';
import { TEN_DOLLAR_PRODUCT } from '../../dev/fixtures';
import { addProduct } from '../../src/store/thunks/cart/cartThunks';
import { submitCashMovement } from '../../src/store/thunks/register/cashMovementThunks';
import { holdCart } from '../../src/store/thunks/heldOrders/holdThunks';
import { closeRegister } from '../../src/store/thunks/register/closingThunks';
import { addTender } from '../../src/store/thunks/sale/tenderThunks';
import { confirmClose, renderCloseRegister, submitCount } from '../support/closingSteps';
import { goOffline } from '../support/goOffline';
import { addTenDollarProduct } from '../support/registerActions';
import { renderApp } from '../support/renderApp';
import { pressControl, pressDigits } from '../support/userActions';

function addPartlyPaidCart({ dispatch }) {
  dispatch(addProduct(TEN_DOLLAR_PRODUCT.id));
  dispatch(addTender({ method: 'card', amount: 500 }));
}

describe('a cart with items', () => {
  test('is on the server after the cashier agrees to hold it', async () => {
    const { server } = await renderCloseRegister({ arrange: addTenDollarProduct });

    await pressControl('Hold and continue');
    await submitCount('10000');
    await confirmClose();

    expect(server.listHeldCarts()).toHaveLength(1);
  });

  test('stays on Sell when the cashier declines', async () => {
    await renderCloseRegister({ arrange: addTenDollarProduct });

    await pressControl('Cancel');

    expect(await screen.findByRole('button', { name: 'Pay $11.00' })).toBeOnTheScreen();
  });
});

describe('blockers', () => {
  test('leads to Payment while the cart has a tender', async () => {
    await renderCloseRegister({ arrange: addPartlyPaidCart });

    await pressControl('Go to payment');

    expect(await screen.findByRole('heading', { name: 'Split payment' })).toBeOnTheScreen();
  });

  test('leads to Held Orders while a payment is set aside', async () => {
    await renderCloseRegister({
      arrange(register) {
        addPartlyPaidCart(register);
        return register.dispatch(holdCart('Table 4'));
      },
    });

    await pressControl('Go to Held Orders');

    expect(await screen.findByText('Table 4')).toBeOnTheScreen();
  });

  test('leads to Cash drawer while a movement is unconfirmed', async () => {
    await renderCloseRegister({
      config: { retryWindowMs: 0 },
      arrange({ dispatch }, { server }) {
        server.addFault({ path: '/cash-movements/:id', fault: { type: 'drop_request' } });
        return dispatch(submitCashMovement({ type: 'cash_in', amount: 2_000, reason: 'Coins' }));
      },
    });

    await pressControl('Go to Cash drawer');

    expect(await screen.findByRole('heading', { name: 'Cash drawer' })).toBeOnTheScreen();
  });

  test('waits while offline, and keeps the count', async () => {
    const { server } = await renderCloseRegister();
    await pressDigits('42');

    await goOffline(server);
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

    await pressControl('Finish closing');
    await pressControl('Hold and continue');
    await submitCount('10000');
    await pressControl('Finish closing');

    expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  });
});
