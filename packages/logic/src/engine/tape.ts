/**
 * Pitch works like a turntable, so every voice and the clock move along one
 * imagined tape. A position on it counts sample frames played, whatever the rate.
 */

interface Stretch {
  frame: number;
  position: number;
  rate: number;
}

/** In time order. The first stretch also reaches back, and the last goes on for ever. */
export type Tape = readonly [Stretch, ...Stretch[]];

export function startTape(rate: number): Tape {
  return [{ frame: 0, position: 0, rate }];
}

function stretchAt(tape: Tape, key: 'frame' | 'position', at: number): Stretch {
  let [found, low, high] = [tape[0], 1, tape.length - 1];
  while (low <= high) {
    const middle = (low + high) >> 1;
    const stretch = tape[middle];
    if (stretch && stretch[key] <= at) [found, low] = [stretch, middle + 1];
    else high = middle - 1;
  }
  return found;
}

export function positionAt(tape: Tape, frame: number): number {
  const stretch = stretchAt(tape, 'frame', frame);
  return stretch.position + (frame - stretch.frame) * stretch.rate;
}

/** The nearest whole frame. */
export function frameAt(tape: Tape, position: number): number {
  const stretch = stretchAt(tape, 'position', position);
  return (
    stretch.frame + Math.round((position - stretch.position) / stretch.rate)
  );
}

export function withRates(
  tape: Tape,
  changes: readonly { frame: number; rate: number }[]
): Tape {
  const longer: [Stretch, ...Stretch[]] = [...tape];
  for (const { frame, rate } of changes) {
    longer.push({ frame, position: positionAt(longer, frame), rate });
  }
  return longer;
}

/** The tape without the stretches that ended before `frame`. */
export function tapeFrom(tape: Tape, frame: number): Tape {
  const first = stretchAt(tape, 'frame', frame);
  if (first === tape[0]) return tape;
  return [first, ...tape.slice(tape.indexOf(first) + 1)];
}
