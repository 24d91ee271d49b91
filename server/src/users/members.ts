import { ApiError, type Member } from '@plotside/contract';
import { toContactFields } from '../auth/contacts';
import { revokeSessions, type Actor } from '../auth/sessions';
import type { ServerContext } from '../context';
import type { Database } from '../database/connection';
import { assignFarmers, publishReassignments, transferFarmers } from './assignments';
import { getMember, lockCooperative, updateAccount } from './repository';

function getAdministeredCooperativeId({ role, cooperativeId }: Actor): string {
  if (role === 'admin' && cooperativeId) return cooperativeId;
  throw new ApiError('forbidden', 'Only an admin manages members');
}

export async function listMembers(database: Database, actor: Actor): Promise<Member[]> {
  const rows = await database
    .selectFrom('users')
    .leftJoin('assignments', 'farmerId', 'users.id')
    .select(['id', 'role', 'name', 'contact', 'technicianId as advisorId'])
    .where('cooperativeId', '=', getAdministeredCooperativeId(actor))
    .where('deletedAt', 'is', null)
    .orderBy('name')
    .orderBy('id')
    .execute();
  return rows.map(({ contact, ...member }) => ({ ...member, ...toContactFields(contact) }));
}

export async function assignFarmer(
  context: ServerContext,
  actor: Actor,
  farmerId: string,
  advisorId: string,
): Promise<void> {
  const cooperativeId = getAdministeredCooperativeId(actor);
  const reassignments = await context.database.transaction().execute(async (transaction) => {
    await lockCooperative(transaction, cooperativeId);
    await getMember(transaction, cooperativeId, 'farmer', farmerId);
    await getMember(transaction, cooperativeId, 'advisor', advisorId);
    return assignFarmers(transaction, [farmerId], advisorId);
  });
  await publishReassignments(context, reassignments);
}

/** The account remains, without a cooperative, and can accept a later technician invite. */
export async function removeTechnician(
  context: ServerContext,
  actor: Actor,
  technicianId: string,
  successorId: string,
): Promise<void> {
  const cooperativeId = getAdministeredCooperativeId(actor);
  const reassignments = await context.database.transaction().execute(async (transaction) => {
    await lockCooperative(transaction, cooperativeId);
    const { role } = await getMember(transaction, cooperativeId, 'advisor', technicianId);
    if (role !== 'technician') throw new ApiError('forbidden', 'An admin cannot be removed');
    if (successorId === technicianId) {
      throw new ApiError('invalidRequest', 'successorId must differ from the removed technician');
    }
    await getMember(transaction, cooperativeId, 'advisor', successorId);
    await updateAccount(transaction, technicianId, { cooperativeId: null });
    await revokeSessions(transaction, technicianId);
    return transferFarmers(transaction, cooperativeId, technicianId, successorId);
  });
  await publishReassignments(context, reassignments);
  context.realtime.disconnectUser(technicianId);
}
