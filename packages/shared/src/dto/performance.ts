/**
 * What a player sets while performing, and the timed commands that the engine
 * plays. A take is a list of these commands, so their meaning is a stored format.
 */
import { z } from 'zod';

import { PADS_PER_SCENE } from '../constants';
import { contentIdSchema } from './id';
import { sceneIndexSchema } from './preset';

export const MAX_PITCH_SEMITONES = 12;
export const MAX_SWING_PERCENT = 50;
/** Both scenes' pads in one row: scene A is slots 0 to 11, scene B 12 to 23. */
export const SLOT_COUNT = 2 * PADS_PER_SCENE;

const unitSchema = z.number().min(0).max(1);

export const effectStateSchema = z.object({
  presetId: contentIdSchema,
  pitchSemitones: z.int().min(-MAX_PITCH_SEMITONES).max(MAX_PITCH_SEMITONES),
  /** 0 is 20 Hz and 1 is 20 kHz, on a logarithmic scale. */
  filterCutoff: unitSchema,
  filterType: z.enum(['lowpass', 'highpass']),
  /** 0 is scene A alone, 1 is scene B alone. */
  crossfade: unitSchema,
  metronomeOn: z.boolean()
});
export type EffectState = z.infer<typeof effectStateSchema>;

export const patternSchema = z
  .object({
    presetId: contentIdSchema,
    sceneIndex: sceneIndexSchema,
    length: z.literal([16, 32]),
    /** Every second step is late by this percentage of one step. */
    swing: z.int().min(0).max(MAX_SWING_PERCENT),
    /** `steps[pad][step]`; a step is a sixteenth note. */
    steps: z.array(z.array(z.boolean())).length(PADS_PER_SCENE)
  })
  .refine(
    ({ steps, length }) => steps.every((row) => row.length === length),
    "Every row must have the pattern's length"
  );
export type Pattern = z.infer<typeof patternSchema>;

const frame = z.int().nonnegative();
const voice = z.int().nonnegative();
const cutoffHz = z.number().min(20).max(20_000);

export const commandSchema = z.discriminatedUnion('type', [
  /** A pad's sample begins to sound. */
  z.object({
    type: z.literal('start'),
    frame,
    /** Names this sound, for the command that cuts it. */
    voice,
    slot: z.int().nonnegative().lt(SLOT_COUNT),
    /** Where in the sample it begins. */
    offsetFrames: z.number().nonnegative(),
    loops: z.boolean(),
    fadesIn: z.boolean()
  }),
  /** A voice begins its short fade to silence. One that plays out has no cut. */
  z.object({ type: z.literal('cut'), frame, voice }),
  /** Every voice plays at this rate from here on. */
  z.object({
    type: z.literal('rate'),
    frame,
    rate: z.number().min(0.5).max(2)
  }),
  /** Each slot glides to its gain: its volume and the mix in one figure. */
  z.object({
    type: z.literal('levels'),
    frame,
    gains: z.array(unitSchema).length(SLOT_COUNT)
  }),
  /** The filters glide to these cutoffs. Before the first, they are bypassed. */
  z.object({
    type: z.literal('filter'),
    frame,
    lowpassHz: cutoffHz,
    highpassHz: cutoffHz
  })
]);
export type Command = z.infer<typeof commandSchema>;
export type CommandOf<Type extends Command['type']> = Extract<
  Command,
  { type: Type }
>;
