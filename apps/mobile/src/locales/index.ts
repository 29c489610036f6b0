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
  cs: { nativeName: 'Čeština', loadTranslations: () => require('./cs.json') },
  da: { nativeName: 'Dansk', loadTranslations: () => require('./da.json') },
  de: { nativeName: 'Deutsch', loadTranslations: () => require('./de.json') },
  et: { nativeName: 'Eesti', loadTranslations: () => require('./et.json') },
  en: { nativeName: 'English', loadTranslations: () => require('./en.json') },
  es: { nativeName: 'Español', loadTranslations: () => require('./es.json') },
  fr: { nativeName: 'Français', loadTranslations: () => require('./fr.json') },
  ga: { nativeName: 'Gaeilge', loadTranslations: () => require('./ga.json') },
  hr: { nativeName: 'Hrvatski', loadTranslations: () => require('./hr.json') },
  it: { nativeName: 'Italiano', loadTranslations: () => require('./it.json') },
  lv: { nativeName: 'Latviešu', loadTranslations: () => require('./lv.json') },
  lt: { nativeName: 'Lietuvių', loadTranslations: () => require('./lt.json') },
  hu: { nativeName: 'Magyar', loadTranslations: () => require('./hu.json') },
  mt: { nativeName: 'Malti', loadTranslations: () => require('./mt.json') },
  nl: { nativeName: 'Nederlands', loadTranslations: () => require('./nl.json') },
  pl: { nativeName: 'Polski', loadTranslations: () => require('./pl.json') },
  pt: { nativeName: 'Português', loadTranslations: () => require('./pt.json') },
  ro: { nativeName: 'Română', loadTranslations: () => require('./ro.json') },
  sk: { nativeName: 'Slovenčina', loadTranslations: () => require('./sk.json') },
  sl: { nativeName: 'Slovenščina', loadTranslations: () => require('./sl.json') },
  fi: { nativeName: 'Suomi', loadTranslations: () => require('./fi.json') },
  sv: { nativeName: 'Svenska', loadTranslations: () => require('./sv.json') },
  el: { nativeName: 'Ελληνικά', loadTranslations: () => require('./el.json') },
  bg: { nativeName: 'Български', loadTranslations: () => require('./bg.json') },
} satisfies Record<Language, Locale>;

export type AppLanguage = keyof typeof LOCALES;
export const APP_LANGUAGES = Object.keys(LOCALES) as AppLanguage[];

function isAppLanguage(code: string | null): code is AppLanguage {
  return code !== null && code in LOCALES;
}

export function getDeviceLanguage(): AppLanguage {
  const preferredCodes = getLocales().map((locale) => locale.languageCode);
  return preferredCodes.find(isAppLanguage) ?? DEFAULT_LANGUAGE;
}
