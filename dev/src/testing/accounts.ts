import { randomUUID } from 'node:crypto';
import type { InviteRole, Language } from '@plotside/contract';
import { createSession } from '@plotside/server/auth/sessions';
import type { Database } from '@plotside/server/database/connection';
import { ApiClient } from './api-client';

export interface AccountOptions {
  name?: string;
  contact?: string;
  language?: Language;
  timeZone?: string;
  /** A farmer's technician or admin. A farmer without one is independent. */
  advisor?: { id: string; cooperativeId: string | null };
  /** A technician or admin without one gets a new cooperative. */
  cooperativeId?: string | null;
}

export type TestAccount = ApiClient & {
  id: string;
  token: string;
  name: string;
  contact: string;
  cooperativeId: string | null;
};

const DEFAULT_NAMES: Record<InviteRole, string> = {
  farmer: 'Demo Farmer',
  technician: 'Demo Technician',
  admin: 'Demo Admin',
  expert: 'Demo Expert',
};

async function resolveCooperativeId(
  database: Database,
  role: InviteRole,
  options: AccountOptions,
): Promise<string | null> {
  if (role === 'expert') return null;
  if (role === 'farmer') return options.advisor?.cooperativeId ?? null;
  if (options.cooperativeId) return options.cooperativeId;
  const { id } = await database
    .insertInto('cooperatives')
    .values({ name: 'Demo Cooperative' })
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}

/** Inserts a signed-in account, bypassing invites and one-time codes, and returns its API client. */
export async function insertAccount(
  database: Database,
  baseUrl: string,
  role: InviteRole,
  options: AccountOptions = {},
): Promise<TestAccount> {
  const {
    name = DEFAULT_NAMES[role],
    contact = `${randomUUID()}@example.com`,
    language,
    timeZone,
    advisor,
  } = options;
  const cooperativeId = await resolveCooperativeId(database, role, options);
  const isPanelExpert = role === 'expert';
  const { id } = await database
    .insertInto('users')
    .values({
      role: isPanelExpert ? 'technician' : role,
      isPanelExpert,
      name,
      contact,
      language,
      timeZone,
      cooperativeId,
    })
    .returning('id')
    .executeTakeFirstOrThrow();
  if (role === 'farmer') {
    await database
      .insertInto('assignments')
      .values({
        farmerId: id,
        advisorKind: advisor ? 'technician' : 'panel',
        technicianId: advisor?.id,
      })
      .execute();
  }
  const token = await createSession(database, id);
  return Object.assign(new ApiClient(baseUrl, token), { id, token, name, contact, cooperativeId });
}
