import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { TEN_DOLLAR_PRODUCT } from '../../dev/fixtures';
import { createCashTender } from '../../src/domain/payment/tender';
import { editCart } from '../../src/store/thunks/cart/editCart';
import {
  getConfirmButton,
  observeHardwareBack,
  renderPayment,
  renderWithOrder,
} from '../support/checkoutSteps';
import { goOffline } from '../support/goOffline';
import { STALL_FAULT } from '../support/serverFaults';
import { pressControl, scanBarcode, tapControl } from '../support/userActions';
import { waitForHealthChecks } from '../support/waitForHealthChecks';

test('a double tap on Pay opens Payment and sells nothing', async () => {
  const { server } = await renderWithOrder();

  await tapControl('Pay $19.80', 0);
  await tapControl('Confirm payment', 480);

  await waitForHealthChecks(server, 2);
  expect(getConfirmButton()).toBeEnabled();
  expect(server.listRequests().filter(({ path }) => path === '/sales')).toEqual([]);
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
  server.addFault({ method: 'POST', path: '/sales', fault: STALL_FAULT });
  await pressControl('$20', 'radio');

  await pressControl('Confirm payment');
  pressHardwareBack();

  await waitFor(() => expect(getConfirmButton()).toBeBusy());
  expect(screen.getByLabelText('Cash received $20.00')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Back' })).toBeDisabled();
  expect(screen.getByRole('button', { name: '5' })).toBeDisabled();
});

test('offline, Confirm is disabled with the reason', async () => {
  const { server } = await renderPayment();

  await goOffline(server);

  expect(await screen.findByText('Confirming needs the store server.')).toBeOnTheScreen();
  expect(getConfirmButton()).toBeDisabled();
});

test('a scan before any tender adds its product, and returns to Sell', async () => {
  await renderPayment();

  scanBarcode(TEN_DOLLAR_PRODUCT.barcode[0]);

  expect(await screen.findByRole('button', { name: 'Pay $29.70' })).toBeOnTheScreen();
});

test('a scan after a tender is reported, and leaves the payment as it is', async () => {
  await renderWithOrder({
    arrange: ({ dispatch }) => dispatch(editCart({ tenders: [createCashTender(500)] })),
  });
  await pressControl(/^Pay /);
  await screen.findByRole('radio', { name: 'Card' });

  scanBarcode(TEN_DOLLAR_PRODUCT.barcode[0]);

  expect(await screen.findByText('Canvas Tote Bag was scanned during payment')).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'Card' })).toBeOnTheScreen();
});
