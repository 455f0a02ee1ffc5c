/** A preset is one track in two parts: scenes A and B, of 12 pads each. */
import { z } from 'zod';

import {
  MAX_BPM,
  MIN_BPM,
  MUTE_GROUP_COUNT,
  PADS_PER_SCENE
} from '../constants';
import { contentIdSchema } from './id';

export const bpmSchema = z.int().min(MIN_BPM).max(MAX_BPM);
export const displayNameSchema = z.string().trim().min(1).max(60);

/** 0 is bottom left, as on hardware. */
export const padIndexSchema = z
  .int()
  .min(0)
  .max(PADS_PER_SCENE - 1);

export const sceneIndexSchema = z.literal([0, 1]);
export type SceneIndex = z.infer<typeof sceneIndexSchema>;

/** Whether a preset comes with its pack or is won in the arcade. */
export const sourceTypeSchema = z.enum(['pack', 'arcade']);

/** A bare file name, so that a manifest can never point out of its folder. */
export const sampleFileSchema = z.string().regex(/^[a-z0-9_-]{1,80}\.flac$/);

/** What a player may change on a pad. */
export const padSettingsSchema = z.object({
  volume: z.int().min(0).max(100),
  /** 0 is no group. */
  muteGroup: z.int().min(0).max(MUTE_GROUP_COUNT),
  inCrossfade: z.boolean()
});
export type PadSettings = z.infer<typeof padSettingsSchema>;

export const padSchema = padSettingsSchema.extend({
  index: padIndexSchema,
  name: displayNameSchema,
  sampleFile: sampleFileSchema,
  mode: z.enum(['oneShot', 'loop']),
  color: z.string().regex(/^#[0-9a-fA-F]{6}$/, 'Use a colour like #FD8863')
});
export type Pad = z.infer<typeof padSchema>;

export const sceneSchema = z.object({
  index: sceneIndexSchema,
  pads: z
    .array(padSchema)
    .length(PADS_PER_SCENE)
    .refine(
      (pads) => pads.every((pad, index) => pad.index === index),
      'Pads must be in index order'
    )
});
export type Scene = z.infer<typeof sceneSchema>;

export const presetSchema = z.object({
  id: contentIdSchema,
  packId: contentIdSchema,
  name: displayNameSchema,
  bpm: bpmSchema,
  sourceType: sourceTypeSchema,
  scenes: z
    .tuple([sceneSchema, sceneSchema])
    .refine(([a, b]) => a.index === 0 && b.index === 1, 'Scenes are A, then B')
});
export type Preset = z.infer<typeof presetSchema>;
