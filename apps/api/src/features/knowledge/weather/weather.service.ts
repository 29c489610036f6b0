import { randomUUID } from 'node:crypto';
import { setTimeout } from 'node:timers/promises';
import {
  addDays,
  countDaysBetween,
  MS_PER_DAY,
  MS_PER_MINUTE,
  type Coordinates,
  type DailyForecast,
  type Page,
} from '@plotling/contract';
import {
  PAST_DAYS,
  WeatherRateLimitError,
  type LocalForecast,
  type WeatherClient,
} from '../../../adapters/weather/weather-client';
import type { Actor, AppContext } from '../../../context';
import { createSinglePage } from '../../../database/keyset';
import { getLocalDate } from '../../../lib/local-time';
import { enforceRateLimit, type RateLimit } from '../../../lib/rate-limit';
import { ForecastEntity } from './forecast.entity';
import { getCellCenter, getWeatherCell } from './weather-cell';

type ForecastContent = Omit<ForecastEntity, 'cell' | 'revision'>;

const FAILURE_CACHE_MS = 15 * MS_PER_MINUTE;
/** Keeps a job below Open-Meteo's limit of 600 calls a minute. */
const JOB_REQUEST_INTERVAL_MS = 110;
const WEATHER_LIMIT: RateLimit = { name: 'weather', maxRequests: 120, windowSeconds: 3600 };

export async function getForecast(
  context: AppContext,
  actor: Actor,
  location: Coordinates,
): Promise<Page<DailyForecast>> {
  await enforceRateLimit(context, WEATHER_LIMIT, actor.userId);
  const { days, fetchedOn } = await refreshForecast(context, getWeatherCell(location));
  return createSinglePage(days.filter((day) => fetchedOn === null || day.date >= fetchedOn));
}

/** Fetches the cell's forecast unless it is cached. It may wait, so call it outside transactions. */
export async function refreshForecast(
  { adapters, clock, database, logger }: AppContext,
  cell: string,
  client: WeatherClient = adapters.weather,
): Promise<ForecastEntity> {
  const cached = await database.findOneBy(ForecastEntity, { cell });
  if (cached && cached.expiresAt > clock.now()) return cached;

  const content = await client
    .fetchForecast(getCellCenter(cell), countMissingDays(cached, clock.now()))
    .then(
      (fetched) => mergeForecast(cached, fetched, clock.now()),
      (error: unknown) => {
        logger.warn({ err: error }, 'fetching a forecast failed');
        return keepPastDays(cached, clock.now());
      },
    );
  const forecast = { cell, revision: randomUUID(), ...content };
  await database.upsert(ForecastEntity, forecast, ['cell']);
  return forecast;
}

/** For jobs: spaces the requests, and waits out a rate limit that ends within a minute. */
export function refreshForecastPaced(context: AppContext, cell: string): Promise<ForecastEntity> {
  const { weather } = context.adapters;
  return refreshForecast(context, cell, {
    async fetchForecast(location, minPastDays) {
      await setTimeout(JOB_REQUEST_INTERVAL_MS);
      try {
        return await weather.fetchForecast(location, minPastDays);
      } catch (error) {
        if (!(error instanceof WeatherRateLimitError) || error.retryAfterMs > MS_PER_MINUTE)
          throw error;
        await setTimeout(error.retryAfterMs + JOB_REQUEST_INTERVAL_MS);
        return weather.fetchForecast(location, minPastDays);
      }
    },
  });
}

function countMissingDays(cached: ForecastEntity | null, now: Date): number {
  if (!cached?.fetchedOn || cached.weatherSeries.length === 0) return PAST_DAYS;
  // The cell's date can be a day ahead of UTC.
  return Math.min(PAST_DAYS, countDaysBetween(cached.fetchedOn, getLocalDate(now, 'UTC')) + 1);
}

function mergeForecast(
  cached: ForecastEntity | null,
  { days, utcOffsetSeconds }: LocalForecast,
  now: Date,
): ForecastContent {
  const utcOffsetMs = utcOffsetSeconds * 1000;
  const fetchedOn = getLocalDate(new Date(now.getTime() + utcOffsetMs), 'UTC');
  // A garden's time zone can be behind that of its cell's center.
  const firstForecastDate = addDays(fetchedOn, -1);
  const firstKeptDate = addDays(fetchedOn, -PAST_DAYS);
  const firstFetchedDate = days[0]?.date ?? fetchedOn;
  const earlierDays = (cached?.weatherSeries ?? []).filter(
    ({ date }) => date >= firstKeptDate && date < firstFetchedDate,
  );
  return {
    days: days
      .filter((day) => day.date >= firstForecastDate)
      .map(({ date, precipMm, maxC, minC }) => ({ date, precipMm, maxC, minC })),
    weatherSeries: [...earlierDays, ...days],
    fetchedOn,
    expiresAt: getNextLocalMidnight(now, utcOffsetMs),
  };
}

/** A forecast expires at midnight, so the day of its fetch is a past day too. */
function keepPastDays(cached: ForecastEntity | null, now: Date): ForecastContent {
  const { fetchedOn = null, weatherSeries = [] } = cached ?? {};
  return {
    days: [],
    weatherSeries: weatherSeries.filter(({ date }) => fetchedOn !== null && date <= fetchedOn),
    fetchedOn,
    expiresAt: new Date(now.getTime() + FAILURE_CACHE_MS),
  };
}

function getNextLocalMidnight(now: Date, utcOffsetMs: number): Date {
  const msSinceLocalMidnight = (now.getTime() + utcOffsetMs) % MS_PER_DAY;
  return new Date(now.getTime() - msSinceLocalMidnight + MS_PER_DAY);
}
