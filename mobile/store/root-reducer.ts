import { combineSlices } from '@reduxjs/toolkit';
import { baseApi } from './base-api';
import { attachmentsSlice } from './slices/attachments';
import { connectionSlice } from './slices/connection';
import { draftsSlice } from './slices/drafts';
import { feedsSlice } from './slices/feeds';
import { lookupsSlice } from './slices/lookups';
import { mediaSlice } from './slices/media';
import { outboxSlice } from './slices/outbox';
import { plotsSlice } from './slices/plots';
import { settingsSlice } from './slices/settings';

export const rootReducer = combineSlices(
  attachmentsSlice,
  connectionSlice,
  draftsSlice,
  feedsSlice,
  lookupsSlice,
  mediaSlice,
  outboxSlice,
  plotsSlice,
  settingsSlice,
  baseApi,
);

export type RootState = ReturnType<typeof rootReducer>;
