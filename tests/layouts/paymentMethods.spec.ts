import { TEN_DOLLAR_PRODUCT } from '../../dev/fixtures';
import { expect, test } from '../e2e/support/fixtures';
import { pressButton, startShift } from '../e2e/support/flows';
import { scanBarcode } from '../e2e/support/scanBarcode';

const VIEWPORTS = [
  { width: 390, height: 844 },
  { width: 360, height: 640 },
  { width: 844, height: 390 },
  { width: 820, height: 1180 },
  { width: 1180, height: 820 },
];

for (const viewport of VIEWPORTS) {
  test.describe(`at ${viewport.width} × ${viewport.height}`, () => {
    test.use({ viewport });

    test('Split then Card selects both, and the segments do not move', async ({ page, server }) => {
      await startShift(page, server);
      await scanBarcode(page, TEN_DOLLAR_PRODUCT.barcode[0]);
      await pressButton(page, 'Pay $11.00');
      const card = page.getByRole('radio', { name: 'Card' });
      const split = page.getByRole('checkbox', { name: 'Split' });
      const initialBox = await card.boundingBox();

      await split.click();
      const splitCashBox = await card.boundingBox();
      await card.click();
      await expect(page.getByLabel('Card amount $11.00')).toBeVisible();
      const splitCardBox = await card.boundingBox();
      await split.click();
      await expect(split).not.toBeChecked();
      const cardBox = await card.boundingBox();

      expect([splitCashBox, splitCardBox, cardBox]).toEqual([initialBox, initialBox, initialBox]);
    });
  });
}
