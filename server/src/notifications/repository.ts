import type { Device, MessageKind } from '@plotside/contract';
import { sql, type InferResult } from 'kysely';
import type { Actor } from '../auth/sessions';
import type { Database } from '../database/connection';
import { addToNow, NOW } from '../database/time';
import { lockAccount } from '../users/repository';

export type NotifiedKind = Exclude<MessageKind, 'system'>;

/** A user to notify, with the plot that the notification is about. */
export type Recipient = InferResult<ReturnType<typeof selectRecipients>>[number];

/** The messages of one kind that a recipient has neither read nor been notified of. */
export interface PendingMessages {
  kind: NotifiedKind;
  messageCount: number;
  firstSequence: number;
  lastSequence: number;
  oldestAgeSec: number;
  newestAgeSec: number;
}

/** Longer than a push gateway call, so that only a killed process's lock expires. */
const CURSOR_LOCK_SEC = 30;

/** A push token belongs to the session that registered it last, and a session has one token. */
export async function upsertDevice(
  database: Database,
  actor: Actor,
  device: Device,
): Promise<void> {
  const row = { ...device, userId: actor.id, sessionId: actor.sessionId };
  await database.transaction().execute(async (transaction) => {
    await lockAccount(transaction, actor.id);
    const session = await transaction
      .selectFrom('sessions')
      .select('id')
      .where('id', '=', actor.sessionId)
      .forKeyShare()
      .executeTakeFirst();
    if (!session) return;
    await transaction.deleteFrom('devices').where('sessionId', '=', session.id).execute();
    await transaction
      .insertInto('devices')
      .values(row)
      .onConflict((conflict) => conflict.column('pushToken').doUpdateSet(row))
      .execute();
  });
}

export function listDevices(database: Database, userId: string): Promise<Device[]> {
  return database
    .selectFrom('devices')
    .select(['pushToken', 'platform'])
    .where('userId', '=', userId)
    .execute();
}

export async function deleteDevices(database: Database, pushTokens: string[]): Promise<void> {
  if (pushTokens.length === 0) return;
  await database.deleteFrom('devices').where('pushToken', 'in', pushTokens).execute();
}

/** The plot's farmer, and its current technician or every panel expert. */
function selectRecipients(database: Database, plotId: string) {
  return database
    .selectFrom('plots')
    .innerJoin('users as farmer', 'farmer.id', 'plots.farmerId')
    .innerJoin('assignments', 'assignments.farmerId', 'farmer.id')
    .innerJoin('users as recipient', (join) =>
      join
        // The first condition only lets the planner use the indexes of `users`.
        .on(sql<boolean>`(recipient.id in (farmer.id, technician_id) or recipient.is_panel_expert)`)
        .on(sql<boolean>`can_view_plot(plots, recipient.id, recipient.is_panel_expert)`),
    )
    .select([
      'plots.id as plotId',
      'plots.name as plotName',
      'plots.closedAt',
      'farmer.name as farmerName',
      'assignments.advisorKind',
      'recipient.id as userId',
      'recipient.role',
      'recipient.language',
      'recipient.notifyMessages',
      'recipient.notifyTreatments',
      'recipient.notifyPlotClosed',
    ])
    .where('plots.id', '=', plotId)
    .where('farmer.deletedAt', 'is', null)
    .where('recipient.deletedAt', 'is', null);
}

/** Waits for a running append, whose message may count on the calling job to notify of it. */
export function listRecipients(database: Database, plotId: string): Promise<Recipient[]> {
  return selectRecipients(database, plotId).forShare('plots').execute();
}

export function findFarmerRecipient(database: Database, plotId: string) {
  return selectRecipients(database, plotId)
    .whereRef('recipient.id', '=', 'farmer.id')
    .executeTakeFirst();
}

export function getWithdrawal(database: Database, recommendationId: string) {
  return database
    .selectFrom('recommendations as withdrawn')
    .leftJoin(
      'recommendations as replacement',
      'replacement.replacedRecommendationId',
      'withdrawn.id',
    )
    .select(['withdrawn.plotId', 'replacement.id as replacementId'])
    .where('withdrawn.id', '=', recommendationId)
    .executeTakeFirstOrThrow();
}

export async function listPendingMessages(
  database: Database,
  { plotId, userId, role }: Recipient,
): Promise<PendingMessages[]> {
  const { rows } = await sql<PendingMessages>`
    select kind, count(*) as message_count,
      min(sequence) as first_sequence, max(sequence) as last_sequence,
      extract(epoch from now() - min(created_at)) as oldest_age_sec,
      extract(epoch from now() - max(created_at)) as newest_age_sec
    from messages
    where plot_id = ${plotId} and kind <> 'system' and not is_redacted
      and (sender_kind = 'farmer') = ${role !== 'farmer'}
      and sequence > greatest(0,
        (select sequence from read_cursors where plot_id = ${plotId} and user_id = ${userId}),
        (select sequence from notification_cursors where plot_id = ${plotId} and user_id = ${userId}))
      -- A withdrawn recommendation and a correction have a push of their own.
      and (kind <> 'recommendation' or (
        select withdrawn_at is null and replaced_recommendation_id is null
        from recommendations where message_id = messages.id))
    group by kind`.execute(database);
  return rows;
}

/** Returns false if another job holds the cursor or has moved it to `firstSequence` or beyond. */
export async function lockNotificationCursor(
  database: Database,
  { plotId, userId }: Recipient,
  firstSequence: number,
): Promise<boolean> {
  const lockedUntil = addToNow(CURSOR_LOCK_SEC, 'seconds');
  const cursor = await database
    .insertInto('notificationCursors')
    .values({ plotId, userId, sequence: 0, lockedUntil })
    .onConflict((conflict) =>
      conflict
        .columns(['plotId', 'userId'])
        .doUpdateSet({ lockedUntil })
        .where('notificationCursors.lockedUntil', '<=', NOW)
        .where('notificationCursors.sequence', '<', firstSequence),
    )
    .returning('sequence')
    .executeTakeFirst();
  return cursor !== undefined;
}

/** Without `sequence`, the cursor stays where it was. */
export async function unlockNotificationCursor(
  database: Database,
  { plotId, userId }: Recipient,
  sequence?: number,
): Promise<void> {
  await database
    .updateTable('notificationCursors')
    .set({ sequence, lockedUntil: NOW })
    .where('plotId', '=', plotId)
    .where('userId', '=', userId)
    .execute();
}
