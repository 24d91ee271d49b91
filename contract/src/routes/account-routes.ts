import { z } from 'zod';
import {
  authOptionsSchema,
  requestOtpRequestSchema,
  sessionSchema,
  verifyOtpRequestSchema,
} from '../schemas/auth';
import {
  createInviteRequestSchema,
  inviteCodeRequestSchema,
  invitePreviewSchema,
  inviteSchema,
} from '../schemas/invites';
import { deviceSchema } from '../schemas/notifications';
import { idParamsSchema, idSchema } from '../schemas/primitives';
import { memberSchema, updateProfileRequestSchema, userSchema } from '../schemas/users';
import type { RouteDefinition } from './definition';

export const accountRoutes = {
  getHealth: {
    method: 'GET',
    path: '/health',
    summary: 'Check that the database answers',
    isPublic: true,
    response: z.object({ status: z.literal('ok') }),
  },
  getAuthOptions: {
    method: 'GET',
    path: '/auth/options',
    summary: 'List the ways to receive a one-time code',
    isPublic: true,
    response: authOptionsSchema,
  },
  checkInvite: {
    method: 'POST',
    path: '/auth/invite/check',
    summary: 'Check an invite code',
    isPublic: true,
    body: inviteCodeRequestSchema,
    response: invitePreviewSchema,
  },
  requestOtp: {
    method: 'POST',
    path: '/auth/otp/request',
    summary: 'Send a one-time code, whether or not the account exists',
    isPublic: true,
    body: requestOtpRequestSchema,
  },
  verifyOtp: {
    method: 'POST',
    path: '/auth/otp/verify',
    summary: 'Exchange a one-time code for a token',
    isPublic: true,
    body: verifyOtpRequestSchema,
    response: sessionSchema,
  },
  signOut: {
    method: 'POST',
    path: '/auth/sign-out',
    summary: 'Revoke the token and its push registration',
  },
  getProfile: { method: 'GET', path: '/me', summary: 'Read the profile', response: userSchema },
  updateProfile: {
    method: 'PATCH',
    path: '/me',
    summary: 'Change the profile',
    body: updateProfileRequestSchema,
    response: userSchema,
  },
  deleteAccount: { method: 'DELETE', path: '/me', summary: 'Delete the account' },
  registerDevice: {
    method: 'POST',
    path: '/devices',
    summary: 'Register a push token',
    body: deviceSchema,
  },
  listInvites: {
    method: 'GET',
    path: '/invites',
    summary: "List a technician's or a cooperative's invites",
    response: z.object({ invites: z.array(inviteSchema) }),
  },
  createInvite: {
    method: 'POST',
    path: '/invites',
    summary: 'Invite a farmer or, as an admin, a technician',
    body: createInviteRequestSchema,
    response: inviteSchema,
  },
  revokeInvite: {
    method: 'DELETE',
    path: '/invites/:code',
    summary: 'Revoke a pending invite',
    params: inviteCodeRequestSchema,
  },
  acceptInvite: {
    method: 'POST',
    path: '/invites/accept',
    summary: 'Accept an invite while signed in',
    body: inviteCodeRequestSchema,
    response: userSchema,
  },
  listMembers: {
    method: 'GET',
    path: '/members',
    summary: "List the members of an admin's cooperative",
    response: z.object({ members: z.array(memberSchema) }),
  },
  removeTechnician: {
    method: 'POST',
    path: '/members/:id/remove',
    summary: 'Remove a technician and move their farmers to a successor',
    params: idParamsSchema,
    body: z.object({ successorId: idSchema }),
  },
  assignFarmer: {
    method: 'PUT',
    path: '/assignments/:farmerId',
    summary: 'Assign a farmer to an advisor of the same cooperative',
    params: z.object({ farmerId: idSchema }),
    body: z.object({ advisorId: idSchema }),
  },
} as const satisfies Record<string, RouteDefinition>;
