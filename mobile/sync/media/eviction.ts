import { attachmentsTable } from '@/database/attachments';
import type { Transaction } from '@/database/connection';
import { deleteMediaFiles, listMediaFiles, type MediaFile } from '@/database/media-files';
import { mediaEvicted } from '@/store/slices/media';
import type { ClientContext } from '../context';

/** Never rejects: `deleteUnreferencedFiles` collects a file that could not be deleted. */
export async function deleteFiles({ platform, reportError }: ClientContext, names: string[]) {
  await Promise.all(names.map((name) => platform.files.deleteFile(name).catch(reportError)));
}

export async function evictMediaFiles(
  context: ClientContext,
  sql: Transaction,
  files: MediaFile[],
): Promise<void> {
  if (files.length === 0) return;
  const names = files.map(({ name }) => name);
  await deleteMediaFiles(sql, names);
  sql.afterCommit(() => {
    context.dispatch(mediaEvicted(files));
    void deleteFiles(context, names);
  });
}

/** Deletes the files that no row refers to. No import or download may be running. */
export async function deleteUnreferencedFiles(context: ClientContext): Promise<void> {
  const referencedNames = await context.database.read(
    async (sql) =>
      new Set([
        ...(await listMediaFiles(sql)).map(({ name }) => name),
        ...(await attachmentsTable.listAll(sql)).map(({ storedName }) => storedName),
      ]),
  );
  const names = await context.platform.files.listFiles();
  await deleteFiles(
    context,
    names.filter((name) => !referencedNames.has(name)),
  );
}
