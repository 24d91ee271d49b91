import { Migrator, sql, type Migration } from 'kysely';
import type { Database } from './connection';
import { accountsSql } from './migrations/001-accounts';
import { rateLimitsSql } from './migrations/002-rate-limits';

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
};

/** Applies the pending migrations in one transaction, under Kysely's advisory lock. */
export async function migrateDatabase(database: Database): Promise<void> {
  const migrator = new Migrator({
    db: database.withoutPlugins(),
    provider: { getMigrations: () => Promise.resolve(migrations) },
  });
  const { error } = await migrator.migrateToLatest();
  if (error) throw new Error('Database migration failed', { cause: error });
}
