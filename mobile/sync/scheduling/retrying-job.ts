import type { ClientContext } from '../context';
import { BackoffTimer } from './backoff';

/** Runs an idempotent task in the background, one run at a time, and retries it until it succeeds. */
export class RetryingJob {
  private readonly backoff: BackoffTimer;
  private isRunning = false;
  private isRequested = false;

  constructor(
    private readonly context: ClientContext,
    private readonly task: () => Promise<unknown>,
  ) {
    this.backoff = new BackoffTimer(context.options.retryBackoff);
    context.cancellation.addListener(() => this.backoff.reset());
  }

  /** Runs the task now, or once more after the current run. */
  requestRun(): void {
    this.backoff.reset();
    void this.runTask();
  }

  private async runTask(): Promise<void> {
    this.isRequested = true;
    if (this.isRunning) return;
    this.isRunning = true;
    const { cancellation, reportError } = this.context;
    while (this.isRequested && !cancellation.isRequested) {
      this.isRequested = false;
      try {
        await this.task();
      } catch (error) {
        reportError(error);
        if (!cancellation.isRequested) this.backoff.scheduleRetry(() => void this.runTask());
      }
    }
    this.isRunning = false;
  }
}
