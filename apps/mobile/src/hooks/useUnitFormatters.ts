import { convertToFahrenheit, convertToInches } from '@plotling/contract';
import { useTranslation } from 'react-i18next';
import { useUser } from './queries/user';
import { useFormatters } from './useFormatters';

const KM_PER_MILE = 1.609344;
const INCHES_PER_FOOT = 12;
/** From this length on, meters and feet replace centimeters and inches. */
const MIN_LARGE_UNIT_CM = 100;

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

  function formatDistance(kilometers: number): string {
    return user?.measurementSystem === 'imperial'
      ? t('units.miles', { value: formatNumber(kilometers / KM_PER_MILE) })
      : t('units.kilometers', { value: formatNumber(kilometers) });
  }

  function formatLength(centimeters: number): string {
    const isLarge = centimeters >= MIN_LARGE_UNIT_CM;
    if (user?.measurementSystem !== 'imperial') {
      return isLarge
        ? t('units.meters', { value: formatNumber(centimeters / 100) })
        : t('units.centimeters', { value: formatNumber(centimeters) });
    }
    const inches = convertToInches(centimeters * 10);
    const value = isLarge ? inches / INCHES_PER_FOOT : inches;
    // A decimal would suggest a precision that the metric value does not have.
    const roundedValue = value < 2 ? value : Math.round(value);
    return t(isLarge ? 'units.feet' : 'units.inches', { value: formatNumber(roundedValue) });
  }

  return { formatLength, formatTemperature, formatRainfall, formatDistance };
}
