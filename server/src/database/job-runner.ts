import { setTimeout as delay } from 'node:timers/promises';
import {
  Logger as WorkerLogger,
  parseCronItems,
  run,
  type Runner,
  type Task,
} from 'graphile-worker';
import { sql } from 'kysely';
import type pg from 'pg';
import type { Logger } from 'pino';
import type { ServerContext } from '../context';
import { serializeError } from '../logger';
import { createPool } from './connection';
import type { Job } from './job-queue';

const JOB_CONCURRENCY = 4;
const POLL_INTERVAL_MS = 1000;
const RESTART_DELAY_MS = 1000;

/** graphile-worker by itself keeps the jobs of a killed process locked for four hours. */
export const unlockAbandonedJobsJob: Job = {
  name: 'unlockAbandonedJobs',
  schedule: '* * * * *',
  async run({ database }) {
    await sql`select graphile_worker.force_unlock_workers(array(
      select locked_by from graphile_worker.jobs
      group by locked_by having max(locked_at) < now() - interval '2 minutes'))`.execute(database);
  },
};

export function createWorkerLogger(logger: Logger): WorkerLogger {
  return new WorkerLogger(() => (level: string, message) => {
    logger[level === 'error' ? 'error' : 'debug'](message);
  });
}

function toTask(context: ServerContext, job: Job): Task {
  return (payload, helpers) =>
    job.run(context, payload, helpers.job.attempts).catch((error: unknown) => {
      // graphile-worker logs the message and the stack, and stores the message with the job.
      throw Object.assign(new Error(), serializeError(error));
    });
}

function createRunner(
  context: ServerContext,
  pool: pg.Pool,
  jobs: readonly Job[],
): Promise<Runner> {
  return run({
    pgPool: pool,
    concurrency: JOB_CONCURRENCY,
    pollInterval: POLL_INTERVAL_MS,
    noHandleSignals: true,
    // Without batching, a database error while a job's result is stored is an unhandled rejection.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
    logger: createWorkerLogger(context.logger),
    taskList: Object.fromEntries(jobs.map((job) => [job.name, toTask(context, job)])),
    parsedCronItems: parseCronItems(
      jobs.flatMap(({ name, schedule }) => (schedule ? [{ task: name, match: schedule }] : [])),
    ),
  });
}

/**
 * Runs `jobs` until the returned function is called. A runner stops by itself when the database
 * fails while it stores a result, and is then replaced.
 */
export async function startJobRunner(
  context: ServerContext,
  jobs: readonly Job[],
): Promise<() => Promise<void>> {
  const { settings, logger } = context;
  const pool = createPool(settings.databaseUrl, logger, JOB_CONCURRENCY + 1);
  const startRunner = () => createRunner(context, pool, [...jobs, unlockAbandonedJobsJob]);
  // `stop` rejects if the runner is already stopping.
  const stopRunner = () => runner?.stop().catch(() => undefined);
  let runner: Runner | undefined = await startRunner();
  let isStopRequested = false;

  async function superviseRunner(): Promise<void> {
    await runner?.promise;
    while (!isStopRequested) {
      logger.warn('Restarting the job runner');
      await delay(RESTART_DELAY_MS);
      runner = await startRunner().catch(() => undefined);
      if (isStopRequested) await stopRunner();
      await runner?.promise;
    }
  }

  const supervision = superviseRunner();
  return async () => {
    isStopRequested = true;
    await stopRunner();
    await supervision;
    await pool.end();
  };
}
