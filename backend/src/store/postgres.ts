/** PostgreSQL, for running several backends on one database. */
import { type Dialect, PostgresDialect } from 'kysely';
import pg from 'pg';

export function postgresDialect(connectionString: string): Dialect {
  // Our 64-bit columns hold times and counts, which fit a number.
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.INT8, Number);
  const pool = new pg.Pool({
    connectionString,
    types,
    connectionTimeoutMillis: 10_000
  });
  // A dropped connection would otherwise end the process. The query that meets
  // it fails by itself, and the pool opens another.
  const ignore = (): void => undefined;
  pool
    .on('error', ignore)
    .on('connect', (client) => client.on('error', ignore));
  return new PostgresDialect({ pool });
}
