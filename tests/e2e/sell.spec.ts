import { getProductByName, PRODUCTS, TEN_DOLLAR_PRODUCT } from '../../dev/fixtures';
import { expect, test } from './support/fixtures';
import { getButton, getSearchField, pressButton, startShift } from './support/flows';
import { scanBarcode } from './support/scanBarcode';

const TOTE_BARCODE = TEN_DOLLAR_PRODUCT.barcode[0];
const TABLET_LANDSCAPE = { width: 1180, height: 820 };
const TABLET_PORTRAIT = { width: 820, height: 1180 };

test.beforeEach(async ({ page, server }) => {
  await startShift(page, server);
  await expect(getButton(page, /^Aged Cheddar/)).toBeVisible();
});

test('the Enter of a scan does not press the tile that was tapped last', async ({ page }) => {
  await pressButton(page, /^Aged Cheddar/);

  await scanBarcode(page, TOTE_BARCODE);

  await expect(getButton(page, 'Quantity of Canvas Tote Bag, 1')).toBeVisible();
  await expect(getButton(page, 'Aged Cheddar 8 oz, $6.49, 1 in cart')).toBeVisible();
});

test('fast scans all count when the search field has focus and text', async ({ page }) => {
  await getSearchField(page).click();
  await page.keyboard.type('milk');

  for (let scanCount = 0; scanCount < 10; scanCount += 1) {
    await scanBarcode(page, TOTE_BARCODE);
  }

  await expect(getButton(page, 'Quantity of Canvas Tote Bag, 10')).toBeVisible();
  await expect(getSearchField(page)).toHaveValue('');
});

test('a swipe removes only its own line', async ({ page }) => {
  await scanBarcode(page, TOTE_BARCODE);
  await scanBarcode(page, getProductByName('Whole Milk 1 gal').barcode[0]);
  await pressButton(page, 'Cart, 2 items');
  const stepperBox = await getButton(page, 'Decrease Canvas Tote Bag').boundingBox();

  await page.mouse.move(stepperBox.x - 10, stepperBox.y + 20);
  await page.mouse.down();
  await page.mouse.move(10, stepperBox.y + 20, { steps: 8 });
  await page.mouse.up();

  await expect(getButton(page, 'Undo')).toBeVisible();
  await expect(getButton(page, 'Pay $4.29')).toBeVisible();
});

test.describe('on a tablet', () => {
  test.use({ viewport: TABLET_LANDSCAPE });

  test('the cart pane scrolls to the line that was scanned last', async ({ page }) => {
    for (const product of PRODUCTS.slice(0, 14)) {
      await scanBarcode(page, product.barcode[0]);
    }

    await expect(getButton(page, 'Quantity of Blueberry Muffin, 1')).toBeInViewport({ ratio: 1 });
  });

  test('rotating keeps the search, the cart and an open dialog', async ({ page }) => {
    await scanBarcode(page, TOTE_BARCODE);
    await getSearchField(page).fill('milk');
    await pressButton(page, 'Hold');
    await page.getByRole('textbox', { name: 'Label (optional)' }).fill('Table 4');

    await page.setViewportSize(TABLET_PORTRAIT);

    await expect(page.getByLabel('Cart, 1 item')).toBeAttached();
    await expect(page.getByRole('textbox', { name: 'Label (optional)' })).toHaveValue('Table 4');
    await expect(page.getByLabel('Search name, SKU or barcode')).toHaveValue('milk');
  });
});

test.describe('with a catalog of several pages', () => {
  const extraProducts = Array.from({ length: 150 }, (_, index) => ({
    ...TEN_DOLLAR_PRODUCT,
    id: `widget-${index}`,
    sku: `W${index}`,
    barcode: [],
    name: `Widget ${100 + index}`,
  }));
  test.use({ serverOptions: { extraProducts } });

  test('scrolling reaches the last search result', async ({ page }) => {
    await getSearchField(page).fill('widget');
    await getButton(page, /^Widget 100/).hover();

    await expect(async () => {
      await page.mouse.wheel(0, 5_000);
      await expect(getButton(page, /^Widget 249/)).toBeInViewport({ timeout: 300 });
    }).toPass();
  });
});
