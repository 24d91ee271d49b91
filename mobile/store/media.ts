import { createSelector } from '@reduxjs/toolkit';
import { attachmentsTable, type Attachment } from '@/database/attachments';
import type { MediaVariant } from '@/database/media-files';
import { discardAttachments } from '@/sync/media/attachments';
import type { MediaRequest } from '@/sync/media/media-cache';
import type { RootState } from './root-reducer';
import { createSessionThunk } from './thunk';

export type { MediaRequest, MediaVariant };

/** The local URI of an unsent file, or of media that `loadMedia` has resolved. */
export function selectMediaUri(
  { media }: RootState,
  key: string,
  variant: MediaVariant,
): string | undefined {
  return media[variant][key] ?? media.full[key];
}

/**
 * The uploaded fraction, from 0 to 1, of the files with `keys`: an unsent message's `mediaKeys`, or
 * ids of draft photos. It is 1 for a sent message.
 */
export function selectUploadProgress({ attachments }: RootState, keys: readonly string[]): number {
  let totalBytes = 0;
  let uploadedBytes = 0;
  for (const { id, sizeBytes, mediaKey } of keys.flatMap((key) => attachments.byId[key] ?? [])) {
    totalBytes += sizeBytes;
    uploadedBytes += sizeBytes * (mediaKey ? 1 : (attachments.uploadedFractions[id] ?? 0));
  }
  return totalBytes === 0 ? 1 : uploadedBytes / totalBytes;
}

export const selectDraftAttachments = createSelector(
  [
    (state: RootState) => state.attachments.byId,
    (_: RootState, plotId: string) => plotId,
    (_: RootState, _plotId: string, kind: Attachment['kind']) => kind,
  ],
  (attachments, plotId, kind) =>
    Object.values(attachments).filter(
      (attachment) =>
        attachment.entryId === null && attachment.plotId === plotId && attachment.kind === kind,
    ),
);

/** Resolves to a local URI, after downloading the file unless it is on the device. */
export const loadMedia = createSessionThunk(
  'media/load',
  (request: MediaRequest, _, { mediaCache }) => mediaCache.resolveUri(request),
);

/** Deletes draft photos or a kept recording by id, and cancels their uploads. */
export const removeDraftAttachments = createSessionThunk(
  'media/removeDraftAttachments',
  (ids: string[], context) =>
    context.database.write(async (sql) => {
      const attachments = await attachmentsTable.listByIds(sql, ids);
      await discardAttachments(
        context,
        sql,
        attachments.filter(({ entryId }) => entryId === null),
      );
    }),
);
