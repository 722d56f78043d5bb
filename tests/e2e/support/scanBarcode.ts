import { expect, type Page } from '@playwright/test';
import { getProductByName } from '../../../dev/fixtures';

/** Types `code` and Enter into whatever has focus, as a handheld scanner does. */
export async function scanBarcode(page: Page, code: string): Promise<void> {
  await page.keyboard.type(code);
  await page.keyboard.press('Enter');
}

/** Scans each product into the hidden input, and waits for its focus so that no key is lost. */
export async function scanProducts(page: Page, productNames: string[]): Promise<void> {
  for (const name of productNames) {
    await expect(page.getByLabel('Barcode scanner input')).toBeFocused();
    await scanBarcode(page, getProductByName(name).barcode[0]);
  }
}
