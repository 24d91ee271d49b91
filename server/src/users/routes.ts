import { applyEntityTag } from '../http/conditional-response';
import type { RouteHandlers } from '../http/route-handlers';
import { deleteAccount } from './deletion';
import { assignFarmer, listMembers, removeTechnician } from './members';
import { getProfile, updateProfile } from './profile';

export const userHandlers = {
  getProfile: async ({ database }, { actor, reply }) =>
    applyEntityTag(reply, await getProfile(database, actor.id)),
  updateProfile: (context, { actor, body }) => updateProfile(context, actor.id, body),
  deleteAccount: (context, { actor }) => deleteAccount(context, actor.id),
  listMembers: async ({ database }, { actor }) => ({ members: await listMembers(database, actor) }),
  removeTechnician: (context, { actor, params, body }) =>
    removeTechnician(context, actor, params.id, body.successorId),
  assignFarmer: (context, { actor, params, body }) =>
    assignFarmer(context, actor, params.farmerId, body.advisorId),
} satisfies Partial<RouteHandlers>;
