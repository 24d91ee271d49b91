import { ApiError, limits, waveformSchema } from '@plotside/contract';
import { createSelector } from '@reduxjs/toolkit';
import type { ReplyTarget } from '@/database/drafts';
import {
  createStoredName,
  importAttachment,
  storeAttachments,
  type AttachmentFields,
} from '@/sync/media/attachments';
import { writeWithStorageRecovery } from '@/sync/cache/storage-recovery';
import { addDraftReplyTarget, enqueueMessage, type OutgoingMessage } from '@/sync/outbox/messages';
import { selectDraftAttachments } from './media';
import type { RootState } from './root-reducer';
import { createSessionThunk } from './thunk';

export interface Recording {
  plotId: string;
  /** The recorder's file. It is copied, so the caller may delete it afterwards. */
  uri: string;
  mimeType: string;
  durationSec: number;
  /** At most `limits.waveformSamples` values from 0 to 1. */
  waveform: number[];
}

export interface VoiceDraft extends Pick<Recording, 'durationSec' | 'waveform'> {
  id: string;
  uri: string | undefined;
}

function toAttachmentFields({
  plotId,
  mimeType,
  durationSec,
  waveform,
}: Recording): AttachmentFields {
  if (!(durationSec >= limits.voiceMinimumSec)) {
    throw new ApiError(
      'invalidRequest',
      `durationSec ${durationSec} is below ${limits.voiceMinimumSec}`,
    );
  }
  return {
    plotId,
    kind: 'voice',
    fileName: createStoredName('voice', 'voice'),
    mimeType,
    durationSec: Math.min(durationSec, limits.voiceMaximumSec + limits.voiceOverrunSec),
    waveform: waveformSchema.parse(waveform.map((level) => Number(level.toFixed(2)))),
  };
}

const selectVoiceAttachment = (state: RootState, plotId: string) =>
  selectDraftAttachments(state, plotId, 'voice')[0];

/** The plot's kept recording; the oldest if there are several. */
export const selectVoiceDraft = createSelector(
  [
    selectVoiceAttachment,
    (state: RootState, plotId: string) =>
      state.media.full[selectVoiceAttachment(state, plotId)?.id ?? ''],
  ],
  (note, uri): VoiceDraft | undefined =>
    note && { id: note.id, uri, durationSec: note.durationSec ?? 0, waveform: note.waveform ?? [] },
);

/** Queues a recording. Omitted reply ids come from the plot's draft. */
export const sendVoiceNote = createSessionThunk(
  'voice/send',
  async (recording: Recording & Partial<ReplyTarget>, context) => {
    const message = addDraftReplyTarget(context, recording);
    await importAttachment(context, recording.uri, toAttachmentFields(recording), (sql, note) =>
      enqueueMessage(context, sql, message, [note]),
    );
  },
);

/** Keeps an interrupted recording until the user sends or removes it. */
export const saveVoiceDraft = createSessionThunk(
  'voice/saveDraft',
  async (recording: Recording, context) => {
    await importAttachment(context, recording.uri, toAttachmentFields(recording), (sql, note) =>
      storeAttachments(context, sql, [note]),
    );
  },
);

/** Queues the recording that `selectVoiceDraft` returns. */
export const sendVoiceDraft = createSessionThunk(
  'voice/sendDraft',
  (request: OutgoingMessage, context) => {
    const message = addDraftReplyTarget(context, request);
    return writeWithStorageRecovery(context, async (sql) => {
      const note = selectVoiceAttachment(context.getState(), request.plotId);
      if (note) await enqueueMessage(context, sql, message, [note]);
    });
  },
);
