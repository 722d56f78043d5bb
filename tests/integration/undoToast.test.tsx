import { screen } from '@testing-library/react-native';
import { openPayment } from '../support/checkoutSteps';
import { renderSell, TOTE_BARCODE } from '../support/sellSteps';
import { pressControl, pressDigits, scanBarcode } from '../support/userActions';

beforeEach(async () => {
  await renderSell({ cart: ['Whole Milk 1 gal'] });
  scanBarcode(TOTE_BARCODE);
  await pressControl('Decrease Canvas Tote Bag');
  await screen.findByText('Undo');
});

test('Undo does not follow to Payment', async () => {
  await openPayment();
  await pressDigits('5');

  expect(screen.queryByText('Undo')).not.toBeOnTheScreen();
});

test('Undo makes way for the stepper of the next item', async () => {
  scanBarcode(TOTE_BARCODE);
  await screen.findByLabelText('Decrease Canvas Tote Bag');

  expect(screen.queryByText('Undo')).not.toBeOnTheScreen();
});
