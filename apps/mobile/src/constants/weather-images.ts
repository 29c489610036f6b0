import type { WeatherKind } from '../utils/sky';
import { iconImages } from './art';

export const WEATHER_IMAGES: Record<WeatherKind, number> = {
  clear: iconImages.sun,
  cloudy: iconImages.cloud,
  rain: iconImages.rain,
  snow: iconImages.snowflake,
};
