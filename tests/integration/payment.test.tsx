import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
  CASHIER,
  CUSTOMER_WITH_140_POINTS,
  FIFTY_POINT_REWARD,
  LOYALTY_REWARDS,
  TEN_DOLLAR_PRODUCT,
  TEN_PERCENT_RULE,
} from '../../dev/fixtures';
import { createCardTender } from '../../src/domain/tender';
import { addProduct, editCart } from '../../src/store/thunks/cartThunks';
import { attachCustomer, redeemReward } from '../../src/store/thunks/loyaltyThunks';
import { applyRule } from '../../src/store/thunks/ruleThunks';
import { addTender } from '../../src/store/thunks/tenderThunks';
import { buildCartLine, buildProduct } from '../support/builders';
import {
  observeHardwareBack,
  openPayment,
  renderPayment,
  renderWithOrder,
} from '../support/checkoutSteps';
import { renderApp } from '../support/renderApp';
import { press, pressDigits, scanBarcode, typeText } from '../support/userActions';

const getConfirmButton = () => screen.getByRole('button', { name: 'Confirm payment' });
const addCardTender = register => register.dispatch(addTender(createCardTender(1_000, '004417')));

describe('cash', () => {
  test('Pay, then Confirm payment, sells for exact cash, prints and opens the drawer', async () => {
    const { server, printer } = await renderPayment();

    await press('Confirm payment');

    await screen.findByText('Receipt printed');
    expect(server.listSales()).toMatchObject([
      { total: 1_980, changeDue: 0, tenders: [{ method: 'cash', amount: 1_980 }] },
    ]);
    await waitFor(() => expect(printer.receipts).toHaveLength(1));
    expect(printer.drawerPulseCount).toBe(1);
  });

  test('a quick amount shows its change', async () => {
    await renderPayment();

    await press('$50', 'radio');

    expect(await screen.findByLabelText('Change $30.20')).toBeOnTheScreen();
  });

  test('too little cash shows the shortfall and disables Confirm', async () => {
    await renderPayment();

    await pressDigits('900');

    expect(await screen.findByLabelText('Short by $10.80')).toBeOnTheScreen();
    expect(getConfirmButton()).toBeDisabled();
  });

  test('Exact follows the total when a discount is withdrawn, with a message', async () => {
    const { server } = await renderPayment();

    server.updateRule(TEN_PERCENT_RULE.id, { active: false });

    expect(await screen.findByLabelText('Cash received $22.00')).toBeOnTheScreen();
    expect(screen.getByText('Member 10% is no longer offered and was removed.')).toBeOnTheScreen();
  });
});

describe('card', () => {
  test('a card sale records its reference and opens no drawer', async () => {
    const { server, printer } = await renderPayment();

    await press('Card', 'radio');
    await typeText('Reference (optional)', '004417');
    await press('Confirm payment');

    await waitFor(() => expect(printer.receipts).toHaveLength(1));
    expect(printer.drawerPulseCount).toBe(0);
    expect(server.listSales()[0].tenders).toEqual([
      { method: 'card', amount: 1_980, reference: '004417' },
    ]);
  });

  test('Change amount refuses a card amount above what remains', async () => {
    await renderPayment();

    await press('Card', 'radio');
    await press('Change amount');
    await pressDigits('2000');

    expect(await screen.findByLabelText('Too much by $0.20')).toBeOnTheScreen();
    expect(getConfirmButton()).toBeDisabled();
  });

  test('Enter in the reference field confirms nothing', async () => {
    await renderPayment();
    await press('Card', 'radio');

    fireEvent(await screen.findByLabelText('Reference (optional)'), 'submitEditing');

    expect(getConfirmButton()).toBeEnabled();
  });
});

describe('split', () => {
  test('card 10.00 then cash 20.00 on 19.80 gives 10.20 change and opens the drawer', async () => {
    const { server, printer } = await renderPayment();

    await press('Split', 'radio');
    await press('Card', 'radio');
    await pressDigits('1000');
    await press('Add $10.00 card payment');
    await press('$20', 'radio');
    await press('Confirm payment');

    expect(await screen.findByLabelText('Change due $10.20')).toBeOnTheScreen();
    await waitFor(() => expect(printer.drawerPulseCount).toBe(1));
    expect(server.listSales()[0].tenders).toEqual([
      { method: 'card', amount: 1_000 },
      { method: 'cash', amount: 980, tendered: 2_000 },
    ]);
  });

  test('Back from a split without tenders returns to the choice of method', async () => {
    await renderPayment();
    await press('Split', 'radio');

    await press('Back');

    expect(await screen.findByRole('radio', { name: 'Split' })).toBeOnTheScreen();
  });

  test('removing a card tender first reminds the cashier to void it', async () => {
    await renderPayment({ arrange: addCardTender });

    await press('Remove $10.00 card payment');
    await screen.findByText(/^Void the \$10\.00 charge on the card terminal/);
    await press('Remove payment');

    expect(await screen.findByLabelText('Amount due $19.80')).toBeOnTheScreen();
  });

  test('a total below the card tenders says by how much and disables Confirm', async () => {
    const { server } = await renderPayment({ arrange: addCardTender });

    server.updateRule(TEN_PERCENT_RULE.id, { value: 60 });

    expect(await screen.findByText('Card payments are $1.20 over the total')).toBeOnTheScreen();
    expect(getConfirmButton()).toBeDisabled();
  });

  test('a tender survives Back and a restart', async () => {
    const { restart, adapters } = await renderPayment();
    await press('Split', 'radio');
    await pressDigits('500');
    await press('Add $5.00 cash payment');
    await press('Back');
    await waitFor(() => expect(adapters.storage.entries.get('persist:carts')).toMatch('tendered'));

    await restart();
    await openPayment();

    expect(screen.getByLabelText('Remaining of $19.80 $14.80')).toBeOnTheScreen();
  });

  test('a tender survives an expired sign-in', async () => {
    const { server } = await renderPayment({ arrange: addCardTender });
    server.expireSessions();
    fireEvent.press(getConfirmButton());

    await screen.findByRole('button', { name: 'Sign in' });
    await pressDigits(CASHIER.pin);
    await press('Sign in');

    expect(await screen.findByLabelText('Card · 004417 $10.00')).toBeOnTheScreen();
  });
});

describe('totals', () => {
  test('the tablet shows subtotal 20.00, discount 2.00, tax 1.80 and total 19.80', async () => {
    await renderPayment({ device: 'tablet' });

    const labels = ['Subtotal $20.00', 'Member 10% -$2.00', 'Tax $1.80', 'Total $19.80'];
    labels.forEach(label => expect(screen.getByLabelText(label)).toBeOnTheScreen());
  });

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

    await press('Pay $2.98');
    await screen.findByLabelText('Amount due $2.98');
    await press('Confirm payment');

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
    await press('Confirm payment');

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

    await press('Confirm payment');

    await screen.findByText('Sale 1001 complete');
    expect(server.listSales()).toMatchObject([{ total: 0, tenders: [] }]);
  });

  test('redeeming a reward on Payment lowers the amount due', async () => {
    await renderPayment({
      arrange: ({ dispatch }) => dispatch(attachCustomer(CUSTOMER_WITH_140_POINTS)),
    });

    await press('Redeem, Maya has 2 rewards');
    await press(`Redeem ${FIFTY_POINT_REWARD.name}`);
    await press('Done');

    expect(await screen.findByLabelText('Amount due $14.30')).toBeOnTheScreen();
  });
});

describe('guards', () => {
  test('a double tap on Pay opens Payment and sells nothing', async () => {
    await renderWithOrder({ config: { pressGuardMs: 60_000 } });

    await press('Pay $19.80');
    await press('Confirm payment');

    expect(getConfirmButton()).toBeEnabled();
  });

  test('confirming twice against a slow server makes one sale, receipt and pulse', async () => {
    const { server, printer } = await renderPayment();
    server.addFault({ method: 'POST', path: '/sales', fault: { type: 'delay', delayMs: 300 } });
    const confirmButton = getConfirmButton();

    fireEvent.press(confirmButton);
    fireEvent.press(confirmButton);

    await screen.findByText('Receipt printed');
    await waitFor(() => expect(printer.receipts).toHaveLength(1));
    expect(printer.drawerPulseCount).toBe(1);
    expect(server.listSales()).toHaveLength(1);
  });

  test('while sending, the form stays and can be neither changed nor left', async () => {
    const pressHardwareBack = observeHardwareBack();
    const { server } = await renderPayment();
    server.addFault({ method: 'POST', path: '/sales', fault: { type: 'delay', delayMs: 4_000 } });
    await press('$20', 'radio');

    await press('Confirm payment');
    pressHardwareBack();

    await waitFor(() => expect(getConfirmButton()).toBeBusy());
    expect(screen.getByLabelText('Cash received $20.00')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Back' })).toBeDisabled();
    expect(screen.getByRole('button', { name: '5' })).toBeDisabled();
  });

  test('offline, Confirm is disabled with the reason', async () => {
    const { server } = await renderPayment({ config: { offlineAfterMs: 1_500 } });

    await server.stop();

    expect(await screen.findByText('Confirming needs the store server.')).toBeOnTheScreen();
    expect(getConfirmButton()).toBeDisabled();
  });

  test('a scan is rejected with the failure sound', async () => {
    const { adapters } = await renderPayment();

    scanBarcode(TEN_DOLLAR_PRODUCT.barcode[0]);

    expect(await screen.findByText('Items cannot be added during payment.')).toBeOnTheScreen();
    expect(adapters.sound.playedSounds).toEqual(['scan_failure']);
    expect(screen.getByLabelText('Cash received $19.80')).toBeOnTheScreen();
  });
});
