import type { DailyForecast } from '@plotling/contract';

export type WeatherKind = 'clear' | 'cloudy' | 'rain' | 'snow';
export type Sky = WeatherKind | 'dawn' | 'dusk' | 'night';

const START_HOURS = { dawn: 5, day: 8, dusk: 18, night: 21 };
const MIN_RAIN_MM = 2;
const MAX_SNOW_C = 1;

/** Null when the precipitation is unknown. */
export function getWeatherKind({ precipMm, maxC }: DailyForecast): WeatherKind | null {
  if (precipMm === null) return null;
  if (precipMm === 0) return 'clear';
  if (precipMm < MIN_RAIN_MM) return 'cloudy';
  return maxC !== null && maxC <= MAX_SNOW_C ? 'snow' : 'rain';
}

export function selectSky(hour: number, forecast: DailyForecast | null): Sky {
  if (hour < START_HOURS.dawn || hour >= START_HOURS.night) return 'night';

  const weatherKind = forecast && getWeatherKind(forecast);
  if (weatherKind === 'rain' || weatherKind === 'snow') return weatherKind;
  if (hour < START_HOURS.day) return 'dawn';
  if (hour >= START_HOURS.dusk) return 'dusk';
  return weatherKind ?? 'clear';
}
