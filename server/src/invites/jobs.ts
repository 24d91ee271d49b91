import { ApiError, buildInviteLink } from '@plotside/contract';
import { deliverCode } from '../auth/code-delivery';
import { toContact } from '../auth/contacts';
import type { Database } from '../database/connection';
import { enqueueJob, type Job } from '../database/job-queue';
import { addToNow, NOW } from '../database/time';
import { translateText } from '../i18n/translate';
import { selectPendingInvites, type PendingInvite } from './repository';

/** How long an invite, and so its contact, is kept after its expiry date. */
const INVITE_RETENTION_DAYS = 30;
const DAY_MS = 86_400_000;

function formatInviteText(invite: PendingInvite): string {
  const { code, role, language, inviterName, cooperativeName } = invite;
  const inviter = inviterName ? `${inviterName} (${cooperativeName})` : (cooperativeName ?? '');
  return [
    translateText(language, 'inviteCode', { code }),
    translateText(language, `inviteReason_${role}`, { inviter }),
    translateText(language, 'inviteInstruction', {
      days: Math.round((invite.expiresAt.getTime() - Date.now()) / DAY_MS),
      link: buildInviteLink(code),
    }),
  ].join(' ');
}

export const deliverInviteJob: Job<{ inviteId: string }> = {
  name: 'deliver-invite',
  priority: 2,
  async run(context, { inviteId }) {
    const invite = await selectPendingInvites(context.database)
      .where('invites.id', '=', inviteId)
      .executeTakeFirst();
    if (!invite) return;
    try {
      await deliverCode(context, {
        purpose: 'invite',
        contact: toContact(invite.contact),
        code: invite.code,
        subject: translateText(invite.language, 'inviteSubject'),
        text: formatInviteText(invite),
      });
    } catch (error) {
      if (!(error instanceof ApiError && error.code === 'rateLimited')) throw error;
      await enqueueInviteDelivery(context.database, inviteId, error.retryAfterSeconds);
    }
  },
};

/** Replaces a waiting delivery of the same invite, so that its contact gets one message. */
export function enqueueInviteDelivery(
  database: Database,
  inviteId: string,
  delaySec?: number,
): Promise<void> {
  const key = `${deliverInviteJob.name}:${inviteId}`;
  return enqueueJob(database, deliverInviteJob, { inviteId }, { delaySec, key });
}

export const expireInvitesJob: Job = {
  name: 'expire-invites',
  schedule: '5 * * * *',
  async run({ database }) {
    await database
      .updateTable('invites')
      .set({ status: 'expired' })
      .where('status', '=', 'pending')
      .where('expiresAt', '<=', NOW)
      .execute();
    await database
      .deleteFrom('invites')
      .where('expiresAt', '<', addToNow(-INVITE_RETENTION_DAYS, 'days'))
      .execute();
  },
};
