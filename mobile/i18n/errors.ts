import { t } from 'i18next';
import { toClientError } from '@/services/api-errors';

/** Returns the user's message for anything that an action throws, or for `{ code }`. */
export function translateError(error: unknown): string {
  const { code, retryAfterSeconds = 60 } = toClientError(error);
  return t(code, { ns: 'errors', minutes: Math.ceil(retryAfterSeconds / 60) });
}
