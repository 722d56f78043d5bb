import { getProductByName, MANAGER } from '../../dev/fixtures';
import {
  openMenuItem,
  pressButton,
  selectRadio,
  startShift,
  waitForText,
} from '../e2e/support/flows';
import { scanBarcode } from '../e2e/support/scanBarcode';
import { EUROPEAN_SERVER } from '../support/profiles';
import { test } from './support/fixtures';

test.use({ serverOptions: EUROPEAN_SERVER });

test('a European store', async ({ page, server, capture }) => {
  await startShift(page, server, { login: MANAGER });
  for (const name of ['Canvas Tote Bag', 'Sourdough Loaf', 'Hass Avocado', 'Whole Milk 1 gal']) {
    await scanBarcode(page, getProductByName(name).barcode[0]);
  }
  await capture('european-sell');
  await pressButton(page, /^Pay /);
  await selectRadio(page, /^40\s€/);
  await capture('european-payment');
  await pressButton(page, 'Confirm payment');
  await waitForText(page, 'Receipt printed');
  await capture('european-sale-complete');
  await pressButton(page, 'New sale');
  await openMenuItem(page, 'Shift report');
  await waitForText(page, 'Total sales');
  await capture('european-shift-report');
  await pressButton(page, 'Back');
  await openMenuItem(page, 'Settings');
  await page.getByRole('radio', { name: 'Card' }).scrollIntoViewIfNeeded();
  await capture('settings-payment-method');
});

test('a refund with rounded cash', async ({ page, server, capture }) => {
  await startShift(page, server, { login: MANAGER });
  await scanBarcode(page, getProductByName('Hass Avocado').barcode[0]);
  await pressButton(page, /^Pay /);
  await pressButton(page, 'Confirm payment');
  await waitForText(page, 'Receipt printed');
  await pressButton(page, 'New sale');
  await openMenuItem(page, 'Recent sales');
  await pressButton(page, /^Sale 1001,/);
  await pressButton(page, 'Refund');
  await pressButton(page, 'Select all');
  await selectRadio(page, 'Damaged');
  await pressButton(page, /^Refund \d/);
  await waitForText(page, 'Refund slip printed');
  await capture('european-refund-recorded');
  await pressButton(page, 'Done');
  await openMenuItem(page, 'Shift report');
  await page.getByText('Refund rounding').scrollIntoViewIfNeeded();
  await capture('european-refund-report');
});
