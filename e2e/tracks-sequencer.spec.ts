import { expect, type Page } from '@playwright/test';

import { onsets, peak, SECOND } from '../tools/sound-tests/rig/signals';
import { reopenPads, test } from './pads/test';
import { slotsIn } from './pads/tonePack';

/** At the pack's 120 BPM. */
const BEAT = SECOND / 2;

async function fill(page: Page, pad: number, steps: number[]) {
  for (const step of steps) await page.getByTestId(`step-${pad}-${step}`).tap();
}

const filled = (page: Page) => page.getByRole('checkbox', { checked: true });

test.beforeEach(({ fingers }) => fingers.tap('open-sequencer'));

test('Acceptance check 5: steps 1, 5, 9 and 13 of pad 1 sound on each beat at the preset’s BPM', async ({
  page,
  fingers,
  ears
}) => {
  await fill(page, 0, [0, 4, 8, 12]);
  expect(peak(await ears.heard(0.1))).toBe(0);
  await fingers.tap('sequencer-play');
  const heard = await ears.heard(3);
  const [first, ...later] = onsets(heard);
  expect(later.slice(0, 5).map((frame) => frame - first)).toEqual(
    [1, 2, 3, 4, 5].map((beat) => beat * BEAT)
  );
  expect(new Set(slotsIn(heard))).toEqual(new Set([0]));
  const playhead = page.getByTestId('sequencer-playhead');
  await expect(playhead).toHaveCSS('opacity', '1');

  await fingers.tap('sequencer-play');
  await expect(playhead).toHaveCSS('opacity', '0');
  expect(peak(await ears.after(0.8))).toBe(0);
});

test('a mouse reaches the last steps through the overview, and drags back', async ({
  page
}) => {
  const overview = page.getByTestId('sequencer-overview');
  const last = page.getByTestId('step-0-15');
  await page.getByTestId('step-0-0').click();
  await expect(last).not.toBeInViewport();
  const { x, y, width } = await overview.boundingBox();
  await page.mouse.move(x + width - 5, y + 20);
  await page.mouse.down();
  await expect(last).toBeInViewport({ ratio: 0.9 });
  await page.mouse.move(x + 5, y + 20, { steps: 4 });
  await page.mouse.up();
  await expect(page.getByTestId('step-0-0')).toBeInViewport({ ratio: 0.9 });
});

test('at 50% swing, every second step is half a step late', async ({
  page,
  fingers,
  ears
}) => {
  await fill(page, 0, [0, 5, 10, 13]);
  await fingers.swipe('sequencer-swing', 190);
  await expect(page.getByTestId('sequencer-swing-value')).toHaveText('50%');
  await fingers.tap('sequencer-play');
  const [first, ...later] = onsets(await ears.heard(2.2));
  const steps = later.map((frame) => (frame - first) / (BEAT / 4));
  expect(steps.slice(0, 3)).toEqual([5.5, 10, 13.5]);
});

test('an edit is heard on the next pass, and the pattern plays on under the pads', async ({
  page,
  fingers,
  ears
}) => {
  await fill(page, 0, [0]);
  await fingers.tap('sequencer-play');
  await fill(page, 1, [2]);
  await fill(page, 0, [0]);
  await page.getByTestId('sequencer-back').click();
  await ears.heard(0.6);
  await fingers.tap('pad-3');
  expect(new Set(slotsIn(await ears.heard(2.2)))).toEqual(new Set([1, 3]));
});

test('each scene’s pattern is saved to the preset, and both play after a restart', async ({
  page,
  fingers,
  ears
}) => {
  await fill(page, 2, [0]);
  await page.getByTestId('sequencer-back').click();
  await fingers.tap('scene-b', 'open-sequencer');
  await fill(page, 4, [4]);

  await reopenPads(page);
  await fingers.tap('open-sequencer');
  await expect(page.getByTestId('step-2-0')).toBeChecked();
  await expect(filled(page)).toHaveCount(1);
  await fingers.tap('sequencer-play');
  expect(new Set(slotsIn(await ears.heard(1.2)))).toEqual(new Set([2, 16]));
});

test('32 steps repeat the first 16, and nothing is removed without a question', async ({
  page,
  fingers
}) => {
  await fill(page, 0, [1]);
  await fingers.tap('sequencer-length-32');
  await expect(page.getByTestId('step-0-17')).toBeChecked();
  await fill(page, 11, [31]);
  await fingers.tap('sequencer-length-16');
  await page.getByTestId('answer-cancel').click();
  await expect(filled(page)).toHaveCount(3);
  await fingers.tap('sequencer-length-16');
  await page.getByTestId('answer-shorten').click();
  await expect(page.getByTestId(/^step-/)).toHaveCount(12 * 16);

  await page.getByTestId('sequencer-clear').click();
  await page.getByTestId('answer-clear').click();
  await expect(filled(page)).toHaveCount(0);
});

test('on the smallest phone, every step can be reached and is thumb-sized', async ({
  page
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await fill(page, 11, [15]);
  const { width, height } = await filled(page).boundingBox();
  expect(Math.min(width, height)).toBeGreaterThanOrEqual(44);
  await expect(page.getByTestId('sequencer-play')).toBeInViewport({ ratio: 1 });
});
