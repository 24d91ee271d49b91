import type { Device } from '@plotside/contract';
import type { Logger } from 'pino';
import { z } from 'zod';
import type { PushGateway, PushNotification } from '../dependencies';
import { GATEWAY_TIMEOUT_MS, requestGateway } from './gateway-request';

export interface GorushOptions {
  /** The push endpoint, usually ending in /api/push. */
  url: string;
  token?: string;
  iosBundleId: string;
}

const platformIds = { ios: 1, android: 2 };
const APNS_COLLAPSE_ID_LENGTH = 64;

/** gorush passes on only the text of an APNs or FCM error. */
const INVALID_TOKEN_PATTERN =
  /unregistered|NotRegistered|BadDeviceToken|ExpiredToken|entity was not found|not a valid FCM registration token/i;
/** The token is from another build of the app, or the gateway has another app's credentials. */
const APP_MISMATCH_PATTERN = /SenderId mismatch|DeviceTokenNotForTopic/i;

// gorush answers 200 even when delivery fails; with `core.sync`, `logs` lists the failures.
const responseSchema = z.object({
  counts: z.number(),
  logs: z.array(z.object({ notif_id: z.string().optional(), type: z.string(), error: z.string() })),
});

function toGorushNotification(
  { title, body, event, plotId, collapseKey }: PushNotification,
  { pushToken, platform }: Device,
  iosBundleId: string,
) {
  return {
    tokens: [pushToken],
    platform: platformIds[platform],
    title,
    message: body,
    priority: 'high',
    sound: 'default',
    data: { event, plotId },
    // On Android, `topic` would broadcast the notification to an FCM topic.
    ...(platform === 'ios'
      ? {
          topic: iosBundleId,
          push_type: 'alert',
          collapse_id: collapseKey.slice(0, APNS_COLLAPSE_ID_LENGTH),
          'thread-id': plotId,
        }
      : { android: { priority: 'high', notification: { tag: collapseKey } } }),
  };
}

export function createGorushGateway(
  { url, token, iosBundleId }: GorushOptions,
  logger: Pick<Logger, 'warn'>,
  timeoutMs = GATEWAY_TIMEOUT_MS,
): PushGateway {
  const headers = {
    'content-type': 'application/json',
    ...(token && { authorization: `Bearer ${token}` }),
  };
  return {
    async sendNotification(notification) {
      const { devices } = notification;
      if (devices.length === 0) return { invalidTokens: [] };
      // gorush masks the token in a failure, so the device's index identifies it.
      const notifications = devices.map((device, index) => ({
        notif_id: String(index),
        ...toGorushNotification(notification, device, iosBundleId),
      }));
      const body = JSON.stringify({ notifications });
      const response = await requestGateway('push', url, timeoutMs, {
        method: 'POST',
        headers,
        body,
      });
      const { counts, logs } = responseSchema.parse(JSON.parse(response));
      if (counts < devices.length) logger.warn('gorush dropped a push for a disabled platform');

      const failures = logs.filter(({ type }) => type === 'failed-push');
      const invalidFailures = failures.filter(({ error }) => INVALID_TOKEN_PATTERN.test(error));
      // A retry alerts every device again, so a mismatch is retried only if none was reached.
      const isAnyDelivered = counts > failures.length;
      const retryable = failures
        .filter((failure) => !invalidFailures.includes(failure))
        .find(({ error }) => !(isAnyDelivered && APP_MISMATCH_PATTERN.test(error)));
      if (retryable) {
        // A network error quotes the APNs URL, which ends in the device token.
        const reason = devices.reduce(
          (text, { pushToken }) => text.replaceAll(pushToken, '[token]'),
          retryable.error,
        );
        throw new Error(`The push gateway could not deliver: ${reason}`);
      }
      const invalidTokens = invalidFailures.flatMap(
        (failure) => devices[Number(failure.notif_id)]?.pushToken ?? [],
      );
      return { invalidTokens };
    },
  };
}
