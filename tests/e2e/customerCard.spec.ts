import { expect, test } from './support/fixtures';
import { pressButton, startShift } from './support/flows';
import { scanBarcode } from './support/scanBarcode';

/** Slower than a scanner, so that the keys are a search. */
const TYPED_KEY_INTERVAL_MS = 150;

test('a card scan is not appended to a failed search', async ({ page, server }) => {
  await startShift(page, server);
  await pressButton(page, 'Customer');
  await expect(page.getByRole('searchbox', { name: 'Name, phone or card number' })).toBeFocused();
  await page.keyboard.type('77777', { delay: TYPED_KEY_INTERVAL_MS });
  await page.keyboard.press('Enter');
  await expect(page.getByText('No customer found')).toBeVisible();
  await expect(page.getByLabel('Barcode scanner input')).toBeFocused();

  await scanBarcode(page, '20041');

  await expect(page.getByRole('heading', { name: 'Maya Okafor' })).toBeVisible();
});
