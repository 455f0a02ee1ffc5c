import { expect } from '@playwright/test';

import { goBack, openLibrary, test } from './support';

/** Runs in the page: `heardHz()` tells which of the fixtures' pitches are coming out. */
function listenToOutput() {
  const { connect } = AudioNode.prototype;
  let analyser;
  AudioNode.prototype.connect = function (target, ...rest) {
    if (
      target instanceof AudioDestinationNode &&
      this.context instanceof AudioContext
    ) {
      analyser ??= new AnalyserNode(this.context, { smoothingTimeConstant: 0 });
      connect.call(this, analyser);
    }
    return connect.call(this, target, ...rest);
  };
  window.heardHz = () => {
    if (analyser?.context.state !== 'running') return [];
    const levelsDb = new Float32Array(analyser.frequencyBinCount);
    analyser.getFloatFrequencyData(levelsDb);
    const binHz = analyser.context.sampleRate / analyser.fftSize;
    return [440, 660].filter((hz) => levelsDb[Math.round(hz / binHz)] > -50);
  };
}

/** Sooner than a preview ends by itself. */
const expectToHear = (page, pitchesHz) =>
  expect
    .poll(() => page.evaluate('heardHz()'), { timeout: 7000 })
    .toEqual(pitchesHz);

test.beforeEach(async ({ page, catalogue }) => {
  await page.addInitScript(listenToOutput);
  await openLibrary(page, catalogue.url);
});

test('previews play one at a time, a locked pack’s too', async ({ page }) => {
  await page.getByRole('button', { name: 'Preview Concrete' }).click();
  await expectToHear(page, [440]);
  await page.getByRole('button', { name: 'Preview Rave’s End' }).click();
  await expectToHear(page, [660]);
  await page.getByRole('button', { name: /^Stop the preview/ }).click();
  await expectToHear(page, []);
});

test('a preview stops when its card or its screen is left', async ({
  page
}) => {
  const leavings = [
    ['preview-night-shift', () => page.getByTestId('genre-trance').click()],
    [
      'preview-rave-s-end',
      () => page.getByTestId('pack-card-rave-s-end').click()
    ],
    ['pack-preview', () => goBack(page)],
    ['preview-rave-s-end', () => page.getByTestId('tab-tracks').click()]
  ];
  for (const [button, leave] of leavings) {
    await page.getByTestId(button).click();
    await expectToHear(page, [button === 'preview-night-shift' ? 440 : 660]);
    await leave();
    await expectToHear(page, []);
  }
});
