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

/** Resets the fields that were sent, in the transaction that queues them. */
export async function clearDraftFields(
  context: ClientContext,
  sql: Transaction,
  plotId: string,
  resetValues: DraftChanges,
): Promise<void> {
  const storedDraft = context.getState().drafts[plotId];
  // Every other reset value is the default, which needs no row.
  if (!storedDraft && !resetValues.isRetakeDeclined) return;
  const draft = storedDraft ?? { ...EMPTY_DRAFT, id: plotId };
  await draftsTable.upsertRows(sql, [{ ...draft, ...resetValues }]);
  sql.afterCommit(() => {
    const latestDraft = context.getState().drafts[plotId] ?? draft;
    if (latestDraft === draft)
      return context.dispatch(draftChanged({ id: plotId, ...resetValues }));
    // Text that was typed during the commit belongs to the next message.
    const typedText = latestDraft.text !== draft.text && { text: latestDraft.text };
    saveDraft(context, plotId, { ...resetValues, ...typedText }).catch(context.reportError);
  });
}
