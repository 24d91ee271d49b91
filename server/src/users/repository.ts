import { ApiError, type Language } from '@plotside/contract';
import type { Selectable, UpdateObject } from 'kysely';
import type { Database, Tables } from '../database/connection';

export type Account = Selectable<Tables['users']> & { contact: string };

function selectAccounts(database: Database) {
  return database
    .selectFrom('users')
    .selectAll()
    .where('deletedAt', 'is', null)
    .$narrowType<{ contact: string }>();
}

export function findAccountByContact(database: Database, contact: string) {
  return selectAccounts(database).where('contact', '=', contact).executeTakeFirst();
}

/** For a caller whose account was deleted after the request was authenticated. */
export function createDeletedAccountError(): ApiError {
  return new ApiError('unauthorized', 'The account is deleted');
}

export function getAccount(database: Database, userId: string): Promise<Account> {
  return selectAccounts(database)
    .where('id', '=', userId)
    .executeTakeFirstOrThrow(() => createDeletedAccountError());
}

/** Holds the row until the transaction ends. */
export function lockAccount(transaction: Database, userId: string): Promise<Account> {
  return selectAccounts(transaction)
    .where('id', '=', userId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(() => createDeletedAccountError());
}

export async function updateAccount(
  database: Database,
  userId: string,
  changes: UpdateObject<Tables, 'users'>,
): Promise<void> {
  await database.updateTable('users').set(changes).where('id', '=', userId).execute();
}

export async function insertIndependentFarmer(
  transaction: Database,
  contact: string,
  language: Language,
): Promise<{ id: string }> {
  const { id } = await transaction
    .insertInto('users')
    .values({ role: 'farmer', contact, language })
    .returning('id')
    .executeTakeFirstOrThrow();
  await transaction
    .insertInto('assignments')
    .values({ farmerId: id, advisorKind: 'panel' })
    .execute();
  return { id };
}

/** Serializes the changes to one cooperative's members and assignments. */
export async function lockCooperative(transaction: Database, cooperativeId: string): Promise<void> {
  await transaction
    .selectFrom('cooperatives')
    .select('id')
    .where('id', '=', cooperativeId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(
      () => new ApiError('notFound', `No cooperative has id ${cooperativeId}`),
    );
}

/** Throws `notFound` unless `userId` is a farmer, or an advisor, of the cooperative. */
export function getMember(
  database: Database,
  cooperativeId: string,
  kind: 'farmer' | 'advisor',
  userId: string,
): Promise<Account> {
  return selectAccounts(database)
    .where('id', '=', userId)
    .where('cooperativeId', '=', cooperativeId)
    .where('role', kind === 'farmer' ? '=' : '<>', 'farmer')
    .executeTakeFirstOrThrow(
      () => new ApiError('notFound', `The cooperative has no ${kind} with id ${userId}`),
    );
}

/** The longest-serving admin, who takes over farmers that have no other advisor. */
export async function findAdminId(
  database: Database,
  cooperativeId: string,
): Promise<string | null> {
  const admin = await selectAccounts(database)
    .where('cooperativeId', '=', cooperativeId)
    .where('role', '=', 'admin')
    .orderBy('createdAt')
    .limit(1)
    .executeTakeFirst();
  return admin?.id ?? null;
}
