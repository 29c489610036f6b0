import { randomUUID } from 'node:crypto';
import {
  addDays,
  MS_PER_DAY,
  type Coordinates,
  type DailyForecast,
  type Page,
} from '@plotling/contract';
import type { Actor, AppContext } from '../../../context';
import { createSinglePage } from '../../../database/keyset';
import { getLocalDate } from '../../../lib/local-time';
import { enforceRateLimit, type RateLimit } from '../../../lib/rate-limit';
import { ForecastEntity } from './forecast.entity';
import { getCellCenter, getWeatherCell } from './weather-cell';

const FAILURE_CACHE_MS = 15 * 60_000;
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
export async function refreshForecast(context: AppContext, cell: string): Promise<ForecastEntity> {
  const cached = await context.database.findOneBy(ForecastEntity, { cell });
  if (cached && cached.expiresAt > context.clock.now()) return cached;

  const forecast = { cell, revision: randomUUID(), ...(await fetchForecastDays(context, cell)) };
  await context.database.upsert(ForecastEntity, forecast, ['cell']);
  return forecast;
}

async function fetchForecastDays(
  { adapters, clock, logger }: AppContext,
  cell: string,
): Promise<Omit<ForecastEntity, 'cell' | 'revision'>> {
  try {
    const { days, utcOffsetSeconds } = await adapters.weather.fetchForecast(getCellCenter(cell));
    const now = clock.now();
    const utcOffsetMs = utcOffsetSeconds * 1000;
    const fetchedOn = getLocalDate(new Date(now.getTime() + utcOffsetMs), 'UTC');
    // A garden's time zone can be behind that of its cell's center.
    const firstDate = addDays(fetchedOn, -1);
    return {
      days: days
        .filter((day) => day.date >= firstDate)
        .map(({ date, precipMm, maxC, minC }) => ({ date, precipMm, maxC, minC })),
      weatherSeries: days,
      fetchedOn,
      expiresAt: getNextLocalMidnight(now, utcOffsetMs),
    };
  } catch (error) {
    logger.warn({ err: error }, 'fetching a forecast failed');
    return {
      days: [],
      weatherSeries: [],
      fetchedOn: null,
      expiresAt: new Date(clock.now().getTime() + FAILURE_CACHE_MS),
    };
  }
}

function getNextLocalMidnight(now: Date, utcOffsetMs: number): Date {
  const msSinceLocalMidnight = (now.getTime() + utcOffsetMs) % MS_PER_DAY;
  return new Date(now.getTime() - msSinceLocalMidnight + MS_PER_DAY);
}
