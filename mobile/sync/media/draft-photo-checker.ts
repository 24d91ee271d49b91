import { getPhotoCropCheck, type CropCheck } from '@plotside/contract';
import type { Attachment } from '@/database/attachments';
import { getErrorCode } from '@/services/api-errors';
import type { SessionContext } from '../context';
import { isPermanentFailure } from '../outbox/retry-policy';
import { BackoffTimer } from '../scheduling/backoff';
import { observeState } from '../scheduling/state-observers';
import { updateAttachments } from './attachments';
import type { Uploader } from './uploader';

export function isAwaitingCropCheck({ kind, entryId, cropCheck, failureCode }: Attachment) {
  return kind === 'photo' && entryId === null && cropCheck === null && failureCode === null;
}

/** Uploads and checks each draft photo as soon as it is picked. */
export class DraftPhotoChecker {
  private readonly runningIds = new Set<string>();
  private readonly backoff: BackoffTimer;

  constructor(
    private readonly context: SessionContext,
    private readonly uploader: Uploader,
  ) {
    this.backoff = new BackoffTimer(context.options.retryBackoff);
    context.cancellation.addListener(() => this.backoff.reset());
    observeState(
      context,
      (state) => state.attachments.byId,
      () => this.startChecks(),
    );
  }

  requestRun(): void {
    this.backoff.reset();
    this.startChecks();
  }

  private startChecks(): void {
    const { attachments, connection } = this.context.getState();
    if (!connection.hasNetwork) return;
    for (const { id } of Object.values(attachments.byId).filter(isAwaitingCropCheck)) {
      if (this.runningIds.has(id)) continue;
      this.runningIds.add(id);
      this.checkPhoto(id)
        .finally(() => this.runningIds.delete(id))
        .catch((error: unknown) => {
          this.context.reportError(error);
          if (this.context.cancellation.isRequested || this.backoff.isPending) return;
          this.backoff.scheduleRetry(() => this.startChecks());
        });
    }
  }

  private async checkPhoto(id: string): Promise<void> {
    const { api, options, getState } = this.context;
    try {
      const key = await this.uploader.uploadAttachment(id);
      // A photo that was sent meanwhile is checked by the server after delivery.
      if (getState().attachments.byId[id]?.entryId !== null) return;
      const cropCheck = await api
        .callRoute('checkCrop', { body: { key } }, options.cropCheckTimeoutMs)
        .then(getPhotoCropCheck, (): CropCheck => 'unchecked');
      await updateAttachments(this.context, [id], { cropCheck });
    } catch (error) {
      if (!isPermanentFailure(error)) throw error;
      await updateAttachments(this.context, [id], { failureCode: getErrorCode(error) });
    }
  }
}
