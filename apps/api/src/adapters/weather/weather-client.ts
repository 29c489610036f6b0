import type { Coordinates, DailyForecast } from '@plotling/contract';

export interface LocalForecast {
  utcOffsetSeconds: number;
  /** Dated in the location's own time zone. */
  days: DailyForecast[];
}

export interface WeatherClient {
  /** Rejects on a timeout, an error status or a malformed reply. */
  fetchForecast(location: Coordinates): Promise<LocalForecast>;
}
