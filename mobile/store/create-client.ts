import { configureStore } from '@reduxjs/toolkit';
import { Database, type SqliteConnection } from '@/database/connection';
import { migrateDatabase } from '@/database/migrations';
import { ApiClient } from '@/services/api-client';
import { getErrorCode } from '@/services/api-errors';
import { Cancellation } from '@/services/cancellation';
import { recordServerTime } from '@/sync/clock';
import { DEFAULT_SYNC_OPTIONS, type ClientContext, type SyncOptions } from '@/sync/context';
import { observeState, waitForState } from '@/sync/scheduling/state-observers';
import { SessionManager } from '@/sync/session/session-manager';
import { baseApi } from './base-api';
import { selectHasSendableEntries } from './outbox';
import { rootReducer } from './root-reducer';
import { foregroundChanged, networkChanged } from './slices/connection';
import type { ClientServices } from './thunk';

export interface ClientDependencies extends Pick<
  ClientContext,
  'apiUrl' | 'platform' | 'getTimeZone'
> {
  sqlite: SqliteConnection;
  /** Returns a random lower-case UUID. */
  generateId: () => string;
  /** Whether the device has a network at start. The default is `true`. */
  isOnline?: boolean;
  getDeviceTime?: () => number;
  /** Receives the errors that indicate a defect. The default is `console.error`. */
  logError?: (error: unknown) => void;
  options?: Partial<SyncOptions>;
}

export type AppStore = ReturnType<typeof createStore>;
export type AppDispatch = AppStore['dispatch'];

export interface Client {
  store: AppStore;
  setOnline: (isOnline: boolean) => void;
  setForeground: (isForeground: boolean) => void;
  /** Connects and sends the outbox. Resolves within `flushTimeoutMs`, to whether nothing is left to send. */
  flushOutbox: () => Promise<boolean>;
  /** Cancels all work, and resolves once the database is idle. It does not close `sqlite`. */
  stop: () => Promise<void>;
}

function createStore(services: ClientServices) {
  return configureStore({
    reducer: rootReducer,
    // Both checks walk every cached plot and message on each action.
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: services },
        immutableCheck: false,
        serializableCheck: false,
      }).concat(baseApi.middleware),
  });
}

/** Keeps the background task and the query cache in line with the store. */
function startStoreEffects(context: ClientContext): void {
  const { platform, dispatch, getState, reportError } = context;
  const scheduleTask = (isScheduled: boolean) =>
    void platform.backgroundTask.setScheduled(isScheduled).catch(reportError);
  scheduleTask(selectHasSendableEntries(getState()));
  observeState(context, selectHasSendableEntries, scheduleTask);
  observeState(
    context,
    (state) => state.settings.user?.id,
    () => dispatch(baseApi.util.resetApiState()),
  );
  observeState(
    context,
    ({ connection, settings }) =>
      settings.user ? connection.socketStatus === 'connected' : connection.hasNetwork,
    (isConnected) => isConnected && dispatch(baseApi.internalActions.onOnline()),
  );
}

/**
 * Builds the store and starts synchronization. Resolves once the cache is loaded, without waiting
 * for the network. A database must have only one running client.
 */
export async function createClient(dependencies: ClientDependencies): Promise<Client> {
  const {
    platform,
    generateId,
    getTimeZone,
    getDeviceTime = Date.now,
    logError = console.error,
  } = dependencies;
  const apiUrl = dependencies.apiUrl.replace(/\/+$/, '');
  const options = { ...DEFAULT_SYNC_OPTIONS, ...dependencies.options };
  const cancellation = new Cancellation();
  const database = new Database(dependencies.sqlite);
  await migrateDatabase(database);

  const context: ClientContext = {
    apiUrl,
    api: new ApiClient({
      baseUrl: apiUrl,
      timeoutMs: options.requestTimeoutMs,
      cancellation,
      onServerTime: (serverTimeMs, elapsedMs) => recordServerTime(context, serverTimeMs, elapsedMs),
    }),
    database: database.bindToCancellation(cancellation),
    platform,
    options,
    cancellation,
    dispatch: (action) => void store.dispatch(action),
    getState: () => store.getState(),
    subscribe: (listener) => store.subscribe(listener),
    generateId,
    getTimeZone,
    getDeviceTime,
    reportError(error) {
      if (getErrorCode(error) === 'unexpected') logError(error);
    },
  };
  const sessions = new SessionManager(context);
  const store: AppStore = createStore({ context, sessions });
  store.dispatch(networkChanged(dependencies.isOnline ?? true));
  await sessions.restoreSession();
  startStoreEffects(context);

  return {
    store,
    setOnline(isOnline) {
      if (isOnline === store.getState().connection.hasNetwork) return;
      store.dispatch(networkChanged(isOnline));
      if (isOnline) sessions.resumeSync();
    },
    setForeground(isForeground) {
      if (isForeground === store.getState().connection.isForeground) return;
      store.dispatch(foregroundChanged(isForeground));
      if (isForeground) sessions.resumeSync();
    },
    flushOutbox() {
      store.dispatch(networkChanged(true));
      sessions.resumeSync();
      return waitForState(
        context,
        (state) => !selectHasSendableEntries(state),
        options.flushTimeoutMs,
      );
    },
    stop() {
      cancellation.cancel();
      return database.read(() => Promise.resolve());
    },
  };
}
