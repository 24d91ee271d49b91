import { fileURLToPath } from 'node:url';
import { execa } from 'execa';

export const projectDirectories = {
  preview: fileURLToPath(new URL('../app', import.meta.url)),
  mobile: fileURLToPath(new URL('../../mobile', import.meta.url)),
};

/** Runs the Expo CLI in one of the two Expo projects. It contacts none of Expo's services. */
export function runExpo(
  project: keyof typeof projectDirectories,
  args: string[],
  env: Record<string, string> = {},
) {
  return execa('expo', args, {
    cwd: projectDirectories[project],
    preferLocal: true,
    stdio: 'inherit',
    env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_NO_TYPESCRIPT_SETUP: '1', ...env },
  });
}
