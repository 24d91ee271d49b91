import { useCallback, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { PermissionDialog } from '@/components/ui/PermissionDialog';
import { useObservableState } from '@/hooks/useObservableState';
import { useAppSelector } from '@/hooks/useStore';
import { selectVoiceDraft } from '@/store/voice';
import { voiceRecorder } from './microphone';
import { RecordButton } from './RecordButton';
import { RecordingBar } from './RecordingBar';
import { RecordingHint } from './RecordingHint';
import { useVoiceRecording, type SaveFailure } from './useVoiceRecording';
import { VoiceDraftBar } from './VoiceDraftBar';

interface VoiceComposerProps {
  plotId: string;
  /** Replaces the microphone unless it is `null`. */
  sendButton: ReactNode;
  /** The text input. */
  children: ReactNode;
}

function SaveFailureNotice({ message, retrySave, discardAudio }: SaveFailure) {
  const { t } = useTranslation(['voice', 'common']);
  return (
    <Notice tone="error" icon="alert-circle-outline" title={t('saveFailed')} description={message}>
      <View className="flex-row flex-wrap gap-2 pt-1">
        <Button isCompact variant="secondary" label={t('common:retry')} onPress={retrySave} />
        <Button isCompact variant="link" label={t('common:delete')} onPress={discardAudio} />
      </View>
    </Notice>
  );
}

/** The composer's row: the input and the microphone, a running recording, or a kept one. */
export function VoiceComposer({ plotId, sendButton, children }: VoiceComposerProps) {
  const { t } = useTranslation('voice');
  const draft = useAppSelector((state) => selectVoiceDraft(state, plotId));
  const isRecording = useObservableState(voiceRecorder, ({ phase }) => phase !== 'idle');
  const [hint, setHint] = useState<string | null>(null);
  const clearHint = useCallback(() => setHint(null), []);
  const { startRecording, saveFailure, isPermissionDenied, dismissPermissionPrompt } =
    useVoiceRecording(plotId, setHint);

  function renderRow() {
    if (saveFailure) return <SaveFailureNotice {...saveFailure} />;
    if (draft && !isRecording) return <VoiceDraftBar plotId={plotId} draft={draft} />;
    return (
      <View className="flex-row items-end gap-2">
        <View className="flex-1">
          {/* The input stays mounted: a closing keyboard would move the button under the finger. */}
          <View aria-hidden={isRecording} collapsable={false}>
            {children}
          </View>
          {isRecording && <RecordingBar />}
        </View>
        {sendButton && !isRecording ? sendButton : <RecordButton onStart={startRecording} />}
      </View>
    );
  }

  return (
    <View>
      {renderRow()}
      {!!hint && <RecordingHint text={hint} onExpire={clearHint} />}
      <PermissionDialog
        isOpen={isPermissionDenied}
        onClose={dismissPermissionPrompt}
        icon="microphone-off"
        title={t('denied.title')}
        description={t('denied.description')}
      />
    </View>
  );
}
