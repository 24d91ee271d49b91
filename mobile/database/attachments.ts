import type { CropCheck, Media } from '@plotside/contract';
import type { ClientErrorCode } from '@/services/api-errors';
import { defineDocumentTable } from './documents';

/** A photo or voice note of a draft or an outbox entry. Its file is never evicted. */
export interface Attachment extends Pick<Media, 'width' | 'height' | 'waveform'> {
  id: string;
  plotId: string;
  kind: 'photo' | 'voice';
  /** The outbox entry that sends it; `null` in a draft. */
  entryId: string | null;
  /** Its name in the `FileStore`. */
  storedName: string;
  /** The name under which it is uploaded. */
  fileName: string;
  mimeType: string;
  sizeBytes: number;
  durationSec: number | null;
  /** `null` until the upload has finished. */
  mediaKey: string | null;
  /** `null` until the crop check has answered, failed or timed out. */
  cropCheck: CropCheck | null;
  /** Why the server refused a draft's file. */
  failureCode: ClientErrorCode | null;
}

export const attachmentsTable = defineDocumentTable<Attachment>('attachments');
