import type { Page } from '@playwright/test';
import { MANAGER } from '../../dev/fixtures';
import {
  getButton,
  pressButton,
  pressDigits,
  selectRadio,
  startShift,
  waitForText,
} from '../e2e/support/flows';
import { scanBarcode, scanProducts } from '../e2e/support/scanBarcode';
import { expect, test } from './support/fixtures';

const MILK = 'Whole Milk 1 gal';
const TURKEY_LABEL = '201234008422';

async function showCart(page: Page): Promise<void> {
  if (await getButton(page, /^Cart, /).isVisible()) {
    await pressButton(page, /^Cart, /);
  }
}

test('price change', async ({ page, server, capture }) => {
  await startShift(page, server);
  await scanProducts(page, [MILK, MILK, MILK]);
  await scanBarcode(page, TURKEY_LABEL);
  await showCart(page);

  await pressButton(page, /^Whole Milk 1 gal \$4\.29 each/);
  await capture('change-price-empty');
  await selectRadio(page, '20% off');
  await pressButton(page, 'Change price');
  await capture('change-price-no-reason');
  await selectRadio(page, 'Damaged');
  await capture('change-price');
  await pressButton(page, 'Change price');

  await pressButton(page, /^Smoked Turkey Scale label/);
  await pressButton(page, 'Type a percentage');
  await pressDigits(page, '35');
  await selectRadio(page, 'Short date');
  await capture('change-price-needs-manager');
  await pressButton(page, 'Change price, Needs a manager');
  await capture('change-price-approval');
  await pressDigits(page, MANAGER.pin);
  await pressButton(page, 'Approve');
  await expect(getButton(page, 'Note')).toBeVisible();
  await capture('cart-changed-prices');

  await pressButton(page, /^Smoked Turkey \$8\.42/);
  await pressDigits(page, '123456789');
  await capture('change-price-above-limit');
});

test('order note and slip', async ({ page, server, capture }) => {
  await startShift(page, server);
  await scanProducts(page, [MILK, 'Sourdough Loaf']);
  await showCart(page);

  await pressButton(page, 'Note');
  await page
    .getByRole('textbox', { name: 'Note' })
    .fill('Slice the loaf. Maya picks it up at 5, at the side door.');
  await capture('note-dialog');
  await pressButton(page, 'Save note');
  await capture('cart-note');

  await pressButton(page, 'Hold');
  await pressButton(page, 'Hold order');
  await pressButton(page, /^Held Orders/);
  await pressButton(page, /^Print slip/);
  await waitForText(page, 'Slip printed');
  await capture('held-orders-note');
});
