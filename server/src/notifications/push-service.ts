import type { Device } from '@plotside/contract';
import type { Actor } from '../auth/sessions';
import type { ServerContext } from '../context';
import {
  describeMessages,
  describePlotClosed,
  describeWithdrawal,
  type PushContent,
} from './content';
import {
  deleteDevices,
  listDevices,
  listPendingMessages,
  lockNotificationCursor,
  unlockNotificationCursor,
  upsertDevice,
  type PendingMessages,
  type Recipient,
} from './repository';

/** A burst ends after this long without a message. */
export const BURST_GAP_SEC = 2.5;
const MAXIMUM_BURST_SEC = 30;

function isBurstInProgress(pendingMessages: readonly PendingMessages[]): boolean {
  return (
    pendingMessages.some(({ newestAgeSec }) => newestAgeSec < BURST_GAP_SEC) &&
    pendingMessages.every(({ oldestAgeSec }) => oldestAgeSec < MAXIMUM_BURST_SEC)
  );
}

/** Decides what each user is told. A method rejects when the gateway call should be retried. */
export class PushService {
  constructor(private readonly context: Pick<ServerContext, 'database' | 'pushGateway'>) {}

  register(actor: Actor, device: Device): Promise<void> {
    return upsertDevice(this.context.database, actor, device);
  }

  async notifyPlotClosed(recipient: Recipient): Promise<void> {
    if (recipient.notifyPlotClosed) await this.sendPush(recipient, describePlotClosed(recipient));
  }

  /** Ignores the toggles, and is keyed by its recommendation so that no other push replaces it. */
  notifyWithdrawal(
    recipient: Recipient,
    recommendationId: string,
    isCorrection: boolean,
  ): Promise<void> {
    const collapseKey = `${recipient.plotId}:${recommendationId}`;
    return this.sendPush(recipient, describeWithdrawal(recipient, isCorrection), collapseKey);
  }

  /** Sends one push for all that is unread and not yet notified. On `postponed`, call again later. */
  async notifyNewMessage(recipient: Recipient): Promise<'completed' | 'postponed'> {
    const { database } = this.context;
    const pendingMessages = await listPendingMessages(database, recipient);
    if (pendingMessages.length === 0) return 'completed';
    if (isBurstInProgress(pendingMessages)) return 'postponed';
    const firstSequence = Math.min(...pendingMessages.map((group) => group.firstSequence));
    const lastSequence = Math.max(...pendingMessages.map((group) => group.lastSequence));
    if (!(await lockNotificationCursor(database, recipient, firstSequence))) return 'postponed';

    const content = describeMessages(recipient, pendingMessages);
    try {
      if (content) await this.sendPush(recipient, content);
    } catch (error) {
      await unlockNotificationCursor(database, recipient);
      throw error;
    }
    await unlockNotificationCursor(database, recipient, lastSequence);
    return 'completed';
  }

  private async sendPush(
    { userId, plotId, plotName }: Recipient,
    content: PushContent,
    collapseKey = plotId,
  ): Promise<void> {
    const { database, pushGateway } = this.context;
    const { invalidTokens } = await pushGateway.sendNotification({
      ...content,
      userId,
      plotId,
      title: plotName,
      collapseKey,
      devices: await listDevices(database, userId),
    });
    await deleteDevices(database, invalidTokens);
  }
}
