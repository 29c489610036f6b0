import {
  convertToFahrenheit,
  convertToInches,
  createMonthFormatter,
  getLocaleTag,
  type MonthWindow,
} from '@plotling/contract';
import { getTranslator } from '../../../../lib/translate';
import type { GardenSnapshot } from './fact';

export function createFactFormatters({
  language,
  temperatureUnit,
  measurementSystem,
}: GardenSnapshot) {
  const localeTag = getLocaleTag(language);
  const formatDate = (date: Date, options: Intl.DateTimeFormatOptions) =>
    date.toLocaleDateString(localeTag, { ...options, timeZone: 'UTC' });
  const formatMonth = createMonthFormatter(localeTag);
  const formatUnit = (value: number, unit: string, maximumFractionDigits: number) =>
    value.toLocaleString(localeTag, {
      style: 'unit',
      unit,
      maximumFractionDigits,
      signDisplay: 'negative',
    });

  return {
    translate: getTranslator(language, 'assistant'),
    formatList: (items: string[]) => new Intl.ListFormat(localeTag).format(items),
    formatDay: (date: string) => formatDate(new Date(date), { day: 'numeric', month: 'long' }),
    formatWindow: ({ from, to }: MonthWindow) =>
      [...new Set([from, to])].map(formatMonth).join('–'),
    formatTemperature: (celsius: number) =>
      formatUnit(
        temperatureUnit === 'celsius' ? celsius : convertToFahrenheit(celsius),
        temperatureUnit,
        0,
      ),
    formatRainfall: (millimeters: number) =>
      measurementSystem === 'metric'
        ? formatUnit(millimeters, 'millimeter', 1)
        : formatUnit(convertToInches(millimeters), 'inch', 1),
  };
}
