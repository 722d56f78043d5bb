import { UNKNOWN_BARCODE } from '../../dev/fixtures';
import { getButton, pressButton, startShift } from '../e2e/support/flows';
import { scanBarcode, scanProducts } from '../e2e/support/scanBarcode';
import { expect, test } from './support/fixtures';

test('scans that were not added', async ({ page, server, capture }) => {
  await startShift(page, server);
  await expect(getButton(page, /^Aged Cheddar/)).toBeVisible();
  await scanProducts(page, ['Hass Avocado', 'Pumpkin Pie', 'Whole Milk 1 gal']);
  await scanBarcode(page, UNKNOWN_BARCODE);
  await expect(getButton(page, /^No product for barcode/)).toBeVisible();
  await capture('not-added-strip');
  await pressButton(page, /^Pay /);
  await expect(getButton(page, 'Skip all and pay')).toBeVisible();
  await capture('not-added');
});
