import {
  DEFAULT_LANGUAGE,
  getSearchSpellings,
  normalizeSearchText,
  type CareSheet,
  type Language,
} from '@plotling/contract';
import { careSheets, commonNames } from '@plotling/data';
import { getSimilarity, listBigrams } from './text-similarity';

const LATIN = 'la';
const MIN_INFIX_LENGTH = 4;
const MIN_STEM_LENGTH = 4;
const MIN_LAST_WORD_STEM_LENGTH = 3;
const MAX_ENDING_LENGTH = 3;
const MIN_CONTAINED_NAME_LENGTH = 3;
const MIN_CLOSE_SIMILARITY = 0.8;
const MIN_FALLBACK_SIMILARITY = 0.6;

interface IndexedName {
  sheet: CareSheet;
  language: string;
  text: string;
  bigrams: string[];
  isPreferred: boolean;
}

const nameIndex: IndexedName[] = careSheets.flatMap((sheet) => [
  ...indexNames(sheet, LATIN, [sheet.speciesName, ...sheet.synonyms]),
  ...Object.entries(commonNames).flatMap(([language, namesBySpecies]) =>
    indexNames(sheet, language, namesBySpecies[sheet.speciesName] ?? []),
  ),
]);

/** Matches names in every language, best match first. `language` only affects the order. */
export function searchCareSheets(query: string, language: Language): CareSheet[] {
  const text = normalizeSearchText(query);
  if (!text) return [];

  const names = nameIndex.filter((name) => name.text.includes(text)).sort(compareNames);
  const exactMatches = names.filter((name) => name.text === text);
  const wordMatches = names.filter((name) => ` ${name.text}`.includes(` ${text}`));
  const infixMatches = text.length >= MIN_INFIX_LENGTH ? names : [];
  const isInUserLanguage = (name: IndexedName) => name.language === language;
  const userNames = nameIndex.filter((name) => isInUserLanguage(name) || name.language === LATIN);

  const rankedNames = [
    ...exactMatches.filter(isInUserLanguage),
    ...exactMatches,
    ...wordMatches.filter(isInUserLanguage),
    ...wordMatches.filter((name) => name.language === LATIN),
    ...infixMatches.filter(isInUserLanguage),
    ...wordMatches,
    ...(wordMatches.some(isInUserLanguage) ? [] : findNameVariants(text, userNames)),
    ...findNamesInside(text, userNames),
  ];
  const matches =
    rankedNames.length > 0
      ? rankedNames
      : findSimilarNames(text, userNames, MIN_FALLBACK_SIMILARITY);
  return [...new Set(matches.map((name) => name.sheet))];
}

/**
 * The sheet that `name` denotes beyond doubt. Other languages are left out, because the same word
 * can name another plant there, with another toxicity.
 */
export function resolveCareSheet(name: string, language: Language): CareSheet | undefined {
  const text = normalizeSearchText(name);
  const exactMatches = nameIndex.filter((entry) => entry.text === text);
  for (const nameLanguage of [LATIN, language, DEFAULT_LANGUAGE]) {
    const matches = exactMatches.filter((entry) => entry.language === nameLanguage);
    const sheets = [...new Set(matches.map((entry) => entry.sheet))];
    if (sheets.length > 0) return sheets.length === 1 ? sheets[0] : undefined;
  }
  return undefined;
}

function indexNames(sheet: CareSheet, language: string, names: string[]): IndexedName[] {
  return names.flatMap((name, index) =>
    getSearchSpellings(name).map((text) => ({
      sheet,
      language,
      text,
      bigrams: listBigrams(text),
      isPreferred: index === 0,
    })),
  );
}

function findNameVariants(text: string, names: IndexedName[]): IndexedName[] {
  return [...findNamesByStem(text, names), ...findSimilarNames(text, names, MIN_CLOSE_SIMILARITY)];
}

/** Finds "fuchsia" for "fuschia" and "sunflower" for "sun flower", most similar first. */
function findSimilarNames(
  text: string,
  names: IndexedName[],
  minSimilarity: number,
): IndexedName[] {
  const bigrams = new Set(listBigrams(text));
  return names
    .map((name) => ({ name, similarity: getSimilarity(bigrams, name.bigrams) }))
    .filter(({ similarity }) => similarity >= minSimilarity)
    .sort((first, second) => second.similarity - first.similarity)
    .map(({ name }) => name);
}

/** Finds "strawberry" for "strawberries" and "lavender" for "lavendar", by the longest stem. */
function findNamesByStem(text: string, names: IndexedName[]): IndexedName[] {
  const lastWordIndex = text.lastIndexOf(' ') + 1;
  const minLength = Math.max(
    MIN_STEM_LENGTH,
    lastWordIndex + MIN_LAST_WORD_STEM_LENGTH,
    text.length - MAX_ENDING_LENGTH,
  );

  for (let length = text.length; length >= minLength; length -= 1) {
    const matches = names.filter((name) => name.text.startsWith(text.slice(0, length)));
    if (matches.length > 0) return matches.sort(compareNames);
  }
  return [];
}

/** Finds "tomato" in "cherry tomatoes" and "Rosa" in "Rosa gallica", longest name first. */
function findNamesInside(text: string, names: IndexedName[]): IndexedName[] {
  return names
    .filter(
      (name) =>
        name.text.length >= MIN_CONTAINED_NAME_LENGTH && ` ${text}`.includes(` ${name.text}`),
    )
    .sort((first, second) => second.text.length - first.text.length);
}

function compareNames(first: IndexedName, second: IndexedName): number {
  if (first.isPreferred !== second.isPreferred) return first.isPreferred ? -1 : 1;
  return first.text.length - second.text.length;
}
