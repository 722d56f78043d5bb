import { screen, waitFor } from '@testing-library/react-native';
import { TEN_DOLLAR_PRODUCT } from '../../dev/fixtures';
import { createCashTender } from '../../src/domain/payment/tender';
import { selectCartTotals, selectSettlement } from '../../src/store/selectors/cartSelectors';
import { selectCartMessages } from '../../src/store/slices/cartFeedbackSlice';
import { selectStoreProfile } from '../../src/store/slices/catalogSlice';
import { submitSale } from '../../src/store/thunks/sale/saleThunks';
import { setUpRegister, unwrapResult } from '../support/headlessRegister';
import { EUROPEAN_SERVER } from '../support/profiles';
import { addTenDollarProduct, holdOnServer } from '../support/registerActions';
import { renderApp } from '../support/renderApp';
import { startTestStore } from '../support/testStore';
import { pressControl, pressDigits } from '../support/userActions';
import { waitUntil } from '../support/waitUntil';

/** 19.82, which contains 3.16 of tax. */
const KETTLE = { ...TEN_DOLLAR_PRODUCT, price: 1_982, taxRate: 0.19 };
const serverOptions = { ...EUROPEAN_SERVER, products: [KETTLE] };

async function renderKettlePayment(options = {}) {
  const app = await renderApp({ serverOptions, arrange: addTenDollarProduct, ...options });
  await pressControl('Pay 19,82 €');
  await screen.findByLabelText('Confirm payment');
  return app;
}

test('the totals show the tax as included', async () => {
  await renderKettlePayment({ device: 'tablet' });

  expect(screen.getByLabelText('Tax included 3,16 €')).toBeOnTheScreen();
  expect(screen.getByLabelText('Total 19,82 €')).toBeOnTheScreen();
});

test('cash is due rounded, and the change follows it', async () => {
  await renderKettlePayment();

  await pressControl('20 €', 'radio');

  expect(screen.getByLabelText('Amount due 19,80 €. 19,82 €, rounded for cash')).toBeOnTheScreen();
  expect(await screen.findByLabelText('Change 0,20 €')).toBeOnTheScreen();
});

test('the receipt prints the rounding, the net and the tax in euros', async () => {
  const { printer } = await renderKettlePayment();

  await pressControl('Confirm payment');

  await waitFor(() => expect(printer.receipts).toHaveLength(1));
  const { text } = printer.receipts[0];
  expect(text).toMatch(/Date +\d+ \w+ \d{4} \d\d:\d\d\n/);
  expect(text).toMatch(/Cash rounding +-0,02\s€\nRounded total +19,80\s€/);
  expect(text).toMatch(/Net 19% +16,66\s€\nTax 19% +3,16\s€/);
});

test('a card pays the total unrounded', async () => {
  const { server } = await renderKettlePayment();

  await pressControl('Card', 'radio');
  await pressControl('Confirm payment');

  await screen.findByText('Sale 1001 complete');
  expect(server.listSales()).toMatchObject([{ cashRounding: 0, tenders: [{ amount: 1_982 }] }]);
});

test('after 10.03 on a card, 9.80 in cash completes the sale', async () => {
  const { server } = await renderKettlePayment();
  await pressControl('Split', 'checkbox');
  await pressControl('Card', 'radio');
  await pressDigits('1003');
  await pressControl('Add 10,03 € card payment');

  await pressControl('Confirm payment');

  expect(await screen.findByLabelText('Cash rounding 0,01 €')).toBeOnTheScreen();
  expect(server.listSales()[0].tenders).toMatchObject([{ amount: 1_003 }, { amount: 980 }]);
});

describe('without a screen', () => {
  async function setUpKettleCart() {
    const { server } = await startTestStore(serverOptions);
    const register = await setUpRegister(server);
    addTenDollarProduct(register);
    return { server, register };
  }

  test('the register session sums the rounding, and expects the cash really taken', async () => {
    const { server, register } = await setUpKettleCart();

    unwrapResult(await register.dispatch(submitSale(1_982, createCashTender(2_000))));

    expect(server.listRegisterSessions()).toMatchObject([
      { total: 1_982, cashRounding: -2, expectedCash: 11_980 },
    ]);
  });

  test('a held order has its tax-inclusive total', async () => {
    const { server, register } = await setUpKettleCart();

    await holdOnServer(register, 'Table 4');

    expect(server.listHeldCarts()[0].cart.total).toBe(1_982);
  });

  test('a submitting cart keeps the mode that it was confirmed in', async () => {
    const { server, register } = await setUpKettleCart();
    server.addFault({
      method: 'POST',
      path: '/sales',
      count: Infinity,
      fault: { type: 'drop_request' },
    });
    await register.dispatch(submitSale(1_982, createCashTender(2_000)));

    server.updateStoreProfile({ pricesIncludeTax: false, cashRoundingIncrement: null });
    await waitUntil(() => selectStoreProfile(register.getState())?.pricesIncludeTax === false);

    expect(selectCartTotals(register.getState()).total).toBe(1_982);
    expect(selectSettlement(register.getState()).changeDue).toBe(20);
  });

  test('an active cart says that the store changed its tax mode', async () => {
    const { server, register } = await setUpKettleCart();

    server.updateStoreProfile({ pricesIncludeTax: false });
    await waitUntil(() => selectCartTotals(register.getState()).total === 2_359);

    expect(selectCartMessages(register.getState())).toEqual([
      'The store changed whether prices include tax.',
    ]);
  });
});
