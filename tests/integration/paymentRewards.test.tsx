import { screen, waitFor } from '@testing-library/react-native';
import { CUSTOMER_WITH_140_POINTS, FIFTY_POINT_REWARD, LOYALTY_REWARDS } from '../../dev/fixtures';
import { attachCustomer, redeemReward } from '../../src/store/thunks/customer/loyaltyThunks';
import { openPayment, renderPayment } from '../support/checkoutSteps';
import { unwrapResult } from '../support/headlessRegister';
import { addProductsByName } from '../support/registerActions';
import { renderApp } from '../support/renderApp';
import { dropSales } from '../support/serverFaults';
import { pressControl } from '../support/userActions';

function redeemForMaya({ dispatch }, reward) {
  dispatch(attachCustomer(CUSTOMER_WITH_140_POINTS));
  unwrapResult(dispatch(redeemReward(CUSTOMER_WITH_140_POINTS, reward)));
}

/** Opens Payment for one 1.59 avocado, added after the 10.00 reward was redeemed. */
async function renderOversizedReward() {
  await renderApp({
    arrange(register) {
      redeemForMaya(register, LOYALTY_REWARDS[1]);
      addProductsByName(register, ['Hass Avocado']);
    },
  });
  await openPayment();
}

/** Opens Payment for 14.30: the 19.80 order with the 50-point reward. */
function renderRewardPayment(config = {}) {
  return renderPayment({
    config,
    arrange: register => redeemForMaya(register, FIFTY_POINT_REWARD),
  });
}

test('Payment warns of the part of a reward that the order is too small for', async () => {
  await renderOversizedReward();

  expect(screen.getByText('$8.41 of the reward goes unused')).toBeOnTheScreen();
  expect(screen.getByText('It still costs 100 points.')).toBeOnTheScreen();
});

test('the warning removes the reward', async () => {
  await renderOversizedReward();

  await pressControl('Remove');

  expect(await screen.findByLabelText('Amount due $1.59')).toBeOnTheScreen();
});

test('Receipt Done and the receipt show the points spent and the balance', async () => {
  const { printer } = await renderRewardPayment();

  await pressControl('Confirm payment');

  expect(await screen.findByLabelText('Spent on the reward 50 points')).toBeOnTheScreen();
  expect(screen.getByLabelText('Balance 103 points')).toBeOnTheScreen();
  await waitFor(() =>
    expect(printer.receipts[0]?.text).toMatch(
      /Points spent: 50\s+Points earned: 13\s+Points balance: 103/,
    ),
  );
});

test("a sale response without those fields shows the reward's cost and no balance", async () => {
  const { server } = await renderRewardPayment({ retryWindowMs: 0 });
  dropSales(server, 'drop_response');
  await pressControl('Confirm payment');
  await screen.findByText('Payment not confirmed');
  server.clearFaults();
  const [recordedSale] = server.listSales();
  delete recordedSale.pointsSpent;
  delete recordedSale.pointsBalance;

  await pressControl('Try again');

  expect(await screen.findByLabelText('Spent on the reward 50 points')).toBeOnTheScreen();
  expect(screen.queryByLabelText(/^Balance/)).toBeNull();
});

test('a reward whose cost rises above the balance leaves the cart, with a message', async () => {
  const { server } = await renderRewardPayment();

  server.updateReward(FIFTY_POINT_REWARD.id, { pointsCost: 150 });

  expect(await screen.findByLabelText('Now $19.80')).toBeOnTheScreen();
  expect(
    screen.getByText('Maya Okafor no longer has enough points, so $5 off was removed.'),
  ).toBeOnTheScreen();
});
