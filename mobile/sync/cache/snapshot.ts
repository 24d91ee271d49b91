import { attachmentsTable } from '@/database/attachments';
import type { SqliteConnection } from '@/database/connection';
import { draftsTable } from '@/database/drafts';
import { outboxTable } from '@/database/outbox';
import { plotsTable } from '@/database/plots';
import { readSettings } from '@/database/settings';
import type { CacheSnapshot } from '@/store/slices/cache-actions';
import type { ClientContext } from '../context';

/** Reads everything that the store mirrors in full. Messages are read per open feed instead. */
export async function readCacheSnapshot(
  { platform }: ClientContext,
  sql: SqliteConnection,
): Promise<CacheSnapshot> {
  const attachments = await attachmentsTable.listAll(sql);
  const attachmentUris: Record<string, string> = {};
  for (const { id, storedName } of attachments) {
    const uri = await platform.files.getFileUri(storedName);
    if (uri) attachmentUris[id] = uri;
  }
  return {
    settings: await readSettings(sql),
    plots: await plotsTable.listAll(sql),
    entries: await outboxTable.listAll(sql),
    drafts: await draftsTable.listAll(sql),
    attachments,
    attachmentUris,
  };
}
