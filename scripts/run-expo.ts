import { execFileSync } from 'node:child_process';
import path from 'node:path';
import { EXPO_CLI_PATH, EXPO_ENVIRONMENT } from '../dev/server/expo-cli';

export const APP_DIRECTORY = path.resolve(import.meta.dirname, '../apps/mobile');

/** Runs Expo's CLI in `directory`, and returns its standard output. */
export function runExpo(args: string[], directory = APP_DIRECTORY): string {
  return execFileSync(process.execPath, [EXPO_CLI_PATH, ...args], {
    cwd: directory,
    encoding: 'utf8',
    env: {
      // The address goes into the native build, not the bundles, so any value serves here.
      PUBLIC_URL: 'https://api.plotling.invalid',
      ...process.env,
      ...EXPO_ENVIRONMENT,
    },
  });
}
