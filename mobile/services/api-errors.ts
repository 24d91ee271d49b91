import { ApiError, type ErrorCode, type ErrorResponse } from '@plotside/contract';
import { z } from 'zod';

/** The failures that arise on the device. */
export type LocalErrorCode =
  | 'offline'
  | 'timeout'
  | 'deviceStorageFull'
  /** The file of an unsent photo or voice note is no longer on the device. */
  | 'fileMissing'
  | 'tooManyPhotos'
  /** The server was restored from a backup that predates this recommendation. */
  | 'lostInRestore'
  /** The user signed out or removed the item while the operation ran. */
  | 'cancelled'
  | 'unexpected';

export type ClientErrorCode = ErrorCode | LocalErrorCode;

/** The serializable form of any failure. */
export interface ClientError {
  code: ClientErrorCode;
  retryAfterSeconds?: number;
}

export class LocalError extends Error {
  override readonly name = 'LocalError';

  constructor(
    readonly code: LocalErrorCode,
    message: string,
  ) {
    super(message);
  }
}

/** SQLite, Android, iOS and browsers report a full disk only in the error's text. */
const STORAGE_FULL_PATTERN =
  /disk is full|ENOSPC|no space left|enough (free )?space|out of space|quota/i;

export function createApiError({ error }: ErrorResponse): ApiError {
  return new ApiError(error.code, error.message, error.retryAfterSeconds);
}

export function getErrorCode(error: unknown): ClientErrorCode {
  if (error instanceof ApiError || error instanceof LocalError) return error.code;
  if (error instanceof z.ZodError) return 'invalidRequest';
  return STORAGE_FULL_PATTERN.test(String(error)) ? 'deviceStorageFull' : 'unexpected';
}

export function toClientError(error: unknown): ClientError {
  const code = getErrorCode(error);
  const retryAfterSeconds = error instanceof ApiError ? error.retryAfterSeconds : undefined;
  return retryAfterSeconds === undefined ? { code } : { code, retryAfterSeconds };
}

/** Returns a rejection handler that rethrows every error but those with `code`. */
export function ignoreErrorCode(code: ClientErrorCode) {
  return (error: unknown): undefined => {
    if (getErrorCode(error) !== code) throw error;
  };
}
