import { UNKNOWN_BARCODE } from '../../dev/fixtures';
import { PRICE_LABEL_CODE, WEIGHT_LABEL_CODE } from '../../dev/sampleBarcodes';
import { getButton, pressButton, pressDigits, startShift } from '../e2e/support/flows';
import { scanBarcode, scanProducts } from '../e2e/support/scanBarcode';
import { expect, test } from './support/fixtures';

test('every kind of line', async ({ page, server, capture }) => {
  await startShift(page, server);
  await expect(getButton(page, /^Hass Avocado, /)).toBeVisible();
  await scanBarcode(page, PRICE_LABEL_CODE);
  await scanBarcode(page, WEIGHT_LABEL_CODE);
  await scanProducts(page, ['Mineral Water 1 L', 'Mineral Water 1 L', 'Pinot Noir 750 ml']);
  await capture('line-age-check');
  await page.mouse.click(4, 200);

  await pressButton(page, 'Enter a code');
  await pressDigits(page, '4011');
  await capture('line-code');
  await pressButton(page, 'Add');
  await pressButton(page, 'Add');
  await capture('line-weight-missing');
  await pressButton(page, '2');
  await pressButton(page, 'Decimal point');
  await pressDigits(page, '34');
  await capture('line-weight');
  await pressButton(page, 'Add');

  await scanBarcode(page, UNKNOWN_BARCODE);
  await expect(getButton(page, /^No product for barcode/)).toBeVisible();
  await capture('line-last-changed');
  await pressButton(page, /^No product for barcode/);
  await capture('line-not-added');
  await pressButton(page, /^Enter price: /);
  await pressDigits(page, '450');
  await capture('line-open-price');
  await pressButton(page, 'Add');

  await expect(getButton(page, 'Enter a code')).toBeVisible();
  if (await getButton(page, /^Cart, /).isVisible()) {
    await pressButton(page, /^Cart, /);
  }
  await capture('line-cart');
  await pressButton(page, /^Pay /);
  await capture('line-age-check-step');
  await pressButton(page, 'ID checked');
  await capture('line-payment');
  await pressButton(page, 'Confirm payment');
  await expect(getButton(page, 'New sale')).toBeVisible();
  await capture('line-receipt');
});

test('sample labels in the camera', async ({ page, server, capture }) => {
  await startShift(page, server);
  await pressButton(page, 'Scan with camera');
  await pressButton(page, 'Sample barcode: Weight label');
  await expect(getButton(page, 'Remove Yellow Onions')).toBeVisible();
  await capture('line-camera');
});
