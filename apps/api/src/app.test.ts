import { once } from 'node:events';
import http from 'node:http';
import pg from 'pg';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { createApiClient } from '../../../dev/server/api-client';
import { getFreePort } from '../../../test/support/free-port';
import { startSuiteServer } from '../../../test/support/suite-server';
import { startTcpProxy } from '../../../test/support/tcp-proxy';
import { connectSocket } from '../../../test/support/test-socket';
import { createSolidJpeg } from '../../../test/support/test-images';
import { createRecognizer } from './adapters/recognizer/create-recognizer';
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

test('compresses a large reply', async () => {
  const response = await fetch(`${server.apiUrl}/openapi.json`);

  expect(response.headers.get('content-encoding')).toBe('gzip');
  expect(await response.json()).toHaveProperty('paths');
});

test('a worker process gets no recognizer', () => {
  const { settings, logger } = server.context;

  expect(createRecognizer({ ...settings, PROCESS_ROLE: 'worker' }, logger)).toBeNull();
});

describe('while the recognizer is busy', () => {
  const { recognition } = server.context.requestQueues;
  const expectWaitingCount = (count) =>
    expect.poll(() => recognition.waitingCount, { timeout: 10_000 }).toBe(count);

  async function occupyRecognizer() {
    const gardener = await server.createGardener();
    const body = { photoId: (await gardener.uploadPhoto(await createSolidJpeg())).id };
    const releases = await Promise.all(
      ['a', 'b'].map((userId) => recognition.acquireSlot({ userId })),
    );
    onTestFinished(() => releases.forEach((release) => release()));
    return { gardener, body, releaseSlot: releases[0] };
  }

  test('a scan goes before a film frame that arrived earlier', async () => {
    const { gardener, body, releaseSlot } = await occupyRecognizer();
    const detectSpecies = vi.spyOn(server.recognizer, 'detectSpecies');
    const predictSpecies = vi.spyOn(server.recognizer, 'predictSpecies');
    const frame = gardener.post('/identify/frame', body);
    await expectWaitingCount(1);
    const scan = gardener.post('/identify', body);
    await expectWaitingCount(2);

    releaseSlot();
    await Promise.all([frame, scan]);

    expect(predictSpecies).toHaveBeenCalledBefore(detectSpecies);
  });

  test('a request whose client disconnects leaves the queue', async () => {
    const { gardener, body } = await occupyRecognizer();
    const controller = new AbortController();
    fetch(`${server.apiUrl}/identify/frame`, {
      method: 'POST',
      headers: { authorization: `Bearer ${gardener.token}`, 'content-type': 'application/json' },
      body: JSON.stringify(body),
      signal: controller.signal,
    }).catch(() => {});
    await expectWaitingCount(1);

    controller.abort();

    await expectWaitingCount(0);
  });
});
