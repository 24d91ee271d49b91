import { LocalError } from './api-errors';
import type { Cancellation } from './cancellation';

/**
 * Runs `transfer`, and aborts it when `timeoutMs` passes without a call to `restartTimer` or when
 * one of `cancellations` is requested. A slow transfer that makes progress never times out.
 */
export function runWithStallTimeout<Result>(
  timeoutMs: number,
  cancellations: readonly (Cancellation | undefined)[],
  transfer: (signal: AbortSignal, restartTimer: (extraMs?: number) => void) => Promise<Result>,
): Promise<Result> {
  const controller = new AbortController();
  let timer: ReturnType<typeof setTimeout> | undefined;
  let isFinished = false;
  let listenerRemovers: (() => void)[] = [];

  return new Promise<Result>((resolve, reject) => {
    const abortTransfer = (error: LocalError) => {
      reject(error);
      controller.abort();
    };
    const restartTimer = (extraMs = 0) => {
      if (isFinished) return;
      const delayMs = timeoutMs + extraMs;
      clearTimeout(timer);
      timer = setTimeout(
        () => abortTransfer(new LocalError('timeout', `No progress for ${delayMs} ms`)),
        delayMs,
      );
    };
    const cancelTransfer = () =>
      abortTransfer(new LocalError('cancelled', 'The request was cancelled'));
    if (cancellations.some((cancellation) => cancellation?.isRequested)) return cancelTransfer();
    listenerRemovers = cancellations.flatMap(
      (cancellation) => cancellation?.addListener(cancelTransfer) ?? [],
    );
    restartTimer();
    transfer(controller.signal, restartTimer).then(resolve, reject);
  }).finally(() => {
    isFinished = true;
    clearTimeout(timer);
    for (const removeListener of listenerRemovers) removeListener();
  });
}
