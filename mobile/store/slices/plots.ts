import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { CachedPlot } from '@/database/plots';
import { cacheLoaded, indexById, plotsRemoved } from './cache-actions';

const initialState: Record<string, CachedPlot> = {};

export const plotsSlice = createSlice({
  name: 'plots',
  initialState,
  reducers: {
    plotsStored(plots, { payload }: PayloadAction<CachedPlot[]>) {
      Object.assign(plots, indexById(payload));
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(cacheLoaded, (_, { payload }) => indexById(payload.plots))
      .addCase(plotsRemoved, (plots, { payload }) => {
        for (const plotId of payload) delete plots[plotId];
      }),
});

export const { plotsStored } = plotsSlice.actions;
