/**
 * The preview in stop motion. The page's timers and its audio clock move only
 * together, and stand still for each touch and picture. So the film is smooth and
 * its sound in step, however slow the machine is.
 */
import path from 'node:path';
import type { CDPSession, Page } from '@playwright/test';

import { Fingers } from '../../e2e/pads/Fingers';

/** Shorter than the engine's tick, as a display's frame is. */
const LONGEST_STEP_MS = 17;

export class Shoot {
  readonly fingers: Fingers;
  /** Since the preset began to open. */
  nowMs = 0;

  constructor(
    private readonly page: Page,
    device: CDPSession
  ) {
    this.fingers = new Fingers(device);
  }

  /** Before the page is opened. Timers run freely until `openPads`. */
  static async prepare(page: Page) {
    await page.clock.install();
    await page.addInitScript({ path: path.join(__dirname, 'steppedAudio.js') });
    return new Shoot(page, await page.context().newCDPSession(page));
  }

  /** From Pack detail to the pad screen, at rest and without its first hint. */
  async openPads() {
    const { page } = this;
    await page.clock.pauseAt(Date.now() + 60_000);
    await page.getByTestId('pack-open').click();
    while (!(await page.getByTestId('pad-0').isVisible())) {
      await this.runTo(this.nowMs + LONGEST_STEP_MS);
    }
    await this.runTo(this.nowMs + 500);
    await this.fingers.tap('pads-hint');
    await page.addScriptTag({ path: path.join(__dirname, 'overlay.js') });
    await this.runTo(this.nowMs + 1000);
  }

  async runTo(timeMs: number) {
    const toMs = Math.round(timeMs);
    while (this.nowMs < toMs) {
      const stepMs = Math.min(LONGEST_STEP_MS, toMs - this.nowMs);
      this.nowMs += stepMs;
      await this.page.evaluate(`tape.runTo(${this.nowMs / 1000})`);
      await this.page.clock.runFor(stepMs);
    }
  }

  caption(text: string) {
    return this.page.evaluate((words) => {
      document.getElementById('caption').textContent = words;
    }, text);
  }

  picture(file: string) {
    return this.page.screenshot({ path: file, caret: 'initial' });
  }

  /** Stereo 32-bit floats, from `fromMs` until now. It ends the shoot. */
  async sound(fromMs: number) {
    const cut = `tape.cut(${fromMs / 1000}, ${this.nowMs / 1000})`;
    return Buffer.from(await this.page.evaluate<string>(cut), 'base64');
  }
}
