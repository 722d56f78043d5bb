import type { Page } from '@playwright/test';
import { CASHIER, getProductByName, TEN_DOLLAR_PRODUCT, UNKNOWN_BARCODE } from '../../dev/fixtures';
import { hasCartPane } from '../e2e/support/devices';
import {
  getSearchField,
  launchApp,
  pressButton,
  pressDigits,
  selectRadio,
  startShift,
} from '../e2e/support/flows';
import { scanBarcode, scanProducts } from '../e2e/support/scanBarcode';
import { expect, test } from './support/fixtures';
import { failRequests } from './support/serverResponses';
import { startShiftInPage } from './support/startShiftInPage';

const LONG_NAME_PRODUCT = {
  ...TEN_DOLLAR_PRODUCT,
  id: 'long-name',
  sku: 'LONG-1',
  barcode: ['LONG-BARCODE'],
  name: 'A hand-finished walnut dining table with twelve chairs '.repeat(9),
  category: 'Antique and hand-finished furniture '.repeat(3),
  price: 89_999_999,
  stockQty: 0,
};

async function showCart(page: Page): Promise<void> {
  if (!hasCartPane(page)) {
    await pressButton(page, /^Cart, /);
  }
}

test('Sell, the menu and the cart', async ({ page, server, capture }) => {
  await startShift(page, server);
  await expect(page.getByRole('button', { name: /^Aged Cheddar/ })).toBeVisible();
  await capture('sell-empty-cart');
  await scanProducts(page, ['Sourdough Loaf', 'Aged Cheddar 8 oz', 'Whole Milk 1 gal']);
  await scanProducts(page, ['Whole Milk 1 gal', 'Baby Spinach 5 oz', 'Lemon Dish Soap']);
  await capture('sell');
  await scanProducts(page, ['Birthday Card']);
  await capture('sell-shared-barcode');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Menu');
  await capture('sell-menu');
  await pressButton(page, 'Close menu');
  await getSearchField(page).fill('milk');
  await capture('sell-search');
  await getSearchField(page).fill('xyzzy');
  await capture('sell-no-results');
  await pressButton(page, 'Clear search');

  await pressButton(page, 'Customer');
  await page.getByRole('searchbox').fill('Maya');
  await pressButton(page, /Maya Okafor/);
  await pressButton(page, 'Back');
  await showCart(page);
  await capture('cart');
  await pressButton(page, /^Quantity of Lemon Dish Soap/);
  await pressDigits(page, '1234');
  await capture('cart-quantity');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Decrease Lemon Dish Soap');
  await capture('cart-undo');

  await pressButton(page, 'Clear');
  await capture('cart-clear');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Hold');
  await page.getByRole('textbox', { name: 'Label (optional)' }).fill('Table 4');
  await capture('cart-hold');
  await pressButton(page, 'Hold order');
  await capture('sell-held');
  await showCart(page);
  await capture('cart-empty');
});

test.describe(() => {
  test.use({ serverOptions: { extraProducts: [LONG_NAME_PRODUCT] } });

  test('notices, long names and offline', async ({
    page,
    server,
    allowNetworkFailures,
    capture,
  }) => {
    await startShift(page, server, { query: '?offlineAfterMs=3000&healthIntervalMs=300' });
    await selectRadio(page, 'All');
    await expect(page.getByRole('button', { name: /^A hand-finished/ })).toBeVisible();
    await scanProducts(page, ['Whole Milk 1 gal']);
    await scanBarcode(page, 'LONG-BARCODE');
    await scanBarcode(page, UNKNOWN_BARCODE);
    await capture('sell-unknown-barcode');
    await scanProducts(page, ['Whole Milk 1 gal']);
    server.updateProduct(getProductByName('Whole Milk 1 gal').id, { price: 449 });
    server.updateProduct(LONG_NAME_PRODUCT.id, { taxRate: 0.05, active: false });
    await expect(page.getByRole('button', { name: 'Prices changed, 2' })).toBeVisible();
    await capture('sell-price-change');
    await pressButton(page, 'Prices changed, 2');
    await capture('price-changes');
    await pressButton(page, 'Keep all');
    allowNetworkFailures();
    await server.stop();
    await expect(page.getByText(/^Offline since/)).toBeVisible();
    await capture('sell-offline');
    await showCart(page);
    await capture('cart-offline-long');
  });
});

test.describe(() => {
  test.use({ serverOptions: { products: [] } });

  test('a catalog without products', async ({ page, server, allowNetworkFailures, capture }) => {
    allowNetworkFailures();
    const fault = {
      type: 'reject',
      status: 403,
      code: 'busy',
      message: 'The server is being updated.',
    };
    failRequests(server, { path: '/catalog' }, fault);
    await startShiftInPage(page, server, CASHIER);
    await expect(page.getByText('The catalog did not load')).toBeVisible();
    await capture('sell-catalog-failed');
    server.clearFaults();
    server.addFault({ path: '/catalog', fault: { type: 'delay', delayMs: 4_000 } });
    await page.reload();
    await expect(page.getByRole('progressbar', { name: 'Loading the catalog' })).toBeVisible();
    await capture('sell-catalog-loading');
    await expect(page.getByText('No products yet')).toBeVisible({ timeout: 15_000 });
    await capture('sell-catalog-empty');
  });
});

test('the camera scanner', async ({ page, server, capture }) => {
  await startShift(page, server);
  await pressButton(page, 'Scan with camera');
  await pressButton(page, 'Sample barcode: Dish soap');
  await capture('scanner');
  await pressButton(page, 'Sample barcode: Unknown');
  await capture('scanner-unknown-barcode');

  for (const camera of ['denied', 'none', 'error']) {
    await launchApp(page, `?camera=${camera}`);
    await pressButton(page, 'Scan with camera');
    await expect(page.getByRole('button', { name: 'Back' })).toBeVisible();
    await capture(`scanner-${camera}`);
  }
});
