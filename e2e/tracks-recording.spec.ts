import { expect } from '@playwright/test';

import {
  differenceDb,
  onsets,
  peak,
  SECOND
} from '../tools/sound-tests/rig/signals';
import { goBack, storedPaths } from './support';
import { test } from './pads/test';
import { levelOf, slotsIn } from './pads/tonePack';
import {
  recordedFor,
  recordTake,
  relaunchToTracks,
  rows,
  saveTake,
  sharedWav,
  shownSeconds,
  startTake,
  stopTake
} from './tracks/steps';

const takePaths = async (page) =>
  (await storedPaths(page)).filter((path) => path.startsWith('takes/'));

test('Acceptance check 6: 10 s of play show as about 10 s in Review, and Save puts them in My tracks', async ({
  page,
  fingers,
  ears
}) => {
  await startTake(page, fingers);
  for (const [pad, second] of [0, 3, 6, 8].entries()) {
    await recordedFor(page, second);
    await fingers.tap(`pad-${pad}`);
  }
  await recordedFor(page, 10);
  await stopTake(page, fingers);
  await expect(page.getByTestId('take-duration')).toHaveText(/^0:1[01]$/);
  const duration = await page.getByTestId('take-duration').innerText();

  await ears.heard(0.1);
  await page.getByTestId('take-play').click();
  expect(slotsIn(await ears.heard(4.5))).toEqual([0, 1]);

  await saveTake(page);
  await expect(rows(page)).toHaveCount(1);
  for (const text of ['Take 1', 'Test Tones', duration, 'On this device']) {
    await expect(rows(page)).toContainText(text);
  }
  await rows(page).click();
  const { left } = await sharedWav(page);
  expect(Math.floor(left.length / SECOND)).toBe(Number(duration.slice(2)));
  expect(slotsIn(left)).toEqual([0, 1, 2, 3]);
  expect(levelOf(left, 2)).toBeCloseTo(1, 1);
});

test('Acceptance check 7: a swipe and a confirmation delete the only track, and the list is empty', async ({
  page,
  fingers
}) => {
  await recordTake(page, fingers);
  await saveTake(page);
  const row = await rows(page).getAttribute('data-testid');
  await fingers.swipe(row, -140);
  await page.getByTestId('answer-cancel').click();
  await expect.poll(async () => (await rows(page).boundingBox()).x).toBe(17);
  expect(await takePaths(page)).not.toEqual([]);

  await fingers.swipe(row, -140);
  await page.getByTestId('answer-delete').click();
  await expect(page.getByText('Record your first track')).toBeVisible();
  await expect.poll(() => takePaths(page)).toEqual([]);
  await relaunchToTracks(page);
  await expect(page.getByText('Record your first track')).toBeVisible();
});

test('a track is also deleted by its button, and by a drag with a mouse', async ({
  page,
  fingers
}) => {
  await recordTake(page, fingers);
  await saveTake(page);
  const { x, y } = await fingers.find(
    await rows(page).getAttribute('data-testid')
  );
  await page.mouse.move(x, y);
  await page.mouse.down();
  await page.mouse.move(x - 140, y, { steps: 10 });
  await page.mouse.up();
  await page.getByTestId('answer-cancel').click();
  await page.getByRole('button', { name: 'Delete Take 1' }).click();
  await page.getByTestId('answer-delete').click();
  await expect(rows(page)).toHaveCount(0);
});

test('the file is what was heard: steps and a loop, through the filter', async ({
  page,
  fingers,
  ears
}) => {
  await fingers.swipe('fx-filter', -30);
  await fingers.tap('open-sequencer');
  for (const step of ['step-0-0', 'step-1-5']) {
    await page.getByTestId(step).tap();
  }
  await page.getByTestId('sequencer-back').click();
  await ears.heard(0.1);
  await startTake(page, fingers);
  await fingers.tap('open-sequencer', 'sequencer-play');
  await page.getByTestId('sequencer-back').click();
  await fingers.tap('pad-6');
  const live = await ears.heard(2.5);
  await stopTake(page, fingers);

  const { left } = await sharedWav(page);
  const fromOnset = (samples) =>
    samples.subarray(onsets(samples)[0]).subarray(0, 2.4 * SECOND);
  expect(new Set(slotsIn(left))).toEqual(new Set([0, 1, 6]));
  expect(differenceDb(fromOnset(live), fromOnset(left))).toBeLessThan(-40);
});

test('with only the metronome on, every sample of the take is 0', async ({
  page,
  fingers,
  ears
}) => {
  await fingers.tap('metronome');
  await startTake(page, fingers);
  expect(onsets(await ears.heard(2)).length).toBeGreaterThanOrEqual(4);
  await recordedFor(page, 10);
  await stopTake(page, fingers);
  const { left } = await sharedWav(page);
  expect(left.length).toBeGreaterThanOrEqual(10 * SECOND);
  expect(peak(left)).toBe(0);
});

test('a tap on the waveform seeks, before saving and after', async ({
  page,
  fingers,
  ears
}) => {
  await startTake(page, fingers);
  await fingers.tap('pad-0');
  await recordedFor(page, 3);
  await fingers.tap('pad-1');
  await recordedFor(page, 4);
  await stopTake(page, fingers);
  await ears.heard(0.1);
  await fingers.tap('take-waveform');
  await expect(page.getByTestId('take-position')).toHaveText('0:02');
  await page.getByTestId('take-play').click();
  expect(slotsIn(await ears.heard(2.5))).toEqual([1]);

  await saveTake(page);
  await rows(page).click();
  const play = page.getByTestId('take-play');
  await expect(play).toBeEnabled();
  await fingers.tap('take-waveform');
  const audio = page.getByTestId('take-audio').locator('video');
  const played = () => audio.evaluate((media) => media.currentTime);
  await expect.poll(played).toBeGreaterThanOrEqual(2);
  await play.click();
  await expect.poll(played).toBeGreaterThanOrEqual(4);
  await expect(play).toHaveAccessibleName('Play');
  await play.click();
  await expect.poll(() => shownSeconds(page, 'take-position')).toBe(1);
});

test('leaving Review without saving asks first', async ({ page, fingers }) => {
  await recordTake(page, fingers);
  await goBack(page);
  await page.getByTestId('answer-cancel').click();
  await goBack(page);
  await page.getByTestId('answer-discard').click();
  await expect(page.getByTestId('pad-0')).toBeVisible();
  await expect.poll(() => takePaths(page)).toEqual([]);

  await recordTake(page, fingers);
  await goBack(page);
  await page.getByTestId('answer-save').click();
  await expect(page.getByTestId('pad-0')).toBeVisible();
  await relaunchToTracks(page);
  await expect(rows(page)).toHaveText(/On this device/);
});

test('a name with slashes, quotes or emoji is only a name, and holds 40 characters', async ({
  page,
  fingers
}) => {
  const odd = '../"a"/<b>{{name}} $t(x) 🎧\'s';
  await recordTake(page, fingers);
  const field = page.getByTestId('take-name');
  const problem = page.getByText('Use 1 to 40 characters.');
  for (const [name, isRefused] of [
    ['  ', true],
    ['🎧'.repeat(40), false],
    ['x'.repeat(41), true],
    [odd, false]
  ] as const) {
    await field.fill(name);
    await expect(problem).toBeVisible({ visible: isRefused });
  }
  expect((await sharedWav(page)).fileName).toMatch(/^[^/"]*🎧's\.wav$/);
  for (const path of await takePaths(page)) {
    expect(path).toMatch(/^takes\/[\w-]{36}\/\w+\.\w+$/);
  }
  await relaunchToTracks(page);
  await expect(rows(page)).toContainText(odd);
  await page.getByTestId(/^delete-track-/).click();
  await expect(page.getByTestId('question')).toContainText(odd);
});
