/**
 * The schema's history, in SQL that SQLite and PostgreSQL both take. A released
 * migration never changes: add the next one here.
 */
import { Migrator } from 'kysely';

import type { Db } from '../tables';
import * as catalogue from './0001-catalogue';

const MIGRATIONS = { '0001-catalogue': catalogue };

export async function migrate(db: Db): Promise<void> {
  const provider = { getMigrations: () => Promise.resolve(MIGRATIONS) };
  const { error } = await new Migrator({ db, provider }).migrateToLatest();
  if (error) throw error as Error;
}
