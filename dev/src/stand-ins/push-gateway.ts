import type { PushGateway, PushNotification } from '@plotside/server/dependencies';

export interface RecordingPushGateway extends PushGateway {
  notifications: PushNotification[];
}

/** Keeps notifications in memory and passes one line per notification to `writeLine`. */
export function createRecordingPushGateway(
  writeLine?: (line: string) => void,
): RecordingPushGateway {
  const notifications: PushNotification[] = [];
  return {
    notifications,
    sendNotification(notification) {
      const { event, userId, plotId } = notification;
      notifications.push(notification);
      writeLine?.(`[push] event=${event} userId=${userId} plotId=${plotId}`);
      return Promise.resolve({ invalidTokens: [] });
    },
  };
}
