import { addDays, MS_PER_DAY } from '@plotling/contract';
import Fastify from 'fastify';
import { afterAll, beforeEach, expect, test } from 'vitest';
import { createSeasonalForecast } from '../../../../../../dev/server/stand-ins/seasonal-weather';
import { registerWeatherStandIn } from '../../../../../../dev/server/stand-ins/weather-server';
import { startSuiteServer } from '../../../../../../test/support/suite-server';
import { ATHENS, LEIPZIG, MELBOURNE } from '../../../../../../test/support/test-server';
import { ForecastEntity } from './forecast.entity';
import { refreshForecast, refreshForecastPaced } from './weather.service';

const API_KEY = 'commercial key&';
const CELL = '513,124';

let queries, errorStatuses;

const weatherServer = Fastify({ forceCloseConnections: true });
weatherServer.addHook('onRequest', async ({ query }, reply) => {
  queries.push(query);
  const status = query.apikey === API_KEY ? errorStatuses.shift() : 401;
  if (status) return reply.status(status).header('retry-after', 1).send({ error: true });
});
registerWeatherStandIn(weatherServer, (request) =>
  createSeasonalForecast(server.clock.now(), request),
);
const weatherUrl = await weatherServer.listen({ host: '127.0.0.1', port: 0 });
afterAll(() => weatherServer.close());

const server = await startSuiteServer({
  environment: { WEATHER_URL: weatherUrl, WEATHER_API_KEY: API_KEY },
});

beforeEach(async () => {
  queries = [];
  errorStatuses = [];
  await server.context.database.deleteAll(ForecastEntity);
});

async function refreshAfterDays(dayCount) {
  server.clock.advanceBy(dayCount * MS_PER_DAY);
  return refreshForecast(server.context, CELL);
}

test('WEATHER_API_KEY is sent', async () => {
  expect((await refreshAfterDays(0)).days).not.toEqual([]);
});

test('a daily refresh is billed as one call', async () => {
  await refreshAfterDays(0);

  await refreshAfterDays(1);

  const { daily, hourly, past_days: pastDays, forecast_days: forecastDays } = queries.at(-1);
  const variableCount = `${daily},${hourly}`.split(',').length;
  expect((variableCount / 10) * ((Number(pastDays) + Number(forecastDays)) / 14)).toBe(1);
});

test.each([1, 30])('a refresh after %i days leaves 60 consecutive past days', async (dayCount) => {
  await refreshAfterDays(0);

  const { weatherSeries, fetchedOn } = await refreshAfterDays(dayCount);

  const expectedDates = Array.from({ length: 76 }, (_, index) => addDays(fetchedOn, index - 60));
  expect(weatherSeries.map((day) => day.date)).toEqual(expectedDates);
});

test('a failed refresh keeps the days up to yesterday, and no forecast', async () => {
  const { weatherSeries } = await refreshAfterDays(0);
  errorStatuses = [503];

  expect(await refreshAfterDays(1)).toMatchObject({
    days: [],
    weatherSeries: weatherSeries.slice(0, 61),
  });
});

test('a job waits out a 429', async () => {
  errorStatuses = [429];

  const { days } = await refreshForecastPaced(server.context, CELL);

  expect(queries).toHaveLength(2);
  expect(days).not.toEqual([]);
});

test.each([
  ['Leipzig', '01', LEIPZIG, 3],
  ['Leipzig', '07', LEIPZIG, 25],
  ['Athens', '01', ATHENS, 13],
  ['Melbourne', '01', MELBOURNE, 27],
])(
  "the stand-in's highs for %s in month %s are near the climate's",
  (_name, month, location, expectedMaxC) => {
    const days = createSeasonalForecast(new Date(`2027-${month}-15`), {
      ...location,
      pastDays: 14,
    });

    const meanMaxC = days.reduce((sum, day) => sum + day.maxC, 0) / days.length;

    expect(Math.abs(meanMaxC - expectedMaxC)).toBeLessThan(5);
  },
);
