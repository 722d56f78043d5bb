import { screen, waitFor } from '@testing-library/react-native';
import {
  CUSTOMER_WITH_40_POINTS,
  CUSTOMER_WITH_60_POINTS,
  FIFTY_POINT_REWARD,
  TEN_DOLLAR_PRODUCT,
} from '../../dev/fixtures';
import { cartReplaced, selectCart } from '../../src/store/slices/cartsSlice';
import { attachCustomer, redeemReward } from '../../src/store/thunks/customer/loyaltyThunks';
import {
  observeHardwareBack,
  openPayment,
  renderPayment,
  renderWithOrder,
} from '../support/checkoutSteps';
import { goOffline } from '../support/goOffline';
import { setUpRegister, unwrapResult } from '../support/headlessRegister';
import { addTenDollarProduct, payExactCash } from '../support/registerActions';
import { dropSales } from '../support/serverFaults';
import { pressControl } from '../support/userActions';

const NOT_CONFIRMED = 'Payment not confirmed';

/** Launches the app on a cash sale of 19.80 whose outcome is unknown, with the server healthy. */
async function renderUnconfirmedSale(faultType) {
  const app = await renderWithOrder({
    config: { retryWindowMs: 100 },
    async arrange(register, { server }) {
      dropSales(server, faultType);
      await payExactCash(register);
      server.clearFaults();
    },
  });
  await screen.findByText(NOT_CONFIRMED);
  return app;
}

async function renderRejectedCardSale() {
  const app = await renderPayment();
  const message = 'Canvas Tote Bag is out of stock.';
  const fault = { type: 'reject', status: 409, code: 'out_of_stock', message };
  app.server.addFault({ method: 'POST', path: '/sales', fault });
  await pressControl('Card', 'radio');
  await pressControl('Confirm payment');
  await screen.findByText(message);
  return app;
}

describe('a rejection', () => {
  test('keeps the card charge, which a second Confirm uses without another tender', async () => {
    const { server } = await renderRejectedCardSale();
    await screen.findByText('Do not charge the card again');

    await pressControl('Confirm payment');

    await screen.findByText('Sale 1001 complete');
    expect(server.listSales()[0].tenders).toEqual([{ method: 'card', amount: 1_980 }]);
  });

  test('loses its message, but not its tender, when the cashier goes back', async () => {
    await renderRejectedCardSale();

    await pressControl('Back');
    await openPayment();

    expect(screen.queryByText('Sale not recorded')).toBeNull();
    expect(screen.getByRole('button', { name: 'Remove $19.80 card payment' })).toBeOnTheScreen();
  });

  test('tells the second register why points that were spent elsewhere do not pay', async () => {
    const redeemFiftyPoints = ({ dispatch }) => {
      dispatch(attachCustomer(CUSTOMER_WITH_60_POINTS));
      unwrapResult(dispatch(redeemReward(CUSTOMER_WITH_60_POINTS, FIFTY_POINT_REWARD)));
    };
    const { server } = await renderPayment({
      arrange(register, testStore) {
        testStore.server.setEventStreamsEnabled(false);
        redeemFiftyPoints(register);
      },
    });
    const otherRegister = await setUpRegister(server);
    addTenDollarProduct(otherRegister);
    redeemFiftyPoints(otherRegister);
    unwrapResult(await payExactCash(otherRegister));

    await pressControl('Confirm payment');

    await pressControl('Use new total');
    await screen.findByText('Luis Ferreira has 15 points, and $5 off needs 50.');
    expect(await screen.findByLabelText('Remaining of $19.80 $5.50')).toBeOnTheScreen();
    expect(server.listSales()).toHaveLength(1);
  });
});

describe('an unknown outcome', () => {
  test('Try again after a dropped response and a restart records everything once', async () => {
    const { server, restart } = await renderPayment({
      arrange: ({ dispatch }) => dispatch(attachCustomer(CUSTOMER_WITH_40_POINTS)),
    });
    dropSales(server, 'drop_response');
    await pressControl('Confirm payment');
    await waitFor(() => expect(server.listSales()).toHaveLength(1));
    await restart();
    server.clearFaults();

    await pressControl('Try again');

    await screen.findByText('Sale 1001 complete');
    expect(server.listSales()).toHaveLength(1);
    expect(server.getProduct(TEN_DOLLAR_PRODUCT.id)?.stockQty).toBe(98);
    expect(server.getCustomer(CUSTOMER_WITH_40_POINTS.id)?.loyaltyPoints).toBe(58);
  });

  test("shows the server's message when there was one", async () => {
    const { server } = await renderPayment({ config: { retryWindowMs: 100 } });
    const fault = { type: 'reject', status: 503, code: 'busy', message: 'A backup is running.' };
    server.addFault({ method: 'POST', path: '/sales', fault, count: Infinity });

    await pressControl('Confirm payment');

    await screen.findByText(NOT_CONFIRMED);
    expect(screen.getByText('A backup is running.')).toBeOnTheScreen();
  });

  test('Cancel sale reopens an unrecorded sale with its tender', async () => {
    const { server } = await renderUnconfirmedSale('drop_request');

    await pressControl('Cancel sale');
    await screen.findByText('Cancel this sale?');
    await pressControl('Cancel sale');

    await screen.findByText('Sale cancelled');
    expect(screen.getByRole('button', { name: 'Remove $19.80 cash payment' })).toBeOnTheScreen();
    expect(server.listSales()).toEqual([]);
  });

  test('Cancel sale shows Receipt Done for a sale that was recorded', async () => {
    await renderUnconfirmedSale('drop_response');

    await pressControl('Cancel sale');
    await screen.findByText('Cancel this sale?');
    await pressControl('Cancel sale');

    expect(await screen.findByText('Sale 1001 complete')).toBeOnTheScreen();
  });

  test('a sale that was set aside is recalled and finished', async () => {
    const { server } = await renderUnconfirmedSale('drop_request');

    await pressControl('Set aside');
    await screen.findByRole('button', { name: 'Pay $0.00' });
    await pressControl(/^Held Orders/);
    await pressControl(/\$19\.80/);
    await pressControl('Try again');

    await screen.findByText('Sale 1001 complete');
    expect(server.listHeldCarts()).toEqual([]);
  });

  test('offline, only Set aside is enabled', async () => {
    const { server } = await renderUnconfirmedSale('drop_request');

    await goOffline(server);

    await screen.findByRole('button', { name: 'Try again', disabled: true });
    expect(screen.getByRole('button', { name: 'Cancel sale' })).toBeDisabled();
    expect(screen.getByRole('button', { name: 'Set aside' })).toBeEnabled();
  });

  test("Android's Back button does not leave it", async () => {
    const pressHardwareBack = observeHardwareBack();
    await renderUnconfirmedSale('drop_request');
    const heading = screen.getByText(NOT_CONFIRMED);

    pressHardwareBack();

    await screen.findByRole('button', { name: 'Try again' });
    expect(heading).toBeOnTheScreen();
  });
});

test('an order that another register sold names its sale and the money to return', async () => {
  await renderPayment({
    async arrange(register, { server }) {
      const otherRegister = await setUpRegister(server);
      otherRegister.dispatch(cartReplaced(selectCart(register.getState())));
      unwrapResult(await payExactCash(otherRegister));
    },
  });
  await pressControl('$20', 'radio');

  await pressControl('Confirm payment');

  await screen.findByText('Already paid on another register');
  expect(screen.getByText(/^This order is sale 1001\./)).toBeOnTheScreen();
  expect(screen.getByText('Give back $20.00 in cash.')).toBeOnTheScreen();
});
