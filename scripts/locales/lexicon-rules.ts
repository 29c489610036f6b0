import type { Language } from '@plotling/contract';
import { containsTerm } from '../../apps/api/src/features/knowledge/text/terms';
import type { Locale } from './locale-files';
import { normalizeSearchText, splitWords } from '../../apps/api/src/lib/search-text';

export function checkTerms(lexicon: Locale<string[]>): string[] {
  return Object.entries(lexicon).flatMap(([key, terms]) => {
    if (!Array.isArray(terms) || terms.length === 0) return `${key}: expected a non-empty array`;
    return terms
      .filter((term) => !normalizeSearchText(term) || /.\*./.test(term))
      .map((term) => `${key}: "${term}" must have letters, and "*" only at its start or end`);
  });
}

/** The month's name may be part of a phrase, as in "in may". */
export function checkMonthNames(lexicon: Locale<string[]>, language: Language): string[] {
  const { format } = new Intl.DateTimeFormat(language, { month: 'long' });
  const monthNames = Array.from({ length: 12 }, (_, index) => format(new Date(2000, index)));
  return monthNames.flatMap((name, index) => {
    const key = `months.${index}`;
    const termWords = (lexicon[key] ?? []).flatMap((term) => term.split(' '));
    return containsTerm(splitWords(name), termWords) ? [] : `${key}: no term matches "${name}"`;
  });
}

/** Converts each list to one text, so that the rules for texts apply to it. */
export function joinTerms(termLists: Locale<string[]>): Locale {
  return Object.fromEntries(
    Object.entries(termLists).map(([key, terms]) => [key, terms.join(' ')]),
  );
}
