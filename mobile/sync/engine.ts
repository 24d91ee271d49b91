import type { Device, Session } from '@plotside/contract';
import { Cancellation } from '@/services/cancellation';
import { Connection } from './connection';
import type { ClientContext, SessionContext } from './context';
import { DraftPhotoChecker } from './media/draft-photo-checker';
import { MediaCache } from './media/media-cache';
import { createPrefetchTask } from './media/prefetch';
import { ThumbnailEvents } from './media/thumbnail-events';
import { Uploader } from './media/uploader';
import { OutboxProcessor } from './outbox/processor';
import { createBackfillTask, createCatchUpTask } from './plots/feed-tasks';
import { createReadCursorTask } from './plots/read-cursors';
import { Reconciler } from './plots/reconciler';
import { createPlotJob } from './scheduling/plot-job';
import { RetryingJob } from './scheduling/retrying-job';
import { observeState } from './scheduling/state-observers';
import { ProfileSync } from './session/profile';

/**
 * The background work of one session. The workers derive what is due from the store, so a write to
 * the cache or the outbox is all it takes to start one.
 */
export class SyncEngine {
  readonly context: SessionContext;
  readonly profile: ProfileSync;
  readonly mediaCache: MediaCache;
  /** Sends the push registration and refreshes the profile. */
  readonly accountJob: RetryingJob;
  private readonly connection: Connection;
  private readonly reconciler: Reconciler;
  private unregisteredDevice: Device | null = null;

  constructor(clientContext: ClientContext, { token, user }: Session, onUnauthorized: () => void) {
    const cancellation = new Cancellation();
    const context: SessionContext = {
      ...clientContext,
      userId: user.id,
      cancellation,
      api: clientContext.api.extendOptions({ token, cancellation, onUnauthorized }),
      database: clientContext.database.bindToCancellation(cancellation),
    };
    this.context = context;
    this.connection = new Connection(context, token, onUnauthorized);
    this.reconciler = new Reconciler(context, this.connection.socket);
    this.profile = new ProfileSync(context);
    this.mediaCache = new MediaCache(context, new ThumbnailEvents(context, this.connection.socket));
    this.accountJob = new RetryingJob(context, () => this.syncAccount());
    this.connection.socket.on('connect', () => this.resumeSync());
    const refreshTimer = setInterval(() => this.resumeSync(), context.options.refreshIntervalMs);
    cancellation.addListener(() => clearInterval(refreshTimer));

    const uploader = new Uploader(context);
    const outbox = new OutboxProcessor(context, this.connection, uploader);
    const draftPhotos = new DraftPhotoChecker(context, uploader);
    const plotJobs = [
      createCatchUpTask(context),
      createReadCursorTask(context),
      createPrefetchTask(context, this.mediaCache),
      createBackfillTask(context),
    ].map((task) => createPlotJob(context, task));

    const runPlotJobs = () => plotJobs.forEach((job) => job.requestRun());
    observeState(context, (state) => state.plots, runPlotJobs);
    observeState(context, (state) => state.lookups.recommendations, runPlotJobs);
    observeState(
      context,
      (state) => state.connection.plotListFetchCount,
      () => [outbox, draftPhotos, ...plotJobs].forEach((job) => job.requestRun()),
    );
  }

  /** Connects if needed, refreshes the plot list and the profile, and then resets every backoff. */
  resumeSync(): void {
    if (!this.connection.socket.connected) return this.connection.connectNow();
    this.reconciler.requestRun();
    this.accountJob.requestRun();
  }

  /** Like `resumeSync`, but resolves once the plot list is stored, and rejects if it cannot be. */
  refreshNow(): Promise<void> {
    this.connection.connectNow();
    this.accountJob.requestRun();
    return this.reconciler.refreshPlotList();
  }

  registerDevice(device: Device): void {
    this.unregisteredDevice = device;
    this.accountJob.requestRun();
  }

  stop(): void {
    this.context.cancellation.cancel();
  }

  private async syncAccount(): Promise<void> {
    if (!this.connection.socket.connected) return;
    await this.profile.refreshProfile();
    const device = this.unregisteredDevice;
    if (!device) return;
    await this.context.api.callRoute('registerDevice', { body: device });
    if (this.unregisteredDevice === device) this.unregisteredDevice = null;
  }
}
