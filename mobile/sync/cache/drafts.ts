import type { Transaction } from '@/database/connection';
import { draftsTable, EMPTY_DRAFT, type Draft } from '@/database/drafts';
import { draftChanged } from '@/store/slices/drafts';
import type { ClientContext } from '../context';

export type DraftChanges = Partial<Omit<Draft, 'id'>>;

/** Shows a change at once and then stores it. Of a burst of changes, only the last is written. */
export async function saveDraft(context: ClientContext, plotId: string, changes: DraftChanges) {
  context.dispatch(draftChanged({ id: plotId, ...changes }));
  const draft = context.getState().drafts[plotId];
  await context.database.read(async (sql) => {
    if (draft && draft === context.getState().drafts[plotId])
      await draftsTable.upsertRows(sql, [draft]);
  });
}

/** Changes a draft inside a transaction, such as the one that queues its content. */
export async function storeDraftChanges(
  context: ClientContext,
  sql: Transaction,
  plotId: string,
  changes: DraftChanges,
): Promise<void> {
  const draft = context.getState().drafts[plotId] ?? { ...EMPTY_DRAFT, id: plotId };
  await draftsTable.upsertRows(sql, [{ ...draft, ...changes }]);
  sql.afterCommit(() => {
    const latestDraft = context.getState().drafts[plotId] ?? draft;
    if (latestDraft === draft) return context.dispatch(draftChanged({ id: plotId, ...changes }));
    // Text that was typed during the commit belongs to the next message.
    const typedText = latestDraft.text !== draft.text && { text: latestDraft.text };
    saveDraft(context, plotId, { ...changes, ...typedText }).catch(context.reportError);
  });
}
