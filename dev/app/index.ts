import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from '@/app/App';
import { preventGhostClicks } from './ghost-clicks';
import { browserPlatform } from './stand-ins';

// Browser tests share one bundle, and store the address of their own server before it loads.
const apiUrl = localStorage.getItem('apiUrl') ?? String(process.env.EXPO_PUBLIC_API_URL);

preventGhostClicks();
registerRootComponent(() => createElement(App, { apiUrl, platform: browserPlatform }));
