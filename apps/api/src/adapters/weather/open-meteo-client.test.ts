import { once } from 'node:events';
import { createServer } from 'node:http';
import { expect, onTestFinished, test } from 'vitest';
import { createOpenMeteoClient } from './open-meteo-client';

const location = { lat: 51.3, lng: 12.4 };
const validReply = JSON.stringify({
  utc_offset_seconds: 7200,
  daily: {
    time: ['2027-06-10', '2027-06-11'],
    precipitation_sum: [8, null],
    temperature_2m_max: [21.5, 30],
    temperature_2m_min: [9, 14],
  },
});

async function createClientFor(handleRequest, timeoutMs?) {
  const server = createServer(handleRequest).listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => server.close().closeAllConnections());
  return createOpenMeteoClient(`http://127.0.0.1:${server.address().port}`, { timeoutMs });
}

test('parallel arrays become days and a null stays null', async () => {
  const client = await createClientFor((_request, response) => response.end(validReply));

  expect((await client.fetchForecast(location)).days).toEqual([
    { date: '2027-06-10', precipMm: 8, maxC: 21.5, minC: 9 },
    { date: '2027-06-11', precipMm: null, maxC: 30, minC: 14 },
  ]);
});

test('the request asks for days in the local time zone', async () => {
  let requestedUrl;
  const client = await createClientFor((request, response) => {
    requestedUrl = request.url;
    response.end(validReply);
  });

  await client.fetchForecast(location);

  expect(requestedUrl).toMatch(/^\/v1\/forecast\?latitude=51.3&longitude=12.4&.*timezone=auto/);
});

test('the request asks for past days and evapotranspiration', async () => {
  let requestedUrl;
  const client = await createClientFor((request, response) => {
    requestedUrl = request.url;
    response.end(
      JSON.stringify({ daily: { time: ['2027-06-10'], et0_fao_evapotranspiration: [4.2] } }),
    );
  });

  const { days } = await client.fetchForecast(location, 60);

  expect(requestedUrl).toMatch(/et0_fao_evapotranspiration.*past_days=60/);
  expect(days).toMatchObject([{ et0Mm: 4.2 }]);
});

test('requests are sent one at a time', async () => {
  const events = [];
  const client = await createClientFor((_request, response) => {
    events.push('request');
    setTimeout(() => {
      events.push('response');
      response.end(validReply);
    }, 20);
  });

  await Promise.all([client.fetchForecast(location), client.fetchForecast(location)]);

  expect(events).toEqual(['request', 'response', 'request', 'response']);
});

test('hours at 90% humidity or more are counted for each complete day', async () => {
  const hourly = {
    time: ['2027-06-10T21:00', '2027-06-10T22:00', '2027-06-10T23:00', '2027-06-11T00:00'],
    relative_humidity_2m: [89, 90, 97, null],
  };
  const reply = JSON.stringify({ ...JSON.parse(validReply), hourly });
  const client = await createClientFor((_request, response) => response.end(reply));

  const { days } = await client.fetchForecast(location);

  expect(days.map((day) => day.humidHourCount)).toEqual([2, undefined]);
});

test('a 429 pauses further requests', async () => {
  let requestCount = 0;
  const client = await createClientFor((_request, response) => {
    requestCount++;
    response.writeHead(429).end('{}');
  });

  await expect(client.fetchForecast(location)).rejects.toMatchObject({ retryAfterMs: 60_000 });
  await expect(client.fetchForecast(location)).rejects.toThrow('HTTP 429');

  expect(requestCount).toBe(1);
});

test('a 200 with truncated JSON rejects', async () => {
  const client = await createClientFor((_request, response) =>
    response.end(validReply.slice(0, 60)),
  );

  await expect(client.fetchForecast(location)).rejects.toThrow(SyntaxError);
});

test('a server that never answers times out', async () => {
  const client = await createClientFor(() => {}, 50);

  await expect(client.fetchForecast(location)).rejects.toMatchObject({ name: 'TimeoutError' });
});
