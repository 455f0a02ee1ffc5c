/** The words with which a recipe puts instruments on a pad. */
import type { Instrument } from '../instruments/note';
import { typicalLufs } from '../synth/loudness';
import {
  addInto,
  amplify,
  fromDb,
  lengthOf,
  silence,
  type Sound,
  sum,
  toFrames
} from '../synth/signal';
import { toHz } from './harmony';
import { readScore, type ScoredNote } from './notation';
import type { PadRecipe, Setting, Stage } from './recipe';
import type { Role } from './roles';

/** Every part is brought to this level first, so a recipe's decibels mean the same for all. */
const PART_LUFS = -14;
/** Repeats of a note alternate between this many renders, so that they are not identical. */
const VARIANTS = 3;

function perform(
  instrument: Instrument,
  notes: ScoredNote[],
  setting: Setting
): Sound {
  const { beatS, random } = setting;
  const renders = new Map<string, Sound>();
  const placed = notes.flatMap((scored, n) => {
    const { start, end, pitches, velocity, tone } = scored;
    const slides = scored.slides.map(({ at, to }, i) => ({
      atS: (at - start) * beatS,
      by: to - (scored.slides[i - 1]?.to ?? pitches[0]!)
    }));
    const heldS = toFrames((end - start) * beatS) / toFrames(1);
    return pitches.map((pitch) => {
      const note = { hz: toHz(pitch), heldS, velocity, tone, slides, beatS };
      const id = JSON.stringify([note, n % VARIANTS]);
      const sound = renders.get(id) ?? instrument({ ...note, random });
      renders.set(id, sound);
      return { sound, frame: toFrames(start * beatS), velocity };
    });
  });
  const part = silence(
    Math.max(...placed.map(({ sound, frame }) => frame + lengthOf(sound))),
    placed[0]!.sound.length
  );
  for (const { sound, frame, velocity } of placed)
    addInto(part, sound, frame, velocity);
  return part;
}

/** Adds `score` played on `instrument`, `db` louder than the other parts, through its own `effects`. */
export function play(
  instrument: Instrument,
  score: string,
  db = 0,
  ...effects: Stage[]
): Stage {
  return (sound, setting) => {
    const notes = readScore(score, setting, setting.bars);
    const part = perform(instrument, notes, setting);
    amplify(part, fromDb(PART_LUFS + db - typicalLufs(part)));
    return sum(sound, runStages(effects, setting, part));
  };
}

/** Adds one beat-long note on the tonic. */
export const hit = (instrument: Instrument, db = 0): Stage =>
  play(instrument, 'X...', db);

export const runStages = (
  stages: Stage[],
  setting: Setting,
  input = silence(0)
): Sound => stages.reduce((sound, stage) => stage(sound, setting), input);

/** Three bars of `bar`, then `last`. */
export const withFill = (bar: string, last: string): string =>
  [bar, bar, bar, last].join('|');

export const pad = (name: string, ...stages: Stage[]): PadRecipe => ({
  name,
  stages
});

/** A pad that is mixed as `role`, whatever its slot. */
export const padAs = (
  role: Role,
  name: string,
  ...stages: Stage[]
): PadRecipe => ({ name, stages, role });
