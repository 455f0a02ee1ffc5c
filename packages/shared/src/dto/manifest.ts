/**
 * The pack archive: a flat zip of `manifest.json` and 48 kHz FLAC samples.
 * The limits protect a phone's memory and disk; the importer and the app both
 * enforce them.
 */
import { z } from 'zod';

import { SAMPLE_RATE_HZ } from '../constants';
import { contentIdSchema } from './id';
import { presetSchema, sampleFileSchema } from './preset';

export const MANIFEST_FILE = 'manifest.json';
export const MANIFEST_VERSION = 1;

export const MAX_SAMPLE_SECONDS = 32;
export const MAX_PRESETS_PER_PACK = 8;
/** A preset's samples as 32-bit floats. */
export const MAX_PRESET_DECODED_BYTES = 96_000_000;
export const MAX_UNPACKED_BYTES = 200_000_000;

export const sampleInfoSchema = z.object({
  frames: z
    .int()
    .positive()
    .max(MAX_SAMPLE_SECONDS * SAMPLE_RATE_HZ),
  channels: z.literal([1, 2]),
  /** Loops only: `frames` is exactly this many beats of its preset. */
  beats: z.int().positive().optional()
});
export type SampleInfo = z.infer<typeof sampleInfoSchema>;

export const manifestSchema = z
  .object({
    formatVersion: z.literal(MANIFEST_VERSION),
    packId: contentIdSchema,
    presets: z.array(presetSchema).min(1).max(MAX_PRESETS_PER_PACK),
    samples: z.record(sampleFileSchema, sampleInfoSchema)
  })
  .refine(
    ({ presets, samples }) =>
      presets
        .flatMap((preset) => preset.scenes.flatMap((scene) => scene.pads))
        .every((pad) => {
          const sample = samples[pad.sampleFile];
          return pad.mode === 'loop' ? sample?.beats : sample;
        }),
    'Every pad needs a listed sample, and every loop its beats'
  );
export type Manifest = z.infer<typeof manifestSchema>;
