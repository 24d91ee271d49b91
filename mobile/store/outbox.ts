import { attachmentsTable } from '@/database/attachments';
import { outboxTable } from '@/database/outbox';
import { entriesRemoved } from '@/store/slices/outbox';
import { removePlots } from '@/sync/cache/plot-removal';
import { storeAttachments } from '@/sync/media/attachments';
import {
  discardEntries,
  findNextEntry,
  saveFailureCode,
  storeEntries,
} from '@/sync/outbox/entries';
import type { Transaction } from '@/database/connection';
import type { SessionContext } from '@/sync/context';
import type { RootState } from './root-reducer';
import { createSessionThunk } from './thunk';

/** The number of entries that a sign-out would discard, failed ones included. */
export const selectUnsentCount = ({ outbox }: RootState) =>
  Object.values(outbox).reduce((count, entries) => count + entries.length, 0);

export const selectHasSendableEntries = ({ outbox, settings }: RootState) =>
  settings.user !== null && Object.values(outbox).some((entries) => findNextEntry(entries));

async function listPlotEntries(sql: Transaction, plotId: string) {
  return (await outboxTable.listAll(sql)).filter((entry) => entry.plotId === plotId);
}

async function discardPlotQueue(context: SessionContext, sql: Transaction, plotId: string) {
  const entryIds = (await listPlotEntries(sql, plotId)).map(({ id }) => id);
  await discardEntries(context, sql, entryIds);
  if (!(plotId in context.getState().plots)) await removePlots(context, sql, [plotId]);
}

/** Queues a failed message again. The argument is its `id`. */
export const retryMessage = createSessionThunk('outbox/retryMessage', (id: string, context) =>
  saveFailureCode(context, [id], null),
);

/** Deletes an unsent message with its files. One that has already reached the server reappears. */
export const deleteUnsentMessage = createSessionThunk(
  'outbox/deleteMessage',
  (id: string, context) => context.database.write((sql) => discardEntries(context, sql, [id])),
);

/** Queues all of a plot's failed entries again, a refused `createPlot` included. */
export const retryPlotEntries = createSessionThunk(
  'outbox/retryPlot',
  (plotId: string, context) => {
    const failedEntries =
      context.getState().outbox[plotId]?.filter(({ status }) => status === 'failed') ?? [];
    return saveFailureCode(
      context,
      failedEntries.map(({ id }) => id),
      null,
    );
  },
);

/** Deletes all of a plot's unsent entries. A refused or removed plot then leaves the list. */
export const discardPlotEntries = createSessionThunk(
  'outbox/discardPlot',
  (plotId: string, context) =>
    context.database.write((sql) => discardPlotQueue(context, sql, plotId)),
);

/** Sends the texts, photos and voice notes of a refused or removed plot to another; discards the rest. */
export const moveUnsentMessages = createSessionThunk(
  'outbox/moveMessages',
  (
    { sourcePlotId, targetPlotId: plotId }: { sourcePlotId: string; targetPlotId: string },
    context,
  ) =>
    context.database.write(async (sql) => {
      if (sourcePlotId === plotId) return;
      const entries = (await listPlotEntries(sql, sourcePlotId)).filter(
        (entry) => entry.type === 'sendMessage',
      );
      const entryIds = entries.map(({ id }) => id);
      await outboxTable.deleteByIds(sql, entryIds);
      sql.afterCommit(() => context.dispatch(entriesRemoved(entryIds)));
      for (const { removedPlot, ...entry } of entries) {
        const content = { ...entry.content, replyToMessageId: null, replyToTreatmentId: null };
        const attachments = await attachmentsTable.listByIds(
          sql,
          content.media.map(({ key }) => key),
        );
        await storeAttachments(
          context,
          sql,
          attachments.map((attachment) => ({ ...attachment, plotId })),
        );
        await storeEntries(context, sql, [
          { ...entry, plotId, content, status: 'queued', failureCode: null },
        ]);
      }
      await discardPlotQueue(context, sql, sourcePlotId);
    }),
);
