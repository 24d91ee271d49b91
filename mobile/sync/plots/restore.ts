import {
  limits,
  plotInputSchema,
  type Message,
  type Plot,
  type PlotList,
} from '@plotside/contract';
import { findMessage, listMessagesBySender } from '@/database/messages';
import { outboxTable, type OutboxEntry } from '@/database/outbox';
import { cacheLoaded } from '@/store/slices/cache-actions';
import { deleteFetchedData, removePlots } from '../cache/plot-removal';
import { storePlots } from '../cache/plots';
import { storeSettings } from '../cache/settings';
import { readCacheSnapshot } from '../cache/snapshot';
import type { SessionContext } from '../context';
import { createEntry } from '../outbox/entries';
import { recreateEntry } from '../outbox/recreation';

/** Lists the user's cached messages that the server lacks. `serverPlot` is absent if it is lost too. */
async function listLostMessages(
  { api, database, userId }: SessionContext,
  plotId: string,
  serverPlot: Plot | undefined,
): Promise<Message[]> {
  let candidates = await database.read((sql) => listMessagesBySender(sql, plotId, userId));
  let serverMessages = serverPlot?.lastMessage ? [serverPlot.lastMessage] : [];
  // Walks back to the newest message that both sides have. The feeds are equal up to it.
  while (serverMessages[0] && candidates.length > 0) {
    const before = serverMessages[0].sequence;
    for (const { id, clientId, sequence } of serverMessages.reverse()) {
      candidates = candidates.filter(
        (message) => clientId === null || message.clientId !== clientId,
      );
      if (await database.read((sql) => findMessage(sql, id, userId))) {
        return candidates.filter((message) => message.sequence > sequence);
      }
    }
    const query = { before, limit: limits.defaultPageSize };
    serverMessages = (await api.callRoute('listMessages', { params: { id: plotId }, query }))
      .messages;
  }
  return candidates;
}

/**
 * Replaces the cache after the server was restored from a backup, which invalidates every cursor.
 * The user's plots and messages that the backup lacks return to the front of the outbox.
 */
export async function recoverFromRestore(context: SessionContext, list: PlotList): Promise<void> {
  const serverPlots = new Map(list.plots.map((plot) => [plot.id, plot]));
  const cachedPlots = Object.values(context.getState().plots);
  const plotEntries: OutboxEntry[] = [];
  const lostMessages: Message[] = [];
  const removedIds: string[] = [];
  for (const plot of cachedPlots) {
    const serverPlot = serverPlots.get(plot.id);
    if (!serverPlot && plot.farmerId !== context.userId) {
      removedIds.push(plot.id);
      continue;
    }
    if (!serverPlot) {
      const input = plotInputSchema.parse(plot);
      plotEntries.push(
        createEntry(context, plot.id, { type: 'createPlot', input, isEdited: false }),
      );
    }
    lostMessages.push(...(await listLostMessages(context, plot.id, serverPlot)));
  }

  await context.database.write(async (sql) => {
    const entries = [...plotEntries];
    for (const message of lostMessages) {
      const entry = await recreateEntry(context, sql, message);
      if (entry) entries.push(entry);
    }
    entries.push(...(await outboxTable.listAll(sql)));
    await outboxTable.deleteAll(sql);
    await outboxTable.upsertRows(sql, entries);

    await removePlots(context, sql, removedIds);
    await deleteFetchedData(
      context,
      sql,
      cachedPlots.map(({ id }) => id),
    );
    await storePlots(context, sql, list.plots);
    await storeSettings(context, sql, { epoch: list.epoch });
    const snapshot = await readCacheSnapshot(context, sql);
    sql.afterCommit(() => context.dispatch(cacheLoaded(snapshot)));
  });
}
