import { parseCalendarDate } from './dates';

const TIME_OPTIONS = { hour: 'numeric', minute: '2-digit' } as const;

function createInstantFormatter(language: string, options: Intl.DateTimeFormatOptions) {
  const formatter = new Intl.DateTimeFormat(language, options);
  return (instant: Date) => formatter.format(instant);
}

function createDateFormatter(language: string, options: Intl.DateTimeFormatOptions) {
  const formatInstant = createInstantFormatter(language, options);
  return (date: string) => formatInstant(parseCalendarDate(date));
}

function createNumberFormatter(language: string, options: Intl.NumberFormatOptions) {
  const formatter = new Intl.NumberFormat(language, options);
  return (value: number) => formatter.format(value);
}

/** The date formatters take `YYYY-MM-DD`, those with a time a `Date`; `formatMonth` takes 1 to 12. */
export function createFormatters(language: string) {
  const formatMonthOfDate = createDateFormatter(language, { month: 'long' });
  return {
    formatDate: createDateFormatter(language, { day: 'numeric', month: 'long', year: 'numeric' }),
    formatDayAndMonth: createDateFormatter(language, { day: 'numeric', month: 'long' }),
    formatWeekday: createDateFormatter(language, { weekday: 'long' }),
    formatWeekdayInitial: createDateFormatter(language, { weekday: 'narrow' }),
    formatMonthAndYear: createDateFormatter(language, { month: 'long', year: 'numeric' }),
    formatTime: createInstantFormatter(language, TIME_OPTIONS),
    formatDayAndTime: createInstantFormatter(language, {
      day: 'numeric',
      month: 'long',
      ...TIME_OPTIONS,
    }),
    formatMonth: (month: number) => formatMonthOfDate(`2000-${String(month).padStart(2, '0')}-15`),
    formatNumber: createNumberFormatter(language, { maximumFractionDigits: 1 }),
    formatPercent: createNumberFormatter(language, { style: 'percent' }),
  };
}

export type Formatters = ReturnType<typeof createFormatters>;
