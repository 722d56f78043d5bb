import { screen, waitFor } from '@testing-library/react-native';
import { UNKNOWN_BARCODE } from '../../dev/fixtures';
import { renderPayment } from '../support/checkoutSteps';
import { renderSell, SEARCH_LABEL, TOTE_BARCODE } from '../support/sellSteps';
import { pressControl, scanBarcode, typeText } from '../support/userActions';

const UNKNOWN_MESSAGE = 'No product for barcode 036000291452';

/** Sell with milk in the cart, and an unknown barcode scanned after it. */
async function renderFailedScan() {
  const app = await renderSell({ cart: ['Whole Milk 1 gal'] });
  scanBarcode(UNKNOWN_BARCODE);
  await screen.findByText(UNKNOWN_MESSAGE);
  return app;
}

test('the next good scan leaves the failure in view', async () => {
  await renderFailedScan();

  scanBarcode(TOTE_BARCODE);

  expect(await screen.findByLabelText('Cart, 2 items')).toBeOnTheScreen();
  expect(screen.getByText(UNKNOWN_MESSAGE)).toBeOnTheScreen();
});

test('Pay opens the list first, which names the item before the scan', async () => {
  await renderFailedScan();

  await pressControl('Pay $4.29');

  expect(await screen.findByRole('heading', { name: 'Not added' })).toBeOnTheScreen();
  expect(screen.getByText('After Whole Milk 1 gal')).toBeOnTheScreen();
});

test('Skip all and pay opens Payment', async () => {
  await renderFailedScan();
  await pressControl(UNKNOWN_MESSAGE);

  await pressControl('Skip all and pay');

  expect(await screen.findByRole('button', { name: 'Confirm payment' })).toBeOnTheScreen();
});

test('skipping the last entry returns to Sell', async () => {
  await renderFailedScan();
  await pressControl(UNKNOWN_MESSAGE);

  await pressControl(/^Skip:/);

  expect(await screen.findByRole('button', { name: 'Pay $4.29' })).toBeOnTheScreen();
  expect(screen.queryByText(UNKNOWN_MESSAGE)).toBeNull();
});

test('Search opens an empty field, and keeps the entry', async () => {
  await renderFailedScan();
  await typeText(SEARCH_LABEL, 'eggs');
  await pressControl(UNKNOWN_MESSAGE);

  await pressControl(/^Search:/);

  expect(await screen.findByLabelText(SEARCH_LABEL)).toHaveDisplayValue('');
  expect(screen.getByText(UNKNOWN_MESSAGE)).toBeOnTheScreen();
});

test('a result of that search resolves the entry', async () => {
  await renderFailedScan();
  await pressControl(UNKNOWN_MESSAGE);
  await pressControl(/^Search:/);
  await typeText(SEARCH_LABEL, 'tote');

  await pressControl(/^Canvas Tote Bag/);

  await waitFor(() => expect(screen.queryByText(UNKNOWN_MESSAGE)).toBeNull());
  expect(screen.getByLabelText('Cart, 2 items')).toBeOnTheScreen();
});

test('a failed scan on Receipt Done keeps the change in view', async () => {
  await renderPayment();
  await pressControl('Confirm payment');
  await screen.findByRole('button', { name: 'New sale' });

  scanBarcode(UNKNOWN_BARCODE);

  expect(await screen.findByText(UNKNOWN_MESSAGE)).toBeOnTheScreen();
  expect(screen.getByLabelText('Change due $0.00')).toBeOnTheScreen();
});
