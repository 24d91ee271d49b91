import { apiRoutes } from '@plotside/contract';
import { createMemorySecureStore } from '@plotside/dev/testing/device-process';
import { act, cleanupAsync, renderAsync, screen, waitFor } from '@testing-library/react-native';
import axios from 'axios';
import { App } from '@/app/App';
import { getClient } from '@/app/client';
import { TabBar } from '@/app/TabBar';
import { nativeFiles } from '@/services/native/files';
import { NativePinMap } from '@/services/native/NativePinMap';
import { setLanguage, signOut } from '@/store/session';
import { invite, invitePreview, members, messages, plots } from './fixtures';

jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('expo-font', () => ({ isLoaded: () => true, loadAsync: async () => undefined }));
jest.mock('expo-localization', () => ({
  getCalendars: () => [{ timeZone: 'Africa/Nairobi' }],
  getLocales: () => [{ languageCode: 'en', regionCode: 'KE' }],
}));
jest.mock('expo-sqlite', () => ({
  async openDatabaseAsync() {
    const { createSqliteConnection } = jest.requireActual('@plotside/dev/testing/device-process');
    const { Database } = await jest.requireActual('sql.js')();
    return createSqliteConnection(new Database());
  },
}));
jest.mock('socket.io-client', () => ({
  io() {
    const socket = new (jest.requireActual('node:events'))();
    socket.connect = () => Object.assign(socket, { connected: true }).emit('connect');
    socket.disconnect = () => Object.assign(socket, { connected: false });
    socket.timeout = () => ({ emitWithAck: () => new Promise(() => undefined) });
    return socket;
  },
}));

const environment = {
  apiUrl: 'https://plotside.invalid',
  platform: {
    secureStore: createMemorySecureStore(new Map()),
    files: nativeFiles,
    PinMap: NativePinMap,
    push: {
      getDevice: async () => null,
      subscribeToTaps: jest.fn(() => () => undefined),
      dismissNotifications: async () => undefined,
    },
    backgroundTask: { setScheduled: async () => undefined },
  },
};
export const { platform } = environment;

/** Answers the API from the fixtures. The client validates each response against the contract. */
function stubServer(user) {
  const hiddenFields = user?.role === 'farmer' && { aiHint: undefined, aiCandidates: undefined };
  const responses = {
    getAuthOptions: { channels: ['sms', 'email'], smsCountries: [] },
    checkInvite: invitePreview,
    getProfile: user,
    listInvites: { invites: [invite] },
    listMembers: { members },
    listPlots: { plots, epoch: 'epoch' },
    listMessages: {
      messages: messages.map((message) => ({ ...message, ...hiddenFields })),
      revision: messages.length,
      hasMore: false,
    },
  };
  axios.defaults.adapter = async ({ url }) => {
    const path = url.replace(environment.apiUrl, '').replace(/[\da-f-]{36}/, ':id');
    const routeName = Object.keys(responses).find((name) => apiRoutes[name].path === path);
    return { status: routeName ? 200 : 204, headers: {}, data: responses[routeName] };
  };
}

/** Launches the whole app with `user` signed in and synchronized, or signed out for `null`. */
export async function renderApp(user) {
  stubServer(user);
  const { store } = await getClient(environment);
  await store.dispatch(setLanguage('en')).unwrap();
  if (user) {
    await store.dispatch((_dispatch, _getState, { sessions }) =>
      sessions.signIn({ token: 'token', user }),
    );
    await waitFor(() =>
      expect(store.getState().plots[plots[0].id].syncedRevision).toBe(messages.length),
    );
  }
  await renderAsync(<App {...environment} />);
  const { navigation } = (await waitFor(() => screen.UNSAFE_getByType(TabBar))).props;
  return {
    store,
    openScreen: (name, params) => act(async () => navigation.navigate(name, params)),
  };
}

export async function closeApp() {
  await cleanupAsync();
  await (await getClient(environment)).store.dispatch(signOut()).unwrap();
}
