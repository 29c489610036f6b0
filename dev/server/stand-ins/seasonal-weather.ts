import { createHash } from 'node:crypto';
import { addDays, MS_PER_DAY, type Coordinates, type DailyForecast } from '@plotling/contract';
import { FORECAST_DAYS } from '../../../apps/api/src/adapters/weather/weather-client';
import type { ForecastRequest } from './weather-server';

const DAYS_PER_YEAR = 365.25;
/** 20 July, in the northern hemisphere. */
const WARMEST_DAY_OF_YEAR = 200;
const WET_DAY_SHARE = 0.35;
const MEAN_WET_DAY_MM = 4;

/** Invented weather from the latitude and the season. A date keeps its weather between requests. */
export function createSeasonalForecast(now: Date, request: ForecastRequest): DailyForecast[] {
  const today = now.toISOString().slice(0, 10);
  return Array.from({ length: request.pastDays + FORECAST_DAYS }, (_, index) =>
    createDay(addDays(today, index - request.pastDays), request),
  );
}

function createDay(date: string, { lat, lng }: Coordinates): DailyForecast {
  const dayNumber = Date.parse(date) / MS_PER_DAY;
  const season = Math.cos((2 * Math.PI * (dayNumber - WARMEST_DAY_OF_YEAR)) / DAYS_PER_YEAR);
  const annualMeanC = Math.min(27, 39 - 0.57 * Math.abs(lat));
  // Warm and cold spells of a few days, moving east.
  const anomalyC = 2.5 * Math.sin((dayNumber - lng / 8) / 1.9);
  const meanC = annualMeanC + 0.185 * lat * season + anomalyC;
  const halfRangeC = 4 + 1.3 * Math.sign(lat) * season;

  const hash = createHash('sha256')
    .update(`${date} ${Math.round(lat)} ${Math.round(lng)}`)
    .digest();
  const quantile = (hash.readUInt16BE() + 1) / 2 ** 16;
  const precipMm = Math.max(0, -MEAN_WET_DAY_MM * Math.log(quantile / WET_DAY_SHARE));
  return {
    date,
    precipMm: roundToTenth(precipMm),
    maxC: roundToTenth(meanC + halfRangeC),
    minC: roundToTenth(meanC - halfRangeC),
  };
}

function roundToTenth(value: number): number {
  return Math.round(value * 10) / 10;
}
