import { screen, waitFor } from '@testing-library/react-native';
import { CUSTOMER_WITH_140_POINTS } from '../../dev/fixtures';
import { renderPayment } from '../support/checkoutSteps';
import { renderApp } from '../support/renderApp';
import { renderSell, TOTE_BARCODE } from '../support/sellSteps';
import { pressControl, scanBarcode, submitText } from '../support/userActions';

test('a product scanned into the card reference is removed, with the failure sound', async () => {
  const { adapters } = await renderPayment();
  await pressControl('Card', 'radio');
  await screen.findByLabelText('Reference (optional)');

  submitText('Reference (optional)', `A1${TOTE_BARCODE}`);

  expect(screen.getByLabelText('Reference (optional)')).toHaveDisplayValue('A1');
  expect(adapters.sound.playedSounds).toEqual(['scan_failure']);
});

test('a card scanned after typed text attaches its customer', async () => {
  await renderApp();
  await pressControl('Customer');
  await screen.findByLabelText(/phone or card/);

  submitText(/phone or card/, `ma${CUSTOMER_WITH_140_POINTS.cardNumber}`);

  expect(await screen.findByRole('heading', { name: 'Maya Okafor' })).toBeOnTheScreen();
});

test('a scan cancels the Hold dialog and adds its product', async () => {
  await renderSell({ cart: ['Canvas Tote Bag'] });
  await pressControl('Hold');
  await screen.findByText('Hold this order?');

  scanBarcode(TOTE_BARCODE);

  await waitFor(() => expect(screen.queryByText('Hold this order?')).toBeNull());
  expect(screen.getByRole('button', { name: 'Pay $22.00' })).toBeOnTheScreen();
});
