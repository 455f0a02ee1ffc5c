/** Finds how late a player's taps arrive, from tapping along to a click. */
import { beatLengthMs } from './chart';

/** Slow enough that a Bluetooth delay is not mistaken for the next click, early. */
export const LATENCY_BPM = 90;
export const LATENCY_TAPS = 16;

const BEAT_MS = beatLengthMs(LATENCY_BPM);
/** People tap a little ahead of a click, but never this far. */
const EARLIEST_MS = -150;
/** Taps agree when they lie this near to one of them. */
const AGREE_MS = 60;
const LEAST_AGREEING = 10;

/** The same place in the beat, within one beat after `fromMs`. */
function withinBeat(timeMs: number, fromMs: number): number {
  return timeMs - BEAT_MS * Math.floor((timeMs - fromMs) / BEAT_MS);
}

/**
 * The median of the largest group of taps that agree, so that a skipped click
 * or a stray tap changes nothing. Null when too few agree. Times are from the
 * first click.
 */
export function findOffsetMs(tapsMs: readonly number[]): number | null {
  const groups = tapsMs.map((centreMs) =>
    tapsMs
      .map((tapMs) => withinBeat(tapMs, centreMs - AGREE_MS))
      .filter((tapMs) => tapMs <= centreMs + AGREE_MS)
      .sort((a, b) => a - b)
  );
  const [largest = []] = groups.sort((a, b) => b.length - a.length);
  const medianMs = largest[Math.floor(largest.length / 2)];
  if (medianMs === undefined || largest.length < LEAST_AGREEING) return null;
  return Math.round(withinBeat(medianMs, EARLIEST_MS));
}
