/**
 * The length of a beat. It is a whole number of frames, in the clock and in
 * every loop alike: rounding only one of them drifts by milliseconds a set.
 */
import { SAMPLE_RATE_HZ } from 'shared';

export function framesPerBeat(bpm: number): number {
  return Math.round((60 / bpm) * SAMPLE_RATE_HZ);
}
