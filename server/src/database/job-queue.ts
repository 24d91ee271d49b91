import { Logger, parseCronItems, run, type Runner } from 'graphile-worker';
import { sql } from 'kysely';
import type pg from 'pg';
import type { ServerContext } from '../context';
import type { Database } from './connection';

export interface Job<Payload = unknown> {
  name: string;
  /** A crontab time expression, for a job that runs periodically without a payload. */
  schedule?: string;
  /** A rejection retries the job with exponential backoff. */
  run(context: ServerContext, payload: Payload): Promise<void>;
}

export const JOB_CONCURRENCY = 4;

/** Enqueues a job. Pass the transaction that causes it, so that both commit or neither does. */
export async function enqueueJob<Payload>(
  database: Database,
  job: Job<Payload>,
  payload: Payload,
): Promise<void> {
  await sql`select graphile_worker.add_job(${job.name}, ${JSON.stringify(payload)}::json)`.execute(
    database,
  );
}

/** Installs the queue's own schema if necessary, and runs `jobs` until the runner is stopped. */
export function startJobRunner(
  context: ServerContext,
  pool: pg.Pool,
  jobs: readonly Job[],
): Promise<Runner> {
  return run({
    pgPool: pool,
    concurrency: JOB_CONCURRENCY,
    noHandleSignals: true,
    logger: new Logger(() => (level: string, message) => {
      context.logger[level === 'error' ? 'error' : 'debug'](message);
    }),
    taskList: Object.fromEntries(
      jobs.map((job) => [job.name, (payload: unknown) => job.run(context, payload)]),
    ),
    parsedCronItems: parseCronItems(
      jobs.flatMap(({ name, schedule }) => (schedule ? [{ task: name, match: schedule }] : [])),
    ),
  });
}
