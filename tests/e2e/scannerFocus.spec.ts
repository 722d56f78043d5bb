import { TEN_DOLLAR_PRODUCT, UNKNOWN_BARCODE } from '../../dev/fixtures';
import { expect, test } from './support/fixtures';
import { getButton, getSearchField, pressButton, startShift } from './support/flows';
import { runThrottled } from './support/runThrottled';
import { scanBarcode, scanProducts } from './support/scanBarcode';

const TOTE_BARCODE = TEN_DOLLAR_PRODUCT.barcode[0];
/** The focus is a race, which a faulty build loses in about four tries of five. */
const TRY_COUNT = 4;

test.beforeEach(async ({ page, server }) => {
  await startShift(page, server);
  await expect(getButton(page, /^Aged Cheddar/)).toBeVisible();
});

test('at 6× throttling, the search field keeps the focus and every scan counts', async ({
  page,
}) => {
  test.slow();

  await runThrottled(page, async () => {
    for (let tryIndex = 0; tryIndex < TRY_COUNT; tryIndex += 1) {
      await getSearchField(page).click();
      await page.keyboard.type('milk');
      await expect(getSearchField(page)).toHaveValue('milk');
      await scanBarcode(page, TOTE_BARCODE);
      await getSearchField(page).blur();
      await expect(page.getByLabel('Barcode scanner input')).toBeFocused();
      await scanBarcode(page, TOTE_BARCODE);
    }
  });

  await expect(getButton(page, 'Quantity of Canvas Tote Bag, 8')).toBeVisible();
});

test('Search in Not added focuses the search field', async ({ page }) => {
  await scanBarcode(page, UNKNOWN_BARCODE);
  await pressButton(page, /^No product for barcode/);

  await pressButton(page, /^Search:/);

  await expect(getSearchField(page)).toBeFocused();
});

test('the hidden input has the focus again after a scan closes the Hold dialog', async ({
  page,
}) => {
  await scanBarcode(page, TOTE_BARCODE);
  await pressButton(page, 'Hold');
  await page.getByRole('textbox', { name: 'Label (optional)' }).click();

  await scanBarcode(page, TOTE_BARCODE);
  await scanProducts(page, ['Canvas Tote Bag']);

  await expect(getButton(page, 'Quantity of Canvas Tote Bag, 3')).toBeVisible();
});
