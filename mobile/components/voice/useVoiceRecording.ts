import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useToast } from '@/components/ui/Toast';
import { usePlatform } from '@/hooks/usePlatform';
import { useAppDispatch } from '@/hooks/useStore';
import { translateError } from '@/i18n/errors';
import { saveVoiceDraft, sendVoiceNote } from '@/store/voice';
import { VOICE_MIME_TYPE, voiceRecorder } from './microphone';
import { voicePlayer } from './voice-player';
import type { RecordedAudio, RecordingOutcome } from './voice-recorder';

/** A recording that could not be stored. Its file stays in the cache directory meanwhile. */
export interface SaveFailure {
  message: string;
  retrySave: () => Promise<void>;
  discardAudio: () => void;
}

/** Records notes for a plot, and acts on how each recording ends. */
export function useVoiceRecording(plotId: string, showHint: (hint: string | null) => void) {
  const { t } = useTranslation('voice');
  const dispatch = useAppDispatch();
  const platform = usePlatform();
  const showToast = useToast();
  const [isPermissionDenied, setIsPermissionDenied] = useState(false);
  const [saveFailure, setSaveFailure] = useState<SaveFailure>();

  useFocusEffect(useCallback(() => () => voiceRecorder.stopRecording('keep'), []));

  function discardAudio({ uri }: RecordedAudio): void {
    setSaveFailure(undefined);
    platform.deleteTemporaryFile(uri);
  }

  async function saveAudio(audio: RecordedAudio, shouldSend: boolean): Promise<void> {
    const recording = { ...audio, plotId, mimeType: VOICE_MIME_TYPE };
    setSaveFailure(undefined);
    try {
      if (shouldSend) await dispatch(sendVoiceNote(recording)).unwrap();
      else await dispatch(saveVoiceDraft(recording)).unwrap();
    } catch (error) {
      return setSaveFailure({
        message: translateError(error),
        retrySave: () => saveAudio(audio, shouldSend),
        discardAudio: () => discardAudio(audio),
      });
    }
    discardAudio(audio);
  }

  async function handleOutcome({ type, audio }: RecordingOutcome): Promise<void> {
    if (type === 'permissionDenied') setIsPermissionDenied(true);
    if (type === 'tooShort' || type === 'permissionGranted') showHint(t('holdHint'));
    if (type === 'limit') showHint(t('limitReached'));
    if (type === 'send' || type === 'keep' || type === 'limit')
      await saveAudio(audio, type === 'send');
    else if (audio) discardAudio(audio);
  }

  function startRecording(isLocked: boolean): void {
    showHint(null);
    voicePlayer.pauseNote();
    voiceRecorder.recordNote(isLocked).then(handleOutcome, () => showToast(t('recordFailed')));
  }

  return {
    startRecording,
    saveFailure,
    isPermissionDenied,
    dismissPermissionPrompt: () => setIsPermissionDenied(false),
  };
}
