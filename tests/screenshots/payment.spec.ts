import type { Page } from '@playwright/test';
import {
  CUSTOMER_WITH_140_POINTS,
  getProductByName,
  PRODUCTS,
  TEN_DOLLAR_PRODUCT,
} from '../../dev/fixtures';
import type { FakeServer } from '../../dev/server/fakeServer';
import {
  pressButton,
  pressDigits,
  selectRadio,
  startShift,
  waitForText,
} from '../e2e/support/flows';
import { scanBarcode } from '../e2e/support/scanBarcode';
import { tapLocator } from '../e2e/support/taps';
import { expect, test } from './support/fixtures';
import { DROPPED_REQUEST, failRequests } from './support/serverResponses';

const QUERY = '?retryWindowMs=300&healthIntervalMs=300';
const SALES_ROUTE = { method: 'POST', path: '/sales' };

async function openPayment(page: Page, barcodes: string[]): Promise<void> {
  for (const barcode of barcodes) {
    await scanBarcode(page, barcode);
  }
  await pressButton(page, 'Customer');
  await page.getByRole('searchbox', { name: /phone/i }).fill('Maya');
  await tapLocator(page.getByRole('button', { name: /Maya/ }).first());
  await pressButton(page, 'Back');
  await pressButton(page, /^Pay /);
}

function rejectNextSale(server: FakeServer, code: string, message: string): void {
  server.addFault({ ...SALES_ROUTE, fault: { type: 'reject', status: 409, code, message } });
}

test('payment and receipt', async ({ page, server, printer, capture, allowNetworkFailures }) => {
  allowNetworkFailures();
  await startShift(page, server, { query: QUERY });
  await openPayment(
    page,
    PRODUCTS.slice(0, 6).flatMap(product => product.barcode.slice(0, 1)),
  );
  await tapLocator(page.getByRole('radio', { name: /^\$/ }).nth(1));
  await capture('payment-cash');

  await selectRadio(page, 'Card');
  await page.getByRole('textbox', { name: 'Reference (optional)' }).fill('004417');
  await capture('payment-card');

  await pressButton(page, 'Change amount');
  await pressDigits(page, '1000');
  await pressButton(page, 'Add $10.00 card payment');
  await capture('payment-split-cash');
  await pressButton(page, 'Back');
  await capture('sell-part-paid');
  await pressButton(page, /^Pay /);
  await selectRadio(page, 'Card');
  await pressDigits(page, '200');
  await capture('payment-split-card');
  await pressButton(page, 'Add $2.00 card payment');
  await pressDigits(page, '100');
  await pressButton(page, 'Add $1.00 cash payment');
  await capture('payment-split-list');
  if (test.info().project.name !== 'tablet-portrait') {
    await pressButton(page, /^Show \d/);
    await capture('payment-split-dialog');
  }
  await pressButton(page, 'Remove $2.00 card payment');
  await capture('payment-remove-card');
  await pressButton(page, 'Remove payment');

  rejectNextSale(server, 'out_of_stock', 'Sourdough Loaf is out of stock.');
  await tapLocator(page.getByRole('radio', { name: /^\$/ }).first());
  await pressButton(page, 'Confirm payment');
  await waitForText(page, 'Sale not recorded');
  await capture('payment-rejected');

  failRequests(server, SALES_ROUTE, DROPPED_REQUEST);
  await pressButton(page, 'Confirm payment');
  await waitForText(page, 'Payment not confirmed');
  await capture('payment-not-confirmed');
  await pressButton(page, 'Cancel sale');
  await capture('payment-cancel-sale');
  await pressButton(page, 'Keep sale');

  server.clearFaults();
  await printer.stop();
  await pressButton(page, 'Try again');
  await waitForText(page, 'Receipt not printed');
  await capture('receipt-done-not-printed');
  await printer.start();
  await pressButton(page, 'Reprint');
  await waitForText(page, 'Receipt printed');
  await capture('receipt-done');
});

test('payment limits', async ({ page, server, capture, allowNetworkFailures }) => {
  allowNetworkFailures();
  const name = 'Hand-stitched canvas tote with leather handles '.repeat(11).slice(0, 500);
  server.updateProduct(TEN_DOLLAR_PRODUCT.id, { name, price: 99_999_999, taxRate: 0 });
  server.updateCustomer(CUSTOMER_WITH_140_POINTS.id, { name: `Maya ${'Okafor-'.repeat(12)}Reyes` });
  await startShift(page, server, { query: `${QUERY}&offlineAfterMs=4000` });
  await openPayment(page, TEN_DOLLAR_PRODUCT.barcode.slice(0, 1));
  await pressDigits(page, '5');
  await capture('payment-large-amount');

  await selectRadio(page, 'Exact');
  await server.stop();
  await expect(page.getByRole('button', { name: 'Confirm payment' })).toBeDisabled();
  await capture('payment-offline');

  await server.start();
  rejectNextSale(server, 'cart_already_sold', 'This order was already paid.');
  await pressButton(page, 'Confirm payment');
  await waitForText(page, 'Already paid on another register');
  await capture('payment-already-sold');

  await pressButton(page, 'New sale');
  await openPayment(page, TEN_DOLLAR_PRODUCT.barcode.slice(0, 1));
  await pressButton(page, 'Confirm payment');
  await waitForText(page, 'Receipt printed');
  await capture('receipt-done-large-amount');
});

test('payment with a changing total', async ({ page, server, capture }) => {
  await startShift(page, server, { query: QUERY });
  await openPayment(page, TEN_DOLLAR_PRODUCT.barcode.slice(0, 1));
  await selectRadio(page, 'Card');
  await pressButton(page, 'Change amount');
  await pressDigits(page, '500');
  await pressButton(page, 'Add $5.00 card payment');
  await pressButton(page, /Redeem/);
  await pressButton(page, 'Redeem $10 off');
  await pressButton(page, 'Done');
  await capture('payment-card-over-total');

  await pressButton(page, 'Remove $5.00 card payment');
  await pressButton(page, 'Remove payment');
  await capture('payment-zero-total');

  server.deleteReward('reward-10');
  await waitForText(page, 'The total changed');
  await capture('payment-total-changed');
});

test('payment with money at risk', async ({ page, server, capture, allowNetworkFailures }) => {
  allowNetworkFailures();
  await startShift(page, server, { query: '?healthIntervalMs=300&offlineAfterMs=4000' });
  await openPayment(page, TEN_DOLLAR_PRODUCT.barcode.slice(0, 1));
  await pressDigits(page, '50000');
  await pressButton(page, 'Confirm payment');
  await capture('payment-large-change');
  await pressButton(page, 'Fix amount');

  await selectRadio(page, 'Card');
  await server.stop();
  await waitForText(page, 'Do not charge the card now');
  await capture('payment-card-offline');
  await pressButton(page, 'Back');
  await capture('payment-keep-charge');
  await pressButton(page, 'Keep payment');
  await capture('sell-paid');

  await server.start();
  server.addFault({ ...SALES_ROUTE, fault: { type: 'delay', delayMs: 4_500 } });
  await pressButton(page, /^Finish sale/);
  await pressButton(page, 'Confirm payment');
  await waitForText(page, 'Waiting for the store server');
  await capture('payment-slow');
});

test('payment with a reward', async ({ page, server, capture }) => {
  await startShift(page, server, { query: QUERY });
  await openPayment(page, getProductByName('Hass Avocado').barcode.slice(0, 1));
  await pressButton(page, /Redeem/);
  await pressButton(page, 'Redeem $10 off');
  await pressButton(page, 'Done');
  await capture('payment-unused-reward');
  await pressButton(page, 'Confirm payment');
  await waitForText(page, 'Receipt printed');
  await capture('receipt-done-reward');
});
