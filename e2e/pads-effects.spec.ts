import { expect } from '@playwright/test';

import { frequencyHz, onsets, peak } from '../tools/sound-tests/rig/signals';
import { Ears } from './pads/Ears';
import { light, reopenPads, test } from './pads/test';
import { hzOf, levelOf, slotsIn, UNMIXED_LOOP } from './pads/tonePack';

/** From the middle of the pitch control, at a phone's width. */
const FIVE_SEMITONES_PT = 78;

function pitchOfHit(heard: Float32Array) {
  const [onset] = onsets(heard);
  return frequencyHz(heard, onset + 1000, onset + 5000);
}

test('Acceptance check 3: a loop goes on in scene B, and the mix at B silences A’s crossfade pads', async ({
  page,
  fingers,
  ears
}) => {
  await fingers.tap('pad-6', `pad-${UNMIXED_LOOP}`);
  await ears.heard(0.7);
  await fingers.tap('scene-b');
  await expect(page.getByTestId('pad-6')).toContainText(`${hzOf(18)} Hz`);
  expect(slotsIn(await ears.after())).toEqual([6, UNMIXED_LOOP]);

  await fingers.tap('pad-7');
  await fingers.swipe('fx-mix', 95);
  await expect(page.getByTestId('fx-mix-value')).toHaveText('B only');
  const heard = await ears.after(0.8);
  expect(levelOf(heard, 6)).toBeLessThan(0.001);
  expect(levelOf(heard, UNMIXED_LOOP)).toBeCloseTo(1, 1);
  expect(levelOf(heard, 19)).toBeCloseTo(1, 1);

  await fingers.tap('scene-a');
  await expect(light(page, 6, 'silenced')).toHaveCSS('opacity', '1');
  await expect(light(page, UNMIXED_LOOP, 'silenced')).toHaveCSS('opacity', '0');
});

test('Acceptance check 4: a pad sounds higher at pitch +5, and a double-tap returns to 0', async ({
  page,
  fingers,
  ears
}) => {
  await fingers.swipe('fx-pitch', FIVE_SEMITONES_PT);
  await expect(page.getByTestId('fx-pitch-value')).toHaveText('+5');
  await expect(page.getByTestId('bpm')).toHaveText('120 → 160 BPM');
  await fingers.tap('pad-0');
  expect(pitchOfHit(await ears.heard())).toBeCloseTo(400 * 2 ** (5 / 12), 0);

  await fingers.doubleTap('fx-pitch');
  await expect(page.getByTestId('fx-pitch-value')).toHaveText('0');
  await expect(page.getByTestId('bpm')).toHaveText('120 BPM');
  await fingers.tap('pad-0');
  expect(pitchOfHit(await ears.heard())).toBeCloseTo(400, 0);
});

test('pitch is heard while the finger moves, shown clear of it, and stored when it lifts', async ({
  page,
  fingers,
  ears
}) => {
  const stored = () =>
    page.evaluate(() =>
      Object.keys(localStorage).filter((key) => key.includes('effects/'))
    );
  await fingers.tap('pad-6');
  const [finger] = await fingers.down('fx-pitch');
  await fingers.move(finger, FIVE_SEMITONES_PT);
  expect(levelOf(await ears.after(), 6, 2 ** (5 / 12))).toBeCloseTo(1, 1);

  const bubble = page.getByTestId('fx-pitch-bubble');
  for (const dy of [0, -120]) {
    await fingers.move(finger, 0, dy);
    await expect(bubble).toHaveText('+5');
    await expect(bubble).toHaveCSS('opacity', '1');
    await expect
      .poll(async () => {
        const { y, height } = await bubble.boundingBox();
        return finger.y - y - height;
      })
      .toBeGreaterThanOrEqual(44);
  }
  expect(await stored()).toEqual([]);
  await fingers.up();
  await expect.poll(stored).toHaveLength(1);
});

test('a touch alone changes no value, wherever it lands', async ({
  page,
  fingers,
  ears
}) => {
  await fingers.swipe('fx-pitch', FIVE_SEMITONES_PT);
  const { y } = await fingers.find('fx-pitch');
  await fingers.tap({ x: 30, y }, 'pad-0');
  expect(levelOf(await ears.heard(), 0, 2 ** (5 / 12))).toBeCloseTo(1, 1);
  await expect(page.getByTestId('fx-pitch-value')).toHaveText('+5');
});

test('the filter cuts the highs to the left and the lows to the right', async ({
  page,
  fingers,
  ears
}) => {
  await fingers.tap('pad-6', 'scene-b', 'pad-11');
  await fingers.swipe('fx-filter', -40);
  await expect(page.getByTestId('fx-filter-value')).toContainText('LP');
  const dark = await ears.after(0.8);
  expect(levelOf(dark, 23)).toBeLessThan(levelOf(dark, 6) / 3);

  await fingers.doubleTap('fx-filter');
  await fingers.swipe('fx-filter', 62);
  await expect(page.getByTestId('fx-filter-value')).toContainText('HP');
  const thin = await ears.after();
  expect(levelOf(thin, 6)).toBeLessThan(levelOf(thin, 23) / 3);
});

test('the metronome clicks on each beat, until Stop all silences everything', async ({
  page,
  fingers,
  ears
}) => {
  await fingers.tap('metronome');
  await expect(page.getByTestId('metronome')).toHaveAttribute(
    'aria-pressed',
    'true'
  );
  const [first, second] = onsets(await ears.heard(0.8));
  expect(second - first).toBeCloseTo(24_000, -1);

  await fingers.tap('pad-6');
  await expect(light(page, 6, 'playing')).toHaveCSS('opacity', '1');
  await fingers.tap('stop-all');
  await ears.heard(0.2);
  expect(peak(await ears.heard(0.6))).toBe(0);
  await expect(light(page, 6, 'playing')).toHaveCSS('opacity', '0');
  await expect(page.getByTestId('metronome')).toHaveAttribute(
    'aria-pressed',
    'false'
  );
});

test('pad settings apply live, are kept with the effects, and can be reset', async ({
  page,
  fingers,
  ears
}) => {
  await fingers.tap('pad-9');
  await page.keyboard.press('Shift+Digit1');
  await fingers.swipe('pad-volume', 190);
  await expect(page.getByTestId('pad-volume-value')).toHaveText('100');
  expect(levelOf(await ears.after(), 9)).toBeCloseTo(2, 1);
  await fingers.tap('pad-in-crossfade', 'mute-group-2', 'pad-settings-done');
  await expect(page.getByTestId('pad-settings')).toBeHidden();
  await fingers.swipe('fx-mix', 95);

  await reopenPads(page);
  await expect(page.getByTestId('fx-mix-value')).toHaveText('B only');
  await fingers.tap('pad-9');
  await page.keyboard.press('Shift+Digit1');
  await expect(page.getByTestId('mute-group-2')).toHaveAttribute(
    'aria-pressed',
    'true'
  );
  const reopened = new Ears(await page.context().newCDPSession(page));
  expect(levelOf(await reopened.after(), 9)).toBeCloseTo(2, 1);

  await fingers.tap('pad-settings-reset');
  await expect(page.getByTestId('pad-volume-value')).toHaveText('50');
  expect(levelOf(await reopened.after(), 9)).toBeLessThan(0.001);
});

test('two pads given one mute group cut each other', async ({
  page,
  fingers,
  ears
}) => {
  for (const key of ['Digit1', 'Digit2']) {
    await page.keyboard.press(`Shift+${key}`);
    await fingers.tap('mute-group-1', 'pad-settings-play', 'pad-settings-done');
    await expect(page.getByTestId('pad-settings')).toBeHidden();
  }
  expect(slotsIn(await ears.after(0.8))).toEqual([10]);
});
