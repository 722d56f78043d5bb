import { screen } from '@testing-library/react-native';
import { TEN_DOLLAR_PRODUCT } from '../../dev/fixtures';
import { addProduct } from '../../src/store/thunks/cartThunks';
import { renderApp } from '../support/renderApp';
import { press } from '../support/userActions';

const CARTS_KEY = 'persist:carts';

function renderWithStoredCart(damageStorage) {
  return renderApp({
    async arrange(register) {
      register.dispatch(addProduct(TEN_DOLLAR_PRODUCT.id));
      await register.quit();
      damageStorage(register.adapters.storage);
    },
  });
}

test('names the data that could not be read', async () => {
  await renderWithStoredCart(storage => storage.failReads(CARTS_KEY));

  expect(await screen.findByLabelText('Cart and unsent orders Cannot be read')).toBeOnTheScreen();
});

test('opens the stored cart when a later read succeeds', async () => {
  const { adapters } = await renderWithStoredCart(storage => storage.failReads(CARTS_KEY));
  adapters.storage.clearFaults();

  await press('Try again');

  expect(await screen.findByRole('button', { name: 'Pay $11.00' })).toBeOnTheScreen();
});

test('continues without damaged data once the user confirms', async () => {
  await renderWithStoredCart(storage => storage.entries.set(CARTS_KEY, '{"current":'));

  await press('Continue without it');
  await press('Remove and continue');

  expect(await screen.findByRole('button', { name: 'Pay $0.00' })).toBeOnTheScreen();
});

test('asks for an update when the data has a newer format', async () => {
  const newerValue = JSON.stringify({ _persist: JSON.stringify({ version: 99 }) });

  await renderWithStoredCart(storage => storage.entries.set(CARTS_KEY, newerValue));

  expect(await screen.findByText('Update Tillway')).toBeOnTheScreen();
});
