/** Avatars are drawn anew as small JPEGs, which also drops a photo's location and other tags. */
import { readFile } from 'node:fs/promises';
import type { User } from 'shared';
import sharp from 'sharp';

import { Refusal } from '../http/refusal';
import { releaseFiles, saveFile, sweepFiles } from '../store/files';
import { newId } from '../store/keys';
import type { Store } from '../store/store';
import { actAs } from './sessions';
import { requireUser, toUser } from './users';

const AVATAR_PIXELS = 256;
const MAX_INPUT_PIXELS = 64_000_000;
const FORMATS = ['jpeg', 'png', 'webp', 'gif'];

async function redraw(upload: Buffer): Promise<Buffer> {
  try {
    const image = sharp(upload, { limitInputPixels: MAX_INPUT_PIXELS });
    const { format } = await image.metadata();
    if (!FORMATS.includes(format)) throw new Error(`${format} is not taken`);
    return await image
      .autoOrient()
      .resize(AVATAR_PIXELS, AVATAR_PIXELS)
      .flatten({ background: 'white' })
      .jpeg({ quality: 85 })
      .toBuffer();
  } catch (error) {
    const cause = (error as Error).message;
    throw new Refusal(
      'invalid_image',
      `Send a JPEG, PNG, WebP or GIF: ${cause}`
    );
  }
}

export async function replaceAvatar(
  store: Store,
  userId: string,
  uploadPath: string
): Promise<User> {
  const jpeg = await redraw(await readFile(uploadPath));
  const file = await saveFile(store, jpeg, `avatars/${newId()}.jpg`);
  const user = await actAs(store, userId, async (db) => {
    const old = await requireUser(db, userId);
    await db
      .updateTable('users')
      .set({ avatar_file: file })
      .where('id', '=', userId)
      .execute();
    await releaseFiles(db, [old.avatar_file], store.now());
    return toUser({ ...old, avatar_file: file });
  });
  await sweepFiles(store);
  return user;
}
