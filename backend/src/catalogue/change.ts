/** What changes to packs and to tutorials have in common. */
import type { z } from 'zod';

import { sweepFiles } from '../store/files';
import type { Store } from '../store/store';
import type { Db } from '../store/tables';

export interface PublishOptions {
  /** Change nothing if the id was ever published, even if it is withdrawn. For seeding. */
  onlyIfNew?: boolean;
}

/** Runs `change` in one step. Raising the revision first makes editors take turns. */
export async function changeCatalogue<Result>(
  store: Store,
  change: (db: Db) => Promise<Result>
): Promise<Result> {
  await sweepFiles(store);
  return store.db.transaction().execute(async (db) => {
    await db
      .updateTable('catalogue')
      .set((row) => ({ revision: row('revision', '+', 1) }))
      .execute();
    return change(db);
  });
}

/** A stored listing, or nothing if it is damaged: one bad row never hides the rest. */
export function readListing<Listing>(
  schema: z.ZodType<Listing>,
  json: string
): Listing | undefined {
  try {
    return schema.parse(JSON.parse(json));
  } catch {
    return undefined;
  }
}
