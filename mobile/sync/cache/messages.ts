import type { Message, MessagePage } from '@plotside/contract';
import type { Transaction } from '@/database/connection';
import { listMediaFilesOf } from '@/database/media-files';
import { deleteMessagesByIds, listMessages, upsertMessages } from '@/database/messages';
import { outboxTable } from '@/database/outbox';
import type { CachedPlot } from '@/database/plots';
import { messagesStored } from '@/store/slices/cache-actions';
import { messagesEvicted } from '@/store/slices/lookups';
import type { SessionContext } from '../context';
import { moveAttachmentsToCache } from '../media/attachments';
import { evictMediaFiles } from '../media/eviction';
import { mergeMessage } from './plot-merge';
import { updateCachedPlot } from './plots';
import { writeWithStorageRecovery } from './storage-recovery';

/** Messages of one plot: a fetched page, or the single message of an event or an ack. */
export type MessageBatch =
  | ({ source: 'newestPage' | 'sincePage' | 'beforePage' } & MessagePage)
  | { source: 'event'; messages: [Message] };

function getPageStart({ messages, hasMore }: MessagePage): number {
  return hasMore ? (messages[0]?.sequence ?? 1) : 1;
}

/** Whether another first page was stored, or the plot was evicted, while a page was in flight. */
function isPageObsolete({ syncedRevision }: CachedPlot, { source }: MessageBatch): boolean {
  if (source === 'event') return false;
  return source === 'newestPage' ? syncedRevision !== null : syncedRevision === null;
}

function advanceCursors(plot: CachedPlot, batch: MessageBatch): CachedPlot {
  if (batch.source === 'event') {
    // After a gap `revision` stays above `syncedRevision`, which makes the feed due for a fetch.
    const [{ revision }] = batch.messages;
    return plot.syncedRevision === revision - 1 ? { ...plot, syncedRevision: revision } : plot;
  }
  if (batch.source === 'beforePage') return { ...plot, backfillSequence: getPageStart(batch) };
  return {
    ...plot,
    revision: Math.max(plot.revision, batch.revision),
    syncedRevision: Math.max(plot.syncedRevision ?? 0, batch.revision),
    ...(batch.source === 'newestPage' && { backfillSequence: getPageStart(batch) }),
  };
}

/** Messages that arrived as events before the first page may have changed below its cursor. */
async function deleteMessagesBefore(
  context: SessionContext,
  sql: Transaction,
  plotId: string,
  sequence: number,
) {
  const messages = await listMessages(sql, plotId, { startSequence: 1, endSequence: sequence - 1 });
  if (messages.length === 0) return;
  const ids = messages.map(({ id }) => id);
  await evictMediaFiles(context, sql, await listMediaFilesOf(sql, 'message_id', ids));
  await deleteMessagesByIds(sql, ids);
  sql.afterCommit(() => context.dispatch(messagesEvicted({ plotId, ids })));
}

/** Evicts the files of messages whose media was removed with the sender's account. */
async function evictRemovedMedia(context: SessionContext, sql: Transaction, messages: Message[]) {
  const ids = messages
    .filter(({ senderName, mediaKeys }) => senderName === null && mediaKeys.length === 0)
    .map(({ id }) => id);
  if (ids.length === 0) return;
  await evictMediaFiles(context, sql, await listMediaFilesOf(sql, 'message_id', ids));
}

/** Deletes the outbox entries that `messages` prove delivered, with or without an ack. */
async function deleteDeliveredEntries(
  context: SessionContext,
  sql: Transaction,
  messages: Message[],
) {
  const ownMessages = messages.filter(({ senderId }) => senderId === context.userId);
  if (ownMessages.length === 0) return [];
  const entries = await outboxTable.listByIds(
    sql,
    ownMessages.flatMap(({ clientId }) => clientId ?? []),
  );
  for (const entry of entries) {
    const message = ownMessages.find(({ clientId }) => clientId === entry.id);
    if (message && entry.type === 'sendMessage')
      await moveAttachmentsToCache(context, sql, entry, message);
  }
  const entryIds = entries.map(({ id }) => id);
  await outboxTable.deleteByIds(sql, entryIds);
  return entryIds;
}

/** The write path of every message. Rows, cursors and delivered outbox entries commit together. */
export function saveMessages(
  context: SessionContext,
  plotId: string,
  batch: MessageBatch,
): Promise<void> {
  return writeWithStorageRecovery(context, (sql) =>
    updateCachedPlot(context, sql, plotId, async (plot) => {
      if (isPageObsolete(plot, batch)) return plot;
      if (batch.source === 'newestPage')
        await deleteMessagesBefore(context, sql, plotId, getPageStart(batch));

      const messages = await upsertMessages(sql, batch.messages);
      const deliveredEntryIds = await deleteDeliveredEntries(context, sql, batch.messages);
      await evictRemovedMedia(context, sql, messages);
      sql.afterCommit(() =>
        context.dispatch(messagesStored({ plotId, messages, deliveredEntryIds })),
      );
      return advanceCursors(messages.reduce(mergeMessage, plot), batch);
    }),
  );
}

export function saveMessage(context: SessionContext, message: Message): Promise<void> {
  return saveMessages(context, message.plotId, { source: 'event', messages: [message] });
}
