/** The catalogue's packs. Safe to call from another process while the server runs. */
import { type Pack, type PackBundle, packSchema } from 'shared';

import {
  FILE_GRACE_MS,
  mediaUrl,
  releaseFiles,
  saveCatalogueFile
} from '../store/files';
import { sha256 } from '../store/keys';
import type { Store } from '../store/store';
import type { Db } from '../store/tables';
import { changeCatalogue, type PublishOptions, readListing } from './change';

export interface PackEntry {
  pack: Pack;
  status: 'released' | 'scheduled' | 'withdrawn';
}

const packRow = (db: Db, id: string) =>
  db.selectFrom('packs').selectAll().where('id', '=', id).executeTakeFirst();

/** Phones keep settings and patterns by preset id, so no two packs may share one. */
async function claimPresetIds(db: Db, pack: Pack): Promise<void> {
  await db.deleteFrom('presets').where('pack_id', '=', pack.id).execute();
  const taken = await db
    .selectFrom('presets')
    .selectAll()
    .where('id', 'in', pack.presetIds)
    .executeTakeFirst();
  if (taken) {
    throw new Error(
      `The preset id "${taken.id}" belongs to the pack "${taken.pack_id}". Choose another.`
    );
  }
  const rows = pack.presetIds.map((id) => ({ id, pack_id: pack.id }));
  await db.insertInto('presets').values(rows).execute();
}

/**
 * Adds a pack, or replaces the one with its id in one step. Without a date, a
 * known pack keeps its own and a new one is released now. Answers with the pack
 * as listed, or with nothing if `onlyIfNew` held it back.
 */
export async function publishPack(
  store: Store,
  { listing, archiveZip, coverJpeg, previewMp3 }: PackBundle,
  { onlyIfNew = false }: PublishOptions = {}
): Promise<Pack | undefined> {
  const files = {
    archive_file: await saveCatalogueFile(store, archiveZip, 'zip'),
    cover_file: await saveCatalogueFile(store, coverJpeg, 'jpg'),
    preview_file: await saveCatalogueFile(store, previewMp3, 'mp3')
  };
  return changeCatalogue(store, async (db) => {
    const old = await packRow(db, listing.id);
    if (old && onlyIfNew) return undefined;
    const date = new Date(
      listing.releasedAt ?? old?.released_at ?? store.now()
    );
    const pack = packSchema.parse({
      ...listing,
      coverUrl: mediaUrl(files.cover_file),
      previewUrl: mediaUrl(files.preview_file),
      archiveUrl: mediaUrl(files.archive_file),
      archiveSha256: sha256(archiveZip),
      sizeBytes: archiveZip.length,
      releasedAt: date.toJSON()
    });
    const row = {
      ...files,
      listing: JSON.stringify(pack),
      released_at: date.getTime(),
      is_withdrawn: 0 as const
    };
    await db
      .insertInto('packs')
      .values({ id: pack.id, ...row })
      .onConflict((same) => same.column('id').doUpdateSet(row))
      .execute();
    await claimPresetIds(db, pack);
    const replaced = [old?.archive_file, old?.cover_file, old?.preview_file];
    await releaseFiles(db, replaced, store.now() + FILE_GRACE_MS);
    return pack;
  });
}

/** Takes a pack off the list. False if no listed pack has that id. */
export function withdrawPack(store: Store, id: string): Promise<boolean> {
  return changeCatalogue(store, async (db) => {
    const old = await packRow(db, id);
    if (!old || old.is_withdrawn) return false;
    await db
      .updateTable('packs')
      .set({ is_withdrawn: 1, archive_file: null, preview_file: null })
      .where('id', '=', id)
      .execute();
    const files = [old.archive_file, old.preview_file];
    await releaseFiles(db, files, store.now() + FILE_GRACE_MS);
    return true;
  });
}

/** The pack with this id, if players are shown it at `now`. */
export async function releasedPack(
  db: Db,
  id: string,
  now: number
): Promise<Pack | undefined> {
  const row = await packRow(db, id);
  if (!row || row.is_withdrawn || row.released_at > now) return undefined;
  return readListing(packSchema, row.listing);
}

/** Every pack ever published, newest first. */
export async function listPacks(store: Store): Promise<PackEntry[]> {
  const rows = await store.db
    .selectFrom('packs')
    .select(['listing', 'released_at', 'is_withdrawn'])
    .orderBy('released_at', 'desc')
    .orderBy('id')
    .execute();
  const now = store.now();
  return rows.flatMap((row): PackEntry[] => {
    const pack = readListing(packSchema, row.listing);
    if (!pack) return [];
    if (row.is_withdrawn) return [{ pack, status: 'withdrawn' }];
    return [{ pack, status: row.released_at > now ? 'scheduled' : 'released' }];
  });
}
