import { NavigationContainerRefContext } from '@react-navigation/native';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { use, useEffect } from 'react';
import { AppState } from 'react-native';
import { useObservableState } from '@/hooks/useObservableState';
import { useMicrophone, voiceRecorder } from './microphone';
import { voicePlayer } from './voice-player';

const KEEP_AWAKE_TAG = 'voice';
/** A note goes on playing while its listener looks at the plot's photos. */
const PLAYBACK_ROUTE_NAMES = ['Feed', 'PhotoViewer'];

function interruptAudio(): void {
  voiceRecorder.stopRecording('keep');
  voicePlayer.pauseNote();
}

/** The screen's timeout would send the app to the background, which interrupts audio. */
function useWakeLock(): void {
  const isRecording = useObservableState(voiceRecorder, ({ phase }) => phase === 'recording');
  const isPlaying = useObservableState(voicePlayer, ({ activeNote }) => activeNote !== null);
  const isAudioActive = isRecording || isPlaying;
  useEffect(() => {
    if (!isAudioActive) return;
    // Both calls reject without a visible window, which needs no wake lock.
    activateKeepAwakeAsync(KEEP_AWAKE_TAG).catch(() => undefined);
    return () => void deactivateKeepAwake(KEEP_AWAKE_TAG).catch(() => undefined);
  }, [isAudioActive]);
}

/** Owns the microphone, and ends audio when the user leaves the feed, the app or the account. */
export function useVoiceSession(): void {
  const navigation = use(NavigationContainerRefContext);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState !== 'active') interruptAudio();
    });
    return () => {
      subscription.remove();
      interruptAudio();
    };
  }, []);

  useEffect(
    () =>
      navigation?.addListener('state', () => {
        const { name = '', params = {} } = navigation.getCurrentRoute() ?? {};
        const { activeNote } = voicePlayer.getState();
        const isSamePlot = 'plotId' in params && params.plotId === activeNote?.plotId;
        if (!isSamePlot || !PLAYBACK_ROUTE_NAMES.includes(name)) voicePlayer.pauseNote();
      }),
    [navigation],
  );

  useMicrophone();
  useWakeLock();
}
