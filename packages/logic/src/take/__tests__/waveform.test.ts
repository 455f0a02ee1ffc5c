import fc from 'fast-check';

import { takeWaveform, WAVEFORM_BARS } from '../waveform';

/** Each bar is one second. */
const BAR = 48_000;
const frames = WAVEFORM_BARS * BAR;
const tone = (seconds, level) => [
  new Float32Array(seconds * BAR).map((_, at) => level * Math.sin(at / 5))
];
const samples = [tone(2, 0.8), tone(1, 0.4)];

const levels = (bar, gain) => ({
  type: 'levels',
  frame: bar * BAR,
  gains: new Array(24).fill(gain)
});
const start = (bar, slot, loops = false) => ({
  type: 'start',
  frame: Math.round(bar * BAR),
  voice: bar,
  slot,
  offsetFrames: 0,
  loops,
  fadesIn: false
});
const barsOf = (...commands) =>
  takeWaveform({ commands: [levels(0, 1), ...commands], frames }, samples);

test('a take without a sound is flat', () => {
  expect(barsOf()).toEqual(new Array(WAVEFORM_BARS).fill(0));
});

test('a hit shows where it was played, for as long and as loud as its sample', () => {
  expect(barsOf(start(1, 0), start(4, 1)).slice(0, 6)).toEqual([
    0, 1, 1, 0, 0.5, 0
  ]);
});

test('an octave up, a hit is half as long', () => {
  const rate = { type: 'rate', frame: 0, rate: 2 };
  expect(barsOf(rate, start(1, 0)).slice(0, 4)).toEqual([0, 1, 0, 0]);
});

test('a loop follows the mix until it is cut', () => {
  const cut = { type: 'cut', frame: 4.5 * BAR, voice: 0 };
  expect(barsOf(start(0, 1, true), levels(3, 0.25), cut).slice(0, 6)).toEqual([
    1, 1, 1, 0.25, 0.25, 0
  ]);
});

test('whatever was played, the bars run from 0 to exactly 1', () => {
  const times = fc.uniqueArray(fc.nat(6300), { minLength: 1 });
  fc.assert(
    fc.property(times, (hundredths) => {
      const bars = barsOf(
        ...hundredths
          .sort((a, b) => a - b)
          .map((at) => start(at / 100, at % 2, at % 7 === 0))
      );
      expect(Math.max(...bars)).toBe(1);
      expect(Math.min(...bars)).toBeGreaterThanOrEqual(0);
    })
  );
});
