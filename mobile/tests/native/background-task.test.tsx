import { setImmediate as yieldToEventLoop } from 'node:timers/promises';

const mockSystem = { isRegistered: true, events: [] };
const mockClient = { flushOutbox: jest.fn(), setOnline: jest.fn(), setForeground: jest.fn() };

/** Like expo-background-task, reads the registration and changes it in a later native call. */
async function mockSetRegistered(isRegistered) {
  if (mockSystem.isRegistered === isRegistered) return;
  await yieldToEventLoop();
  mockSystem.isRegistered = isRegistered;
  mockSystem.events.push(isRegistered ? 'registered' : 'unregistered');
}

jest.mock('expo', () => ({ registerRootComponent: jest.fn() }));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 'success' },
  registerTaskAsync: () => mockSetRegistered(true),
  unregisterTaskAsync: () => mockSetRegistered(false),
}));
jest.mock('expo-crypto', () => ({}));
jest.mock('expo-localization', () => ({}));
jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn(async () => ({})) }));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('@/app/App', () => ({}));
jest.mock('@/services/native', () => ({}));
jest.mock('@/services/native/build-settings', () => ({ buildSettings: {} }));
jest.mock('@/store/create-client', () => ({ createClient: jest.fn(async () => mockClient) }));

let runTask;
let setScheduled;

// The system loads the bundle for the task, and mounts no component.
beforeEach(() => {
  jest.resetModules();
  mockClient.flushOutbox.mockReset();
  Object.assign(mockSystem, { isRegistered: true, events: [] });
  jest.requireActual('@/index');
  runTask = jest.requireMock('expo-task-manager').defineTask.mock.lastCall[1];
  ({ setScheduled } = jest.requireActual('@/services/native/background-task').nativeBackgroundTask);
});

test('every run flushes the outbox of one shared client', async () => {
  expect([await runTask(), await runTask()]).toEqual(['success', 'success']);
  expect(mockClient.flushOutbox).toHaveBeenCalledTimes(2);
  expect(jest.requireMock('@/store/create-client').createClient).toHaveBeenCalledTimes(1);
});

test('a run that empties the outbox finishes before it is unregistered', async () => {
  let unregistration;
  mockClient.flushOutbox.mockImplementation(async () => {
    unregistration = setScheduled(false);
    await yieldToEventLoop();
  });
  mockSystem.events.push(await runTask());
  await unregistration;
  expect(mockSystem.events).toEqual(['success', 'unregistered']);
});

test('a message that is queued as the outbox empties leaves the task registered', async () => {
  await Promise.all([setScheduled(false), setScheduled(true)]);
  expect(mockSystem.isRegistered).toBe(true);
});

test('a failed start is retried on the same database handle', async () => {
  const { createClient } = jest.requireMock('@/store/create-client');
  createClient.mockRejectedValueOnce(new Error('The keychain is locked'));
  await expect(runTask()).rejects.toThrow('The keychain is locked');
  expect(await runTask()).toBe('success');
  expect(jest.requireMock('expo-sqlite').openDatabaseAsync).toHaveBeenCalledTimes(1);
});

test("NetInfo's probe is off before the first listener could start it", async () => {
  const { configure, addEventListener } = jest.requireMock('@react-native-community/netinfo');
  await runTask();
  expect(configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
  expect(configure.mock.invocationCallOrder[0]).toBeLessThan(
    addEventListener.mock.invocationCallOrder[0],
  );
});
