import { defineConfig } from '@playwright/test';
import baseConfig from '../../playwright.config';
import { DEVICES } from '../e2e/support/devices';

export default defineConfig(baseConfig, {
  testDir: __dirname,
  // One test captures and audits many states.
  timeout: 180_000,
  projects: Object.entries(DEVICES).map(([name, { viewport }]) => ({
    name,
    use: { viewport },
  })),
});
