import type { ServerContext } from './context';
import { createDatabase, createPool } from './database/connection';
import { JOB_CONCURRENCY, startJobRunner, type Job } from './database/job-queue';
import { migrateDatabase } from './database/migrate';
import type { ServerDependencies } from './dependencies';
import { healthHandlers } from './http/health';
import { createHttpServer } from './http/http-server';
import { registerRoutes } from './http/route-handlers';

export interface PlotsideServer {
  context: ServerContext;
  /** Resolves to the server's URL. Port 0 selects a free port. */
  listen(host: string, port: number): Promise<string>;
  /** Finishes running requests and jobs, then releases every connection. */
  close(): Promise<void>;
}

const routeHandlers = {
  ...healthHandlers,
};

const jobs: Job[] = [];

/** Migrates the database and assembles the HTTP API, the socket server and the job runner. */
export async function createServer(dependencies: ServerDependencies): Promise<PlotsideServer> {
  const { settings, logger } = dependencies;
  const database = createDatabase(createPool(settings.databaseUrl, logger));
  await migrateDatabase(database);

  const http = await createHttpServer(dependencies);
  const context: ServerContext = { ...dependencies, database };
  registerRoutes(http, context, routeHandlers);

  const jobPool = createPool(settings.databaseUrl, logger, JOB_CONCURRENCY + 1);
  const jobRunner = await startJobRunner(context, jobPool, jobs);

  return {
    context,
    listen: (host, port) => http.listen({ host, port }),
    async close() {
      await http.close();
      await jobRunner.stop();
      await Promise.all([jobPool.end(), database.destroy()]);
    },
  };
}
