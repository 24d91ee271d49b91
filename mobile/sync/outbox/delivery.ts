import { combineCropChecks, type SendMessageRequest } from '@plotside/contract';
import { findMessage } from '@/database/messages';
import { outboxTable, type OutboxEntry } from '@/database/outbox';
import { getErrorCode, ignoreErrorCode } from '@/services/api-errors';
import { saveMessage } from '../cache/messages';
import { storePlots } from '../cache/plots';
import type { Connection } from '../connection';
import type { SessionContext } from '../context';
import { updateAttachments } from '../media/attachments';
import { fetchFeedChanges } from '../plots/feed-tasks';
import { discardEntries } from './entries';

async function deliverPlot(context: SessionContext, entry: OutboxEntry<'createPlot'>) {
  const { api, database } = context;
  const { plotId: id, input } = entry;
  let plot = await api.callRoute('createPlot', { body: { id, ...input } });
  // An attempt whose response was lost may have created the plot with its earlier values.
  if (entry.isEdited) plot = await api.callRoute('updatePlot', { params: { id }, body: input });
  await database.write(async (sql) => {
    await storePlots(context, sql, [plot]);
    const latest = await outboxTable.findById(sql, entry.id);
    const wasEditedMeanwhile =
      latest?.type === 'createPlot' && JSON.stringify(latest.input) !== JSON.stringify(input);
    if (!wasEditedMeanwhile) await discardEntries(context, sql, [entry.id]);
  });
}

async function deliverMessage(
  context: SessionContext,
  connection: Connection,
  entry: OutboxEntry<'sendMessage'>,
  mediaKeys: string[],
) {
  const { kind, text, media, durationSec, replyToMessageId, replyToTreatmentId } = entry.content;
  // A message that was quoted while it was unsent is known here by its `clientId`.
  const quotedMessage = replyToMessageId
    ? await context.database.read((sql) => findMessage(sql, replyToMessageId, context.userId))
    : undefined;
  const request = {
    clientId: entry.id,
    plotId: entry.plotId,
    composedAt: entry.composedAt,
    kind,
    text,
    mediaKeys,
    replyToMessageId: quotedMessage?.id,
    replyToTreatmentId: replyToTreatmentId ?? undefined,
    ...(kind === 'photo' && {
      cropCheck: combineCropChecks(media.flatMap(({ cropCheck }) => cropCheck ?? [])),
    }),
    ...(kind === 'voice' && { durationSec, waveform: media[0]?.waveform }),
  } as SendMessageRequest;
  try {
    await saveMessage(context, await connection.sendMessage(request));
  } catch (error) {
    if (getErrorCode(error) === 'mediaNotFound') {
      await updateAttachments(
        context,
        media.map(({ key }) => key),
        { mediaKey: null },
      );
    }
    throw error;
  }
}

async function deliverRecommendation(
  context: SessionContext,
  entry: OutboxEntry<'postRecommendation'>,
) {
  const isQueued = await context.database.write(async (sql) => {
    const stored = await outboxTable.findById(sql, entry.id);
    if (stored?.type !== 'postRecommendation') return false;
    await outboxTable.upsertRows(sql, [{ ...stored, wasAttempted: true }]);
    return true;
  });
  if (!isQueued) return;
  const request = { params: { id: entry.plotId }, body: { clientId: entry.id, ...entry.input } };
  await saveMessage(context, await context.api.callRoute('postRecommendation', request));
}

async function deliverCompletion({ api }: SessionContext, entry: OutboxEntry<'completeTreatment'>) {
  const { treatmentId, completedAt, completedNote } = entry.event;
  const body = { clientId: entry.id, completedAt, completedNote };
  await api
    .callRoute('completeTreatment', { params: { id: treatmentId }, body })
    .catch(ignoreErrorCode('alreadyCompleted'));
}

async function deliverWithdrawal(
  { api }: SessionContext,
  entry: OutboxEntry<'withdrawRecommendation'>,
) {
  const { recommendationId, reason } = entry.event;
  const body = { clientId: entry.id, reason: reason ?? '' };
  await api
    .callRoute('withdrawRecommendation', { params: { id: recommendationId }, body })
    .catch(ignoreErrorCode('alreadyWithdrawn'));
}

/**
 * Sends an entry whose files have `mediaKeys`. The entry leaves the outbox only once its result is
 * cached, so the screen never falls back to the state before it.
 */
export async function deliverEntry(
  context: SessionContext,
  connection: Connection,
  entry: OutboxEntry,
  mediaKeys: string[],
): Promise<void> {
  if (entry.type === 'createPlot') return deliverPlot(context, entry);
  if (entry.type === 'sendMessage') await deliverMessage(context, connection, entry, mediaKeys);
  else if (entry.type === 'postRecommendation') await deliverRecommendation(context, entry);
  else if (entry.type === 'completeTreatment') await deliverCompletion(context, entry);
  else await deliverWithdrawal(context, entry);

  // The entry is usually deleted with its own message. It has none if another device was first.
  if (!(await context.database.read((sql) => outboxTable.findById(sql, entry.id)))) return;
  await fetchFeedChanges(context, entry.plotId);
  await context.database.write((sql) => discardEntries(context, sql, [entry.id]));
}
