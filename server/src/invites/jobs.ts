import { buildInviteLink, limits } from '@plotside/contract';
import { deliverCode } from '../auth/code-delivery';
import { toContact } from '../auth/contacts';
import type { Job } from '../database/job-queue';
import { addToNow, NOW } from '../database/time';
import { translateText } from '../i18n/translate';
import { selectPendingInvites, type PendingInvite } from './repository';

/** How long an invite, and so its contact, is kept after its expiry date. */
const INVITE_RETENTION_DAYS = 30;

function formatInviteText(invite: PendingInvite): string {
  const { code, role, language, inviterName, cooperativeName } = invite;
  const inviter = inviterName ? `${inviterName} (${cooperativeName})` : (cooperativeName ?? '');
  return [
    translateText(language, 'inviteCode', { code }),
    translateText(language, `inviteReason_${role}`, { inviter }),
    translateText(language, 'inviteInstruction', {
      days: limits.inviteLifetimeDays,
      link: buildInviteLink(code),
    }),
  ].join(' ');
}

export const deliverInviteJob: Job<{ inviteId: string }> = {
  name: 'deliver-invite',
  async run(context, { inviteId }) {
    const invite = await selectPendingInvites(context.database)
      .where('invites.id', '=', inviteId)
      .executeTakeFirst();
    if (!invite) return;
    await deliverCode(context, {
      purpose: 'invite',
      contact: toContact(invite.contact),
      code: invite.code,
      subject: translateText(invite.language, 'inviteSubject'),
      text: formatInviteText(invite),
    });
  },
};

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
