import type {
  AuthOptions,
  Invite,
  InvitePreview,
  RouteRequest,
  RouteResponse,
} from '@plotside/contract';
import type { ThunkAction, ThunkDispatch, UnknownAction } from '@reduxjs/toolkit';
import type { BaseQueryApi } from '@reduxjs/toolkit/query/react';
import { baseApi } from './base-api';
import type { ClientError } from './errors';
import { checkInvite, fetchAuthOptions } from './session';
import type { ClientServices } from './thunk';

/** Adapts a thunk for a public route. The base query serves signed-in users only. */
function queryThunk<Data>(
  thunk: ThunkAction<{ unwrap(): Promise<Data> }, unknown, ClientServices, UnknownAction>,
  api: BaseQueryApi,
) {
  const dispatch = api.dispatch as ThunkDispatch<unknown, ClientServices, UnknownAction>;
  return dispatch(thunk)
    .unwrap()
    .then(
      (data) => ({ data }),
      (error: ClientError) => ({ error }),
    );
}

/** Sign-in options, invites and members. All of them need a connection. */
export const {
  useAuthOptionsQuery,
  useInvitePreviewQuery,
  useInvitesQuery,
  useMembersQuery,
  useCreateInviteMutation,
  useRevokeInviteMutation,
  useAssignFarmerMutation,
  useRemoveTechnicianMutation,
} = baseApi.injectEndpoints({
  endpoints: (build) => ({
    authOptions: build.query<AuthOptions, void>({
      queryFn: (_, api) => queryThunk<AuthOptions>(fetchAuthOptions(), api),
    }),
    invitePreview: build.query<InvitePreview, string>({
      queryFn: (code, api) => queryThunk<InvitePreview>(checkInvite(code), api),
      keepUnusedDataFor: 0,
    }),
    invites: build.query<RouteResponse<'listInvites'>, void>({
      query: () => ({ route: 'listInvites' }),
      providesTags: ['Invites'],
    }),
    members: build.query<RouteResponse<'listMembers'>, void>({
      query: () => ({ route: 'listMembers' }),
      providesTags: ['Members'],
    }),
    createInvite: build.mutation<Invite, RouteRequest<'createInvite'>['body']>({
      query: (body) => ({ route: 'createInvite', body }),
      invalidatesTags: ['Invites'],
    }),
    revokeInvite: build.mutation<null, string>({
      query: (code) => ({ route: 'revokeInvite', params: { code } }),
      invalidatesTags: ['Invites'],
    }),
    assignFarmer: build.mutation<null, { farmerId: string; advisorId: string }>({
      query: ({ farmerId, advisorId }) => ({
        route: 'assignFarmer',
        params: { farmerId },
        body: { advisorId },
      }),
      invalidatesTags: ['Members'],
    }),
    removeTechnician: build.mutation<null, { technicianId: string; successorId: string }>({
      query: ({ technicianId, successorId }) => ({
        route: 'removeTechnician',
        params: { id: technicianId },
        body: { successorId },
      }),
      invalidatesTags: ['Members', 'Invites'],
    }),
  }),
});
