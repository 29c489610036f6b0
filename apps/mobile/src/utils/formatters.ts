import { createMonthFormatter } from '@plotling/contract';
import { getDateLocale } from './date-locale';
import { parseCalendarDate } from './dates';

const TIME_OPTIONS = { hour: 'numeric', minute: '2-digit' } as const;

function createInstantFormatter(locale: string, options: Intl.DateTimeFormatOptions) {
  const formatter = new Intl.DateTimeFormat(locale, options);
  return (instant: Date) => formatter.format(instant);
}

function createDateFormatter(locale: string, options: Intl.DateTimeFormatOptions) {
  const formatInstant = createInstantFormatter(locale, options);
  return (date: string) => formatInstant(parseCalendarDate(date));
}

function createNumberFormatter(locale: string, options: Intl.NumberFormatOptions) {
  const formatter = new Intl.NumberFormat(locale, options);
  return (value: number) => formatter.format(value);
}

/** The date formatters take `YYYY-MM-DD`, those with a time a `Date`; `formatMonth` takes 1 to 12. */
export function createFormatters(language: string) {
  // Numbers keep the format of `language`, as they do inside translated texts.
  const dateLocale = getDateLocale(language);
  return {
    formatDate: createDateFormatter(dateLocale, { day: 'numeric', month: 'long', year: 'numeric' }),
    formatDayAndMonth: createDateFormatter(dateLocale, { day: 'numeric', month: 'long' }),
    formatWeekday: createDateFormatter(dateLocale, { weekday: 'long' }),
    formatWeekdayInitial: createDateFormatter(dateLocale, { weekday: 'narrow' }),
    formatMonthAndYear: createDateFormatter(dateLocale, { month: 'long', year: 'numeric' }),
    formatTime: createInstantFormatter(dateLocale, TIME_OPTIONS),
    formatDayAndTime: createInstantFormatter(dateLocale, {
      day: 'numeric',
      month: 'long',
      ...TIME_OPTIONS,
    }),
    formatMonth: createMonthFormatter(dateLocale),
    formatNumber: createNumberFormatter(language, { maximumFractionDigits: 1 }),
    formatPercent: createNumberFormatter(language, { style: 'percent' }),
  };
}

export type Formatters = ReturnType<typeof createFormatters>;
