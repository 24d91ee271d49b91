import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { OutboxEntry } from '@/database/outbox';
import { cacheLoaded, messagesStored } from './cache-actions';

/** Each plot's entries in queue order. A plot without entries has no key. */
type OutboxState = Record<string, OutboxEntry[]>;
type EntryReference = Pick<OutboxEntry, 'id' | 'plotId'>;

const initialState: OutboxState = {};

function upsertEntries(outbox: OutboxState, entries: OutboxEntry[]): OutboxState {
  for (const entry of entries) {
    const queue = (outbox[entry.plotId] ??= []);
    const index = queue.findIndex(({ id }) => id === entry.id);
    queue[index === -1 ? queue.length : index] = entry;
  }
  return outbox;
}

function removeEntries(outbox: OutboxState, entryIds: string[]): void {
  if (entryIds.length === 0) return;
  for (const [plotId, queue] of Object.entries(outbox)) {
    const remainingEntries = queue.filter(({ id }) => !entryIds.includes(id));
    if (remainingEntries.length === 0) delete outbox[plotId];
    else if (remainingEntries.length < queue.length) outbox[plotId] = remainingEntries;
  }
}

function findEntry(outbox: OutboxState, { id, plotId }: EntryReference) {
  return outbox[plotId]?.find((entry) => entry.id === id);
}

export const outboxSlice = createSlice({
  name: 'outbox',
  initialState,
  reducers: {
    entriesStored: (outbox, { payload }: PayloadAction<OutboxEntry[]>) =>
      upsertEntries(outbox, payload),
    entriesRemoved: (outbox, { payload }: PayloadAction<string[]>) =>
      removeEntries(outbox, payload),
    attemptStarted(outbox, { payload }: PayloadAction<EntryReference>) {
      const entry = findEntry(outbox, payload);
      if (entry) entry.status = 'sending';
      if (entry?.type === 'postRecommendation') entry.wasAttempted = true;
    },
    attemptEnded(outbox, { payload }: PayloadAction<EntryReference>) {
      const entry = findEntry(outbox, payload);
      if (entry?.status === 'sending') entry.status = 'queued';
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(cacheLoaded, (_, { payload }) => upsertEntries({}, payload.entries))
      .addCase(messagesStored, (outbox, { payload }) =>
        removeEntries(outbox, payload.deliveredEntryIds),
      ),
});

export const { entriesStored, entriesRemoved, attemptStarted, attemptEnded } = outboxSlice.actions;
