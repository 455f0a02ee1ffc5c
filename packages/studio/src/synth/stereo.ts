/** Stereo width, as the level of the side signal over that of the mid. */
import type { Sound } from './signal';

export function widthOf([left, right]: Sound): number {
  if (!left || !right) return 0;
  let [mid, side] = [0, 0];
  for (let i = 0; i < left.length; i++) {
    mid += (left[i]! + right[i]!) ** 2;
    side += (left[i]! - right[i]!) ** 2;
  }
  return Math.sqrt(side / mid);
}

/** Narrows to at most `width`, in place, so that a phone's one speaker loses little. */
export function narrow(sound: Sound, width: number): Sound {
  const [left, right] = sound;
  const excess = 1 - width / widthOf(sound);
  if (!left || !right || excess <= 0) return sound;
  for (let i = 0; i < left.length; i++) {
    const side = (excess * (left[i]! - right[i]!)) / 2;
    left[i]! -= side;
    right[i]! += side;
  }
  return sound;
}
