/** The figures by which a sample is judged. A sound lasts while it is within 40 dB of its peak. */
import type { Key } from '../score/harmony';
import { steepHighpass } from '../synth/filter';
import { loudestLufs, typicalLufs } from '../synth/loudness';
import {
  type Channel,
  lengthOf,
  peakOf,
  type Sound,
  sum,
  toSeconds
} from '../synth/signal';
import { widthOf } from '../synth/stereo';
import {
  centroidHz,
  centsOffKey,
  percentBetween,
  powerSpectrum
} from './spectrum';

/** Below this a phone's speaker gives almost nothing. */
const PHONE_LOW_HZ = 300;
const SEAM_NEIGHBOURS = 240;

export interface Figures {
  frames: number;
  seconds: number;
  truePeakDb: number;
  lufs: number;
  crestDb: number;
  dcPercent: number;
  onsetMs: number;
  /** From the onset to 70% of the peak. */
  attackMs: number;
  lastSample: number;
  /** The step from the last sample to the first, over the largest step near it. */
  seamStep: number;
  width: number;
  phoneLossLu: number;
  centroidHz: number;
  /** Shares of the power, in percent: under 120 Hz, over 200 Hz, 2 to 8 kHz and over 2 kHz. */
  sub: number;
  aboveSub: number;
  presence: number;
  treble: number;
  /** From the first third to the second. */
  climbDb: number;
  climbOctaves: number;
  centsOff: number;
}

const toDb = (gain: number): number => 20 * Math.log10(gain);
const slice = (sound: Sound, from: number, to: number): Sound =>
  sound.map((channel) => channel.subarray(from, to));

function mean(sound: Sound, power: 1 | 2): number {
  let total = 0;
  for (const channel of sound) {
    for (let i = 0; i < channel.length; i++)
      total += power === 1 ? channel[i]! : channel[i]! * channel[i]!;
  }
  return total / (sound.length * lengthOf(sound));
}

/** The peak between samples too, by windowed-sinc interpolation around the loud ones. */
function truePeak(channel: Channel, samplePeak: number): number {
  let peak = samplePeak;
  for (let i = 0; i < channel.length; i++) {
    if (Math.abs(channel[i]!) < 0.8 * samplePeak) continue;
    for (const offset of [-0.5, -0.25, 0.25, 0.5]) {
      let value = 0;
      for (let k = -6; k <= 6; k++) {
        const x = Math.PI * (k - offset);
        value +=
          ((channel[i + k] ?? 0) * Math.sin(x) * Math.cos(x / 14) ** 2) / x;
      }
      peak = Math.max(peak, Math.abs(value));
    }
  }
  return peak;
}

function seamStep(channel: Channel): number {
  const step = (i: number): number =>
    Math.abs(channel.at(i)! - channel.at(i - 1)!);
  let largest = 1e-4;
  for (let i = 1; i <= SEAM_NEIGHBOURS; i++)
    largest = Math.max(largest, step(i), step(-i));
  return step(0) / largest;
}

function climb(sound: Sound): Pick<Figures, 'climbDb' | 'climbOctaves'> {
  const third = lengthOf(sound) / 3;
  const [early, late] = [
    slice(sound, 0, third),
    slice(sound, third, 2 * third)
  ];
  return {
    climbDb: toDb(mean(late, 2) / mean(early, 2)) / 2,
    climbOctaves: Math.log2(
      centroidHz(powerSpectrum(late)) / centroidHz(powerSpectrum(early))
    )
  };
}

export function measure(sound: Sound, key: Key): Figures {
  const peak = peakOf(sound);
  const reaches = (share: number) => (x: number) => Math.abs(x) >= share * peak;
  const first = (share: number): number =>
    Math.min(
      ...sound
        .map((channel) => channel.findIndex(reaches(share)))
        .filter((i) => i >= 0)
    );
  const end = Math.max(
    ...sound.map((channel) => channel.findLastIndex(reaches(0.01)))
  );
  const audible = slice(sound, first(0.01), end);
  const power = powerSpectrum(sound);
  return {
    frames: lengthOf(sound),
    seconds: toSeconds(lengthOf(audible)),
    truePeakDb: toDb(
      Math.max(...sound.map((channel) => truePeak(channel, peak)))
    ),
    lufs: loudestLufs(sound),
    crestDb: toDb(peak / Math.sqrt(mean(audible, 2))),
    dcPercent: 100 * Math.abs(mean(sound, 1)),
    onsetMs: 1000 * toSeconds(first(0.01)),
    attackMs: 1000 * toSeconds(first(0.7) - first(0.01)),
    lastSample: peakOf(slice(sound, -1, Infinity)),
    seamStep: Math.max(...sound.map(seamStep)),
    width: widthOf(sound),
    phoneLossLu:
      typicalLufs(sound) - typicalLufs(steepHighpass(sum(sound), PHONE_LOW_HZ)),
    centroidHz: centroidHz(power),
    sub: percentBetween(power, 0, 120),
    aboveSub: percentBetween(power, 200),
    presence: percentBetween(power, 2000, 8000),
    treble: percentBetween(power, 2000),
    ...climb(audible),
    centsOff: centsOffKey(power, key)
  };
}
