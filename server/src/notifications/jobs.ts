import { enqueueJob, type Job } from '../database/job-queue';
import { BURST_GAP_SEC, PushService } from './push-service';
import { findFarmerRecipient, getWithdrawal, listRecipients } from './repository';

// The database function `append_message` enqueues these jobs by name.

export const notifyUnreadJob: Job<{ plotId: string }> = {
  name: 'notify-unread',
  async run(context, { plotId }) {
    const pushService = new PushService(context);
    const recipients = await listRecipients(context.database, plotId);
    const results = await Promise.allSettled(
      recipients.map((recipient) => pushService.notifyNewMessage(recipient)),
    );
    const outcomes = results.map((result) => {
      if (result.status === 'rejected') throw result.reason;
      return result.value;
    });
    if (!outcomes.includes('postponed')) return;
    const options = { delaySec: BURST_GAP_SEC, key: `${notifyUnreadJob.name}:${plotId}` };
    await enqueueJob(context.database, notifyUnreadJob, { plotId }, options);
  },
};

const notifyPlotClosedJob: Job<{ plotId: string }> = {
  name: 'notify-plot-closed',
  async run(context, { plotId }, attempt = 1) {
    const farmer = await findFarmerRecipient(context.database, plotId);
    // A retry can come hours later, when the plot is open again.
    if (!farmer || (attempt > 1 && !farmer.closedAt)) return;
    await new PushService(context).notifyPlotClosed(farmer);
  },
};

const notifyWithdrawalJob: Job<{ recommendationId: string }> = {
  name: 'notify-withdrawal',
  async run(context, { recommendationId }) {
    const { plotId, replacementId } = await getWithdrawal(context.database, recommendationId);
    const farmer = await findFarmerRecipient(context.database, plotId);
    if (!farmer) return;
    await new PushService(context).notifyWithdrawal(
      farmer,
      recommendationId,
      replacementId !== null,
    );
  },
};

export const notificationJobs: Job[] = [notifyUnreadJob, notifyPlotClosedJob, notifyWithdrawalJob];
