import type { RootState } from './root-reducer';

/** For the offline banner. It is `false` until a connection attempt has failed. */
export const selectIsOffline = ({ connection }: RootState) =>
  !connection.hasNetwork || connection.socketStatus === 'unreachable';

/** New messages cannot be stored until the user frees space. */
export const selectIsStorageFull = (state: RootState) => state.connection.isStorageFull;

export const selectIsForeground = (state: RootState) => state.connection.isForeground;

/** Add it to `Date.now()` for the server's time. */
export const selectClockOffsetMs = (state: RootState) => state.settings.clockOffsetMs;
