import type { SqliteConnection, SqlValue } from './connection';

/** Matches the elements of a JSON array parameter, as in `id ${IN_JSON_ARRAY}`. */
export const IN_JSON_ARRAY = 'in (select value from json_each(?))';

/** Runs a query that selects the JSON column `data`, and parses each row. */
export async function queryDocuments<Document>(
  sql: SqliteConnection,
  source: string,
  params: SqlValue[] = [],
): Promise<Document[]> {
  const rows = await sql.getAllAsync<{ data: string }>(source, params);
  return rows.map(({ data }) => JSON.parse(data) as Document);
}

/** The queries of a table with the columns `id` and `data`. Rows keep their insertion order. */
export function defineDocumentTable<Document extends { id: string }>(table: string) {
  const listByIds = (sql: SqliteConnection, ids: readonly string[]) =>
    queryDocuments<Document>(
      sql,
      `select data from ${table} where id ${IN_JSON_ARRAY} order by rowid`,
      [JSON.stringify(ids)],
    );

  return {
    listByIds,
    listAll: (sql: SqliteConnection) =>
      queryDocuments<Document>(sql, `select data from ${table} order by rowid`),
    findById: async (sql: SqliteConnection, id: string) => (await listByIds(sql, [id]))[0],
    async upsertRows(sql: SqliteConnection, documents: readonly Document[]): Promise<void> {
      if (documents.length === 0) return;
      // `where true` resolves the parsing ambiguity between a join's `on` and `on conflict`.
      await sql.runAsync(
        `insert into ${table} (id, data) select value ->> 'id', value from json_each(?) where true
         on conflict (id) do update set data = excluded.data`,
        [JSON.stringify(documents)],
      );
    },
    async deleteByIds(sql: SqliteConnection, ids: readonly string[]): Promise<void> {
      if (ids.length === 0) return;
      await sql.runAsync(`delete from ${table} where id ${IN_JSON_ARRAY}`, [JSON.stringify(ids)]);
    },
    deleteAll: (sql: SqliteConnection) => sql.execAsync(`delete from ${table}`),
  };
}
