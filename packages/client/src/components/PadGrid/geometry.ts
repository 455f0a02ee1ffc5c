/** Where the pads are. Cells touch each other, so a gap belongs to the nearest pad. */
import { PADS_PER_SCENE } from 'shared';

import type { Size } from '../useSize';

export type Columns = 3 | 4;

export interface Grid extends Size {
  columns: Columns;
  /** Counted from the bottom; without it, as many as a scene fills. */
  rows?: number;
}

export interface Point {
  x: number;
  y: number;
}

export type Rect = Point & Size;

/** Three wide on an upright screen, four on its side. */
export function gridColumns(screen: Size): Columns {
  return screen.width > screen.height ? 4 : 3;
}

function rowsOf({ columns, rows }: Grid): number {
  'worklet';
  return rows ?? PADS_PER_SCENE / columns;
}

export function padsIn(grid: Grid): number[] {
  return Array.from({ length: rowsOf(grid) * grid.columns }, (_, pad) => pad);
}

/** A pad's cell, with its share of the gaps. Pad 0 is bottom left. */
export function padRect(pad: number, grid: Grid): Rect {
  'worklet';
  const rows = rowsOf(grid);
  const width = grid.width / grid.columns;
  const height = grid.height / rows;
  return {
    x: (pad % grid.columns) * width,
    y: (rows - 1 - Math.floor(pad / grid.columns)) * height,
    width,
    height
  };
}

/** Null outside the grid. */
export function padAt({ x, y }: Point, grid: Grid): number | null {
  'worklet';
  if (x < 0 || y < 0 || x >= grid.width || y >= grid.height) return null;
  const rows = rowsOf(grid);
  const column = Math.floor((x / grid.width) * grid.columns);
  const rowFromTop = Math.floor((y / grid.height) * rows);
  return (rows - 1 - rowFromTop) * grid.columns + column;
}
