import { screen } from '@testing-library/react-native';
import {
  CUSTOMER_WITH_140_POINTS,
  FIFTY_POINT_REWARD,
  getProductByName,
  TEN_PERCENT_RULE,
} from '../../dev/fixtures';
import { applyRule } from '../../src/store/thunks/cart/ruleThunks';
import { attachCustomer, redeemReward } from '../../src/store/thunks/customer/loyaltyThunks';
import { setUpRegister, unwrapResult } from '../support/headlessRegister';
import { holdTable4, openHeldOrders } from '../support/heldOrderSteps';
import {
  addTenDollarProduct,
  holdOnServer,
  payExactCash,
  recallServerOrder,
} from '../support/registerActions';
import { renderApp } from '../support/renderApp';
import { listLineQuantities } from '../support/sellSteps';
import { REJECTION_MESSAGE, rejectRequests } from '../support/serverFaults';
import { pressControl } from '../support/userActions';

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
  await recallServerOrder(secondRegister, server);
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
