import type { Page } from '@playwright/test';
import { TEN_DOLLAR_PRODUCT } from '../../dev/fixtures';
import {
  launchApp,
  openMenuItem,
  pressButton,
  pressDigits,
  startShift,
  waitForText,
} from '../e2e/support/flows';
import { scanBarcode } from '../e2e/support/scanBarcode';
import { expect, test } from './support/fixtures';
import { DROPPED_RESPONSE, failRequests } from './support/serverResponses';

/** Replaces the stored carts, in the database of dev/preview/browserAdapters.ts. */
function overwriteStoredCarts(page: Page, value: string): Promise<unknown> {
  return page.evaluate(
    storedValue =>
      new Promise(resolve => {
        const request = indexedDB.open('tillway-storage');
        request.onsuccess = () => {
          const transaction = request.result.transaction('entries', 'readwrite');
          transaction.objectStore('entries').put(storedValue, 'persist:carts');
          transaction.oncomplete = () => resolve(null);
        };
      }),
    value,
  );
}

test('launch', async ({ page, capture }) => {
  // A read that never completes keeps the launch screen up.
  await page.addInitScript('IDBObjectStore.prototype.get = () => ({})');
  await launchApp(page);
  await expect(page.getByRole('progressbar', { name: 'Starting Tillway' })).toBeVisible();
  await capture('launch');
});

test('stored data that does not load', async ({ page, capture }) => {
  await launchApp(page);
  await expect(page.getByRole('button', { name: 'Pair device' })).toBeVisible();
  await overwriteStoredCarts(page, '{"current":');
  await page.reload();
  await expect(page.getByText('Saved data did not open')).toBeVisible();
  await capture('storage-corrupt');
  await pressButton(page, 'Continue without it');
  await capture('storage-discard');

  await overwriteStoredCarts(page, JSON.stringify({ _persist: JSON.stringify({ version: 99 }) }));
  await page.reload();
  await expect(page.getByText('Update Tillway')).toBeVisible();
  await capture('storage-newer-version');
});

test('a render error, then failing writes', async ({ page, server, capture }) => {
  await startShift(page, server, { query: '?camera=crash' });
  // React logs the error that the boundary catches.
  await page.evaluate('console.error = () => {}');
  await pressButton(page, 'Scan with camera');
  await expect(page.getByText('This screen stopped working')).toBeVisible();
  await capture('render-error');
  await pressButton(page, 'Back to the register');

  await page.evaluate(() => {
    IDBObjectStore.prototype.put = () => {
      throw new DOMException('The storage quota is exceeded', 'QuotaExceededError');
    };
  });
  await pressButton(page, /^Aged Cheddar/);
  await expect(page.getByText('This device cannot save')).toBeVisible();
  await capture('sell-cannot-save');
});

test('status badges', async ({ page, server, printer, allowNetworkFailures, capture }) => {
  allowNetworkFailures();
  printer.setFault('paper_out', true);
  await startShift(page, server, { query: '?healthIntervalMs=300&offlineAfterMs=600000' });
  await expect(page.getByRole('status', { name: 'Printer out of paper' })).toBeVisible();
  await capture('sell-paper-out');

  await printer.stop();
  await server.stop();
  await page.reload();
  await expect(page.getByRole('status', { name: 'Printer unreachable' })).toBeVisible();
  await expect(page.getByRole('status', { name: 'Connection: Reconnecting' })).toBeVisible();
  await scanBarcode(page, TEN_DOLLAR_PRODUCT.barcode[0]);
  await capture('sell-reconnecting');
});

test('a receipt that fails after New sale', async ({ page, server, printer, capture }) => {
  await startShift(page, server);
  await printer.stop();
  await pressButton(page, /^Aged Cheddar/);
  await pressButton(page, /^Pay /);
  await pressButton(page, 'Confirm payment');
  await pressButton(page, 'New sale');
  await waitForText(page, 'Receipt not printed');
  await capture('sell-receipt-not-printed');
});

test('a close without a response', async ({ page, server, allowNetworkFailures, capture }) => {
  allowNetworkFailures();
  await startShift(page, server, { query: '?retryWindowMs=0' });
  failRequests(server, { path: '/register-sessions/:id/close' }, DROPPED_RESPONSE);
  await openMenuItem(page, 'Close register');
  await pressDigits(page, '10000');
  await pressButton(page, 'Continue');
  await waitForText(page, 'Difference');
  await pressButton(page, 'Close register');
  await waitForText(page, 'did not answer');
  await pressButton(page, 'Back');
  await waitForText(page, 'Closing is not confirmed');
  await capture('sell-close-not-confirmed');
});
