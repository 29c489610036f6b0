import { addDays, dailyForecastSchema, type Coordinates } from '@plotling/contract';
import type { FastifyInstance } from 'fastify';
import { z } from 'zod';

/** A value that is left out is sent as null; `null` in place of the list is an outage. */
export const standInForecastSchema = z
  .array(dailyForecastSchema.partial().required({ date: true }))
  .nullable();
export type StandInForecast = z.infer<typeof standInForecastSchema>;

export interface ForecastRequest extends Coordinates {
  pastDays: number;
}

const querySchema = z.object({
  latitude: z.coerce.number().default(0),
  longitude: z.coerce.number().default(0),
  past_days: z.coerce.number().int().min(0).max(92).default(0),
});

const PAST_DAYS = 30;
const FORECAST_DAYS = 17;

/** Dry, mild days that trigger no weather rule, with enough past days for a soil estimate. */
export function createMildForecast(now: Date): StandInForecast {
  const today = now.toISOString().slice(0, 10);
  return Array.from({ length: PAST_DAYS + FORECAST_DAYS }, (_, index) => ({
    date: addDays(today, index - PAST_DAYS),
    precipMm: 0,
    maxC: 24,
    minC: 16,
  }));
}

/** Serves the Open-Meteo protocol. */
export function registerWeatherStandIn(
  app: FastifyInstance,
  getForecast: (request: ForecastRequest) => StandInForecast,
): void {
  app.get('/v1/forecast', (request, reply) => {
    const { latitude: lat, longitude: lng, past_days: pastDays } = querySchema.parse(request.query);
    const days = getForecast({ lat, lng, pastDays });
    if (!days) return reply.status(503).send({ error: true, reason: 'simulated outage' });
    return {
      utc_offset_seconds: 0,
      daily: {
        time: days.map((day) => day.date),
        precipitation_sum: days.map((day) => day.precipMm ?? null),
        temperature_2m_max: days.map((day) => day.maxC ?? null),
        temperature_2m_min: days.map((day) => day.minC ?? null),
      },
    };
  });
}
