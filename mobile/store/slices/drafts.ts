import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { EMPTY_DRAFT, type Draft } from '@/database/drafts';
import { cacheLoaded, indexById, plotsRemoved } from './cache-actions';

const initialState: Record<string, Draft> = {};

export const draftsSlice = createSlice({
  name: 'drafts',
  initialState,
  reducers: {
    draftChanged(drafts, { payload }: PayloadAction<Partial<Draft> & Pick<Draft, 'id'>>) {
      drafts[payload.id] = { ...EMPTY_DRAFT, ...drafts[payload.id], ...payload };
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(cacheLoaded, (_, { payload }) => indexById(payload.drafts))
      .addCase(plotsRemoved, (drafts, { payload }) => {
        for (const plotId of payload) delete drafts[plotId];
      }),
});

export const { draftChanged } = draftsSlice.actions;
