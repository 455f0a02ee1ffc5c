/** The system's Chromium where there is one, and otherwise Playwright's own. */
import fs from 'node:fs';

import { chromium, type Browser } from '@playwright/test';

const SYSTEM_CHROMIUM = '/usr/bin/chromium';

export const executablePath = fs.existsSync(SYSTEM_CHROMIUM)
  ? SYSTEM_CHROMIUM
  : undefined;

/** The options of a page or context that stands for a phone. */
export const PHONE = {
  hasTouch: true,
  isMobile: true,
  viewport: { width: 390, height: 844 }
};

export function launchChromium(args: string[] = []): Promise<Browser> {
  return chromium.launch({ executablePath, args });
}
