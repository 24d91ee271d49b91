import { useTranslation } from 'react-i18next';
import { useToast } from '@/components/ui/Toast';
import { useObservableState } from '@/hooks/useObservableState';
import { useAppStore } from '@/hooks/useStore';
import { selectIsOffline } from '@/store/connection';
import { voiceRecorder } from './microphone';
import { voicePlayer } from './voice-player';

export type PlaybackStatus = 'paused' | 'loading' | 'playing';

/** One note's view of the shared player. `playNote` starts that note. */
export function useNotePlayback(noteId: string, playNote: () => Promise<unknown>) {
  const { t } = useTranslation('voice');
  const store = useAppStore();
  const showToast = useToast();
  const positionSec = useObservableState(voicePlayer, (state) => state.positionsSec[noteId] ?? 0);
  const status = useObservableState(voicePlayer, ({ activeNote, isLoading }): PlaybackStatus => {
    if (activeNote?.id !== noteId) return 'paused';
    return isLoading ? 'loading' : 'playing';
  });

  function startNote(): void {
    // Leaving the recording mode would end the recording on iOS.
    if (voiceRecorder.getState().phase !== 'idle') return showToast(t('finishRecordingFirst'));
    playNote().catch(() =>
      showToast(t(selectIsOffline(store.getState()) ? 'playOffline' : 'playFailed')),
    );
  }

  return {
    status,
    positionSec,
    togglePlayback: () => (status === 'paused' ? startNote() : voicePlayer.pauseNote()),
    seekTo: (newPositionSec: number) => {
      voicePlayer.setPosition(noteId, newPositionSec);
      if (status === 'playing') startNote();
    },
  };
}
