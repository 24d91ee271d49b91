import type { Recommendation } from '@plotside/contract';
import { sql } from 'kysely';
import type { Database } from '../database/connection';
import type { MediaRow, MessageRow } from '../database/tables/plots';
import { recommendationJson } from '../recommendations/repository';

type MessageMedia = Pick<
  MediaRow,
  'key' | 'width' | 'height' | 'placeholder' | 'isCrop' | 'confidence'
>;

/** A message with everything that `serializeMessage` needs. */
export interface MessageRecord extends Omit<MessageRow, 'senderOrdinal'> {
  senderName: string | null;
  media: MessageMedia[] | null;
  recommendation: Recommendation | null;
}

const relatedColumns = [
  sql<string | null>`(
    select name from users where id = messages.sender_id and deleted_at is null
  )`.as('senderName'),
  sql<MessageMedia[] | null>`case when messages.kind in ('photo', 'voice') then (
    select json_agg(json_build_object(
      'key', key, 'width', width, 'height', height, 'placeholder', placeholder,
      'isCrop', is_crop, 'confidence', confidence) order by position)
    from media where message_id = messages.id
  ) end`.as('media'),
  sql<Recommendation | null>`case when messages.kind = 'recommendation' then (
    select ${recommendationJson} from recommendations where message_id = messages.id
  ) end`.as('recommendation'),
] as const;

/** Selects `MessageRecord`s in one statement, and so from one snapshot. */
export function selectMessages(database: Database) {
  return database.selectFrom('messages').selectAll().select(relatedColumns);
}

export function getMessageRecord(database: Database, messageId: string): Promise<MessageRecord> {
  return selectMessages(database).where('id', '=', messageId).executeTakeFirstOrThrow();
}

export async function listMessageRecords(
  database: Database,
  messageIds: string[],
): Promise<MessageRecord[]> {
  if (messageIds.length === 0) return [];
  return selectMessages(database)
    .where(sql<boolean>`id = any(${messageIds})`)
    .execute();
}

/** Gives each changed message the plot's next revision. `transaction` must hold the plot's lock. */
export async function reviseMessages(
  transaction: Database,
  plotId: string,
  messageIds: string[],
): Promise<void> {
  await sql`
    with changed as (
      select id, row_number() over (order by sequence) as ordinal
      from messages where id = any(${messageIds})
    ), revised as (
      update messages set revision = (select revision from plots where id = ${plotId}) + ordinal
      from changed where messages.id = changed.id
    )
    update plots set revision = revision + (select count(*) from changed) where id = ${plotId}
  `.execute(transaction);
}
