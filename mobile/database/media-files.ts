import type { SqliteConnection } from './connection';
import { IN_JSON_ARRAY } from './documents';

export type MediaVariant = 'thumbnail' | 'full';

/** A cached copy of a file that the server has. */
export interface MediaFile {
  key: string;
  variant: MediaVariant;
  /** Its name in the `FileStore`. */
  name: string;
  plotId: string;
  messageId: string;
  sizeBytes: number;
  usedAt: number;
}

const COLUMNS = `key, variant, name, plot_id as plotId, message_id as messageId,
  size_bytes as sizeBytes, used_at as usedAt`;

export async function upsertMediaFile(sql: SqliteConnection, file: MediaFile): Promise<void> {
  const { key, variant, name, plotId, messageId, sizeBytes, usedAt } = file;
  const values = [key, variant, name, plotId, messageId, sizeBytes, usedAt];
  await sql.runAsync('insert or replace into media_files values (?, ?, ?, ?, ?, ?, ?)', values);
}

/** The full file also serves as its thumbnail. */
export async function findMediaFile(sql: SqliteConnection, key: string, variant: MediaVariant) {
  const [file] = await sql.getAllAsync<MediaFile>(
    `select ${COLUMNS} from media_files where key = ? and variant in (?, 'full') order by size_bytes`,
    [key, variant],
  );
  return file;
}

export async function updateMediaUsage(sql: SqliteConnection, key: string, usedAt: number) {
  await sql.runAsync('update media_files set used_at = ? where key = ?', [usedAt, key]);
}

export function listMediaFiles(sql: SqliteConnection): Promise<MediaFile[]> {
  return sql.getAllAsync(`select ${COLUMNS} from media_files`, []);
}

export function listMediaFilesOf(
  sql: SqliteConnection,
  column: 'plot_id' | 'message_id',
  ids: readonly string[],
): Promise<MediaFile[]> {
  return sql.getAllAsync(`select ${COLUMNS} from media_files where ${column} ${IN_JSON_ARRAY}`, [
    JSON.stringify(ids),
  ]);
}

/** Lists the least recently used files, without which the rest fit in `limitBytes`. */
export function listExcessMediaFiles(
  sql: SqliteConnection,
  limitBytes: number,
): Promise<MediaFile[]> {
  return sql.getAllAsync(
    `select ${COLUMNS} from (
       select *, sum(size_bytes) over (order by used_at desc, rowid desc) as total_bytes
       from media_files
     ) where total_bytes > ?`,
    [limitBytes],
  );
}

export async function deleteMediaFiles(sql: SqliteConnection, names: readonly string[]) {
  await sql.runAsync(`delete from media_files where name ${IN_JSON_ARRAY}`, [
    JSON.stringify(names),
  ]);
}
