import { ApiError, type ErrorCode } from '@plotside/contract';
import type { ApiClient } from '@/services/api-client';
import { getErrorCode } from '@/services/api-errors';

const RETRIED_REFUSALS: ErrorCode[] = ['unauthorized', 'rateLimited', 'mediaNotFound'];

/** Whether the same request can never succeed. */
export function isPermanentFailure(error: unknown): boolean {
  if (error instanceof ApiError)
    return error.status < 500 && !RETRIED_REFUSALS.includes(error.code);
  return getErrorCode(error) === 'fileMissing';
}

/**
 * Whether a failed attempt counts toward `limits.sendFailures`. A 5xx or a timeout counts only if
 * the server is then reachable and healthy, so that weak signal or an outage fails no entry.
 */
export async function isCountedFailure(api: ApiClient, error: unknown): Promise<boolean> {
  const code = getErrorCode(error);
  if (code === 'mediaNotFound' || code === 'unexpected') return true;
  const isServerError = error instanceof ApiError && error.status >= 500;
  if (!isServerError && code !== 'timeout') return false;
  return api.callRoute('getHealth').then(
    () => true,
    () => false,
  );
}

/** The delay that the server asked for, which replaces the backoff. */
export function getRequestedDelayMs(error: unknown): number | undefined {
  return error instanceof ApiError && error.retryAfterSeconds
    ? error.retryAfterSeconds * 1000
    : undefined;
}
