import { isPlainObject } from '@reduxjs/toolkit';
import { t } from 'i18next';
import { toClientError, type ClientError } from '@/services/api-errors';
import englishMessages from './en/errors.json';

function isClientError(error: unknown): error is ClientError {
  return isPlainObject(error) && 'code' in error && String(error.code) in englishMessages;
}

/** Returns the user's message for a `ClientError`, or for anything else that an action throws. */
export function translateError(error: unknown, unexpectedMessage?: string): string {
  const { code, retryAfterSeconds = 60 } = isClientError(error) ? error : toClientError(error);
  if (code === 'unexpected' && unexpectedMessage) return unexpectedMessage;
  return t(code, { ns: 'errors', minutes: Math.ceil(retryAfterSeconds / 60) });
}
