import { expect, type Page } from '@playwright/test';

import { peak, SECOND } from '../tools/sound-tests/rig/signals';
import { test } from './pads/test';
import { levelOf, slotsIn } from './pads/tonePack';
import {
  recordedFor,
  recordTake,
  relaunchToTracks,
  rows,
  setFreeBytes,
  sharedWav,
  shownSeconds,
  startTake
} from './tracks/steps';

const setVisibility = (page: Page, state: 'hidden' | 'visible') =>
  page.evaluate(`
    Object.defineProperty(document, 'visibilityState', { value: '${state}', configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  `);

const FILL_THE_DISK = `
  IDBObjectStore.prototype.put = Storage.prototype.setItem = () => {
    throw new DOMException('The disk is full', 'QuotaExceededError');
  }; 0`;

/** Loop 6 sounds up to the end of the only track, which is at least so long. */
async function expectLoopKept(page: Page, seconds: number) {
  await relaunchToTracks(page);
  await expect(rows(page)).toHaveText(/Not saved/);
  await rows(page).click();
  const { left } = await sharedWav(page);
  expect(left.length / SECOND).toBeGreaterThanOrEqual(seconds);
  expect(levelOf(left.subarray(0, SECOND / 10), 6)).toBeCloseTo(1, 1);
  expect(levelOf(left.subarray(-SECOND / 10), 6)).toBeCloseTo(1, 1);
}

test.describe('a take that began over a running loop', () => {
  test.beforeEach(async ({ page, fingers, ears }) => {
    await fingers.tap('pad-6');
    await ears.heard();
    await startTake(page, fingers);
    await recordedFor(page, 3);
    await ears.heard(0.3);
  });

  test('is there after a reload, up to its last second', async ({ page }) => {
    await expectLoopKept(page, 2.3);
  });

  test('stops with a message when the disk fills, and is there at the next launch', async ({
    page
  }) => {
    await page.evaluate(FILL_THE_DISK);
    await expect(page.getByTestId('toast')).toContainText('Storage is full');
    await expect(page.getByTestId('record-elapsed')).toBeHidden();
    await expectLoopKept(page, 2.3);
  });

  test('is kept when the player leaves the pads', async ({ page, fingers }) => {
    await fingers.tap('pads-back');
    await expect(page.getByTestId('toast')).toContainText('It’s in My tracks');
    await expectLoopKept(page, 3.3);
  });
});

test('an interruption 5 s in keeps a 5 s take, no missed step bursts out, and the next tap sounds', async ({
  page,
  fingers,
  ears
}) => {
  await fingers.tap('open-sequencer');
  await page.getByTestId('step-0-0').tap();
  await fingers.tap('sequencer-play');
  await page.getByTestId('sequencer-back').click();
  await startTake(page, fingers);
  await recordedFor(page, 5);
  await setVisibility(page, 'hidden');
  await expect(page.getByTestId('toast')).toContainText('It’s in My tracks');
  await page.waitForTimeout(2000);
  await ears.heard(0);
  await setVisibility(page, 'visible');

  await fingers.tap('pad-2');
  expect(slotsIn(await ears.heard(1))).toEqual([2]);
  await page.getByTestId('toast-action').click();
  expect([5, 6]).toContain(await shownSeconds(page, 'take-duration'));
  expect(peak((await sharedWav(page)).left)).toBeGreaterThan(0);
});

test('under 50 MB free, recording is blocked with a message', async ({
  page,
  fingers
}) => {
  await setFreeBytes(page, 49_999_999);
  await fingers.tap('record');
  await expect(page.getByTestId('toast')).toContainText('needs 50 MB');
  await expect(page.getByTestId('record-elapsed')).toBeHidden();
  await setFreeBytes(page, 50_000_000);
  await startTake(page, fingers);
});

test('without room for its WAV a take still plays, and is finished at the next launch', async ({
  page,
  fingers,
  ears
}) => {
  await recordTake(page, fingers);
  await setFreeBytes(page, 100_000);
  await page.getByTestId('take-save').click();
  await expect(page.getByTestId('take-save-fault')).toHaveText(
    /needs 5\.\d MB of free storage/
  );
  await ears.heard(0.1);
  await page.getByTestId('take-play').click();
  expect(slotsIn(await ears.heard(1.2))).toEqual([0]);
  await relaunchToTracks(page);
  await expect(rows(page)).toHaveText(/On this device/);
});
