import { defineConfig } from '@playwright/test';
import baseConfig from '../../playwright.config';

const VIEWPORTS_BY_LAYOUT = {
  phone: { width: 390, height: 844 },
  'phone-small': { width: 360, height: 640 },
  'phone-landscape': { width: 844, height: 390 },
  'tablet-portrait': { width: 820, height: 1180 },
  'tablet-landscape': { width: 1180, height: 820 },
};

const colorScheme = process.env.APPEARANCE === 'dark' ? 'dark' : 'light';

export default defineConfig(baseConfig, {
  testDir: __dirname,
  // One test captures and audits many states.
  timeout: 180_000,
  projects: Object.entries(VIEWPORTS_BY_LAYOUT).map(([name, viewport]) => ({
    name,
    use: { viewport, colorScheme },
  })),
});
