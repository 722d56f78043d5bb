import type { Page } from '@playwright/test';
import { CASHIER, TEN_DOLLAR_PRODUCT } from '../../dev/fixtures';
import { expect, test } from './support/fixtures';
import {
  getButton,
  launchApp,
  pairDevice,
  pressButton,
  pressDigits,
  selectRadio,
  startShift,
  waitForText,
} from './support/flows';
import { scanBarcode } from './support/scanBarcode';

/** Long enough that a slow machine cannot stretch the two taps beyond the guard. */
const LONG_GUARD_QUERY = '?pressGuardMs=60000';

/** Taps the button, then the same point again once the button has gone. */
async function doubleTap(page: Page, name: string): Promise<void> {
  const button = getButton(page, name);
  const box = await button.boundingBox();
  const [x, y] = [box.x + box.width * 0.3, box.y + box.height / 2];
  await page.mouse.click(x, y);
  await expect(button).toBeHidden();
  await page.mouse.click(x, y);
}

test('a double tap on Sign in does not open the register', async ({ page, server }) => {
  await launchApp(page, LONG_GUARD_QUERY);
  await pairDevice(page, server);
  await pressDigits(page, CASHIER.pin);

  await doubleTap(page, 'Sign in');

  await selectRadio(page, '$150');
  await pressButton(page, 'Open register');
  await expect.poll(() => server.listRegisterSessions()).toMatchObject([{ openingFloat: 15_000 }]);
});

test("a double tap on a dialog's button adds no product", async ({ page, server }) => {
  await startShift(page, server, { query: LONG_GUARD_QUERY });
  await waitForText(page, 'Aged Cheddar');
  await scanBarcode(page, TEN_DOLLAR_PRODUCT.barcode[0]);
  await pressButton(page, 'Hold');

  await doubleTap(page, 'Hold order');

  await expect(page.getByRole('button', { name: 'Pay $0.00' })).toBeVisible();
});
