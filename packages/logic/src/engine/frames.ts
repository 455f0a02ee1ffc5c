/** The engine's distances in time, in frames of the audio clock. */
import { SAMPLE_RATE_HZ } from 'shared';

/** Audio engines render this many frames at a time, and change rate only between blocks. */
export const BLOCK_FRAMES = 128;

/** A cut or a join: short enough to feel instant, long enough not to click. */
export const FADE_FRAMES = 220;

/** One device buffer. A fade that reached the audio thread late would jump. */
export const CUT_LEAD_FRAMES = 2 * BLOCK_FRAMES;

/** What all voices must do together is placed this far ahead: 16 ms. */
const SHARED_LEAD_FRAMES = 6 * BLOCK_FRAMES;

/** Steps and clicks are handed over this early, to outlast a JavaScript stall. */
export const LOOKAHEAD_FRAMES = 0.3 * SAMPLE_RATE_HZ;

export function blockStart(frame: number): number {
  return Math.floor(frame / BLOCK_FRAMES) * BLOCK_FRAMES;
}

/** The first block that every voice can still be told about in time. */
export function sharedFrame(frame: number): number {
  return blockStart(frame + BLOCK_FRAMES - 1) + SHARED_LEAD_FRAMES;
}

export function framesToMs(frames: number): number {
  return (frames * 1000) / SAMPLE_RATE_HZ;
}
