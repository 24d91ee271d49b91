import type { ParsedRouteRequest, User } from '@plotside/contract';
import { toContactFields } from '../auth/contacts';
import type { ServerContext } from '../context';
import type { Database } from '../database/connection';
import { findAcceptableInvite } from '../invites/acceptance';
import { toInvitePreview } from '../invites/repository';
import { incrementPlotVersions } from '../plots/repository';
import { createDeletedAccountError, lockAccount, updateAccount } from './repository';

function getProfileRow(database: Database, userId: string) {
  return database
    .selectFrom('users')
    .leftJoin('cooperatives', 'cooperatives.id', 'users.cooperativeId')
    .leftJoin('assignments', 'assignments.farmerId', 'users.id')
    .leftJoin('users as technician', 'technician.id', 'assignments.technicianId')
    .selectAll('users')
    .select((builder) => [
      'cooperatives.name as cooperativeName',
      'assignments.advisorKind',
      'assignments.technicianId',
      'technician.name as technicianName',
      builder
        .exists(
          builder
            .selectFrom('users as expert')
            .select('expert.id')
            .where('expert.isPanelExpert', '=', true),
        )
        .$castTo<boolean>()
        .as('hasPanelExpert'),
    ])
    .where('users.id', '=', userId)
    .where('users.deletedAt', 'is', null)
    .$narrowType<{ contact: string }>()
    .executeTakeFirstOrThrow(() => createDeletedAccountError());
}

export async function getProfile(database: Database, userId: string): Promise<User> {
  const row = await getProfileRow(database, userId);
  const invite = await findAcceptableInvite(database, row);
  const { advisorKind } = row;
  return {
    id: row.id,
    role: row.role,
    name: row.name,
    ...toContactFields(row.contact),
    language: row.language,
    timeZone: row.timeZone,
    farmerType: advisorKind && (advisorKind === 'panel' ? 'independent' : 'cooperative'),
    cooperativeId: row.cooperativeId,
    cooperativeName: row.cooperativeName,
    isPanelExpert: row.isPanelExpert,
    advisor: advisorKind && {
      kind: advisorKind,
      id: row.technicianId,
      name: row.technicianName || null,
      isAvailable: advisorKind === 'panel' ? row.hasPanelExpert : row.technicianId !== null,
    },
    pendingInvite: invite ? { ...toInvitePreview(invite), code: invite.code } : null,
    notificationSettings: {
      messages: row.notifyMessages,
      treatments: row.notifyTreatments,
      plotClosed: row.notifyPlotClosed,
    },
    createdAt: row.createdAt.toISOString(),
  };
}

export async function updateProfile(
  { database, realtime }: ServerContext,
  userId: string,
  { name, language, timeZone, notificationSettings }: ParsedRouteRequest<'updateProfile'>['body'],
): Promise<User> {
  const isFarmerRenamed = await database.transaction().execute(async (transaction) => {
    const account = await lockAccount(transaction, userId);
    const newName = name ?? account.name;
    await updateAccount(transaction, userId, {
      name: newName,
      language,
      timeZone,
      notifyMessages: notificationSettings?.messages,
      notifyTreatments: notificationSettings?.treatments,
      notifyPlotClosed: notificationSettings?.plotClosed,
    });
    if (account.role !== 'farmer' || newName === account.name) return false;
    await incrementPlotVersions(transaction, userId);
    return true;
  });
  if (isFarmerRenamed) await realtime.publishFarmerPlots(userId);
  return getProfile(database, userId);
}
