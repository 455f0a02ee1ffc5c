/** A pack as `GET /packs` lists it. URLs are relative to the backend. */
import { z } from 'zod';

import { genreSchema } from './genre';
import { contentIdSchema } from './id';
import { bpmSchema, displayNameSchema, sourceTypeSchema } from './preset';

/** A path on our own backend: never another host, which would get the token. */
export const mediaUrlSchema = z.string().regex(/^\/(?![/\\])/);

export const packSchema = z.object({
  id: contentIdSchema,
  name: displayNameSchema,
  description: z.string().max(500),
  genre: genreSchema,
  bpm: bpmSchema,
  coverUrl: mediaUrlSchema,
  previewUrl: mediaUrlSchema,
  archiveUrl: mediaUrlSchema,
  /** Catches damage that keeps the size, and tells one edition from the next. */
  archiveSha256: z.string().regex(/^[0-9a-f]{64}$/),
  sizeBytes: z.int().positive(),
  releasedAt: z.iso.datetime(),
  priceCoins: z.int().nonnegative(),
  sourceType: sourceTypeSchema,
  presetIds: z.array(contentIdSchema).min(1),
  /** In the order of `presetIds`. */
  presetNames: z.array(displayNameSchema).min(1)
});
export type Pack = z.infer<typeof packSchema>;

/** What the importer hands to the catalogue, which stores the files and names their URLs. */
export interface PackBundle {
  listing: Omit<
    Pack,
    | 'coverUrl'
    | 'previewUrl'
    | 'archiveUrl'
    | 'archiveSha256'
    | 'sizeBytes'
    | 'releasedAt'
  > &
    Partial<Pick<Pack, 'releasedAt'>>;
  archiveZip: Uint8Array;
  coverJpeg: Uint8Array;
  previewMp3: Uint8Array;
}
