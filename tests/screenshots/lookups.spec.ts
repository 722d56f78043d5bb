import { getProductByName } from '../../dev/fixtures';
import { getButton, openMenuItem, pressButton, startShift } from '../e2e/support/flows';
import { scanBarcode } from '../e2e/support/scanBarcode';
import { expect, test } from './support/fixtures';

test('favorites and a price check', async ({ page, server, capture }) => {
  await startShift(page, server);
  await pressButton(page, /^Hass Avocado,/);
  await scanBarcode(page, getProductByName('Free-Range Eggs, Dozen').barcode[0]);
  await expect(getButton(page, 'Pay $7.38')).toBeVisible();
  await capture('favorites');
  await openMenuItem(page, 'Price check');
  await capture('price-check-empty');
  await scanBarcode(page, getProductByName('Free-Range Eggs, Dozen').barcode[0]);
  await capture('price-check');
  await scanBarcode(page, '2100401027502');
  await capture('price-check-label');
  await scanBarcode(page, '036000291452');
  await capture('price-check-unknown');
  await page.getByRole('searchbox', { name: 'Search or scan' }).fill('water');
  await capture('price-check-search');
  await pressButton(page, 'Scan with camera');
  await capture('price-check-camera');
});

test('a new customer', async ({ page, server, capture }) => {
  await startShift(page, server);
  await pressButton(page, 'Customer');
  await page.getByRole('searchbox', { name: /phone/i }).fill('Nora Haddad');
  await expect(page.getByText('No customer found')).toBeVisible();
  await capture('new-customer-offer');
  await pressButton(page, 'New customer');
  await pressButton(page, 'Add customer');
  await capture('new-customer-invalid');
  await page.getByRole('textbox', { name: 'Phone' }).fill('(555) 010-4477');
  await expect(page.getByText('Maya Okafor has this number')).toBeVisible();
  await capture('new-customer-known');
});
