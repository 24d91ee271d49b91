import Constants from 'expo-constants';
import { z } from 'zod';

/** The `extra` values of `app.config.ts`. */
export const buildSettings = z
  .object({
    apiUrl: z.url(),
    hasAndroidMapKey: z.boolean(),
    hasAndroidPushCredentials: z.boolean(),
  })
  .parse(Constants.expoConfig?.extra);
