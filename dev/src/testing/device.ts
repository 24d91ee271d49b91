import { randomUUID } from 'node:crypto';
import type { Message } from '@plotside/contract';
import initSqlJs, { type Database } from 'sql.js';
import { createClient, type AppDispatch, type Client } from '@/store/create-client';
import { selectHasSendableEntries } from '@/store/outbox';
import type { RootState } from '@/store/root-reducer';
import type { SyncOptions } from '@/sync/context';
import { isFeedStale } from '@/sync/plots/feed-tasks';
import type { TestAccount } from './accounts';
import { MemoryFileStore } from './device-files';
import {
  bindToProcess,
  createMemorySecureStore,
  createSqliteConnection,
  queryRows,
} from './device-process';

export interface DeviceSettings {
  /** Signs in with this account's token. */
  account?: TestAccount;
  /** The defaults are the app's. */
  options?: Partial<SyncOptions>;
  /** How far the device's clock is ahead. */
  clockSkewMs?: number;
  timeZone?: string;
}

const WAIT_TIMEOUT_MS = 45_000;

/** Whether the device has sent everything that it can, and fetched everything that it knows of. */
export function isSynchronized(state: RootState): boolean {
  return (
    state.connection.isReconciled &&
    !selectHasSendableEntries(state) &&
    Object.values(state.plots).every(
      (plot) => !isFeedStale(plot) && plot.readSequence === plot.serverReadSequence,
    )
  );
}

/** A phone that runs the app's real client without screens. Its storage outlives the app process. */
export class SimulatedDevice {
  readonly files = new MemoryFileStore();
  readonly secureItems = new Map<string, string>();
  /** What the client logged as a defect. */
  readonly errors: unknown[] = [];
  isBackgroundTaskScheduled = false;
  clockSkewMs: number;
  client!: Client;
  private isOnline = true;
  private process = new AbortController();

  constructor(
    private readonly apiUrl: string,
    readonly database: Database,
    private readonly settings: DeviceSettings,
  ) {
    this.clockSkewMs = settings.clockSkewMs ?? 0;
  }

  get dispatch(): AppDispatch {
    return this.client.store.dispatch;
  }

  get state(): RootState {
    return this.client.store.getState();
  }

  async launchApp(): Promise<void> {
    const { options, timeZone = 'UTC' } = this.settings;
    const { signal } = (this.process = new AbortController());
    this.client = await createClient({
      apiUrl: this.apiUrl,
      sqlite: bindToProcess(createSqliteConnection(this.database), signal),
      platform: {
        files: bindToProcess(this.files, signal),
        secureStore: bindToProcess(createMemorySecureStore(this.secureItems), signal),
        push: { dismissNotifications: () => Promise.resolve() },
        backgroundTask: {
          setScheduled: (isScheduled) =>
            Promise.resolve(void (this.isBackgroundTaskScheduled = isScheduled)),
        },
      },
      generateId: randomUUID,
      getTimeZone: () => timeZone,
      getDeviceTime: () => Date.now() + this.clockSkewMs,
      isOnline: this.isOnline,
      logError: (error) => this.errors.push(error),
      options,
    });
  }

  /** Ends the process at once: its open transaction is lost, and its running thunks stay pending. */
  killApp(): void {
    this.process.abort();
    void this.client.stop();
    // The savepoint starts a transaction unless one is open, so that `rollback` always has one.
    this.database.exec('savepoint kill; rollback');
  }

  restartApp(): Promise<void> {
    this.killApp();
    return this.launchApp();
  }

  /** Reports a change of the network, as NetInfo would. It lasts across restarts. */
  setOnline(isOnline: boolean): void {
    this.isOnline = isOnline;
    this.client.setOnline(isOnline);
  }

  /** Starts a session with the account's token, bypassing the one-time code. */
  async signIn(account: TestAccount): Promise<void> {
    const session = { token: account.token, user: await account.callRoute('getProfile') };
    await this.dispatch((_dispatch, _getState, { sessions }) => sessions.signIn(session));
  }

  /** Resolves to the first truthy result of `selector`. */
  waitForState<Value>(
    selector: (state: RootState) => Value,
    timeoutMs = WAIT_TIMEOUT_MS,
  ): Promise<NonNullable<Value>> {
    const timeoutError = new Error(`No state matched ${String(selector)} within ${timeoutMs} ms`);
    return new Promise((resolve, reject) => {
      const checkState = () => {
        const value = selector(this.state);
        if (!value) return;
        clearTimeout(timer);
        unsubscribe();
        resolve(value);
      };
      const unsubscribe = this.client.store.subscribe(checkState);
      const timer = setTimeout(() => {
        unsubscribe();
        reject(timeoutError);
      }, timeoutMs);
      checkState();
    });
  }

  async waitUntilSynchronized(timeoutMs?: number): Promise<void> {
    await this.waitForState(isSynchronized, timeoutMs);
  }

  /** Reads a plot's messages from SQLite, in feed order. */
  listCachedMessages(plotId: string): Message[] {
    const source = 'select data from messages where plot_id = ? order by sequence';
    return queryRows<{ data: string }>(this.database, source, [plotId]).map(
      ({ data }) => JSON.parse(data) as Message,
    );
  }

  /** Kills the app and frees its database. */
  stop(): void {
    this.killApp();
    this.database.close();
  }
}

/** Installs and launches the app on a new device. `apiUrl` is a server's or a `Link`'s. */
export async function startDevice(
  apiUrl: string,
  settings: DeviceSettings = {},
): Promise<SimulatedDevice> {
  const device = new SimulatedDevice(apiUrl, new (await initSqlJs()).Database(), settings);
  await device.launchApp();
  if (settings.account) await device.signIn(settings.account);
  return device;
}
