import { runMigrations } from 'graphile-worker';
import { Migrator, sql, type Migration } from 'kysely';
import type pg from 'pg';
import type { Logger } from 'pino';
import { advisoryLockKeys, createConnectionError, createDatabase } from './connection';
import { createWorkerLogger } from './job-runner';
import { accountsSql } from './migrations/001-accounts';
import { rateLimitsSql } from './migrations/002-rate-limits';
import { plotsSql } from './migrations/003-plots';
import { messagesSql } from './migrations/004-messages';
import { appendSql } from './migrations/005-append';
import { synchronizationSql } from './migrations/006-synchronization';
import { notificationsSql } from './migrations/007-notifications';

function defineMigration(statements: string): Migration {
  return {
    async up(database) {
      await sql.raw(statements).execute(database);
    },
  };
}

/** A released migration is never edited; a change is a new entry at the end. */
const migrations = {
  '001-accounts': defineMigration(accountsSql),
  '002-rate-limits': defineMigration(rateLimitsSql),
  '003-plots': defineMigration(plotsSql),
  '004-messages': defineMigration(messagesSql),
  '005-append': defineMigration(appendSql),
  '006-synchronization': defineMigration(synchronizationSql),
  '007-notifications': defineMigration(notificationsSql),
};

/** Applies the job queue's pending migrations, then Plotside's in one transaction. */
export async function migrateDatabase(pool: pg.Pool, logger: Logger): Promise<void> {
  const migrator = new Migrator({
    db: createDatabase(pool).withoutPlugins(),
    provider: { getMigrations: () => Promise.resolve(migrations) },
  });
  const lockHolder = await pool.connect().catch((error: unknown) => {
    throw createConnectionError(error);
  });
  try {
    // Both migrators create their bookkeeping tables before they take a lock of their own.
    await lockHolder.query('select pg_advisory_lock($1)', [advisoryLockKeys.migration]);
    await runMigrations({ pgPool: pool, logger: createWorkerLogger(logger) });
    const { error } = await migrator.migrateToLatest();
    if (error) throw new Error('Database migration failed', { cause: error });
  } finally {
    // Destroying the connection releases the lock.
    lockHolder.release(true);
  }
}
