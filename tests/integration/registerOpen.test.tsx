import { screen } from '@testing-library/react-native';
import { MANAGER, TEN_DOLLAR_PRODUCT } from '../../dev/fixtures';
import { addProduct } from '../../src/store/thunks/cart/cartThunks';
import { openRegister } from '../../src/store/thunks/register/openingThunks';
import { submitSale } from '../../src/store/thunks/sale/saleThunks';
import { goOffline } from '../support/goOffline';
import { renderApp } from '../support/renderApp';
import { approveWithPin, pressControl, pressDigits } from '../support/userActions';

async function submitFloat() {
  await pressControl('Open register');
  await screen.findByRole('button', { name: 'Pay $0.00' });
}

test('opens the register with a quick float', async () => {
  const { server } = await renderApp({ stage: 'signed_in' });

  await pressControl('$150', 'radio');
  await submitFloat();

  expect(server.listRegisterSessions()).toMatchObject([{ status: 'open', openingFloat: 15_000 }]);
});

test('replaces a quick float with typed digits', async () => {
  await renderApp({ stage: 'signed_in' });
  await pressControl('$150', 'radio');

  await pressDigits('8750');

  expect(await screen.findByLabelText('Opening float $87.50')).toBeOnTheScreen();
});

test("counts the float in the store's own notes and coins", async () => {
  const storeProfile = { currencySymbol: '€', denominations: [20, 2_000] };
  const { server } = await renderApp({ stage: 'signed_in', serverOptions: { storeProfile } });

  await pressControl('Count notes and coins');
  await pressDigits('3');
  await pressControl('€0.20, 0 counted', 'radio');
  await pressDigits('12');
  await pressControl('Open register');

  await screen.findByRole('button', { name: 'Pay €0.00' });
  expect(server.listRegisterSessions()).toMatchObject([{ openingFloat: 6_240 }]);
});

test('explains a count that is too large', async () => {
  const storeProfile = { denominations: [50_000_000] };
  await renderApp({ stage: 'signed_in', serverOptions: { storeProfile } });
  await pressControl('Count notes and coins');
  await pressDigits('2');

  await pressControl('Open register');

  expect(await screen.findByText('A count can total at most 999,999.99.')).toBeOnTheScreen();
});

test('offers no count by notes and coins unless the server lists it', async () => {
  await renderApp({ stage: 'signed_in', serverOptions: { storeProfile: { features: [] } } });

  await screen.findByText('Hello, Sam');

  expect(screen.queryByText('Count notes and coins')).toBeNull();
});

test("shows the server's message when it rejects the float", async () => {
  const { server } = await renderApp({ stage: 'signed_in' });
  const fault = { type: 'reject', status: 409, code: 'day_closed', message: 'The day is closed.' };
  server.addFault({ path: '/register-sessions/:id', fault });

  await pressControl('Open register');

  expect(await screen.findByText('The day is closed.')).toBeOnTheScreen();
});

test('names the recorded float when an earlier request had opened the register', async () => {
  await renderApp({
    stage: 'signed_in',
    config: { retryWindowMs: 0 },
    arrange({ dispatch }, { server }) {
      server.addFault({ path: '/register-sessions/:id', fault: { type: 'drop_response' } });
      return dispatch(openRegister(10_000));
    },
  });

  await pressControl('$150', 'radio');
  await submitFloat();

  expect(
    await screen.findByText('The register was already open, with a float of $100.00.'),
  ).toBeOnTheScreen();
});

test('explains that the register was closed during a sale', async () => {
  await renderApp({
    arrange({ dispatch }, { server }) {
      dispatch(addProduct(TEN_DOLLAR_PRODUCT.id));
      server.closeRegisterSession();
      return dispatch(submitSale(1_100, { method: 'cash', amount: 1_100, tendered: 1_100 }));
    },
  });

  expect(await screen.findByText('The register was closed')).toBeOnTheScreen();
});

test('disables Open register while offline', async () => {
  const { server } = await renderApp({ stage: 'signed_in' });

  await goOffline(server);

  await screen.findByText('Opening needs the store server.');
  expect(screen.getByRole('button', { name: 'Open register' })).toBeDisabled();
});

test('signs out', async () => {
  await renderApp({ stage: 'signed_in' });

  await pressControl('Sign out');

  expect(await screen.findByText('Enter your PIN')).toBeOnTheScreen();
});

test('opens Settings for a cashier who gets a manager PIN', async () => {
  await renderApp({ stage: 'signed_in' });

  await pressControl('Settings');
  await screen.findByText('Manager approval');
  await approveWithPin(MANAGER.pin);

  expect(await screen.findByText('Receipt printer')).toBeOnTheScreen();
});
