import { limits } from '@plotside/contract';
import { ObservableState } from '@/services/observable-state';
import { resampleLevels, toLevel } from './audio-levels';

export interface Microphone {
  hasPermission(): Promise<boolean>;
  requestPermission(): Promise<boolean>;
  startCapture(): Promise<void>;
  getStatus(): { isRecording: boolean; durationMillis: number; metering?: number };
  /** Releases the microphone and resolves to the file's URI. */
  stopCapture(): Promise<string>;
}

/** `limit` and `keep` both turn the recording into a draft. */
export type StopReason = 'send' | 'keep' | 'limit' | 'cancel';

export interface RecordedAudio {
  uri: string;
  durationSec: number;
  waveform: number[];
}

export type RecordingOutcome =
  | { type: Exclude<StopReason, 'cancel'>; audio: RecordedAudio }
  | { type: 'cancel' | 'tooShort'; audio?: RecordedAudio }
  | { type: 'permissionDenied' | 'permissionGranted'; audio?: undefined };

interface RecorderState {
  phase: 'idle' | 'starting' | 'recording' | 'stopping';
  /** Whether the recording continues without a finger on the button. */
  isLocked: boolean;
  durationSec: number;
  levels: readonly number[];
}

const IDLE_STATE: RecorderState = { phase: 'idle', isLocked: false, durationSec: 0, levels: [] };
const SAMPLING_INTERVAL_MS = 100;

/** Runs one recording at a time: idle, starting, recording, stopping, and idle again. */
export class VoiceRecorder extends ObservableState<RecorderState> {
  private stopReason: StopReason | undefined;
  private onStop: ((reason: StopReason) => void) | undefined;

  constructor(private readonly microphone: Microphone) {
    super(IDLE_STATE);
  }

  /** Resolves once the recording has ended and the microphone is released. */
  async recordNote(isLocked: boolean): Promise<RecordingOutcome> {
    if (this.getState().phase !== 'idle') return { type: 'cancel' };
    this.stopReason = undefined;
    this.updateState({ phase: 'starting', isLocked });
    try {
      if (await this.microphone.hasPermission()) return await this.captureAudio();
      // Answering the system's dialog takes the finger off the button, so nothing is recorded.
      const isGranted = await this.microphone.requestPermission();
      return { type: isGranted ? 'permissionGranted' : 'permissionDenied' };
    } finally {
      this.updateState(IDLE_STATE);
    }
  }

  lockRecording(): void {
    if (this.getState().phase !== 'idle' && !this.stopReason) this.updateState({ isLocked: true });
  }

  /** May be called in any phase. The first reason given for a recording applies. */
  stopRecording(reason: StopReason): void {
    if (this.stopReason) return;
    this.stopReason = reason;
    if (this.getState().phase === 'recording') this.onStop?.(reason);
  }

  private async captureAudio(): Promise<RecordingOutcome> {
    if (this.stopReason) return { type: this.stopReason === 'send' ? 'tooShort' : 'cancel' };
    await this.microphone.startCapture();
    const reason = this.stopReason ?? (await this.sampleUntilStopped());
    this.updateState({ phase: 'stopping' });
    const { durationSec, levels } = this.getState();
    const audio = {
      uri: await this.microphone.stopCapture(),
      durationSec,
      waveform: resampleLevels(levels, limits.waveformSamples),
    };
    const isTooShort = reason !== 'cancel' && durationSec < limits.voiceMinimumSec;
    return { type: isTooShort ? 'tooShort' : reason, audio };
  }

  private sampleUntilStopped(): Promise<StopReason> {
    return new Promise((resolve) => {
      const timer = setInterval(() => this.sampleStatus(), SAMPLING_INTERVAL_MS);
      this.onStop = (reason) => {
        clearInterval(timer);
        resolve(reason);
        this.sampleStatus();
      };
      this.updateState({ phase: 'recording' });
    });
  }

  private sampleStatus(): void {
    const { isRecording, durationMillis, metering } = this.microphone.getStatus();
    const state = this.getState();
    // A recorder that the system has stopped reports a duration of 0.
    const durationSec = Math.max(state.durationSec, durationMillis / 1000);
    this.updateState({ durationSec, levels: [...state.levels, toLevel(metering)] });
    // iOS pauses the recorder for a call, and emits no event.
    if (!isRecording) this.stopRecording('keep');
    else if (durationSec >= limits.voiceMaximumSec) this.stopRecording('limit');
  }
}
