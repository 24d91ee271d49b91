import type { Session, User } from '@plotside/contract';
import { Mutex } from 'async-mutex';
import { LocalError } from '@/services/api-errors';
import { cacheLoaded } from '@/store/slices/cache-actions';
import { readCacheSnapshot } from '../cache/snapshot';
import type { ClientContext } from '../context';
import { SyncEngine } from '../engine';
import { deleteUnreferencedFiles } from '../media/eviction';
import { resetAccountData } from './account-data';
import { TokenStore } from './token-store';

/** Starts and ends sessions, one transition at a time. Each session has its own `SyncEngine`. */
export class SessionManager {
  private readonly mutex = new Mutex();
  private readonly tokens: TokenStore;
  private engine: SyncEngine | null = null;
  /** Kept until a sign-in succeeds, so that a code whose response was lost works again. */
  private verificationClientId: string | undefined;

  constructor(private readonly context: ClientContext) {
    this.tokens = new TokenStore(context);
    context.cancellation.addListener(() => this.stopEngine());
  }

  /** Calls `task` with the session's engine: synchronously, unless a sign-in is still being stored. */
  async runWithEngine<Result>(
    task: (engine: SyncEngine) => Result | Promise<Result>,
  ): Promise<Result> {
    if (!this.engine) await this.mutex.waitForUnlock();
    if (!this.engine) throw new LocalError('cancelled', 'No user is signed in');
    return task(this.engine);
  }

  /** Loads the cache into the store, and resumes the stored session if it is whole. */
  async restoreSession(): Promise<void> {
    const { context } = this;
    const snapshot = await context.database.read((sql) => readCacheSnapshot(context, sql));
    context.dispatch(cacheLoaded(snapshot));
    await deleteUnreferencedFiles(context);
    const { user } = snapshot.settings;
    // The iOS keychain outlives a reinstall, which leaves a token without a database.
    if (!user) return this.tokens.retireToken();
    const token = await this.tokens.readToken();
    if (token) this.startEngine({ token, user });
    else await resetAccountData(context, { outboxOwnerId: user.id });
  }

  async verifyOtp(contact: string, code: string): Promise<User> {
    const clientId = (this.verificationClientId ??= this.context.generateId());
    const session = await this.context.api.callRoute('verifyOtp', {
      body: { clientId, contact, code },
    });
    await this.signIn(session);
    this.verificationClientId = undefined;
    return session.user;
  }

  signIn({ token, user }: Session): Promise<void> {
    return this.mutex.runExclusive(async () => {
      this.stopEngine();
      await this.tokens.retireToken();
      await this.tokens.saveToken(token);
      const language = this.context.getState().settings.language ?? user.language;
      await resetAccountData(this.context, { user, language, outboxOwnerId: user.id });
      this.startEngine({ token, user });
    });
  }

  /** Clears the device. Only the outbox of `outboxOwnerId` is kept, for that user's next sign-in. */
  signOut(outboxOwnerId: string | null = null): Promise<void> {
    this.stopEngine();
    return this.mutex.runExclusive(async () => {
      // A sign-in that was being stored has started another engine meanwhile.
      this.stopEngine();
      const { platform, reportError } = this.context;
      // In this order a full device has room for the retired token, and an app kill in between
      // leaves a token without a user, which the next start retires.
      await resetAccountData(this.context, { outboxOwnerId }).finally(() =>
        this.tokens.retireToken(),
      );
      await platform.push.dismissNotifications().catch(reportError);
    });
  }

  /** Retries everything that waits for a connection, without its backoff. */
  resumeSync(): void {
    this.tokens.revocationJob.requestRun();
    this.engine?.resumeSync();
  }

  private startEngine(session: Session): void {
    if (this.context.cancellation.isRequested) return;
    const engine = new SyncEngine(this.context, session, () => {
      if (this.engine === engine) this.signOut(session.user.id).catch(this.context.reportError);
    });
    this.engine = engine;
    this.resumeSync();
  }

  private stopEngine(): void {
    this.engine?.stop();
    this.engine = null;
  }
}
