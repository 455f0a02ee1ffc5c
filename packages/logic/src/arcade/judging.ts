/**
 * How playing is judged, in levels and lessons alike. Times are the player's:
 * the audio clock less the latency offset.
 */
import { slotOf } from '../engine';
import type { Chart } from './chart';

export const HIT_WINDOW_MS = 120;
/** The accuracy that earns the first, second and third star. */
export const STAR_PERCENTS = [60, 80, 95] as const;

export interface Tally {
  /** By note: when it was hit, or null. */
  hitAtMs: readonly (number | null)[];
  /** Taps that met no note. */
  strays: number;
}

export interface Tap {
  slot: number;
  timeMs: number;
}

export interface Score {
  notes: number;
  hits: number;
  strays: number;
  /** Rounded down, so that it never promises a star that was not earned. */
  percent: number;
  stars: number;
}

export function playerTimeMs(clockMs: number, offsetMs: number): number {
  'worklet';
  return clockMs - offsetMs;
}

export function emptyTally(chart: Chart): Tally {
  return { hitAtMs: chart.map(() => null), strays: 0 };
}

function nearestOpenNote(chart: Chart, tally: Tally, tap: Tap): number | null {
  let nearest: number | null = null;
  let leastMs = Infinity;
  chart.forEach(({ timeMs, scene, pad }, index) => {
    const awayMs = Math.abs(timeMs - tap.timeMs);
    if (awayMs > HIT_WINDOW_MS || awayMs >= leastMs) return;
    if (slotOf(scene, pad) !== tap.slot || tally.hitAtMs[index] !== null) {
      return;
    }
    [nearest, leastMs] = [index, awayMs];
  });
  return nearest;
}

/**
 * Play begins, or goes on after a pause, at `fromMs`. Tapping along to the
 * count-in before it, or to the backing after the last note, costs nothing.
 */
export function judgeTap(
  chart: Chart,
  tally: Tally,
  tap: Tap,
  fromMs = 0
): Tally {
  const { timeMs } = tap;
  const untilMs = (chart.at(-1)?.timeMs ?? 0) + HIT_WINDOW_MS;
  if (timeMs < fromMs - HIT_WINDOW_MS || timeMs > untilMs) return tally;

  const note = nearestOpenNote(chart, tally, tap);
  if (note === null) {
    return timeMs < fromMs ? tally : { ...tally, strays: tally.strays + 1 };
  }
  const hitAtMs = [...tally.hitAtMs];
  hitAtMs[note] = timeMs;
  return { ...tally, hitAtMs };
}

/** Hits over notes and strays. With `nowMs`, notes that can still be hit are left out. */
export function scoreOf(chart: Chart, tally: Tally, nowMs = Infinity): Score {
  const { hitAtMs, strays } = tally;
  const hits = hitAtMs.filter((atMs) => atMs !== null).length;
  const notes = chart.filter(
    ({ timeMs }, index) =>
      hitAtMs[index] !== null || timeMs + HIT_WINDOW_MS < nowMs
  ).length;
  const percent = hits === 0 ? 0 : Math.floor((100 * hits) / (notes + strays));
  const stars = STAR_PERCENTS.filter((least) => percent >= least).length;
  return { notes, hits, strays, percent, stars };
}
