// Apart from the other browser tests, because it needs the npm registry.
import { defineConfig } from '@playwright/test';

export default defineConfig({
  outputDir: '../../test-results/package',
  timeout: 600_000,
  expect: { timeout: 60_000 },
  reporter: 'list'
});
