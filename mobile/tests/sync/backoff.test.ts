import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { runWithStallTimeout } from '@/services/api-timeout';
import { DEFAULT_SYNC_OPTIONS } from '@/sync/context';
import { BackoffTimer } from '@/sync/scheduling/backoff';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

function measureDelaySec(backoff) {
  const startTime = Date.now();
  backoff.scheduleRetry(() => undefined);
  vi.runAllTimers();
  return (Date.now() - startTime) / 1000;
}

test('retries wait 2, 4, 8 and up to 60 seconds, and 2 again after a reset', () => {
  const backoff = new BackoffTimer(DEFAULT_SYNC_OPTIONS.retryBackoff);
  expect(Array.from({ length: 7 }, () => measureDelaySec(backoff))).toEqual([
    2, 4, 8, 16, 32, 60, 60,
  ]);
  backoff.reset();
  expect(measureDelaySec(backoff)).toBe(2);
});

test('a transfer times out after 10 seconds without progress, not on its total time', async () => {
  const transfer = vi.fn(() => new Promise(() => undefined));
  const result = runWithStallTimeout(DEFAULT_SYNC_OPTIONS.requestTimeoutMs, [], transfer);
  const [signal, reportProgress] = transfer.mock.lastCall;

  for (let chunkIndex = 0; chunkIndex < 20; chunkIndex++) {
    vi.advanceTimersByTime(9000);
    reportProgress();
  }
  expect(signal.aborted).toBe(false);

  vi.advanceTimersByTime(10_000);
  expect(signal.aborted).toBe(true);
  await expect(result).rejects.toMatchObject({ code: 'timeout' });
});
