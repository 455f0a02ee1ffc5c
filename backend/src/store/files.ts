/**
 * Media files. One never changes once it has its name, so it can be cached.
 *
 * Disk and database cannot commit together. So a check is booked before a file
 * is written and whenever a row lets go of one, and the sweep removes the file
 * if no row uses it by then. A crash at any point leaves nothing for good.
 */
import { randomUUID } from 'node:crypto';
import { mkdir, open, rename, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';

import { sha256 } from './keys';
import type { Store } from './store';
import type { Db } from './tables';

/** Long enough for downloads under way, and for lists that phones fetched before a change. */
export const FILE_GRACE_MS = 24 * 3_600_000;

export const CATALOGUE_FOLDER = 'catalogue';

const FILE_COLUMNS = [
  ['packs', 'cover_file'],
  ['packs', 'archive_file'],
  ['packs', 'preview_file'],
  ['tutorials', 'video_file'],
  ['posts', 'video_file'],
  ['posts', 'thumbnail_file'],
  ['users', 'avatar_file']
] as const;

export const mediaUrl = (file: string): string => `/media/${file}`;

/** Books the removal of `files` for `dueAt`. Call it in the transaction that stops using them. */
export async function releaseFiles(
  db: Db,
  files: (string | null | undefined)[],
  dueAt: number
): Promise<void> {
  for (const file of files) {
    if (!file) continue;
    await db
      .insertInto('file_checks')
      .values({ file, due_at: dueAt })
      .onConflict((same) => same.column('file').doUpdateSet({ due_at: dueAt }))
      .execute();
  }
}

async function flush(path: string, flags: string): Promise<void> {
  const handle = await open(path, flags);
  await handle.sync().finally(() => handle.close());
}

/** Moves a finished file from the scratch folder into place, safely on disk. */
export async function adoptFile(
  store: Store,
  scratchPath: string,
  file: string
): Promise<void> {
  await releaseFiles(store.db, [file], store.now() + FILE_GRACE_MS);
  const path = join(store.mediaDir, file);
  await mkdir(dirname(path), { recursive: true });
  await flush(scratchPath, 'r+');
  await rename(scratchPath, path);
  // Windows cannot open a folder, and needs no such flush.
  if (process.platform !== 'win32') await flush(dirname(path), 'r');
}

export async function saveFile(
  store: Store,
  bytes: Uint8Array,
  file: string
): Promise<string> {
  const scratchPath = join(store.scratchDir, randomUUID());
  try {
    await writeFile(scratchPath, bytes);
    await adoptFile(store, scratchPath, file);
    return file;
  } finally {
    await rm(scratchPath, { force: true });
  }
}

/** Stores a catalogue file under its own hash, and answers with that name. */
export function saveCatalogueFile(
  store: Store,
  bytes: Uint8Array,
  extension: string
): Promise<string> {
  const file = `${CATALOGUE_FOLDER}/${sha256(bytes)}.${extension}`;
  return saveFile(store, bytes, file);
}

async function isInUse(db: Db, file: string): Promise<boolean> {
  for (const [table, column] of FILE_COLUMNS) {
    const users = db.selectFrom(table).select('id').where(column, '=', file);
    if (await users.limit(1).executeTakeFirst()) return true;
  }
  return false;
}

/** Removes the files whose check is due and that no row uses. */
export async function sweepFiles(store: Store): Promise<void> {
  const now = store.now();
  const due = await store.db
    .selectFrom('file_checks')
    .select('file')
    .where('due_at', '<=', now)
    .execute();
  for (const { file } of due) {
    // The check's row stays locked until the file is gone, so a publisher of
    // the same bytes waits and then writes them again.
    await store.db.transaction().execute(async (db) => {
      const { numDeletedRows } = await db
        .deleteFrom('file_checks')
        .where('file', '=', file)
        .where('due_at', '<=', now)
        .executeTakeFirst();
      if (numDeletedRows === 0n || (await isInUse(db, file))) return;
      await rm(join(store.mediaDir, file), { force: true });
    });
  }
}
