import { randomUUID } from 'node:crypto';
import pg from 'pg';

export const DATABASE_URL =
  process.env.DATABASE_URL ?? 'postgres://postgres:postgres@localhost:5432/plotside_dev';

function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

function replaceDatabaseName(databaseUrl: string, name: string): string {
  return Object.assign(new URL(databaseUrl), { pathname: name }).href;
}

/** Runs one statement in the `postgres` database of the server at `databaseUrl`. */
async function queryMaintenanceDatabase(
  databaseUrl: string,
  statement: string,
  values: string[] = [],
) {
  const client = new pg.Client({
    connectionString: replaceDatabaseName(databaseUrl, 'postgres'),
    connectionTimeoutMillis: 10_000,
  });
  await client.connect().catch((cause: NodeJS.ErrnoException) => {
    throw new Error(
      `Cannot connect to PostgreSQL at ${client.host}:${client.port} (${cause.message || cause.code}). ` +
        'Start it, or set DATABASE_URL to its address.',
    );
  });
  return client.query(statement, values).finally(() => client.end());
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  const name = getDatabaseName(databaseUrl);
  const { rowCount } = await queryMaintenanceDatabase(
    databaseUrl,
    'select from pg_database where datname = $1',
    [name],
  );
  if (rowCount) return;
  await queryMaintenanceDatabase(
    databaseUrl,
    `create database ${pg.escapeIdentifier(name)} encoding 'UTF8' template template0`,
  );
}

/** Creates an empty database with a unique name on the server at `DATABASE_URL`; returns its URL. */
export async function createTemporaryDatabase(): Promise<string> {
  const databaseUrl = replaceDatabaseName(
    DATABASE_URL,
    `plotside_test_${randomUUID().replaceAll('-', '')}`,
  );
  await createDatabaseIfMissing(databaseUrl);
  return databaseUrl;
}

/** Creates the database at `targetUrl` as a copy of one that has no open connection. */
export async function copyDatabase(sourceUrl: string, targetUrl: string): Promise<void> {
  const [source, target] = [sourceUrl, targetUrl].map(getDatabaseName).map(pg.escapeIdentifier);
  await queryMaintenanceDatabase(targetUrl, `create database ${target} template ${source}`);
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  const name = pg.escapeIdentifier(getDatabaseName(databaseUrl));
  await queryMaintenanceDatabase(databaseUrl, `drop database ${name} with (force)`);
}
