import type { Job } from '../database/job-queue';
import { NOW } from '../database/time';

/** Deletes expired one-time codes and rate limit counters. */
export const purgeCodesJob: Job = {
  name: 'purge-codes',
  schedule: '*/10 * * * *',
  async run({ database }) {
    await database.deleteFrom('oneTimeCodes').where('expiresAt', '<=', NOW).execute();
    await database.deleteFrom('rateLimits').where('expiresAt', '<=', NOW).execute();
  },
};
