import type { Transaction } from '@/database/connection';
import { listMediaFiles } from '@/database/media-files';
import { getErrorCode } from '@/services/api-errors';
import { storageStatusChanged } from '@/store/slices/connection';
import type { ClientContext } from '../context';
import { deleteFiles, evictMediaFiles } from '../media/eviction';

async function clearMediaCache(context: ClientContext): Promise<void> {
  const files = await context.database.read(listMediaFiles);
  const names = files.map(({ name }) => name);
  // The files go first, because deleting their rows needs room for the journal.
  await deleteFiles(context, names);
  await context.database.write((sql) => evictMediaFiles(context, sql, files));
}

/** Runs `write`. On a full device, empties the media cache to make room and runs it once more. */
export async function runWithStorageRecovery<Result>(
  context: ClientContext,
  write: () => Promise<Result>,
): Promise<Result> {
  try {
    return await write();
  } catch (error) {
    if (getErrorCode(error) !== 'deviceStorageFull') throw error;
    await clearMediaCache(context);
    return write();
  }
}

/** Runs a transaction whose rows take precedence over cached media, and records whether they fit. */
export async function writeWithStorageRecovery<Result>(
  context: ClientContext,
  task: (sql: Transaction) => Promise<Result>,
): Promise<Result> {
  let isStorageFull = false;
  try {
    return await runWithStorageRecovery(context, () => context.database.write(task));
  } catch (error) {
    isStorageFull = getErrorCode(error) === 'deviceStorageFull';
    throw error;
  } finally {
    if (isStorageFull !== context.getState().connection.isStorageFull) {
      context.dispatch(storageStatusChanged(isStorageFull));
    }
  }
}
