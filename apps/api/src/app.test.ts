import { once } from 'node:events';
import http from 'node:http';
import pg from 'pg';
import { expect, onTestFinished, test, vi } from 'vitest';
import { createApiClient } from '../../../dev/server/api-client';
import { getFreePort } from '../../../test/support/free-port';
import { startSuiteServer } from '../../../test/support/suite-server';
import { startTcpProxy } from '../../../test/support/tcp-proxy';
import { connectSocket } from '../../../test/support/test-socket';
import { startServer } from './server';

const server = await startSuiteServer();

/** A second API process whose database connections pass through a proxy that can be stopped. */
async function startProxiedServer() {
  const { host, port, user, password, database } = new pg.Client(
    server.context.settings.DATABASE_URL,
  );
  const target = host.startsWith('/') ? { path: `${host}/.s.PGSQL.${port}` } : { host, port };
  const proxy = await startTcpProxy(target);

  const credentials = `${user}:${encodeURIComponent(password ?? '')}`;
  const settings = {
    ...server.context.settings,
    DATABASE_URL: `postgres://${credentials}@127.0.0.1:${proxy.port}/${database}`,
    PORT: await getFreePort(),
  };
  const proxiedServer = await startServer({ ...server.context, settings });
  onTestFinished(() => proxiedServer.close().then(proxy.stop));
  return {
    apiUrl: `http://127.0.0.1:${settings.PORT}`,
    startProxy: proxy.start,
    stopProxy: proxy.stop,
  };
}

function isListening(port) {
  return fetch(`http://127.0.0.1:${port}/health`).then(
    () => true,
    () => false,
  );
}

test('the health check needs no session', async () => {
  expect(await server.anonymous.get('/health')).toEqual({ status: 'ok' });
});

test('the OpenAPI document describes the routes', async () => {
  const document = await server.anonymous.get('/openapi.json');

  expect(Object.keys(document.paths)).toEqual(expect.arrayContaining(['/media', '/plants/{id}']));
});

test('a route without a session answers 401', async () => {
  await expect(server.anonymous.get('/plants')).rejects.toMatchObject({
    status: 401,
    code: 'unauthorized',
  });
});

test('an unknown path answers in the error format', async () => {
  await expect(server.anonymous.get('/unknown')).rejects.toMatchObject({ code: 'notFound' });
});

test('a JSON body over 256 KB is refused', async () => {
  const user = await server.signIn();

  const request = user.patch('/me', { displayName: 'x'.repeat(300_000) });

  await expect(request).rejects.toMatchObject({ status: 413, code: 'bodyTooLarge' });
});

test('a validation error names the field', async () => {
  const user = await server.signIn();

  await expect(user.patch('/me', { displayName: 'a\u0000b' })).rejects.toThrow(/displayName/);
});

test('a database outage answers 503 and the data is intact afterwards', async () => {
  const gardener = await server.createGardener();
  const proxied = await startProxiedServer();
  const client = createApiClient(proxied.apiUrl, gardener.token);
  const plant = await client.post('/plants', { speciesName: 'Rosa' });

  proxied.stopProxy();
  await expect(client.get('/plants')).rejects.toMatchObject({
    status: 503,
    code: 'databaseUnavailable',
  });
  await proxied.startProxy();

  expect((await client.get('/plants')).items).toEqual([plant]);
});

test('an open socket gets events again after a database outage', async () => {
  const gardener = await server.createGardener();
  const proxied = await startProxiedServer();
  const gardenId = gardener.garden.id;
  const client = await connectSocket({ ...server, ...proxied }, gardener, [`garden:${gardenId}`]);
  const logWarning = vi.spyOn(server.context.logger, 'warn');
  const getWarnings = () => logWarning.mock.calls.map(([, message]) => message);

  proxied.stopProxy();
  await expect.poll(getWarnings, { timeout: 10_000 }).toContain('LISTEN reconnection failed');
  await proxied.startProxy();
  await client.readUntil('resync');
  await gardener.patch(`/gardens/${gardenId}`, { name: 'Renamed' });

  expect(await client.readEvents()).toEqual([{ type: 'gardenChanged', gardenId }]);
});

test('shutdown finishes a running request and then closes its keep-alive connection', async () => {
  const { token } = await server.signIn();
  const settings = { ...server.context.settings, PORT: await getFreePort() };
  const closingServer = await startServer({ ...server.context, settings });
  const request = http.request(`http://127.0.0.1:${settings.PORT}/me`, {
    method: 'PATCH',
    agent: new http.Agent({ keepAlive: true }),
    headers: {
      authorization: `Bearer ${token}`,
      'content-type': 'application/json',
      expect: '100-continue',
    },
  });
  await once(request, 'continue');

  const shutdown = closingServer.close();
  await expect.poll(() => isListening(settings.PORT), { timeout: 10_000 }).toBe(false);
  const [response] = await once(request.end('{"displayName":"Robin"}'), 'response');
  response.resume();
  await shutdown;

  expect(response.statusCode).toBe(200);
});

test('startup names an unreachable database', async () => {
  const DATABASE_URL = `postgres://127.0.0.1:${await getFreePort()}/plotling`;
  const settings = { ...server.context.settings, DATABASE_URL };

  await expect(startServer({ ...server.context, settings })).rejects.toThrow(
    'Cannot connect to PostgreSQL at DATABASE_URL',
  );
});
