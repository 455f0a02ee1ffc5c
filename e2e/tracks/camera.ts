/** Fixtures for a browser whose camera films a test picture. */
import { launchChromium } from '../support';

export const FAKE_CAMERA = {
  browser: [
    async ({ browserName: _ }, use) => {
      const browser = await launchChromium([
        '--use-fake-device-for-media-stream'
      ]);
      await use(browser);
      await browser.close();
    },
    { scope: 'worker' }
  ]
};
