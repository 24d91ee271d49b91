import {
  AudioQuality,
  getRecordingPermissionsAsync,
  IOSOutputFormat,
  requestRecordingPermissionsAsync,
  useAudioRecorder,
  type AudioRecorder,
  type RecordingOptions,
} from 'expo-audio';
import { useEffect } from 'react';
import { setAudioMode } from './audio-mode';
import { VoiceRecorder, type Microphone } from './voice-recorder';

export const VOICE_MIME_TYPE = 'audio/mp4';

/** Mono AAC in M4A. The `LOW_QUALITY` preset is AMR on Android, which iOS cannot play. */
const RECORDING_OPTIONS: RecordingOptions = {
  extension: '.m4a',
  numberOfChannels: 1,
  sampleRate: 22_050,
  bitRate: 32_000,
  isMeteringEnabled: true,
  android: { outputFormat: 'mpeg4', audioEncoder: 'aac' },
  ios: { outputFormat: IOSOutputFormat.MPEG4AAC, audioQuality: AudioQuality.MAX },
  web: {},
};

let recorder: AudioRecorder;

/**
 * Creates the native recorder. expo-audio releases it, with an unfinished file, when the calling
 * component unmounts, so that component must outlive the screens.
 */
export function useMicrophone(): void {
  const nativeRecorder = useAudioRecorder(RECORDING_OPTIONS);
  useEffect(() => {
    recorder = nativeRecorder;
  }, [nativeRecorder]);
}

const microphone: Microphone = {
  hasPermission: async () => (await getRecordingPermissionsAsync()).granted,
  requestPermission: async () => (await requestRecordingPermissionsAsync()).granted,
  getStatus: () => recorder.getStatus(),

  async startCapture() {
    try {
      await setAudioMode('recording');
      // Without options, iOS overwrites the previous recording's file.
      await recorder.prepareToRecordAsync(RECORDING_OPTIONS);
      recorder.record();
    } catch (error) {
      // Android refuses to prepare a recorder again until it has been stopped.
      await microphone.stopCapture().catch(() => undefined);
      throw error;
    }
  },

  async stopCapture() {
    try {
      await recorder.stop();
      if (!recorder.uri) throw new Error('The recorder stopped without a file');
      return recorder.uri;
    } finally {
      await setAudioMode('playback');
    }
  },
};

export const voiceRecorder = new VoiceRecorder(microphone);
