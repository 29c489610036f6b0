import { useTranslation } from 'react-i18next';
import { createFormatters, type Formatters } from '../utils/formatters';

// Intl formatters are slow to construct, so all components share one set for each language.
const formattersByLanguage = new Map<string, Formatters>();

function getFormatters(language: string): Formatters {
  const formatters = formattersByLanguage.get(language) ?? createFormatters(language);
  formattersByLanguage.set(language, formatters);
  return formatters;
}

export function useFormatters(): Formatters {
  return getFormatters(useTranslation().i18n.language);
}
