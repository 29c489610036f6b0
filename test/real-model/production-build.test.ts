import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { expect, onTestFinished, test, vi } from 'vitest';
import { getWeightsDirectory } from '../../ai/weights/download-weights';
import { createApiClient } from '../../dev/server/api-client';
import { signInByEmail } from '../../dev/server/sign-in-client';
import { getFreePort } from '../support/free-port';
import { startSuiteServer } from '../support/suite-server';
import { readDevSplitPhoto } from './dev-split-photos';

const WAIT_OPTIONS = { timeout: 120_000, interval: 500 };

// The suite server only provides the database and the stand-in mail and weather servers.
const server = await startSuiteServer();
execFileSync('npm', ['run', 'build:server'], { stdio: 'pipe' });

async function signInToBuiltServer() {
  const port = await getFreePort();
  const apiUrl = `http://127.0.0.1:${port}`;
  const builtServer = spawn(process.execPath, ['apps/api/dist/main.js'], {
    stdio: 'inherit',
    env: {
      ...server.context.settings,
      PATH: process.env.PATH,
      PORT: port,
      PUBLIC_URL: apiUrl,
      PROCESS_ROLE: 'all',
      MODEL_DIR: getWeightsDirectory(),
    },
  });
  const exit = once(builtServer, 'exit');
  onTestFinished(async () => {
    builtServer.kill();
    await exit;
  });

  await vi.waitFor(() => fetch(`${apiUrl}/ready`), WAIT_OPTIONS);
  const stackUrls = { apiUrl, standInUrl: server.standInUrl };
  const { token } = await signInByEmail(stackUrls, `user-${port}@plotling.example`);
  return createApiClient(apiUrl, token);
}

test('the built server identifies a real photo', async () => {
  const user = await signInToBuiltServer();
  const { id: photoId } = await user.uploadPhoto(await readDevSplitPhoto('Helianthus annuus'));

  // The route answers `recognizerLoading` until the model has loaded.
  const { candidates } = await vi.waitFor(() => user.post('/identify', { photoId }), WAIT_OPTIONS);

  expect(candidates[0].species).toBe('Helianthus annuus');
});
