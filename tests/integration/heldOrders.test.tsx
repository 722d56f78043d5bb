import { screen } from '@testing-library/react-native';
import {
  CUSTOMER_WITH_140_POINTS,
  FIFTY_POINT_REWARD,
  getProductByName,
  TEN_PERCENT_RULE,
} from '../../dev/fixtures';
import { createCardTender } from '../../src/domain/payment/tender';
import { holdCart, recallHeldOrder } from '../../src/store/thunks/heldOrders/holdThunks';
import { attachCustomer, redeemReward } from '../../src/store/thunks/customer/loyaltyThunks';
import { applyRule } from '../../src/store/thunks/cart/ruleThunks';
import { addTender } from '../../src/store/thunks/sale/tenderThunks';
import { goOffline } from '../support/goOffline';
import { setUpRegister, unwrapResult } from '../support/headlessRegister';
import {
  addProductsByName,
  addTenDollarProduct,
  holdOnServer,
  payExactCash,
} from '../support/registerActions';
import { renderApp } from '../support/renderApp';
import { holdWithLabel, listLineQuantities } from '../support/sellSteps';
import { REJECTION_MESSAGE, rejectRequests } from '../support/serverFaults';
import { pressControl } from '../support/userActions';
import { waitUntil } from '../support/waitUntil';

/** They total 12.38. */
const PRODUCT_NAMES = ['Sourdough Loaf', 'Hass Avocado', 'Whole Milk 1 gal'];

async function holdTable4(register) {
  addProductsByName(register, PRODUCT_NAMES);
  await holdOnServer(register, 'Table 4');
}

/** Opens Held Orders with "Table 4" on the server and a current cart of 11.00. */
async function openHeldOrders(options = {}) {
  const app = await renderApp({
    ...options,
    async arrange(register, testStore) {
      await holdTable4(register);
      addTenDollarProduct(register);
      await options.arrange?.(register, testStore);
    },
  });
  await pressControl(/^Held Orders/);
  return app;
}

async function recallTable4() {
  await pressControl(/^Held Orders/);
  await pressControl(/^Recall Table 4/);
}

async function openCart(payLabel) {
  await screen.findByRole('button', { name: payLabel });
  await pressControl(/^Cart/);
  await screen.findByRole('heading', { name: 'Table 4' });
}

const EXPECTED_QUANTITIES = [
  'Quantity of Sourdough Loaf, 1',
  'Quantity of Hass Avocado, 1',
  'Quantity of Whole Milk 1 gal, 1',
];

describe('recall', () => {
  test('shows a line from its snapshot when the catalog lacks its product', async () => {
    await renderApp({
      async arrange(register, { server }) {
        await holdTable4(register);
        server.deleteProduct(getProductByName('Hass Avocado').id);
      },
    });

    await recallTable4();

    await openCart('Pay $12.38');
    expect(listLineQuantities()).toEqual(EXPECTED_QUANTITIES);
  });

  test('restores the customer, rules, reward, label and total after a restart', async () => {
    await renderApp({
      async arrange(register) {
        addTenDollarProduct(register);
        register.dispatch(attachCustomer(CUSTOMER_WITH_140_POINTS));
        register.dispatch(redeemReward(CUSTOMER_WITH_140_POINTS, FIFTY_POINT_REWARD));
        await register.dispatch(applyRule(TEN_PERCENT_RULE));
        await holdOnServer(register, 'Table 4');
      },
    });

    await recallTable4();

    await openCart('Pay $4.40');
    expect(screen.getByText('Maya Okafor')).toBeOnTheScreen();
    expect(screen.getByLabelText('Member 10% -$1.00')).toBeOnTheScreen();
    expect(screen.getByLabelText('$5 off -$5.00')).toBeOnTheScreen();
  });

  test('holds the current cart once the cashier agrees', async () => {
    await openHeldOrders();
    await pressControl(/^Recall Table 4/);
    await screen.findByText('It has 1 item. Hold it to recall “Table 4”.');

    await pressControl('Hold and recall');

    await screen.findByRole('button', { name: 'Pay $12.38' });
    await pressControl(/^Held Orders/);
    expect(await screen.findByRole('button', { name: /^Recall .*\$11\.00/ })).toBeOnTheScreen();
  });

  /** Lists "Table 4", then sells it on another register without an event. */
  async function listSoldOrder() {
    const { server } = await renderApp({
      async arrange(register, testStore) {
        await holdTable4(register);
        testStore.server.setEventStreamsEnabled(false);
      },
    });
    await pressControl(/^Held Orders/);
    await screen.findByRole('button', { name: /^Recall Table 4/ });
    const secondRegister = await setUpRegister(server);
    unwrapResult(await secondRegister.dispatch(recallHeldOrder(server.listHeldCarts()[0].cart)));
    unwrapResult(await payExactCash(secondRegister));
  }

  test('says that the order of a stale row was paid on another register', async () => {
    await listSoldOrder();

    await pressControl(/^Recall Table 4/);

    expect(await screen.findByText(/^This order was already paid as sale/)).toBeOnTheScreen();
  });

  test('leaves the cart empty when the order was paid on another register', async () => {
    await listSoldOrder();

    await pressControl(/^Recall Table 4/);
    await pressControl('Back to selling');

    expect(await screen.findByRole('button', { name: 'Pay $0.00' })).toBeOnTheScreen();
  });

  test('shows the message of a rejected claim', async () => {
    const { server } = await openHeldOrders();
    rejectRequests(server, 'POST', '/held-carts/:id/claim');

    await pressControl(/^Recall Table 4/);
    await pressControl('Hold and recall');

    expect(await screen.findByText(REJECTION_MESSAGE)).toBeOnTheScreen();
  });

  test('keeps the cart after a rejected claim', async () => {
    const { server } = await openHeldOrders();
    rejectRequests(server, 'POST', '/held-carts/:id/claim');
    await pressControl(/^Recall Table 4/);
    await pressControl('Hold and recall');
    await screen.findByText(REJECTION_MESSAGE);

    await pressControl('Back');

    expect(await screen.findByRole('button', { name: 'Pay $11.00' })).toBeOnTheScreen();
  });
});

describe('delete', () => {
  test('removes the order from the server once the cashier confirms', async () => {
    const { server } = await openHeldOrders();

    await pressControl('Delete Table 4');
    await pressControl('Delete order');

    expect(await screen.findByText('No held orders')).toBeOnTheScreen();
    expect(server.listHeldCarts()).toEqual([]);
  });

  test('shows the message of a rejected deletion and keeps the order', async () => {
    const { server } = await openHeldOrders();
    rejectRequests(server, 'DELETE', '/held-carts/:id');

    await pressControl('Delete Table 4');
    await pressControl('Delete order');

    expect(await screen.findByText(REJECTION_MESSAGE)).toBeOnTheScreen();
    expect(await screen.findByRole('button', { name: /^Recall Table 4/ })).toBeEnabled();
  });

  test('is not offered for an order with a payment', async () => {
    await openHeldOrders({
      async arrange(register) {
        register.dispatch(addTender(createCardTender(500)));
        await register.dispatch(holdCart('Split'));
      },
    });

    await screen.findByRole('button', { name: 'Recall Split, $11.00, Partly paid' });

    expect(screen.queryByRole('button', { name: 'Delete Split' })).toBeNull();
  });
});

describe('without the server', () => {
  test('an order that was set aside unconfirmed is marked', async () => {
    await openHeldOrders({
      async arrange(register, { server }) {
        server.addFault({ path: '/sales', count: Infinity, fault: { type: 'drop_request' } });
        await payExactCash(register);
        await register.dispatch(holdCart('Window'));
      },
    });

    const name = 'Recall Window, $11.00, Payment not confirmed';
    expect(await screen.findByRole('button', { name })).toBeEnabled();
  });

  async function listOfflineHold() {
    const { server } = await renderApp({ arrange: addTenDollarProduct });
    await goOffline(server);
    await holdWithLabel('Table 4');
    await pressControl(/^Held Orders/);
    return server;
  }

  test('an offline hold is marked', async () => {
    await listOfflineHold();

    const name = 'Recall Table 4, $11.00, Not sent yet';
    expect(await screen.findByRole('button', { name })).toBeEnabled();
  });

  test('an offline hold uploads when the server is back', async () => {
    const server = await listOfflineHold();

    await server.start();

    await waitUntil(() => server.listHeldCarts().length > 0);
    expect(await screen.findByRole('button', { name: 'Recall Table 4, $11.00' })).toBeEnabled();
  });

  test('an order on the server cannot be recalled or deleted', async () => {
    const { server } = await openHeldOrders();
    await screen.findByRole('button', { name: /^Recall Table 4/ });

    await goOffline(server);

    expect(await screen.findByRole('button', { name: /Needs the server$/ })).toBeDisabled();
    expect(screen.getByRole('button', { name: 'Delete Table 4' })).toBeDisabled();
  });

  test('local holds are listed with the message of a rejected list', async () => {
    await openHeldOrders({
      async arrange(register, { server }) {
        rejectRequests(server, 'GET', '/held-carts');
        register.dispatch(addTender(createCardTender(500)));
        await register.dispatch(holdCart('Split'));
      },
    });

    expect(await screen.findByText(REJECTION_MESSAGE)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /^Recall Split/ })).toBeEnabled();
  });
});
