import { useTranslation } from 'react-i18next';
import { useUser } from './queries/user';
import { useFormatters } from './useFormatters';

const MM_PER_INCH = 25.4;

/** Formats the API's metric values in the user's units. */
export function useUnitFormatters() {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const { data: user } = useUser();

  function formatTemperature(celsius: number): string {
    const unit = user?.temperatureUnit ?? 'celsius';
    const degrees = unit === 'fahrenheit' ? celsius * 1.8 + 32 : celsius;
    // `|| 0` replaces the -0 that rounding gives just below zero.
    return t(`units.${unit}`, { value: formatNumber(Math.round(degrees) || 0) });
  }

  function formatRainfall(millimeters: number): string {
    return user?.measurementSystem === 'imperial'
      ? t('units.inches', { value: formatNumber(millimeters / MM_PER_INCH) })
      : t('units.millimeters', { value: formatNumber(millimeters) });
  }

  return { formatTemperature, formatRainfall };
}
