/**
 * Levels and cutoffs approach a new value exponentially, as an audio
 * parameter's `setTargetAtTime` does. This is the same sum, for knowing where a
 * glide has got to: when a voice starts in the middle of one, and for rendering.
 */

interface Leg {
  frame: number;
  from: number;
  to: number;
}

/** What is left of a glide: its value at a frame, and the moves that lead on from it. */
export interface Course {
  frame: number;
  value: number;
  moves: { frame: number; to: number }[];
  timeConstantFrames: number;
}

/** A leg is over, to within a millionth, after this many time constants. */
const SETTLED_AFTER = 14;

export class Glide {
  private legs: [Leg, ...Leg[]];

  /** A time constant of 0 makes steps. */
  constructor(
    value: number,
    readonly timeConstantFrames: number
  ) {
    this.legs = [{ frame: -Infinity, from: value, to: value }];
  }

  get target(): number {
    return this.last.to;
  }

  /** Moves come in time order. */
  moveTo(to: number, frame: number): void {
    this.legs.push({ frame, from: this.along(this.last, frame), to });
  }

  forgetBefore(frame: number): void {
    while (this.legs[1] && this.legs[1].frame <= frame) this.legs.shift();
  }

  from(frame: number): Course {
    const current =
      this.legs.findLast((leg) => leg.frame <= frame) ?? this.legs[0];
    const moves = this.legs.slice(this.legs.indexOf(current) + 1);
    const value = this.along(current, frame);
    const isMoving = value !== current.to;
    return {
      frame,
      timeConstantFrames: this.timeConstantFrames,
      value,
      moves: isMoving ? [{ frame, to: current.to }, ...moves] : moves
    };
  }

  /** `count` values from frame 0 on, `gapFrames` apart. */
  trace(gapFrames: number, count: number): Float32Array {
    const values = new Float32Array(count);
    const indexOf = (frame: number) =>
      Math.max(0, Math.min(count, Math.ceil(frame / gapFrames)));
    this.legs.forEach((leg, at) => {
      const end = indexOf(this.legs[at + 1]?.frame ?? Infinity);
      const settled = Math.min(end, indexOf(this.settlesAt(leg)));
      for (let index = indexOf(leg.frame); index < settled; index++) {
        values[index] = this.along(leg, index * gapFrames);
      }
      values.fill(leg.to, settled, end);
    });
    return values;
  }

  private get last(): Leg {
    return this.legs.at(-1) ?? this.legs[0];
  }

  private settlesAt(leg: Leg): number {
    return leg.frame + SETTLED_AFTER * this.timeConstantFrames;
  }

  private along(leg: Leg, frame: number): number {
    if (frame >= this.settlesAt(leg)) return leg.to;
    const left = Math.exp((leg.frame - frame) / this.timeConstantFrames);
    return leg.to + (leg.from - leg.to) * left;
  }
}
