// The browser tests: the built preview in Chromium, as a phone with real touches.
import { availableParallelism } from 'node:os';
import { defineConfig } from '@playwright/test';

import { executablePath, PHONE } from './e2e/support/chromium';

export default defineConfig({
  testDir: 'e2e',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  // A test spends much of its time waiting for sound to play.
  workers: Math.max(2, availableParallelism() - 1),
  reporter: 'list',
  use: { launchOptions: { executablePath }, ...PHONE }
});
