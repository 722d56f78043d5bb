import { expect, test } from './support/fixtures';
import { pressButton, startShift, waitForText } from './support/flows';
import { scanBarcode } from './support/scanBarcode';

test('a card scan is not joined to a failed one in the search field', async ({ page, server }) => {
  await startShift(page, server);
  await pressButton(page, 'Customer');
  await expect(page.getByRole('searchbox', { name: 'Name, phone or card number' })).toBeFocused();
  await scanBarcode(page, '77777');
  // The keys' speed decides whether the code fails as a scan or as a search. Both messages name it.
  await waitForText(page, /^No .*77777/);

  await scanBarcode(page, '20041');

  await expect(page.getByRole('heading', { name: 'Maya Okafor' })).toBeVisible();
});
