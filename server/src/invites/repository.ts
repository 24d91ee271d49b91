import { randomInt } from 'node:crypto';
import {
  ApiError,
  INVITE_CODE_ALPHABET,
  limits,
  type Invite,
  type InvitePreview,
} from '@plotside/contract';
import type { InferResult, Selectable } from 'kysely';
import { maskContact } from '../auth/contacts';
import type { Database, Tables } from '../database/connection';
import { addToNow, NOW } from '../database/time';

export type InviteRow = Selectable<Tables['invites']>;
export type NewInvite = Omit<InviteRow, 'id' | 'code' | 'status' | 'expiresAt' | 'createdAt'>;
export type PendingInvite = InferResult<ReturnType<typeof selectPendingInvites>>[number];

/** The invites that an advisor manages: all of the cooperative's, or one technician's. */
export interface InviteScope {
  cooperativeId: string;
  technicianId?: string;
}

const LISTED_INVITE_COUNT = 1000;

export function selectPendingInvites(database: Database) {
  return database
    .selectFrom('invites')
    .leftJoin('users as inviter', 'inviter.id', 'invites.inviterId')
    .leftJoin('cooperatives', 'cooperatives.id', 'invites.cooperativeId')
    .selectAll('invites')
    .select(['inviter.name as inviterName', 'cooperatives.name as cooperativeName'])
    .where('invites.status', '=', 'pending')
    .where('invites.expiresAt', '>', NOW);
}

/** Throws `inviteInvalid` unless `code` is pending and, if `contact` is given, was sent to it. */
export async function getPendingInvite(
  database: Database,
  code: string,
  contact?: string,
): Promise<PendingInvite> {
  const invite = await selectPendingInvites(database).where('code', '=', code).executeTakeFirst();
  if (invite && (contact === undefined || contact === invite.contact)) return invite;
  throw new ApiError(
    'inviteInvalid',
    'The invite is unknown, used, expired or for another contact',
  );
}

function generateInviteCode(): string {
  return Array.from({ length: limits.inviteCodeLength }, () =>
    INVITE_CODE_ALPHABET.charAt(randomInt(INVITE_CODE_ALPHABET.length)),
  ).join('');
}

/** Renews an equal pending invite, so that the code already sent stays valid. Needs `lockContact`. */
export async function upsertInvite(transaction: Database, invite: NewInvite): Promise<InviteRow> {
  const values = { ...invite, expiresAt: addToNow(limits.inviteLifetimeDays, 'days') };
  let row = await transaction
    .updateTable('invites')
    .set(values)
    .where('status', '=', 'pending')
    .where('expiresAt', '>', NOW)
    .where('contact', '=', invite.contact)
    .where('role', '=', invite.role)
    .where('cooperativeId', 'is not distinct from', invite.cooperativeId)
    .where('technicianId', 'is not distinct from', invite.technicianId)
    .returningAll()
    .executeTakeFirst();
  while (!row) {
    row = await transaction
      .insertInto('invites')
      .values({ ...values, code: generateInviteCode() })
      .onConflict((conflict) => conflict.column('code').doNothing())
      .returningAll()
      .executeTakeFirst();
  }
  return row;
}

/** Pending invites first, then by the time of sending. */
export function listInviteRows(database: Database, scope: InviteScope): Promise<InviteRow[]> {
  return database
    .selectFrom('invites')
    .selectAll()
    .where((builder) => builder.and(scope))
    .orderBy((builder) => builder('status', '<>', 'pending'))
    .orderBy('expiresAt', 'desc')
    .limit(LISTED_INVITE_COUNT)
    .execute();
}

export async function deletePendingInvite(
  database: Database,
  scope: InviteScope,
  code: string,
): Promise<void> {
  await database
    .deleteFrom('invites')
    .where((builder) => builder.and({ ...scope, code, status: 'pending' }))
    .returning('id')
    .executeTakeFirstOrThrow(() => new ApiError('notFound', 'No pending invite has this code'));
}

export async function deleteInvites(database: Database, contact: string): Promise<void> {
  await database.deleteFrom('invites').where('contact', '=', contact).execute();
}

export function toInvite(row: InviteRow): Invite {
  const { code, role, cooperativeId, technicianId, contact, language, status, expiresAt } = row;
  return {
    code,
    role,
    cooperativeId,
    technicianId,
    contact,
    language,
    status: status === 'pending' && expiresAt <= new Date() ? 'expired' : status,
    expiresAt: expiresAt.toISOString(),
  };
}

export function toInvitePreview(invite: PendingInvite): InvitePreview {
  return {
    inviterName: invite.inviterName || null,
    cooperativeName: invite.cooperativeName,
    role: invite.role,
    maskedContact: maskContact(invite.contact),
  };
}
