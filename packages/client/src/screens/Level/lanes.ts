/**
 * Where notes fall. A lane stands above its pad's column, and shares that
 * column when the level uses both of its pads.
 */
import type { Chart } from 'logic';

import type { Size } from '../../components';
import { SPACE } from '../../theme';

/** A note is in view this long before it is due: all but the start of a count-in. */
const FALL_MS = 1700;
/** Sixteenths at the levels' tempo, which must not overlap. */
const CLOSEST_NOTES_MS = 122;

export interface Lane {
  x: number;
  width: number;
  /** Its pad is in the upper row, and its notes point up. */
  isUpper: boolean;
}

export interface Field extends Size {
  /** By pad. A pad that the level never asks for has none. */
  lanes: Record<number, Lane>;
  /** Where the middle of a note is when it is due. */
  lineY: number;
  noteHeight: number;
  ptPerMs: number;
}

export function fieldOf(chart: Chart, size: Size, columns: number): Field {
  const pads = [...new Set(chart.map(({ pad }) => pad))].sort((a, b) => a - b);
  // The pads' gaps lie between their columns, and not outside them.
  const columnWidth = (size.width + SPACE.sm) / columns;
  const lanes = pads.map((pad): [number, Lane] => {
    const column = pad % columns;
    const sharers = pads.filter((other) => other % columns === column);
    const pitch = (columnWidth - SPACE.xs) / sharers.length;
    const x = column * columnWidth + sharers.indexOf(pad) * pitch;
    return [pad, { x, width: pitch - SPACE.xs, isUpper: pad >= columns }];
  });
  const lineY = size.height - SPACE.xl;
  const ptPerMs = lineY / FALL_MS;
  const noteHeight = Math.min(SPACE.xl, CLOSEST_NOTES_MS * ptPerMs);
  const field = { lineY, ptPerMs, noteHeight };
  return { ...size, ...field, lanes: Object.fromEntries(lanes) };
}

/** The height of what is due in `aheadMs`, or null while it is out of view. */
export function fallenY(field: Field, aheadMs: number): number | null {
  'worklet';
  const y = field.lineY - aheadMs * field.ptPerMs;
  const { height, noteHeight } = field;
  return y < -noteHeight || y > height + noteHeight ? null : y;
}
