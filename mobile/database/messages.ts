import type { Message } from '@plotside/contract';
import type { SqliteConnection, SqlValue } from './connection';
import { IN_JSON_ARRAY, queryDocuments } from './documents';

/** Inclusive bounds. An `endSequence` of `null` is unbounded. */
export interface SequenceRange {
  startSequence: number;
  endSequence: number | null;
}

const MAXIMUM_SEQUENCE = 2 ** 31 - 1;

function queryMessages(sql: SqliteConnection, clauses: string, params: SqlValue[]) {
  return queryDocuments<Message>(sql, `select data from messages where ${clauses}`, params);
}

/** Stores the messages that are new or have a higher revision than the cached one; returns them. */
export async function upsertMessages(
  sql: SqliteConnection,
  messages: readonly Message[],
): Promise<Message[]> {
  const rows = await sql.getAllAsync<{ id: string; revision: number }>(
    `select id, revision from messages where id ${IN_JSON_ARRAY}`,
    [JSON.stringify(messages.map(({ id }) => id))],
  );
  const cachedRevisions = new Map(rows.map(({ id, revision }) => [id, revision]));
  const changedMessages = messages.filter(
    ({ id, revision }) => revision > (cachedRevisions.get(id) ?? -1),
  );
  await sql.runAsync(
    `insert or replace into messages
     select value ->> 'plotId', value ->> 'sequence', value ->> 'id', value ->> 'clientId',
       value ->> 'revision', value ->> 'senderId', value ->> 'senderKind', value ->> 'kind',
       value ->> 'season', value
     from json_each(?)`,
    [JSON.stringify(changedMessages)],
  );
  return changedMessages;
}

/** `id` may also be the `clientId` by which the message was known before it was sent. */
export async function findMessage(sql: SqliteConnection, id: string, userId: string) {
  const [message] = await queryMessages(sql, 'id = ? or (client_id = ? and sender_id = ?)', [
    id,
    id,
    userId,
  ]);
  return message;
}

export function listMessages(sql: SqliteConnection, plotId: string, range: SequenceRange) {
  return queryMessages(sql, 'plot_id = ? and sequence between ? and ? order by sequence', [
    plotId,
    range.startSequence,
    range.endSequence ?? MAXIMUM_SEQUENCE,
  ]);
}

export function listRecommendationMessages(sql: SqliteConnection, plotId: string) {
  return queryMessages(sql, `plot_id = ? and kind = 'recommendation' order by sequence`, [plotId]);
}

export function listMessagesBySender(sql: SqliteConnection, plotId: string, senderId: string) {
  return queryMessages(sql, 'plot_id = ? and sender_id = ? order by sequence', [plotId, senderId]);
}

/** Lists the farmer's text, photo and voice messages, newest first. A `null` season matches all. */
export function listReports(
  sql: SqliteConnection,
  plotId: string,
  season: string | null,
  limit: number,
) {
  return queryMessages(
    sql,
    `plot_id = ? and season = coalesce(?, season) and sender_kind = 'farmer'
     and kind in ('text', 'photo', 'voice') order by sequence desc limit ?`,
    [plotId, season, limit],
  );
}

/** Lists the seasons that have messages, latest first. */
export async function listSeasons(sql: SqliteConnection, plotId: string): Promise<string[]> {
  const rows = await sql.getAllAsync<{ season: string }>(
    'select distinct season from messages where plot_id = ? order by season desc',
    [plotId],
  );
  return rows.map(({ season }) => season);
}

export async function countMessagesBySender(
  sql: SqliteConnection,
  plotId: string,
  senderId: string,
  afterSequence: number,
): Promise<number> {
  const [row] = await sql.getAllAsync<{ count: number }>(
    'select count(*) as count from messages where plot_id = ? and sequence > ? and sender_id = ?',
    [plotId, afterSequence, senderId],
  );
  return row?.count ?? 0;
}

/** Returns the last sequence of the gapless run after `afterSequence`, of `senderId` alone if given. */
export async function findLastContiguousSequence(
  sql: SqliteConnection,
  plotId: string,
  afterSequence: number,
  senderId: string | null = null,
): Promise<number> {
  const [row] = await sql.getAllAsync<{ sequence: number }>(
    `with recursive run (sequence) as (
       select cast(? as integer) union all
       select messages.sequence from run join messages on messages.sequence = run.sequence + 1
       where plot_id = ? and sender_id = coalesce(?, sender_id)
     ) select max(sequence) as sequence from run`,
    [afterSequence, plotId, senderId],
  );
  return row?.sequence ?? afterSequence;
}

export async function deleteMessagesByIds(sql: SqliteConnection, ids: readonly string[]) {
  await sql.runAsync(`delete from messages where id ${IN_JSON_ARRAY}`, [JSON.stringify(ids)]);
}

export async function deleteMessagesOfPlots(sql: SqliteConnection, plotIds: readonly string[]) {
  await sql.runAsync(`delete from messages where plot_id ${IN_JSON_ARRAY}`, [
    JSON.stringify(plotIds),
  ]);
}
