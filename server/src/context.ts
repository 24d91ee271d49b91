import type { Database } from './database/connection';
import type { ServerDependencies } from './dependencies';

/** What routes, socket handlers and jobs pass to services. */
export interface ServerContext extends ServerDependencies {
  database: Database;
}
