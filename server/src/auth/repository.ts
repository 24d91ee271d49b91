import { limits, type Language } from '@plotside/contract';
import { sql } from 'kysely';
import type { Database } from '../database/connection';
import { addToNow, NOW } from '../database/time';

export interface OneTimeCode {
  contact: string;
  codeHash: Buffer;
  inviteCode: string | null;
  language: Language;
}

function selectUsableCodes(database: Database, contact: string) {
  return database
    .selectFrom('oneTimeCodes')
    .where('contact', '=', contact)
    .where('expiresAt', '>', NOW)
    .where('attemptCount', '<', limits.otpAttempts);
}

/** The new code continues the attempt counter of the contact's usable codes. Needs `lockContact`. */
export async function insertCode(transaction: Database, code: OneTimeCode): Promise<void> {
  await transaction
    .insertInto('oneTimeCodes')
    .values({
      ...code,
      attemptCount: selectUsableCodes(transaction, code.contact).select(
        sql<number>`coalesce(max(attempt_count), 0)`.as('attemptCount'),
      ),
      expiresAt: addToNow(limits.otpLifetimeMinutes, 'minutes'),
    })
    .execute();
}

export async function deleteCodes(database: Database, contact: string): Promise<void> {
  await database.deleteFrom('oneTimeCodes').where('contact', '=', contact).execute();
}

/**
 * A match voids every code of `contact`, except for a repeat with the same `clientId`. A mismatch
 * counts an attempt. Needs `lockContact`.
 */
export async function consumeCode(
  transaction: Database,
  contact: string,
  codeHash: Buffer,
  clientId: string | undefined,
): Promise<OneTimeCode | undefined> {
  const matches = await selectUsableCodes(transaction, contact)
    .selectAll()
    .where('codeHash', '=', codeHash)
    .execute();
  const code = matches.find(({ consumerClientId }) => [null, clientId].includes(consumerClientId));
  if (!code) {
    await transaction
      .updateTable('oneTimeCodes')
      .set({ attemptCount: sql`attempt_count + 1` })
      .where('contact', '=', contact)
      .execute();
    return undefined;
  }
  await deleteCodes(transaction, contact);
  if (clientId) {
    await transaction
      .insertInto('oneTimeCodes')
      .values({ ...code, inviteCode: null, attemptCount: 0, consumerClientId: clientId })
      .execute();
  }
  return code;
}
