import type PQueue from 'p-queue';
import type { Database } from './database/connection';
import type { ServerDependencies } from './dependencies';
import type { AppendQueue } from './messages/append-queue';
import type { Realtime } from './realtime/realtime';

/** What routes, socket handlers and jobs pass to services. */
export interface ServerContext extends ServerDependencies {
  database: Database;
  realtime: Realtime;
  appendQueue: AppendQueue;
  /** The running route and socket handlers. One may outlive its connection; shutdown awaits it. */
  runningHandlers: PQueue;
}
