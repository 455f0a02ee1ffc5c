/** Which pad each finger is on, as it lands, slides and lifts. Runs on the UI thread. */
import { type Grid, padAt, padRect, type Point } from './geometry';

/** A finger is this far past its pad before it counts as on the next one. */
const SLIDE_MARGIN_PT = 10;
/** Within this of where it landed, a finger is holding still. */
const STILL_PT = 10;

export interface Finger {
  id: number;
  /** Null once it has slid off the grid. */
  pad: number | null;
  landedAt: Point;
  isStill: boolean;
}

export interface Move {
  /** The same array when nothing changed. */
  fingers: Finger[];
  /** The pad that the finger has just slid onto. */
  entered: number | null;
}

export function liftFinger(fingers: Finger[], id: number): Finger[] {
  'worklet';
  return fingers.filter((finger) => finger.id !== id);
}

export function landFinger(
  fingers: Finger[],
  id: number,
  pad: number,
  landedAt: Point
): Finger[] {
  'worklet';
  return [...liftFinger(fingers, id), { id, pad, landedAt, isStill: true }];
}

function isNearPad({ x, y }: Point, pad: number, grid: Grid): boolean {
  'worklet';
  const cell = padRect(pad, grid);
  return (
    x > cell.x - SLIDE_MARGIN_PT &&
    y > cell.y - SLIDE_MARGIN_PT &&
    x < cell.x + cell.width + SLIDE_MARGIN_PT &&
    y < cell.y + cell.height + SLIDE_MARGIN_PT
  );
}

export function moveFinger(
  fingers: Finger[],
  id: number,
  to: Point,
  grid: Grid
): Move {
  'worklet';
  const finger = fingers.find((other) => other.id === id);
  if (!finger) return { fingers, entered: null };

  const stays = finger.pad !== null && isNearPad(to, finger.pad, grid);
  const pad = stays ? finger.pad : padAt(to, grid);
  const { x, y } = finger.landedAt;
  const isStill = finger.isStill && Math.hypot(to.x - x, to.y - y) < STILL_PT;
  if (pad === finger.pad && isStill === finger.isStill) {
    return { fingers, entered: null };
  }
  return {
    fingers: [...liftFinger(fingers, id), { ...finger, pad, isStill }],
    entered: pad === finger.pad ? null : pad
  };
}
