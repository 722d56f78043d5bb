import type { Page } from '@playwright/test';
import path from 'node:path';
import { auditAccessibility } from '../../e2e/support/auditAccessibility';
import { DEVICES, emulateSafeArea } from '../../e2e/support/devices';
import { test as baseTest } from '../../e2e/support/fixtures';

export { expect } from '@playwright/test';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../../build/screenshots');
const COLOR_SCHEMES = ['dark', 'light'] as const;
const IDLE_PERIOD_MS = 150;
/** Skeletons and the scan line animate forever, so the wait for an idle DOM is bounded. */
const MAX_WAIT_MS = 1_000;

/** Reanimated animates by writing styles on each frame, which Playwright cannot fast-forward. */
function waitForIdleDom(page: Page): Promise<void> {
  return page.evaluate(
    ([idlePeriodMs, maxWaitMs]) =>
      new Promise<void>(resolve => {
        let idleTimer = setTimeout(resolve, idlePeriodMs);
        const observer = new MutationObserver(() => {
          clearTimeout(idleTimer);
          idleTimer = setTimeout(resolve, idlePeriodMs);
        });
        observer.observe(document.body, { attributes: true, childList: true, subtree: true });
        setTimeout(() => {
          observer.disconnect();
          resolve();
        }, maxWaitMs);
      }),
    [IDLE_PERIOD_MS, MAX_WAIT_MS],
  );
}

async function setColorScheme(page: Page, colorScheme: 'light' | 'dark'): Promise<void> {
  await page.emulateMedia({ colorScheme });
  await waitForIdleDom(page);
}

export const test = baseTest.extend<{
  /** Writes the page to build/screenshots/<layout>/<name>-<appearance>.png, and audits it. */
  capture: (name: string) => Promise<void>;
}>({
  capture: async ({ page }, provide, { project }) => {
    await emulateSafeArea(page, DEVICES[project.name]);
    await provide(async name => {
      await page.evaluate(() => document.fonts.ready);
      // Both images come first, since a loading state or a toast may not outlast an audit.
      for (const colorScheme of COLOR_SCHEMES) {
        await setColorScheme(page, colorScheme);
        await page.screenshot({
          path: path.join(OUTPUT_DIRECTORY, project.name, `${name}-${colorScheme}.png`),
          animations: 'disabled',
        });
      }
      for (const colorScheme of COLOR_SCHEMES) {
        await setColorScheme(page, colorScheme);
        await auditAccessibility(page, `${name}-${colorScheme}`);
      }
    });
  },
});
