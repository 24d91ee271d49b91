import { consumeRateLimit } from '../database/rate-limit';
import { getClientAddress } from '../http/client-address';
import type { RouteHandlers } from '../http/route-handlers';
import {
  deletePendingInvite,
  getPendingInvite,
  listInviteRows,
  toInvite,
  toInvitePreview,
} from './repository';
import { acceptInvite, createInvite, getInviteScope } from './service';

export const inviteHandlers = {
  async checkInvite({ database }, { request, body }) {
    await consumeRateLimit(database, 'authPerAddress', getClientAddress(request));
    return toInvitePreview(await getPendingInvite(database, body.code));
  },
  async listInvites({ database }, { actor }) {
    return { invites: (await listInviteRows(database, getInviteScope(actor))).map(toInvite) };
  },
  createInvite: (context, { actor, body }) => createInvite(context, actor, body),
  revokeInvite: ({ database }, { actor, params }) =>
    deletePendingInvite(database, getInviteScope(actor), params.code),
  acceptInvite: (context, { actor, body }) => acceptInvite(context, actor, body.code),
} satisfies Partial<RouteHandlers>;
