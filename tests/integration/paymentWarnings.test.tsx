import { screen } from '@testing-library/react-native';
import { CASHIER, TEN_DOLLAR_PRODUCT } from '../../dev/fixtures';
import { createCardTender, createCashTender } from '../../src/domain/payment/tender';
import { removeCartLine } from '../../src/store/thunks/cart/cartThunks';
import { addTender } from '../../src/store/thunks/sale/tenderThunks';
import { getConfirmButton, renderPayment, renderWithOrder } from '../support/checkoutSteps';
import { getFirstLineId } from '../support/registerActions';
import { dropSales, REJECTION_MESSAGE, rejectRequests, STALL_FAULT } from '../support/serverFaults';
import { pressControl, pressDigits, signInWithPin } from '../support/userActions';

describe('change', () => {
  test('above 200.00 is asked about before anything is sent', async () => {
    const { server } = await renderPayment();
    await pressDigits('99999999');

    await pressControl('Confirm payment');
    await screen.findByText('Give $999,980.19 in change?');
    await pressControl('Fix amount');

    expect(await screen.findByRole('button', { name: 'Confirm payment' })).toBeEnabled();
    expect(server.listSales()).toEqual([]);
  });

  test('of 200.01 is given once the cashier agrees', async () => {
    await renderPayment();
    await pressDigits('21981');

    await pressControl('Confirm payment');
    await pressControl('Give change');

    expect(await screen.findByLabelText('Change due $200.01')).toBeOnTheScreen();
  });

  test('of 200.00 needs no question', async () => {
    await renderPayment();
    await pressDigits('21980');

    await pressControl('Confirm payment');

    expect(await screen.findByLabelText('Change due $200.00')).toBeOnTheScreen();
  });
});

test('Sell shows what a part-paid order has paid and what remains', async () => {
  await renderWithOrder({
    arrange: ({ dispatch }) => dispatch(addTender(createCardTender(1_000))),
  });

  expect(await screen.findByRole('button', { name: 'Pay $9.80, $10.00 paid' })).toBeEnabled();
});

test('Sell shows that a rejected sale is paid', async () => {
  const { server } = await renderPayment();
  rejectRequests(server, 'POST', '/sales');
  await pressControl('Confirm payment');
  await screen.findByText(REJECTION_MESSAGE);

  await pressControl('Back');

  expect(await screen.findByRole('button', { name: 'Finish sale, $19.80 paid' })).toBeEnabled();
});

test('a slow Confirm says what it is waiting for', async () => {
  const { server } = await renderPayment({ config: { slowSaleAfterMs: 10 } });
  server.addFault({ method: 'POST', path: '/sales', fault: STALL_FAULT });

  await pressControl('Confirm payment');

  expect(await screen.findByText(/^Waiting for the store server/)).toBeOnTheScreen();
});

test('an order with a payment and no items cannot be confirmed, and says why', async () => {
  await renderPayment({
    arrange(register) {
      register.dispatch(addTender(createCashTender(500)));
      register.dispatch(removeCartLine(getFirstLineId(register)));
    },
  });

  expect(screen.getByText('This order has no items')).toBeOnTheScreen();
  expect(screen.queryByText(/Confirm to finish/)).toBeNull();
  expect(getConfirmButton()).toBeDisabled();
});

test('a sale that got a 401 does not say that the server did not answer', async () => {
  const { server } = await renderPayment();
  server.expireSessions();
  await pressControl('Confirm payment');
  await screen.findByText('Your sign-in expired');

  await signInWithPin(CASHIER.pin);

  expect(await screen.findByText(/^The store server has not confirmed it/)).toBeOnTheScreen();
});

test('a sale that got no response says that the server did not answer', async () => {
  const { server } = await renderPayment({ config: { retryWindowMs: 0 } });
  dropSales(server, 'drop_request');

  await pressControl('Confirm payment');

  expect(await screen.findByText(/^The store server did not answer, so/)).toBeOnTheScreen();
});

describe('a product that the store deletes during payment', () => {
  const MESSAGE = `${TEN_DOLLAR_PRODUCT.name} is not for sale: it was removed from the catalog.`;

  test('is named with the cause, and Remove takes it out of the order', async () => {
    const { server } = await renderPayment();
    server.deleteProduct(TEN_DOLLAR_PRODUCT.id);
    await screen.findByText(MESSAGE);

    await pressControl('Remove');

    expect(await screen.findByText('This order has no items')).toBeOnTheScreen();
  });
});
