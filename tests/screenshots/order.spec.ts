import type { Page } from '@playwright/test';
import {
  CUSTOMERS,
  LOYALTY_REWARDS,
  PRICING_RULES,
  TEN_DOLLAR_PRODUCT,
  TEN_PERCENT_RULE,
} from '../../dev/fixtures';
import { launchApp, pressButton, pressDigits, startShift, waitForText } from '../e2e/support/flows';
import { scanProducts } from '../e2e/support/scanBarcode';
import { tapLocator } from '../e2e/support/taps';
import { expect, test } from './support/fixtures';
import { DELAY, DROPPED_REQUEST, failRequests, SERVER_ERROR } from './support/serverResponses';

const QUERY = '?offlineAfterMs=3000&healthIntervalMs=300';
const LONG_NAME = 'Maximiliana Wolfeschlegelsteinhausen-Bergerdorff '.repeat(10).trim();
const PRODUCT_NAMES = [
  'Cold Brew Coffee 12 oz',
  'Cold Brew Coffee 12 oz',
  'Sourdough Loaf',
  'Hass Avocado',
];

async function holdOrder(page: Page, label: string, names: string[]): Promise<void> {
  await scanProducts(page, names);
  await pressButton(page, 'Hold');
  await page.getByRole('textbox', { name: /^Label/ }).fill(label);
  await pressButton(page, 'Hold order');
  await expect(page.getByRole('button', { name: 'Pay $0.00' })).toBeVisible();
}

function searchCustomers(page: Page, text: string): Promise<void> {
  return page.getByRole('searchbox', { name: 'Name, phone or card number' }).fill(text);
}

test('customer and discounts', async ({ page, server, allowNetworkFailures, capture }) => {
  allowNetworkFailures();
  await startShift(page, server, { query: QUERY });
  await scanProducts(page, PRODUCT_NAMES);

  await pressButton(page, /^Customer/);
  await capture('customer-empty');
  server.addFault({ path: '/customers', fault: DELAY });
  await searchCustomers(page, 'zed');
  await capture('customer-loading');
  await waitForText(page, 'No customer found');
  await capture('customer-no-results');
  failRequests(server, { method: 'GET', path: '/customers' }, SERVER_ERROR);
  await searchCustomers(page, 'luis');
  await waitForText(page, 'Customers did not load');
  await capture('customer-error');
  server.clearFaults();
  await searchCustomers(page, 'ma');
  await waitForText(page, 'Ana Machado');
  await capture('customer-results');
  await pressButton(page, /^Maya Okafor/);
  await capture('customer-attached');
  await pressButton(page, 'Redeem $5 off');
  await capture('customer-redeemed');
  await pressButton(page, 'Back');

  await pressButton(page, /^Discount\/Fees/);
  await tapLocator(page.getByRole('switch', { name: 'Member 10%' }));
  await capture('discounts');
  await tapLocator(page.getByRole('switch', { name: 'Staff 25%' }));
  await pressDigits(page, '0000');
  await pressButton(page, 'Approve');
  await waitForText(page, /^Wrong PIN/);
  await capture('discounts-wrong-pin');
  await pressButton(page, 'Cancel');
  server.updateRule(TEN_PERCENT_RULE.id, { active: false });
  await waitForText(page, /no longer offered/);
  await capture('discounts-withdrawn');
  PRICING_RULES.forEach(({ id }) => server.updateRule(id, { active: false }));
  await waitForText(page, 'No discounts or fees');
  await capture('discounts-empty');
  PRICING_RULES.forEach(({ id, active }) => server.updateRule(id, { active }));
  await waitForText(page, 'Service fee');
  await server.stop();
  await waitForText(page, 'Needs the store server');
  await capture('discounts-offline');

  await page.reload();
  await pressButton(page, /^Customer/);
  await waitForText(page, /^Points will load/);
  await capture('customer-offline');
});

test('held orders', async ({ page, server, allowNetworkFailures, capture }) => {
  allowNetworkFailures();
  await startShift(page, server, { query: QUERY });
  await pressButton(page, /^Held Orders/);
  await waitForText(page, 'No held orders');
  await capture('held-orders-empty');
  await pressButton(page, 'Back to selling');

  await holdOrder(page, 'Phone order', ['Whole Milk 1 gal', TEN_DOLLAR_PRODUCT.name]);
  await holdOrder(page, 'Table 4', PRODUCT_NAMES);
  await expect.poll(() => server.listHeldCarts().length).toBe(2);
  const fault = { type: 'reject', status: 429, code: 'busy', message: 'Busy.' } as const;
  const uploadRoute = { method: 'PUT', path: '/held-carts/:id' } as const;
  const listRoute = { method: 'GET', path: '/held-carts' } as const;
  failRequests(server, uploadRoute, fault);
  await holdOrder(page, 'Back for wallet (changed copy)', ['Dark Chocolate 70%']);
  await scanProducts(page, PRODUCT_NAMES);
  await pressButton(page, /^Held Orders/);
  await capture('held-orders');
  await pressButton(page, /^Recall Table 4/);
  await capture('held-orders-recall');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Delete Table 4');
  await capture('held-orders-delete');
  await pressButton(page, 'Cancel');
  await server.stop();
  await waitForText(page, 'Needs the server');
  await capture('held-orders-offline');

  failRequests(server, listRoute, { type: 'delay', delayMs: 60_000 });
  await server.start();
  await launchApp(page, '?requestTimeoutMs=60000');
  await pressButton(page, /^Held Orders/);
  await capture('held-orders-loading');

  server.clearFaults();
  failRequests(server, uploadRoute, fault);
  failRequests(server, listRoute, SERVER_ERROR);
  await page.reload();
  await pressButton(page, /^Held Orders/);
  await waitForText(page, 'Other held orders did not load');
  await capture('held-orders-error');
});

test('redeeming on Payment, and orders set aside', async ({
  page,
  server,
  allowNetworkFailures,
  capture,
}) => {
  allowNetworkFailures();
  await startShift(page, server, { query: '?retryWindowMs=0' });
  await scanProducts(page, ['Sourdough Loaf']);
  await pressButton(page, 'Customer');
  await searchCustomers(page, 'maya');
  await pressButton(page, /^Maya Okafor/);
  await pressButton(page, 'Back');
  await pressButton(page, /^Pay/);
  await pressButton(page, /Redeem/);
  await pressButton(page, 'Redeem $5 off');
  await capture('customer-redeem-dialog');
  await pressButton(page, 'Done');
  failRequests(server, { path: '/sales' }, DROPPED_REQUEST);
  await pressButton(page, /^Confirm payment/);
  await pressButton(page, 'Set aside');
  await pressButton(page, /^Held Orders/);
  await capture('held-orders-set-aside');
});

test.describe('long names and large amounts', () => {
  test.use({
    serverOptions: {
      products: [{ ...TEN_DOLLAR_PRODUCT, name: LONG_NAME, price: 99_999_999, taxRate: 0 }],
      customers: [{ ...CUSTOMERS[0], name: LONG_NAME, loyaltyPoints: 1_234_567 }],
      rewards: [...LOYALTY_REWARDS, { id: 'long', name: LONG_NAME, pointsCost: 9e6, value: 1 }],
      rules: [{ ...TEN_PERCENT_RULE, name: LONG_NAME }],
    },
  });

  test('order screens', async ({ page, server, capture }) => {
    await startShift(page, server);
    await scanProducts(page, [TEN_DOLLAR_PRODUCT.name]);
    await pressButton(page, /^Customer/);
    await searchCustomers(page, 'max');
    await waitForText(page, /^1,234,567/);
    await capture('customer-results-long');
    await pressButton(page, /1,234,567 points$/);
    await capture('customer-attached-long');
    await pressButton(page, 'Back');
    await pressButton(page, /^Discount\/Fees/);
    await tapLocator(page.getByRole('switch'));
    await capture('discounts-long');
    await pressButton(page, 'Back');
    await holdOrder(page, '', []);
    await pressButton(page, /^Held Orders/);
    await waitForText(page, '$899,999.99');
    await capture('held-orders-long');
  });
});
