/** Converts to 48 kHz with libsamplerate's band-limited sinc, with no delay. */
import {
  ConverterType,
  create as createConverter
} from '@alexanderolsen/libsamplerate-js';
import { SAMPLE_RATE_HZ } from 'shared';

import { type Clip, frameCount, mapChannels } from './clip';

/** More than the filter reaches, at any pair of rates. */
const MARGIN_FRAMES = 1024;

const greatestDivisor = (a: number, b: number): number =>
  b === 0 ? a : greatestDivisor(b, a % b);

export function framesAt48k(clip: Clip): number {
  const exact = (frameCount(clip) * SAMPLE_RATE_HZ) / clip.rateHz;
  return Math.max(1, Math.round(exact));
}

/** A loop hears its own other end beyond each edge, so its seam stays smooth. */
function withMargins(
  samples: Float32Array,
  margin: number,
  isLoop: boolean
): Float32Array {
  const { length } = samples;
  const padded = new Float32Array(length + 2 * margin);
  padded.set(samples, margin);
  for (let i = 0; isLoop && i < margin; i++) {
    padded[margin - 1 - i] = samples[length - 1 - (i % length)]!;
    padded[margin + length + i] = samples[i % length]!;
  }
  return padded;
}

/** The medium filter is three times as fast, and going down it dulls nothing audible. */
function filterFor(
  rateHz: number
): (typeof ConverterType)[keyof typeof ConverterType] {
  return rateHz > SAMPLE_RATE_HZ
    ? ConverterType.SRC_SINC_MEDIUM_QUALITY
    : ConverterType.SRC_SINC_BEST_QUALITY;
}

export async function resample(clip: Clip, isLoop: boolean): Promise<Clip> {
  const { rateHz } = clip;
  if (rateHz === SAMPLE_RATE_HZ) return clip;
  const converter = await createConverter(1, rateHz, SAMPLE_RATE_HZ, {
    converterType: filterFor(rateHz)
  });
  // The margin is a whole number of frames at both rates, so it comes off exactly.
  const period = rateHz / greatestDivisor(rateHz, SAMPLE_RATE_HZ);
  const margin = period * Math.ceil(MARGIN_FRAMES / period);
  const start = (margin * SAMPLE_RATE_HZ) / rateHz;
  const { channels } = mapChannels(clip, (samples) => {
    // Setting a property clears what the last channel left in the filter.
    converter.nChannels = 1;
    const converted = converter.simple(withMargins(samples, margin, isLoop));
    return converted.slice(start, start + framesAt48k(clip));
  });
  converter.destroy();
  return { rateHz: SAMPLE_RATE_HZ, channels };
}
