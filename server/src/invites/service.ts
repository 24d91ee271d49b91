import { ApiError, type Invite, type ParsedRouteRequest, type User } from '@plotside/contract';
import { assertDeliverable } from '../auth/code-delivery';
import { lockContact, parseContact } from '../auth/contacts';
import type { Actor } from '../auth/sessions';
import type { ServerContext } from '../context';
import type { Database } from '../database/connection';
import { consumeRateLimit } from '../database/rate-limit';
import { publishReassignments } from '../users/assignments';
import { getProfile } from '../users/profile';
import { findAccountByContact, getAccount, getMember, lockCooperative } from '../users/repository';
import { applyInvite, getInviteEffect, getMembership } from './acceptance';
import { enqueueInviteDelivery } from './jobs';
import { toInvite, upsertInvite, type InviteScope, type NewInvite } from './repository';

export function getInviteScope({ id, role, cooperativeId }: Actor): InviteScope {
  if (role === 'farmer' || !cooperativeId) {
    throw new ApiError('forbidden', "Only a cooperative's technicians and admins manage invites");
  }
  return role === 'admin' ? { cooperativeId } : { cooperativeId, technicianId: id };
}

/** Stores `invite` and enqueues its delivery. */
export async function issueInvite(transaction: Database, invite: NewInvite): Promise<Invite> {
  const { contact, cooperativeId, technicianId, inviterId } = invite;
  await lockContact(transaction, contact);
  if (cooperativeId) {
    await lockCooperative(transaction, cooperativeId);
    if (technicianId) await getMember(transaction, cooperativeId, 'advisor', technicianId);
  }
  // An inviter must not learn of accounts outside the cooperative; those conflict on acceptance.
  const account = await findAccountByContact(transaction, contact);
  if (account && (inviterId === null || account.cooperativeId === cooperativeId)) {
    if (getInviteEffect(await getMembership(transaction, account.id), invite) === 'conflict') {
      throw new ApiError('inviteConflict', 'contact has another role, cooperative or advisor');
    }
  }
  const row = await upsertInvite(transaction, invite);
  await enqueueInviteDelivery(transaction, row.id);
  return toInvite(row);
}

export async function createInvite(
  context: ServerContext,
  actor: Actor,
  request: ParsedRouteRequest<'createInvite'>['body'],
): Promise<Invite> {
  const { database } = context;
  const { cooperativeId } = getInviteScope(actor);
  const { role } = request;
  const technicianId = role === 'farmer' ? (request.technicianId ?? actor.id) : null;
  if (role === 'admin' || role === 'expert') {
    throw new ApiError('forbidden', `Only the operator invites with role ${role}`);
  }
  if (actor.role !== 'admin' && technicianId !== actor.id) {
    throw new ApiError('forbidden', 'A technician invites only their own farmers');
  }
  const contact = parseContact(request.contact);
  assertDeliverable(context, contact);
  await consumeRateLimit(database, 'invitesPerUser', actor.id);
  const language = request.language ?? (await getAccount(database, actor.id)).language;
  return database.transaction().execute((transaction) =>
    issueInvite(transaction, {
      role,
      contact: contact.address,
      language,
      cooperativeId,
      technicianId,
      inviterId: actor.id,
    }),
  );
}

export async function acceptInvite(
  context: ServerContext,
  actor: Actor,
  code: string,
): Promise<User> {
  const account = await getAccount(context.database, actor.id);
  const reassignments = await context.database.transaction().execute(async (transaction) => {
    await lockContact(transaction, account.contact);
    return applyInvite(transaction, account, code);
  });
  await publishReassignments(context, reassignments);
  const user = await getProfile(context.database, actor.id);
  // A socket keeps the role and the rooms that it had when it connected.
  if (user.role !== actor.role) context.realtime.disconnectUser(actor.id);
  return user;
}
