import { z } from 'zod';

// prettier-ignore
export const LANGUAGES = [
  'bg', 'cs', 'da', 'de', 'el', 'en', 'es', 'et', 'fi', 'fr', 'ga', 'hr',
  'hu', 'it', 'lt', 'lv', 'mt', 'nl', 'pl', 'pt', 'ro', 'sk', 'sl', 'sv',
] as const;

export const languageSchema = z.enum(LANGUAGES);
export type Language = z.infer<typeof languageSchema>;

export const DEFAULT_LANGUAGE = 'en' satisfies Language;

/** The tag for `Intl` formats and plural rules. Plain `pt` is Brazilian, in which 0 is singular. */
export function getLocaleTag(language: Language): string {
  return language === 'pt' ? 'pt-PT' : language;
}
