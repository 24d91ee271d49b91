import { ApiError, type ErrorCode } from '@plotside/contract';
import type { BaseLogger } from 'pino';
import { z } from 'zod';

const REPORTED_ISSUE_COUNT = 5;

/** Fastify and its plugins report a refused request as an error with a 4xx `statusCode`. */
const clientErrorSchema = z.object({
  statusCode: z.number().min(400).max(499),
  message: z.string(),
});

const codesByStatus: Partial<Record<number, ErrorCode>> = {
  404: 'notFound',
  406: 'unsupportedMediaType',
  413: 'payloadTooLarge',
  415: 'unsupportedMediaType',
};

/** Maps anything that a handler throws to an API error. An unexpected one is logged, not exposed. */
export function toApiError(error: unknown, logger: Pick<BaseLogger, 'error'>): ApiError {
  if (error instanceof ApiError) {
    if (error.code === 'storageFull') logger.error(error.message);
    return error;
  }
  if (error instanceof z.ZodError) {
    const issues = error.issues.slice(0, REPORTED_ISSUE_COUNT);
    const descriptions = issues.map(
      ({ path, message }) => `${path.join('.') || 'payload'}: ${message}`,
    );
    return new ApiError('invalidRequest', descriptions.join('; '));
  }
  const clientError = clientErrorSchema.safeParse(error).data;
  if (clientError) {
    return new ApiError(
      codesByStatus[clientError.statusCode] ?? 'invalidRequest',
      clientError.message,
    );
  }
  logger.error({ err: error }, 'Request failed');
  return new ApiError('internalError', 'The server could not complete the request');
}
