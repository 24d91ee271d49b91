import { limits, waveformSchema } from '@plotside/contract';
import fc from 'fast-check';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { resampleLevels, toLevel } from '@/components/voice/audio-levels';
import { VoiceRecorder } from '@/components/voice/voice-recorder';

const NATIVE_CALL_MS = 50;
const advanceTime = (durationMs) => vi.advanceTimersByTimeAsync(durationMs);
const resolveLater = (value) =>
  new Promise((resolve) => setTimeout(resolve, NATIVE_CALL_MS, value));

function createRecorder() {
  let startTime = 0;
  const microphone = {
    isCapturing: false,
    hasPermission: () => resolveLater(true),
    requestPermission: () => resolveLater(true),
    getStatus: () => ({ isRecording: true, durationMillis: Date.now() - startTime, metering: -20 }),
    startCapture: vi.fn(async () => {
      expect(microphone.isCapturing).toBe(false);
      microphone.isCapturing = await resolveLater(true);
      startTime = Date.now();
    }),
    async stopCapture() {
      expect(microphone.isCapturing).toBe(true);
      microphone.isCapturing = await resolveLater(false);
      return 'file:///cache/note.m4a';
    },
  };
  return { microphone, recorder: new VoiceRecorder(microphone) };
}

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

test.each([
  [999, 'send', 'tooShort'],
  [1000, 'send', 'send'],
  [500, 'keep', 'tooShort'],
  [3000, 'keep', 'keep'],
  [3000, 'cancel', 'cancel'],
])('%i ms stopped with %s ends as %s', async (durationMs, reason, type) => {
  const { recorder } = createRecorder();
  const outcome = recorder.recordNote(false);
  await advanceTime(2 * NATIVE_CALL_MS + durationMs);
  recorder.stopRecording(reason);
  await advanceTime(NATIVE_CALL_MS);
  expect(await outcome).toMatchObject({ type, audio: { durationSec: durationMs / 1000 } });
});

test('a recording stops by itself at the limit, and the later release does not send it', async () => {
  const { recorder, microphone } = createRecorder();
  const outcome = recorder.recordNote(false);
  await advanceTime(130_000);
  expect(microphone.isCapturing).toBe(false);
  recorder.stopRecording('send');
  expect(await outcome).toMatchObject({
    type: 'limit',
    audio: { durationSec: limits.voiceMaximumSec },
  });
});

test('a recorder that the system has stopped keeps its last known duration', async () => {
  const { recorder, microphone } = createRecorder();
  const outcome = recorder.recordNote(true);
  await advanceTime(2 * NATIVE_CALL_MS + 40_000);
  microphone.getStatus = () => ({ isRecording: false, durationMillis: 0 });
  await advanceTime(1000);
  expect(await outcome).toMatchObject({ type: 'keep', audio: { durationSec: 40 } });
});

test('no sequence of presses, locks and releases leaves the microphone open', async () => {
  const actions = fc.constantFrom('start', 'start', 'lock', 'send', 'keep', 'cancel');
  const steps = fc.array(fc.tuple(actions, fc.constantFrom(0, 20, 60, 110, 1500)), {
    maxLength: 20,
  });
  await fc.assert(
    fc.asyncProperty(steps, async (sequence) => {
      const { recorder, microphone } = createRecorder();
      const outcomes = [];
      for (const [action, delayMs] of [...sequence, ['send', 1000]]) {
        if (action === 'start') outcomes.push(recorder.recordNote(false));
        else if (action === 'lock') recorder.lockRecording();
        else recorder.stopRecording(action);
        await advanceTime(delayMs);
      }
      await Promise.all(outcomes);
      expect(microphone.isCapturing).toBe(false);
      expect(recorder.getState()).toMatchObject({ phase: 'idle', isLocked: false });
      expect(vi.getTimerCount()).toBe(0);
    }),
    { seed: 1, numRuns: 100 },
  );
});

test('a waveform keeps the position of a pause, relative to the loudest part', () => {
  expect(resampleLevels([0.5, 0.5, 0, 0, 0.25, 0.25], 3)).toEqual([1, 0, 0.5]);
  expect(resampleLevels([0, 0.5], 4)).toEqual([0, 0, 1, 1]);
  expect(resampleLevels([], 2)).toEqual([0, 0]);
});

test('any metering gives a waveform that the server accepts', () => {
  fc.assert(
    fc.property(fc.array(fc.double({ noNaN: true }), { size: 'large' }), (meterings) => {
      const waveform = resampleLevels(meterings.map(toLevel), limits.waveformSamples);
      expect(waveformSchema.parse(waveform)).toHaveLength(limits.waveformSamples);
    }),
    { seed: 1 },
  );
});
