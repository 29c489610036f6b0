import anyAscii from 'any-ascii';

/** Folds case, accents, script and punctuation, so "Łódź " and "lodz" compare equal. */
export function normalizeSearchText(text: string): string {
  return anyAscii(text)
    .toLowerCase()
    .replace(/['`]/g, '')
    .replace(/[^a-z0-9]+/g, ' ')
    .trim();
}
