/** How long a take may be, and how much room it needs. */
import { SAMPLE_RATE_HZ } from 'shared';

import { wavBytes } from './wav';

export const MAX_TAKE_MINUTES = 10;
export const MAX_TAKE_FRAMES = MAX_TAKE_MINUTES * 60 * SAMPLE_RATE_HZ;
export const MIN_FREE_BYTES_TO_RECORD = 50_000_000;

/** Left free, so that a WAV never takes the room that its own entry needs. */
const SPARE_BYTES = 5_000_000;

/** The free space that the rest of a take's WAV calls for. */
export function roomToRenderBytes(frames: number, fromFrame: number): number {
  return wavBytes(frames) - wavBytes(fromFrame) + SPARE_BYTES;
}
