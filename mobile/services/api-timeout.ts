import { LocalError } from './api-errors';

/**
 * Runs `transfer`, and aborts it when `timeoutMs` passes without a call to `restartTimer` or when
 * one of `signals` is aborted. A slow transfer that makes progress never times out.
 */
export function runWithStallTimeout<Result>(
  timeoutMs: number,
  signals: readonly (AbortSignal | undefined)[],
  transfer: (signal: AbortSignal, restartTimer: (extraMs?: number) => void) => Promise<Result>,
): Promise<Result> {
  const controller = new AbortController();
  let timer: ReturnType<typeof setTimeout> | undefined;
  let isSettled = false;
  let cancelTransfer: () => void;

  return new Promise<Result>((resolve, reject) => {
    const abortTransfer = (error: LocalError) => {
      reject(error);
      controller.abort();
    };
    const restartTimer = (extraMs = 0) => {
      if (isSettled) return;
      clearTimeout(timer);
      timer = setTimeout(
        () => abortTransfer(new LocalError('timeout', `No progress for ${timeoutMs + extraMs} ms`)),
        timeoutMs + extraMs,
      );
    };
    cancelTransfer = () => abortTransfer(new LocalError('cancelled', 'The request was cancelled'));
    if (signals.some((signal) => signal?.aborted)) return cancelTransfer();
    for (const signal of signals) signal?.addEventListener('abort', cancelTransfer);
    restartTimer();
    transfer(controller.signal, restartTimer).then(resolve, reject);
  }).finally(() => {
    isSettled = true;
    clearTimeout(timer);
    for (const signal of signals) signal?.removeEventListener('abort', cancelTransfer);
  });
}
