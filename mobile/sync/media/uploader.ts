import { Mutex } from 'async-mutex';
import type { Attachment } from '@/database/attachments';
import { getErrorCode, LocalError } from '@/services/api-errors';
import { Cancellation } from '@/services/cancellation';
import { uploadProgressed } from '@/store/slices/attachments';
import type { SessionContext } from '../context';
import { observeState } from '../scheduling/state-observers';
import { updateAttachments } from './attachments';

interface RunningUpload {
  mediaKey: Promise<string>;
  cancellation: Cancellation;
}

/** Uploads each attachment once, whether its draft or its outbox entry asks first. */
export class Uploader {
  private readonly runningUploads = new Map<string, RunningUpload>();
  /** Held while a body is written, so that the next body overlaps only the wait for the response. */
  private readonly uplink = new Mutex();
  private consecutiveTimeoutCount = 0;

  constructor(private readonly context: SessionContext) {
    observeState(
      context,
      (state) => state.attachments.byId,
      (attachments) => this.cancelUploads((id) => !(id in attachments)),
    );
    observeState(
      context,
      (state) => state.connection.hasNetwork,
      (hasNetwork) => this.cancelUploads(() => !hasNetwork),
    );
  }

  /** Resolves to the attachment's media key. */
  async uploadAttachment(id: string): Promise<string> {
    const attachment = this.context.getState().attachments.byId[id];
    if (!attachment) throw new LocalError('cancelled', `Attachment ${id} was removed`);
    if (attachment.mediaKey) return attachment.mediaKey;
    let upload = this.runningUploads.get(id);
    if (!upload) {
      const cancellation = new Cancellation();
      const mediaKey = this.transferFile(attachment, cancellation).finally(() =>
        this.runningUploads.delete(id),
      );
      upload = { mediaKey, cancellation };
      this.runningUploads.set(id, upload);
    }
    return upload.mediaKey;
  }

  private cancelUploads(isCancelled: (id: string) => boolean): void {
    for (const [id, { cancellation }] of this.runningUploads)
      if (isCancelled(id)) cancellation.cancel();
  }

  /** Grows with each timeout, so that an upload finishes on a link of any speed. */
  private getDrainTimeout({ sizeBytes }: Attachment): number {
    const drainSec = sizeBytes / this.context.options.minimumUploadBytesPerSec;
    return Math.round(1000 * drainSec * (1 + this.consecutiveTimeoutCount));
  }

  private async transferFile(attachment: Attachment, cancellation: Cancellation): Promise<string> {
    const { api, platform, dispatch } = this.context;
    const { id, storedName, fileName, mimeType } = attachment;
    const releaseUplink = await this.uplink.acquire();
    try {
      if (!(await platform.files.getFileUri(storedName))) {
        throw new LocalError('fileMissing', `The file ${storedName} does not exist`);
      }
      const form = await platform.files.createUploadForm(storedName, { fileName, mimeType });
      const mediaKey = await api.uploadMedia(form, {
        cancellation,
        drainTimeoutMs: this.getDrainTimeout(attachment),
        onProgress(fraction) {
          dispatch(uploadProgressed({ id, fraction }));
          if (fraction >= 1) releaseUplink();
        },
      });
      this.consecutiveTimeoutCount = 0;
      await updateAttachments(this.context, [id], { mediaKey });
      return mediaKey;
    } catch (error) {
      if (getErrorCode(error) === 'timeout') this.consecutiveTimeoutCount++;
      dispatch(uploadProgressed({ id, fraction: 0 }));
      throw error;
    } finally {
      releaseUplink();
    }
  }
}
