import { lockContact } from '../auth/contacts';
import { deleteCodes } from '../auth/repository';
import { revokeSessions } from '../auth/sessions';
import type { Database } from '../database/connection';
import { enqueueJob, type Job } from '../database/job-queue';
import { deleteInvites } from '../invites/repository';
import { incrementPlotVersions } from '../plots/repository';
import { publishReassignments, transferFarmersToAdmin, type Reassignment } from './assignments';
import { findAccountByContact, lockCooperative, updateAccount } from './repository';

/** An operator command runs in a process without sockets, so the server publishes its effect. */
export const publishRevocationJob: Job<{ userId: string; reassignments: Reassignment[] }> = {
  name: 'publish-revocation',
  async run(context, { userId, reassignments }) {
    await publishReassignments(context, reassignments);
    context.realtime.disconnectUser(userId);
    await context.realtime.publishFarmerPlots(userId);
  },
};

async function revokeAccess(
  transaction: Database,
  userId: string,
  reassignments: Reassignment[] = [],
): Promise<void> {
  await revokeSessions(transaction, userId);
  await enqueueJob(transaction, publishRevocationJob, { userId, reassignments });
}

/** Moves an account to `newContact` and signs it out everywhere. */
export async function changeContact(
  transaction: Database,
  oldContact: string,
  newContact: string,
): Promise<void> {
  for (const contact of [oldContact, newContact].sort()) await lockContact(transaction, contact);
  const account = await findAccountByContact(transaction, oldContact);
  if (!account) throw new Error(`No account has the contact ${oldContact}`);
  if (await findAccountByContact(transaction, newContact)) {
    throw new Error(`${newContact} has an account; its owner must delete it in the app first`);
  }
  await updateAccount(transaction, account.id, { contact: newContact });
  await incrementPlotVersions(transaction, account.id);
  await deleteCodes(transaction, oldContact);
  await deleteInvites(transaction, oldContact);
  await revokeAccess(transaction, account.id);
}

/** Takes an expert off the panel and signs them out everywhere. Their messages stay. */
export async function removeExpert(transaction: Database, contact: string): Promise<void> {
  await lockContact(transaction, contact);
  const account = await findAccountByContact(transaction, contact);
  if (!account?.isPanelExpert) throw new Error(`No panel expert has the contact ${contact}`);
  await updateAccount(transaction, account.id, { isPanelExpert: false });
  await revokeAccess(transaction, account.id);
}

/** Leaves the account like a removed technician's. Its farmers pass to another admin, or wait. */
export async function removeAdmin(transaction: Database, contact: string): Promise<void> {
  await lockContact(transaction, contact);
  const account = await findAccountByContact(transaction, contact);
  if (account?.role !== 'admin' || !account.cooperativeId) {
    throw new Error(`No admin has the contact ${contact}`);
  }
  const { id, cooperativeId } = account;
  await lockCooperative(transaction, cooperativeId);
  await updateAccount(transaction, id, { role: 'technician', cooperativeId: null });
  await revokeAccess(transaction, id, await transferFarmersToAdmin(transaction, cooperativeId, id));
}
