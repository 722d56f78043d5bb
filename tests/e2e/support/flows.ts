import { expect, type Locator, type Page } from '@playwright/test';
import { CASHIER, PAIRING_CODE, type Login } from '../../../dev/fixtures';
import type { FakeServer } from '../../../dev/server/fakeServer';
import { seedOpenRegister, type SeedOptions } from './seedOpenRegister';
import { tapLocator } from './taps';

/** Opens the app with the preview options in `query`: "?camera=denied". */
export async function launchApp(page: Page, query = ''): Promise<void> {
  await page.goto(`/${query}`);
}

export function getButton(page: Page, name: string | RegExp): Locator {
  return page.getByRole('button', { name, exact: true });
}

export function getSearchField(page: Page): Locator {
  return page.getByRole('searchbox', { name: 'Search name, SKU or barcode' });
}

export async function pressButton(page: Page, name: string | RegExp): Promise<void> {
  await tapLocator(getButton(page, name));
}

export async function selectRadio(page: Page, name: string | RegExp): Promise<void> {
  await tapLocator(page.getByRole('radio', { name, exact: true }));
}

export async function pressDigits(page: Page, digits: string): Promise<void> {
  for (const digit of digits) {
    await pressButton(page, digit);
  }
}

export async function openMenuItem(page: Page, name: string): Promise<void> {
  await pressButton(page, 'Menu');
  await pressButton(page, name);
}

/** Screens lower in the stack stay in the DOM, so hidden matches are skipped. */
export async function waitForText(page: Page, text: string | RegExp): Promise<void> {
  await expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();
}

export async function pairDevice(page: Page, server: FakeServer): Promise<void> {
  await page.getByRole('textbox', { name: 'Server address' }).fill(server.host);
  await page.getByRole('textbox', { name: 'Port' }).fill(String(server.port));
  await page.getByRole('textbox', { name: 'Pairing code' }).fill(PAIRING_CODE);
  await pressButton(page, 'Pair device');
}

export async function signIn(page: Page, login: Login = CASHIER): Promise<void> {
  await pressDigits(page, login.pin);
  await pressButton(page, 'Sign in');
}

/** Opens the register with a float of 100.00. */
export async function openRegister(page: Page): Promise<void> {
  await selectRadio(page, /^\D?100\b/);
  await pressButton(page, 'Open register');
  await expect(page.getByRole('button', { name: /^Pay/ })).toBeVisible();
}

/** Launches the app at Sell, with a float of 100.00. */
export async function startShift(
  page: Page,
  server: FakeServer,
  { query, ...seedOptions }: SeedOptions & { query?: string } = {},
): Promise<void> {
  await seedOpenRegister(page, server, seedOptions);
  await launchApp(page, query);
  await expect(getButton(page, /^Pay/)).toBeVisible();
  await expect(page.getByLabel('Barcode scanner input')).toBeFocused();
}
