import { ApiError } from '@plotside/contract';
import type { Database } from '../database/connection';
import { assignFarmers, transferFarmers, type Reassignment } from '../users/assignments';
import { lockAccount, lockCooperative, updateAccount, type Account } from '../users/repository';
import {
  getPendingInvite,
  selectPendingInvites,
  type NewInvite,
  type PendingInvite,
} from './repository';

type Invitee = Pick<Account, 'id' | 'contact'>;
type Membership = Awaited<ReturnType<typeof getMembership>>;

export function getMembership(database: Database, userId: string) {
  return database
    .selectFrom('users')
    .leftJoin('assignments', 'assignments.farmerId', 'users.id')
    .select(['role', 'name', 'cooperativeId', 'isPanelExpert', 'technicianId'])
    .select((builder) =>
      builder
        .exists(builder.selectFrom('plots').select('plots.id').where('plots.farmerId', '=', userId))
        .as('hasPlots'),
    )
    .where('users.id', '=', userId)
    .executeTakeFirstOrThrow();
}

/** What accepting `invite` would do to the account. */
export function getInviteEffect(
  member: Membership,
  invite: NewInvite,
): 'join' | 'none' | 'conflict' {
  const role = member.isPanelExpert ? 'expert' : member.role;
  // Signing up without a code makes an independent farmer before any invite has been offered.
  const isUnused = role === 'farmer' && !member.cooperativeId && !member.name && !member.hasPlots;
  const isRemovedAdvisor = role === 'technician' && !member.cooperativeId;
  if (isUnused || (isRemovedAdvisor && invite.role !== 'farmer')) return 'join';
  if (role !== invite.role) return 'conflict';
  if (member.cooperativeId !== invite.cooperativeId) {
    return member.cooperativeId ? 'conflict' : 'join';
  }
  if (member.technicianId === invite.technicianId) return 'none';
  // Only an admin moves a farmer who has an advisor.
  return member.technicianId ? 'conflict' : 'join';
}

/** The newest pending invite that would change the account. */
export async function findAcceptableInvite(
  database: Database,
  { id, contact }: Invitee,
): Promise<PendingInvite | undefined> {
  const invites = await selectPendingInvites(database)
    .where('invites.contact', '=', contact)
    .orderBy('invites.expiresAt', 'desc')
    .execute();
  if (invites.length === 0) return undefined;
  const membership = await getMembership(database, id);
  return invites.find((invite) => getInviteEffect(membership, invite) === 'join');
}

/** Accepts `invite` and expires the cooperative's other invites to the same contact. */
async function markAccepted(transaction: Database, invite: PendingInvite): Promise<void> {
  const pendingInvites = transaction.updateTable('invites').where('status', '=', 'pending');
  await pendingInvites
    .set({ status: 'accepted' })
    .where('id', '=', invite.id)
    .returning('id')
    .executeTakeFirstOrThrow(() => new ApiError('inviteInvalid', 'The invite was revoked'));
  await pendingInvites
    .set({ status: 'expired' })
    .where('contact', '=', invite.contact)
    .where('cooperativeId', 'is not distinct from', invite.cooperativeId)
    .execute();
}

/** Gives the account the invite's role, cooperative and advisor. Needs `lockContact`. */
export async function applyInvite(
  transaction: Database,
  { id, contact }: Invitee,
  code: string,
): Promise<Reassignment[]> {
  const { cooperativeId, role } = await getPendingInvite(transaction, code, contact);
  if (cooperativeId) await lockCooperative(transaction, cooperativeId);
  await lockAccount(transaction, id);
  // Read again: the invite's technician may have been replaced before the lock was granted.
  const invite = await getPendingInvite(transaction, code, contact);
  if (getInviteEffect(await getMembership(transaction, id), invite) === 'conflict') {
    throw new ApiError('inviteConflict', 'The account has another role, cooperative or advisor');
  }

  await markAccepted(transaction, invite);
  const isPanelExpert = role === 'expert';
  await updateAccount(transaction, id, {
    role: isPanelExpert ? 'technician' : role,
    isPanelExpert,
    cooperativeId,
  });
  if (role === 'farmer') return assignFarmers(transaction, [id], invite.technicianId);
  await transaction.deleteFrom('assignments').where('farmerId', '=', id).execute();
  return role === 'admin' && cooperativeId
    ? transferFarmers(transaction, cooperativeId, null, id)
    : [];
}
