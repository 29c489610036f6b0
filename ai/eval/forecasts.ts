import { once } from 'node:events';
import { readdir, readFile } from 'node:fs/promises';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';
import { isDeepStrictEqual } from 'node:util';
import type { DailyForecast } from '@plotling/contract';
import { createOpenMeteoClient } from '../../apps/api/src/adapters/weather/open-meteo-client';
import type { Measurement } from './measurement';
import { measurePassCount } from './report';

const FIELDS_BY_SERIES = {
  time: 'date',
  precipitation_sum: 'precipMm',
  temperature_2m_max: 'maxC',
  temperature_2m_min: 'minC',
} as const;

/** Serves recorded Open-Meteo replies to the real client. */
export async function evaluateForecasts(dataDirectory: string): Promise<Measurement[]> {
  const directory = path.join(dataDirectory, 'forecasts');
  const matches: boolean[] = [];
  for (const fileName of await readdir(directory)) {
    const reply = await readFile(path.join(directory, fileName), 'utf8');
    matches.push(matchesReply(await fetchThroughClient(reply), reply));
  }
  return [measurePassCount('recorded forecasts read exactly', matches)];
}

async function fetchThroughClient(reply: string): Promise<DailyForecast[]> {
  const server = createServer((_request, response) => response.end(reply)).listen(0, '127.0.0.1');
  await once(server, 'listening');
  try {
    const client = createOpenMeteoClient(
      `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    );
    return (await client.fetchForecast({ lat: 0, lng: 0 })).days;
  } finally {
    server.close();
  }
}

/** A series that the reply lacks must read as null on every day. */
function matchesReply(days: DailyForecast[], reply: string): boolean {
  const [location] = [JSON.parse(reply)].flat() as { daily: Record<string, unknown[]> }[];
  return Object.entries(FIELDS_BY_SERIES).every(([series, field]) =>
    isDeepStrictEqual(
      days.map((day) => day[field]),
      location?.daily[series] ?? days.map(() => null),
    ),
  );
}
