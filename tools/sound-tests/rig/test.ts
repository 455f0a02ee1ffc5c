/** Playwright's `test`, with `play`: runs a script on this project's engine. */
import { test as base } from '@playwright/test';

import { startEngine, type EngineName, type Play } from './players';

export { expect } from '@playwright/test';

export const test = base.extend<object, { engine: EngineName; play: Play }>({
  engine: ['phone', { option: true, scope: 'worker' }],
  play: [
    async ({ engine }, use) => {
      const { play, stop } = await startEngine(engine);
      await use(play);
      await stop();
    },
    { scope: 'worker' }
  ]
});
