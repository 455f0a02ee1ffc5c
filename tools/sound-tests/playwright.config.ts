// One suite, run on the phone's audio engine in Node and on Chromium's.
import { defineConfig } from '@playwright/test';

import type { EngineName } from './rig/players';

export default defineConfig<object, { engine: EngineName }>({
  outputDir: '../../test-results/sound',
  globalSetup: './rig/prepare.ts',
  timeout: 300_000,
  workers: '100%',
  reporter: 'dot',
  projects: [
    { name: 'phone', use: { engine: 'phone' } },
    { name: 'chromium', use: { engine: 'chromium' } }
  ]
});
