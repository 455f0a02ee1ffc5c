/** Which pads light up as their notes come near. Runs on the UI thread. */
import { SLOT_COUNT } from 'shared';

import { slotOf } from '../engine';
import type { Chart } from './chart';
import { HIT_WINDOW_MS, type Tally } from './judging';

const LEAD_MS = 400;
/** What comes next shows however far off it is, and so does a change of scene. */
const NEXT_UP = 0.3;

/** After a pause, what lies before `fromMs` shows as hit long ago, and so not at all. */
export function hitTimesFrom(
  chart: Chart,
  { hitAtMs }: Tally,
  fromMs: number
): Tally['hitAtMs'] {
  return chart.map(({ timeMs }, index) =>
    timeMs + HIT_WINDOW_MS < fromMs ? -Infinity : (hitAtMs[index] ?? null)
  );
}

/** By slot, from 0 (not wanted) to 1 (now). */
export function targetsAt(
  chart: Chart,
  hitAtMs: Tally['hitAtMs'],
  nowMs: number
): number[] {
  'worklet';
  const targets = new Array<number>(SLOT_COUNT).fill(0);
  let nextMs: number | null = null;
  for (let index = 0; index < chart.length; index++) {
    const note = chart[index];
    if (!note || hitAtMs[index] !== null) continue;
    const aheadMs = note.timeMs - nowMs;
    if (aheadMs < -HIT_WINDOW_MS) continue;
    nextMs ??= note.timeMs;
    const isNext = note.timeMs === nextMs;
    if (!isNext && aheadMs > LEAD_MS) break;

    const slot = slotOf(note.scene, note.pad);
    const nearness = Math.min(1, 1 - aheadMs / LEAD_MS);
    targets[slot] = Math.max(
      targets[slot] ?? 0,
      nearness,
      isNext ? NEXT_UP : 0
    );
  }
  return targets;
}
