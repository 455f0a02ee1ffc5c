/** The catalogue's tutorials, listed in the order in which they were first published. */
import { type Tutorial, tutorialSchema } from 'shared';

import {
  FILE_GRACE_MS,
  mediaUrl,
  releaseFiles,
  saveCatalogueFile
} from '../store/files';
import type { Store } from '../store/store';
import type { Db } from '../store/tables';
import { changeCatalogue, type PublishOptions, readListing } from './change';

export interface TutorialBundle {
  listing: Omit<Tutorial, 'videoUrl'>;
  /** For a tutorial of the kind `video`. */
  videoMp4?: Uint8Array;
}

export interface TutorialEntry {
  tutorial: Tutorial;
  status: 'released' | 'withdrawn';
}

const tutorialRow = (db: Db, id: string) =>
  db
    .selectFrom('tutorials')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirst();

/** Adds or replaces a tutorial. Answers with nothing if `onlyIfNew` held it back. */
export async function publishTutorial(
  store: Store,
  { listing, videoMp4 }: TutorialBundle,
  { onlyIfNew = false }: PublishOptions = {}
): Promise<Tutorial | undefined> {
  if (!(listing.kind === 'video' ? videoMp4 : listing.chart)) {
    const part = listing.kind === 'video' ? 'video' : 'chart';
    throw new Error(`The tutorial "${listing.id}" needs a ${part}.`);
  }
  const file = videoMp4 && (await saveCatalogueFile(store, videoMp4, 'mp4'));
  const videoUrl = file ? mediaUrl(file) : null;
  const tutorial = tutorialSchema.parse({ ...listing, videoUrl });
  return changeCatalogue(store, async (db) => {
    const old = await tutorialRow(db, tutorial.id);
    if (old && onlyIfNew) return undefined;
    const row = {
      listing: JSON.stringify(tutorial),
      video_file: file ?? null,
      is_withdrawn: 0 as const
    };
    const position = db.selectFrom('catalogue').select('revision');
    await db
      .insertInto('tutorials')
      .values({ id: tutorial.id, position, ...row })
      .onConflict((same) => same.column('id').doUpdateSet(row))
      .execute();
    await releaseFiles(db, [old?.video_file], store.now() + FILE_GRACE_MS);
    return tutorial;
  });
}

/** Takes a tutorial off the list. False if no listed tutorial has that id. */
export function withdrawTutorial(store: Store, id: string): Promise<boolean> {
  return changeCatalogue(store, async (db) => {
    const old = await tutorialRow(db, id);
    if (!old || old.is_withdrawn) return false;
    await db
      .updateTable('tutorials')
      .set({ is_withdrawn: 1, video_file: null })
      .where('id', '=', id)
      .execute();
    await releaseFiles(db, [old.video_file], store.now() + FILE_GRACE_MS);
    return true;
  });
}

/** Every tutorial ever published. */
export async function listTutorials(store: Store): Promise<TutorialEntry[]> {
  const rows = await store.db
    .selectFrom('tutorials')
    .select(['listing', 'is_withdrawn'])
    .orderBy('position')
    .execute();
  return rows.flatMap((row): TutorialEntry[] => {
    const tutorial = readListing(tutorialSchema, row.listing);
    const status = row.is_withdrawn ? 'withdrawn' : 'released';
    return tutorial ? [{ tutorial, status }] : [];
  });
}
