// Follows expo-audio's Android and iOS modules, and throws wherever one of them does.

const audioSystem = {};

function resetAudioSystem() {
  Object.assign(audioSystem, {
    isPermissionGranted: true,
    mode: {},
    /** One of idle, prepared, recording and paused. */
    recorderPhase: 'idle',
    durationMillis: 0,
    recordingOptions: undefined,
    players: [],
  });
}
resetAudioSystem();

const recorder = {
  uri: 'file:///cache/recording.m4a',
  prepareToRecordAsync: jest.fn(async (options) => {
    if (audioSystem.recorderPhase !== 'idle') throw new Error('The recorder is already prepared');
    Object.assign(audioSystem, { recorderPhase: 'prepared', recordingOptions: options });
  }),
  record: jest.fn(() => {
    if (!audioSystem.mode.allowsRecording) throw new Error('allowsRecording is false');
    audioSystem.recorderPhase = 'recording';
  }),
  stop: jest.fn(async () => {
    Object.assign(audioSystem, { recorderPhase: 'idle', durationMillis: 0 });
  }),
  getStatus: () => ({
    isRecording: audioSystem.recorderPhase === 'recording',
    durationMillis: audioSystem.durationMillis,
    metering: -20,
  }),
};

function createAudioPlayer({ uri }) {
  let listener;
  const player = {
    uri,
    play: jest.fn(),
    pause: jest.fn(),
    remove: jest.fn(),
    release: jest.fn(),
    seekTo: jest.fn(async () => undefined),
    setPlaybackRate: jest.fn(),
    addListener(_eventName, newListener) {
      listener = newListener;
      return { remove: () => (listener = undefined) };
    },
    emitStatus: (status) => listener?.(status),
  };
  audioSystem.players.push(player);
  return player;
}

const getPermission = async () => ({ granted: audioSystem.isPermissionGranted });

module.exports = {
  AudioQuality: { MAX: 127 },
  IOSOutputFormat: { MPEG4AAC: 'aac ' },
  audioSystem,
  recorder,
  resetAudioSystem,
  createAudioPlayer,
  useAudioRecorder: () => recorder,
  getRecordingPermissionsAsync: getPermission,
  requestRecordingPermissionsAsync: jest.fn(getPermission),
  async setAudioModeAsync(mode) {
    if (mode.allowsRecording && !mode.playsInSilentMode) {
      throw new Error('allowsRecording requires playsInSilentMode');
    }
    audioSystem.mode = mode;
  },
};
