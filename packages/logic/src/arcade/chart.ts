/** What a level or a lesson asks the player to play, and its place on the clock. */
import type { ChartNote } from 'shared';

import { framesPerBeat } from '../beat';
import { type Backing, framesToMs, slotOf } from '../engine';
import { BEATS_PER_BAR } from '../engine/clock';

export const COUNT_IN_BEATS = 4;
/** The last note rings, and the fingers come to rest, before the result shows. */
const TAIL_BEATS = 2;

/** In time order. */
export type Chart = readonly ChartNote[];

export interface Piece {
  chart: Chart;
  /** The loop pads that play under it. */
  backing: readonly Omit<ChartNote, 'timeMs'>[];
}

/**
 * One bar, as a row of steps for each pad: `{ A0: 'x...x...x...x...' }` is pad 0
 * of scene A on every beat. A row of any length spans the bar.
 */
export type Bar = Partial<Record<`${'A' | 'B'}${number}`, string>>;

export function beatLengthMs(bpm: number): number {
  return framesToMs(framesPerBeat(bpm));
}

export function chartOf(bpm: number, bars: readonly Bar[]): ChartNote[] {
  const barMs = BEATS_PER_BAR * beatLengthMs(bpm);
  const notes: ChartNote[] = [];
  bars.forEach((rows, bar) => {
    for (const [name, steps = ''] of Object.entries(rows)) {
      const scene = name.startsWith('A') ? 0 : 1;
      const pad = Number(name.slice(1));
      for (const { index } of steps.matchAll(/x/g)) {
        const timeMs = Math.round((bar + index / steps.length) * barMs);
        notes.push({ timeMs, pad, scene });
      }
    }
  });
  return notes.sort((a, b) => a.timeMs - b.timeMs);
}

/** A run ends on a bar line, so that its backing stops with the music. */
export function runLengthMs(chart: Chart, bpm: number): number {
  const beatMs = beatLengthMs(bpm);
  const lastBeat = Math.round((chart.at(-1)?.timeMs ?? 0) / beatMs);
  const bars = Math.ceil((lastBeat + TAIL_BEATS) / BEATS_PER_BAR);
  return bars * BEATS_PER_BAR * beatMs;
}

/** Counts in to the beat in which `fromMs` lies. */
export function backingFrom(
  { backing }: Piece,
  bpm: number,
  fromMs: number
): Backing {
  return {
    loopSlots: backing.map(({ scene, pad }) => slotOf(scene, pad)),
    fromBeat: Math.floor(fromMs / beatLengthMs(bpm)),
    countInBeats: COUNT_IN_BEATS
  };
}

export type SceneChange = Omit<ChartNote, 'pad'>;

/** Each scene that the player must switch to, midway through the rest before it. */
export function sceneChanges(chart: Chart): SceneChange[] {
  return chart.flatMap(({ scene, timeMs }, index) => {
    const before = chart[index - 1];
    if (!before || before.scene === scene) return [];
    return { scene, timeMs: (before.timeMs + timeMs) / 2 };
  });
}
