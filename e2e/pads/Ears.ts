/** What came out of the page's audio output, and which sines are in it. */
import path from 'node:path';
import type { CDPSession, Page } from '@playwright/test';
import { SAMPLE_RATE_HZ } from 'shared';

import { inPage } from './inPage';

const BLOCK_FRAMES = 128;
/** 20 ms: sines that are multiples of 100 Hz apart do not leak into each other. */
const WINDOW_FRAMES = 960;

export class Ears {
  private from = 0;

  constructor(private readonly device: CDPSession) {}

  /** Before the page is opened. */
  static install(page: Page) {
    return page.addInitScript({
      path: path.join(__dirname, 'recordOutput.js')
    });
  }

  /** Lets `seconds` more play, and returns all since the last call. */
  async heard(seconds = 0.4): Promise<Float32Array> {
    const ahead = Math.ceil((seconds * SAMPLE_RATE_HZ) / BLOCK_FRAMES);
    const script = `output.read(${this.from}, ${ahead})`;
    const samples = Float32Array.from(await inPage(this.device, script));
    this.from += samples.length / BLOCK_FRAMES;
    return samples;
  }

  /** Lets `seconds` more play, and returns only their last tenth of a second. */
  async after(seconds = 0.4): Promise<Float32Array> {
    return (await this.heard(seconds)).subarray(-SAMPLE_RATE_HZ / 10);
  }
}

/** The amplitude of one sine, window by window. */
export function envelope(samples: Float32Array, hz: number): number[] {
  const levels = [];
  for (let at = 0; at + WINDOW_FRAMES <= samples.length; at += WINDOW_FRAMES) {
    let [real, imaginary] = [0, 0];
    for (let frame = 0; frame < WINDOW_FRAMES; frame++) {
      const hann = 1 - Math.cos((2 * Math.PI * frame) / WINDOW_FRAMES);
      const angle = (2 * Math.PI * hz * frame) / SAMPLE_RATE_HZ;
      real += samples[at + frame] * hann * Math.cos(angle);
      imaginary += samples[at + frame] * hann * Math.sin(angle);
    }
    levels.push((2 * Math.hypot(real, imaginary)) / WINDOW_FRAMES);
  }
  return levels;
}
