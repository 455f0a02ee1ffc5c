import { expect, type Page } from '@playwright/test';

import { storedPaths } from './support';
import { test as base } from './pads/test';
import { slotsIn } from './pads/tonePack';
import { FAKE_CAMERA } from './tracks/camera';
import {
  recordTake,
  relaunchToTracks,
  rows,
  saveTake,
  sharedWav
} from './tracks/steps';

const test = base.extend(FAKE_CAMERA);

/** Notes every request for a device, and every track that was handed out. */
const WATCH_DEVICES = `
  window.asked = [];
  window.tracks = [];
  const open = navigator.mediaDevices.getUserMedia.bind(navigator.mediaDevices);
  navigator.mediaDevices.getUserMedia = async (wanted) => {
    asked.push(...Object.keys(wanted));
    const stream = await open(wanted);
    tracks.push(...stream.getTracks());
    return stream;
  }; 0`;

const viewfinder = (page: Page) => page.getByTestId('camera').locator('video');
const timeOf = (video) => video.evaluate((media) => media.currentTime);

test.beforeEach(({ page }) => page.evaluate(WATCH_DEVICES));

test('a filmed take has a silent video that plays beside it, and goes with it', async ({
  page,
  context,
  fingers,
  ears
}) => {
  await context.grantPermissions(['camera']);
  await fingers.tap('camera');
  await expect.poll(() => timeOf(viewfinder(page))).toBeGreaterThan(0);
  await recordTake(page, fingers, 2);
  expect(new Set(await page.evaluate('asked'))).toEqual(new Set(['video']));
  await expect
    .poll(() => page.evaluate(`tracks.some((t) => t.readyState === 'live')`))
    .toBe(false);

  const video = page.getByTestId('take-video').locator('video');
  await ears.heard(0.1);
  await page.getByTestId('take-play').click();
  expect(slotsIn(await ears.heard(1))).toEqual([0]);
  await expect.poll(() => timeOf(video)).toBeGreaterThan(1);

  await saveTake(page);
  await relaunchToTracks(page);
  await rows(page).click();
  await page.getByTestId('take-play').click();
  await expect.poll(() => timeOf(video)).toBeGreaterThan(0.5);
  await page.getByTestId('take-delete').click();
  await page.getByTestId('answer-delete').click();
  await expect(page.getByText('Record your first track')).toBeVisible();
  await expect
    .poll(async () => (await storedPaths(page)).join())
    .not.toContain('takes/');
});

test('the camera is asked for only when chosen, and a denial leaves audio only', async ({
  page,
  context,
  fingers
}) => {
  await context.grantPermissions([]);
  expect(await page.evaluate('asked')).toEqual([]);
  await fingers.tap('camera');
  await expect(page.getByTestId('toast')).toContainText('audio only');
  await expect(viewfinder(page)).toHaveCount(0);
  await recordTake(page, fingers);
  await expect(page.getByTestId('take-video')).toHaveCount(0);
  expect(slotsIn((await sharedWav(page)).left)).toEqual([0]);
  expect(await page.evaluate('asked')).toEqual(['video']);
});

test('Review chooses the camera for the next take', async ({
  page,
  context,
  fingers
}) => {
  await context.grantPermissions(['camera']);
  await recordTake(page, fingers);
  await page.getByTestId('take-camera').click();
  await expect(page.getByTestId('take-camera')).toBeChecked();
  await page.getByTestId('take-delete').click();
  await page.getByTestId('answer-delete').click();
  await expect.poll(() => timeOf(viewfinder(page))).toBeGreaterThan(0);
});
