import type { Locator, Page } from '@playwright/test';
import { TEN_DOLLAR_PRODUCT } from '../../dev/fixtures';
import { emulateSafeArea, LOW_DEVICES, type Device } from '../e2e/support/devices';
import { expect, test } from '../e2e/support/fixtures';
import {
  getButton,
  launchApp,
  openMenuItem,
  pairDevice,
  pressButton,
  pressDigits,
  selectRadio,
  signIn,
  startShift,
  waitForText,
} from '../e2e/support/flows';
import { goOffline } from '../e2e/support/goOffline';
import { scanBarcode } from '../e2e/support/scanBarcode';

const KEY_NAME = /^(\d|00|Clear|Backspace)$/;

/** Counts the buttons that are unclipped, at least 44 high and clear of the system bars. */
async function countButtonsInView(buttons: Locator, { viewport, insets }: Device): Promise<number> {
  const { top = 0, bottom = 0, left = 0, right = 0 } = insets;
  const bounds = await buttons.evaluateAll(
    elements =>
      new Promise<DOMRect[]>(resolve => {
        const observer = new IntersectionObserver(entries => {
          observer.disconnect();
          resolve(
            entries
              .filter(entry => entry.intersectionRatio > 0.99)
              .map(entry => entry.boundingClientRect.toJSON()),
          );
        });
        elements.forEach(element => observer.observe(element));
      }),
  );
  return bounds.filter(
    box =>
      box.height >= 44 &&
      box.top >= top &&
      box.left >= left &&
      box.bottom <= viewport.height - bottom &&
      box.right <= viewport.width - right,
  ).length;
}

async function expectAllKeysInView(page: Page, device: Device): Promise<void> {
  await expect(getButton(page, 'Backspace')).toBeVisible();
  await expect.poll(() => countButtonsInView(getButton(page, KEY_NAME), device)).toBe(12);
}

function countTruncatedTexts(texts: Locator): Promise<number> {
  return texts.evaluateAll(
    elements => elements.filter(element => element.scrollWidth > element.clientWidth).length,
  );
}

async function scanProduct(page: Page): Promise<void> {
  await scanBarcode(page, TEN_DOLLAR_PRODUCT.barcode[0]);
}

for (const [name, device] of Object.entries(LOW_DEVICES)) {
  test.describe(name, () => {
    test.use({ viewport: device.viewport });
    test.beforeEach(({ page }) => emulateSafeArea(page, device));

    test('shows every key on the way to an open register', async ({
      page,
      server,
      allowNetworkFailures,
    }) => {
      allowNetworkFailures();
      await launchApp(page);
      await pairDevice(page, server);
      await expectAllKeysInView(page, device);

      server.addFault({
        method: 'POST',
        path: '/sign-in',
        fault: {
          type: 'reject',
          status: 403,
          code: 'forbidden',
          message: 'This cashier may not sign in on this register.',
        },
      });
      await signIn(page);
      await waitForText(page, 'Could not sign in');
      await expectAllKeysInView(page, device);

      await signIn(page);
      await waitForText(page, 'Count notes and coins');
      await expectAllKeysInView(page, device);

      await pressButton(page, 'Count notes and coins');
      await expectAllKeysInView(page, device);
    });

    test('shows every key during a split payment', async ({ page, server }) => {
      await startShift(page, server);
      await scanProduct(page);
      await pressButton(page, /^Pay /);
      await expectAllKeysInView(page, device);

      await selectRadio(page, 'Card');
      await pressButton(page, 'Change amount');
      await pressDigits(page, '100');
      await pressButton(page, 'Add $1.00 card payment');
      await expectAllKeysInView(page, device);

      for (const digit of '12') {
        await selectRadio(page, 'Cash');
        await pressDigits(page, `${digit}0`);
        await pressButton(page, `Add $0.${digit}0 cash payment`);
        await expectAllKeysInView(page, device);
      }
    });

    test('shows every key under the offline banner', async ({
      page,
      server,
      allowNetworkFailures,
    }) => {
      allowNetworkFailures();
      await page.clock.install();
      await startShift(page, server);
      await scanProduct(page);
      await pressButton(page, /^Pay /);

      await goOffline(page, server);

      await waitForText(page, 'Confirming needs the store server.');
      await expectAllKeysInView(page, device);
    });

    test('shows every key of a dialog and of a cash movement', async ({ page, server }) => {
      await startShift(page, server);
      await openMenuItem(page, 'Settings');
      await expectAllKeysInView(page, device);

      await pressButton(page, 'Cancel');
      await openMenuItem(page, 'Cash drawer');
      await pressButton(page, 'Cash in');
      await expectAllKeysInView(page, device);
    });

    test('shows six-figure quick amounts whole', async ({ page, server }) => {
      server.updateProduct(TEN_DOLLAR_PRODUCT.id, { price: 22_412_345, taxRate: 0 });
      await startShift(page, server);
      await scanProduct(page);

      await pressButton(page, /^Pay /);

      const labels = page.getByRole('radiogroup', { name: 'Quick amounts' }).getByText(/./);
      await expect(labels).toHaveText(['Exact', '$224,125', '$224,130']);
      expect(await countTruncatedTexts(labels)).toBe(0);
    });

    test('shows four cart actions of equal width, with whole labels', async ({ page, server }) => {
      await startShift(page, server);

      const actions = getButton(page, /^(Customer|Discount\/Fees|Hold|Held Orders)$/);

      const widths = await actions.evaluateAll(elements =>
        elements.map(element => Math.round(element.getBoundingClientRect().width)),
      );
      expect(widths).toEqual(Array(4).fill(widths[0]));
      expect(await countTruncatedTexts(actions.getByText(/./))).toBe(0);
    });

    test('shows every menu item', async ({ page, server }) => {
      await startShift(page, server);

      await pressButton(page, 'Menu');

      await expect(getButton(page, 'Close register')).toBeVisible();
      const items = page.getByRole('dialog', { name: 'Register menu' }).getByRole('button');
      await expect.poll(() => countButtonsInView(items, device)).toBe(await items.count());
    });
  });
}
