import { DEFAULT_LANGUAGE, getLocaleTag, LANGUAGES, type Language } from '@plotling/contract';
import { createInstance } from 'i18next';
import { resources } from '../locales';

export type Translate = (key: string, values?: Record<string, string | number>) => string;

const i18n = createInstance();
await i18n.init({
  resources: Object.fromEntries(
    LANGUAGES.map((language) => [getLocaleTag(language), resources[language]]),
  ),
  fallbackLng: getLocaleTag(DEFAULT_LANGUAGE),
  // The `html` tag escapes where the text becomes markup.
  interpolation: { escapeValue: false },
});

export function getTranslator(
  language: Language,
  namespace: keyof (typeof resources)[typeof DEFAULT_LANGUAGE],
): Translate {
  return (key, values) => i18n.t(key, { ...values, lng: getLocaleTag(language), ns: namespace });
}
