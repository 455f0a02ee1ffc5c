/**
 * What the synthesiser is made of: sounds, which are arrays of samples, and
 * curves, which steer them. A curve is read once a block, not once a sample,
 * which keeps instruments both readable and fast.
 */
import { SAMPLE_RATE_HZ } from 'shared';

export type Channel = Float32Array;
/** One channel or two. A sound stays mono, and cheap, until something widens it. */
export type Sound = Channel[];
/** A constant, or a value for each second since the sound began. */
export type Curve = number | ((seconds: number) => number);

export const BLOCK_FRAMES = 16;
/** Reading an import costs a call, which shows at one for every block. */
const RATE_HZ = SAMPLE_RATE_HZ;

export const toFrames = (seconds: number): number =>
  Math.round(seconds * RATE_HZ);
export const toSeconds = (frames: number): number => frames / RATE_HZ;
export const fromDb = (db: number): number => 10 ** (db / 20);
export const lengthOf = (sound: Sound): number => sound[0]!.length;

/** `curve` at `offset` frames into each block of a sound `frames` long. */
export function blockValues(
  curve: Curve,
  frames: number,
  offset = 0
): Float64Array {
  const values = new Float64Array(Math.ceil(frames / BLOCK_FRAMES) + 1);
  if (typeof curve === 'number') return values.fill(curve);
  for (let n = 0; n < values.length; n++)
    values[n] = curve(toSeconds(n * BLOCK_FRAMES + offset));
  return values;
}

export function silence(frames: number, channels = 1): Sound {
  return Array.from({ length: channels }, () => new Float32Array(frames));
}

/** Multiplies by `gain`, in place. */
export function amplify(sound: Sound, gain: Curve): Sound {
  const gains = blockValues(gain, lengthOf(sound));
  for (const channel of sound) {
    for (let n = 0, i = 0; i < channel.length; n++) {
      const slope = (gains[n + 1]! - gains[n]!) / BLOCK_FRAMES;
      const end = Math.min(channel.length, i + BLOCK_FRAMES);
      for (let level = gains[n]!; i < end; i++, level += slope)
        channel[i]! *= level;
    }
  }
  return sound;
}

/** Adds `source` to `target` in place, dropping whatever overhangs its end. */
export function addInto(
  target: Sound,
  source: Sound,
  atFrame = 0,
  gain = 1
): Sound {
  target.forEach((to, side) => {
    const from = source[side] ?? source[0]!;
    const frames = Math.min(from.length, to.length - atFrame);
    for (let i = 0; i < frames; i++) to[atFrame + i]! += from[i]! * gain;
  });
  return target;
}

/** A new sound, as long and as wide as the longest and widest of `sounds`. */
export function sum(...sounds: Sound[]): Sound {
  const [first, ...others] = sounds.toSorted(
    (a, b) => lengthOf(b) - lengthOf(a)
  );
  const channels = Math.max(...sounds.map((sound) => sound.length));
  const total = Array.from({ length: channels }, (_, side) =>
    (first![side] ?? first![0]!).slice()
  );
  for (const sound of others) addInto(total, sound);
  return total;
}

/** A copy with `seconds` of silence after it, for a tail to ring into. */
export function extend(sound: Sound, seconds: number): Sound {
  const frames = lengthOf(sound) + toFrames(seconds);
  const longer = silence(frames, sound.length);
  longer.forEach((channel, side) => channel.set(sound[side]!));
  return longer;
}

export function toMono(sound: Sound): Sound {
  const mono = silence(lengthOf(sound));
  for (const channel of sound) addInto(mono, [channel], 0, 1 / sound.length);
  return mono;
}

/** Places a sound between left (-1) and right (1), at constant power. */
export function pan(sound: Sound, position: number): Sound {
  const [left, right] = addInto(silence(lengthOf(sound), 2), sound);
  amplify([left!], Math.sqrt(1 - position));
  amplify([right!], Math.sqrt(1 + position));
  return [left!, right!];
}

/** Brings the last `seconds` down to exactly zero, in place. */
export function fadeOut(sound: Sound, seconds: number): Sound {
  for (const channel of sound) {
    const frames = Math.min(channel.length, toFrames(seconds));
    for (let i = 0; i < frames; i++)
      channel[channel.length - 1 - i]! *= i / frames;
  }
  return sound;
}

export function peakOf(sound: Sound): number {
  let peak = 0;
  for (const channel of sound) {
    for (let i = 0; i < channel.length; i++)
      peak = Math.max(peak, Math.abs(channel[i]!));
  }
  return peak;
}

/** Scales to a peak of `peak`, in place, so that layers mix by known amounts. */
export const normalise = (sound: Sound, peak = 1): Sound =>
  amplify(sound, peak / peakOf(sound));
