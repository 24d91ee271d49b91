import { createAdapter } from '@socket.io/postgres-adapter';
import type pg from 'pg';
import { createPool } from '../database/connection';
import type { ServerDependencies } from '../dependencies';
import type { SocketServer } from './socket-server';

const CHANNEL_PREFIX = 'socket.io';
/** PostgreSQL refuses a NOTIFY payload of 8,000 bytes, the adapter's default threshold. */
const MAXIMUM_NOTIFY_BYTES = 7999;
/** One connection listens. The other publishes, which keeps broadcasts in order. */
const CONNECTION_COUNT = 2;

/** Relays broadcasts between processes through PostgreSQL. Returns the function that stops it. */
export async function attachClusterAdapter(
  io: SocketServer,
  { settings, logger }: ServerDependencies,
): Promise<() => Promise<void>> {
  const pool = createPool(settings.databaseUrl, logger, CONNECTION_COUNT);

  await new Promise<void>((reportListening) => {
    /** The adapter calls this at the start and after each loss of its listening connection. */
    async function connectListener(): Promise<pg.PoolClient> {
      const client = await pool.connect();
      client.once('end', () => client.release(true));
      await client.query(`listen "${CHANNEL_PREFIX}#/"`);
      // Events and revocations were missed meanwhile. Reconnecting authenticates and catches up.
      for (const socket of io.sockets.sockets.values()) socket.conn.close();
      reportListening();
      return client;
    }
    const adapterPool = { query: pool.query.bind(pool), connect: connectListener } as pg.Pool;
    io.adapter(
      createAdapter(adapterPool, {
        channelPrefix: CHANNEL_PREFIX,
        payloadThreshold: MAXIMUM_NOTIFY_BYTES,
        errorHandler: (error) => logger.warn({ reason: error.message }, 'Broadcast failed'),
      }),
    );
  });

  return async () => {
    await io.sockets.adapter.close();
    await pool.end();
  };
}
