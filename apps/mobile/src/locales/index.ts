/* eslint-disable @typescript-eslint/no-require-imports -- `require` defers evaluation until a language is used. */
import { DEFAULT_LANGUAGE, type Language } from '@plotling/contract';
import { getLocales } from 'expo-localization';
import type english from './en.json';

export type Translations = typeof english;

interface Locale {
  nativeName: string;
  loadTranslations(): Translations;
}

/** In the order of the language picker. */
export const LOCALES = {
  de: { nativeName: 'Deutsch', loadTranslations: () => require('./de.json') },
  en: { nativeName: 'English', loadTranslations: () => require('./en.json') },
} satisfies Partial<Record<Language, Locale>>;

export type AppLanguage = keyof typeof LOCALES;
export const APP_LANGUAGES = Object.keys(LOCALES) as AppLanguage[];

function isAppLanguage(code: string | null): code is AppLanguage {
  return code !== null && code in LOCALES;
}

export function getDeviceLanguage(): AppLanguage {
  const preferredCodes = getLocales().map((locale) => locale.languageCode);
  return preferredCodes.find(isAppLanguage) ?? DEFAULT_LANGUAGE;
}
