import { expect, type Page } from '@playwright/test';
import { TEN_DOLLAR_PRODUCT } from '../../../dev/fixtures';
import type { FakeServer } from '../../../dev/server/fakeServer';
import type { Product } from '../../../src/domain/catalog/product';
import { getButton, startShift } from './flows';
import { scanBarcode } from './scanBarcode';

/** Returns products of 10.00 named "Widget 100" and up. */
export function generateWidgets(count: number): Product[] {
  return Array.from({ length: count }, (_, index) => ({
    ...TEN_DOLLAR_PRODUCT,
    id: `widget-${index}`,
    sku: `W${100 + index}`,
    barcode: [],
    name: `Widget ${100 + index}`,
  }));
}

/** Launches with one of each widget in the cart. The last is scanned, so the cart scrolls to it. */
export async function startShiftWithCart(
  page: Page,
  server: FakeServer,
  widgets: Product[],
): Promise<void> {
  await startShift(page, server, { cartProductIds: widgets.slice(0, -1).map(({ id }) => id) });
  await expect(getButton(page, /^Widget 100,/)).toBeVisible();
  await scanBarcode(page, widgets[widgets.length - 1].sku);
}
