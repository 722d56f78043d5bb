import type { Page } from '@playwright/test';
import { MANAGER, TEN_DOLLAR_PRODUCT } from '../../dev/fixtures';
import type { FakeServer } from '../../dev/server/fakeServer';
import {
  openMenuItem,
  pressButton,
  pressDigits,
  selectRadio,
  startShift,
  waitForText,
} from '../e2e/support/flows';
import { scanBarcode } from '../e2e/support/scanBarcode';
import { tapLocator } from '../e2e/support/taps';
import { expect, test } from './support/fixtures';
import {
  DROPPED_REQUEST,
  failRequests,
  lengthenStaffNames,
  LONG_NAME,
  rewriteResponses,
} from './support/serverResponses';
import { startShiftInPage } from './support/startShiftInPage';

async function startShiftWithCart(page: Page, server: FakeServer, query = ''): Promise<void> {
  await startShift(page, server, { login: MANAGER, query });
  await expect(page.getByLabel('Barcode scanner input')).toBeFocused();
  await scanBarcode(page, TEN_DOLLAR_PRODUCT.sku);
  await expect(page.getByRole('button', { name: 'Pay $11.00' })).toBeVisible();
}

test('settings', async ({ page, server, printer, capture }) => {
  await startShiftWithCart(page, server);

  await openMenuItem(page, 'Settings');
  await expect(page.getByText('Receipt printer')).toBeVisible();
  await capture('settings');

  printer.setFault('paper_out', true);
  await pressButton(page, 'Test print');
  await expect(page.getByText('Test page not printed')).toBeVisible();
  await capture('settings-test-failed');

  await selectRadio(page, '58 mm');
  await pressButton(page, 'Back');
  await capture('settings-discard');

  await pressButton(page, 'Keep editing');
  await pressButton(page, 'Unpair this device');
  await capture('settings-unpair');

  await pressButton(page, 'Unpair');
  await expect(page.getByText('Pair with your store')).toBeVisible();
});

test('a register closed on the server', async ({ page, server, capture, allowNetworkFailures }) => {
  allowNetworkFailures();
  await startShiftWithCart(page, server);
  server.closeRegisterSession();
  await pressButton(page, 'Pay $11.00');
  await pressButton(page, 'Confirm payment');
  await expect(page.getByText('The register was closed')).toBeVisible();
  await capture('open-closed-during-sale');
});

test('closing', async ({ page, server, printer, capture, allowNetworkFailures }) => {
  allowNetworkFailures();
  await startShiftWithCart(page, server, '?healthIntervalMs=300&offlineAfterMs=3000');
  await openMenuItem(page, 'Close register');
  await capture('close-hold-cart');

  await pressButton(page, 'Hold and continue');
  await pressDigits(page, '10000');
  await capture('close-count');

  await pressButton(page, 'Continue');
  await expect(page.getByText('Drawer balances')).toBeVisible();
  await capture('close-review');

  await pressButton(page, 'Count again');
  await pressDigits(page, '99999999');
  await pressButton(page, 'Continue');
  await expect(page.getByText('Drawer is over')).toBeVisible();
  await capture('close-review-over');

  await server.stop();
  await expect(page.getByText('The register is offline')).toBeVisible();
  await capture('close-offline');

  await server.start();
  printer.setFault('paper_out', true);
  await pressButton(page, 'Close register');
  await page.getByRole('textbox', { name: 'Note' }).fill('Counted twice');
  await pressButton(page, 'Continue');
  await expect(page.getByRole('button', { name: 'Print again' })).toBeVisible();
  await capture('close-report-not-printed');

  printer.setFault('paper_out', false);
  await pressButton(page, 'Print again');
  await expect(page.getByText('Shift report not printed')).toBeHidden();
  await capture('close-done');
});

test('closing blockers', async ({ page, server, capture, allowNetworkFailures }) => {
  allowNetworkFailures();
  await startShiftWithCart(page, server, '?retryWindowMs=0');
  failRequests(server, { path: '/cash-movements/:id' }, DROPPED_REQUEST);
  await openMenuItem(page, 'Cash drawer');
  await pressButton(page, 'Cash in');
  await pressDigits(page, '5');
  await selectRadio(page, 'From safe');
  await pressButton(page, 'Record cash in');
  await waitForText(page, 'Cash in not confirmed');
  await pressButton(page, 'Back');
  await openMenuItem(page, 'Close register');
  await capture('close-blocked-by-movement');
  await pressButton(page, 'Back');

  await pressButton(page, 'Pay $11.00');
  await tapLocator(page.getByRole('checkbox', { name: 'Split' }));
  await pressDigits(page, '500');
  await pressButton(page, /^Add \$5\.00/);
  await pressButton(page, 'Back');
  await openMenuItem(page, 'Close register');
  await capture('close-blocked-by-payment');
});

test('long names and a skipped product', async ({ page, server, capture }) => {
  server.updateStoreProfile({ name: LONG_NAME });
  await rewriteResponses(page, server, body =>
    lengthenStaffNames(body).replace('"Sourdough Loaf"', 'null'),
  );
  await startShiftInPage(page, server, MANAGER);
  await openMenuItem(page, 'Settings');
  await waitForText(page, '1 product skipped');
  await page.getByRole('button', { name: 'Unpair this device' }).scrollIntoViewIfNeeded();
  await capture('settings-skipped-products');
  await pressButton(page, 'Back');

  await openMenuItem(page, 'Close register');
  await pressButton(page, 'Continue');
  await waitForText(page, 'Drawer is short');
  await page.getByText('Card payments').scrollIntoViewIfNeeded();
  await capture('close-review-short');
  await page.unrouteAll({ behavior: 'wait' });
});
