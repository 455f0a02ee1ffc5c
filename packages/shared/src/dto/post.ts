/** The community: posts, the pages that they come in, and how a take is uploaded. */
import { z } from 'zod';

import { handleSchema, serverIdSchema } from './account';
import { contentIdSchema } from './id';
import { mediaUrlSchema } from './pack';
import { displayNameSchema } from './preset';
import { recordingNameSchema } from './recording';

export const MAX_POST_SECONDS = 600;
export const MAX_UPLOAD_AUDIO_BYTES = 120_000_000;
export const MAX_UPLOAD_VIDEO_BYTES = 400_000_000;

export const postSchema = z.object({
  id: serverIdSchema,
  authorId: serverIdSchema,
  authorHandle: handleSchema,
  authorAvatarUrl: mediaUrlSchema.nullable(),
  recordingName: recordingNameSchema,
  presetName: displayNameSchema,
  /** Always an MP4. Without `hasVideo` it holds sound alone. */
  videoUrl: mediaUrlSchema,
  hasVideo: z.boolean(),
  durationMs: z.int().nonnegative(),
  thumbnailUrl: mediaUrlSchema,
  likeCount: z.int().nonnegative(),
  likedByMe: z.boolean(),
  createdAt: z.iso.datetime()
});
export type Post = z.infer<typeof postSchema>;

export const feedTabSchema = z.enum(['latest', 'top']);
export type FeedTab = z.infer<typeof feedTabSchema>;

/** `page` is the previous answer's `nextPage`. Leave it out for the first page. */
export const pageQuerySchema = z.object({
  page: z.string().max(100).optional()
});
export const feedQuerySchema = pageQuerySchema.extend({
  tab: feedTabSchema.default('latest')
});

export const postPageSchema = z.object({
  posts: z.array(postSchema),
  nextPage: z.string().nullable()
});
export type PostPage = z.infer<typeof postPageSchema>;

/** PostgreSQL cannot store a NUL. */
const NO_NUL = /^[^\0]*$/;

/** The text fields of `POST /recordings`, whose files are `audio` and, optionally, `video`. */
export const uploadFieldsSchema = z.object({
  /** The take's id. Sending it again answers with the post that it already made. */
  recordingId: z.string().regex(/^[\w-]{1,64}$/),
  name: recordingNameSchema.regex(NO_NUL),
  presetName: displayNameSchema.regex(NO_NUL),
  packId: contentIdSchema,
  /** When in the take the video's first frame was shot. Negative if the camera started first. */
  videoOffsetMs: z.coerce
    .number()
    .min(-MAX_POST_SECONDS * 1000)
    .max(MAX_POST_SECONDS * 1000)
    .default(0)
});
export type UploadFields = z.infer<typeof uploadFieldsSchema>;

/** The answer to a like or an unlike. */
export const likeStateSchema = postSchema.pick({
  likeCount: true,
  likedByMe: true
});
export type LikeState = z.infer<typeof likeStateSchema>;

export const REPORT_REASONS = [
  'spam',
  'offensive',
  'copyright',
  'other'
] as const;
export type ReportReason = (typeof REPORT_REASONS)[number];

/** `POST /posts/:id/report`. */
export const reportSchema = z.object({ reason: z.enum(REPORT_REASONS) });
