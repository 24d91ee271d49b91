import { attachmentsTable } from '@/database/attachments';
import type { Transaction } from '@/database/connection';
import { draftsTable } from '@/database/drafts';
import { listMediaFilesOf } from '@/database/media-files';
import { deleteMessagesOfPlots } from '@/database/messages';
import { outboxTable } from '@/database/outbox';
import { plotsTable } from '@/database/plots';
import { plotsRemoved } from '@/store/slices/cache-actions';
import type { ClientContext } from '../context';
import { discardAttachments } from '../media/attachments';
import { evictMediaFiles } from '../media/eviction';
import { storeEntries } from '../outbox/entries';

/** Deletes what was fetched from the server: the plots, their messages and their cached media. */
export async function deleteFetchedData(
  context: ClientContext,
  sql: Transaction,
  plotIds: string[],
): Promise<void> {
  await evictMediaFiles(context, sql, await listMediaFilesOf(sql, 'plot_id', plotIds));
  await deleteMessagesOfPlots(sql, plotIds);
  await plotsTable.deleteByIds(sql, plotIds);
}

/** Removes plots that are deleted or no longer visible. Their outbox entries and files stay. */
export async function removePlots(
  context: ClientContext,
  sql: Transaction,
  plotIds: string[],
): Promise<void> {
  if (plotIds.length === 0) return;
  const entries = await outboxTable.listAll(sql);
  const orphanedEntries = (await plotsTable.listByIds(sql, plotIds)).flatMap(({ id, name, crop }) =>
    entries
      .filter(({ plotId }) => plotId === id)
      .map((entry) => ({ ...entry, removedPlot: { name, crop } })),
  );
  await storeEntries(context, sql, orphanedEntries);

  const draftAttachments = (await attachmentsTable.listAll(sql)).filter(
    ({ plotId, entryId }) => entryId === null && plotIds.includes(plotId),
  );
  await discardAttachments(context, sql, draftAttachments);
  await draftsTable.deleteByIds(sql, plotIds);
  await deleteFetchedData(context, sql, plotIds);
  sql.afterCommit(() => context.dispatch(plotsRemoved(plotIds)));
}
