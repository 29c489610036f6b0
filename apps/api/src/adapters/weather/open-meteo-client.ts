import type { Coordinates } from '@plotling/contract';
import pLimit from 'p-limit';
import { z } from 'zod';
import type { LocalForecast, WeatherClient } from './weather-client';

const DEFAULT_TIMEOUT_MS = 8000;
export const FORECAST_DAYS = 16;
export const PAST_DAYS = 60;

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
});

// The protocol replies with an array when a request has several coordinates.
const replySchema = z.union([
  locationSchema,
  z.tuple([locationSchema], locationSchema).transform(([firstLocation]) => firstLocation),
]);

export function createOpenMeteoClient(
  baseUrl: string,
  timeoutMs = DEFAULT_TIMEOUT_MS,
): WeatherClient {
  // Open-Meteo answers concurrent requests from one client with 429.
  const runSequentially = pLimit(1);

  return {
    fetchForecast(location) {
      // The timeout includes the wait in the queue, so callers never wait longer in an outage.
      const signal = AbortSignal.timeout(timeoutMs);
      return runSequentially(async () => {
        const response = await fetch(buildForecastUrl(baseUrl, location), { signal });
        if (!response.ok) throw new Error(`weather server answered HTTP ${response.status}`);
        return parseForecast(await response.json());
      });
    },
  };
}

function buildForecastUrl(baseUrl: string, { lat, lng }: Coordinates): string {
  const query = new URLSearchParams({
    latitude: String(lat),
    longitude: String(lng),
    daily: 'precipitation_sum,temperature_2m_max,temperature_2m_min,et0_fao_evapotranspiration',
    timezone: 'auto',
    past_days: String(PAST_DAYS),
    forecast_days: String(FORECAST_DAYS),
  });
  return `${baseUrl}/v1/forecast?${query.toString()}`;
}

function parseForecast(reply: unknown): LocalForecast {
  const { utc_offset_seconds: utcOffsetSeconds, daily } = replySchema.parse(reply);
  const days = daily.time.map((date, index) => ({
    date,
    precipMm: daily.precipitation_sum[index] ?? null,
    maxC: daily.temperature_2m_max[index] ?? null,
    minC: daily.temperature_2m_min[index] ?? null,
    et0Mm: daily.et0_fao_evapotranspiration[index] ?? undefined,
  }));
  return { utcOffsetSeconds, days };
}
