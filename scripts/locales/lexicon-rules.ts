import { normalizeSearchText } from '@plotling/contract';
import type { Locale } from './locale-files';

export function checkTerms(lexicon: Locale<string[]>): string[] {
  return Object.entries(lexicon).flatMap(([key, terms]) => {
    if (!Array.isArray(terms) || terms.length === 0) return `${key}: expected a non-empty array`;
    return terms
      .filter((term) => !normalizeSearchText(term) || /.\*./.test(term))
      .map((term) => `${key}: "${term}" must have letters, and "*" only at its start or end`);
  });
}

/** Converts each list to one text, so that the rules for texts apply to it. */
export function joinTerms(termLists: Locale<string[]>): Locale {
  return Object.fromEntries(
    Object.entries(termLists).map(([key, terms]) => [key, terms.join(' ')]),
  );
}
