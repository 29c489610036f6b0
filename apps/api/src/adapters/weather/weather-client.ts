import type { Coordinates, DailyForecast } from '@plotling/contract';

export interface WeatherDay extends DailyForecast {
  /** FAO reference evapotranspiration, if the weather server has it. */
  et0Mm?: number;
}

export interface LocalForecast {
  utcOffsetSeconds: number;
  /** Past days, then the forecast, dated in the location's own time zone. */
  days: WeatherDay[];
}

export interface WeatherClient {
  /** Rejects on a timeout, an error status or a malformed reply. */
  fetchForecast(location: Coordinates): Promise<LocalForecast>;
}
