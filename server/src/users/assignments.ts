import type { ServerContext } from '../context';
import type { Database } from '../database/connection';
import { NOW } from '../database/time';
import { inheritReadCursors } from '../plots/repository';
import { findAdminId } from './repository';

/** A change of advisor, to pass to `publishReassignments` after the commit. */
export interface Reassignment {
  farmerId: string;
  formerAdvisorId: string | null;
}

/** `technicianId` is `null` for a farmer who waits for an advisor. Needs `lockCooperative`. */
export async function assignFarmers(
  transaction: Database,
  farmerIds: readonly string[],
  technicianId: string | null,
): Promise<Reassignment[]> {
  if (farmerIds.length === 0) return [];
  const reassignments = await transaction
    .updateTable('assignments')
    .from('assignments as former')
    .set({ advisorKind: 'technician', technicianId, since: NOW })
    .whereRef('former.farmerId', '=', 'assignments.farmerId')
    .where('former.farmerId', 'in', farmerIds)
    .where('former.advisorId', 'is distinct from', technicianId)
    .returning(['former.farmerId', 'former.advisorId as formerAdvisorId'])
    .execute();
  if (technicianId) await inheritReadCursors(transaction, farmerIds, technicianId);
  return reassignments;
}

/**
 * Moves the farmers and invites of `formerId` to `successorId`. On either side, `null` means
 * waiting for an advisor. Needs `lockCooperative`.
 */
export async function transferFarmers(
  transaction: Database,
  cooperativeId: string,
  formerId: string | null,
  successorId: string | null,
): Promise<Reassignment[]> {
  await transaction
    .updateTable('invites')
    .set({ technicianId: successorId })
    .where('cooperativeId', '=', cooperativeId)
    .where('role', '=', 'farmer')
    .where('technicianId', 'is not distinct from', formerId)
    .execute();
  const farmers = await transaction
    .selectFrom('users')
    .innerJoin('assignments', 'farmerId', 'users.id')
    .select('users.id')
    .where('cooperativeId', '=', cooperativeId)
    .where('advisorId', 'is not distinct from', formerId)
    .execute();
  const farmerIds = farmers.map(({ id }) => id);
  return assignFarmers(transaction, farmerIds, successorId);
}

/** For an advisor who has left the cooperative. Needs `lockCooperative`. */
export async function transferFarmersToAdmin(
  transaction: Database,
  cooperativeId: string,
  formerId: string,
): Promise<Reassignment[]> {
  const adminId = await findAdminId(transaction, cooperativeId);
  return transferFarmers(transaction, cooperativeId, formerId, adminId);
}

export async function publishReassignments(
  { realtime }: ServerContext,
  reassignments: readonly Reassignment[],
): Promise<void> {
  for (const { farmerId, formerAdvisorId } of reassignments) {
    await realtime.publishAdvisorChange(farmerId, formerAdvisorId);
  }
}
