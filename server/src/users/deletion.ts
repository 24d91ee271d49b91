import { lockContact } from '../auth/contacts';
import { deleteCodes } from '../auth/repository';
import { revokeSessions } from '../auth/sessions';
import type { ServerContext } from '../context';
import { NOW } from '../database/time';
import { deleteInvites } from '../invites/repository';
import { eraseUserContent, publishErasure } from '../plots/erasure';
import { publishReassignments, transferFarmersToAdmin } from './assignments';
import { getAccount, lockCooperative, updateAccount } from './repository';

/** The row stays, without personal data, because messages and recommendations refer to it. */
export async function deleteAccount(context: ServerContext, userId: string): Promise<void> {
  const { contact } = await getAccount(context.database, userId);
  const result = await context.database.transaction().execute(async (transaction) => {
    await lockContact(transaction, contact);
    const { role, cooperativeId } = await getAccount(transaction, userId);
    if (cooperativeId) await lockCooperative(transaction, cooperativeId);

    // Changing `contact`, a unique column, waits for the user's running writes and blocks later ones.
    await updateAccount(transaction, userId, {
      name: '',
      contact: null,
      language: 'en',
      timeZone: 'UTC',
      isPanelExpert: false,
      deletedAt: NOW,
    });
    await revokeSessions(transaction, userId);
    await deleteCodes(transaction, contact);
    await deleteInvites(transaction, contact);

    const reassignments =
      role !== 'farmer' && cooperativeId
        ? await transferFarmersToAdmin(transaction, cooperativeId, userId)
        : [];
    // Last: it locks only some of a farmer's plots, and locking the rest afterwards could deadlock.
    return { reassignments, erasure: await eraseUserContent(transaction, userId) };
  });
  context.realtime.disconnectUser(userId);
  await publishReassignments(context, result.reassignments);
  publishErasure(context, result.erasure);
}
