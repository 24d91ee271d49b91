import type { Device, Language, RouteRequest, UpdateProfileRequest } from '@plotside/contract';
import { saveSettings } from '@/sync/cache/settings';
import type { RootState } from './root-reducer';
import { createClientThunk, createSessionThunk } from './thunk';

/** `null` when signed out. An empty `name` means that profile setup is due. */
export const selectUser = (state: RootState) => state.settings.user;

export const selectIsAdvisor = ({ settings: { user } }: RootState) =>
  user !== null && user.role !== 'farmer';

/** `null` until one is chosen. It is kept over a sign-out. */
export const selectLanguage = (state: RootState) => state.settings.language;

/** Whether the server ended the last session. Its outbox waits for the same user's sign-in. */
export const selectWasTokenRefused = ({ settings }: RootState) =>
  settings.user === null && settings.outboxOwnerId !== null;

/** Works offline and signed out. The server gets the language at the next connection. */
export const setLanguage = createClientThunk(
  'session/setLanguage',
  async (language: Language, context, sessions) => {
    await saveSettings(context, { language });
    if (selectUser(context.getState()))
      await sessions.runWithEngine(({ accountJob }) => accountJob.requestRun());
  },
);

export const fetchAuthOptions = createClientThunk('session/fetchAuthOptions', (_: void, { api }) =>
  api.callRoute('getAuthOptions'),
);

export const checkInvite = createClientThunk('session/checkInvite', (code: string, { api }) =>
  api.callRoute('checkInvite', { body: { code } }),
);

/** Sends a one-time code in the chosen language. */
export const requestOtp = createClientThunk(
  'session/requestOtp',
  (request: Omit<RouteRequest<'requestOtp'>['body'], 'language'>, { api, getState }) =>
    api.callRoute('requestOtp', {
      body: { ...request, language: selectLanguage(getState()) ?? undefined },
    }),
);

/** Signs in, and resolves to the user. */
export const verifyOtp = createClientThunk(
  'session/verifyOtp',
  ({ contact, code }: { contact: string; code: string }, _context, sessions) =>
    sessions.verifyOtp(contact, code),
);

/** Accepts an invite while signed in. */
export const acceptInvite = createSessionThunk(
  'session/acceptInvite',
  async (code: string, context, engine) => {
    const user = await context.api.callRoute('acceptInvite', { body: { code } });
    await saveSettings(context, { user, userEtag: null });
    engine.resumeSync();
    return user;
  },
);

/** Needs a connection. The device's time zone is sent with it. */
export const updateProfile = createSessionThunk(
  'session/updateProfile',
  (changes: UpdateProfileRequest, _, { profile }) => profile.updateProfile(changes),
);

/** Resolves at once. The registration is retried until it succeeds or the session ends. */
export const registerPushDevice = createSessionThunk(
  'session/registerPushDevice',
  (device: Device, _, engine) => engine.registerDevice(device),
);

/** Clears the device, unsent entries included. Works offline. */
export const signOut = createClientThunk('session/signOut', (_: void, _context, sessions) =>
  sessions.signOut(),
);

/** Needs a connection. */
export const deleteAccount = createClientThunk(
  'session/deleteAccount',
  async (_: void, { cancellation }, sessions) => {
    // The deletion revokes the token, which may end the session before the response arrives.
    await sessions.runWithEngine(({ context }) =>
      context.api.extendOptions({ cancellation }).callRoute('deleteAccount'),
    );
    await sessions.signOut();
  },
);
