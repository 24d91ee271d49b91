import { ApiError, limits, type Media, type Message } from '@plotside/contract';
import { attachmentsTable, type Attachment } from '@/database/attachments';
import type { Transaction } from '@/database/connection';
import { listExcessMediaFiles, upsertMediaFile } from '@/database/media-files';
import type { OutboxEntry } from '@/database/outbox';
import { attachmentsRemoved, attachmentsStored } from '@/store/slices/attachments';
import { mediaResolved } from '@/store/slices/media';
import { runWithStorageRecovery, writeWithStorageRecovery } from '../cache/storage-recovery';
import type { ClientContext } from '../context';
import { deleteFiles, evictMediaFiles } from './eviction';

type RequiredField = 'plotId' | 'kind' | 'fileName' | 'mimeType';
export type AttachmentFields = Pick<Attachment, RequiredField> & Partial<Attachment>;

/** iOS selects an audio decoder by the extension; images are recognized by their content. */
export function createStoredName(id: string, kind: Message['kind']): string {
  return `${id}.${kind === 'voice' ? 'm4a' : 'jpg'}`;
}

export function createAttachment(context: ClientContext, fields: AttachmentFields): Attachment {
  const id = context.generateId();
  return {
    id,
    storedName: createStoredName(id, fields.kind),
    entryId: null,
    sizeBytes: 0,
    width: null,
    height: null,
    durationSec: null,
    waveform: null,
    mediaKey: null,
    cropCheck: null,
    failureCode: null,
    ...fields,
  };
}

/** Describes an attachment as the media of an unsent message. */
export function toUnsentMedia({ id, kind, width, height, waveform, cropCheck }: Attachment): Media {
  const photoCheck = kind === 'photo' ? (cropCheck ?? 'unchecked') : null;
  return { key: id, width, height, waveform, placeholder: null, cropCheck: photoCheck };
}

export async function storeAttachments(
  context: ClientContext,
  sql: Transaction,
  attachments: Attachment[],
): Promise<void> {
  await attachmentsTable.upsertRows(sql, attachments);
  sql.afterCommit(() => context.dispatch(attachmentsStored(attachments)));
}

/**
 * Copies a file out of the system's cache directory and passes its attachment to `storeRows`. The
 * copy is deleted if that transaction fails.
 */
export function importAttachment(
  context: ClientContext,
  sourceUri: string,
  fields: AttachmentFields,
  storeRows: (sql: Transaction, attachment: Attachment) => Promise<void>,
): Promise<Attachment> {
  const { files } = context.platform;
  return runWithStorageRecovery(context, async () => {
    const attachment = createAttachment(context, fields);
    try {
      attachment.sizeBytes = await files.importFile(sourceUri, attachment.storedName);
      if (attachment.sizeBytes > limits.uploadBytes) {
        throw new ApiError('payloadTooLarge', `The file exceeds ${limits.uploadBytes} bytes`);
      }
      const uri = await files.getFileUri(attachment.storedName);
      if (uri) context.dispatch(mediaResolved({ key: attachment.id, variant: 'full', uri }));
      await context.database.write((sql) => storeRows(sql, attachment));
      return attachment;
    } catch (error) {
      await deleteFiles(context, [attachment.storedName]);
      throw error;
    }
  });
}

/** Changes the attachments that still exist. */
export function updateAttachments(
  context: ClientContext,
  ids: string[],
  changes: Partial<Attachment>,
): Promise<void> {
  return writeWithStorageRecovery(context, async (sql) => {
    const attachments = await attachmentsTable.listByIds(sql, ids);
    await storeAttachments(
      context,
      sql,
      attachments.map((attachment) => ({ ...attachment, ...changes })),
    );
  });
}

async function deleteAttachmentRows(context: ClientContext, sql: Transaction, ids: string[]) {
  await attachmentsTable.deleteByIds(sql, ids);
  sql.afterCommit(() => context.dispatch(attachmentsRemoved(ids)));
}

export async function discardAttachments(
  context: ClientContext,
  sql: Transaction,
  attachments: Attachment[],
): Promise<void> {
  await deleteAttachmentRows(
    context,
    sql,
    attachments.map(({ id }) => id),
  );
  const names = attachments.map(({ storedName }) => storedName);
  sql.afterCommit(() => void deleteFiles(context, names));
}

/** Keeps the files of a delivered entry under their media keys, so that they are not downloaded. */
export async function moveAttachmentsToCache(
  context: ClientContext,
  sql: Transaction,
  entry: OutboxEntry<'sendMessage'>,
  message: Message,
): Promise<void> {
  if (entry.content.media.length === 0) return;
  for (const [index, media] of entry.content.media.entries()) {
    const attachment = await attachmentsTable.findById(sql, media.key);
    const key = message.mediaKeys[index];
    if (!attachment) continue;
    if (!key) {
      await discardAttachments(context, sql, [attachment]);
      continue;
    }
    await upsertMediaFile(sql, {
      key,
      variant: 'full',
      name: attachment.storedName,
      plotId: message.plotId,
      messageId: message.id,
      sizeBytes: attachment.sizeBytes,
      usedAt: context.getDeviceTime(),
    });
    const uri = context.getState().media.full[attachment.id];
    if (uri) sql.afterCommit(() => context.dispatch(mediaResolved({ key, variant: 'full', uri })));
    await deleteAttachmentRows(context, sql, [attachment.id]);
  }
  await evictMediaFiles(
    context,
    sql,
    await listExcessMediaFiles(sql, context.options.mediaCacheBytes),
  );
}
