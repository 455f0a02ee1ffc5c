import { expect } from '@playwright/test';

import { light, openPads, reopenPads, test } from './pads/test';
import { levelOf, slotsIn } from './pads/tonePack';

const SIZES = [
  [320, 568],
  [568, 320],
  [390, 844],
  [844, 390],
  [820, 1180],
  [1180, 820]
];

test('every control is a thumb wide, in view and clear of the others, at every size', async ({
  page
}) => {
  const controls = page.getByRole('button').or(page.getByRole('slider'));
  for (const [width, height] of SIZES) {
    await page.setViewportSize({ width, height });
    await expect(async () => {
      const boxes = await controls.evaluateAll((views) =>
        views.map((view) => ({
          id: view.dataset.testid,
          ...view.getBoundingClientRect().toJSON()
        }))
      );
      const faults = boxes.filter(
        (box) =>
          Math.min(box.width, box.height) < 44 ||
          Math.min(box.left, box.top, width - box.right, height - box.bottom) <
            0 ||
          boxes.some(
            (other) =>
              other !== box &&
              Math.min(box.right, other.right) -
                Math.max(box.left, other.left) >
                1 &&
              Math.min(box.bottom, other.bottom) -
                Math.max(box.top, other.top) >
                1
          )
      );
      expect(faults).toEqual([]);
      const first = boxes.find(({ id }) => id === 'pad-0');
      const bottomRow = boxes.filter(
        ({ id, top }) => /^pad-/.test(id) && top === first.top
      );
      expect(bottomRow).toHaveLength(width > height ? 4 : 3);
    }, `${width} × ${height}`).toPass({ timeout: 5000 });
  }
});

test('the keyboard plays pads, switches scenes, moves pitch and stops all', async ({
  page,
  ears
}) => {
  const press = async (...keys) => {
    for (const key of keys) await page.keyboard.press(key);
  };
  await press('KeyZ', 'BracketRight', 'KeyX');
  expect(slotsIn(await ears.heard())).toEqual([0, 13]);

  await press('BracketLeft', 'KeyQ', 'Equal', 'Equal', 'Equal', 'Minus');
  await expect(page.getByTestId('fx-pitch-value')).toHaveText('+2');
  expect(levelOf(await ears.after(), 6, 2 ** (2 / 12))).toBeCloseTo(1, 1);
  await press('Digit0');
  expect(slotsIn(await ears.after())).toEqual([6]);
  await press('Escape');
  expect(slotsIn(await ears.after())).toEqual([]);
});

test.describe('with a mouse', () => {
  test.use({ hasTouch: false, isMobile: false });

  test('the keys are shown, and a click plays a pad once', async ({
    page,
    ears
  }) => {
    await expect(page.getByTestId('pad-0')).toContainText('Z');
    await expect(page.getByTestId('stop-all')).toContainText('Esc');
    await page.getByTestId('pad-6').click();
    expect(slotsIn(await ears.after())).toEqual([6]);
  });
});

test.describe('with reduced motion', () => {
  test.use({ contextOptions: { reducedMotion: 'reduce' } });

  test('a held pad keeps its size, and its ring moves only by whole beats', async ({
    page,
    fingers,
    ears
  }) => {
    await fingers.down('pad-6', 'fx-filter');
    const turns = new Set();
    for (let look = 0; look < 12; look++) {
      await ears.heard(0.1);
      const styles = await page.getByTestId('pad-6').innerHTML();
      for (const [move] of styles.matchAll(/(rotate|scale)\(.*?\)/g))
        turns.add(move);
    }
    const quarters = [0, 90, 180, 270, 360].map((by) => `rotate(${by}deg)`);
    expect(turns.size).toBeGreaterThan(2);
    expect(['scale(1)', ...quarters]).toEqual(
      expect.arrayContaining([...turns])
    );
  });
});

test('a screen reader gets each pad’s name and state, and can press and adjust', async ({
  page,
  ears
}) => {
  const loop = page.getByRole('button', { name: '1000 Hz, loop' });
  await expect(loop).toHaveAccessibleDescription('Off');
  await loop.evaluate((view) => view.click());
  await expect(loop).toHaveAccessibleDescription('Playing');
  await expect(loop).toHaveAttribute('aria-pressed', 'true');

  const mix = page.getByRole('slider', { name: 'Mix' });
  for (let step = 0; step < 6; step++) await mix.press('ArrowRight');
  await expect(mix).toHaveAttribute('aria-valuetext', 'B only');
  await expect(loop).toHaveAccessibleDescription(
    'Playing, Silenced by the mix'
  );
  await mix.press('Backspace');
  expect(slotsIn(await ears.after())).toEqual([6]);

  for (const [key, slots] of [
    ['Enter', []],
    ['Space', [6]]
  ]) {
    await loop.press(key);
    expect(slotsIn(await ears.after())).toEqual(slots);
  }
});

test('a loop shows that it is queued until its beat', async ({
  page,
  fingers
}) => {
  await fingers.swipe('fx-pitch', -190);
  await fingers.tap('pad-6');
  // A second tap may fall just before a beat, so it is tried until one is seen to wait.
  await expect(async () => {
    await fingers.tap('pad-7');
    await expect(light(page, 7, 'waiting')).toHaveCSS('opacity', '1', {
      timeout: 700
    });
  }).toPass();
  await expect(light(page, 7, 'playing')).toHaveCSS('opacity', '1');
  await expect(light(page, 7, 'waiting')).toHaveCSS('opacity', '0');
});

test('the hint shows on the first visit only', async ({ page, fingers }) => {
  await expect(page.getByTestId('pads-hint')).toBeVisible();
  await fingers.tap('pads-hint');
  await expect(page.getByTestId('pads-hint')).toBeHidden();
  await reopenPads(page);
  await expect(page.getByTestId('pads-hint')).toBeHidden();
});

test('the background leaves no pad lit, and the next tap sounds', async ({
  page,
  fingers,
  ears
}) => {
  const show = (value) =>
    page.evaluate((value) => {
      Object.defineProperty(document, 'visibilityState', {
        value,
        configurable: true
      });
      document.dispatchEvent(new Event('visibilitychange'));
    }, value);
  await fingers.tap('pad-6');
  await expect(light(page, 6, 'playing')).toHaveCSS('opacity', '1');
  await show('hidden');
  await expect(light(page, 6, 'playing')).toHaveCSS('opacity', '0');
  await show('visible');
  await ears.heard();
  await fingers.tap('pad-0');
  expect(slotsIn(await ears.heard())).toEqual([0]);
});

test('a browser that holds the sound back gets Tap to start', async ({
  page,
  fingers,
  ears
}) => {
  await fingers.tap('pads-back');
  await expect
    .poll(() => page.evaluate('output.context.state'))
    .toBe('suspended');
  await page.evaluate(
    'void (output.context.resume = () => new Promise(() => {}))'
  );
  await openPads(page);
  await expect(page.getByTestId('tap-to-start')).toBeVisible();

  await page.evaluate('delete output.context.resume');
  await fingers.tap('tap-to-start');
  await expect(page.getByTestId('tap-to-start')).toBeHidden();
  await fingers.tap('pad-0');
  expect(slotsIn(await ears.heard())).toEqual([0]);
});

test('a damaged sample is named, and downloading again mends it', async ({
  page,
  fingers,
  ears
}) => {
  await fingers.tap('pads-back');
  await page.evaluate(async () => {
    const done = (request) =>
      new Promise(
        (resolve) => (request.onsuccess = () => resolve(request.result))
      );
    const db = await done(indexedDB.open('files'));
    const parts = db.transaction('parts', 'readwrite').objectStore('parts');
    const part = (await done(parts.getAll())).find(({ path }) =>
      path.endsWith('/3.flac')
    );
    await done(parts.put({ ...part, blob: new Blob(['not audio']) }));
  });
  await page.getByTestId('pack-open').click();
  await expect(page.getByText('The sound “700 Hz” is damaged')).toBeVisible();

  await page.getByRole('button', { name: 'Download', exact: true }).click();
  await fingers.tap('pad-3');
  expect(slotsIn(await ears.heard())).toEqual([3]);
});
