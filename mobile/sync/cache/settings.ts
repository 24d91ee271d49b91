import type { Transaction } from '@/database/connection';
import { upsertSettings, type Settings } from '@/database/settings';
import { settingsChanged } from '@/store/slices/settings';
import type { ClientContext } from '../context';

export async function storeSettings(
  context: ClientContext,
  sql: Transaction,
  changes: Partial<Settings>,
): Promise<void> {
  await upsertSettings(sql, changes);
  sql.afterCommit(() => context.dispatch(settingsChanged(changes)));
}

/** `storeSettings` in a transaction of its own. */
export function saveSettings(context: ClientContext, changes: Partial<Settings>): Promise<void> {
  return context.database.write((sql) => storeSettings(context, sql, changes));
}
