import './plural-rules';
import { getLocaleTag } from '@plotling/contract';
import { createInstance, type ParseKeys } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { LOCALES, type AppLanguage, type Translations } from '.';

type Namespace = keyof Translations;

/** A key with its namespace, such as `plants:title`, for registries. Translate it with `i18n.t`. */
export type TranslationKey = { [Name in Namespace]: `${Name}:${ParseKeys<Name>}` }[Namespace];

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources: {},
  defaultNS: 'common',
  // A test checks that every language has every key.
  fallbackLng: false,
  // A key can be missing only if it holds an enum value that a newer server has added.
  parseMissingKeyHandler: (_key, defaultValue): string =>
    defaultValue ?? i18n.getResource(i18n.language ?? '', 'common', 'unknownValue'),
  initAsync: false,
  interpolation: { escapeValue: false },
});

export async function activateLanguage(language: AppLanguage): Promise<void> {
  const localeTag = getLocaleTag(language);
  const translations: Translations = LOCALES[language].loadTranslations();
  for (const [namespace, resources] of Object.entries(translations)) {
    i18n.addResourceBundle(localeTag, namespace, resources);
  }
  await i18n.changeLanguage(localeTag);
}
