import { screen } from '@testing-library/react-native';
import { Provider } from 'react-redux';
import { CASHIER, SECOND_CASHIER, TEN_DOLLAR_PRODUCT } from '../../dev/fixtures';
import { setForeground } from '../../src/store/thunks/app/lifecycleThunks';
import type { ReduxStore } from '../../src/store/types';
import { goOffline } from '../support/goOffline';
import { addTenDollarProduct } from '../support/registerActions';
import { renderApp } from '../support/renderApp';
import { addCleanup } from '../support/testStore';
import { openMenuItem, pressControl, scanBarcode, signInWithPin } from '../support/userActions';

const LOCKED_WITH_CART = 'Locked · 1 item in the cart';

async function renderLocked() {
  const app = await renderApp({ arrange: addTenDollarProduct });
  await pressControl('Sam Rivera, lock register');
  await screen.findByText(LOCKED_WITH_CART);
  return app;
}

describe('a locked register', () => {
  test('is reached from the menu, and has no Cancel', async () => {
    await renderApp();

    await openMenuItem('Lock');

    expect(await screen.findByText('Locked')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Cancel|Menu/ })).toBeNull();
  });

  test("records the kept cart as the next cashier's sale", async () => {
    const { server } = await renderLocked();

    await signInWithPin(SECOND_CASHIER.pin);
    await pressControl('Pay $11.00');
    await pressControl('Confirm payment');
    await screen.findByRole('button', { name: 'New sale' });

    expect(server.listSales()).toMatchObject([{ cashierName: 'Priya Nair' }]);
  });

  test('stays locked after a wrong PIN', async () => {
    await renderLocked();

    await signInWithPin('0000');

    expect(await screen.findByText('Wrong PIN.')).toBeOnTheScreen();
    expect(screen.getByText(LOCKED_WITH_CART)).toBeOnTheScreen();
  });

  test('stays locked after a restart', async () => {
    const app = await renderLocked();

    await app.restart();

    expect(await screen.findByText(LOCKED_WITH_CART)).toBeOnTheScreen();
  });

  test('adds nothing for a scan', async () => {
    await renderLocked();

    scanBarcode(TEN_DOLLAR_PRODUCT.sku);
    await signInWithPin(CASHIER.pin);

    expect(await screen.findByRole('button', { name: 'Pay $11.00' })).toBeOnTheScreen();
  });
});

describe('a locked register that is offline', () => {
  async function renderOfflineSell() {
    const app = await renderLocked();
    await goOffline(app.server);
    await pressControl('Build and hold orders');
    await screen.findByRole('button', { name: 'Back to lock screen' });
    return app;
  }

  test('builds and holds a cart', async () => {
    await renderOfflineSell();

    scanBarcode(TEN_DOLLAR_PRODUCT.sku);
    await screen.findByRole('button', { name: 'Pay $22.00' });
    await pressControl('Hold');
    await pressControl('Hold order');

    expect(await screen.findByRole('button', { name: 'Held Orders, 1' })).toBeOnTheScreen();
  });

  test('offers nothing else', async () => {
    await renderOfflineSell();

    for (const name of ['Customer', 'Discount/Fees', 'Held Orders', 'Pay $11.00']) {
      expect(screen.getByRole('button', { name })).toBeDisabled();
    }
    expect(screen.queryByRole('button', { name: 'Menu' })).toBeNull();
  });

  test('asks for a PIN once the server is back', async () => {
    const { server } = await renderOfflineSell();

    await server.start();

    expect(await screen.findByText(LOCKED_WITH_CART)).toBeOnTheScreen();
  });
});

describe('the idle timer', () => {
  const HOUR_MS = 3_600_000;

  /** Leaves the app for an hour of the device's clock, and returns to it. */
  async function simulateHourInBackground(): Promise<void> {
    const store: ReduxStore = screen.UNSAFE_getByType(Provider).props.store;
    await store.dispatch(setForeground(false));
    const getRealTime = Date.now;
    const clock = jest.spyOn(Date, 'now').mockImplementation(() => getRealTime() + HOUR_MS);
    addCleanup(() => clock.mockRestore());
    await store.dispatch(setForeground(true));
  }

  test('locks Sell', async () => {
    await renderApp({ arrange: addTenDollarProduct });

    await simulateHourInBackground();

    expect(await screen.findByText(LOCKED_WITH_CART)).toBeOnTheScreen();
  });

  test('does not lock Payment', async () => {
    const { server } = await renderApp({ arrange: addTenDollarProduct });
    await pressControl('Pay $11.00');
    await screen.findByRole('button', { name: 'Confirm payment' });

    await simulateHourInBackground();
    await pressControl('Confirm payment');

    await screen.findByRole('button', { name: 'New sale' });
    expect(server.listSales()).toHaveLength(1);
  });
});

test('Sign-in on a tablet shows the time', async () => {
  await renderApp({ stage: 'paired', device: 'tablet' });

  expect(await screen.findByRole('heading', { name: /^\d+:\d\d [AP]M$/ })).toBeOnTheScreen();
});
