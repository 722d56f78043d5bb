import type { Page } from '@playwright/test';

const THROTTLING_RATE = 6;

/**
 * Runs `action` with the page's CPU slowed 6×. Chromium busy-waits for as long as it throttles, and
 * slows Playwright's queries too, so `action` should hold only the steps that need a slow device.
 */
export async function runThrottled(page: Page, action: () => Promise<void>): Promise<void> {
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setCPUThrottlingRate', { rate: THROTTLING_RATE });
  await action();
  await session.send('Emulation.setCPUThrottlingRate', { rate: 1 });
  await session.detach();
}
