import { limits } from '@plotside/contract';
import type { OutboxEntry } from '@/database/outbox';
import { getErrorCode } from '@/services/api-errors';
import { attemptEnded, attemptStarted } from '@/store/slices/outbox';
import type { Connection } from '../connection';
import type { SessionContext } from '../context';
import type { Uploader } from '../media/uploader';
import { BackoffTimer } from '../scheduling/backoff';
import { observeState } from '../scheduling/state-observers';
import { deliverEntry } from './delivery';
import { findNextEntry, saveFailureCode } from './entries';
import { getRequestedDelayMs, isCountedFailure, isPermanentFailure } from './retry-policy';

interface RetryState {
  backoff: BackoffTimer;
  failureCount: number;
}

/**
 * Sends the outbox: each plot's entries in order, and the plots independently.
 *
 *     queued  -> sending   the entry is next in its plot, and the plot list is reconciled
 *     sending -> queued    a transient error (retried with backoff), or an app kill
 *     sending -> failed    a permanent error, or the fifth counted failure
 *     failed  -> queued    the user retries
 *     any     -> sent      its message arrives, in an ack, an event or a page; the entry is deleted
 *
 * Every attempt carries the entry's id as `clientId`, so a repeat stores nothing twice.
 */
export class OutboxProcessor {
  private readonly sendingPlotIds = new Set<string>();
  private readonly retriesByEntry = new Map<string, RetryState>();

  constructor(
    private readonly context: SessionContext,
    private readonly connection: Connection,
    private readonly uploader: Uploader,
  ) {
    context.cancellation.addListener(() => this.resetBackoffs());
    observeState(
      context,
      (state) => state.outbox,
      () => this.startAttempts(),
    );
  }

  /** Retries every waiting entry now. */
  requestRun(): void {
    this.resetBackoffs();
    this.startAttempts();
  }

  private resetBackoffs(): void {
    for (const { backoff } of this.retriesByEntry.values()) backoff.reset();
  }

  private startAttempts(): void {
    const { outbox, connection } = this.context.getState();
    if (!connection.isReconciled || this.context.cancellation.isRequested) return;
    for (const plotEntries of Object.values(outbox)) {
      const entry = findNextEntry(plotEntries);
      if (!entry || this.sendingPlotIds.has(entry.plotId)) continue;
      if (!this.retriesByEntry.get(entry.id)?.backoff.isPending) void this.runAttempt(entry);
    }
  }

  private async runAttempt(entry: OutboxEntry): Promise<void> {
    const { dispatch, options, cancellation, reportError } = this.context;
    const retry = this.retriesByEntry.get(entry.id) ?? {
      backoff: new BackoffTimer(options.retryBackoff),
      failureCount: 0,
    };
    this.retriesByEntry.set(entry.id, retry);
    this.sendingPlotIds.add(entry.plotId);
    dispatch(attemptStarted(entry));
    try {
      await this.sendEntry(entry, retry);
      this.retriesByEntry.delete(entry.id);
    } catch (error) {
      reportError(error);
      if (cancellation.isRequested) return;
      retry.backoff.scheduleRetry(() => this.startAttempts(), getRequestedDelayMs(error));
    }
    dispatch(attemptEnded(entry));
    this.sendingPlotIds.delete(entry.plotId);
    this.startAttempts();
  }

  /** Resolves once the entry is sent or failed. Rejects if it is to be retried. */
  private async sendEntry(entry: OutboxEntry, retry: RetryState): Promise<void> {
    const media = entry.type === 'sendMessage' ? entry.content.media : [];
    let mediaKeys: string[] | undefined;
    try {
      mediaKeys = await Promise.all(media.map(({ key }) => this.uploader.uploadAttachment(key)));
      await deliverEntry(this.context, this.connection, entry, mediaKeys);
    } catch (error) {
      const isUploadError = mediaKeys === undefined;
      if (!isUploadError && (await isCountedFailure(this.context.api, error))) retry.failureCount++;
      if (!isPermanentFailure(error) && retry.failureCount < limits.sendFailures) throw error;
      await saveFailureCode(this.context, [entry.id], getErrorCode(error));
    }
  }
}
