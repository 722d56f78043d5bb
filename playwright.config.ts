import path from 'node:path';
import { defineConfig } from '@playwright/test';
import { findChromium } from './tests/e2e/support/findChromium';

// Workers inherit the value. A directory per run keeps concurrent runs from deleting each other's.
process.env.TEST_RUN_ID ??= String(process.pid);

const DISABLED_FEATURES = [
  // The address bar's popups, which take over a second of CPU time to load for each test.
  'WebUIOmniboxPopup',
  'WebUIOmniboxAimPopup',
  // The switch replaces Playwright's own, so these repeat its entries that matter here.
  'AimEnabled',
  'AvoidUnnecessaryBeforeUnloadCheckSync',
  'DestroyProfileOnBrowserClose',
  'HttpsUpgrades',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PaintHolding',
  'PreconnectToSearch',
];

export default defineConfig({
  testDir: path.join(__dirname, 'tests/e2e'),
  testMatch: '*.spec.ts',
  globalSetup: path.join(__dirname, 'tests/e2e/support/buildPreview.ts'),
  outputDir: path.join(__dirname, 'test-results', process.env.TEST_RUN_ID),
  fullyParallel: true,
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 60_000,
  expect: { timeout: 10_000 },
  use: {
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      args: [
        '--disable-background-networking',
        '--disable-component-update',
        '--disable-domain-reliability',
        `--disable-features=${DISABLED_FEATURES.join(',')}`,
        '--no-pings',
        '--no-proxy-server',
        // No name resolves and no address but loopback connects, for the page or the browser.
        '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1, EXCLUDE localhost',
      ],
    },
  },
});
