import { Mutex } from 'async-mutex';
import { ignoreErrorCode } from '@/services/api-errors';
import type { ClientContext } from '../context';
import { RetryingJob } from '../scheduling/retrying-job';

const TOKEN_KEY = 'plotside.token';
const RETIRED_TOKENS_KEY = 'plotside.retiredTokens';

/** Keeps the session's token, and each signed-out token until the server has revoked it. */
export class TokenStore {
  private readonly mutex = new Mutex();
  readonly revocationJob: RetryingJob;

  constructor(private readonly context: ClientContext) {
    this.revocationJob = new RetryingJob(context, () => this.revokeRetiredTokens());
  }

  readToken(): Promise<string | null> {
    return this.context.platform.secureStore.getItem(TOKEN_KEY);
  }

  saveToken(token: string): Promise<void> {
    return this.context.platform.secureStore.setItem(TOKEN_KEY, token);
  }

  /** Stops using the token. It is revoked, with its push registration, at the next connection. */
  async retireToken(): Promise<void> {
    const token = await this.readToken();
    if (token) {
      await this.updateRetiredTokens((tokens) => [...tokens, token]);
      await this.context.platform.secureStore.deleteItem(TOKEN_KEY);
    }
    this.revocationJob.requestRun();
  }

  private async readRetiredTokens(): Promise<string[]> {
    const json = await this.context.platform.secureStore.getItem(RETIRED_TOKENS_KEY);
    return JSON.parse(json ?? '[]') as string[];
  }

  private updateRetiredTokens(update: (tokens: string[]) => string[]): Promise<void> {
    const { secureStore } = this.context.platform;
    return this.mutex.runExclusive(async () => {
      const tokens = update(await this.readRetiredTokens());
      if (tokens.length === 0) await secureStore.deleteItem(RETIRED_TOKENS_KEY);
      else await secureStore.setItem(RETIRED_TOKENS_KEY, JSON.stringify(tokens));
    });
  }

  private async revokeRetiredTokens(): Promise<void> {
    const { api, getState } = this.context;
    if (!getState().connection.hasNetwork) return;
    for (const token of await this.readRetiredTokens()) {
      await api
        .extendOptions({ token })
        .callRoute('signOut')
        .catch(ignoreErrorCode('unauthorized'));
      await this.updateRetiredTokens((tokens) => tokens.filter((other) => other !== token));
    }
  }
}
