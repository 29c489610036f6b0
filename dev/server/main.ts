import { spawnSync } from 'node:child_process';
import { networkInterfaces } from 'node:os';
import { parseArgs } from 'node:util';
import { OAUTH_REDIRECT_PATH } from '@plotling/contract';
import getPort from 'get-port';
import { runProcess } from '../../apps/api/src/lib/run-process';
import { StartupError } from '../../apps/api/src/settings';
import { startBundler } from './bundler';
import { createDatabaseIfMissing, getDatabaseUrl } from './databases';
import { startDevRecognizer } from './dev-recognizer';
import { startDevStack } from './dev-stack';
import { API_PORT, BUNDLER_PORT, STAND_IN_PORT } from './ports';
import { SAMPLE_MODERATOR_EMAIL, seedCommunity } from './seed/seed-community';
import { APP_REDIRECT_URI } from './sign-in-client';
import { createSeasonalForecast } from './stand-ins/seasonal-weather';

const DEV_DATABASE_NAME = 'plotling_dev';
const STAND_IN_NAMES_BY_SETTING = {
  SMTP_URL: 'mail',
  WEATHER_URL: 'weather',
};

await runProcess(async () => {
  const { phone: isPhone, 'chat-stand-in': hasChatStandIn = false } = parseArgs({
    options: { phone: { type: 'boolean' }, 'chat-stand-in': { type: 'boolean' } },
  }).values;
  await assertPortsFree();

  const browserUrl = `http://localhost:${BUNDLER_PORT}`;
  const host = isPhone ? findLanAddress() : 'localhost';
  const stack = await startDevStack({
    standInPort: STAND_IN_PORT,
    hasChatStandIn,
    environment: {
      ...process.env,
      DATABASE_URL: process.env.DATABASE_URL || (await createDevDatabase()),
      HOST: isPhone ? '0.0.0.0' : '127.0.0.1',
      PORT: String(API_PORT),
      PUBLIC_URL: `http://${host}:${API_PORT}`,
      REDIRECT_URIS: `${APP_REDIRECT_URI},${browserUrl}/${OAUTH_REDIRECT_PATH}`,
    },
    clock: { now: () => new Date() },
    createForecast: createSeasonalForecast,
    ...startDevRecognizer(),
  });
  const bundler = startBundler(isPhone ? 'phone' : 'browser', {
    apiUrl: stack.apiUrl,
    standInUrl: `http://${host}:${STAND_IN_PORT}`,
  });
  // The sample gardeners sign in through the dev inbox, which a real mail server would bypass.
  if (!process.env.SMTP_URL) seedCommunity(stack).catch(console.error);

  const standInNames = Object.entries(STAND_IN_NAMES_BY_SETTING)
    .filter(([setting]) => !process.env[setting])
    .map(([, name]) => name);
  if (hasChatStandIn) standInNames.push('chat model');
  console.log(`
Plotling is running.
  App         ${isPhone ? 'open the development build on a phone in this network' : browserUrl}
  Dev inbox   ${stack.standInUrl} (sign-in codes arrive here)
  API         ${stack.apiUrl}
  Sign in     with any address, or ${SAMPLE_MODERATOR_EMAIL} for a sample moderator
  Stand-ins   ${standInNames.join(', ') || 'none'}
`);
  warnIfFfmpegMissing(stack.context.settings.FFMPEG_PATH);

  return async () => {
    bundler.kill();
    await stack.close();
  };
});

async function assertPortsFree(): Promise<void> {
  for (const [setting, port] of Object.entries({ PORT: API_PORT, STAND_IN_PORT, BUNDLER_PORT })) {
    if ((await getPort({ port, host: '127.0.0.1' })) !== port) {
      throw new StartupError(
        `Port ${port} is in use: stop the program that listens on it, or set ${setting}.`,
      );
    }
  }
}

function warnIfFfmpegMissing(ffmpegPath: string): void {
  if (spawnSync(ffmpegPath, ['-version']).error) {
    console.warn(
      'ffmpeg is missing: install it, or set FFMPEG_PATH, to render videos in the Studio.',
    );
  }
}

async function createDevDatabase(): Promise<string> {
  await createDatabaseIfMissing(DEV_DATABASE_NAME);
  return getDatabaseUrl(DEV_DATABASE_NAME);
}

function findLanAddress(): string {
  const lanInterface = Object.values(networkInterfaces())
    .flat()
    .find((candidate) => candidate?.family === 'IPv4' && !candidate.internal);
  if (!lanInterface) {
    throw new StartupError('No LAN address: join the network that the phone is on.');
  }
  return lanInterface.address;
}
