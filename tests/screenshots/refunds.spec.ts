import type { Page } from '@playwright/test';
import { MANAGER, TEN_DOLLAR_PRODUCT } from '../../dev/fixtures';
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
import { test } from './support/fixtures';
import {
  DROPPED_REQUEST,
  DROPPED_RESPONSE,
  failRequests,
  rewriteResponses,
} from './support/serverResponses';

const QUERY = '?retryWindowMs=300';

async function approveRefund(page: Page): Promise<void> {
  await waitForText(page, 'Manager approval');
  await pressDigits(page, MANAGER.pin);
  await pressButton(page, 'Approve');
}

async function selectWholeSale(page: Page): Promise<void> {
  await openMenuItem(page, 'Recent sales');
  await pressButton(page, /^Sale 1001,/);
  await pressButton(page, 'Refund');
  await pressButton(page, 'Select all');
  await selectRadio(page, 'Damaged');
}

test('a refund from a sale', async ({ page, server, allowNetworkFailures, capture }) => {
  allowNetworkFailures();
  // Sale 1004 has four lines, and was paid by card.
  server.seedSales(4);
  await startShift(page, server, { query: QUERY });
  await openMenuItem(page, 'Recent sales');
  await pressButton(page, /^Sale 1004,/);
  await pressButton(page, 'Refund');
  await tapLocator(page.getByRole('checkbox').nth(1));
  await selectRadio(page, 'Changed mind');
  await capture('refund');

  failRequests(server, { method: 'POST', path: '/refunds' }, DROPPED_RESPONSE);
  await pressButton(page, /^Refund \$/);
  await approveRefund(page);
  await waitForText(page, 'Refund not confirmed');
  await capture('refund-not-confirmed');
  server.clearFaults();
  await pressButton(page, 'Try again');
  await waitForText(page, 'Refund slip printed');
  await capture('refund-recorded');

  await pressButton(page, 'Done');
  await openMenuItem(page, 'Recent sales');
  await waitForText(page, 'Partly refunded');
  await capture('refund-marked-sales');
  await pressButton(page, /^Sale 1004,/);
  await waitForText(page, 'REFUND #R1001');
  await capture('refund-receipt-copy');
  await pressButton(page, 'Refund');
  await pressButton(page, 'Select all');
  await pressButton(page, /^Refund \$/);
  await capture('refund-reason-missing');
});

test('a return without a receipt', async ({ page, server, printer, capture }) => {
  server.updateProduct(TEN_DOLLAR_PRODUCT.id, { price: 12_000 });
  printer.setFault('paper_out', true);
  await startShift(page, server);
  await openMenuItem(page, 'Return without receipt');
  await capture('return-empty');
  await scanBarcode(page, TEN_DOLLAR_PRODUCT.barcode[0] ?? '');
  await selectRadio(page, 'Damaged');
  await capture('return');
  await pressButton(page, /^Refund \$/);
  await approveRefund(page);
  await waitForText(page, 'More than the drawer should hold');
  await capture('return-cash-warning');
  await pressButton(page, 'Continue anyway');
  await waitForText(page, 'Refund slip not printed');
  await capture('return-not-printed');

  await pressButton(page, 'Done');
  await openMenuItem(page, 'Recent sales');
  await selectRadio(page, 'Refunds');
  await waitForText(page, '#R1001');
  await capture('refund-list');
  await pressButton(page, /^Refund R1001,/);
  await waitForText(page, 'Approved by');
  await capture('refund-slip');
});

test('a refund that is left unconfirmed', async ({
  page,
  server,
  allowNetworkFailures,
  capture,
}) => {
  allowNetworkFailures();
  await startShift(page, server, { login: MANAGER, query: QUERY });
  failRequests(server, { method: 'POST', path: '/refunds' }, DROPPED_REQUEST);
  await scanBarcode(page, TEN_DOLLAR_PRODUCT.barcode[0] ?? '');
  await openMenuItem(page, 'Return without receipt');
  await selectRadio(page, 'Damaged');
  await pressButton(page, /^Refund \$/);
  await waitForText(page, 'Refund not confirmed');
  await pressButton(page, 'Back');
  await waitForText(page, 'A refund is not confirmed');
  await capture('refund-strip');
  await openMenuItem(page, 'Close register');
  await capture('refund-blocks-closing');
  await pressButton(page, 'Go to refund');
  await pressButton(page, 'Cancel refund');
  await capture('refund-cancel');
});

test('a refund of a split sale', async ({ page, server, capture }) => {
  await startShift(page, server, { login: MANAGER });
  await scanBarcode(page, TEN_DOLLAR_PRODUCT.barcode[0] ?? '');
  await pressButton(page, /^Pay /);
  await tapLocator(page.getByRole('checkbox', { name: 'Split' }));
  await selectRadio(page, 'Card');
  await pressDigits(page, '500');
  await pressButton(page, /^Add \$5/);
  await waitForText(page, /^Remaining/);
  await pressButton(page, 'Back');
  await openMenuItem(page, 'Return without receipt');
  await capture('return-cart-has-payment');

  await pressButton(page, 'Back to selling');
  await pressButton(page, /^Pay/);
  await pressButton(page, 'Confirm payment');
  await pressButton(page, 'New sale');
  await selectWholeSale(page);
  await capture('refund-split');
  await pressButton(page, /^Refund \$/);
  await waitForText(page, 'Refund slip printed');
  await capture('refund-split-recorded');

  await pressButton(page, 'Done');
  await openMenuItem(page, 'Close register');
  await pressDigits(page, '10000');
  await pressButton(page, 'Continue');
  await waitForText(page, 'Difference');
  await capture('refund-closing-count');
});

test('a sale that another register refunds meanwhile', async ({
  page,
  browser,
  baseURL,
  server,
  capture,
}) => {
  server.seedSales(1);
  await startShift(page, server, { login: MANAGER });
  await selectWholeSale(page);
  const otherPage = await browser.newPage({ baseURL });
  await startShift(otherPage, server, { login: MANAGER });
  await selectWholeSale(otherPage);
  await pressButton(otherPage, /^Refund \$/);
  await waitForText(otherPage, 'Refund recorded');
  await otherPage.close();
  server.cutEventStreams();
  await waitForText(page, 'This sale has a new refund');
  await capture('refund-conflict');
});

test('a sale without stored line amounts', async ({ page, server, capture }) => {
  server.seedSales(1);
  await rewriteResponses(page, server, body => body.replaceAll('"net":', '"omitted":'));
  await startShift(page, server);
  await openMenuItem(page, 'Recent sales');
  await pressButton(page, /^Sale 1001,/);
  await pressButton(page, 'Refund');
  await waitForText(page, 'This sale cannot be refunded here');
  await capture('refund-unavailable');
});
