/** What a sound's power spectrum says: its balance, and whether it is in tune. */
import FFT from 'fft.js';
import { SAMPLE_RATE_HZ } from 'shared';

import { isInKey, type Key, toHz } from '../score/harmony';
import { semitones, swing01 } from '../synth/curves';
import { type Sound, toMono } from '../synth/signal';

const SIZE = 16_384;
const BIN_HZ = SAMPLE_RATE_HZ / SIZE;
const [LOWEST_PITCH, HIGHEST_PITCH] = [27, 97];
const HARMONICS = 10;

const fft = new FFT(SIZE);
/** The squares of these windows add up to one at half overlap, so every sample counts alike. */
const WINDOW = Float64Array.from({ length: SIZE }, (_, i) =>
  Math.sqrt(swing01(i / SIZE))
);

/** Each bin's share of the whole sound's power. */
export function powerSpectrum(sound: Sound): Float64Array {
  const mono = toMono(sound)[0]!;
  const power = new Float64Array(SIZE / 2);
  const [block, bins] = [new Float64Array(SIZE), new Float64Array(2 * SIZE)];
  for (let start = -SIZE / 2; start < mono.length; start += SIZE / 2) {
    block.fill(0);
    const end = Math.min(SIZE, mono.length - start);
    for (let i = Math.max(0, -start); i < end; i++)
      block[i] = mono[start + i]! * WINDOW[i]!;
    fft.realTransform(bins, block);
    for (let k = 0; k < power.length; k++)
      power[k]! += bins[2 * k]! ** 2 + bins[2 * k + 1]! ** 2;
  }
  const total = power.reduce((a, b) => a + b);
  return power.map((bin) => bin / total);
}

export const centroidHz = (power: Float64Array): number =>
  power.reduce((total, bin, k) => total + bin * k * BIN_HZ, 0);

export const percentBetween = (
  power: Float64Array,
  lowHz: number,
  highHz = Infinity
): number =>
  100 * power.subarray(lowHz / BIN_HZ, highHz / BIN_HZ).reduce((a, b) => a + b);

/** The level around `hz`, taken widely enough to cover a stack of detuned voices. */
function levelNear(power: Float64Array, hz: number): number {
  const centre = hz / BIN_HZ;
  const reach = Math.max(1.5, centre * (semitones(0.6) - 1));
  let total = 0;
  for (let k = Math.ceil(centre - reach); k < centre + reach; k++)
    total += (power[k] ?? 0) * swing01(0.5 + (k - centre) / (2 * reach));
  return Math.sqrt(total);
}

/** How far the sound's strongest pitch, found by summing harmonics, is from a note of `key`. */
export function centsOffKey(power: Float64Array, key: Key): number {
  let [strongest, most] = [0, 0];
  for (let pitch = LOWEST_PITCH; pitch < HIGHEST_PITCH; pitch += 0.02) {
    let strength = 0;
    for (let n = 1; n <= HARMONICS; n++)
      strength += levelNear(power, n * toHz(pitch)) * 0.85 ** n;
    if (strength > most) [strongest, most] = [pitch, strength];
  }
  const notes = [-1, 0, 1]
    .map((step) => Math.round(strongest) + step)
    .filter((note) => isInKey(note, key));
  const offsets = notes.map((note) => Math.abs(note - strongest));
  return Math.round(100 * Math.min(...offsets));
}
