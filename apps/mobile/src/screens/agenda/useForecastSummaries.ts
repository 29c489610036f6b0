import { iconImages } from '../../constants/art';
import { WEATHER_IMAGES } from '../../constants/weather-images';
import { useAgendaOverview } from '../../hooks/queries/agenda';
import { useUnitFormatters } from '../../hooks/useUnitFormatters';
import { getWeatherKind } from '../../utils/sky';

export interface ForecastSummary {
  image: number;
  text: string;
}

export function useForecastSummaries() {
  const { data: overview } = useAgendaOverview();
  const { formatRainfall, formatTemperature } = useUnitFormatters();

  /** Null when the forecast has no value for `date`. */
  function summarizeForecast(date: string): ForecastSummary | null {
    const forecast = overview?.forecast.find((day) => day.date === date);
    if (!forecast) return null;

    const temperatures = [forecast.maxC, forecast.minC].filter((value) => value !== null);
    const parts = [
      temperatures.map(formatTemperature).join(' / '),
      forecast.precipMm && formatRainfall(forecast.precipMm),
    ];
    const text = parts.filter(Boolean).join(' · ');
    const weatherKind = getWeatherKind(forecast);
    return text
      ? { text, image: weatherKind ? WEATHER_IMAGES[weatherKind] : iconImages.thermometer }
      : null;
  }

  return { summarizeForecast };
}
