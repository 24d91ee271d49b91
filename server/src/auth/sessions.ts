import { createHash, randomBytes } from 'node:crypto';
import { ApiError, type Role } from '@plotside/contract';
import type { Database } from '../database/connection';

/** The authenticated caller of a route or a socket event. */
export interface Actor {
  id: string;
  sessionId: string;
  role: Role;
  cooperativeId: string | null;
  isPanelExpert: boolean;
}

const TOKEN_BYTES = 32;

function hashToken(token: string): Buffer {
  return createHash('sha256').update(token).digest();
}

/** Returns a new bearer token for `userId`. Only its hash is stored. */
export async function createSession(database: Database, userId: string): Promise<string> {
  const token = randomBytes(TOKEN_BYTES).toString('base64url');
  await database
    .insertInto('sessions')
    .values({ userId, tokenHash: hashToken(token) })
    .execute();
  return token;
}

export async function authenticateToken(database: Database, token: unknown): Promise<Actor> {
  const actor =
    typeof token === 'string' &&
    (await database
      .selectFrom('sessions')
      .innerJoin('users', 'users.id', 'sessions.userId')
      .select(['users.id', 'sessions.id as sessionId', 'role', 'cooperativeId', 'isPanelExpert'])
      .where('tokenHash', '=', hashToken(token))
      .executeTakeFirst());
  if (!actor) throw new ApiError('unauthorized', 'The bearer token is missing or revoked');
  return actor;
}

/** Revokes every token of `userId`, and with them the push registrations. */
export async function revokeSessions(database: Database, userId: string): Promise<void> {
  await database.deleteFrom('sessions').where('userId', '=', userId).execute();
}
