import { sql } from 'kysely';
import type { ServerContext } from '../context';
import type { Database } from './connection';
import { addToNow } from './time';

export interface Job<Payload = unknown> {
  name: string;
  /** A crontab time expression, for a job that runs periodically without a payload. */
  schedule?: string;
  /** Of the jobs that are due, those with the lowest value start first. Pushes have the default, 0. */
  priority?: number;
  /** A rejection retries the job with exponential backoff. `attempt` starts at 1. */
  run(context: ServerContext, payload: Payload, attempt?: number): Promise<void>;
}

interface EnqueueOptions {
  delaySec?: number;
  /** The job replaces a waiting one that has the same key. */
  key?: string;
}

/** Enqueues a job. Pass the transaction that causes it, so that both commit or neither does. */
export async function enqueueJob<Payload>(
  database: Database,
  job: Job<Payload>,
  payload: Payload,
  { delaySec = 0, key }: EnqueueOptions = {},
): Promise<void> {
  await sql`select graphile_worker.add_job(${job.name}, ${JSON.stringify(payload)}::json,
    run_at => ${addToNow(delaySec, 'seconds')}, job_key => ${key ?? null},
    priority => ${job.priority ?? 0})`.execute(database);
}
