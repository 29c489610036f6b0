import { getSearchSpellings, normalizeSearchText, type Language } from '@plotling/contract';
import { careSheets, commonNames, lexicons } from '@plotling/data';
import { containsTerm, countCommonWords, detectLanguages, findTerms, splitWords } from './terms';

/** A shorter name from another language is too often an ordinary word in the user's. */
const MIN_FOREIGN_NAME_LENGTH = { inGarden: 5, elsewhere: 7 };
const MIN_STEM_LENGTH = 3;
/** Leaves room for one adjective, as in "your young fig". */
const POSSESSIVE_DISTANCE = 2;
/** For "your lovely old fig". A common word, as in "your roses with lavender", rules it out. */
const EXTENDED_POSSESSIVE_DISTANCE = 3;

interface PlantName {
  speciesName: string;
  /** Set for a name that the gardener gave to one plant. */
  plantId?: string;
  /** For each word of the name: the word itself, then its stems. */
  stemsByWord: string[][];
}

interface NameMatch extends Omit<PlantName, 'stemsByWord'> {
  startIndex: number;
  endIndex: number;
}

interface NamedPlant {
  id: string;
  speciesName: string;
  customName: string | null;
}

const scientificNames = careSheets.flatMap(({ speciesName, synonyms }) =>
  [speciesName, ...synonyms].flatMap((name) => indexName(name, speciesName)),
);

const namesByLanguage = new Map(
  Object.entries(commonNames).map(([language, namesBySpecies]) => [
    language,
    Object.entries(namesBySpecies).flatMap(([speciesName, names]) =>
      names.flatMap((name) => indexName(name, speciesName)),
    ),
  ]),
);

const namesByPlantList = new WeakMap<NamedPlant[], PlantName[]>();

/** Finds scientific names, the gardener's own names, and inflected names in the text's language. */
export function findPlantNames(
  text: string,
  language: Language,
  plants: NamedPlant[],
): NameMatch[] {
  const words = splitWords(text);
  const languages = detectLanguages(words, language);
  const names = [
    ...getGardenNames(plants),
    ...languages.flatMap((code) => namesByLanguage.get(code) ?? []),
    ...scientificNames,
  ];
  const suffixes = languages.flatMap((code) => lexicons[code]?.nameSuffixes ?? []);
  return matchNames(words, names, suffixes.map(normalizeSearchText));
}

/** Finds uninflected names in any language. English "prune" is a topic, not the French plum. */
export function findForeignPlantNames(
  text: string,
  language: Language,
  plants: NamedPlant[],
): NameMatch[] {
  const words = splitWords(text);
  return matchNames(words, [...namesByLanguage.values()].flat(), []).filter((match) => {
    const name = words.slice(match.startIndex, match.endIndex).join(' ');
    const isInGarden = plants.some((plant) => plant.speciesName === match.speciesName);
    const minLength = MIN_FOREIGN_NAME_LENGTH[isInGarden ? 'inGarden' : 'elsewhere'];
    return name.length >= minLength && findTerms(name, language).topics.length === 0;
  });
}

/** Whether `text` calls the matched plant the reader's own. */
export function hasPossessive(
  text: string,
  { startIndex }: NameMatch,
  language: Language,
): boolean {
  const words = splitWords(text).slice(0, startIndex);
  const hasCommonWord = countCommonWords(words.slice(-POSSESSIVE_DISTANCE), language) > 0;
  const precedingWords = words.slice(
    -(hasCommonWord ? POSSESSIVE_DISTANCE : EXTENDED_POSSESSIVE_DISTANCE),
  );
  return (
    precedingWords.length > 0 && containsTerm(precedingWords, lexicons[language]?.possessives ?? [])
  );
}

function getGardenNames(plants: NamedPlant[]): PlantName[] {
  let names = namesByPlantList.get(plants);
  if (!names) {
    const speciesNames = new Set(plants.map((plant) => plant.speciesName));
    names = [
      ...plants.flatMap((plant) => indexName(plant.customName ?? '', plant.speciesName, plant.id)),
      ...[...speciesNames].flatMap((speciesName) => indexName(speciesName, speciesName)),
    ];
    namesByPlantList.set(plants, names);
  }
  return names;
}

function indexName(name: string, speciesName: string, plantId?: string): PlantName[] {
  return getSearchSpellings(name)
    .filter((spelling) => spelling !== '')
    .map((spelling) => ({
      speciesName,
      plantId,
      stemsByWord: splitWords(spelling).map(listStems),
    }));
}

/** Finnish "tomaatti" gives `tomaatt` and `tomaat`; Lithuanian "pomidoras" gives `pomidor`. */
function listStems(word: string): string[] {
  const withoutEnding = word.replace(/[aeiouy]?s?$/, '');
  const stems = [withoutEnding, withoutEnding.replace(/([kpt])\1$/, '$1')];
  return [word, ...stems.filter((stem) => stem.length >= MIN_STEM_LENGTH)];
}

/** In text order. A name inside a longer one is dropped: a peace lily is not a lily. */
function matchNames(words: string[], names: PlantName[], suffixes: string[]): NameMatch[] {
  const isFormOf = (stems: string[], word = '') =>
    word === stems[0] ||
    stems.some((stem) => word.startsWith(stem) && suffixes.includes(word.slice(stem.length)));

  const wordPrefixes = new Set(words.map(getPrefix));
  const possibleNames = names.filter((name) =>
    wordPrefixes.has(getPrefix(name.stemsByWord[0]?.[0])),
  );

  const matches: NameMatch[] = [];
  let startIndex = 0;
  while (startIndex < words.length) {
    const candidates = possibleNames.filter(({ stemsByWord }) =>
      stemsByWord.every((stems, offset) => isFormOf(stems, words[startIndex + offset])),
    );
    const wordCount = Math.max(1, ...candidates.map((name) => name.stemsByWord.length));
    const endIndex = startIndex + wordCount;
    for (const { stemsByWord, ...name } of candidates) {
      if (stemsByWord.length === wordCount) matches.push({ ...name, startIndex, endIndex });
    }
    startIndex = endIndex;
  }
  return matches;
}

function getPrefix(word = ''): string {
  return word.slice(0, MIN_STEM_LENGTH);
}
