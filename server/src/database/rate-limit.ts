import { ApiError, rateLimits, type RateLimitName } from '@plotside/contract';
import { sql } from 'kysely';
import type { Database } from './connection';

export interface RateLimit {
  maximum: number;
  windowSec: number;
}

/** Counts `amount` against the counter `name` of `subject`, or throws `rateLimited`. */
export async function consumeQuota(
  database: Database,
  name: string,
  { maximum, windowSec }: RateLimit,
  subject: string,
  amount = 1,
): Promise<void> {
  const key = `${name}:${subject}`;
  const { retryAfterSeconds } = await database
    .selectNoFrom(
      sql<number>`consume_rate_limit(${key}, ${amount}, ${maximum}, ${windowSec})`.as(
        'retryAfterSeconds',
      ),
    )
    .executeTakeFirstOrThrow();
  if (retryAfterSeconds > 0) {
    throw new ApiError(
      'rateLimited',
      `${name} is limited to ${maximum} per ${windowSec} s`,
      retryAfterSeconds,
    );
  }
}

/** `consumeQuota` for one of the contract's limits. */
export function consumeRateLimit(
  database: Database,
  name: RateLimitName,
  subject: string,
  amount = 1,
): Promise<void> {
  return consumeQuota(database, name, rateLimits[name], subject, amount);
}

/** Returns `amount` to the counter `name` of `subject`, after the counted action failed. */
export async function refundQuota(
  database: Database,
  name: string,
  subject: string,
  amount = 1,
): Promise<void> {
  await database
    .updateTable('rateLimits')
    .set({ consumed: sql`greatest(consumed - ${amount}, 0)` })
    .where('key', '=', `${name}:${subject}`)
    .execute();
}
