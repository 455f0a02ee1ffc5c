/**
 * SQLite through libsql, set up so that several processes can share one file:
 * an editor's command publishes while the server runs.
 */
import {
  CompiledQuery,
  type DatabaseConnection,
  type Dialect,
  SqliteAdapter,
  type SqliteDatabase,
  SqliteDriver,
  SqliteIntrospector,
  SqliteQueryCompiler,
  type SqliteStatement
} from 'kysely';
import Database from 'libsql';

const PRAGMAS = [
  'busy_timeout = 15000',
  'journal_mode = wal',
  // What was acknowledged survives a power cut, not just a crash.
  'synchronous = full',
  'foreign_keys = on'
];

/** Takes the write lock at once. Taken midway, it fails instead of waiting for another process. */
class WriterDriver extends SqliteDriver {
  override async beginTransaction(to: DatabaseConnection): Promise<void> {
    await to.executeQuery(CompiledQuery.raw('begin immediate'));
  }
}

/** Migrates inside a transaction, so that two first starts take turns. */
class AtomicAdapter extends SqliteAdapter {
  override get supportsTransactionalDdl(): boolean {
    return true;
  }
}

/** Fetches rows as arrays and names their values here, which is quicker than libsql doing so. */
function adapt(statement: Database.Statement): SqliteStatement {
  const names = statement.columns().map(({ name }) => name);
  const toRow = (values: unknown) => {
    const row: Record<string, unknown> = {};
    names.forEach((name, index) => (row[name] = (values as unknown[])[index]));
    return row;
  };
  const reader = names.length > 0;
  if (reader) statement.raw();
  const all = (inputs: readonly unknown[]) => statement.all(inputs).map(toRow);
  return {
    reader,
    all,
    iterate: (inputs) => all(inputs).values(),
    run: (inputs) => statement.run(inputs)
  };
}

function connect(path: string): SqliteDatabase {
  const database = new Database(path);
  for (const pragma of PRAGMAS) database.exec(`pragma ${pragma}`);
  // Preparing costs more than running, and the set of queries is small.
  const statements = new Map<string, SqliteStatement>();
  return {
    close: () => database.close(),
    prepare(sql) {
      const statement = statements.get(sql) ?? adapt(database.prepare(sql));
      statements.set(sql, statement);
      return statement;
    }
  };
}

export function sqliteDialect(path: string): Dialect {
  return {
    createDriver: () => new WriterDriver({ database: connect(path) }),
    createAdapter: () => new AtomicAdapter(),
    createIntrospector: (db) => new SqliteIntrospector(db),
    createQueryCompiler: () => new SqliteQueryCompiler()
  };
}
