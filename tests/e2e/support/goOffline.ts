import type { Page } from '@playwright/test';
import type { FakeServer } from '../../../dev/server/fakeServer';
import { DEFAULT_CONFIG } from '../../../src/config';
import { expect } from './fixtures';

/** Stops `server` and advances the page's clock, which the test installed before the launch. */
export async function goOffline(page: Page, server: FakeServer): Promise<void> {
  await server.stop();
  // A health response that was already sent restarts the offline timer.
  await expect(async () => {
    await page.clock.fastForward(DEFAULT_CONFIG.offlineAfterMs);
    await expect(page.getByText(/^Offline/).filter({ visible: true })).not.toHaveCount(0, {
      timeout: 1_000,
    });
  }).toPass();
}
