/** Transactions for work that races with other requests. */
import type { Store } from './store';
import type { Db } from './tables';

const MAX_ATTEMPTS = 5;
const POSTGRES_DEADLOCK = '40P01';
const UNIQUE_VIOLATIONS = ['23505', 'SQLITE_CONSTRAINT_UNIQUE'];

const codeOf = (error: unknown): string =>
  String((error as { code?: unknown }).code);

export const isUniqueViolation = (error: unknown): boolean =>
  UNIQUE_VIOLATIONS.includes(codeOf(error));

/**
 * Runs `work` as one transaction, and again if it lost a race: a deadlock, or
 * a row that another request made between its look and its insert. So `work`
 * must touch nothing but the database.
 */
export async function transact<Result>(
  store: Store,
  work: (db: Db) => Promise<Result>
): Promise<Result> {
  for (let attempt = 1; ; attempt++) {
    try {
      return await store.db.transaction().execute(work);
    } catch (error) {
      const isRace =
        isUniqueViolation(error) || codeOf(error) === POSTGRES_DEADLOCK;
      if (!isRace || attempt === MAX_ATTEMPTS) throw error;
    }
  }
}
