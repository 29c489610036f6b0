import { getSearchSpellings, normalizeSearchText } from '../lib/search-text';

// PostgreSQL refuses a lexeme of 2 KB, so stored and searched words are truncated alike.
const MAX_WORD_LENGTH = 40;

/** A `tsvector` literal. Normalized words hold only a-z and 0-9, so they need no quoting. */
export function toSearchVector(...texts: string[]): string {
  return texts.flatMap(getSearchSpellings).flatMap(splitWords).join(' ');
}

/** A `tsquery` literal that requires every word as a prefix. Without words it matches nothing. */
export function toPrefixQuery(text: string): string {
  return splitWords(normalizeSearchText(text))
    .map((word) => `${word}:*`)
    .join(' & ');
}

function splitWords(normalizedText: string): string[] {
  const words = normalizedText.match(/\S+/g) ?? [];
  return words.map((word) => word.slice(0, MAX_WORD_LENGTH));
}
