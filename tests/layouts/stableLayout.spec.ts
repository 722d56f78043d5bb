import type { Page } from '@playwright/test';
import { TEN_DOLLAR_PRODUCT, UNKNOWN_BARCODE } from '../../dev/fixtures';
import { VIEWPORTS } from '../e2e/support/devices';
import { expect, test } from '../e2e/support/fixtures';
import { getButton, pressButton, startShift } from '../e2e/support/flows';
import { scanBarcode, scanProducts } from '../e2e/support/scanBarcode';

const TOTE = TEN_DOLLAR_PRODUCT.name;
const FIRST_TILE = /^Aged Cheddar 8 oz, \$/;
const SEVEN_PRODUCTS = [
  'Sourdough Loaf',
  'Aged Cheddar 8 oz',
  'Whole Milk 1 gal',
  'Baby Spinach 5 oz',
  'Lemon Dish Soap',
  'Hass Avocado',
  TOTE,
];

/** Returns the name of the topmost button at each point of a grid over the window. */
function getButtonsByPoint(page: Page): Promise<Record<string, string>> {
  return page.evaluate(() => {
    const names: Record<string, string> = {};
    for (let x = 4; x < window.innerWidth; x += 16) {
      for (let y = 4; y < window.innerHeight; y += 8) {
        const button = document.elementFromPoint(x, y)?.closest('[role=button]');
        if (button) {
          // Without amounts and counts, which change with the cart.
          names[`${x},${y}`] = (button.ariaLabel ?? button.textContent).split(/[,$]/)[0];
        }
      }
    }
    return names;
  });
}

/** Returns the name of each other button that is under the toast's action. */
function getButtonsUnderUndo(page: Page): Promise<string[]> {
  return getButton(page, 'Undo').evaluate(undo => {
    const { left, right, top, bottom } = (undo.parentElement ?? undo).getBoundingClientRect();
    const names = new Set<string>();
    for (let x = left + 1; x < right; x += 8) {
      for (const y of [top + 1, bottom - 1]) {
        document
          .elementsFromPoint(x, y)
          .filter(element => element !== undo && element.matches('[role=button]'))
          .forEach(button => names.add(button.ariaLabel ?? button.textContent));
      }
    }
    return [...names];
  });
}

async function expectUndoToCoverNoButton(page: Page): Promise<void> {
  // Waits for the toast's animation.
  await getButton(page, 'Undo').click({ trial: true });
  expect(await getButtonsUnderUndo(page)).toEqual([]);
}

test.beforeEach(async ({ page, server }) => {
  await startShift(page, server);
  await expect(getButton(page, FIRST_TILE)).toBeVisible();
});

for (const [deviceName, viewport] of Object.entries(VIEWPORTS)) {
  test.describe(`on ${deviceName}`, () => {
    test.use({ viewport });

    test('the first item moves and covers no button', async ({ page }) => {
      const buttonsBefore = await getButtonsByPoint(page);

      await scanProducts(page, [TOTE]);

      await expect(getButton(page, `Decrease ${TOTE}`)).toBeVisible();
      expect(await getButtonsByPoint(page)).toMatchObject(buttonsBefore);
    });

    test('Undo covers no button on Sell', async ({ page }) => {
      await scanProducts(page, [TOTE]);

      await pressButton(page, `Decrease ${TOTE}`);

      await expectUndoToCoverNoButton(page);
    });
  });
}

for (const deviceName of ['a small phone', 'a phone in landscape'] as const) {
  test.describe(`on ${deviceName}`, () => {
    test.use({ viewport: VIEWPORTS[deviceName] });

    test('Undo covers no button on Cart', async ({ page }) => {
      await scanProducts(page, SEVEN_PRODUCTS);
      await pressButton(page, 'Cart, 7 items');

      await pressButton(page, `Decrease ${TOTE}`);

      await expectUndoToCoverNoButton(page);
    });

    test('Undo covers no button on Scanner', async ({ page }) => {
      await scanProducts(page, [TOTE]);
      await pressButton(page, 'Scan with camera');

      await pressButton(page, `Decrease ${TOTE}`);

      await expectUndoToCoverNoButton(page);
    });
  });
}

test.describe('on a phone in landscape', () => {
  test.use({ viewport: VIEWPORTS['a phone in landscape'] });

  test('two notices move and cover no button', async ({ page, server }) => {
    await scanProducts(page, [TOTE]);
    await expect(getButton(page, `Decrease ${TOTE}`)).toBeVisible();
    const buttonsBefore = await getButtonsByPoint(page);

    await scanBarcode(page, UNKNOWN_BARCODE);
    server.updateProduct(TEN_DOLLAR_PRODUCT.id, { price: 1_100 });

    await expect(getButton(page, /^No product/)).toBeVisible();
    await expect(getButton(page, /^Price changed/)).toBeVisible();
    expect(await getButtonsByPoint(page)).toMatchObject(buttonsBefore);
  });
});

test.describe('on a tablet in landscape', () => {
  test.use({ viewport: VIEWPORTS['a tablet in landscape'] });

  test('a notice does not cover the last line of a full cart', async ({ page }) => {
    await scanProducts(page, [...SEVEN_PRODUCTS, 'Butter Croissant']);

    await scanBarcode(page, UNKNOWN_BARCODE);

    await expect(getButton(page, /^No product/)).toBeVisible();
    await expect(getButton(page, 'Increase Butter Croissant')).toBeInViewport({ ratio: 1 });
  });

  test('attaching a customer moves no line', async ({ page }) => {
    await scanProducts(page, [TOTE]);
    const boxBefore = await getButton(page, `Increase ${TOTE}`).boundingBox();

    await scanBarcode(page, '20041');

    await expect(getButton(page, /Maya Okafor/)).toBeVisible();
    expect(await getButton(page, `Increase ${TOTE}`).boundingBox()).toEqual(boxBefore);
  });
});
