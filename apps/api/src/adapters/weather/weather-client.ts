import type { Coordinates, DailyForecast } from '@plotling/contract';

export const FORECAST_DAYS = 16;
/** The history that is kept for the soil balance. */
export const PAST_DAYS = 60;

export interface WeatherDay extends DailyForecast {
  /** FAO reference evapotranspiration, if the weather server has it. */
  et0Mm?: number;
  /** Hours at 90% relative humidity or more, as the Hutton criteria for late blight count them. */
  humidHourCount?: number;
}

export interface LocalForecast {
  utcOffsetSeconds: number;
  /** Past days, then the forecast, dated in the location's own time zone. */
  days: WeatherDay[];
}

export class WeatherRateLimitError extends Error {
  constructor(readonly retryAfterMs: number) {
    super(`weather server answered HTTP 429; requests resume in ${retryAfterMs} ms`);
  }
}

export interface WeatherClient {
  /** Rejects on a timeout, an error status or a malformed reply, or with `WeatherRateLimitError`. */
  fetchForecast(location: Coordinates, minPastDays?: number): Promise<LocalForecast>;
}
