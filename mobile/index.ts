import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from './app/App';
import { getClient, type AppEnvironment } from './app/client';
import { nativePlatform } from './services/native';
import { defineOutboxTask } from './services/native/background-task';
import { buildSettings } from './services/native/build-settings';

const environment: AppEnvironment = { apiUrl: buildSettings.apiUrl, platform: nativePlatform };

defineOutboxTask(async () => (await getClient(environment)).flushOutbox());
registerRootComponent(() => createElement(App, environment));
