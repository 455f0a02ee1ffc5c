/** Turns an uploaded take into a post. The MP4 is on disk before the row that names it. */
import { join } from 'node:path';
import type { Post, UploadFields } from 'shared';
import sharp from 'sharp';

import { actAs } from '../accounts/sessions';
import {
  adoptFile,
  releaseFiles,
  saveCatalogueFile,
  sweepFiles
} from '../store/files';
import { newId } from '../store/keys';
import type { Store } from '../store/store';
import { postOfTake } from './feed';
import { joinMedia } from './join';

const PLAIN_COVER = {
  width: 512,
  height: 512,
  channels: 3,
  background: '#1B1F27'
} as const;

export interface Upload extends UploadFields {
  audioPath: string;
  videoPath?: string;
  /** A scratch folder to work in. */
  folder: string;
}

/** A withdrawn pack still has its cover. One that this catalogue never had gets a plain square. */
async function thumbnailFor(store: Store, packId: string): Promise<string> {
  const pack = await store.db
    .selectFrom('packs')
    .select('cover_file')
    .where('id', '=', packId)
    .executeTakeFirst();
  if (pack) return pack.cover_file;
  const plain = await sharp({ create: PLAIN_COVER }).jpeg().toBuffer();
  return saveCatalogueFile(store, plain, 'jpg');
}

/** A take makes one post, however often and however simultaneously it is sent. */
export async function publishTake(
  store: Store,
  authorId: string,
  upload: Upload
): Promise<Post> {
  const { recordingId, audioPath, videoPath, videoOffsetMs } = upload;
  const earlier = await postOfTake(store.db, authorId, recordingId);
  if (earlier) return earlier;

  const outputPath = join(upload.folder, 'post.mp4');
  const job = { audioPath, videoPath, videoOffsetMs, outputPath };
  const { hasVideo, durationMs } = await joinMedia(job);
  const id = newId();
  const row = {
    id,
    author_id: authorId,
    recording_id: recordingId,
    name: upload.name,
    preset_name: upload.presetName,
    video_file: `posts/${id}.mp4`,
    thumbnail_file: await thumbnailFor(store, upload.packId),
    has_video: hasVideo ? (1 as const) : (0 as const),
    duration_ms: durationMs
  };
  await adoptFile(store, outputPath, row.video_file);
  try {
    return await actAs(store, authorId, async (db) => {
      await db
        .insertInto('posts')
        .values({ ...row, created_at: store.now() })
        .onConflict((same) => same.doNothing())
        .execute();
      return (await postOfTake(db, authorId, recordingId)) as Post;
    });
  } finally {
    // The file goes now if a twin upload won, or the account was deleted meanwhile.
    await releaseFiles(store.db, [row.video_file], store.now());
    await sweepFiles(store);
  }
}
