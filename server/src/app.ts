import PQueue from 'p-queue';
import { purgeCodesJob } from './auth/jobs';
import { authHandlers } from './auth/routes';
import type { ServerContext } from './context';
import { createDatabase, createPool } from './database/connection';
import type { Job } from './database/job-queue';
import { startJobRunner } from './database/job-runner';
import { migrateDatabase } from './database/migrate';
import { acquireProcessLock } from './database/process-lock';
import type { ServerDependencies } from './dependencies';
import { healthHandlers } from './http/health';
import { createHttpServer } from './http/http-server';
import { registerRoutes, type RouteHandlers } from './http/route-handlers';
import { deliverInviteJob, expireInvitesJob } from './invites/jobs';
import { inviteHandlers } from './invites/routes';
import { mediaJobs } from './media/jobs';
import { registerMultipartParser } from './media/multipart';
import { mediaHandlers } from './media/routes';
import { AppendQueue } from './messages/append-queue';
import { messageHandlers } from './messages/routes';
import { notificationJobs } from './notifications/jobs';
import { notificationHandlers } from './notifications/routes';
import { plotHandlers } from './plots/routes';
import { Realtime } from './realtime/realtime';
import { registerSocketHandlers } from './realtime/socket-handlers';
import { createSocketServer } from './realtime/socket-server';
import { recommendationHandlers } from './recommendations/routes';
import { publishRevocationJob } from './users/operator';
import { userHandlers } from './users/routes';
import { analyzeReportJob } from './vision/jobs';
import { visionHandlers } from './vision/routes';

export interface PlotsideServer {
  context: ServerContext;
  /** Resolves if another process took over during a database outage; this one must then close. */
  lockConflict: Promise<Error>;
  /** Resolves to the server's URL. Port 0 selects a free port. */
  listen(host: string, port: number): Promise<string>;
  /** Finishes running requests and jobs, then releases every connection. */
  close(): Promise<void>;
}

const routeHandlers: RouteHandlers = {
  ...healthHandlers,
  ...authHandlers,
  ...userHandlers,
  ...inviteHandlers,
  ...notificationHandlers,
  ...plotHandlers,
  ...messageHandlers,
  ...recommendationHandlers,
  ...mediaHandlers,
  ...visionHandlers,
};

const jobs: Job[] = [
  purgeCodesJob,
  deliverInviteJob,
  expireInvitesJob,
  publishRevocationJob,
  analyzeReportJob,
  ...notificationJobs,
  ...mediaJobs,
];

/** Migrates the database and assembles the HTTP API, the socket server and the job runner. */
export async function createServer(dependencies: ServerDependencies): Promise<PlotsideServer> {
  const { settings, logger } = dependencies;
  const processLock = await acquireProcessLock(dependencies);
  const pool = createPool(settings.databaseUrl, logger);
  const releaseDatabase = () => Promise.all([pool.end(), processLock.release()]);
  await migrateDatabase(pool, logger).catch(async (error: unknown) => {
    await releaseDatabase();
    throw error;
  });

  const database = createDatabase(pool);
  const http = await createHttpServer(dependencies);
  await registerMultipartParser(http);
  const io = await createSocketServer(http, dependencies);
  const context: ServerContext = {
    ...dependencies,
    database,
    realtime: new Realtime(io, database),
    appendQueue: new AppendQueue(database),
    runningHandlers: new PQueue(),
  };
  // These hooks run in reverse order, so the cluster adapter still relays a handler's last events.
  http.addHook('onClose', () => context.runningHandlers.onIdle());
  registerRoutes(http, context, routeHandlers);
  registerSocketHandlers(io, context);
  const stopJobRunner = await startJobRunner(context, jobs);

  return {
    context,
    lockConflict: processLock.conflict,
    listen: (host, port) => http.listen({ host, port }),
    async close() {
      await Promise.all([stopJobRunner(), http.close()]);
      await releaseDatabase();
    },
  };
}
