import type { Database } from '@plotside/server/database/connection';
import { sql } from 'kysely';

interface MessageHistory {
  plotId: string;
  farmerId: string;
  technicianId: string;
  messageCount: number;
  /** How far both sides have read. The default is everything. */
  readSequence?: number;
}

/**
 * Fills an empty plot with texts of mixed lengths that start with "Note <sequence>.", six hours
 * apart and ending now. The farmer wrote the odd sequences. It bypasses the rate limit.
 */
export async function insertMessageHistory(
  database: Database,
  { plotId, farmerId, technicianId, messageCount, readSequence = messageCount }: MessageHistory,
): Promise<void> {
  await sql`
    insert into messages (
      id, plot_id, sequence, revision, sender_id, sender_kind, sender_ordinal, client_id, kind,
      text, season, created_at
    )
    select
      gen_random_uuid(), ${plotId}, sequence, sequence,
      case when sequence % 2 = 1 then ${farmerId}::uuid else ${technicianId}::uuid end,
      case when sequence % 2 = 1 then 'farmer' else 'technician' end::sender_kind,
      (sequence + 1) / 2, gen_random_uuid(), 'text',
      'Note ' || sequence || '.' || repeat(' The lower leaves have spots.', sequence % 5),
      to_char(created_at at time zone 'UTC', 'YYYY'), created_at
    from generate_series(1, ${messageCount}::integer) as sequence,
      lateral (select now() - (${messageCount}::integer - sequence) * interval '6 hours' as created_at) as timing
  `.execute(database);
  await database
    .updateTable('plots')
    .set({ lastSequence: messageCount, revision: messageCount })
    .where('id', '=', plotId)
    .execute();
  await database
    .insertInto('readCursors')
    .values([farmerId, technicianId].map((userId) => ({ plotId, userId, sequence: readSequence })))
    .execute();
}
