import { screen } from '@testing-library/react-native';
import { CASHIER, CUSTOMER_WITH_140_POINTS } from '../../dev/fixtures';
import { attachCustomer } from '../../src/store/thunks/customer/loyaltyThunks';
import { closeRegister } from '../../src/store/thunks/register/closingThunks';
import { openRegister } from '../../src/store/thunks/register/openingThunks';
import { confirmClose, renderCloseRegister, submitCount } from '../support/closingSteps';
import { addTenDollarProduct, holdOnServer, payExactCash } from '../support/registerActions';
import { renderApp } from '../support/renderApp';
import { rejectRequests, STALL_FAULT } from '../support/serverFaults';
import { pressControl, pressDigits, signInWithPin } from '../support/userActions';

const CLOSE_PATH = '/register-sessions/:id/close';

describe('a register that is already closed', () => {
  test('shows the first count after a lost response and a recount', async () => {
    await renderCloseRegister({
      arrangeConfig: { retryWindowMs: 0 },
      arrange({ dispatch }, { server }) {
        server.addFault({ path: CLOSE_PATH, fault: { type: 'drop_response' } });
        return dispatch(closeRegister(10_100));
      },
    });

    await submitCount('11100');

    expect(screen.getByLabelText('Counted cash $101.00')).toBeOnTheScreen();
    expect(screen.getByText(/Your count of \$111\.00 was not used/)).toBeOnTheScreen();
  });

  test('shows no count when it was closed on the server', async () => {
    const { server } = await renderCloseRegister();
    server.closeRegisterSession();
    await pressDigits('5');

    await pressControl('Continue');

    expect(await screen.findByLabelText('Counted cash Not counted')).toBeOnTheScreen();
  });

  test('says on Sign-in that the count was not used when it closed during the review', async () => {
    const { server } = await renderCloseRegister();
    await submitCount('9995');
    server.closeRegisterSession();

    await confirmClose();

    expect(
      screen.getByText('The store server has no count. Your count of $99.95 was not used.'),
    ).toBeOnTheScreen();
  });
});

describe('a sign-in that expires on Close register', () => {
  async function expireWhileClosing() {
    const { server } = await renderCloseRegister();
    await submitCount('9995');
    server.expireSessions();
    await confirmClose();
    return server;
  }

  test('returns to the count', async () => {
    await expireWhileClosing();

    await signInWithPin(CASHIER.pin);

    expect(await screen.findByLabelText('Counted cash $99.95')).toBeOnTheScreen();
  });

  test('leaves no unconfirmed close', async () => {
    await expireWhileClosing();
    await signInWithPin(CASHIER.pin);

    await pressControl('Back');

    await screen.findByRole('button', { name: 'Menu' });
    expect(screen.queryByText('Closing is not confirmed')).toBeNull();
  });

  test('reports the unused count when the server has closed the register meanwhile', async () => {
    const server = await expireWhileClosing();
    server.closeRegisterSession();

    await signInWithPin(CASHIER.pin);

    expect(await screen.findByText(/Your count of \$99\.95 was not used/)).toBeOnTheScreen();
  });
});

test('Back asks before it discards a count of notes and coins', async () => {
  await renderCloseRegister();
  await pressControl('Count notes and coins');
  await pressDigits('1');

  await pressControl('Back');

  expect(await screen.findByText('Discard this count?')).toBeOnTheScreen();
});

test('Back is disabled while closing', async () => {
  const { server } = await renderCloseRegister();
  server.addFault({ path: CLOSE_PATH, fault: STALL_FAULT });
  await submitCount('9995');

  await pressControl('Close register');

  expect(await screen.findByRole('button', { name: 'Back', disabled: true })).toBeOnTheScreen();
});

test('Payment does not call a reopened register closed', async () => {
  await renderApp({
    async arrange(register, { server }) {
      addTenDollarProduct(register);
      server.closeRegisterSession();
      await payExactCash(register);
      await register.dispatch(openRegister(10_000));
    },
  });

  await pressControl(/^Pay|^Finish/);

  expect(await screen.findByText(/It is open again/)).toBeOnTheScreen();
});

test('Held Orders asks before a recall replaces a cart that has only a customer', async () => {
  await renderApp({
    device: 'tablet',
    async arrange(register) {
      addTenDollarProduct(register);
      await holdOnServer(register, 'Table 4');
      register.dispatch(attachCustomer(CUSTOMER_WITH_140_POINTS));
    },
  });
  await pressControl(/^Held Orders/);

  await pressControl(/^Recall Table 4/);

  expect(
    await screen.findByText('It has a customer. Hold it to recall “Table 4”.'),
  ).toBeOnTheScreen();
});

/** Closes with a first try that gets no response, and a second that is refused. */
async function failClose(server) {
  server.addFault({ path: CLOSE_PATH, fault: { type: 'drop_request' } });
  rejectRequests(server, 'POST', CLOSE_PATH);
  await submitCount('10000');
  await pressControl('Close register');
  await screen.findByText('Keep register open');
}

test('Keep register open returns to Sell after a close that the server keeps refusing', async () => {
  const { server } = await renderCloseRegister();
  await failClose(server);

  await pressControl('Keep register open');

  await screen.findByRole('button', { name: 'Menu' });
  expect(screen.queryByText('Closing is not confirmed')).toBeNull();
});

test('Close register is disabled while Keep register open waits for the server', async () => {
  const { server } = await renderCloseRegister();
  await failClose(server);
  server.addFault({ method: 'GET', path: '/register-sessions/:id', fault: STALL_FAULT });

  await pressControl('Keep register open');

  expect(screen.getByRole('button', { name: 'Close register' })).toBeDisabled();
});

test('Sign-in calls a closing report that was interrupted not confirmed', async () => {
  const { printer } = await renderCloseRegister();
  await submitCount('10000');
  printer.setFault('resets_mid_job', true);

  await confirmClose();

  expect(await screen.findByText('Shift report not confirmed')).toBeOnTheScreen();
});
