import type { Locator } from '@playwright/test';
import { CASHIER } from '../../dev/fixtures';
import { expect, test } from './support/fixtures';
import { getButton, launchApp, pairDevice, pressButton, pressDigits } from './support/flows';
import { generateWidgets, startShiftWithCart } from './support/longCart';
import { doubleTapLocator } from './support/taps';

/** Enough to fill the grid and the cart, so that a stray tap always lands on one. */
const products = generateWidgets(25);

test.use({ serverOptions: { products } });

for (const intervalMs of [150, 350, 550]) {
  test(`a sale with every control tapped twice, ${intervalMs} ms apart, on a slow device`, async ({
    page,
    server,
    printer,
  }) => {
    test.slow();
    const getRadio = (name: string, checked?: boolean) =>
      page.getByRole('radio', { name, checked, exact: true });
    const getText = (text: string) =>
      page.getByText(text, { exact: true }).filter({ visible: true });

    function doubleTap(control: Locator, firstTapResult: Locator): Promise<void> {
      return doubleTapLocator(control, firstTapResult, intervalMs);
    }

    /** Asserts that `result` is visible after the first tap, and still after the second. */
    async function expectOneAction(control: Locator, result: Locator): Promise<void> {
      await doubleTap(control, result);
      await expect(result).toBeVisible();
    }

    await launchApp(page);
    await pairDevice(page, server);
    await pressDigits(page, CASHIER.pin);

    await test.step('open the register', async () => {
      await expectOneAction(getButton(page, 'Sign in'), getRadio('$150'));
      await expectOneAction(getRadio('$150'), getRadio('$150', true));
      await expectOneAction(getButton(page, 'Open register'), getButton(page, /^Widget 100/));
      expect(server.listRegisterSessions()).toMatchObject([{ openingFloat: 15_000 }]);
    });

    await test.step('count both taps on a tile, a stepper and a key', async () => {
      await doubleTap(getButton(page, /^Widget 100/), getButton(page, 'Pay $11.00'));
      await doubleTap(getButton(page, 'Increase Widget 100'), getButton(page, 'Pay $33.00'));
      await expectOneAction(getButton(page, 'Quantity of Widget 100, 4'), getButton(page, 'Done'));
      await doubleTap(getButton(page, '1'), page.getByRole('dialog'));
      await expectOneAction(getButton(page, 'Done'), getButton(page, 'Pay $121.00'));
      await doubleTap(getButton(page, 'Decrease Widget 100'), getButton(page, 'Pay $110.00'));
      await expect(getButton(page, 'Pay $99.00')).toBeVisible();
    });

    await test.step('apply a discount', async () => {
      const getRule = (checked: boolean) =>
        page.getByRole('switch', { name: 'Member 10%', checked });
      await expectOneAction(getButton(page, 'Discount/Fees'), getRule(false));
      await expectOneAction(getRule(false), getRule(true));
      await expectOneAction(getButton(page, /^Done/), getButton(page, 'Pay $89.10'));
    });

    await test.step('hold the order, start another and recall the first', async () => {
      await expectOneAction(getButton(page, 'Hold'), getButton(page, 'Hold order'));
      await expectOneAction(getButton(page, 'Hold order'), getButton(page, 'Pay $0.00'));
      await pressButton(page, /^Widget 101/);
      await expectOneAction(getButton(page, 'Held Orders, 1'), getButton(page, /^Recall /));
      await expectOneAction(getButton(page, /^Recall /), getButton(page, 'Hold and recall'));
      await expectOneAction(getButton(page, 'Hold and recall'), getButton(page, 'Pay $89.10'));
    });

    await test.step('take cash', async () => {
      await expectOneAction(getButton(page, 'Cart, 9 items'), getButton(page, 'Clear'));
      await expectOneAction(getButton(page, 'Pay $89.10'), getButton(page, 'Confirm payment'));
      await expectOneAction(getRadio('$100'), getRadio('$100', true));
      await expectOneAction(getButton(page, 'Confirm payment'), getText('Receipt printed'));
      await expectOneAction(getButton(page, 'New sale'), getButton(page, 'Pay $0.00'));
    });

    await test.step('print a copy', async () => {
      await expectOneAction(getButton(page, 'Menu'), getButton(page, 'Recent sales'));
      await expectOneAction(getButton(page, 'Recent sales'), getButton(page, /^Sale 1001,/));
      await expectOneAction(getButton(page, /^Sale 1001,/), getButton(page, 'Print copy'));
      await doubleTap(getButton(page, 'Print copy'), getText('Receipt printed'));
      // A second job would keep the button busy until it had printed.
      await expect(getButton(page, 'Print copy')).toBeEnabled();
    });

    expect(server.listSales()).toMatchObject([{ total: 8_910, changeDue: 1_090 }]);
    expect(printer.receipts).toHaveLength(2);
  });
}

test('a double tap on minus removes one line of a long cart', async ({ page, server }) => {
  await startShiftWithCart(page, server, products);
  await pressButton(page, 'Cart, 25 items');

  await doubleTapLocator(getButton(page, 'Decrease Widget 121'), getButton(page, 'Undo'), 350);
  await pressButton(page, 'Undo');

  await expect(getButton(page, 'Pay $275.00')).toBeVisible();
});
