import type { Page } from '@playwright/test';

/** Types `code` and Enter into whatever has focus, as a handheld scanner does. */
export async function scanBarcode(page: Page, code: string): Promise<void> {
  await page.keyboard.type(code);
  await page.keyboard.press('Enter');
}
