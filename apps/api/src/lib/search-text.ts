import anyAscii from 'any-ascii';

/** Folds case, accents, script and punctuation, so "Łódź " and "lodz" compare equal. */
export function normalizeSearchText(text: string): string {
  return anyAscii(text)
    .toLowerCase()
    .replace(/['`]/g, '')
    .replace(/[^a-z0-9]+/g, ' ')
    .trim();
}

/** The normalized spellings under which `name` is indexed: "Köln" is `koln` and `koeln`. */
export function getSearchSpellings(name: string): string[] {
  const withExpandedUmlauts = name.normalize('NFD').replace(/([aou])\u0308/gi, '$1e');
  return [...new Set([name, withExpandedUmlauts].map(normalizeSearchText))];
}

/** Normalized words. A number is a word of its own, so "5ml" is `5` and `ml`. */
export function splitWords(text: string): string[] {
  return normalizeSearchText(text).match(/[a-z]+|\d+/g) ?? [];
}
