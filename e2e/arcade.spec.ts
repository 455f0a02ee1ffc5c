import { expect, type Route } from '@playwright/test';
import { beatLengthMs, LATENCY_BPM, LATENCY_TAPS, LEVELS } from 'logic';

import { playChart, playTouches, touchesOf } from './arcade/play';
import { openLevel, passLevels } from './arcade/steps';
import { expectCoins, expectResult, test } from './arcade/test';
import { goBack, openLibrary, test as bareTest } from './support';

const [{ chart: FIRST }] = LEVELS;

test('Acceptance check 10: 85% on level 1 earns two stars and their coins, once', async ({
  page
}) => {
  const played = FIRST.filter((_, note) => ![3, 9, 16].includes(note % 20));
  await expectCoins(page, 0);
  await expect(page.getByTestId('level-2')).toBeDisabled();
  await openLevel(page, 'level-1');

  await playChart(page, played);
  await expectResult(page, 85, 2);
  await expect(page.getByTestId('level-coins')).toHaveText('+50 coins');

  await playChart(page, played, { button: 'level-replay' });
  await expectResult(page, 85, 2);
  await expect(page.getByTestId('level-coins')).toHaveText(/no coins/);

  await page.getByTestId('level-to-library').click();
  await expect(page.getByTestId('library-search')).toBeVisible();
  await expectCoins(page, 50);
  await page.reload();
  await page.getByTestId('tab-arcade').click();
  await expectCoins(page, 50);
  await expect(page.getByTestId('level-2')).toBeEnabled();
  await expect(page.getByTestId('level-3')).toBeDisabled();
});

test('hits 180 ms late score 0%, and 100% once tapping along has found the offset', async ({
  page
}) => {
  await openLevel(page, 'level-1');
  await playChart(page, FIRST, { lateMs: 180 });
  await expectResult(page, 0, 0);
  await expect(page.getByTestId('level-next')).toBeHidden();

  await page.getByTestId('level-latency').click();
  const beatMs = beatLengthMs(LATENCY_BPM);
  // Every fifth click is skipped, and two taps stray.
  const taps = Array.from({ length: LATENCY_TAPS }, (_, tap) => ({
    testId: 'latency-pad',
    timeMs: Math.floor(tap * 1.25) * beatMs + (tap % 7 === 3 ? 420 : 180)
  }));
  await playTouches(page, taps, { button: 'latency-start', leadMs: beatMs });
  await expect(page.getByTestId('latency-status')).toHaveText(/^Saved/);
  const found = await page.getByTestId('latency-value').textContent();
  expect(Math.abs(parseInt(found) - 180)).toBeLessThanOrEqual(15);

  await page.getByRole('button', { name: 'Back' }).click();
  await playChart(page, FIRST, { lateMs: 180, button: 'level-replay' });
  await expectResult(page, 100, 3);

  await page.reload();
  await page.getByTestId('tab-arcade').click();
  await expect(page.getByTestId('open-latency')).toContainText(found);
  await page.getByTestId('open-latency').click();
  await page.getByTestId('latency-reset').click();
  await goBack(page);
  await expect(page.getByTestId('open-latency')).toContainText(': 0 ms');
});

test('mashing every pad on the beat earns no star', async ({ page }) => {
  const mashed = FIRST.flatMap((note) =>
    [0, 1, 2, 3, 4, 5].map((pad) => ({ ...note, pad }))
  );
  await openLevel(page, 'level-1');
  await playChart(page, mashed, { lateMs: 50 });
  await expectResult(page, 16, 0);
  await page.getByTestId('level-to-arcade').click();
  await expectCoins(page, 0);
  await expect(page.getByTestId('level-2')).toBeDisabled();
});

test('offline, a level survives a pause and the background, and leads on', async ({
  page,
  context
}) => {
  await openLevel(page, 'level-1');
  await goBack(page);
  await context.setOffline(true);
  await openLevel(page, 'level-1');

  const touches = touchesOf(FIRST);
  const pause = { testId: 'run-pause', timeMs: 1200 };
  await playTouches(page, [...touches.slice(0, 2), pause]);
  await expect(page.getByTestId('run-score')).toHaveText('100%');

  await page.getByTestId('run-resume').waitFor();
  // In one go, so that the background comes within the count-in.
  await page.evaluate(async () => {
    const find = (id) => document.querySelector(`[data-testid="${id}"]`);
    find('run-resume').click();
    while (!find('run-count')) await new Promise(requestAnimationFrame);
    for (const value of ['hidden', 'visible']) {
      Object.defineProperty(document, 'visibilityState', {
        value,
        configurable: true
      });
      document.dispatchEvent(new Event('visibilitychange'));
    }
  });

  const resuming = { button: 'run-resume', followsLoop: true };
  await playTouches(page, touches.slice(2), resuming);
  await expectResult(page, 100, 3);

  await page.getByTestId('level-next').click();
  await expect(page.getByRole('heading', { name: /^2 · / })).toBeVisible();
  await playTouches(page, [{ ...pause, timeMs: 0 }]);
  await page.getByTestId('run-quit').click();
  await expectCoins(page, 75);
  await expect(page.getByTestId('level-3')).toBeDisabled();
});

test('level 4 wins a preset, which Library then shows and the pad screen opens', async ({
  page
}) => {
  const card = page.getByTestId('pack-card-high-score');
  await passLevels(page, 3);
  await page.getByTestId('tab-library').click();
  await expect(page.getByTestId('pack-card-first-light')).toBeVisible();
  await expect(card).toBeHidden();

  await page.getByTestId('tab-arcade').click();
  await openLevel(page, 'level-4');
  await playChart(page, LEVELS[3].chart);
  await expectResult(page, 100, 3);
  await page.getByTestId('level-prize').click();
  await page.getByTestId('pack-download').click();
  const withheld = page.getByTestId('preset-high-score-2');
  await expect(withheld).toContainText('level 10');
  await page.getByTestId('pack-open').click();
  await expect(
    page.getByRole('heading', { name: 'First prize' })
  ).toBeVisible();

  await page.reload();
  await card.click();
  await expect(page.getByTestId('preset-high-score-1')).toHaveRole('button');
  await expect(withheld).not.toHaveRole('button');
});

test('the last level can be played in full, across its changes of scene', async ({
  page
}) => {
  await passLevels(page, 9);
  await openLevel(page, 'level-10');
  await playChart(page, LEVELS[9].chart);
  await expectResult(page, 100, 3);
  await expect(page.getByTestId('level-prize')).toBeVisible();
  await expect(page.getByTestId('level-next')).toBeHidden();
});

bareTest(
  'the app starts before Skia has loaded, and a level says so if it never does',
  async ({ page, catalogue }) => {
    const skia = new Promise<Route>(
      (hold) => void page.route('**/*.wasm', hold)
    );
    await openLibrary(page, catalogue.url);
    await page.getByTestId('tab-arcade').click();
    await page.getByTestId('level-1').click();
    await page.getByTestId('preset-download').click();
    await expect(page.getByTestId('run-start')).toBeVisible();

    await page.route('**/*.wasm', (again) => again.abort());
    await (await skia).abort();
    await expect(page.getByTestId('level-notes')).toContainText('Reload');
  }
);
