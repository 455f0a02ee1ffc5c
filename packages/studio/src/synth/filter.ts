/**
 * A state-variable filter, 12 dB an octave, that stays stable however fast its
 * cutoff moves. Every function here works in place.
 */
import { SAMPLE_RATE_HZ } from 'shared';

import {
  BLOCK_FRAMES,
  blockValues,
  type Channel,
  type Curve,
  fromDb,
  lengthOf,
  type Sound
} from './signal';

const FLAT_Q = Math.SQRT1_2;
const HIGHEST_HZ = 21_000;
/** Keeps a decaying state out of the denormal range, where it is very slow. */
const FLOOR = 1e-20;

/** How much of the input, the band-pass and the low-pass make up the output. */
type Blend = [input: number, band: number, low: number];

function run(
  channel: Channel,
  cutoffsHz: Float64Array,
  q: number,
  blend: Blend
): void {
  const [input, band, low] = [blend[0], blend[1] / q, blend[2]];
  const [block, radiansPerHz] = [BLOCK_FRAMES, Math.PI / SAMPLE_RATE_HZ];
  let [state1, state2, a1, a2, a3] = [0, 0, 0, 0, 0];
  for (let n = 0, i = 0; i < channel.length; n++) {
    if (n === 0 || cutoffsHz[n] !== cutoffsHz[n - 1]) {
      const g = Math.tan(Math.min(HIGHEST_HZ, cutoffsHz[n]!) * radiansPerHz);
      a1 = 1 / (1 + g * (g + 1 / q));
      a2 = g * a1;
      a3 = g * a2;
    }
    for (const end = Math.min(channel.length, i + block); i < end; i++) {
      const x = channel[i]! + FLOOR;
      const v1 = a1 * state1 + a2 * (x - state2);
      const v2 = state2 + a2 * state1 + a3 * (x - state2);
      state1 = 2 * v1 - state1;
      state2 = 2 * v2 - state2;
      channel[i] = input * x + band * v1 + low * v2;
    }
  }
}

function filter(sound: Sound, hz: Curve, q: number, blend: Blend): Sound {
  const cutoffsHz = blockValues(hz, lengthOf(sound));
  for (const channel of sound) run(channel, cutoffsHz, q, blend);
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
