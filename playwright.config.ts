// The browser tests: the built preview in Chromium, as a phone with real touches.
import { defineConfig } from '@playwright/test';

import { executablePath, PHONE } from './e2e/support/chromium';

export default defineConfig({
  testDir: 'e2e',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  workers: '50%',
  reporter: 'list',
  use: { launchOptions: { executablePath }, ...PHONE }
});
