import type { Page } from '@playwright/test';
import { TEN_DOLLAR_PRODUCT } from '../../dev/fixtures';
import { expect, test } from './support/fixtures';
import { getButton, pressButton, pressDigits, startShift } from './support/flows';
import { scanBarcode } from './support/scanBarcode';

const products = Array.from({ length: 80 }, (_, index) => ({
  ...TEN_DOLLAR_PRODUCT,
  id: `widget-${index}`,
  sku: `W${100 + index}`,
  barcode: [],
  name: `Widget ${100 + index}`,
}));

test.use({ viewport: { width: 1180, height: 820 }, serverOptions: { products } });

/** Includes the lines of covered screens. */
function countMountedLines(page: Page): Promise<number> {
  return page.getByLabel(/^Quantity of/).count();
}

test.beforeEach(async ({ page, server }) => {
  await startShift(page, server);
  await expect(getButton(page, /^Widget 100/)).toBeVisible();
  for (const { sku } of products) {
    await scanBarcode(page, sku);
  }
  await expect(getButton(page, 'Quantity of Widget 179, 1')).toBeInViewport();
});

test('a long cart mounts few lines while Payment covers it', async ({ page }) => {
  await pressButton(page, 'Pay $880.00');
  await pressDigits(page, '90000');

  expect(await countMountedLines(page)).toBeLessThan(30);
});

test('a long cart shows its last line again after Payment', async ({ page }) => {
  await pressButton(page, 'Pay $880.00');

  await pressButton(page, 'Back');

  await expect(getButton(page, 'Quantity of Widget 179, 1')).toBeInViewport();
});
