import { spawn, type ChildProcess } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import { EXPO_CLI_PATH, EXPO_ENVIRONMENT } from './expo-cli';
import { BUNDLER_PORT } from './ports';

const ARGUMENTS_BY_TARGET = { browser: ['--web', '--localhost'], phone: ['--dev-client', '--lan'] };

/** Starts Expo's dev server on the entry point in `dev/<target>`. */
export function startBundler(
  target: 'browser' | 'phone',
  { apiUrl, standInUrl }: { apiUrl: string; standInUrl: string },
): ChildProcess {
  const cliArguments = ['start', '--port', String(BUNDLER_PORT), ...ARGUMENTS_BY_TARGET[target]];
  return spawn(process.execPath, [EXPO_CLI_PATH, ...cliArguments], {
    cwd: fileURLToPath(new URL(`../${target}`, import.meta.url)),
    stdio: ['ignore', 'inherit', 'inherit'],
    env: {
      ...process.env,
      PUBLIC_URL: apiUrl,
      EXPO_PUBLIC_STAND_IN_URL: standInUrl,
      BROWSER: 'none',
      ...EXPO_ENVIRONMENT,
    },
  });
}
