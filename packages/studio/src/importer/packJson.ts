/** `pack.json`: the pack's own fields, in the forms in which editors type them. */
import { OTHER_GENRE_NAMES } from 'logic';
import {
  bpmSchema,
  contentIdSchema,
  displayNameSchema,
  type Genre,
  GENRES,
  MAX_PRESETS_PER_PACK,
  packSchema,
  padSchema,
  sceneIndexSchema,
  sourceTypeSchema
} from 'shared';
import { z } from 'zod';

import { choice, momentField, quoted, unquoted } from './fields';

export const PACK_JSON_FILE = 'pack.json';

/** Those that Library's search knows, and the short names that it finds by their words. */
const GENRE_NAMES: Partial<Record<Genre, string[]>> = {
  ...OTHER_GENRE_NAMES,
  'big-room-house': ['big room'],
  'downtempo-minimal': ['downtempo', 'minimal']
};

const pad = padSchema.shape;

export const padJsonSchema = z.object({
  index: unquoted(pad.index),
  name: quoted(pad.name),
  sampleFile: z.string().min(1),
  mode: choice(pad.mode.options),
  color: pad.color,
  volume: unquoted(pad.volume),
  muteGroup: unquoted(pad.muteGroup),
  inCrossfade: unquoted(pad.inCrossfade)
});

export const sceneJsonSchema = z.object({
  index: unquoted(sceneIndexSchema),
  pads: z.array(padJsonSchema)
});

export const presetJsonSchema = z.object({
  id: contentIdSchema,
  name: quoted(displayNameSchema),
  bpm: unquoted(bpmSchema),
  scenes: z.array(sceneJsonSchema)
});

export const packJsonSchema = z.object({
  id: contentIdSchema,
  name: quoted(displayNameSchema),
  description: packSchema.shape.description.default(''),
  genre: choice(GENRES, GENRE_NAMES),
  bpm: unquoted(bpmSchema),
  priceCoins: unquoted(packSchema.shape.priceCoins),
  releasedAt: momentField.optional(),
  sourceType: choice(sourceTypeSchema.options).default('pack'),
  presets: z.array(presetJsonSchema).min(1).max(MAX_PRESETS_PER_PACK)
});
export type PackJson = z.infer<typeof packJsonSchema>;

export const PACK_FIELDS = [
  packJsonSchema,
  presetJsonSchema,
  sceneJsonSchema,
  padJsonSchema
].flatMap((schema) => Object.keys(schema.shape));
