import { getSearchField, pressButton, startShift } from '../e2e/support/flows';
import { expect, test } from './support/fixtures';

test('nearest matches and the selected category', async ({ page, server, capture }) => {
  await startShift(page, server);
  await page.getByRole('radio', { name: 'Snacks' }).click();
  await getSearchField(page).fill('choclate');
  await expect(page.getByText('Nearest matches')).toBeVisible();
  await capture('search-nearest');
  await getSearchField(page).fill('');
  await expect(page.getByRole('radio', { name: 'Snacks' })).toBeInViewport({ ratio: 1 });
  await capture('search-selected-category');
});

test('a camera that another app uses', async ({ page, server, capture }) => {
  await startShift(page, server, { query: '?camera=busy' });
  await pressButton(page, 'Scan with camera');
  await expect(page.getByText('Another app is using the camera')).toBeVisible();
  await capture('scanner-busy');
});
