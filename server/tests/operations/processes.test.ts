import { tmpdir } from 'node:os';
import { createTemporaryDatabase, dropDatabase } from '@plotside/dev/databases';
import { createStandInDependencies } from '@plotside/dev/stand-ins/server-dependencies';
import { startTestServer } from '@plotside/dev/testing/test-server';
import pg from 'pg';
import { expect, onTestFinished, test, vi } from 'vitest';
import { createServer } from '../../src/app';
import { advisoryLockKeys } from '../../src/database/connection';
import { unlockAbandonedJobsJob } from '../../src/database/job-runner';
import { acquireProcessLock } from '../../src/database/process-lock';
import { createLogger } from '../../src/logger';
import { drainJobs, runSql } from '../accounts/support';
import { waitUntil } from '../support/conversation';

const logger = createLogger('silent');
const PROCESS_LOCKS = `pg_locks where locktype = 'advisory' and objid = ${advisoryLockKeys.process}
  and database = (select oid from pg_database where datname = current_database())`;

async function startServer() {
  const server = await startTestServer({ logger });
  onTestFinished(() => server.stop());
  return server;
}

async function createEmptyDatabase() {
  const databaseUrl = await createTemporaryDatabase();
  onTestFinished(() => dropDatabase(databaseUrl));
  return databaseUrl;
}

async function connectClient(connectionString) {
  const client = new pg.Client({ connectionString });
  await client.connect();
  onTestFinished(() => client.end());
  return client;
}

function startProcess(databaseUrl, isClusterMode) {
  const standIns = createStandInDependencies({ databaseUrl, mediaDirectory: tmpdir() });
  return createServer({ ...standIns, logger, settings: { ...standIns.settings, isClusterMode } });
}

/** Like a restart, ends and refuses every connection to one database. Returns the undo function. */
async function startOutage(databaseUrl) {
  const name = new URL(databaseUrl).pathname.slice(1);
  const client = await connectClient(databaseUrl.replace(name, 'postgres'));
  await client.query(`alter database ${name} allow_connections false`);
  await client.query('select pg_terminate_backend(pid) from pg_stat_activity where datname = $1', [
    name,
  ]);
  return () => client.query(`alter database ${name} allow_connections true`);
}

test('cluster processes migrate an empty database at once, and keep a single process out', async () => {
  const databaseUrl = await createEmptyDatabase();
  const servers = await Promise.all([1, 2, 3].map(() => startProcess(databaseUrl, true)));
  await expect(startProcess(databaseUrl, false)).rejects.toThrow('CLUSTER_MODE=true');
  await Promise.all(servers.map((server) => server.close()));
});

test('the process lock and the job runner survive a database outage in the middle of a job', async () => {
  const server = await startServer();
  const { farmer, technician, plot } = await server.createConversation();
  const warn = vi.spyOn(logger, 'warn');
  let finishJob;
  vi.spyOn(server.pushGateway, 'sendNotification').mockImplementationOnce(
    () => new Promise((resolve) => (finishJob = resolve)),
  );
  await technician.callRoute('closePlot', { params: { id: plot.id } });
  await waitUntil(() => expect(finishJob).toBeDefined());

  const endOutage = await startOutage(server.databaseUrl);
  await waitUntil(async () => expect((await farmer.sendRequest('getHealth')).status).toBe(503));
  finishJob({ invalidTokens: [] });
  await waitUntil(() => expect(warn).toHaveBeenCalledWith('Restarting the job runner'));
  await endOutage();

  await waitUntil(async () =>
    expect(await runSql(server, `select pid from ${PROCESS_LOCKS}`)).toHaveLength(1),
  );
  await Promise.all(
    [false, true].map((isClusterMode) =>
      expect(startProcess(server.databaseUrl, isClusterMode)).rejects.toThrow('CLUSTER_MODE=true'),
    ),
  );
  const { id } = await farmer.createPlot();
  await technician.callRoute('closePlot', { params: { id } });
  await waitUntil(() => expect(server.pushGateway.notifications).toMatchObject([{ plotId: id }]));
});

test('a process learns that another took the lock while its connection was down', async () => {
  const databaseUrl = await createEmptyDatabase();
  const lock = await acquireProcessLock({
    settings: { databaseUrl, isClusterMode: false },
    logger,
  });
  const successor = await connectClient(databaseUrl);
  await successor.query(
    `select pg_terminate_backend(pid), pg_advisory_lock(objid::bigint) from ${PROCESS_LOCKS}`,
  );
  expect((await lock.conflict).message).toContain('Another Plotside server');
});

test('a job that a killed process had started runs again', async () => {
  const server = await startServer();
  const { plot } = await server.createConversation();
  await runSql(
    server,
    `select graphile_worker.add_job('notify-plot-closed', '{"plotId": "${plot.id}"}');
    update graphile_worker._private_jobs set locked_by = 'killed', locked_at = now() - interval '3 minutes'`,
  );
  await unlockAbandonedJobsJob.run(server.context, {});
  await drainJobs(server);
  expect(server.pushGateway.notifications).toMatchObject([{ event: 'plotClosed' }]);
});
