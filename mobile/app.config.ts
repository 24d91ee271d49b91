import type { ExpoConfig } from 'expo/config';
import { z } from 'zod';
import permissionTexts from './i18n/permissions/en.json';
import packageJson from './package.json';
import tokens from './tailwind.tokens.json';

const environment = z
  .object({
    API_URL: z.url({ protocol: /^https?$/, error: "Set API_URL to the server's http(s) address" }),
    APPLICATION_ID: z.string().default('org.plotside.app'),
    GOOGLE_MAPS_API_KEY: z.string().optional(),
    GOOGLE_SERVICES_FILE: z.string().optional(),
  })
  .parse(process.env);

/** Declared by ShortcutBadger, a dependency of expo-notifications. The app sets no icon badge. */
const LAUNCHER_BADGE_PERMISSIONS = [
  'android.permission.READ_APP_BADGE',
  'com.anddoes.launcher.permission.UPDATE_COUNT',
  'com.htc.launcher.permission.READ_SETTINGS',
  'com.htc.launcher.permission.UPDATE_SHORTCUT',
  'com.huawei.android.launcher.permission.CHANGE_BADGE',
  'com.huawei.android.launcher.permission.READ_SETTINGS',
  'com.huawei.android.launcher.permission.WRITE_SETTINGS',
  'com.majeur.launcher.permission.UPDATE_BADGE',
  'com.oppo.launcher.permission.READ_SETTINGS',
  'com.oppo.launcher.permission.WRITE_SETTINGS',
  'com.sec.android.provider.badge.permission.READ',
  'com.sec.android.provider.badge.permission.WRITE',
  'com.sonyericsson.home.permission.BROADCAST_BADGE',
  'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
  'me.everything.badger.permission.BADGE_COUNT_READ',
  'me.everything.badger.permission.BADGE_COUNT_WRITE',
];

const config: ExpoConfig = {
  name: 'Plotside',
  slug: 'plotside',
  scheme: 'plotside',
  version: packageJson.version,
  platforms: ['android', 'ios'],
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  icon: './assets/icon.png',
  locales: {
    en: './i18n/permissions/en.json',
    es: './i18n/permissions/es.json',
    pt: './i18n/permissions/pt.json',
  },
  ios: {
    bundleIdentifier: environment.APPLICATION_ID,
    config: { usesNonExemptEncryption: false },
    infoPlist: permissionTexts.ios,
  },
  android: {
    package: environment.APPLICATION_ID,
    googleServicesFile: environment.GOOGLE_SERVICES_FILE,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundImage: './assets/adaptive-icon-background.png',
    },
    // The cache holds other people's contacts and reports, which must not reach a cloud backup.
    allowBackup: false,
    // WRITE_EXTERNAL_STORAGE stays: expo-image-picker's camera requires it up to Android 9.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      // Declared by a dependency of expo-application, which expo-notifications requires.
      'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
      ...LAUNCHER_BADGE_PERMISSIONS,
    ],
  },
  plugins: [
    ['expo-audio', { enableBackgroundPlayback: false }],
    'expo-background-task',
    'expo-image-picker',
    // Every language of the app reads left to right, also on a phone that is set to Arabic.
    ['expo-localization', { supportsRTL: false }],
    [
      'expo-location',
      {
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    [
      'expo-notifications',
      {
        icon: './assets/notification-icon.png',
        color: tokens.colors['brand-start'],
        defaultChannel: 'messages',
      },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      { image: './assets/splash.png', imageWidth: 160, backgroundColor: tokens.colors.white },
    ],
    ['react-native-maps', { androidGoogleMapsApiKey: environment.GOOGLE_MAPS_API_KEY }],
  ],
  extra: {
    apiUrl: environment.API_URL,
    hasAndroidMapKey: Boolean(environment.GOOGLE_MAPS_API_KEY),
    hasAndroidPushCredentials: Boolean(environment.GOOGLE_SERVICES_FILE),
  },
};

export default config;
