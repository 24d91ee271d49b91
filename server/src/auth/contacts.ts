import { ApiError, normalizeContact, type Contact } from '@plotside/contract';
import { sql } from 'kysely';
import type { Database } from '../database/connection';

const MASK = '•••';

export function parseContact(input: string): Contact {
  const contact = normalizeContact(input);
  if (contact) return contact;
  throw new ApiError(
    'invalidContact',
    'contact must be an e-mail address or a phone number with its calling code',
  );
}

/** The inverse of storing `Contact.address`. */
export function toContact(address: string): Contact {
  return { channel: address.includes('@') ? 'email' : 'sms', address };
}

export function toContactFields(address: string | null) {
  const isEmail = address !== null && toContact(address).channel === 'email';
  return { phone: isEmail ? null : address, email: isEmail ? address : null };
}

export function maskContact(address: string): string {
  return toContact(address).channel === 'email'
    ? address.slice(0, 1) + MASK + address.slice(address.indexOf('@'))
    : address.slice(0, 4) + MASK + address.slice(-3);
}

/**
 * Serializes the transactions that touch one contact's codes, invites or account.
 * The lock order is contact, cooperative, user, plots.
 */
export async function lockContact(transaction: Database, address: string): Promise<void> {
  await sql`select pg_advisory_xact_lock(hashtextextended(${address}, 0))`.execute(transaction);
}
