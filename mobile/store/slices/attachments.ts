import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Attachment } from '@/database/attachments';
import { cacheLoaded, indexById } from './cache-actions';

interface AttachmentsState {
  /** In the order in which they were added. */
  byId: Record<string, Attachment>;
  /** Kept apart from `byId`, so that progress re-renders only its indicator. */
  uploadedFractions: Record<string, number>;
}

const initialState: AttachmentsState = { byId: {}, uploadedFractions: {} };

export const attachmentsSlice = createSlice({
  name: 'attachments',
  initialState,
  reducers: {
    attachmentsStored(state, { payload }: PayloadAction<Attachment[]>) {
      Object.assign(state.byId, indexById(payload));
    },
    attachmentsRemoved(state, { payload }: PayloadAction<string[]>) {
      for (const id of payload) {
        delete state.byId[id];
        delete state.uploadedFractions[id];
      }
    },
    uploadProgressed(state, { payload }: PayloadAction<{ id: string; fraction: number }>) {
      if (payload.id in state.byId) state.uploadedFractions[payload.id] = payload.fraction;
    },
  },
  extraReducers: (builder) =>
    builder.addCase(cacheLoaded, (_, { payload }) => ({
      ...initialState,
      byId: indexById(payload.attachments),
    })),
});

export const { attachmentsStored, attachmentsRemoved, uploadProgressed } = attachmentsSlice.actions;
