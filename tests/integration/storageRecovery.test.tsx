import { screen } from '@testing-library/react-native';
import { addTenDollarProduct } from '../support/registerActions';
import { renderApp } from '../support/renderApp';
import { pressControl } from '../support/userActions';

const CARTS_KEY = 'persist:carts';

function renderWithStoredCart(corruptStorage) {
  return renderApp({
    async arrange(register) {
      addTenDollarProduct(register);
      await register.quit();
      corruptStorage(register.adapters.storage);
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

  await pressControl('Try again');

  expect(await screen.findByRole('button', { name: 'Pay $11.00' })).toBeOnTheScreen();
});

test('continues without corrupt data once the user confirms', async () => {
  await renderWithStoredCart(storage => storage.entries.set(CARTS_KEY, '{"current":'));

  await pressControl('Continue without it');
  await pressControl('Remove and continue');

  expect(await screen.findByRole('button', { name: 'Pay $0.00' })).toBeOnTheScreen();
});

test('asks for an update when the data has a newer format', async () => {
  const newerValue = JSON.stringify({ _persist: JSON.stringify({ version: 99 }) });

  await renderWithStoredCart(storage => storage.entries.set(CARTS_KEY, newerValue));

  expect(await screen.findByText('Update Tillway')).toBeOnTheScreen();
});

test('warns that an open register is orphaned when it is discarded with the pairing', async () => {
  await renderWithStoredCart(({ entries }) => {
    entries.set('persist:pairing', '{');
    entries.set('persist:register', '{');
  });

  await pressControl('Continue without it');

  expect(await screen.findByText(/a manager must close it on the admin server/)).toBeOnTheScreen();
});
