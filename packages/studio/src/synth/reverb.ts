/**
 * Reverb by convolution with decaying noise, which has none of the ringing of
 * a small delay network. The left and right responses are the real and the
 * imaginary part of one signal, so stereo costs a single transform.
 */
import FFT from 'fft.js';

import { between, decay } from './curves';
import { highpass, lowpass } from './filter';
import { noise } from './oscillator';
import { seededRandom } from './random';
import {
  amplify,
  type Channel,
  lengthOf,
  silence,
  type Sound,
  toFrames,
  toMono
} from './signal';

/** `seconds` is the time to fall by 60 dB. */
const SPACES = {
  room: { seconds: 0.45, preDelayS: 0.006, topHz: 9000 },
  plate: { seconds: 1.3, preDelayS: 0.016, topHz: 11_000 },
  hall: { seconds: 2.6, preDelayS: 0.03, topHz: 8000 }
};
export type Space = keyof typeof SPACES;

interface Response {
  fft: FFT;
  frames: number;
  spectrum: Float64Array;
}
const responses: Partial<Record<Space, Response>> = {};

function impulse(space: Space, side: number): Channel {
  const { seconds, preDelayS, topHz } = SPACES[space];
  const tail = noise(seconds, seededRandom(`${space} ${side}`));
  lowpass(tail, (t) => between(topHz, topHz / 5, t / seconds), 0.5);
  amplify(highpass(tail, 220), decay(seconds / 6.9));
  const channel = tail[0]!.fill(0, 0, toFrames(preDelayS));
  const energy = channel.reduce((total, x) => total + x * x, 0);
  return amplify([channel], 1 / Math.sqrt(energy))[0]!;
}

function prepare(space: Space): Response {
  const frames = toFrames(SPACES[space].seconds);
  const fft = new FFT(2 ** Math.ceil(Math.log2(2 * frames)));
  const both = new Float64Array(2 * fft.size);
  for (const side of [0, 1])
    impulse(space, side).forEach((x, i) => (both[2 * i + side] = x));
  const spectrum = new Float64Array(2 * fft.size);
  fft.transform(spectrum, both);
  return { fft, frames, spectrum };
}

function multiply(into: Float64Array, by: Float64Array): void {
  for (let i = 0; i < into.length; i += 2) {
    const real = into[i]! * by[i]! - into[i + 1]! * by[i + 1]!;
    into[i + 1] = into[i]! * by[i + 1]! + into[i + 1]! * by[i]!;
    into[i] = real;
  }
}

/** The reverberation alone, in stereo, about as loud as `sound`. */
export function reverberate(sound: Sound, space: Space): Sound {
  const { fft, frames, spectrum } = (responses[space] ??= prepare(space));
  const dry = toMono(sound)[0]!;
  const [left, right] = silence(lengthOf(sound) + frames, 2);
  const block = new Float64Array(fft.size);
  const bins = new Float64Array(2 * fft.size);
  const wet = new Float64Array(2 * fft.size);
  const hop = fft.size - frames;
  for (let start = 0; start < dry.length; start += hop) {
    block.fill(0).set(dry.subarray(start, start + hop));
    fft.realTransform(bins, block);
    fft.completeSpectrum(bins);
    multiply(bins, spectrum);
    fft.inverseTransform(wet, bins);
    for (let i = 0; i < Math.min(fft.size, left!.length - start); i++) {
      left![start + i]! += wet[2 * i]!;
      right![start + i]! += wet[2 * i + 1]!;
    }
  }
  return [left!, right!];
}
