import { ApiError, limits, type CropCheck } from '@plotside/contract';
import { createSelector } from '@reduxjs/toolkit';
import type { Attachment } from '@/database/attachments';
import { LocalError } from '@/services/api-errors';
import { discardAttachments, importAttachment, storeAttachments } from '@/sync/media/attachments';
import { isAwaitingCropCheck } from '@/sync/media/draft-photo-checker';
import { writeWithStorageRecovery } from '@/sync/cache/storage-recovery';
import { addDraftReplyTarget, enqueueMessage, type OutgoingMessage } from '@/sync/outbox/messages';
import { waitForState } from '@/sync/scheduling/state-observers';
import { selectIsOffline } from './connection';
import { selectDraft } from './drafts';
import type { ClientErrorCode } from './errors';
import { selectDraftAttachments } from './media';
import type { RootState } from './root-reducer';
import { createSessionThunk } from './thunk';

export interface PickedPhoto {
  plotId: string;
  /** The resized file. It is copied, so the caller may delete it afterwards. */
  uri: string;
  width: number;
  height: number;
  fileName: string;
  mimeType: string;
  /** For Retake: the draft photo that this one replaces. */
  replacedPhotoId?: string;
}

export interface DraftPhoto extends Pick<Attachment, 'id' | 'width' | 'height' | 'fileName'> {
  uri: string | undefined;
  /** `waiting` is offline. A `refused` photo has a `failureCode` and is left out when sending. */
  status: 'waiting' | 'uploading' | 'checking' | 'checked' | 'refused';
  /** Set once `checked`; `unchecked` if the check failed or timed out. */
  cropCheck: CropCheck | null;
  failureCode: ClientErrorCode | null;
}

const selectPhotoAttachments = (state: RootState, plotId: string) =>
  selectDraftAttachments(state, plotId, 'photo');

function getPhotoStatus(photo: Attachment, isOffline: boolean): DraftPhoto['status'] {
  if (photo.failureCode) return 'refused';
  if (photo.cropCheck) return 'checked';
  if (isOffline) return 'waiting';
  return photo.mediaKey ? 'checking' : 'uploading';
}

export const selectDraftPhotos = createSelector(
  [selectPhotoAttachments, (state: RootState) => state.media.full, selectIsOffline],
  (photos, uris, isOffline): DraftPhoto[] =>
    photos.map((photo) => ({
      ...photo,
      uri: uris[photo.id],
      status: getPhotoStatus(photo, isOffline),
    })),
);

/**
 * Adds a photo to the plot's draft, starts its upload and crop check, and resolves to its id.
 * Rejects with `tooManyPhotos`, `payloadTooLarge` or `deviceStorageFull`.
 */
export const addDraftPhoto = createSessionThunk(
  'photos/addDraft',
  async ({ uri, replacedPhotoId, ...fields }: PickedPhoto, context) => {
    const { plotId, width, height, fileName, mimeType } = fields;
    const { id } = await importAttachment(
      context,
      uri,
      { kind: 'photo', plotId, width, height, fileName, mimeType },
      async (sql, attachment) => {
        const photos = selectPhotoAttachments(context.getState(), plotId);
        const replacedPhotos = photos.filter((photo) => photo.id === replacedPhotoId);
        if (photos.length - replacedPhotos.length >= limits.photosPerMessage) {
          throw new LocalError(
            'tooManyPhotos',
            `A draft holds at most ${limits.photosPerMessage} photos`,
          );
        }
        await storeAttachments(context, sql, [attachment]);
        await discardAttachments(context, sql, replacedPhotos);
      },
    );
    return id;
  },
);

/** The rest of `cropCheckTimeoutMs` is left for queuing the message and showing the feed. */
const CROP_CHECK_WAIT_FRACTION = 0.85;

/** Resolves to the draft photos once all are checked: within 5 s, and at once offline. */
export const waitForCropChecks = createSessionThunk(
  'photos/waitForCropChecks',
  async (plotId: string, context) => {
    const isCheckingFinished = (state: RootState) =>
      selectIsOffline(state) || !selectPhotoAttachments(state, plotId).some(isAwaitingCropCheck);
    const timeoutMs = context.options.cropCheckTimeoutMs * CROP_CHECK_WAIT_FRACTION;
    await waitForState(context, isCheckingFinished, timeoutMs);
    return selectDraftPhotos(context.getState(), plotId);
  },
);

/**
 * Queues the plot's draft photos as one message, whatever their checks say; running uploads go on.
 * `text` defaults to the draft's `photoCaption`. Without draft photos (a double tap) it does nothing.
 */
export const sendDraftPhotos = createSessionThunk(
  'photos/sendDraft',
  (request: OutgoingMessage, context) => {
    const { plotId, text = selectDraft(context.getState(), plotId).photoCaption } = request;
    const message = addDraftReplyTarget(context, { ...request, text });
    return writeWithStorageRecovery(context, async (sql) => {
      const photos = selectPhotoAttachments(context.getState(), plotId);
      if (photos.length === 0) return;
      const acceptedPhotos = photos.filter(({ failureCode }) => !failureCode);
      if (acceptedPhotos.length === 0)
        throw new ApiError('unsupportedMediaType', 'Every draft photo was refused');
      await enqueueMessage(context, sql, message, acceptedPhotos);
      await discardAttachments(
        context,
        sql,
        photos.filter(({ failureCode }) => failureCode),
      );
    });
  },
);
