import { ObservableState } from '@/services/observable-state';
import { setAudioMode } from './audio-mode';
import { startPlayback, type Playback } from './audio-playback';

export interface PlayableNote {
  id: string;
  plotId: string;
  /** Resolves to a local file, after downloading it if necessary. */
  loadUri: () => Promise<string>;
}

interface PlayerState {
  activeNote: PlayableNote | null;
  isLoading: boolean;
  rate: number;
  /** Where each started note resumes, by note id. */
  positionsSec: Readonly<Record<string, number>>;
}

const PLAYBACK_RATES = [1, 1.5, 2];

/** Plays one note at a time. Rows hold no playback state, so they can be recycled freely. */
class VoicePlayer extends ObservableState<PlayerState> {
  private playback: Playback | undefined;

  /** Resolves to whether the note played to its end. */
  async playNote(note: PlayableNote): Promise<boolean> {
    this.pauseNote();
    // A copy, so that its identity distinguishes this call from a later one for the same note.
    const activeNote = { ...note };
    const isActive = () => this.getState().activeNote === activeNote;
    this.updateState({ activeNote, isLoading: true });
    try {
      const [uri] = await Promise.all([note.loadUri(), setAudioMode('playback')]);
      if (!isActive()) return false;
      const { rate, positionsSec } = this.getState();
      this.playback = startPlayback({
        uri,
        rate,
        startSec: positionsSec[note.id] ?? 0,
        onProgress: (positionSec) => this.setPosition(note.id, positionSec),
      });
      this.updateState({ isLoading: false });
      const hasFinished = await this.playback.completion;
      if (hasFinished) this.setPosition(note.id, 0);
      return hasFinished;
    } catch (error) {
      if (isActive()) throw error;
      return false;
    } finally {
      if (isActive()) this.pauseNote();
    }
  }

  pauseNote(): void {
    this.playback?.stop();
    this.updateState({ activeNote: null, isLoading: false });
  }

  /** Sets where the note's next playback starts. */
  setPosition(noteId: string, positionSec: number): void {
    this.updateState({ positionsSec: { ...this.getState().positionsSec, [noteId]: positionSec } });
  }

  cycleRate(): void {
    const rate = PLAYBACK_RATES.find((candidate) => candidate > this.getState().rate) ?? 1;
    this.updateState({ rate });
    this.playback?.setRate(rate);
  }
}

export const voicePlayer = new VoicePlayer({
  activeNote: null,
  isLoading: false,
  rate: 1,
  positionsSec: {},
});
