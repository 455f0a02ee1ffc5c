/** Decoded audio, and the limits on what the importer takes in. */
import { MAX_SAMPLE_SECONDS } from 'shared';

import { FileProblem } from '../findings';

const MIN_RATE_HZ = 8_000;
const MAX_RATE_HZ = 192_000;

/** One or two channels of equal length, with full scale at ±1. */
export interface Clip {
  rateHz: number;
  channels: Float32Array[];
}

export interface ClipFormat {
  rateHz: number;
  channelCount: number;
  frames: number;
}

export function frameCount({ channels }: Clip): number {
  return channels[0]!.length;
}

export function mapChannels(
  clip: Clip,
  change: (samples: Float32Array) => Float32Array
): Clip {
  return { rateHz: clip.rateHz, channels: clip.channels.map(change) };
}

export function damaged(): FileProblem {
  return new FileProblem('is damaged or cut short. Export it again');
}

export function checkSeconds(seconds: number): void {
  if (seconds <= MAX_SAMPLE_SECONDS) return;
  throw new FileProblem(
    `lasts ${Math.ceil(seconds * 10) / 10} s. The limit is ${MAX_SAMPLE_SECONDS} s`
  );
}

/** Runs on a file's header, so that nothing past a limit is ever decoded. */
export function checkFormat({
  rateHz,
  channelCount,
  frames
}: ClipFormat): void {
  if (channelCount !== 1 && channelCount !== 2) {
    throw new FileProblem(
      `has ${channelCount} channels. Export it as mono or stereo`
    );
  }
  if (!(rateHz >= MIN_RATE_HZ && rateHz <= MAX_RATE_HZ)) {
    throw new FileProblem(
      `has a sample rate of ${rateHz} Hz. Use ${MIN_RATE_HZ} to ${MAX_RATE_HZ} Hz`
    );
  }
  checkSeconds(frames / rateHz);
}
