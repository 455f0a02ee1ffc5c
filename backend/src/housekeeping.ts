/** Clears away what has expired. Nothing relies on it to be correct, and any process may do it. */
import { readdir, rm, stat } from 'node:fs/promises';
import { join } from 'node:path';
import type { FastifyInstance } from 'fastify';
import { sql, type SqlBool } from 'kysely';

import { WEEK_MS } from './posts/feed';
import { FILE_GRACE_MS, sweepFiles } from './store/files';
import type { Store } from './store/store';

const INTERVAL_MS = 10 * 60_000;

const EXPIRING_TABLES = [
  'sessions',
  'email_codes',
  'social_attempts',
  'social_codes',
  'rate_windows'
] as const;

/** What a killed process left. Younger entries may be another process's work. */
async function clearScratch({ scratchDir, now }: Store): Promise<void> {
  for (const name of await readdir(scratchDir)) {
    const path = join(scratchDir, name);
    const entry = await stat(path).catch(() => undefined);
    if (entry && entry.mtimeMs < now() - FILE_GRACE_MS) {
      await rm(path, { recursive: true, force: true });
    }
  }
}

export async function tidyUp(store: Store): Promise<void> {
  const { db, now } = store;
  for (const table of EXPIRING_TABLES) {
    await db.deleteFrom(table).where('expires_at', '<=', now()).execute();
  }
  await db
    .updateTable('posts')
    .set({ is_recent: 0 })
    .where(sql<SqlBool>`is_recent = 1`)
    .where(sql<number>`created_at + 0`, '<=', now() - WEEK_MS)
    .execute();
  await sweepFiles(store);
  await clearScratch(store);
}

/** Tidies at the start and then now and again, for as long as the server runs. */
export function keepTidy(app: FastifyInstance, store: Store): void {
  const run = () => tidyUp(store).catch((error: Error) => app.log.error(error));
  let latest = run();
  const timer = setInterval(() => {
    latest = latest.then(run);
  }, INTERVAL_MS);
  timer.unref();
  app.addHook('onClose', () => {
    clearInterval(timer);
    return latest;
  });
}
