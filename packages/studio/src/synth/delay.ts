/** Effects made of delayed copies: echoes, and a read head that drifts. */
import { highpass, lowpass } from './filter';
import {
  addInto,
  BLOCK_FRAMES,
  type Curve,
  lengthOf,
  silence,
  type Sound,
  toFrames,
  toMono,
  toSeconds,
  valueAt
} from './signal';

const QUIETEST_ECHO = 0.01;

/** Darkened echoes alone, bouncing between left and right. */
export function echoes(sound: Sound, delayS: number, feedback: number): Sound {
  const count = Math.ceil(Math.log(QUIETEST_ECHO) / Math.log(feedback));
  const gap = toFrames(delayS);
  const source = highpass(lowpass(toMono(sound), 4500), 300);
  const wet = silence(lengthOf(sound) + count * gap, 2);
  for (let n = 0; n < count; n++)
    addInto([wet[n % 2]!], source, (n + 1) * gap, feedback ** n);
  return wet;
}

/** A copy that lags by `lagS`. A lag that moves bends the pitch. */
export function lag(sound: Sound, lagS: Curve): Sound {
  const framesAt = (frame: number): number =>
    valueAt(lagS, toSeconds(frame)) / toSeconds(1);
  return sound.map((channel) => {
    const out = new Float32Array(channel.length);
    for (let start = 0; start < out.length; start += BLOCK_FRAMES) {
      const from = framesAt(start);
      const slope = (framesAt(start + BLOCK_FRAMES) - from) / BLOCK_FRAMES;
      const end = Math.min(out.length - 1, start + BLOCK_FRAMES);
      for (let i = start; i < end; i++) {
        const position = i - from - slope * (i - start);
        if (position < 0) continue;
        const at = position | 0;
        out[i] =
          channel[at]! + (channel[at + 1]! - channel[at]!) * (position - at);
      }
    }
    return out;
  });
}
