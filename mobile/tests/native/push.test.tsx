import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { nativePush } from '@/services/native/push';

jest.mock('@/services/native/build-settings', () => ({
  buildSettings: { hasAndroidPushCredentials: true },
}));
jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissNotificationAsync: jest.fn(),
  getDevicePushTokenAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPresentedNotificationsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(async () => ({ granted: false })),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const PLOT_ID = '6f1c2f0e-3b1a-4c55-9d0e-0a1b2c3d4e5f';
const OTHER_PLOT_ID = '00000000-3b1a-4c55-9d0e-0a1b2c3d4e5f';

/** Builds a remote notification as expo-notifications serializes it on the current platform. */
function buildNotification(identifier, plotId) {
  const data = { event: 'newMessage', plotId };
  return Platform.OS === 'ios'
    ? {
        request: {
          identifier,
          content: { data: null },
          trigger: { type: 'push', payload: { aps: {}, ...data } },
        },
      }
    : { request: { identifier, content: { data }, trigger: { type: 'push' } } };
}

test('reports the tap that launched the app, then later taps', () => {
  const listener = jest.fn();
  Notifications.getLastNotificationResponse.mockReturnValue({
    notification: buildNotification('1', PLOT_ID),
  });
  nativePush.subscribeToTaps(listener);
  const [[emitResponse]] = Notifications.addNotificationResponseReceivedListener.mock.calls;
  emitResponse({ notification: buildNotification('2', OTHER_PLOT_ID) });
  emitResponse({ notification: buildNotification('3', 'malformed') });

  expect(listener.mock.calls).toEqual([[PLOT_ID], [OTHER_PLOT_ID]]);
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalledTimes(2);
});

test('returns the token after a denial, and prompts only once', async () => {
  Notifications.getDevicePushTokenAsync.mockResolvedValue({ type: Platform.OS, data: 'token' });
  await nativePush.getDevice('Messages');

  expect(await nativePush.getDevice('Messages')).toEqual({
    pushToken: 'token',
    platform: Platform.OS,
  });
  expect(Notifications.requestPermissionsAsync).toHaveBeenCalledTimes(1);
});

test("dismisses one plot's notifications, including one that Android displayed", async () => {
  const systemIdentifier = `expo-notifications://foreign_notifications?tag=${PLOT_ID}&id=0`;
  Notifications.getPresentedNotificationsAsync.mockResolvedValue([
    buildNotification('1', PLOT_ID),
    buildNotification('2', OTHER_PLOT_ID),
    { request: { identifier: systemIdentifier, content: { data: {} }, trigger: null } },
  ]);
  await nativePush.dismissNotifications(PLOT_ID);

  expect(Notifications.dismissNotificationAsync.mock.calls).toEqual([['1'], [systemIdentifier]]);
});
