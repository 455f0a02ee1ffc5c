/** Effects made of delayed copies: echoes, and a read head that drifts. */
import { highpass, lowpass } from './filter';
import {
  addInto,
  BLOCK_FRAMES,
  blockValues,
  type Curve,
  lengthOf,
  silence,
  type Sound,
  toFrames,
  toMono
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
  const [block, rateHz] = [BLOCK_FRAMES, toFrames(1)];
  const lags = blockValues(lagS, lengthOf(sound)).map(
    (seconds) => seconds * rateHz
  );
  return sound.map((channel) => {
    const out = new Float32Array(channel.length);
    for (let i = 0; i < out.length - 1; i++) {
      const n = Math.floor(i / block);
      const position =
        i - lags[n]! - (lags[n + 1]! - lags[n]!) * (i / block - n);
      if (position < 0) continue;
      const at = position | 0;
      out[i] =
        channel[at]! + (channel[at + 1]! - channel[at]!) * (position - at);
    }
    return out;
  });
}
