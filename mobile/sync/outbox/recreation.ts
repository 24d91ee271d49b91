import { treatmentItemInputSchema, type Message } from '@plotside/contract';
import { attachmentsTable, type Attachment } from '@/database/attachments';
import type { Transaction } from '@/database/connection';
import { deleteMediaFiles, findMediaFile } from '@/database/media-files';
import type { OutboxEntry } from '@/database/outbox';
import type { SessionContext } from '../context';
import { createAttachment, createStoredName, toUnsentMedia } from '../media/attachments';

/** Turns a message's cached files back into attachments. A file that is not cached fails to upload. */
async function recreateAttachments(context: SessionContext, sql: Transaction, message: Message) {
  const kind = message.kind === 'voice' ? 'voice' : 'photo';
  const attachments: Attachment[] = [];
  for (const { key, placeholder, ...properties } of message.media) {
    const file = await findMediaFile(sql, key, 'full');
    if (file) await deleteMediaFiles(sql, [file.name]);
    attachments.push(
      createAttachment(context, {
        ...properties,
        ...(file && { storedName: file.name, sizeBytes: file.sizeBytes }),
        plotId: message.plotId,
        entryId: message.clientId,
        kind,
        fileName: createStoredName(kind, kind),
        mimeType: kind === 'voice' ? 'audio/mp4' : 'image/jpeg',
        // The backup may have the upload. If not, `mediaNotFound` causes a new one.
        mediaKey: key,
      }),
    );
  }
  await attachmentsTable.upsertRows(sql, attachments);
  return attachments;
}

/**
 * Rebuilds the outbox entry of a message that the server has lost. It keeps the `clientId`, so the
 * message is stored once even if several of the user's devices send it.
 */
export async function recreateEntry(
  context: SessionContext,
  sql: Transaction,
  message: Message,
): Promise<OutboxEntry | null> {
  const { clientId, plotId, kind, text, durationSec, replyToMessageId, event, recommendation } =
    message;
  const composedAt = message.composedAt ?? message.createdAt;
  const entry = {
    id: clientId ?? message.id,
    plotId,
    composedAt,
    status: 'queued',
    failureCode: null,
  } as const;

  if (kind === 'text' || kind === 'photo' || kind === 'voice') {
    const media = (await recreateAttachments(context, sql, message)).map(toUnsentMedia);
    // The quoted treatment may be lost as well, and the server would then refuse the message.
    const content = { kind, text, media, durationSec, replyToMessageId, replyToTreatmentId: null };
    return { ...entry, type: 'sendMessage', content };
  }
  if (event?.type === 'treatmentCompleted') return { ...entry, type: 'completeTreatment', event };
  if (event?.type === 'recommendationWithdrawn') {
    // The withdrawal of a correction may have no reason, which one by itself requires.
    return {
      ...entry,
      type: 'withdrawRecommendation',
      event: { ...event, reason: event.reason ?? '–', isCorrection: false },
    };
  }
  if (!recommendation || recommendation.withdrawnAt) return null;

  // A new copy would show applied items as planned, so the advisor decides whether to post it.
  const { diagnosis, treatedAreaHa } = recommendation;
  const items = recommendation.items.map((item) => treatmentItemInputSchema.parse(item));
  const input = { diagnosis, items, treatedAreaHa };
  return {
    ...entry,
    type: 'postRecommendation',
    input,
    status: 'failed',
    failureCode: 'lostInRestore',
  };
}
