import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { DEFAULT_SETTINGS, type Settings } from '@/database/settings';
import { cacheLoaded } from './cache-actions';

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: DEFAULT_SETTINGS,
  reducers: {
    settingsChanged(settings, { payload }: PayloadAction<Partial<Settings>>) {
      Object.assign(settings, payload);
    },
  },
  extraReducers: (builder) => builder.addCase(cacheLoaded, (_, { payload }) => payload.settings),
});

export const { settingsChanged } = settingsSlice.actions;
