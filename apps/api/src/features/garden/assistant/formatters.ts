import {
  convertToFahrenheit,
  convertToInches,
  createMonthFormatter,
  getLocaleTag,
  type Language,
  type MonthWindow,
  type ValueRange,
} from '@plotling/contract';
import { memoizeByKey } from '../../../lib/memoize';
import { getTranslator } from '../../../lib/translate';
import type { DatePeriod } from '../../knowledge/climate/garden-windows.rules';
import { getCommonName } from '../../knowledge/species/species-catalog';
import type { GardenSnapshot, OwnedPlant } from './garden-snapshot';

const MAX_LISTED_NAMES = 12;
const MIN_METERS_CM = 100;

/** Creating an `Intl` formatter costs far more than using one. */
const getIntlFormatters = memoizeByKey((language: Language) => {
  const localeTag = getLocaleTag(language);
  return {
    formatMonth: createMonthFormatter(localeTag),
    dayFormat: new Intl.DateTimeFormat(localeTag, {
      day: 'numeric',
      month: 'long',
      timeZone: 'UTC',
    }),
    listFormat: new Intl.ListFormat(localeTag),
    getUnitFormat: memoizeByKey(
      (unit: string) =>
        new Intl.NumberFormat(localeTag, {
          style: 'unit',
          unit,
          unitDisplay: unit === 'day' || unit === 'year' ? 'long' : 'short',
          maximumFractionDigits: 1,
          signDisplay: 'negative',
        }),
    ),
  };
});

export function createFormatters({ language, temperatureUnit, measurementSystem }: GardenSnapshot) {
  const { formatMonth, dayFormat, listFormat, getUnitFormat } = getIntlFormatters(language);
  const translate = getTranslator(language, 'assistant');
  const isMetric = measurementSystem === 'metric';

  function formatRange({ min, max }: ValueRange, unit: string, convert = (value: number) => value) {
    const format = getUnitFormat(unit);
    return min === max
      ? format.format(convert(min))
      : format.formatRange(convert(min), convert(max));
  }

  function formatLengths(centimeters: ValueRange) {
    const isLong = centimeters.min >= MIN_METERS_CM;
    if (isMetric)
      return formatRange(
        centimeters,
        isLong ? 'meter' : 'centimeter',
        (value) => value / (isLong ? 100 : 1),
      );
    return formatRange(
      centimeters,
      isLong ? 'foot' : 'inch',
      (value) => convertToInches(value * 10) / (isLong ? 12 : 1),
    );
  }

  const formatTemperatures = (celsius: ValueRange) =>
    formatRange(celsius, temperatureUnit, (value) =>
      Math.round(temperatureUnit === 'celsius' ? value : convertToFahrenheit(value)),
    );

  return {
    translate,
    formatMonth,
    formatRange,
    formatLengths,
    formatTemperatures,
    formatLength: (value: number) => formatLengths({ min: value, max: value }),
    formatTemperature: (value: number) => formatTemperatures({ min: value, max: value }),
    formatDuration: (value: number, unit: 'day' | 'year') => getUnitFormat(unit).format(value),
    formatRainfall: (millimeters: number) =>
      isMetric
        ? getUnitFormat('millimeter').format(millimeters)
        : getUnitFormat('inch').format(convertToInches(millimeters)),
    formatList: (items: string[]) => listFormat.format(items),
    /** Names each once, and counts those beyond `maxCount`. */
    formatNames(names: string[], maxCount = MAX_LISTED_NAMES) {
      const distinctNames = [...new Set(names)];
      if (distinctNames.length <= maxCount) return listFormat.format(distinctNames);
      return `${distinctNames.slice(0, maxCount).join(', ')} (+${distinctNames.length - maxCount})`;
    },
    formatLabeled: (name: string, text: string) =>
      translate('labeled', { name: name.charAt(0).toUpperCase() + name.slice(1), text }),
    formatPlantName: ({ customName, speciesName }: OwnedPlant) =>
      customName ?? getCommonName(speciesName, language),
    formatDay: (date: string) => dayFormat.format(new Date(date)),
    formatPeriod: ({ startsOn, endsOn }: DatePeriod) =>
      [startsOn, endsOn].map((date) => dayFormat.format(new Date(date))).join(' – '),
    formatWindow: ({ from, to }: MonthWindow) =>
      [...new Set([from, to])].map(formatMonth).join('–'),
  };
}
