import { afterAll, beforeEach, expect, onTestFinished, test } from 'vitest';
import { createApiClient } from '../../../dev/server/api-client';
import { createSignInFlow, readEmailCode } from '../../../dev/server/sign-in-client';
import { uploadTestPhoto } from '../../../test/support/diagnosis-fixtures';
import { getFreePort } from '../../../test/support/free-port';
import { startSuiteServer } from '../../../test/support/suite-server';
import { LEIPZIG } from '../../../test/support/test-server';
import { openSocket } from '../../../test/support/test-socket';
import { createLogger } from './logger';
import { startServer } from './server';

const server = await startSuiteServer();

let logText = '';
beforeEach(() => {
  logText = '';
});
const logger = createLogger('debug', { write: (line) => (logText += line) });
const settings = { ...server.context.settings, PORT: await getFreePort() };
const loggingServer = await startServer({ ...server.context, settings, logger });
afterAll(() => loggingServer.close());
const apiUrl = `http://127.0.0.1:${settings.PORT}`;

function expectNotLogged(secrets) {
  // The lookarounds keep a 6-digit code from matching inside a timestamp.
  for (const secret of secrets) expect(logText).not.toMatch(new RegExp(`(?<!\\d)${secret}(?!\\d)`));
}

test('a sign-in logs no address, code or token', async () => {
  const email = 'logged@plotling.example';
  const flow = createSignInFlow({ ...server, apiUrl });

  await flow.submitEmail(email);
  const emailCode = await readEmailCode(server, email);
  const { authorizationCode } = await flow.submitCode(emailCode);
  const { token } = await (await flow.exchangeCode(authorizationCode)).json();
  await createApiClient(apiUrl, token).get('/me');

  expect(logText).toContain('/auth/verify');
  expectNotLogged([email, emailCode, authorizationCode, token]);
});

test('a socket logs no token', async () => {
  const { token } = await server.signIn();

  const client = await openSocket(apiUrl);
  client.sendMessage({ type: 'authenticate', token });
  await client.readUntil('ready');

  expect(logText).toContain('/ws');
  expectNotLogged([token]);
});

test('a media link logs no signature', async () => {
  const link = new URL((await uploadTestPhoto(await server.createGardener())).url);

  await (await fetch(apiUrl + link.pathname + link.search)).arrayBuffer();

  expect(logText).toContain('/media/:id/:variant');
  expectNotLogged(link.searchParams.values());
});

test.each(['/weather', '/unknown'])('a query to %s logs no position', async (path) => {
  const headers = { authorization: `Bearer ${(await server.signIn()).token}` };

  await fetch(`${apiUrl}${path}?${new URLSearchParams(LEIPZIG)}`, { headers });

  expect(logText).toContain('incoming request');
  expectNotLogged(Object.values(LEIPZIG));
});

test('a failed SQL statement logs neither its parameters nor its row', async () => {
  const { database } = server.context;
  const client = createApiClient(apiUrl, (await server.signIn()).token);
  await database.query('ALTER TABLE gardens ADD CONSTRAINT reject_all CHECK (false) NOT VALID');
  onTestFinished(() => database.query('ALTER TABLE gardens DROP CONSTRAINT reject_all'));

  const request = client.post('/gardens', { name: 'Garden', soilType: 'loam', ...LEIPZIG });

  await expect(request).rejects.toMatchObject({ code: 'internalError' });
  expect(logText).toContain('reject_all');
  expectNotLogged(Object.values(LEIPZIG));
});
