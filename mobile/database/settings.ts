import type { Language, User } from '@plotside/contract';
import type { SqliteConnection } from './connection';

export interface Preferences {
  /** The sprayer tank's volume in litres. */
  tankSizeL: number | null;
  /** The plot for which the camera or gallery is open, in case Android kills the app meanwhile. */
  pickerPlotId: string | null;
  /** The draft photo that the picker's result replaces. */
  pickerReplacedPhotoId: string | null;
}

export interface Settings extends Preferences {
  language: Language | null;
  /** The server's clock minus the device's. */
  clockOffsetMs: number;
  user: User | null;
  userEtag: string | null;
  /** The user who queued the outbox. It outlives `user` when the token is refused. */
  outboxOwnerId: string | null;
  /** The server's epoch; `null` until the plot list has loaded once. */
  epoch: string | null;
  /** The products that this advisor has recommended, latest first. */
  products: string[];
}

export const DEFAULT_SETTINGS: Settings = {
  tankSizeL: null,
  pickerPlotId: null,
  pickerReplacedPhotoId: null,
  language: null,
  clockOffsetMs: 0,
  user: null,
  userEtag: null,
  outboxOwnerId: null,
  epoch: null,
  products: [],
};

export async function readSettings(sql: SqliteConnection): Promise<Settings> {
  const rows = await sql.getAllAsync<{ key: string; value: string }>('select * from settings', []);
  const entries = rows.map(({ key, value }): [string, unknown] => [key, JSON.parse(value)]);
  return { ...DEFAULT_SETTINGS, ...Object.fromEntries(entries) };
}

export async function upsertSettings(sql: SqliteConnection, changes: Partial<Settings>) {
  for (const [key, value] of Object.entries(changes)) {
    await sql.runAsync('insert or replace into settings values (?, ?)', [
      key,
      JSON.stringify(value),
    ]);
  }
}

/** Deletes everything but the settings that belong to the device. */
export function deleteAccountSettings(sql: SqliteConnection): Promise<void> {
  return sql.execAsync(`delete from settings where key not in ('language', 'clockOffsetMs')`);
}
