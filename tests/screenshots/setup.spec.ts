import { CASHIER, EXPIRED_PAIRING_CODE, TEN_DOLLAR_PRODUCT } from '../../dev/fixtures';
import { startFakeServer } from '../../dev/server/fakeServer';
import {
  launchApp,
  pairDevice,
  pressButton,
  pressDigits,
  selectRadio,
  signIn,
  startShift,
  waitForText,
} from '../e2e/support/flows';
import { scanProducts } from '../e2e/support/scanBarcode';
import { expect, test } from './support/fixtures';
import { lengthenStaffNames, rewriteResponses } from './support/serverResponses';

test('pairing', async ({ page, server, capture, allowNetworkFailures }) => {
  allowNetworkFailures();
  await launchApp(page, '?retryMaxDelayMs=0');
  await expect(page.getByText('Pair with your store')).toBeVisible();
  await capture('pairing');

  await pressButton(page, 'Pair device');
  await expect(page.getByText('Enter the pairing code.')).toBeVisible();
  await capture('pairing-invalid');

  await page.getByRole('textbox', { name: 'Server address' }).fill(server.host);
  await page.getByRole('textbox', { name: 'Port' }).fill(String(server.port));
  await page.getByRole('textbox', { name: 'Pairing code' }).fill(EXPIRED_PAIRING_CODE);
  await pressButton(page, 'Pair device');
  await expect(page.getByText('Code expired')).toBeVisible();
  await capture('pairing-code-expired');

  await server.stop();
  await pressButton(page, 'Pair device');
  await expect(page.getByText('Server not found')).toBeVisible();
  await capture('pairing-server-not-found');

  await launchApp(page, '?retryMaxDelayMs=0&network=cellular');
  await pairDevice(page, server);
  await waitForText(page, 'Not on store Wi-Fi');
  await capture('pairing-not-on-wifi');
});

test('pairing with another server', async ({ page, server, capture, allowNetworkFailures }) => {
  allowNetworkFailures();
  await startShift(page, server, { query: '?healthIntervalMs=300' });
  await scanProducts(page, [TEN_DOLLAR_PRODUCT.name]);
  await server.stop();
  const otherServer = await startFakeServer({ port: server.port });
  try {
    await waitForText(page, 'A different server is answering');
    await capture('sell-other-server');
    await pressButton(page, 'Pair again');
    await pairDevice(page, otherServer);
    await waitForText(page, 'Switch to a different server?');
    await capture('pairing-different-server');
    await pressButton(page, 'Clear data and pair');
    await waitForText(page, 'Unsent orders and payments will be lost');
    await capture('pairing-manager-pin');
  } finally {
    await otherServer.stop();
  }
});

test('sign-in', async ({ page, server, capture, allowNetworkFailures }) => {
  allowNetworkFailures();
  await launchApp(page, '?healthIntervalMs=300');
  await pairDevice(page, server);
  await pressDigits(page, '000');
  await capture('sign-in');

  await pressDigits(page, '0');
  await pressButton(page, 'Sign in');
  await expect(page.getByText('Wrong PIN.')).toBeVisible();
  await capture('sign-in-wrong-pin');

  await selectRadio(page, 'Password');
  await page.getByRole('textbox', { name: 'Username' }).fill(CASHIER.username);
  for (const attemptNumber of [2, 3, 4, 5]) {
    await page.getByRole('textbox', { name: 'Password' }).fill('wrong');
    await pressButton(page, 'Sign in');
    await expect(page.getByRole('textbox', { name: 'Password' })).toHaveValue('');
    if (attemptNumber === 2) {
      await capture('sign-in-wrong-password');
    }
  }
  await selectRadio(page, 'PIN');
  await expect(page.getByText('Too many tries')).toBeVisible();
  await capture('sign-in-locked');

  server.revokeDevice();
  await expect(page.getByText('This device is no longer paired')).toBeVisible();
  await capture('sign-in-revoked');

  await pressButton(page, 'Pair again');
  await capture('pairing-again');
});

test.describe('with a long store name', () => {
  test.use({ serverOptions: { storeProfile: { name: 'Harbor Street Market '.repeat(24) } } });

  test('opening', async ({ page, server, capture, allowNetworkFailures }) => {
    allowNetworkFailures();
    await launchApp(page, '?healthIntervalMs=300&offlineAfterMs=3000');
    await pairDevice(page, server);
    await signIn(page);
    await selectRadio(page, '$150');
    await capture('open');

    server.expireSessions();
    await pressButton(page, 'Open register');
    await expect(page.getByText('Your sign-in expired')).toBeVisible();
    await capture('sign-in-expired');

    await rewriteResponses(page, server, lengthenStaffNames);
    await signIn(page);
    await pressDigits(page, '99999999');
    await capture('open-long');
    await page.unrouteAll({ behavior: 'wait' });
    await pressButton(page, 'Count notes and coins');
    await pressDigits(page, '1204');
    await selectRadio(page, /^\$0\.25,/);
    await pressDigits(page, '38');
    await capture('open-notes-and-coins');

    await pressButton(page, 'Type a total instead');
    await server.stop();
    await pressDigits(page, '99999999');
    await expect(page.getByText(/^Offline since/)).toBeVisible();
    await capture('open-offline');

    await pressButton(page, 'Sign out');
    await expect(page.getByText('The store server is not answering')).toBeVisible();
    await capture('sign-in-offline');
  });
});
