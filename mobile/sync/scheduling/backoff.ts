export interface BackoffOptions {
  initialMs: number;
  maximumMs: number;
  /** Each delay is shortened by a random fraction of at most this. */
  jitter: number;
}

/** A timer whose delay doubles from `initialMs` up to `maximumMs`. */
export class BackoffTimer {
  private attemptCount = 0;
  private timer: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly options: BackoffOptions) {}

  get isPending(): boolean {
    return this.timer !== undefined;
  }

  /** Calls `callback` after the next delay, or after `delayMs` if given. Replaces a pending call. */
  scheduleRetry(callback: () => void, delayMs = this.takeNextDelay()): void {
    clearTimeout(this.timer);
    this.timer = setTimeout(() => {
      this.timer = undefined;
      callback();
    }, delayMs);
  }

  /** Cancels the pending call and starts again from `initialMs`. */
  reset(): void {
    clearTimeout(this.timer);
    this.timer = undefined;
    this.attemptCount = 0;
  }

  private takeNextDelay(): number {
    const { initialMs, maximumMs, jitter } = this.options;
    return Math.min(initialMs * 2 ** this.attemptCount++, maximumMs) * (1 - jitter * Math.random());
  }
}
