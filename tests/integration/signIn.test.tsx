import { screen } from '@testing-library/react-native';
import { CASHIER } from '../../dev/fixtures';
import { signIn } from '../../src/store/thunks/auth/authThunks';
import { goOffline } from '../support/goOffline';
import { addTenDollarProduct } from '../support/registerActions';
import { renderApp } from '../support/renderApp';
import { pressControl, signInWithPin, typeText } from '../support/userActions';

const WRONG_PIN = '0000';

async function submitPassword(username, password) {
  await pressControl('Password', 'radio');
  await typeText('Username', username);
  await typeText('Password', password);
  await pressControl('Sign in');
}

function renderWithWrongPins(wrongPinCount, config = {}) {
  return renderApp({
    stage: 'paired',
    config,
    async arrange({ dispatch }) {
      for (let count = 0; count < wrongPinCount; count += 1) {
        await dispatch(signIn({ pin: WRONG_PIN }));
      }
    },
  });
}

function renderWithCart() {
  return renderApp({ arrange: addTenDollarProduct });
}

describe('signing in', () => {
  test('leads to Register Open, not Sell, while the register is closed', async () => {
    await renderApp({ stage: 'paired' });

    await signInWithPin(CASHIER.pin);

    expect(await screen.findByText('Hello, Sam')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Pay/ })).toBeNull();
  });

  test('accepts a username with a trailing space and its password', async () => {
    await renderApp({ stage: 'paired' });

    await submitPassword(`${CASHIER.username} `, CASHIER.password);

    expect(await screen.findByText('Hello, Sam')).toBeOnTheScreen();
  });

  test("shows the server's message for a wrong password", async () => {
    await renderApp({ stage: 'paired' });

    await submitPassword(CASHIER.username, 'wrong');

    expect(await screen.findByText('Wrong username or password.')).toBeOnTheScreen();
  });

  test('keeps the cart through an expired sign-in', async () => {
    const { server } = await renderWithCart();
    server.expireSessions();
    await pressControl(/^Held Orders/);
    await screen.findByText('Sign in again. Your cart is saved.');

    await signInWithPin(CASHIER.pin);

    expect(await screen.findByRole('button', { name: 'Pay $11.00' })).toBeOnTheScreen();
  });

  test('offers Pair again while the server is unreachable', async () => {
    const { server } = await renderApp({ stage: 'paired' });

    await goOffline(server);

    expect(await screen.findByText('The store server is not answering')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Pair again' })).toBeEnabled();
  });
});

describe('the lockout', () => {
  test('accepts a PIN again once it ends', async () => {
    await renderWithWrongPins(4, { lockoutDurationMs: 1_500 });
    await signInWithPin(WRONG_PIN);
    await screen.findByText('Too many tries');

    await signInWithPin(CASHIER.pin);

    expect(await screen.findByText('Hello, Sam')).toBeOnTheScreen();
  });

  test('survives a restart', async () => {
    const { restart } = await renderWithWrongPins(5);

    await restart();

    expect(await screen.findByText('Too many tries')).toBeOnTheScreen();
  });

  test('covers the password too', async () => {
    await renderWithWrongPins(5);

    await pressControl('Password', 'radio');

    await screen.findByLabelText('Username');
    expect(screen.getByRole('button', { name: 'Sign in' })).toBeDisabled();
  });

  test('does not count a request that got no response', async () => {
    const { server } = await renderWithWrongPins(4);
    server.addFault({ path: '/sign-in', fault: { type: 'drop_request' } });

    await signInWithPin(WRONG_PIN);

    expect(await screen.findByText('Server not found')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: '1' })).toBeEnabled();
  });
});
