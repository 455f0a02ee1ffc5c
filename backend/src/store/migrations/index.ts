/**
 * The schema's history, in SQL that SQLite and PostgreSQL both take. A released
 * migration never changes: add the next one here.
 */
import { type Migration, Migrator, sql } from 'kysely';

import type { Db } from '../tables';
import * as catalogue from './0001-catalogue';
import * as community from './0002-community';
import * as wallets from './0003-wallets';

const inOrder = (statements: string[]): Migration => ({
  async up(db) {
    for (const statement of statements) await sql.raw(statement).execute(db);
  }
});

const MIGRATIONS = {
  '0001-catalogue': inOrder(catalogue.statements),
  '0002-community': inOrder(community.statements),
  '0003-wallets': inOrder(wallets.statements)
};

export async function migrate(db: Db): Promise<void> {
  const provider = { getMigrations: () => Promise.resolve(MIGRATIONS) };
  const { error } = await new Migrator({ db, provider }).migrateToLatest();
  if (error) throw error as Error;
}
