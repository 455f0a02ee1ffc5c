/**
 * A state-variable filter, 12 dB an octave, that stays stable however fast its
 * cutoff moves. Every function here works in place.
 */
import { SAMPLE_RATE_HZ } from 'shared';

import {
  BLOCK_FRAMES,
  type Channel,
  type Curve,
  fromDb,
  type Sound,
  toSeconds,
  valueAt
} from './signal';

const FLAT_Q = Math.SQRT1_2;
const HIGHEST_HZ = 21_000;
/** Keeps a decaying state out of the denormal range, where it is very slow. */
const FLOOR = 1e-20;

/** How much of the input, the band-pass and the low-pass make up the output. */
type Blend = [input: number, band: number, low: number];

function run(channel: Channel, hz: Curve, q: number, blend: Blend): void {
  const [input, band, low] = [blend[0], blend[1] / q, blend[2]];
  let [state1, state2, g, a, lastHz] = [0, 0, 0, 0, 0];
  for (let start = 0; start < channel.length; start += BLOCK_FRAMES) {
    const blockHz = Math.min(HIGHEST_HZ, valueAt(hz, toSeconds(start)));
    if (blockHz !== lastHz) {
      g = Math.tan((Math.PI * blockHz) / SAMPLE_RATE_HZ);
      a = 1 / (1 + g * (g + 1 / q));
      lastHz = blockHz;
    }
    const end = Math.min(channel.length, start + BLOCK_FRAMES);
    for (let i = start; i < end; i++) {
      const x = channel[i]! + FLOOR;
      const v1 = a * (state1 + g * (x - state2));
      const v2 = state2 + g * v1;
      state1 = 2 * v1 - state1;
      state2 = 2 * v2 - state2;
      channel[i] = input * x + band * v1 + low * v2;
    }
  }
}

function filter(sound: Sound, hz: Curve, q: number, blend: Blend): Sound {
  for (const channel of sound) run(channel, hz, q, blend);
  return sound;
}

export const lowpass = (sound: Sound, hz: Curve, q = FLAT_Q): Sound =>
  filter(sound, hz, q, [0, 0, 1]);

export const highpass = (sound: Sound, hz: Curve, q = FLAT_Q): Sound =>
  filter(sound, hz, q, [1, -1, -1]);

export const bandpass = (sound: Sound, hz: Curve, q = 1): Sound =>
  filter(sound, hz, q, [0, 1, 0]);

/** Boosts or cuts a band around `hz`. */
export const bell = (sound: Sound, hz: Curve, db: number, q = 1): Sound =>
  filter(sound, hz, q, [1, fromDb(db) - 1, 0]);

/** Boosts or cuts everything above `hz`. */
export function shelf(sound: Sound, hz: number, db: number): Sound {
  const gain = fromDb(db);
  return filter(sound, hz, FLAT_Q, [gain, Math.sqrt(gain) - gain, 1 - gain]);
}

/** A fourth-order Butterworth high-pass. */
export const steepHighpass = (sound: Sound, hz: number): Sound =>
  highpass(highpass(sound, hz, 0.541), hz, 1.307);

/** A fourth-order Butterworth low-pass. */
export const steepLowpass = (sound: Sound, hz: number): Sound =>
  lowpass(lowpass(sound, hz, 0.541), hz, 1.307);
