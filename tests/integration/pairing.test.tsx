import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { CASHIER, EXPIRED_PAIRING_CODE, MANAGER, PAIRING_CODE } from '../../dev/fixtures';
import { submitPairing } from '../support/pairingSteps';
import { addTenDollarProduct } from '../support/registerActions';
import { renderApp } from '../support/renderApp';
import { startTestStore } from '../support/testStore';
import { approveWithPin, pressControl, signInWithPin, typeText } from '../support/userActions';

describe('a fresh install', () => {
  test('pairs with a pasted URL and a code that has a dash', async () => {
    const { server } = await renderApp({ stage: 'unpaired' });

    await submitPairing(
      { host: ` ${server.url}/ `, port: '' },
      PAIRING_CODE.replace(/.../, '$& - '),
    );

    expect(await screen.findByText('Enter your PIN')).toBeOnTheScreen();
  });

  test.each([
    ['Code expired', EXPIRED_PAIRING_CODE],
    ['Wrong code', '000000'],
    ['Enter the pairing code.', ' '],
  ])('shows "%s" for the code %j', async (message, pairingCode) => {
    const { server } = await renderApp({ stage: 'unpaired' });

    await submitPairing(server, pairingCode);

    expect(await screen.findByText(message)).toBeOnTheScreen();
  });

  test.each([
    ['Too many tries', 429, 'too_many_attempts'],
    ['All 5 registers are in use.', 403, 'license_limit'],
  ])('shows "%s" when the server answers %i', async (message, status, code) => {
    const { server } = await renderApp({ stage: 'unpaired' });
    server.addFault({ path: '/pair', fault: { type: 'reject', status, code, message } });

    await submitPairing(server);

    expect(await screen.findByText(message)).toBeOnTheScreen();
  });

  test('shows a port error beside the address', async () => {
    const { server } = await renderApp({ stage: 'unpaired' });

    await submitPairing({ host: server.host, port: 70_000 });

    expect(await screen.findByText('Enter a port from 1 to 65535.')).toBeOnTheScreen();
  });

  test.each([
    ['Server not found', 'wifi'],
    ['Not on store Wi-Fi', 'cellular'],
  ])('shows "%s" when the server is unreachable over %s', async (message, networkType) => {
    const { server, adapters } = await renderApp({ stage: 'unpaired' });
    adapters.network.networkType = networkType;
    await server.stop();

    await submitPairing(server);

    expect(await screen.findByText(message)).toBeOnTheScreen();
  });

  test("links to the system's settings when the server is not found", async () => {
    const { server } = await renderApp({ stage: 'unpaired' });
    await server.stop();
    await submitPairing(server);

    await pressControl('Allow Local Network in Settings');

    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  });
});

describe('a revoked device with a cart', () => {
  async function renderPairAgain() {
    const app = await renderApp({
      arrange: addTenDollarProduct,
    });
    app.server.revokeDevice();
    await screen.findByText('This device is no longer paired');
    await pressControl('Pair again');
    return app;
  }

  test('keeps the cart after pairing with the prefilled address', async () => {
    await renderPairAgain();

    await typeText('Pairing code', PAIRING_CODE);
    await pressControl('Pair device');
    await signInWithPin(CASHIER.pin);

    expect(await screen.findByRole('button', { name: 'Pay $11.00' })).toBeOnTheScreen();
  });

  test('returns to Sign-in when Pair again is cancelled', async () => {
    await renderPairAgain();

    await pressControl('Cancel');

    expect(await screen.findByText('This device is no longer paired')).toBeOnTheScreen();
  });

  test('lists what would be lost before pairing with a different server', async () => {
    const otherStore = await startTestStore();
    await renderPairAgain();

    await submitPairing(otherStore.server);

    expect(await screen.findByText('The cart, with 1 item')).toBeOnTheScreen();
    expect(otherStore.server.listDevices()).toEqual([]);
  });

  test('clears the cart once a manager of the different server has approved', async () => {
    const otherStore = await startTestStore();
    await renderPairAgain();
    await submitPairing(otherStore.server);

    await pressControl('Clear data and pair');
    await approveWithPin(MANAGER.pin);
    await screen.findByText('Enter your PIN');
    await signInWithPin(CASHIER.pin);
    await pressControl('Open register');

    expect(await screen.findByRole('button', { name: 'Pay $0.00' })).toBeOnTheScreen();
  });
});
