import type { LaunchOptions } from '@playwright/test';
import which from 'which';

export const launchOptions: LaunchOptions = {
  executablePath: which.sync(process.env.CHROMIUM_PATH ?? 'chromium'),
  args: ['--use-fake-device-for-media-stream', '--disable-gpu', '--disable-quic'],
};
