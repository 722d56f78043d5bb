import { screen, waitFor } from '@testing-library/react-native';
import { CUSTOMER_WITH_40_POINTS, TEN_DOLLAR_PRODUCT } from '../../dev/fixtures';
import { attachCustomer } from '../../src/store/thunks/customer/loyaltyThunks';
import { renderPayment, renderWithOrder } from '../support/checkoutSteps';
import { disableTcp, unwrapResult } from '../support/headlessRegister';
import { payExactCash, waitForReceiptJob } from '../support/registerActions';
import { pressControl, scanBarcode, tapControl } from '../support/userActions';

/** Launches the app on a cash sale whose print job ended before the launch. */
async function renderCompletedSale({ arrange, ...options } = {}) {
  const app = await renderWithOrder({
    ...options,
    async arrange(register, testStore) {
      await arrange?.(register, testStore);
      unwrapResult(await payExactCash(register));
      await waitForReceiptJob(register);
    },
  });
  await screen.findByText('Sale 1001 complete');
  return app;
}

test('three reprints without paper, then one with paper, print exactly one receipt', async () => {
  const { printer } = await renderPayment();
  printer.setFault('paper_out', true);
  await pressControl('Confirm payment');
  for (let reprintCount = 0; reprintCount < 3; reprintCount += 1) {
    await screen.findByText(/The printer is out of paper/);
    await pressControl('Reprint');
  }
  await screen.findByText('Receipt not printed');

  printer.setFault('paper_out', false);
  await pressControl('Reprint');

  await screen.findByText('Receipt printed');
  await waitFor(() => expect(printer.receipts).toHaveLength(1));
  expect(printer.drawerPulseCount).toBe(1);
});

test('a completed sale shows the points earned', async () => {
  await renderPayment({
    arrange: ({ dispatch }) => dispatch(attachCustomer(CUSTOMER_WITH_40_POINTS)),
  });

  await pressControl('Confirm payment');

  expect(await screen.findByLabelText('Marcus Lindqvist earned +18 points')).toBeOnTheScreen();
});

test('a completed sale triggers the success haptic', async () => {
  const { adapters } = await renderPayment();

  await pressControl('Confirm payment');

  await screen.findByText('Sale 1001 complete');
  await waitFor(() => expect(adapters.haptics.triggeredHaptics).toEqual(['success']));
});

test('a restart prints nothing, and Reprint then makes a COPY with no drawer pulse', async () => {
  const { printer } = await renderCompletedSale();

  await pressControl('Reprint');

  await waitFor(() => expect(printer.receipts.at(-1)?.text).toMatch('COPY'));
  expect(printer.receipts).toHaveLength(2);
  expect(printer.drawerPulseCount).toBe(1);
});

test('a receipt that never printed is still reported after a restart', async () => {
  await renderCompletedSale({ arrange: (_, { printer }) => printer.setFault('cover_open', true) });

  expect(screen.getByText('Receipt not printed')).toBeOnTheScreen();
});

test('a register without a printer reports no failure and offers no Reprint', async () => {
  await renderCompletedSale({ serverOptions: { storeProfile: { defaultPrinter: null } } });

  expect(screen.getByText('The sale is saved')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Reprint' })).toBeNull();
});

test('New sale returns to an empty Sell screen', async () => {
  await renderCompletedSale();

  await pressControl('New sale');

  expect(await screen.findByRole('button', { name: 'Pay $0.00' })).toBeOnTheScreen();
});

test('the second tap of a double tap on Confirm leaves the change on screen', async () => {
  await renderPayment();

  await tapControl('Confirm payment', 0);
  await tapControl('New sale', 550);

  expect(screen.getByLabelText('Change due $0.00')).toBeOnTheScreen();
});

test('a scan starts the next sale', async () => {
  await renderCompletedSale();

  scanBarcode(TEN_DOLLAR_PRODUCT.barcode[0]);

  expect(await screen.findByRole('button', { name: 'Pay $11.00' })).toBeOnTheScreen();
});

test('a tablet shows the receipt beside the change', async () => {
  await renderCompletedSale({ device: 'tablet' });

  await waitFor(() =>
    expect(screen.getByLabelText('Receipt')).toHaveTextContent(/Canvas Tote Bag/),
  );
});

test('reports a receipt that fails after the next sale has started', async () => {
  const { adapters, printer } = await renderPayment({
    config: { printerConnectTimeoutMs: 60_000 },
  });
  await printer.stop();
  await pressControl('Confirm payment');
  await pressControl('New sale');

  // A short timeout could end the print job before New sale is pressed.
  disableTcp(adapters);
  await pressControl('Receipt not printed');

  expect(
    await screen.findByText(
      'Sale 1001 is saved. The cash drawer did not open. Check the printer, then print it from Recent sales.',
    ),
  ).toBeOnTheScreen();
});
