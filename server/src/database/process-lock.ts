import { once } from 'node:events';
import { setTimeout as delay } from 'node:timers/promises';
import pg from 'pg';
import type { ServerDependencies, ServerSettings } from '../dependencies';
import { advisoryLockKeys, CONNECTION_TIMEOUT_MS, createConnectionError } from './connection';

const RETRY_DELAY_MS = 500;
const LOCK_NOT_AVAILABLE = '55P03';

// The timeout lets a stopping predecessor finish; the keepalives free the lock of a lost host.
const SESSION_SETTINGS = `set lock_timeout = '3s'; set idle_session_timeout = 0;
  set tcp_keepalives_idle = 20; set tcp_keepalives_interval = 5; set tcp_keepalives_count = 3`;

export class ProcessLockError extends Error {
  override readonly name = 'ProcessLockError';

  constructor() {
    super(
      'Another Plotside server uses the database at DATABASE_URL. ' +
        'Stop it, or set CLUSTER_MODE=true on every process.',
    );
  }
}

export interface ProcessLock {
  /** Resolves if another process took the lock while this one's connection was down. */
  conflict: Promise<ProcessLockError>;
  release(): Promise<void>;
}

/** Opens a connection that holds the lock: shared in cluster mode, otherwise exclusive. */
async function connectWithLock({ databaseUrl, isClusterMode }: ServerSettings): Promise<pg.Client> {
  const client = new pg.Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    keepAlive: true,
    keepAliveInitialDelayMillis: CONNECTION_TIMEOUT_MS,
  });
  client.on('error', () => void client.end());
  const lockFunction = isClusterMode ? 'pg_advisory_lock_shared' : 'pg_advisory_lock';
  try {
    await client.connect();
    await client.query(`${SESSION_SETTINGS}; select ${lockFunction}(${advisoryLockKeys.process})`);
    return client;
  } catch (error) {
    await client.end();
    const isHeld = error instanceof pg.DatabaseError && error.code === LOCK_NOT_AVAILABLE;
    throw isHeld ? new ProcessLockError() : createConnectionError(error);
  }
}

/**
 * Keeps out any process that would not receive this one's socket events. PostgreSQL drops the lock
 * with the connection, so it is acquired again after every disconnection.
 */
export async function acquireProcessLock({
  settings,
  logger,
}: Pick<ServerDependencies, 'settings' | 'logger'>): Promise<ProcessLock> {
  let client: pg.Client | undefined = await connectWithLock(settings);
  const abortController = new AbortController();
  const { signal } = abortController;

  async function holdLock(): Promise<ProcessLockError | undefined> {
    while (!signal.aborted) {
      try {
        client ??= await connectWithLock(settings);
        await once(client, 'end', { signal });
      } catch (error) {
        if (signal.aborted) break;
        if (error instanceof ProcessLockError) return error;
        if (client) logger.warn('The process lock was lost with its database connection');
        await delay(RETRY_DELAY_MS);
      }
      client = undefined;
    }
    await client?.end();
    return undefined;
  }

  const result = holdLock();
  return {
    conflict: new Promise((resolve) => void result.then((error) => error && resolve(error))),
    async release() {
      abortController.abort();
      await result;
    },
  };
}
