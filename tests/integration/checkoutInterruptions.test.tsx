import { screen } from '@testing-library/react-native';
import { CASHIER, TEN_DOLLAR_PRODUCT } from '../../dev/fixtures';
import { renderPayment, renderWithOrder } from '../support/checkoutSteps';
import { payExactCash } from '../support/registerActions';
import { dropSales } from '../support/serverFaults';
import { pressControl, signInWithPin } from '../support/userActions';

const SERVER_OPTIONS = { products: [TEN_DOLLAR_PRODUCT] };

test('a launch with an unconfirmed payment opens it and resends nothing', async () => {
  const { server } = await renderWithOrder({
    serverOptions: SERVER_OPTIONS,
    config: { retryWindowMs: 0 },
    async arrange(register, testStore) {
      dropSales(testStore.server, 'drop_request');
      await payExactCash(register);
      testStore.server.clearFaults();
    },
  });

  expect(await screen.findByText('Payment not confirmed')).toBeOnTheScreen();
  expect(server.listSales()).toEqual([]);
});

test('a sign-in that expires at Confirm leads back to the payment', async () => {
  const { server } = await renderPayment({ serverOptions: SERVER_OPTIONS });
  server.expireSessions();
  await pressControl('Confirm payment');
  await screen.findByText('Your sign-in expired');

  await signInWithPin(CASHIER.pin);
  await pressControl('Try again');

  expect(await screen.findByText('Sale 1001 complete')).toBeOnTheScreen();
  expect(server.listSales().map(sale => sale.total)).toEqual([1980]);
});

async function updatePriceDuringPayment() {
  const { server } = await renderPayment({ serverOptions: SERVER_OPTIONS });
  server.updateProduct(TEN_DOLLAR_PRODUCT.id, { price: 1200 });
  await screen.findByLabelText(/^Canvas Tote Bag, \$12\.00/, { includeHiddenElements: true });
}

test('a price update does not interrupt Payment', async () => {
  await updatePriceDuringPayment();

  expect(screen.queryByText('Price changed')).toBeNull();
});

test('a price update during Payment waits on the cart, at the old total', async () => {
  await updatePriceDuringPayment();

  await pressControl('Back');

  expect(await screen.findByText('Price changed')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Pay $19.80' })).toBeOnTheScreen();
});
