import type { Page } from '@playwright/test';
import { expect, test } from './support/fixtures';
import { getButton, pressButton, pressDigits } from './support/flows';
import { generateWidgets, startShiftWithCart } from './support/longCart';

const products = generateWidgets(80);

test.use({ viewport: { width: 1180, height: 820 }, serverOptions: { products } });

/** Includes the lines of covered screens. */
function countMountedLines(page: Page): Promise<number> {
  return page.getByLabel(/^Quantity of/).count();
}

test.beforeEach(async ({ page, server }) => {
  await startShiftWithCart(page, server, products);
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
