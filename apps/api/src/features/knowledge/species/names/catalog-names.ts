import type { CareSheet } from '@plotling/contract';
import { careSheets, commonNames } from '@plotling/data';
import { createMultimap } from '../../../../lib/multimap';
import { createNameIndex, toIndexedNames, type IndexedName, type NameIndex } from './name-index';

export const LATIN = 'la';

/** Languages that put the noun before its modifiers, as in "tomate cerise". */
const NOUN_FIRST_LANGUAGES = new Set([
  LATIN,
  'es',
  'fr',
  'it',
  'pt',
  'ro',
  'mt',
  'ga',
  'pl',
  'cs',
  'sk',
]);

export type CatalogName = IndexedName<CareSheet>;

const namesByLanguage = new Map([
  [LATIN, listCatalogNames(LATIN, (sheet) => [sheet.speciesName, ...sheet.synonyms])],
  ...Object.entries(commonNames).map(([language, names]): [string, CatalogName[]] => [
    language,
    listCatalogNames(language, (sheet) => names[sheet.speciesName] ?? []),
  ]),
]);

export const catalogNames = [...namesByLanguage.values()].flat();

const namesByLetters = createMultimap(catalogNames, ({ words }) => [words.join('')]);
const indexesByLanguage = new Map<string, NameIndex<CareSheet>>();

/** Built on first use, since a server rarely needs every language. */
export function getCatalogIndex(language: string): NameIndex<CareSheet> {
  let index = indexesByLanguage.get(language);
  if (!index) {
    index = createNameIndex(namesByLanguage.get(language) ?? []);
    indexesByLanguage.set(language, index);
  }
  return index;
}

/** The names in any language that equal `words`, with or without the spaces. */
export function findExactNames(words: string[]): CatalogName[] {
  return namesByLetters.get(words.join('')) ?? [];
}

export function isNounFirst(language: string): boolean {
  return NOUN_FIRST_LANGUAGES.has(language);
}

/** The other plants that a one-word alias may mean: "fern" is also in "asparagus fern". */
export function listNamesakes({ words, language, isPreferred, target }: CatalogName): CareSheet[] {
  const [word, ...otherWords] = words;
  if (!word || otherWords.length > 0 || isPreferred || language === LATIN) return [];
  return getCatalogIndex(language)
    .listNamesWithWord(word)
    .filter((name) => name.target !== target && getNoun(name) === word)
    .map((name) => name.target);
}

export function getNoun({ words, language }: IndexedName<unknown>): string | undefined {
  return words.at(isNounFirst(language) ? 0 : -1);
}

function listCatalogNames(language: string, listNames: (sheet: CareSheet) => string[]) {
  return careSheets.flatMap((sheet) => toIndexedNames(sheet, language, listNames(sheet)));
}
