import { createMultimap } from '../../../../lib/multimap';
import { findExactNames, getCatalogIndex, type CatalogName } from './catalog-names';
import { getSimilarity, listBigrams } from './text-similarity';
import { removeSuffixes } from './vocabulary';

const MIN_COMPOUND_PART_LENGTH = 4;
const MIN_COMPOUND_REST_LENGTH = 3;
const MIN_SIMILARITY = 0.6;

interface ComparableName {
  name: CatalogName;
  bigrams: string[];
}

const comparableNamesByLanguage = new Map<string, Map<string, ComparableName[]>>();

/** Finds "Tomate" in "Balkontomaten", and after such endings "omena" in "omenapuu". */
export function findCompoundParts(words: string[], languages: string[]): CatalogName[] {
  const forms = words.flatMap((word) => [word, ...removeSuffixes(word, languages)]);
  const listParts = (cutPart: (form: string, restLength: number) => string) =>
    forms.flatMap((form) =>
      Array.from(form, (_, index) => cutPart(form, index + MIN_COMPOUND_REST_LENGTH)),
    );
  return [
    ...listParts((form, restLength) => form.slice(restLength)),
    ...listParts((form, restLength) => form.slice(0, -restLength)),
  ]
    .filter((part) => part.length >= MIN_COMPOUND_PART_LENGTH)
    .flatMap((part) => findExactNames([part]))
    .filter((name) => languages.includes(name.language));
}

/** Finds "fuchsia" for "fuschia", most similar first. The first letter has to be right. */
export function findSimilarNames(words: string[], languages: string[]): CatalogName[] {
  const text = words.join('');
  const bigrams = new Set(listBigrams(text));
  return languages
    .flatMap((language) => getComparableNames(language).get(text.charAt(0)) ?? [])
    .map((entry) => ({ name: entry.name, similarity: getSimilarity(bigrams, entry.bigrams) }))
    .filter(({ similarity }) => similarity >= MIN_SIMILARITY)
    .sort((first, second) => second.similarity - first.similarity)
    .map(({ name }) => name);
}

/** By first letter. */
function getComparableNames(language: string): Map<string, ComparableName[]> {
  let comparableNames = comparableNamesByLanguage.get(language);
  if (!comparableNames) {
    comparableNames = createMultimap(
      getCatalogIndex(language).names.map((name) => ({
        name,
        bigrams: listBigrams(name.words.join('')),
      })),
      ({ name }) => [name.words.join('').charAt(0)],
    );
    comparableNamesByLanguage.set(language, comparableNames);
  }
  return comparableNames;
}
