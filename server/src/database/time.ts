import { sql } from 'kysely';

/** Expiry is always decided by the database's clock, which every server process shares. */
export const NOW = sql<Date>`now()`;

export function addToNow(amount: number, unit: 'seconds' | 'minutes' | 'days') {
  return sql<Date>`now() + ${`${amount} ${unit}`}::interval`;
}
