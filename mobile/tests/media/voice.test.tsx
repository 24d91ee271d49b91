import { act, configure, fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
  audioSystem,
  recorder,
  requestRecordingPermissionsAsync,
  resetAudioSystem,
} from 'expo-audio';
import { AppState } from 'react-native';
import { selectUnsentCount } from '@/store/outbox';
import { selectVoiceDraft } from '@/store/voice';
import { startOfflinePhone } from './offline-phone';

configure({ asyncUtilTimeout: 30_000 });

const TOUCH = { nativeEvent: { pageX: 300, pageY: 600 } };
let phone;

const findButton = (name) => screen.findByRole('button', { name });
const pressButton = async (name) => fireEvent.press(await findButton(name));
const getDraft = () => selectVoiceDraft(phone.device.state, phone.plotId);
/** Leaves out the plot, which is queued too. */
const getUnsentCount = () => selectUnsentCount(phone.device.state) - 1;

function switchApp() {
  for (const [type, listener] of AppState.addEventListener.mock.calls)
    if (type === 'change') listener('background');
}

/** Resolves to the button's props, to go on with the gesture. */
async function holdRecordButton(durationMs) {
  const { props } = await findButton('Record voice note');
  await act(async () => props.onResponderGrant(TOUCH));
  phone.device.files.cacheDirectory.set(recorder.uri, Buffer.from('audio'));
  audioSystem.durationMillis = durationMs;
  return props;
}

function expectMicrophoneReleased() {
  expect(audioSystem).toMatchObject({
    recorderPhase: 'idle',
    mode: { allowsRecording: false, playsInSilentMode: true, shouldRouteThroughEarpiece: false },
  });
}

beforeEach(async () => {
  jest.clearAllMocks();
  resetAudioSystem();
  phone = await startOfflinePhone();
  await act(async () => phone.navigation.navigate('Feed', { plotId: phone.plotId }));
});
afterEach(() => phone.stop());

test('a screen reader records mono AAC at 32 kbit/s with one activation and sends with another', async () => {
  const activation = { nativeEvent: { actionName: 'activate' } };
  fireEvent(await findButton('Record voice note'), 'accessibilityAction', activation);
  await waitFor(() => expect(audioSystem.recorderPhase).toBe('recording'));
  expect(audioSystem.recordingOptions).toMatchObject({
    extension: '.m4a',
    numberOfChannels: 1,
    bitRate: 32_000,
    android: { outputFormat: 'mpeg4', audioEncoder: 'aac' },
    ios: { outputFormat: 'aac ' },
  });
  phone.device.files.cacheDirectory.set(recorder.uri, Buffer.from('audio'));
  audioSystem.durationMillis = 3000;
  fireEvent(await findButton('Send voice note'), 'accessibilityAction', activation);

  await waitFor(() => expect(phone.device.files.cacheDirectory.size).toBe(0));
  expect(getUnsentCount()).toBe(1);
  expectMicrophoneReleased();
});

test.each([
  ['a call', () => (audioSystem.recorderPhase = 'paused')],
  ['a switch of app', switchApp],
  ['a touch that the system takes', (button) => button.onResponderTerminate()],
  ['leaving the feed', () => phone.navigation.goBack()],
])('%s keeps 40 s as a draft and releases the microphone', async (_, interruptRecording) => {
  const button = await holdRecordButton(40_000);
  await act(async () => interruptRecording(button));

  await waitFor(() => expect(getDraft()).toMatchObject({ durationSec: 40 }));
  await act(async () => button.onResponderRelease());
  expectMicrophoneReleased();
  expect(getUnsentCount()).toBe(0);
});

test('cancelling releases the microphone and deletes the file', async () => {
  const button = await holdRecordButton(5000);
  await act(async () => button.onResponderMove({ nativeEvent: { pageX: 100, pageY: 600 } }));

  await waitFor(() => expect(phone.device.files.cacheDirectory.size).toBe(0));
  expectMicrophoneReleased();
  expect([getDraft(), getUnsentCount()]).toEqual([undefined, 0]);
});

test('a microphone that is in use gives a message, and the next recording works', async () => {
  recorder.record.mockImplementationOnce(() => {
    throw new Error('start failed');
  });
  await holdRecordButton(0);
  await screen.findByText('We could not record. End any call and try again.');
  expectMicrophoneReleased();

  const button = await holdRecordButton(2000);
  await act(async () => button.onResponderRelease());
  await waitFor(() => expect(getUnsentCount()).toBe(1));
});

test('releasing during the permission dialog leaves no recording running', async () => {
  let answerDialog;
  audioSystem.isPermissionGranted = false;
  requestRecordingPermissionsAsync.mockReturnValueOnce(
    new Promise((resolve) => (answerDialog = resolve)),
  );
  const button = await holdRecordButton(0);
  await act(async () => button.onResponderRelease());
  await act(async () => answerDialog({ granted: true }));

  await screen.findByText('Hold to record, release to send');
  expect(recorder.prepareToRecordAsync).not.toHaveBeenCalled();
});

test('a full phone keeps the recording until there is room', async () => {
  phone.device.files.capacityBytes = 0;
  const button = await holdRecordButton(5000);
  await act(async () => button.onResponderRelease());
  await screen.findByText('Your phone is full. Free some space and try again.');

  phone.device.files.capacityBytes = Infinity;
  await pressButton('Retry');
  await waitFor(() => expect(getUnsentCount()).toBe(1));
});

test.each([
  ['a call', (player) => player.emitStatus({ playing: false, currentTime: 12, duration: 40 })],
  ['a switch of app', switchApp],
])(
  'a note plays from a local .m4a, and resumes where %s paused it',
  async (_, interruptPlayback) => {
    const button = await holdRecordButton(40_000);
    await act(async () => button.onResponderTerminate());
    await pressButton('Play voice note');
    await waitFor(() => expect(audioSystem.players).toHaveLength(1));
    const [player] = audioSystem.players;
    await act(async () => player.emitStatus({ isLoaded: true }));
    await act(async () => player.emitStatus({ playing: true, currentTime: 12 }));
    expect(player.uri).toMatch(/^file:.*\.m4a$/);
    expect(player.play).toHaveBeenCalled();
    expectMicrophoneReleased();

    await act(async () => interruptPlayback(player));
    expect(player.release).toHaveBeenCalled();
    await pressButton('Play voice note');
    await waitFor(() => expect(audioSystem.players).toHaveLength(2));
    await act(async () => audioSystem.players[1].emitStatus({ isLoaded: true }));
    expect(audioSystem.players[1].seekTo).toHaveBeenCalledWith(12, 0, 0);
  },
);
