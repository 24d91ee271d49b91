import { createOptionalTextSchema, createRequiredTextSchema, limits } from '@plotside/contract';
import type { Attachment } from '@/database/attachments';
import type { Transaction } from '@/database/connection';
import { EMPTY_DRAFT, type ReplyTarget } from '@/database/drafts';
import { storeDraftChanges } from '../cache/drafts';
import type { SessionContext } from '../context';
import { storeAttachments, toUnsentMedia } from '../media/attachments';
import { createEntry, storeEntries } from './entries';

export interface OutgoingMessage extends Partial<ReplyTarget> {
  plotId: string;
  text?: string | null;
}

const textSchema = createRequiredTextSchema(limits.textLength);
const captionSchema = createOptionalTextSchema(limits.textLength);

/** Fills in the reply ids that `message` omits from the plot's draft. */
export function addDraftReplyTarget(
  { getState }: SessionContext,
  message: OutgoingMessage,
): OutgoingMessage & ReplyTarget {
  const draft = getState().drafts[message.plotId] ?? EMPTY_DRAFT;
  const {
    replyToMessageId = draft.replyToMessageId,
    replyToTreatmentId = draft.replyToTreatmentId,
  } = message;
  return { ...message, replyToMessageId, replyToTreatmentId };
}

/** Queues a text, or `attachments` with a caption, and clears what it took from the plot's draft. */
export async function enqueueMessage(
  context: SessionContext,
  sql: Transaction,
  message: OutgoingMessage & ReplyTarget,
  attachments: Attachment[] = [],
): Promise<void> {
  const { plotId, replyToMessageId, replyToTreatmentId } = message;
  const kind = attachments[0]?.kind ?? 'text';
  const entry = createEntry(context, plotId, {
    type: 'sendMessage',
    content: {
      kind,
      text: (kind === 'text' ? textSchema : captionSchema).parse(message.text) ?? null,
      media: attachments.map(toUnsentMedia),
      durationSec: attachments[0]?.durationSec ?? null,
      replyToMessageId,
      replyToTreatmentId,
    },
  });
  await storeAttachments(
    context,
    sql,
    attachments.map((attachment) => ({ ...attachment, entryId: entry.id })),
  );
  await storeEntries(context, sql, [entry]);
  await storeDraftChanges(context, sql, plotId, {
    replyToMessageId: null,
    replyToTreatmentId: null,
    ...(kind === 'text' &&
      context.getState().drafts[plotId]?.text.trim() === message.text?.trim() && { text: '' }),
    ...(kind === 'photo' && {
      photoCaption: '',
      isRetakeDeclined: attachments.some(({ cropCheck }) => cropCheck === 'notCrop'),
    }),
  });
}
