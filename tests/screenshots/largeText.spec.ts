import { getProductByName } from '../../dev/fixtures';
import { hasCartPane } from '../e2e/support/devices';
import { pressButton, startShift } from '../e2e/support/flows';
import { scanBarcode } from '../e2e/support/scanBarcode';
import { emulateFontScale } from './support/emulation';
import { expect, test } from './support/fixtures';

test('a sale at 130% text size', async ({ page, server, capture }) => {
  await startShift(page, server);
  await emulateFontScale(page, 1.3);
  await expect(page.getByRole('button', { name: /^Aged Cheddar/ })).toBeVisible();
  for (const name of ['Aged Cheddar 8 oz', 'Baby Spinach 5 oz', 'Lemon Dish Soap']) {
    await scanBarcode(page, getProductByName(name).barcode[0]);
  }
  await pressButton(page, 'Customer');
  await page.getByRole('searchbox', { name: /phone/i }).fill('Maya');
  await pressButton(page, /Maya Okafor/);
  await pressButton(page, 'Back');
  await capture('large-text-sell');
  await pressButton(page, 'Menu');
  await capture('large-text-menu');
  await pressButton(page, 'Close menu');
  await pressButton(page, 'Scan with camera');
  await capture('large-text-scanner');
  await pressButton(page, 'Close scanner');
  if (!hasCartPane(page)) {
    await pressButton(page, /^Cart, /);
    await capture('large-text-cart');
  }
  await pressButton(page, /^Pay /);
  await capture('large-text-payment');
  await pressButton(page, 'Confirm payment');
  await expect(page.getByText('Receipt printed')).toBeVisible();
  await capture('large-text-receipt-done');
});
