import { expect } from '@playwright/test';

import { Ears } from './pads/Ears';
import { Fingers } from './pads/Fingers';
import { inPage } from './pads/inPage';
import { light, openPads, PACK, test } from './pads/test';
import { levelOf, slotsIn } from './pads/tonePack';

const pads = (...indexes: number[]) => indexes.map((index) => `pad-${index}`);
/** Longer than a long-press. */
const HOLD_S = 0.9;

test('the first touch sounds, before it lifts', async ({ page, context }) => {
  const fresh = await context.newPage();
  const device = await context.newCDPSession(fresh);
  const fingers = new Fingers(device);
  await Ears.install(fresh);
  await fresh.goto(page.url());
  expect(await inPage(device, 'navigator.userActivation.hasBeenActive')).toBe(
    false
  );

  await fingers.tap(`pack-card-${PACK.pack.id}`, 'pack-open');
  await fingers.down('pad-0');
  expect(slotsIn(await new Ears(device).heard())).toEqual([0]);
});

test('a pad plays from the moment that it is on the page', async ({
  page,
  fingers,
  ears
}) => {
  await fingers.tap('pads-back');
  await page.evaluate(() => {
    const watcher = new MutationObserver(() => {
      const pad = document.querySelector('[data-testid="pad-0"]');
      if (!pad) return;
      watcher.disconnect();
      const { x, y } = pad.getBoundingClientRect();
      const touch = { pointerId: 1, bubbles: true, clientX: x, clientY: y };
      for (const type of ['pointerdown', 'pointerup'])
        pad.dispatchEvent(new PointerEvent(type, touch));
    });
    watcher.observe(document.body, { childList: true, subtree: true });
  });
  await openPads(page);
  expect(slotsIn(await ears.heard())).toEqual([0]);
});

test('three fingers at once give three sounds', async ({ fingers, ears }) => {
  await fingers.down(...pads(0, 2, 4));
  expect(slotsIn(await ears.heard())).toEqual([0, 2, 4]);
});

test('ten fingers at once give ten sounds', async ({ fingers, ears }) => {
  const ten = [0, 1, 2, 3, 4, 5, 6, 7, 8, 9];
  await fingers.down(...pads(...ten));
  expect([...new Set(slotsIn(await ears.heard(0.8)))]).toEqual(ten);
});

test('a second finger on a held pad plays it again', async ({
  fingers,
  ears
}) => {
  // The finger on the filter keeps the hold from becoming a long-press.
  const [, first] = await fingers.down('fx-filter', 'pad-1');
  expect(slotsIn(await ears.heard())).toEqual([1]);
  await fingers.down({ x: first.x + 20, y: first.y });
  expect(slotsIn(await ears.heard())).toEqual([1]);
});

test('the gap between two pads belongs to the nearer one', async ({
  fingers,
  ears
}) => {
  const [left, right] = [
    await fingers.find('pad-0'),
    await fingers.find('pad-1')
  ];
  await fingers.tap({ x: (left.x + right.x) / 2 + 2, y: left.y });
  expect(slotsIn(await ears.heard())).toEqual([1]);
});

test('holding one pad, tapping another and dragging pitch all work at once', async ({
  page,
  fingers,
  ears
}) => {
  const [pitch] = await fingers.down('fx-pitch', 'pad-0');
  await fingers.tap('pad-2');
  expect(slotsIn(await ears.heard())).toEqual([0, 2]);

  await fingers.move(pitch, 200);
  await expect(page.getByTestId('fx-pitch-value')).toHaveText('+12');
  await fingers.tap('scene-b', 'pad-1');
  expect(levelOf(await ears.heard(HOLD_S), 13, 2)).toBeCloseTo(1, 1);
  await expect(page.getByTestId('pad-settings')).toBeHidden();
});

test('a touch that lands with a scene button’s plays the new scene', async ({
  fingers,
  ears
}) => {
  await fingers.down('scene-b', 'pad-0');
  expect(slotsIn(await ears.heard())).toEqual([12]);
});

test('cancelled touches hold no pad and open no sheet, and the next tap sounds', async ({
  page,
  fingers,
  ears
}) => {
  const face = page
    .getByTestId('pad-1')
    .getByTestId('shown-face')
    .locator('> *');
  await fingers.down(...pads(0, 1, 2));
  await expect(face).not.toHaveCSS('transform', 'matrix(1, 0, 0, 1, 0, 0)');
  await fingers.cancel();
  await ears.heard(HOLD_S);
  await expect(face).toHaveCSS('transform', 'matrix(1, 0, 0, 1, 0, 0)');
  await expect(page.getByTestId('pad-settings')).toBeHidden();

  await fingers.down('pad-1');
  expect(slotsIn(await ears.heard())).toEqual([1]);
  await expect(page.getByTestId('pad-settings')).toBeVisible();
});

test('a slide over three one-shots plays each once, and a wobble no more', async ({
  fingers,
  ears
}) => {
  const across =
    (await fingers.find('pad-1')).x - (await fingers.find('pad-0')).x;
  const [finger] = await fingers.down('pad-0');
  await fingers.move(finger, 2 * across);
  expect(slotsIn(await ears.heard())).toEqual([0, 1, 2]);

  await fingers.move(finger, 1.5 - across / 2);
  for (const dx of [-3, 3, -3, 3]) await fingers.move(finger, dx);
  expect(slotsIn(await ears.heard())).toEqual([]);
});

test('a slide neither starts nor stops a loop', async ({ fingers, ears }) => {
  await fingers.tap('pad-6');
  const up = (await fingers.find('pad-9')).y - (await fingers.find('pad-3')).y;
  const [finger] = await fingers.down('pad-3');
  await fingers.move(finger, 0, up);
  expect(slotsIn(await ears.after(HOLD_S))).toEqual([6]);
});

test('a long-press opens the settings, and the loop that it stopped rejoins', async ({
  page,
  fingers,
  ears
}) => {
  await fingers.tap('pad-9', 'pad-10');
  await ears.heard(0.7);
  await fingers.down('pad-9');
  await expect(page.getByTestId('pad-settings')).toContainText('1300 Hz');
  await fingers.up();
  expect(slotsIn(await ears.after(0.8))).toEqual([9, 10]);

  await fingers.tap('pad-10');
  expect(slotsIn(await ears.after())).toEqual([9]);
});

test('there is no long-press while recording', async ({
  page,
  fingers,
  ears
}) => {
  await fingers.tap('record');
  await expect(page.getByTestId('record-elapsed')).toBeVisible();
  await fingers.down('pad-0');
  expect(slotsIn(await ears.heard(HOLD_S))).toEqual([0]);
  await expect(page.getByTestId('pad-settings')).toBeHidden();
});

test('a hit renders nothing in React, and an idle screen draws no frame', async ({
  page,
  fingers,
  ears
}) => {
  await ears.heard(1);
  const work = () => page.evaluate(() => ({ ...window.work }));
  const before = await work();
  expect(before.commits).toBeGreaterThan(0);

  await fingers.tap(...pads(0, 1, 1, 6, 7));
  await expect(light(page, 7, 'playing')).toHaveCSS('opacity', '1');
  await fingers.tap(...pads(6, 7));
  await expect(light(page, 7, 'playing')).toHaveCSS('opacity', '0');
  await ears.heard(0.6);
  const after = await work();
  expect(after.commits).toBe(before.commits);

  await ears.heard(0.5);
  expect((await work()).frames).toBe(after.frames);
});

test('Back leaves the pads in silence, and goes back only once', async ({
  page,
  fingers,
  ears
}) => {
  await fingers.tap('pad-6', 'metronome');
  expect(slotsIn(await ears.after())).toContain(6);
  await fingers.tap('pads-back');
  await expect
    .poll(() => page.evaluate('output.context.state'))
    .toBe('suspended');
  await expect(page.getByTestId('pack-open')).toBeVisible();
});
