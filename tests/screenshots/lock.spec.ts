import type { Page } from '@playwright/test';
import { MANAGER, TEN_DOLLAR_PRODUCT } from '../../dev/fixtures';
import {
  openMenuItem,
  pressButton,
  pressDigits,
  selectRadio,
  signIn,
  startShift,
  waitForText,
} from '../e2e/support/flows';
import { scanBarcode } from '../e2e/support/scanBarcode';
import { tapLocator } from '../e2e/support/taps';
import { expect, test } from './support/fixtures';

async function scanProduct(page: Page): Promise<void> {
  await expect(page.getByLabel('Barcode scanner input')).toBeFocused();
  await scanBarcode(page, TEN_DOLLAR_PRODUCT.sku);
}

async function approveAsManager(page: Page): Promise<void> {
  await pressDigits(page, MANAGER.pin);
  await pressButton(page, 'Approve');
}

test('lock', async ({ page, server, capture, allowNetworkFailures }) => {
  allowNetworkFailures();
  await startShift(page, server, { query: '?healthIntervalMs=300&offlineAfterMs=4000' });
  await scanProduct(page);
  await capture('lock-avatar');

  await pressButton(page, 'Sam Rivera, lock register');
  await waitForText(page, 'Locked · 1 item in the cart');
  await capture('lock');

  await server.stop();
  await waitForText(page, 'Locked and offline');
  await capture('lock-offline');

  await pressButton(page, 'Build and hold orders');
  await capture('lock-offline-sell');
});

test('approvals', async ({ page, server, capture }) => {
  await startShift(page, server);
  await scanProduct(page);
  await pressButton(page, 'Discount/Fees');
  await tapLocator(page.getByRole('switch', { name: /Staff 25%/ }));
  await approveAsManager(page);
  await pressButton(page, 'Back');
  await scanProduct(page);
  await pressButton(page, 'Pay $16.50');
  await capture('approval-step');

  await pressButton(page, 'Ask manager');
  await capture('approval-amount');

  await pressButton(page, 'Cancel');
  await pressButton(page, 'Back');
  await openMenuItem(page, 'Cash drawer');
  await pressButton(page, 'Cash out');
  await pressDigits(page, '25000');
  await selectRadio(page, 'Supplier');
  await pressButton(page, 'Record cash out');
  await approveAsManager(page);
  await waitForText(page, 'More than the drawer should hold');
  await capture('cash-out-warning');
});

test('a closing difference', async ({ page, server, capture }) => {
  await startShift(page, server);
  await openMenuItem(page, 'Close register');
  await pressDigits(page, '7500');
  await pressButton(page, 'Continue');
  await waitForText(page, 'Off by more than $10.00');
  await capture('close-beyond-limit');

  await pressButton(page, 'Close register');
  await page.getByRole('textbox', { name: 'Note' }).fill('Gave change for $50, not $20');
  await capture('close-note');

  await pressButton(page, 'Continue');
  await capture('close-approval');

  await approveAsManager(page);
  await waitForText(page, 'Enter your PIN');
  await capture('close-sign-in');

  await signIn(page);
  await waitForText(page, 'Last $100');
  await capture('open-last-float');
});
