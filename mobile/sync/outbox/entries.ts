import { attachmentsTable } from '@/database/attachments';
import type { Transaction } from '@/database/connection';
import { outboxTable, type OutboxEntry, type OutboxOperation } from '@/database/outbox';
import { entriesRemoved, entriesStored } from '@/store/slices/outbox';
import { getServerTime } from '../clock';
import type { ClientContext } from '../context';
import { discardAttachments } from '../media/attachments';

export function createEntry(
  context: ClientContext,
  plotId: string,
  operation: OutboxOperation,
): OutboxEntry {
  return {
    ...operation,
    id: context.generateId(),
    plotId,
    composedAt: getServerTime(context).toISOString(),
    status: 'queued',
    failureCode: null,
  };
}

/** Returns the entry that a plot's queue sends next. Only a failed `createPlot` blocks the rest. */
export function findNextEntry(plotEntries: readonly OutboxEntry[] = []): OutboxEntry | undefined {
  const entry = plotEntries.find(
    ({ type, status }) => status !== 'failed' || type === 'createPlot',
  );
  return entry?.status === 'failed' ? undefined : entry;
}

/** Appends new entries to their plots' queues, and replaces existing ones in position. */
export async function storeEntries(
  context: ClientContext,
  sql: Transaction,
  entries: OutboxEntry[],
): Promise<void> {
  await outboxTable.upsertRows(sql, entries);
  sql.afterCommit(() => context.dispatch(entriesStored(entries)));
}

/** Marks the entries that still exist as failed, or as queued if `failureCode` is `null`. */
export function saveFailureCode(
  context: ClientContext,
  entryIds: string[],
  failureCode: OutboxEntry['failureCode'],
): Promise<void> {
  return context.database.write(async (sql) => {
    const status = failureCode ? 'failed' : 'queued';
    const entries = await outboxTable.listByIds(sql, entryIds);
    await storeEntries(
      context,
      sql,
      entries.map((entry) => ({ ...entry, status, failureCode })),
    );
  });
}

/** Deletes entries with their files. */
export async function discardEntries(
  context: ClientContext,
  sql: Transaction,
  entryIds: string[],
): Promise<void> {
  await outboxTable.deleteByIds(sql, entryIds);
  sql.afterCommit(() => context.dispatch(entriesRemoved(entryIds)));
  const attachments = await attachmentsTable.listAll(sql);
  await discardAttachments(
    context,
    sql,
    attachments.filter(({ entryId }) => entryId !== null && entryIds.includes(entryId)),
  );
}
