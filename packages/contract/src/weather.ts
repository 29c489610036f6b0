import { z } from 'zod';
import { dateSchema, latitudeSchema, longitudeSchema } from './primitives';

export const RAIN_SKIP_MM = 5;
export const HEAT_SHIFT_C = 30;
export const FROZEN_GROUND_C = 0;

/** A null value is unknown, not zero. */
export const dailyForecastSchema = z.object({
  date: dateSchema,
  precipMm: z.number().nullable(),
  maxC: z.number().nullable(),
  minC: z.number().nullable(),
});
export type DailyForecast = z.infer<typeof dailyForecastSchema>;

export const weatherQuerySchema = z.object({
  lat: z.coerce.number().pipe(latitudeSchema),
  lng: z.coerce.number().pipe(longitudeSchema),
});
