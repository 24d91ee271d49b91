import { execFileSync } from 'node:child_process';
import { APP_SCHEME } from '@plotside/contract';
import { projectDirectories } from '@plotside/dev/expo-cli';
import { expect, test } from 'vitest';
import permissionTexts from '@/i18n/permissions/en.json';

function introspectConfig(env) {
  const output = execFileSync('npx', ['expo', 'config', '--type', 'introspect', '--json'], {
    cwd: projectDirectories.mobile,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...env },
    encoding: 'utf8',
  });
  return JSON.parse(output);
}

const config = introspectConfig({
  API_URL: 'https://plotside.example.org/',
  GOOGLE_MAPS_API_KEY: 'map-key',
});
const { manifest } = config._internal.modResults.android.manifest;
const { infoPlist } = config._internal.modResults.ios;

test('Android asks only for the permissions that the app uses', () => {
  const permissions = manifest['uses-permission']
    .filter((entry) => entry.$['tools:node'] !== 'remove')
    .map((entry) => entry.$['android:name'].replace('android.permission.', ''));
  expect(permissions.sort()).toEqual([
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'INTERNET',
    'MODIFY_AUDIO_SETTINGS',
    'RECORD_AUDIO',
    'VIBRATE',
    'WRITE_EXTERNAL_STORAGE',
  ]);
});

test('iOS has only the translated usage descriptions, and no background audio or location', () => {
  // expo-dev-launcher removes its local network description from release builds.
  const descriptions = Object.entries(infoPlist).filter(
    ([key]) => key.endsWith('UsageDescription') && key !== 'NSLocalNetworkUsageDescription',
  );
  expect(Object.fromEntries(descriptions)).toEqual(permissionTexts.ios);
  expect(infoPlist.UIBackgroundModes.sort()).toEqual(['fetch', 'processing']);
});

test('the layout is not mirrored on a phone with a right-to-left language', () => {
  expect(infoPlist.ExpoLocalization_supportsRTL).toBe(false);
  expect(config._internal.modResults.android.strings.resources.string).toContainEqual({
    $: { name: 'ExpoLocalization_supportsRTL', translatable: 'false' },
    _: 'false',
  });
});

test('the build settings reach the app and the manifest', () => {
  expect(config.scheme).toBe(APP_SCHEME);
  expect(config.extra).toMatchObject({
    apiUrl: 'https://plotside.example.org/',
    hasAndroidMapKey: true,
    hasAndroidPushCredentials: false,
  });
  expect(manifest.application[0]['meta-data']).toContainEqual({
    $: { 'android:name': 'com.google.android.geo.API_KEY', 'android:value': 'map-key' },
  });
});
