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
