/**
 * A peak limiter that sees the whole sound. It treats the sound as a circle,
 * so a loop's gain is continuous across its seam.
 */
import { lengthOf, type Sound, toFrames } from './signal';

const ATTACK_FRAMES = toFrames(0.001);
const RELEASE_FRAMES = toFrames(0.012);

/** Lets each dip in `gains` recover gradually, going round in one direction. */
function spread(gains: Float32Array, frames: number, direction: 1 | -1): void {
  const last = gains.length - 1;
  const recovery = 1 / frames;
  let gain = 1;
  for (let lap = 0; lap < 2; lap++) {
    for (let n = 0; n <= last; n++) {
      const i = direction === 1 ? n : last - n;
      gain += (1 - gain) * recovery;
      if (gain < gains[i]!) gains[i] = gain;
      else if (lap === 0) gain = gains[i]!;
      // The second lap only carries the first one's last dip over the seam.
      else break;
    }
  }
}

/** Holds peaks to `ceiling`, in place. */
export function limit(sound: Sound, ceiling: number): Sound {
  const gains = new Float32Array(lengthOf(sound)).fill(1);
  for (const channel of sound) {
    for (let i = 0; i < channel.length; i++) {
      const level = Math.abs(channel[i]!);
      if (level > ceiling) gains[i] = Math.min(gains[i]!, ceiling / level);
    }
  }
  spread(gains, RELEASE_FRAMES, 1);
  spread(gains, ATTACK_FRAMES, -1);
  for (const channel of sound) {
    for (let i = 0; i < channel.length; i++) channel[i]! *= gains[i]!;
  }
  return sound;
}
