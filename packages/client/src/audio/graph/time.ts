/**
 * Frames as the seconds that audio nodes want. Both engines turn seconds back
 * into frames, and a rounding error there costs a frame or a whole block; a
 * nudge in the right direction makes each exact.
 */
import type { BaseAudioContext } from 'react-native-audio-api';
import { SAMPLE_RATE_HZ } from 'shared';

const NUDGE_FRAMES = 1e-5;

/** The next frame to be rendered. */
export function clockFrame(context: BaseAudioContext): number {
  return Math.round(context.currentTime * SAMPLE_RATE_HZ);
}

/** For a source's start, stop and offset, which are rounded down. */
export function sourceTime(frame: number): number {
  return (frame + NUDGE_FRAMES) / SAMPLE_RATE_HZ;
}

/** For a parameter's events, which take effect on the first frame at or after them. */
export function paramTime(frame: number): number {
  return Math.max(0, frame - NUDGE_FRAMES) / SAMPLE_RATE_HZ;
}
