/**
 * From a finger's travel to a fader's value. The swipe is relative, has a detent
 * at neutral, and holds a step until the finger is well into the next.
 */

/** A finger that has moved less than this is a tap. */
const SLOP_PT = 5;
/** The dead travel on each side of neutral. */
const DETENT_PT = 5;
/** How far past the middle between two steps the value changes, in steps. */
const HYSTERESIS = 0.15;

/** Whole numbers. */
export interface FaderRange {
  min: number;
  max: number;
  neutral: number;
}

export interface Swipe {
  touchId: number;
  x: number;
  /** From neutral, detent included. */
  travelPt: number;
  value: number;
  hasMoved: boolean;
}

export function clampValue(value: number, range: FaderRange): number {
  'worklet';
  return Math.min(range.max, Math.max(range.min, value));
}

/** The travel for one step: the fader's own width spans the range, if that is enough. */
export function stepLength(
  widthPt: number,
  { min, max }: FaderRange,
  leastPt: number
): number {
  return Math.max(leastPt, (widthPt - 4 * DETENT_PT) / (max - min));
}

function travelOf(value: number, range: FaderRange, stepPt: number): number {
  'worklet';
  const steps = value - range.neutral;
  return steps * stepPt + Math.sign(steps) * DETENT_PT;
}

export function beginSwipe(
  touch: { id: number; x: number },
  value: number,
  range: FaderRange,
  stepPt: number
): Swipe {
  'worklet';
  const travelPt = travelOf(value, range, stepPt);
  return { touchId: touch.id, x: touch.x, travelPt, value, hasMoved: false };
}

export function moveSwipe(
  swipe: Swipe,
  x: number,
  range: FaderRange,
  stepPt: number
): Swipe {
  'worklet';
  let movedPt = x - swipe.x;
  if (!swipe.hasMoved) {
    if (Math.abs(movedPt) <= SLOP_PT) return swipe;
    // At neutral the detent has already swallowed the slop.
    if (swipe.travelPt !== 0) movedPt -= Math.sign(movedPt) * SLOP_PT;
  }
  // Travel past an end is dropped, so that turning back is heard at once.
  const travelPt = Math.min(
    travelOf(range.max, range, stepPt),
    Math.max(travelOf(range.min, range, stepPt), swipe.travelPt + movedPt)
  );
  const livePt = Math.max(0, Math.abs(travelPt) - DETENT_PT);
  const exact = range.neutral + (Math.sign(travelPt) * livePt) / stepPt;
  const holds = Math.abs(exact - swipe.value) < 0.5 + HYSTERESIS;
  // Adding 0 turns -0 into 0.
  const value = holds ? swipe.value : Math.round(exact) + 0;
  return { touchId: swipe.touchId, x, travelPt, value, hasMoved: true };
}
