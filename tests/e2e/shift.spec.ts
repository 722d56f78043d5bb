import type { Page } from '@playwright/test';
import { CUSTOMER_WITH_140_POINTS, MANAGER, TEN_DOLLAR_PRODUCT } from '../../dev/fixtures';
import type { FakePrinter } from '../../dev/printer/fakePrinter';
import { expect, test } from './support/fixtures';
import {
  getButton,
  launchApp,
  openMenuItem,
  openRegister,
  pairDevice,
  pressButton,
  pressDigits,
  selectRadio,
  signIn,
  waitForText,
} from './support/flows';
import { scanBarcode } from './support/scanBarcode';
import { tapLocator } from './support/taps';

const TOTE_BARCODE = TEN_DOLLAR_PRODUCT.barcode[0];
const VIEWPORTS = {
  phone: { width: 390, height: 844 },
  'tablet in landscape': { width: 1180, height: 820 },
};

async function approveAsManager(page: Page): Promise<void> {
  await expect(getButton(page, 'Approve')).toBeVisible();
  const dialog = page.getByRole('dialog');
  for (const digit of MANAGER.pin) {
    await tapLocator(dialog.getByRole('button', { name: digit, exact: true }));
  }
  await pressButton(page, 'Approve');
}

/** Waits for the receipt at `index`, and returns its lines with the column padding collapsed. */
async function readReceiptLines(printer: FakePrinter, index: number): Promise<string[]> {
  await expect.poll(() => printer.receipts.length).toBe(index + 1);
  return printer.receipts[index].text.split('\n').map(line => line.trim().replace(/ +/g, ' '));
}

for (const [deviceName, viewport] of Object.entries(VIEWPORTS)) {
  test.describe(`on a ${deviceName}`, () => {
    test.use({ viewport });

    test('a shift runs from pairing to a balanced drawer', async ({ page, server, printer }) => {
      test.slow();

      await test.step('pair, sign in and open with a float of 100.00', async () => {
        await launchApp(page);
        await pairDevice(page, server);
        await waitForText(page, 'Harbor Street Market');
        await signIn(page);
        await openRegister(page);
        await waitForText(page, 'Aged Cheddar 8 oz');
      });

      await test.step('add items by scanner, search and camera', async () => {
        await scanBarcode(page, TOTE_BARCODE);
        await page
          .getByRole('searchbox', { name: 'Search name, SKU or barcode' })
          .fill('whole milk');
        await pressButton(page, /^Whole Milk 1 gal, \$4\.29/);
        await pressButton(page, 'Scan with camera');
        await pressButton(page, 'Sample barcode: Tote bag');
        await pressButton(page, /^Done · 3 items/);
        await expect(getButton(page, 'Pay $26.29')).toBeVisible();
      });

      await test.step('attach a customer and redeem a reward', async () => {
        await pressButton(page, 'Customer');
        await page
          .getByRole('searchbox', { name: 'Name, phone or card number' })
          .fill('5550104477');
        await pressButton(page, /^Maya Okafor/);
        await pressButton(page, 'Redeem $5 off');
        await pressButton(page, 'Back');
        await expect(getButton(page, 'Pay $20.88')).toBeVisible();
      });

      await test.step('apply a discount with a manager PIN', async () => {
        await pressButton(page, 'Discount/Fees');
        await tapLocator(page.getByRole('switch', { name: 'Staff 25%' }));
        await approveAsManager(page);
        await expect(page.getByRole('switch', { name: 'Staff 25%' })).toBeChecked();
        await pressButton(page, 'Back');
        await expect(getButton(page, 'Pay $14.31')).toBeVisible();
      });

      await test.step('hold the order and recall it from the server', async () => {
        await pressButton(page, 'Hold');
        await page.getByRole('textbox', { name: 'Label (optional)' }).fill('Table 4');
        await pressButton(page, 'Hold order');
        await expect(getButton(page, 'Pay $0.00')).toBeDisabled();
        await expect.poll(() => server.listHeldCarts().length).toBe(1);
        await pressButton(page, 'Held Orders, 1');
        await pressButton(page, /^Recall Table 4, \$14\.31/);
        await waitForText(page, 'Recalled “Table 4”');
      });

      await test.step('take exact cash in two taps', async () => {
        await pressButton(page, 'Pay $14.31');
        await pressButton(page, 'Confirm payment');
        await waitForText(page, 'Sale 1001 complete');
        expect(await readReceiptLines(printer, 0)).toEqual(
          expect.arrayContaining([
            'Staff 25% -$6.07',
            'Reward: $5 off -$5.00',
            'TOTAL $14.31',
            'Cash $14.31',
          ]),
        );
        await expect.poll(() => printer.drawerPulseCount).toBe(1);
        expect(server.getCustomer(CUSTOMER_WITH_140_POINTS.id)?.loyaltyPoints).toBe(103);
      });

      await test.step('start the next sale with a scan and take a card', async () => {
        await scanBarcode(page, TOTE_BARCODE);
        await pressButton(page, 'Pay $11.00');
        await selectRadio(page, 'Card');
        await page.getByRole('textbox', { name: 'Reference (optional)' }).fill('004417');
        await pressButton(page, 'Confirm payment');
        await waitForText(page, 'Receipt printed');
        expect(await readReceiptLines(printer, 1)).toEqual(
          expect.arrayContaining(['Card $11.00', 'Ref 004417']),
        );
        expect(printer.drawerPulseCount).toBe(1);
        await pressButton(page, 'New sale');
      });

      await test.step('split 22.00 into 10.00 by card and 20.00 in cash', async () => {
        await scanBarcode(page, TOTE_BARCODE);
        await scanBarcode(page, TOTE_BARCODE);
        await pressButton(page, 'Pay $22.00');
        await tapLocator(page.getByRole('checkbox', { name: 'Split' }));
        await selectRadio(page, 'Card');
        await pressDigits(page, '1000');
        await pressButton(page, 'Add $10.00 card payment');
        await selectRadio(page, '$20');
        await pressButton(page, 'Confirm payment');
        await waitForText(page, 'Receipt printed');
        expect(await readReceiptLines(printer, 2)).toEqual(
          expect.arrayContaining(['Card $10.00', 'Cash $20.00', 'Change $8.00']),
        );
        expect(printer.drawerPulseCount).toBe(2);
        await pressButton(page, 'New sale');
      });

      await test.step('print a copy of the first sale from Recent sales', async () => {
        await openMenuItem(page, 'Recent sales');
        await pressButton(page, /^Sale 1001,/);
        await waitForText(page, 'Staff 25%');
        await pressButton(page, 'Print copy');
        expect(await readReceiptLines(printer, 3)).toEqual(
          expect.arrayContaining(['*** COPY ***', 'TOTAL $14.31']),
        );
        expect(printer.drawerPulseCount).toBe(2);
        if (viewport === VIEWPORTS.phone) {
          await pressButton(page, 'Back');
        }
        await pressButton(page, 'Back');
      });

      await test.step('put 20.00 in the drawer and take 15.00 out', async () => {
        await openMenuItem(page, 'Cash drawer');
        await pressButton(page, 'Cash in');
        await pressDigits(page, '2000');
        await selectRadio(page, 'From safe');
        await pressButton(page, 'Record cash in');
        await pressButton(page, 'Cash out');
        await pressDigits(page, '1500');
        await selectRadio(page, 'Supplier');
        await pressButton(page, 'Record cash out');
        await approveAsManager(page);
        await expect(getButton(page, 'Cash in')).toBeVisible();
        await expect.poll(() => printer.drawerPulseCount).toBe(4);
        await pressButton(page, 'Back');
      });

      await test.step('close with 100.00 + 14.31 + 12.00 + 20.00 - 15.00 counted', async () => {
        await openMenuItem(page, 'Close register');
        await pressDigits(page, '13131');
        await pressButton(page, 'Continue');
        await waitForText(page, 'Drawer balances');
        await pressButton(page, 'Close register');
        await expect(getButton(page, 'Sign in')).toBeVisible();
        expect(await readReceiptLines(printer, 4)).toContain('Expected cash $131.31');
      });

      expect(server.listSales().map(sale => sale.total)).toEqual([1431, 1100, 2200]);
      expect(server.listHeldCarts()).toEqual([]);
      expect(server.listRegisterSessions()).toMatchObject([
        { status: 'closed', expectedCash: 13_131, countedCash: 13_131 },
      ]);
      expect(printer.drawerPulseCount).toBe(4);
    });
  });
}
