import { expect, test } from './support/fixtures';
import { pressButton, startShift } from './support/flows';
import { scanBarcode } from './support/scanBarcode';

test('a card scan is not joined to a failed one in the search field', async ({ page, server }) => {
  await startShift(page, server);
  await pressButton(page, 'Customer');
  await expect(page.getByRole('searchbox', { name: 'Name, phone or card number' })).toBeFocused();
  await scanBarcode(page, '77777');
  await expect(page.getByText('No customer found')).toBeVisible();
  await expect(page.getByLabel('Barcode scanner input')).toBeFocused();

  await scanBarcode(page, '20041');

  await expect(page.getByRole('heading', { name: 'Maya Okafor' })).toBeVisible();
});
