import type { Page } from '@playwright/test';
import { CUSTOMERS, MANAGER, TEN_DOLLAR_PRODUCT } from '../../dev/fixtures';
import {
  openMenuItem,
  pressButton,
  pressDigits,
  selectRadio,
  startShift,
  waitForText,
} from '../e2e/support/flows';
import { scanBarcode } from '../e2e/support/scanBarcode';
import { expect, test } from './support/fixtures';
import {
  DELAY,
  DROPPED_RESPONSE,
  failRequests,
  lengthenStaffNames,
  LONG_NAME,
  REJECTION,
  rewriteResponses,
} from './support/serverResponses';
import { startShiftInPage } from './support/startShiftInPage';

const QUERY = '?retryWindowMs=300&healthIntervalMs=500&offlineAfterMs=3000';
const LONG_TEXT = 'Refund to the neighboring bakery for the shared window cleaning in December';

async function sellToteBag(page: Page): Promise<void> {
  await scanBarcode(page, TEN_DOLLAR_PRODUCT.barcode[0] ?? '');
  await pressButton(page, /^Pay \$[1-9]/);
  await pressButton(page, 'Confirm payment');
  await pressButton(page, 'New sale');
}

test('recent sales', async ({ page, server, printer, allowNetworkFailures, capture }) => {
  allowNetworkFailures();
  server.updateProduct(TEN_DOLLAR_PRODUCT.id, { name: LONG_TEXT, price: 90_000_000 });
  await startShift(page, server, { query: QUERY });
  server.addFault({ method: 'GET', path: '/sales', fault: DELAY });
  await openMenuItem(page, 'Recent sales');
  await capture('recent-sales-loading');
  await waitForText(page, 'No sales yet');
  await capture('recent-sales-empty');
  await pressButton(page, 'Back to selling');

  server.seedSales(5_000);
  printer.setFault('paper_out', true);
  await sellToteBag(page);
  await openMenuItem(page, 'Recent sales');
  await waitForText(page, '#6001');
  await capture('recent-sales');
  await page.getByRole('searchbox').fill('77777');
  await waitForText(page, 'No sale matches');
  await capture('recent-sales-no-match');
  failRequests(server, { method: 'GET', path: '/sales' }, REJECTION);
  await page.getByRole('searchbox').fill('600');
  await waitForText(page, REJECTION.message);
  await capture('recent-sales-error');
  server.clearFaults();
  await pressButton(page, 'Clear search');
  await waitForText(page, '#5999');

  server.addFault({ path: '/sales/:id', fault: DELAY });
  await pressButton(page, /^Sale 5999,/);
  await capture('sale-loading');
  await waitForText(page, 'Print copy');
  await capture('sale');
  await scanBarcode(page, '6001');
  await pressButton(page, 'Print receipt');
  await waitForText(page, 'Receipt not printed');
  await capture('sale-not-printed');
});

test('a sale that does not load', async ({ page, server, allowNetworkFailures, capture }) => {
  allowNetworkFailures();
  server.seedSales(3);
  await startShift(page, server, { query: QUERY });
  failRequests(server, { path: '/sales/:id' }, REJECTION);
  await openMenuItem(page, 'Recent sales');
  await pressButton(page, /^Sale 1002,/);
  await waitForText(page, REJECTION.message);
  await capture('sale-error');
  await server.stop();
  await waitForText(page, 'The register is offline');
  await capture('sale-offline');
});

test('older sales that do not load', async ({ page, server, allowNetworkFailures, capture }) => {
  allowNetworkFailures();
  server.seedSales(60);
  await startShift(page, server, { query: QUERY });
  await openMenuItem(page, 'Recent sales');
  await waitForText(page, '#1060');
  failRequests(server, { method: 'GET', path: '/sales' }, REJECTION);
  const button = page.getByRole('button', { name: 'Show older sales' });
  await expect(async () => {
    await button.scrollIntoViewIfNeeded();
    await expect(page.getByText(REJECTION.message)).toBeInViewport({ timeout: 500 });
    await expect(button).toBeInViewport({ ratio: 1, timeout: 500 });
  }).toPass();
  // Scrolls on to the list's bottom padding, which clears the home bar.
  await button.hover();
  await page.mouse.wheel(0, 200);
  await capture('recent-sales-older-error');
});

test('recent sales offline', async ({ page, server, allowNetworkFailures, capture }) => {
  allowNetworkFailures();
  await startShift(page, server, { query: QUERY });
  await server.stop();
  await openMenuItem(page, 'Recent sales');
  await waitForText(page, 'The register is offline');
  await capture('recent-sales-offline');
  await pressButton(page, 'Back');
  await openMenuItem(page, 'Cash drawer');
  await waitForText(page, 'The register is offline');
  await capture('cash-drawer-offline');
});

test('cash drawer and shift report', async ({ page, server, allowNetworkFailures, capture }) => {
  allowNetworkFailures();
  await startShift(page, server, { query: QUERY });
  await sellToteBag(page);
  server.addFault({ method: 'GET', path: /cash-movements$/, fault: DELAY });
  await openMenuItem(page, 'Cash drawer');
  await capture('cash-drawer-loading');
  await waitForText(page, 'No cash movements yet');
  await capture('cash-drawer-empty');

  await pressButton(page, 'Cash in');
  await pressButton(page, 'Record cash in');
  await capture('cash-in-invalid');
  await pressDigits(page, '99999999');
  await selectRadio(page, 'From safe');
  await capture('cash-in');
  await pressButton(page, 'Back');
  await capture('cash-in-discard');
  await pressButton(page, 'Keep editing');
  failRequests(server, { method: 'PUT' }, DROPPED_RESPONSE);
  await pressButton(page, 'Record cash in');
  await waitForText(page, 'Cash in not confirmed');
  await capture('cash-drawer-not-confirmed');
  server.clearFaults();
  await pressButton(page, 'Try again');
  await waitForText(page, '1 movement');

  await pressButton(page, 'Open drawer');
  await page.getByRole('textbox', { name: 'Reason' }).fill(LONG_TEXT);
  await capture('open-drawer');
  await pressButton(page, 'Open the drawer');
  await waitForText(page, 'Manager approval');
  await pressDigits(page, MANAGER.pin);
  await pressButton(page, 'Approve');
  await waitForText(page, '2 movements');
  await capture('cash-drawer');
  await pressButton(page, 'Back');

  server.addFault({ path: '/register-sessions/:id/report', fault: DELAY });
  await openMenuItem(page, 'Shift report');
  await pressDigits(page, MANAGER.pin);
  await pressButton(page, 'Approve');
  await capture('shift-report-loading');
  await waitForText(page, 'Print report');
  await capture('shift-report');
  await page.getByText('Approved by').scrollIntoViewIfNeeded();
  await capture('shift-report-end');
  await pressButton(page, 'Back');

  failRequests(server, { path: '/register-sessions/:id/report' }, REJECTION);
  await openMenuItem(page, 'Shift report');
  await pressDigits(page, MANAGER.pin);
  await pressButton(page, 'Approve');
  await waitForText(page, REJECTION.message);
  await capture('shift-report-error');
  await server.stop();
  await waitForText(page, 'The register is offline');
  await capture('shift-report-offline');
});

test('a shift with no sales', async ({ page, server, allowNetworkFailures, capture }) => {
  allowNetworkFailures();
  await startShift(page, server, { login: MANAGER });
  await openMenuItem(page, 'Shift report');
  await waitForText(page, 'Print report');
  await capture('shift-report-empty');
  await pressButton(page, 'Back');

  failRequests(server, { method: 'GET', path: /cash-movements$/ }, REJECTION);
  await openMenuItem(page, 'Cash drawer');
  await waitForText(page, REJECTION.message);
  await capture('cash-drawer-error');
});

test('long names and large amounts', async ({ page, server, capture }) => {
  server.updateProduct(TEN_DOLLAR_PRODUCT.id, { price: 99_999_999, taxRate: 0 });
  CUSTOMERS.forEach(({ id }) => server.updateCustomer(id, { name: LONG_NAME }));
  server.seedSales(12);
  await rewriteResponses(page, server, lengthenStaffNames);
  await startShiftInPage(page, server, MANAGER);
  await sellToteBag(page);
  await openMenuItem(page, 'Recent sales');
  await waitForText(page, '#1013');
  await capture('recent-sales-long');
  await pressButton(page, 'Back');

  await openMenuItem(page, 'Shift report');
  await waitForText(page, 'Print report');
  await capture('shift-report-long');
  await page.unrouteAll({ behavior: 'wait' });
});
