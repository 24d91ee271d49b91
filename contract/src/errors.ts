import { z } from 'zod';

/** The HTTP status of each error code. Socket acks carry the code alone. */
export const errorStatuses = {
  invalidRequest: 400,
  invalidContact: 400,
  invalidOtp: 400,
  channelUnavailable: 400,
  countryNotAllowed: 400,
  completionInFuture: 400,
  /** The only code that signs the app out. */
  unauthorized: 401,
  forbidden: 403,
  notFound: 404,
  /** A media key is unknown or was purged; the client uploads the file again. */
  mediaNotFound: 404,
  clientIdConflict: 409,
  mediaAlreadyAttached: 409,
  plotHasMessages: 409,
  plotLimitReached: 409,
  plotReadOnly: 409,
  unseenReport: 409,
  alreadyCompleted: 409,
  alreadyWithdrawn: 409,
  inviteConflict: 409,
  inviteInvalid: 410,
  payloadTooLarge: 413,
  unsupportedMediaType: 415,
  rangeNotSatisfiable: 416,
  rateLimited: 429,
  internalError: 500,
  serviceUnavailable: 503,
  deliveryFailed: 503,
  cropCheckUnavailable: 503,
  storageFull: 507,
} as const;

export type ErrorCode = keyof typeof errorStatuses;

export const errorResponseSchema = z.object({
  error: z.object({
    code: z.enum(Object.keys(errorStatuses) as ErrorCode[]),
    /** Technical English for developers. The app shows its own translation of `code`. */
    message: z.string(),
    retryAfterSeconds: z.number().optional(),
  }),
});

export type ErrorResponse = z.infer<typeof errorResponseSchema>;

/** A refusal by the API: thrown by server services, and by the client on an error response. */
export class ApiError extends Error {
  override readonly name = 'ApiError';

  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly retryAfterSeconds?: number,
  ) {
    super(message);
  }

  get status(): number {
    return errorStatuses[this.code];
  }

  toResponse(): ErrorResponse {
    const { code, message, retryAfterSeconds } = this;
    return { error: { code, message, retryAfterSeconds } };
  }
}
