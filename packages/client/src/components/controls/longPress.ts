/**
 * A long-press is one finger with no other touch on any control meanwhile. It is
 * timed on the JavaScript thread, after the sound that the finger started.
 */
const LONG_PRESS_MS = 600;

/** By gesture tag. */
const fingerCounts = new Map<number, number>();
let timer: ReturnType<typeof setTimeout> | undefined;

export function noteLift(tag: number, fingersLeft: number): void {
  // Only a change calls it off: a control may go away with no finger on it.
  if (fingerCounts.has(tag)) clearTimeout(timer);
  if (fingersLeft === 0) fingerCounts.delete(tag);
  else fingerCounts.set(tag, fingersLeft);
}

export function noteLanding(
  tag: number,
  fingers: number,
  onHold?: () => void
): void {
  clearTimeout(timer);
  fingerCounts.set(tag, fingers);
  const isAlone = fingerCounts.size === 1 && fingers === 1;
  if (onHold && isAlone) timer = setTimeout(onHold, LONG_PRESS_MS);
}
