import { isTimeZone, type UpdateProfileRequest, type User } from '@plotside/contract';
import { Mutex } from 'async-mutex';
import { ignoreErrorCode } from '@/services/api-errors';
import { saveSettings } from '../cache/settings';
import type { SessionContext } from '../context';

/** Reads and writes the profile one request at a time, so that no older response overwrites a newer. */
export class ProfileSync {
  private readonly mutex = new Mutex();

  constructor(private readonly context: SessionContext) {}

  updateProfile(changes: UpdateProfileRequest): Promise<User> {
    return this.mutex.runExclusive(async () => {
      const user = await this.sendChanges({ ...this.getDeviceChanges(), ...changes });
      if (changes.language) await saveSettings(this.context, { language: changes.language });
      return user;
    });
  }

  /** Fetches the profile, then sends the device's language and time zone if they differ from it. */
  refreshProfile(): Promise<void> {
    const { api, getState } = this.context;
    return this.mutex.runExclusive(async () => {
      const response = await api.fetchIfChanged('getProfile', getState().settings.userEtag);
      if (response)
        await saveSettings(this.context, { user: response.body, userEtag: response.etag });
      const changes = this.getDeviceChanges();
      if (Object.keys(changes).length === 0) return;
      // The server may not know a time zone that is newer than its own database.
      await this.sendChanges(changes).catch(ignoreErrorCode('invalidRequest'));
    });
  }

  private getDeviceChanges(): UpdateProfileRequest {
    const { user, language } = this.context.getState().settings;
    const timeZone = this.context.getTimeZone();
    return {
      ...(language && language !== user?.language && { language }),
      ...(timeZone !== user?.timeZone && isTimeZone(timeZone) && { timeZone }),
    };
  }

  private async sendChanges(body: UpdateProfileRequest): Promise<User> {
    const user = await this.context.api.callRoute('updateProfile', { body });
    await saveSettings(this.context, { user, userEtag: null });
    return user;
  }
}
