import type { CareSheet, Language, SpeciesMatch } from '@plotling/contract';
import { createMultimap } from '../../../lib/multimap';
import { catalogNames, LATIN } from './names/catalog-names';
import { splitNameWords } from './names/name-index';
import type { OwnPlant } from './names/name-resolution';
import { resolvePlantName } from './names/resolve-plant-name';
import { getCommonName, getFallbackGenus } from './species-catalog';

const MAX_RESULTS = 20;
const MIN_INFIX_LENGTH = 4;
const PREFIX_LENGTHS = [1, 2, 3];

/** Preferred names first, then short ones. `text` starts with a space, as each of its words does. */
const rankedNames = catalogNames
  .map((name) => ({ text: ` ${name.words.join(' ')}`, ...name }))
  .sort(
    (first, second) =>
      Number(second.isPreferred) - Number(first.isPreferred) ||
      first.text.length - second.text.length,
  );
const namesByLanguage = createMultimap(rankedNames, (name) => [name.language]);
const namesByWordPrefix = createMultimap(rankedNames, ({ words }) =>
  words.flatMap((word) => PREFIX_LENGTHS.map((length) => word.slice(0, length))),
);

/** What `query` resolves to, and the names in any language that it begins. Best match first. */
export function searchSpeciesNames(
  query: string,
  language: Language,
  ownPlants: OwnPlant[] = [],
): SpeciesMatch[] {
  const resolution = resolvePlantName(query, language, ownPlants);
  const text = splitNameWords(query).join(' ');
  const wordStart = ` ${text}`;
  const wordMatches = (
    namesByWordPrefix.get(text.split(' ', 1).join().slice(0, PREFIX_LENGTHS.length)) ?? []
  ).filter((name) => name.text.includes(wordStart));
  const infixMatches =
    text.length >= MIN_INFIX_LENGTH
      ? (namesByLanguage.get(language) ?? []).filter((name) => name.text.includes(text))
      : [];
  const completions = [
    ...wordMatches.filter((name) => name.language === language),
    ...wordMatches.filter((name) => name.language === LATIN),
    ...infixMatches,
  ].map((name) => name.target);

  // While a word is being typed, its completions are likelier than the resolver's guesses.
  const isComplete =
    (resolution.sheet && !resolution.variety && resolution.certainty !== 'genus') ||
    wordMatches.some((name) => name.text.endsWith(wordStart));
  const sheets = new Set([
    ...(isComplete ? resolution.candidates : []),
    ...completions,
    ...resolution.candidates,
    ...wordMatches.map((name) => name.target),
  ]);
  return [...sheets].slice(0, MAX_RESULTS).map((sheet) => ({
    variety: resolution.candidates.includes(sheet) ? resolution.variety : null,
    isExactMatch: sheet === resolution.sheet,
    ...describeSheet(sheet, language),
  }));
}

function describeSheet(sheet: CareSheet, language: Language) {
  return {
    speciesName: sheet.speciesName,
    scientificName: sheet.scientificName,
    commonName: getCommonName(sheet.speciesName, language),
    fallbackGenus: getFallbackGenus(sheet),
    toxicity: sheet.toxicity,
    toxicitySeverity: sheet.toxicitySeverity,
    growthForm: sheet.growthForm,
    accentColor: sheet.accentColor,
  };
}
