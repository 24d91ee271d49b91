import { lockContact } from '../auth/contacts';
import { deleteCodes } from '../auth/repository';
import { revokeSessions } from '../auth/sessions';
import type { Database } from '../database/connection';
import { enqueueJob, type Job } from '../database/job-queue';
import { deleteInvites } from '../invites/repository';
import { incrementPlotVersions } from '../plots/repository';
import { findAccountByContact, updateAccount } from './repository';

/** An operator command runs in a process without sockets, so the server publishes its effect. */
export const publishRevocationJob: Job<{ userId: string }> = {
  name: 'publish-revocation',
  async run({ realtime }, { userId }) {
    realtime.disconnectUser(userId);
    await realtime.publishFarmerPlots(userId);
  },
};

async function revokeAccess(transaction: Database, userId: string): Promise<void> {
  await revokeSessions(transaction, userId);
  await enqueueJob(transaction, publishRevocationJob, { userId });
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
