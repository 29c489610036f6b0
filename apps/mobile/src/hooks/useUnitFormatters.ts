import { convertToFahrenheit, convertToInches } from '@plotling/contract';
import { useTranslation } from 'react-i18next';
import { useUser } from './queries/user';
import { useFormatters } from './useFormatters';

/** Formats the API's metric values in the user's units. */
export function useUnitFormatters() {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const { data: user } = useUser();

  function formatTemperature(celsius: number): string {
    const unit = user?.temperatureUnit ?? 'celsius';
    const degrees = unit === 'fahrenheit' ? convertToFahrenheit(celsius) : celsius;
    // `|| 0` replaces the -0 that rounding gives just below zero.
    return t(`units.${unit}`, { value: formatNumber(Math.round(degrees) || 0) });
  }

  function formatRainfall(millimeters: number): string {
    return user?.measurementSystem === 'imperial'
      ? t('units.inches', { value: formatNumber(convertToInches(millimeters)) })
      : t('units.millimeters', { value: formatNumber(millimeters) });
  }

  return { formatTemperature, formatRainfall };
}
