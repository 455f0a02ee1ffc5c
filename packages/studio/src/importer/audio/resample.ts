/** Converts to 48 kHz with libsamplerate's band-limited sinc, with no delay. */
import { availableParallelism } from 'node:os';
import { Piscina } from 'piscina';
import { SAMPLE_RATE_HZ } from 'shared';

import { type Clip, frameCount } from './clip';
import type { Channel } from './resampleWorker';

/** More than the filter reaches, at any pair of rates. */
const MARGIN_FRAMES = 1024;

let pool: Piscina<Channel, Float32Array> | undefined;

/** The filter is most of an import's time. Idle threads keep no process alive. */
const threads = (): Piscina<Channel, Float32Array> =>
  (pool ??= new Piscina({
    filename: require.resolve('./resampleWorker'),
    execArgv: ['--require', require.resolve('tsx/cjs')],
    minThreads: availableParallelism(),
    maxThreads: availableParallelism()
  }));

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

export async function resample(clip: Clip, isLoop: boolean): Promise<Clip> {
  const { rateHz } = clip;
  if (rateHz === SAMPLE_RATE_HZ) return clip;
  // The margin is a whole number of frames at both rates, so it comes off exactly.
  const period = rateHz / greatestDivisor(rateHz, SAMPLE_RATE_HZ);
  const margin = period * Math.ceil(MARGIN_FRAMES / period);
  const start = (margin * SAMPLE_RATE_HZ) / rateHz;
  const channels = clip.channels.map(async (channel) => {
    const samples = withMargins(channel, margin, isLoop);
    const converted = await threads().run({ rateHz, samples });
    return converted.slice(start, start + framesAt48k(clip));
  });
  return { rateHz: SAMPLE_RATE_HZ, channels: await Promise.all(channels) };
}
