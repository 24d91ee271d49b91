import { createAudioPlayer } from 'expo-audio';

interface PlaybackOptions {
  uri: string;
  startSec: number;
  rate: number;
  onProgress: (positionSec: number) => void;
}

export interface Playback {
  /** Resolves to whether the file played to its end, once the native player is released. */
  completion: Promise<boolean>;
  setRate: (rate: number) => void;
  stop: () => void;
}

const STATUS_INTERVAL_MS = 100;

/**
 * Plays a local file on a native player of its own. A pause by the system (a call, unplugged
 * headphones) ends the playback, because expo-audio would otherwise resume it unasked.
 */
export function startPlayback({ uri, startSec, rate, onProgress }: PlaybackOptions): Playback {
  const player = createAudioPlayer(
    { uri },
    // iOS otherwise deactivates the audio session 100 ms after a pause, under a new recording.
    { updateInterval: STATUS_INTERVAL_MS, keepAudioSessionActive: true },
  );
  let phase: 'loading' | 'seeking' | 'playing' | 'released' = 'loading';
  let stop!: () => void;

  const setRate = (newRate: number) => {
    if (phase !== 'released') player.setPlaybackRate(newRate, 'high');
  };
  const seekAndPlay = async () => {
    phase = 'seeking';
    // iOS's default tolerances are unlimited.
    if (startSec > 0) await player.seekTo(startSec, 0, 0);
    if (phase === 'seeking') player.play();
  };

  const completion = new Promise<boolean>((resolve, reject) => {
    const releasePlayer = (result: boolean | Error) => {
      if (phase === 'released') return;
      phase = 'released';
      subscription.remove();
      player.pause();
      player.remove();
      player.release();
      if (result instanceof Error) reject(result);
      else resolve(result);
    };
    stop = () => releasePlayer(false);

    const subscription = player.addListener('playbackStatusUpdate', (status) => {
      if (status.error) releasePlayer(new Error(status.error));
      else if (status.didJustFinish) releasePlayer(true);
      else if (phase === 'loading' && status.isLoaded) seekAndPlay().catch(releasePlayer);
      else if (status.playing && status.currentTime > startSec) {
        phase = 'playing';
        onProgress(status.currentTime);
      } else if (phase === 'playing' && !status.playing && !status.isBuffering) {
        // The status that reports the stop may precede the one with `didJustFinish`.
        const remainingMs = (status.duration - status.currentTime) * 1000;
        releasePlayer(status.duration > 0 && remainingMs < STATUS_INTERVAL_MS);
      }
    });
  });

  setRate(rate);
  return { completion, setRate, stop };
}
