import { screen, waitFor } from '@testing-library/react-native';
import { getProductByName, TEN_DOLLAR_PRODUCT, UNKNOWN_BARCODE } from '../../dev/fixtures';
import { renderSell, SEARCH_LABEL, TOTE_BARCODE } from '../support/sellSteps';
import { pressControl, scanBarcode } from '../support/userActions';

const TOTE = 'Canvas Tote Bag';

/** Sell, after the 10.00 product in the cart has gone up to 12.00. */
async function renderPriceUpdate(options = {}) {
  const app = await renderSell({ cart: [TOTE], ...options });
  app.server.updateProduct(TEN_DOLLAR_PRODUCT.id, { price: 1_200 });
  await screen.findByRole('button', { name: 'Price changed' });
  return app;
}

async function answerPriceUpdate(verb: 'Keep' | 'Update'): Promise<void> {
  await pressControl('Price changed');
  await pressControl(`${verb} price of ${TOTE}`);
  await screen.findByLabelText(SEARCH_LABEL);
}

test('the strip opens the list', async () => {
  await renderPriceUpdate();

  await pressControl('Price changed');

  expect(await screen.findByText('$10.00 to $12.00')).toBeOnTheScreen();
});

test('beside a failed scan, the strip is a button without its title', async () => {
  await renderPriceUpdate();

  await scanBarcode(UNKNOWN_BARCODE);

  expect(await screen.findByText(/^No product for barcode/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Price changed' })).not.toHaveTextContent(
    'Price changed',
  );
});

test('leaving the list without an answer changes no price', async () => {
  await renderPriceUpdate();
  await pressControl('Price changed');
  await screen.findByText('$10.00 to $12.00');

  await pressControl('Back');

  expect(await screen.findByRole('button', { name: 'Pay $11.00' })).toBeOnTheScreen();
});

test('Update applies the new price, and returns to Sell', async () => {
  await renderPriceUpdate();

  await answerPriceUpdate('Update');

  expect(await screen.findByRole('button', { name: 'Pay $13.20' })).toBeOnTheScreen();
});

test('Keep leaves the line as it is, and ends the notice', async () => {
  await renderPriceUpdate();

  await answerPriceUpdate('Keep');

  expect(await screen.findByRole('button', { name: 'Pay $11.00' })).toBeOnTheScreen();
  expect(screen.queryByText('Price changed')).toBeNull();
});

test.each(['phone', 'tablet'])('on a %s, Pay asks first and then opens Payment', async device => {
  await renderPriceUpdate({ device });

  await pressControl('Pay $11.00');
  await pressControl('Update all');

  expect(await screen.findByLabelText('Amount due $13.20')).toBeOnTheScreen();
});

test('each of four changes is listed, and answered by itself', async () => {
  const cart = [TOTE, 'Birthday Card', 'Thank You Card', 'Whole Milk 1 gal'];
  const { server } = await renderSell({ cart });
  cart.forEach(name => server.updateProduct(getProductByName(name).id, { price: 100 }));
  await pressControl('Prices changed, 4');

  await pressControl('Keep price of Whole Milk 1 gal');

  await waitFor(() =>
    expect(screen.getAllByRole('button', { name: /^Update price of/ })).toHaveLength(3),
  );
  expect(screen.queryByRole('button', { name: 'Update price of Whole Milk 1 gal' })).toBeNull();
});

test('a price that was declined once is asked about again after an Update', async () => {
  const { server } = await renderPriceUpdate();
  await answerPriceUpdate('Keep');
  server.updateProduct(TEN_DOLLAR_PRODUCT.id, { price: 1_500 });
  await answerPriceUpdate('Update');

  server.updateProduct(TEN_DOLLAR_PRODUCT.id, { price: 1_200 });
  await pressControl('Price changed');

  expect(await screen.findByText('$15.00 to $12.00')).toBeOnTheScreen();
});

test('Undo joins a rescanned line at the new price', async () => {
  await renderPriceUpdate({ device: 'tablet' });
  await pressControl(`Decrease ${TOTE}`);
  scanBarcode(TOTE_BARCODE);
  await screen.findByRole('button', { name: 'Pay $13.20' });

  await pressControl('Undo');

  expect(await screen.findByRole('button', { name: 'Pay $26.40' })).toBeOnTheScreen();
});
