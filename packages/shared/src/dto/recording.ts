/** A recorded take: its entry in My tracks, and the lines of its log file. */
import { z } from 'zod';

import { contentIdSchema } from './id';
import { commandSchema } from './performance';
import { displayNameSchema } from './preset';

export const MAX_RECORDING_NAME_LENGTH = 40;
export const TAKE_LOG_VERSION = 1;

export const recordingNameSchema = z
  .string()
  .trim()
  .min(1)
  .max(MAX_RECORDING_NAME_LENGTH);

/** When a take was made, and on which samples. */
export const takeOriginSchema = z.object({
  createdAt: z.iso.datetime(),
  packId: contentIdSchema,
  /** The pack's edition: an update may change the sounds. */
  archiveSha256: z.hash('sha256'),
  presetId: contentIdSchema,
  presetName: displayNameSchema
});
export type TakeOrigin = z.infer<typeof takeOriginSchema>;

/** Paths are relative to the documents folder. */
export const recordingSchema = takeOriginSchema.extend({
  id: z.uuid(),
  name: recordingNameSchema,
  durationMs: z.int().nonnegative(),
  /** False until the player chooses Save. The take is kept either way. */
  isSaved: z.boolean(),
  /** Where rendering the WAV carries on. */
  renderedFrames: z.int().nonnegative(),
  /** Null until the WAV is whole. */
  audioPath: z.string().nullable(),
  videoPath: z.string().nullable(),
  /** When in the take the video's first frame was shot. */
  videoOffsetMs: z.number(),
  status: z.enum(['local', 'uploading', 'published', 'failed']),
  postId: z.string().nullable(),
  /** The account that published it. */
  authorId: z.string().optional()
});
export type Recording = z.infer<typeof recordingSchema>;

export const takeLogLineSchema = z.discriminatedUnion('type', [
  takeOriginSchema.extend({
    type: z.literal('origin'),
    v: z.literal(TAKE_LOG_VERSION)
  }),
  /** About a second of play. `frames` is the take's length so far. */
  z.object({
    type: z.literal('played'),
    frames: z.int().nonnegative(),
    commands: z.array(commandSchema)
  }),
  /** A finished video lies beside the log. */
  z.object({ type: z.literal('filmed'), offsetMs: z.number() })
]);
export type TakeLogLine = z.infer<typeof takeLogLineSchema>;
