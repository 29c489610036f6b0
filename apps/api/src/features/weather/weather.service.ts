import { randomUUID } from 'node:crypto';
import { MS_PER_DAY, type Coordinates, type DailyForecast, type Page } from '@plotling/contract';
import type { Actor, AppContext } from '../../context';
import { createSinglePage } from '../../database/keyset';
import { enforceRateLimit, type RateLimit } from '../../lib/rate-limit';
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
  const forecast = await refreshForecast(context, getWeatherCell(location));
  return createSinglePage(forecast.days);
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
): Promise<Pick<ForecastEntity, 'days' | 'expiresAt'>> {
  try {
    const { days, utcOffsetSeconds } = await adapters.weather.fetchForecast(getCellCenter(cell));
    return { days, expiresAt: getNextLocalMidnight(clock.now(), utcOffsetSeconds * 1000) };
  } catch (error) {
    logger.warn({ err: error }, 'fetching a forecast failed');
    return { days: [], expiresAt: new Date(clock.now().getTime() + FAILURE_CACHE_MS) };
  }
}

function getNextLocalMidnight(now: Date, utcOffsetMs: number): Date {
  const msSinceLocalMidnight = (now.getTime() + utcOffsetMs) % MS_PER_DAY;
  return new Date(now.getTime() - msSinceLocalMidnight + MS_PER_DAY);
}
