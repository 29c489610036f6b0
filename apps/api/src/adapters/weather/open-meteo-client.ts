import { MS_PER_MINUTE, type Coordinates } from '@plotling/contract';
import pLimit from 'p-limit';
import { z } from 'zod';
import {
  FORECAST_DAYS,
  WeatherRateLimitError,
  type LocalForecast,
  type WeatherClient,
} from './weather-client';

const DEFAULT_TIMEOUT_MS = 8000;
/** Open-Meteo bills max(1, variables * days / 140) calls, so 5 variables for 12 + 16 days are one. */
const FREE_PAST_DAYS = 12;
const HUMID_PERCENT = 90;
const MAX_PAUSE_MS = 16 * MS_PER_MINUTE;

interface OpenMeteoOptions {
  apiKey?: string;
  timeoutMs?: number;
}

const seriesSchema = z.array(z.number().nullable()).default([]);

const locationSchema = z.object({
  utc_offset_seconds: z.number().default(0),
  daily: z.object({
    time: z.array(z.iso.date()),
    precipitation_sum: seriesSchema,
    temperature_2m_max: seriesSchema,
    temperature_2m_min: seriesSchema,
    et0_fao_evapotranspiration: seriesSchema,
  }),
  hourly: z
    .object({ time: z.array(z.string()), relative_humidity_2m: seriesSchema })
    .default({ time: [], relative_humidity_2m: [] }),
});

// The protocol replies with an array when a request has several coordinates.
const replySchema = z.union([
  locationSchema,
  z.tuple([locationSchema], locationSchema).transform(([firstLocation]) => firstLocation),
]);

export function createOpenMeteoClient(
  baseUrl: string,
  { apiKey, timeoutMs = DEFAULT_TIMEOUT_MS }: OpenMeteoOptions = {},
): WeatherClient {
  // Open-Meteo answers concurrent requests from one client with 429.
  const runSequentially = pLimit(1);
  let pauseMs = 0;
  let pauseEndMs = 0;

  async function sendRequest(url: string, signal: AbortSignal): Promise<unknown> {
    if (Date.now() < pauseEndMs) throw new WeatherRateLimitError(pauseEndMs - Date.now());
    const response = await fetch(url, { signal });
    if (response.status === 429) {
      pauseMs = getPauseMs(response, pauseMs);
      pauseEndMs = Date.now() + pauseMs;
      throw new WeatherRateLimitError(pauseMs);
    }
    pauseMs = 0;
    if (!response.ok) throw new Error(`weather server answered HTTP ${response.status}`);
    return response.json();
  }

  return {
    async fetchForecast(location, minPastDays = 0) {
      const query = buildQuery(location, Math.max(minPastDays, FREE_PAST_DAYS));
      if (apiKey) query.set('apikey', apiKey);
      const url = `${baseUrl}/v1/forecast?${query.toString()}`;
      // The timeout includes the wait in the queue, so callers never wait longer in an outage.
      const signal = AbortSignal.timeout(timeoutMs);
      return parseForecast(await runSequentially(() => sendRequest(url, signal)));
    },
  };
}

/** The limits are per minute, hour and day, so without `Retry-After` the pause doubles from a minute. */
function getPauseMs({ headers }: Response, previousPauseMs: number): number {
  const retryAfterMs = Number(headers.get('retry-after')) * 1000;
  return Math.min(retryAfterMs || Math.max(MS_PER_MINUTE, 2 * previousPauseMs), MAX_PAUSE_MS);
}

function buildQuery({ lat, lng }: Coordinates, pastDays: number): URLSearchParams {
  return new URLSearchParams({
    latitude: String(lat),
    longitude: String(lng),
    daily: 'precipitation_sum,temperature_2m_max,temperature_2m_min,et0_fao_evapotranspiration',
    hourly: 'relative_humidity_2m',
    timezone: 'auto',
    past_days: String(pastDays),
    forecast_days: String(FORECAST_DAYS),
  });
}

function parseForecast(reply: unknown): LocalForecast {
  const { utc_offset_seconds: utcOffsetSeconds, daily, hourly } = replySchema.parse(reply);
  const days = daily.time.map((date, index) => ({
    date,
    precipMm: daily.precipitation_sum[index] ?? null,
    maxC: daily.temperature_2m_max[index] ?? null,
    minC: daily.temperature_2m_min[index] ?? null,
    et0Mm: daily.et0_fao_evapotranspiration[index] ?? undefined,
    humidHourCount: countHumidHours(
      hourly.relative_humidity_2m.filter((_, hour) => hourly.time[hour]?.startsWith(date)),
    ),
  }));
  return { utcOffsetSeconds, days };
}

/** Undefined for a day with a missing value. */
function countHumidHours(humidities: (number | null)[]): number | undefined {
  if (humidities.length === 0 || humidities.includes(null)) return undefined;
  return humidities.filter((percent) => percent !== null && percent >= HUMID_PERCENT).length;
}
