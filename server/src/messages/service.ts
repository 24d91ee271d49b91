import type { MessageAck, MessagePage, ParsedRouteRequest } from '@plotside/contract';
import type { Actor } from '../auth/sessions';
import type { ServerContext } from '../context';
import type { Database } from '../database/connection';
import { publishThumbnails } from '../media/thumbnail-events';
import { getPlotRecord } from '../plots/repository';
import { createNotFoundError, getSide, selectVisiblePlot } from '../plots/visibility';
import type { AppendedMessage, AppendRequest } from './append';
import { getMessageRecord, selectMessages, type MessageRecord } from './repository';
import { serializeMessage } from './serializer';

/** A new text message has no related rows, so it is assembled without a second query. */
function buildTextRecord(request: AppendRequest, appended: AppendedMessage): MessageRecord {
  return {
    id: appended.id,
    sequence: appended.sequence,
    revision: appended.revision,
    season: appended.season,
    createdAt: appended.createdAt,
    senderName: appended.senderName,
    senderKind: appended.senderKind,
    plotId: request.plotId,
    senderId: request.senderId,
    clientId: request.clientId ?? null,
    kind: 'text',
    text: request.text ?? null,
    replyToMessageId: request.replyToMessageId ?? null,
    replyToTreatmentId: request.replyToTreatmentId ?? null,
    composedAt: request.composedAt ? new Date(request.composedAt) : null,
    media: null,
    durationSec: null,
    waveform: null,
    isSentAsNotCrop: false,
    recommendation: null,
    event: null,
    aiHint: null,
    aiCandidates: null,
    isRedacted: false,
  };
}

/** Stores a text, photo or voice message and publishes it to every socket but `socketId`. */
export async function sendMessage(
  context: ServerContext,
  request: AppendRequest,
  socketId: string,
): Promise<MessageAck> {
  const { database, realtime, appendQueue } = context;
  const result = await appendQueue.appendMessage(request);
  const isNew = result.outcome === 'appended';
  const record =
    isNew && request.kind === 'text'
      ? buildTextRecord(request, result)
      : await getMessageRecord(database, result.id);

  // A duplicate is published as an update, because the process that stored the original may have
  // stopped before it published anything.
  realtime.publishMessage(result, isNew ? 'message:new' : 'message:updated', record, socketId);
  if (isNew && record.kind === 'photo') void publishThumbnails(context, result, record);
  if (!isNew || result.isPlotChanged) {
    const plot = await getPlotRecord(database, request.plotId);
    realtime.publishPlot(plot, { isStatusChanged: isNew && result.isStatusChanged });
  }
  const message = serializeMessage(record, record.senderKind === 'farmer' ? 'farmer' : 'advisor');
  return { id: message.id, createdAt: message.createdAt, message };
}

/**
 * Reads the plot first, and then no message beyond its `revision` or `lastSequence`. Whatever
 * changes between the two statements has a higher revision, and so is on the next `since` page.
 */
export async function listMessages(
  database: Database,
  actor: Actor,
  plotId: string,
  { since, before = Infinity, limit }: ParsedRouteRequest<'listMessages'>['query'],
): Promise<MessagePage> {
  const plot = await selectVisiblePlot(database, actor, plotId).executeTakeFirstOrThrow(
    createNotFoundError,
  );
  const feed = selectMessages(database).where('plotId', '=', plotId);
  const serializeRecord = (record: MessageRecord) => serializeMessage(record, getSide(actor));

  if (since === undefined) {
    const lastSequence = Math.min(before - 1, plot.lastSequence);
    const records = await feed
      .where('sequence', '>', lastSequence - limit)
      .where('sequence', '<=', lastSequence)
      .orderBy('sequence')
      .execute();
    const messages = records.map(serializeRecord);
    return { messages, revision: plot.revision, hasMore: lastSequence > limit };
  }

  const records = await feed
    .where('revision', '>', since)
    .where('revision', '<=', plot.revision)
    .orderBy('revision')
    .limit(limit + 1)
    .execute();
  const messages = records.slice(0, limit).map(serializeRecord);
  const hasMore = records.length > limit;
  const lastMessage = hasMore ? messages.at(-1) : undefined;
  return { messages, revision: (lastMessage ?? plot).revision, hasMore };
}
