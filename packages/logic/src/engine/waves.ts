/** The two waves that the engine makes itself: the click and the clipper's curve. */
import { SAMPLE_RATE_HZ } from 'shared';

/** Leaves room for six loops and a few hits under the knee. */
export const MASTER_GAIN = 0.5;
const CLIPPER_KNEE = 0.8;
/** Under 1, since a phone turns down any single block that peaks above it. */
export const CLIPPER_CEILING = 0.98;
/** The curve spans this much input either way, and is flat by then. */
export const CLIPPER_RANGE = 2;

/** Odd, so that silence maps to exactly 0. */
const CLIPPER_POINTS = 2049;
const CLICK_FRAMES = 0.03 * SAMPLE_RATE_HZ;

export function clipperCurve(): Float32Array {
  const room = CLIPPER_CEILING - CLIPPER_KNEE;
  return new Float32Array(CLIPPER_POINTS).map((_, index) => {
    const input = ((2 * index) / (CLIPPER_POINTS - 1) - 1) * CLIPPER_RANGE;
    const over = Math.abs(input) - CLIPPER_KNEE;
    if (over <= 0) return input;
    return Math.sign(input) * (CLIPPER_KNEE + room * Math.tanh(over / room));
  });
}

/** A short knock; higher and louder on beat 1. */
export function clickWave(isAccent: boolean): Float32Array {
  const [hz, peak] = isAccent ? [1760, 0.7] : [1175, 0.45];
  return new Float32Array(CLICK_FRAMES).map((_, frame) => {
    const phase = (2 * Math.PI * hz * (frame + 1)) / SAMPLE_RATE_HZ;
    return peak * (1 - frame / CLICK_FRAMES) ** 3 * Math.sin(phase);
  });
}
