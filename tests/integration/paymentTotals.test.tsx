import { screen, waitFor } from '@testing-library/react-native';
import {
  CUSTOMER_WITH_140_POINTS,
  FIFTY_POINT_REWARD,
  LOYALTY_REWARDS,
  TEN_PERCENT_RULE,
} from '../../dev/fixtures';
import { addProduct } from '../../src/store/thunks/cart/cartThunks';
import { editCart } from '../../src/store/thunks/cart/editCart';
import { applyRule } from '../../src/store/thunks/cart/ruleThunks';
import { attachCustomer, redeemReward } from '../../src/store/thunks/customer/loyaltyThunks';
import { buildCartLine, buildProduct } from '../support/builders';
import { openPayment, renderPayment } from '../support/checkoutSteps';
import { renderApp } from '../support/renderApp';
import { pressControl, pressDigits } from '../support/userActions';

test('the tablet renders only the visible lines of a 1,114-line order', async () => {
  const lines = Array.from({ length: 1_114 }, (_, index) =>
    buildCartLine({ productId: `p${index}`, nameSnapshot: `Line ${index}` }),
  );

  await renderPayment({
    device: 'tablet',
    arrange: ({ dispatch }) => dispatch(editCart({ lines })),
  });

  expect((await screen.findAllByText(/^Line \d+$/)).length).toBeLessThan(100);
});

test('the cart, Payment, the receipt and the server round to the same 2.98', async () => {
  const products = ['a', 'b', 'c'].map(id =>
    buildProduct({ id, sku: id, barcode: [], price: 105, taxRate: 0.05 }),
  );
  const { server, printer } = await renderApp({
    serverOptions: { products },
    arrange({ dispatch }) {
      products.forEach(({ id }) => dispatch(addProduct(id)));
      return dispatch(applyRule(TEN_PERCENT_RULE));
    },
  });

  await pressControl('Pay $2.98');
  await screen.findByLabelText('Amount due $2.98');
  await pressControl('Confirm payment');

  await waitFor(() => expect(printer.receipts[0]?.text).toMatch(/total +\$2\.98/i));
  expect(server.listSales()[0].total).toBe(298);
});

test('2.15 in cash pays for 2.00 at 7.25% tax with no change', async () => {
  const product = buildProduct({ price: 200, taxRate: 0.0725 });
  const { server } = await renderApp({
    serverOptions: { products: [product] },
    arrange: ({ dispatch }) => dispatch(addProduct(product.id)),
  });
  await openPayment();

  await pressDigits('215');
  await pressControl('Confirm payment');

  expect(await screen.findByLabelText('Change due $0.00')).toBeOnTheScreen();
  expect(server.listSales()[0].taxTotal).toBe(15);
});

test('a total of zero is confirmed with no tender', async () => {
  const customer = { ...CUSTOMER_WITH_140_POINTS, loyaltyPoints: 200 };
  const { server } = await renderPayment({
    arrange({ dispatch }, testStore) {
      testStore.server.updateCustomer(customer.id, { loyaltyPoints: 200 });
      dispatch(attachCustomer(customer));
      dispatch(redeemReward(customer, LOYALTY_REWARDS[2]));
    },
  });
  await screen.findByText('Nothing to pay');

  await pressControl('Confirm payment');

  await screen.findByText('Sale 1001 complete');
  expect(server.listSales()).toMatchObject([{ total: 0, tenders: [] }]);
});

test('redeeming a reward on Payment lowers the amount due', async () => {
  await renderPayment({
    arrange: ({ dispatch }) => dispatch(attachCustomer(CUSTOMER_WITH_140_POINTS)),
  });

  await pressControl('Redeem, Maya has 2 rewards');
  await pressControl(`Redeem ${FIFTY_POINT_REWARD.name}`);
  await pressControl('Done');

  expect(await screen.findByLabelText('Amount due $14.30')).toBeOnTheScreen();
});
