/** Everything that the backend keeps: a database, and a data folder for media. */
import { mkdir, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { type Dialect, Kysely } from 'kysely';

import type { Settings } from '../settings';
import { migrate } from './migrations';
import { postgresDialect } from './postgres';
import { sqliteDialect } from './sqlite';
import type { Db, Tables } from './tables';

export interface Store {
  db: Db;
  /** Served at `/media/`. */
  mediaDir: string;
  /** Files still being written. On the same disk, so that a rename finishes them. */
  scratchDir: string;
  /** The time in ms. Tests replace it. */
  now: () => number;
  close: () => Promise<void>;
}

async function open(dataDir: string, dialect: Dialect): Promise<Store> {
  const mediaDir = join(dataDir, 'media');
  const scratchDir = join(dataDir, 'scratch');
  await mkdir(dataDir, { recursive: true, mode: 0o700 });
  await mkdir(mediaDir, { recursive: true });
  await mkdir(scratchDir, { recursive: true });
  const db = new Kysely<Tables>({ dialect });
  try {
    await migrate(db);
  } catch (error) {
    await db.destroy();
    throw error;
  }
  return { db, mediaDir, scratchDir, now: Date.now, close: () => db.destroy() };
}

/** Creates what is missing and applies pending migrations. */
export function openStore({
  dataDir,
  databaseUrl
}: Pick<Settings, 'dataDir' | 'databaseUrl'>): Promise<Store> {
  const dialect = databaseUrl
    ? postgresDialect(databaseUrl)
    : sqliteDialect(join(dataDir, 'database.sqlite'));
  return open(dataDir, dialect);
}

/** A database in memory, with media in a temporary folder that closing removes. */
export async function openMemoryStore(): Promise<Store> {
  const folder = await mkdtemp(join(tmpdir(), 'dj-beat-making-'));
  const store = await open(folder, sqliteDialect(':memory:'));
  return {
    ...store,
    async close() {
      await store.close();
      await rm(folder, { recursive: true, force: true });
    }
  };
}
