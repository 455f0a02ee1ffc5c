/** The steps that the tests of recording share. */
import fs from 'node:fs/promises';
import { expect, type Page } from '@playwright/test';

import type { Fingers } from '../pads/Fingers';

const WAV_HEADER_BYTES = 44;

export const rows = (page: Page) => page.getByTestId(/^track-/);

const secondsOf = (text: string) =>
  text.split(':').reduce((total, part) => total * 60 + Number(part), 0);

export const shownSeconds = async (page: Page, testID: string) =>
  secondsOf(await page.getByTestId(testID).innerText());

/** By the take's own clock, so a busy machine makes no take too short. */
export const recordedFor = (page: Page, seconds: number) =>
  expect
    .poll(() => shownSeconds(page, 'record-elapsed'), {
      intervals: [50],
      timeout: (seconds + 20) * 1000
    })
    .toBeGreaterThanOrEqual(seconds);

export async function startTake(page: Page, fingers: Fingers) {
  await fingers.tap('record');
  await expect(page.getByTestId('record-elapsed')).toBeVisible();
}

export async function stopTake(page: Page, fingers: Fingers) {
  await fingers.tap('record');
  await expect(page.getByTestId('take-play')).toBeEnabled();
}

/** One hit of pad 0. Ends on Review. */
export async function recordTake(page: Page, fingers: Fingers, seconds = 1) {
  await startTake(page, fingers);
  await fingers.tap('pad-0');
  await recordedFor(page, seconds);
  await stopTake(page, fingers);
}

/** Ends on My tracks. */
export async function saveTake(page: Page) {
  await page.getByTestId('take-save').click();
  await expect(page.getByTestId('take-save-state')).toHaveText('Saved');
  await page.getByTestId('take-open-tracks').click();
}

export async function relaunchToTracks(page: Page) {
  await page.reload();
  await page.getByTestId('tab-tracks').click();
}

/** Shares the take on Review, and reads the file's left channel. */
export async function sharedWav(page: Page) {
  const downloading = page.waitForEvent('download');
  await page.getByTestId('take-share-file').click();
  const download = await downloading;
  const bytes = await fs.readFile(await download.path());
  const left = new Float32Array((bytes.length - WAV_HEADER_BYTES) / 4).map(
    (_, frame) => bytes.readInt16LE(WAV_HEADER_BYTES + frame * 4) / 32_767
  );
  return { left, fileName: download.suggestedFilename() };
}

export function setFreeBytes(page: Page, quota: number) {
  return page.evaluate(
    `void (navigator.storage.estimate = async () => ({ quota: ${quota}, usage: 0 }))`
  );
}
