import { CamelCasePlugin, Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';
import type { Logger } from 'pino';
import type { AccountTables } from './tables/accounts';
import type { PlotTables } from './tables/plots';

export type Tables = AccountTables & PlotTables;

/** A connection pool or an open transaction. */
export type Database = Kysely<Tables>;

export const CONNECTION_TIMEOUT_MS = 5000;

export const advisoryLockKeys = { process: 1, migration: 2 } as const;

// A date stays a YYYY-MM-DD string, so that it never shifts with a time zone.
pg.types.setTypeParser(pg.types.builtins.DATE, String);
// Every stored decimal and count has fewer than the 15 significant digits that a double keeps.
pg.types.setTypeParser(pg.types.builtins.NUMERIC, Number);
pg.types.setTypeParser(pg.types.builtins.INT8, Number);

export function createConnectionError(cause: unknown): Error {
  return new Error('Cannot connect to PostgreSQL at DATABASE_URL', { cause });
}

export function createPool(databaseUrl: string, logger: Logger, maximumConnections = 10): pg.Pool {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    max: maximumConnections,
  });
  const logError = (error: Error) =>
    logger.warn({ reason: error.message }, 'Database connection lost');
  // The pool reports errors of idle clients only; a checked-out client needs its own listener.
  return pool.on('error', logError).on('connect', (client) => client.on('error', logError));
}

export function createDatabase(pool: pg.Pool): Database {
  return new Kysely<Tables>({
    dialect: new PostgresDialect({ pool }),
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });
}
