import { expect, test } from './support/fixtures';
import { getSearchField, startShift } from './support/flows';

test.beforeEach(async ({ page, server }) => {
  await page.setViewportSize({ width: 360, height: 640 });
  await startShift(page, server);
});

test('the selected chip stays in view when its row scrolls', async ({ page }) => {
  await page.getByRole('radio', { name: 'Bakery' }).click();

  await page.getByRole('radio', { name: 'Snacks' }).scrollIntoViewIfNeeded();

  await expect(page.getByRole('radio', { name: 'All', exact: true })).not.toBeInViewport();
  await expect(page.getByRole('radio', { name: 'Bakery' })).toBeInViewport({ ratio: 1 });
});

test('the selected chip is in view after a search', async ({ page }) => {
  await page.getByRole('radio', { name: 'Snacks' }).click();
  await getSearchField(page).fill('milk');
  await expect(page.getByRole('radio', { name: 'Snacks' })).toBeHidden();

  await getSearchField(page).fill('');

  await expect(page.getByRole('radio', { name: 'Snacks' })).toBeInViewport({ ratio: 1 });
});
