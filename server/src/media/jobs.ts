import { limits } from '@plotside/contract';
import { sql, type Expression } from 'kysely';
import type { Database } from '../database/connection';
import { enqueueJob, type Job } from '../database/job-queue';
import type { MediaStorage } from '../dependencies';
import { getStorageName } from './file-names';

const KEYS_PER_JOB = 500;

export async function deleteMediaFiles(mediaStorage: MediaStorage, key: string): Promise<void> {
  await mediaStorage.deleteFile(getStorageName(key));
  await mediaStorage.deleteFile(getStorageName(key, 'thumbnail'));
  await mediaStorage.deleteFile(getStorageName(key, 'classifier-input'));
}

const purgeMediaFilesJob: Job<{ keys: string[] }> = {
  name: 'purge-media-files',
  async run({ mediaStorage }, { keys }) {
    for (const key of keys) await deleteMediaFiles(mediaStorage, key);
  },
};

/** Deletes the `media` rows that match `condition`, and enqueues the deletion of their files. */
export async function deleteMedia(
  transaction: Database,
  condition: Expression<boolean>,
): Promise<void> {
  const rows = await transaction.deleteFrom('media').where(condition).returning('key').execute();
  for (let start = 0; start < rows.length; start += KEYS_PER_JOB) {
    const keys = rows.slice(start, start + KEYS_PER_JOB).map(({ key }) => key);
    await enqueueJob(transaction, purgeMediaFilesJob, { keys });
  }
}

export const purgeUnattachedMediaJob: Job = {
  name: 'purge-unattached-media',
  schedule: '17 * * * *',
  run({ database }) {
    const isExpired = sql<boolean>`message_id is null
      and created_at < now() - make_interval(days => ${limits.unattachedMediaLifetimeDays})`;
    return database.transaction().execute((transaction) => deleteMedia(transaction, isExpired));
  },
};

export const mediaJobs: Job[] = [purgeMediaFilesJob, purgeUnattachedMediaJob];
