/**
 * Reads a score. Bars are separated by `|` or a new line. A bar is a grid of
 * equal steps, then the pitches that its notes take in turn:
 *
 *     x--.x.~-..o.X... A1 C2 E2:oa
 *
 * `X`, `x` and `o` are loud, plain and soft notes; `2`, `3` and `4` are rolls
 * of that many; `-` holds, `~` slides to the next pitch, and `.` rests.
 */
import { type Harmony, resolve } from './harmony';

export const BEATS_PER_BAR = 4;
const GRID_SIZES = [1, 2, 4, 8, 12, 16, 24, 32];
const VELOCITIES: Record<string, number> = { X: 1, x: 0.8, o: 0.42 };
const ROLL_VELOCITY = 0.62;

export interface ScoredNote {
  /** Like every time here, in beats from the start of the score. */
  start: number;
  end: number;
  pitches: number[];
  velocity: number;
  tone: string;
  slides: { at: number; to: number }[];
}

export interface Feel extends Harmony {
  /** How late every second sixteenth is, as a share of a sixteenth. */
  swing?: number;
}

function readBar(
  text: string,
  bar: number,
  feel: Feel,
  notes: ScoredNote[]
): void {
  const [grid = '', ...symbols] = text.split(/\s+/);
  if (!GRID_SIZES.includes(grid.length) || /[^Xxo234~.-]/.test(grid))
    throw new Error(`"${grid}" is not a bar of ${GRID_SIZES.join(', ')} steps`);
  const beatAt = (step: number): number => {
    const late = grid.length === 16 && step % 2 ? (feel.swing ?? 0) : 0;
    return BEATS_PER_BAR * (bar + (step + late) / grid.length);
  };
  let taken = 0;
  Array.from(grid).forEach((mark, step) => {
    if (mark === '.') return;
    const [start, end] = [beatAt(step), beatAt(step + 1)];
    const held = notes.at(-1);
    if ('-~'.includes(mark)) {
      if (held?.end !== start) throw new Error(`"${grid}" holds no note`);
      held.end = end;
      if (mark === '-') return;
    }
    const symbol = symbols[taken++ % symbols.length] ?? 'T';
    const [name = '', tone = ''] = symbol.split(':');
    const pitches = resolve(name, feel, bar);
    if (mark === '~') return held?.slides.push({ at: start, to: pitches[0]! });
    const count = Number(mark) || 1;
    for (let n = 0; n < count; n++) {
      notes.push({
        start: start + ((end - start) * n) / count,
        end: end - ((end - start) * (count - 1 - n)) / count,
        velocity: VELOCITIES[mark] ?? ROLL_VELOCITY,
        slides: [],
        pitches,
        tone
      });
    }
  });
}

/** The notes of `score`, repeated to fill `bars` if that is given. */
export function readScore(
  score: string,
  feel: Feel,
  bars?: number
): ScoredNote[] {
  const written = score.trim().split(/\s*[|\n]\s*/);
  const count = bars ?? written.length;
  if (count % written.length !== 0)
    throw new Error(`${written.length} bars do not fit a loop of ${count}`);
  const notes: ScoredNote[] = [];
  for (let bar = 0; bar < count; bar++)
    readBar(written[bar % written.length]!, bar, feel, notes);
  return notes;
}
