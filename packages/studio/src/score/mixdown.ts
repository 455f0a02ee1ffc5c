/** Turns a pad's stages into its finished sample: in time, at its role's level, with clean ends. */
import { framesPerBeat } from 'logic';

import { highpass, steepHighpass } from '../synth/filter';
import { limit } from '../synth/limiter';
import { loudestLufs } from '../synth/loudness';
import { seededRandom } from '../synth/random';
import {
  addInto,
  amplify,
  extend,
  fadeOut,
  fromDb,
  lengthOf,
  peakOf,
  silence,
  type Sound,
  toMono,
  toSeconds
} from '../synth/signal';
import { narrow } from '../synth/stereo';
import { BEATS_PER_BAR } from './notation';
import { runStages } from './parts';
import type { PlannedPad } from './plan';
import { type Role, ROLES } from './roles';

const INAUDIBLE_DB = -54;
const LEVEL_TOLERANCE_DB = 0.2;
const MOST_LEVEL_PASSES = 4;

/** Lays whatever rings past the end over the start, so that the seam is silent. */
function wrap(sound: Sound, frames: number): Sound {
  const loop = silence(frames, sound.length);
  for (let start = 0; start < lengthOf(sound); start += frames)
    addInto(
      loop,
      sound.map((channel) => channel.subarray(start))
    );
  return loop;
}

function trim(sound: Sound): Sound {
  const floor = peakOf(sound) * fromDb(INAUDIBLE_DB);
  const ends = sound.map((channel) =>
    channel.findLastIndex((x) => Math.abs(x) > floor)
  );
  const audible = sound.map((channel) => channel.slice(0, Math.max(...ends)));
  return fadeOut(audible, 0.01);
}

/** Limiting takes some loudness away, so the two are repeated until they agree. */
function level(sound: Sound, role: Role): Sound {
  const { lufs, ceilingDb } = ROLES[role];
  for (let pass = 0; pass < MOST_LEVEL_PASSES; pass++) {
    const shortDb = lufs - loudestLufs(sound);
    if (pass > 0 && shortDb < LEVEL_TOLERANCE_DB) break;
    limit(amplify(sound, fromDb(shortDb)), fromDb(ceilingDb));
  }
  return sound;
}

export function mixDown(pad: PlannedPad): Sound {
  const { track, stages, role, bars, file, trimDb } = pad;
  const beatFrames = framesPerBeat(track.bpm);
  const { lowCutHz, width } = ROLES[role];
  const played = runStages(stages, {
    ...track,
    bars,
    beatS: toSeconds(beatFrames),
    random: seededRandom(file)
  });
  const placed = extend(width ? narrow(played, width) : toMono(played), 0.2);
  // A steep cut under a kick would smear its attack.
  (lowCutHz > 100 ? steepHighpass : highpass)(placed, lowCutHz);
  const frames = bars && bars * BEATS_PER_BAR * beatFrames;
  const sample = frames ? wrap(placed, frames) : trim(placed);
  return amplify(level(sample, role), fromDb(trimDb));
}
