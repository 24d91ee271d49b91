import { deviceSchema, pushDataSchema } from '@plotside/contract';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import type { PushClient } from '../platform-services';
import { buildSettings } from './build-settings';

/** Equals `defaultChannel` in `app.config.ts`. */
const CHANNEL_ID = 'messages';

// Without a handler, a notification that arrives in the foreground is dropped.
Notifications.setNotificationHandler({
  handleNotification: () =>
    Promise.resolve({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
});

function getPlotId({
  request: { trigger, content },
}: Notifications.Notification): string | undefined {
  // On iOS, the custom keys of an APNs payload appear only in the trigger.
  const data = trigger && 'payload' in trigger ? trigger.payload : content.data;
  return pushDataSchema.safeParse(data).data?.plotId;
}

/** Limits the prompt to once per launch. The system shows none after a final answer. */
let permissionRequest: Promise<unknown> | undefined;

export const nativePush: PushClient = {
  async getDevice(channelName) {
    if (Platform.OS === 'android') {
      if (!buildSettings.hasAndroidPushCredentials) return null;
      // Android 13 shows the permission prompt only once a channel exists.
      await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
        name: channelName,
        importance: Notifications.AndroidImportance.HIGH,
      });
    }
    await (permissionRequest ??= Notifications.requestPermissionsAsync());
    // The token is registered after a denial too, since that takes it from the phone's last user.
    const token = await Notifications.getDevicePushTokenAsync();
    return deviceSchema.parse({ pushToken: token.data as unknown, platform: token.type });
  },

  subscribeToTaps(listener) {
    const handleResponse = (response: Notifications.NotificationResponse | null) => {
      const plotId = response && getPlotId(response.notification);
      if (!plotId) return;
      Notifications.clearLastNotificationResponse();
      listener(plotId);
    };
    handleResponse(Notifications.getLastNotificationResponse());
    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    return () => subscription.remove();
  },

  async dismissNotifications(plotId) {
    if (!plotId) return Notifications.dismissAllNotificationsAsync();
    for (const notification of await Notifications.getPresentedNotificationsAsync()) {
      const { identifier } = notification.request;
      // One that Android displayed by itself has no data, but its identifier contains its tag.
      if (getPlotId(notification) === plotId || identifier.includes(plotId)) {
        await Notifications.dismissNotificationAsync(identifier);
      }
    }
  },
};
