import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { ClientError } from '@/services/api-errors';
import { cacheLoaded } from './cache-actions';

interface ConnectionState {
  hasNetwork: boolean;
  isForeground: boolean;
  /** Whether the last attempt to store messages or plots found no room. */
  isStorageFull: boolean;
  /** `unreachable` lasts from a failed handshake until one succeeds. */
  socketStatus: 'connecting' | 'connected' | 'unreachable';
  /** Whether a plot list that was requested during the current connection is stored. */
  isReconciled: boolean;
  plotListFetchCount: number;
  plotListError: ClientError | null;
}

const initialState: ConnectionState = {
  hasNetwork: true,
  isForeground: true,
  isStorageFull: false,
  socketStatus: 'connecting',
  isReconciled: false,
  plotListFetchCount: 0,
  plotListError: null,
};

export const connectionSlice = createSlice({
  name: 'connection',
  initialState,
  reducers: {
    networkChanged(state, { payload }: PayloadAction<boolean>) {
      state.hasNetwork = payload;
    },
    foregroundChanged(state, { payload }: PayloadAction<boolean>) {
      state.isForeground = payload;
    },
    storageStatusChanged(state, { payload }: PayloadAction<boolean>) {
      state.isStorageFull = payload;
    },
    socketStatusChanged(state, { payload }: PayloadAction<ConnectionState['socketStatus']>) {
      if (payload !== 'connecting' || state.socketStatus === 'connected')
        state.socketStatus = payload;
      state.isReconciled = false;
    },
    plotListFetched(state, { payload }: PayloadAction<{ isReconciled: boolean }>) {
      state.isReconciled = payload.isReconciled;
      state.plotListFetchCount++;
      state.plotListError = null;
    },
    plotListFailed(state, { payload }: PayloadAction<ClientError>) {
      state.plotListError = payload;
    },
  },
  extraReducers: (builder) =>
    builder.addCase(cacheLoaded, (state, { payload }) => {
      if (!payload.settings.user) state.socketStatus = 'connecting';
      state.plotListError = null;
    }),
});

export const {
  networkChanged,
  foregroundChanged,
  storageStatusChanged,
  socketStatusChanged,
  plotListFetched,
  plotListFailed,
} = connectionSlice.actions;
