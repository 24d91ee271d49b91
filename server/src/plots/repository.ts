import { sql } from 'kysely';
import type { Actor } from '../auth/sessions';
import type { Database } from '../database/connection';
import type { PlotRow } from '../database/tables/plots';
import { canViewPlot } from './visibility';

export type PlotRecord = PlotRow & { farmerName: string; farmerContact: string | null };

export function selectPlots(database: Database) {
  return database
    .selectFrom('plots')
    .innerJoin('users as farmer', 'farmer.id', 'plots.farmerId')
    .selectAll('plots')
    .select(['farmer.name as farmerName', 'farmer.contact as farmerContact']);
}

export function getPlotRecord(database: Database, plotId: string): Promise<PlotRecord> {
  return selectPlots(database).where('plots.id', '=', plotId).executeTakeFirstOrThrow();
}

/** The number of messages that `actor` sent up to `sequenceColumn`, from one index entry. */
function countOwnMessages(actor: Actor, sequenceColumn: string) {
  return sql`coalesce((
    select sender_ordinal from messages
    where plot_id = plots.id and sender_id = ${actor.id} and sequence <= ${sql.ref(sequenceColumn)}
    order by sequence desc limit 1), 0)`;
}

/** Selects the plots that `actor` sees, each with the state of its feed for that actor. */
export function selectPlotSummaries(database: Database, actor: Actor) {
  const readSequence = sql<number>`coalesce(read_cursors.sequence, 0)`;
  return selectPlots(database)
    .leftJoin('readCursors', (join) =>
      join.onRef('readCursors.plotId', '=', 'plots.id').on('readCursors.userId', '=', actor.id),
    )
    .select([
      readSequence.as('readSequence'),
      sql<number>`case when plots.last_sequence = ${readSequence} then 0
        else plots.last_sequence - ${readSequence}
          - ${countOwnMessages(actor, 'plots.lastSequence')}
          + ${countOwnMessages(actor, 'readCursors.sequence')} end`.as('unreadCount'),
      sql<number>`(
        select coalesce(max(sequence), 0) from read_cursors
        where plot_id = plots.id and (user_id = plots.farmer_id) <> (plots.farmer_id = ${actor.id})
      )`.as('counterpartReadSequence'),
      sql<string | null>`(
        select id from messages where plot_id = plots.id and sequence = plots.last_sequence
      )`.as('lastMessageId'),
    ])
    .where(canViewPlot(actor))
    .orderBy('plots.createdAt')
    .orderBy('plots.id');
}

/** Locks every plot of a farmer, in the same order as the reassignment trigger. */
export function selectFarmerPlotsForUpdate(transaction: Database, farmerId: string) {
  return transaction
    .selectFrom('plots')
    .where('farmerId', '=', farmerId)
    .orderBy('id')
    .forNoKeyUpdate();
}

/** Call this in the transaction that changes a farmer's name or contact, which plots carry. */
export async function incrementPlotVersions(
  transaction: Database,
  farmerId: string,
): Promise<void> {
  // Locking in a subquery can deadlock: the outer update would queue on the older row versions.
  const plots = await selectFarmerPlotsForUpdate(transaction, farmerId).select('id').execute();
  await transaction
    .updateTable('plots')
    .set({ version: sql`version + 1` })
    .where(sql<boolean>`id = any(${plots.map(({ id }) => id)})`)
    .execute();
}

/** Returns whether the cursor moved. It never moves back. */
export async function advanceReadCursor(
  database: Database,
  cursor: { plotId: string; userId: string; sequence: number },
): Promise<boolean> {
  const row = await database
    .insertInto('readCursors')
    .values(cursor)
    .onConflict((conflict) =>
      conflict
        .columns(['plotId', 'userId'])
        .doUpdateSet({ sequence: cursor.sequence })
        .where('readCursors.sequence', '<', cursor.sequence),
    )
    .returning('sequence')
    .executeTakeFirst();
  return row !== undefined;
}

/** Advances `advisorId`'s cursors on the plots of `farmerIds` to the furthest that any advisor has read. */
export async function inheritReadCursors(
  transaction: Database,
  farmerIds: readonly string[],
  advisorId: string,
): Promise<void> {
  await sql`
    insert into read_cursors (plot_id, user_id, sequence)
    select plot_id, ${advisorId}::uuid, max(sequence)
    from plots join read_cursors on plot_id = plots.id and user_id <> farmer_id
    where farmer_id = any(${farmerIds})
    group by plot_id
    on conflict (plot_id, user_id) do update
    set sequence = greatest(read_cursors.sequence, excluded.sequence)`.execute(transaction);
}

export async function getDatabaseEpoch(database: Database): Promise<string> {
  const { epoch } = await database
    .selectNoFrom(sql<string>`get_database_epoch()`.as('epoch'))
    .executeTakeFirstOrThrow();
  return epoch;
}
