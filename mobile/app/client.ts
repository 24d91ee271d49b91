import NetInfo from '@react-native-community/netinfo';
import { randomUUID } from 'expo-crypto';
import { getCalendars } from 'expo-localization';
import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';
import { AppState } from 'react-native';
import type { PlatformServices } from '@/services/platform-services';
import { createClient, type Client } from '@/store/create-client';

export interface AppEnvironment {
  apiUrl: string;
  platform: PlatformServices;
}

/** Opened once: Android shares a path's connection, and closes it when any handle is collected. */
let sqlite: SQLiteDatabase | undefined;

async function startClient(environment: AppEnvironment): Promise<Client> {
  sqlite ??= await openDatabaseAsync('plotside.db');
  const client = await createClient({
    ...environment,
    sqlite,
    generateId: randomUUID,
    getTimeZone: () => getCalendars()[0].timeZone ?? 'UTC',
  });

  // NetInfo's default probe contacts Google. The socket shows whether the server is reachable.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  NetInfo.addEventListener(({ isConnected }) => client.setOnline(isConnected !== false));

  const updateForeground = () => client.setForeground(AppState.currentState === 'active');
  AppState.addEventListener('change', updateForeground);
  updateForeground();
  return client;
}

let clientPromise: Promise<Client> | undefined;

/** The screens and the background task share one client, so that one processor owns the outbox. */
export function getClient(environment: AppEnvironment): Promise<Client> {
  return (clientPromise ??= startClient(environment).catch((error: unknown) => {
    clientPromise = undefined;
    throw error;
  }));
}
