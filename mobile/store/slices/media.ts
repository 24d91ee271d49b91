import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { MediaFile, MediaVariant } from '@/database/media-files';
import { cacheLoaded } from './cache-actions';

type FileReference = Pick<MediaFile, 'key' | 'variant'>;

/** The local URIs that this process has resolved, by media key or attachment id. */
const initialState: Record<MediaVariant, Record<string, string>> = { thumbnail: {}, full: {} };

export const mediaSlice = createSlice({
  name: 'media',
  initialState,
  reducers: {
    mediaResolved(uris, { payload }: PayloadAction<FileReference & { uri: string }>) {
      uris[payload.variant][payload.key] = payload.uri;
    },
    mediaEvicted(uris, { payload }: PayloadAction<FileReference[]>) {
      for (const { key, variant } of payload) delete uris[variant][key];
    },
  },
  extraReducers: (builder) =>
    builder.addCase(cacheLoaded, (_, { payload }) => ({
      ...initialState,
      full: payload.attachmentUris,
    })),
});

export const { mediaResolved, mediaEvicted } = mediaSlice.actions;
