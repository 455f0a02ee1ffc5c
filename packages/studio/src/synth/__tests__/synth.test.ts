import { percentBetween, powerSpectrum } from '../../measure/spectrum';
import { swing01 } from '../curves';
import { saturate } from '../distortion';
import { limit } from '../limiter';
import { loudestLufs } from '../loudness';
import { oscillator } from '../oscillator';
import { amplify, peakOf } from '../signal';

/** The power under the fundamental of a faded one-second tone, where only aliases can fall. */
function aliasingDb(sound, hz) {
  const power = powerSpectrum(amplify(sound, swing01));
  return 10 * Math.log10(percentBetween(power, 100, hz / 2) / 100);
}

it('plays a high saw without aliasing', () => {
  expect(aliasingDb(oscillator('saw', 3521, 1), 3521)).toBeLessThan(-80);
});

it('saturates hard with little aliasing', () => {
  expect(
    aliasingDb(saturate(oscillator('sine', 3521, 1), 10), 3521)
  ).toBeLessThan(-50);
});

it('reads a 1 kHz sine at -20 dBFS in both channels as -20 LUFS', () => {
  expect(
    Math.abs(loudestLufs(amplify(oscillator('sine', 1000, 1), 0.1)) + 20)
  ).toBeLessThan(0.5);
});

it('limits a peak at the end of a loop without a step at the seam', () => {
  const loop = new Float32Array(9600).fill(0.4);
  loop[9590] = 1;
  limit([loop], 0.5);
  expect(peakOf([loop])).toBeCloseTo(0.5);
  expect(Math.abs(loop[0] - loop[9599])).toBeLessThan(0.001);
  expect(loop[4800]).toBeCloseTo(0.4);
});
