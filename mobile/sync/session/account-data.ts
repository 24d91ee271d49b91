import { attachmentsTable } from '@/database/attachments';
import { draftsTable } from '@/database/drafts';
import { outboxTable } from '@/database/outbox';
import { plotsTable } from '@/database/plots';
import {
  deleteAccountSettings,
  readSettings,
  upsertSettings,
  type Settings,
} from '@/database/settings';
import { cacheLoaded } from '@/store/slices/cache-actions';
import { deleteFetchedData } from '../cache/plot-removal';
import { readCacheSnapshot } from '../cache/snapshot';
import { writeWithStorageRecovery } from '../cache/storage-recovery';
import type { ClientContext } from '../context';
import { deleteUnreferencedFiles } from '../media/eviction';

/**
 * Clears the account's rows, files and state, and stores `settings` in their place. The outbox is
 * kept only if `settings.outboxOwnerId` is the user who queued it.
 */
export async function resetAccountData(
  context: ClientContext,
  settings: Partial<Settings> & Pick<Settings, 'outboxOwnerId'>,
): Promise<void> {
  await writeWithStorageRecovery(context, async (sql) => {
    const { outboxOwnerId } = await readSettings(sql);
    const isOutboxKept = outboxOwnerId !== null && outboxOwnerId === settings.outboxOwnerId;
    if (!isOutboxKept) await outboxTable.deleteAll(sql);
    const attachments = await attachmentsTable.listAll(sql);
    const discardedIds = attachments
      .filter(({ entryId }) => !isOutboxKept || !entryId)
      .map(({ id }) => id);
    await attachmentsTable.deleteByIds(sql, discardedIds);
    await draftsTable.deleteAll(sql);
    const plotIds = (await plotsTable.listAll(sql)).map(({ id }) => id);
    await deleteFetchedData(context, sql, plotIds);
    await deleteAccountSettings(sql);
    await upsertSettings(sql, settings);
    const snapshot = await readCacheSnapshot(context, sql);
    sql.afterCommit(() => context.dispatch(cacheLoaded(snapshot)));
  });
  await deleteUnreferencedFiles(context);
}
