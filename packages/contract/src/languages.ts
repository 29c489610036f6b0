import { z } from 'zod';

// prettier-ignore
export const LANGUAGES = [
  'bg', 'cs', 'da', 'de', 'el', 'en', 'es', 'et', 'fi', 'fr', 'ga', 'hr',
  'hu', 'it', 'lt', 'lv', 'mt', 'nl', 'pl', 'pt', 'ro', 'sk', 'sl', 'sv',
] as const;

export const languageSchema = z.enum(LANGUAGES);
export type Language = z.infer<typeof languageSchema>;

export const DEFAULT_LANGUAGE = 'en' satisfies Language;

/** Plain `en` puts the month first, and plain `pt` is Brazilian, in which 0 is singular. */
const EUROPEAN_LOCALE_TAGS: Partial<Record<Language, string>> = { en: 'en-GB', pt: 'pt-PT' };

/** The tag for `Intl` formats and plural rules. */
export function getLocaleTag(language: Language): string {
  return EUROPEAN_LOCALE_TAGS[language] ?? language;
}

/** Names a month, from 1 to 12, as it is written without a day. */
export function createMonthFormatter(localeTag: string): (month: number) => string {
  // `Intl` gives a Greek month in the genitive, except beside a year.
  const year = localeTag.startsWith('el') ? 'numeric' : undefined;
  const formatter = new Intl.DateTimeFormat(localeTag, { month: 'long', year });
  return (month) => formatter.format(new Date(2000, month - 1, 15)).replace(/\s*2000/, '');
}
