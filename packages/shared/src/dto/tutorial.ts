/** A tutorial as `GET /tutorials` lists it, and the chart it shares with the arcade. */
import { z } from 'zod';

import { contentIdSchema } from './id';
import { mediaUrlSchema } from './pack';
import { displayNameSchema, padIndexSchema, sceneIndexSchema } from './preset';

export const chartNoteSchema = z.object({
  /** From the first beat after the count-in. */
  timeMs: z.int().nonnegative(),
  pad: padIndexSchema,
  scene: sceneIndexSchema
});
export type ChartNote = z.infer<typeof chartNoteSchema>;

export const tutorialSchema = z.object({
  id: contentIdSchema,
  level: z.enum(['beginner', 'advanced']),
  kind: z.enum(['video', 'interactive']),
  title: displayNameSchema,
  summary: z.string().max(200),
  presetId: contentIdSchema,
  videoUrl: mediaUrlSchema.nullable(),
  chart: z.array(chartNoteSchema).min(1).max(2000).nullable(),
  /** Loop pads that play under an interactive lesson. */
  backing: z.array(chartNoteSchema.omit({ timeMs: true })).max(8)
});
export type Tutorial = z.infer<typeof tutorialSchema>;
