import type { Page } from '@playwright/test';
import { MANAGER, TEN_DOLLAR_PRODUCT } from '../../dev/fixtures';
import {
  getButton,
  openMenuItem,
  pressButton,
  selectRadio,
  startShift,
  waitForText,
} from '../e2e/support/flows';
import { scanBarcode } from '../e2e/support/scanBarcode';
import { expect, test } from './support/fixtures';

async function sellForCash(page: Page): Promise<void> {
  await expect(page.getByLabel('Barcode scanner input')).toBeFocused();
  await scanBarcode(page, TEN_DOLLAR_PRODUCT.sku);
  await pressButton(page, 'Pay $11.00');
  await pressButton(page, 'Confirm payment');
}

test('printer settings and receipts on request', async ({ page, server, capture }) => {
  await startShift(page, server, { login: MANAGER });
  await openMenuItem(page, 'Settings');
  await waitForText(page, 'Receipt printer');
  await capture('settings-printer');

  await pressButton(page, 'Test print');
  await waitForText(page, 'Test page printed');
  await getButton(page, 'Remove printer').scrollIntoViewIfNeeded();
  await capture('settings-test-printed');

  await pressButton(page, 'Remove printer');
  await capture('settings-remove-printer');

  await pressButton(page, 'Cancel');
  await selectRadio(page, 'On request');
  await pressButton(page, 'Save');
  await waitForText(page, 'Settings saved');
  await capture('settings-on-request');

  await pressButton(page, 'Back');
  await sellForCash(page);
  await expect(getButton(page, 'Print receipt')).toBeEnabled();
  await capture('receipt-done-on-request');
});

test('receipts that the printer does not confirm', async ({ page, server, printer, capture }) => {
  await startShift(page, server);
  printer.setFault('ignores_completion', true);
  printer.setFault('runs_out_mid_job', true);
  await sellForCash(page);
  await waitForText(page, 'Receipt not confirmed');
  await capture('receipt-done-not-confirmed');

  printer.setFault('paper_out', false);
  await pressButton(page, 'New sale');
  await sellForCash(page);
  await waitForText(page, 'Receipt sent to the printer');
  await capture('receipt-done-sent');
});

test('Open drawer beside a count', async ({ page, server, capture }) => {
  await startShift(page, server);
  await openMenuItem(page, 'Close register');
  await expect(getButton(page, 'Open drawer')).toBeVisible();
  await capture('count-open-drawer');

  await pressButton(page, 'Count notes and coins');
  await capture('count-open-drawer-denominations');
});
