import type { FastifyRequest } from 'fastify';
import pg from 'pg';
import {
  pino,
  stdTimeFunctions,
  type DestinationStream,
  type LevelWithSilent,
  type Logger,
} from 'pino';

interface SerializedError {
  message: string;
  stack?: string;
}

/** The messages of this SQLSTATE class quote the rejected value. */
const DATA_EXCEPTION_CLASS = '22';

/** The messages of `error` and its causes, without values from a database row. */
export function describeError(error: unknown): string {
  if (!(error instanceof Error)) return String(error);
  if (error instanceof pg.DatabaseError && error.code?.startsWith(DATA_EXCEPTION_CLASS)) {
    return `PostgreSQL data exception ${error.code} in ${error.routine}`;
  }
  const cause: unknown = error instanceof AggregateError ? error.errors[0] : error.cause;
  return [error.message, cause ? describeError(cause) : ''].filter(Boolean).join(': ');
}

/** Keeps no other property: PostgreSQL's `detail` and `where`, for example, hold row values. */
export function serializeError(error: unknown): SerializedError {
  const message = describeError(error);
  if (!(error instanceof Error)) return { message };
  return { message, stack: error.stack?.replace(error.message, () => message) };
}

/** Writes JSON lines. A request is logged by its route, since its URL may hold an invite code. */
export function createLogger(level: LevelWithSilent, destination?: DestinationStream): Logger {
  const serializers = {
    err: serializeError,
    req: ({ method, routeOptions }: FastifyRequest) => ({ method, route: routeOptions.url }),
  };
  return pino({ level, serializers, timestamp: stdTimeFunctions.isoTime }, destination);
}
