import { hasOwnCareSheet } from '../species-catalog';
import { findExactNames, getCatalogIndex, getNoun, LATIN, type CatalogName } from './catalog-names';
import {
  countWords,
  createNameIndex,
  isMisspelled,
  toIndexedNames,
  type IndexedName,
  type NameIndex,
  type NameMatch,
} from './name-index';
import type { OwnPlant } from './name-resolution';
import { removeSuffixes, WORD_COSTS } from './vocabulary';

/** A shorter name from another language is too often an ordinary word in the user's. */
const MIN_FOREIGN_NAME_LENGTH = { owned: 5, other: 7 };
const MAX_FOREIGN_NAME_WORDS = 4;
/** Shorter words are one letter away from ordinary ones, as "pear" is from "year". */
const MIN_MISSPELLED_NAME_LENGTH = { likely: 7, weak: 5 };
const MIN_COMPOUND_PART_LENGTH = 4;

/** Without `plantId`, it stands for every plant of the species. */
export interface PlantReference {
  speciesName: string;
  plantId?: string;
}

export interface IdentifiedPlant extends OwnPlant {
  id: string;
}

export interface PlantMatch extends NameMatch<PlantReference> {
  reference: PlantReference;
  /** `name`, if it is a care sheet's. */
  sheetName?: CatalogName;
  isOwned: boolean;
  fit: 'whole' | 'close' | 'weak';
}

const indexesByPlantList = new WeakMap<IdentifiedPlant[], NameIndex<PlantReference>>();

/** Every reading of `words` as a plant. Parts of names count for owned plants only. */
export function matchSentence(
  words: string[],
  languages: string[],
  ownPlants: IdentifiedPlant[],
): PlantMatch[] {
  const ownedNames = new Set(ownPlants.map((plant) => plant.speciesName));
  const isOwned = ({ target }: IndexedName<PlantReference>) => ownedNames.has(target.speciesName);
  const countLetters = (match: NameMatch<unknown>) =>
    words.slice(match.startIndex, match.endIndex).join('').length;
  const matches: PlantMatch[] = [];

  function addMatch(match: NameMatch<PlantReference>, fit: PlantMatch['fit']) {
    const { name } = match;
    const { speciesName, plantId } = name.target;
    const sheetName = isCatalogName(name) ? name : undefined;
    matches.push({
      fit,
      sheetName,
      reference: { speciesName, plantId },
      isOwned: isOwned(name),
      ...match,
    });
  }

  for (const index of [getOwnIndex(ownPlants), ...[...languages, LATIN].map(getCatalogIndex)]) {
    const { wholeNames, singleWords } = index.matchNames(words, languages);
    for (const match of wholeNames) {
      const { likely, weak } = MIN_MISSPELLED_NAME_LENGTH;
      if (!isMisspelled(match)) addMatch(match, 'whole');
      else if (isOwned(match.name))
        addMatch(match, countLetters(match) >= likely ? 'close' : 'weak');
      else if (countLetters(match) >= weak) addMatch(match, 'weak');
    }
    for (const match of singleWords) {
      if (!isOwned(match.name) || match.name.words.length === countWords(match)) continue;
      addMatch(
        match,
        !isMisspelled(match) && getNoun(match.name) === match.word ? 'close' : 'weak',
      );
    }
    for (const { isNoun, ...match } of matchCompounds(words, languages, index)) {
      if (isOwned(match.name)) addMatch(match, isNoun ? 'close' : 'weak');
    }
  }
  for (const match of matchUninflectedNames(words)) {
    const minLength = MIN_FOREIGN_NAME_LENGTH[isOwned(match.name) ? 'owned' : 'other'];
    const isNamed = matches.some(
      (other) =>
        other.fit === 'whole' &&
        other.startIndex <= match.startIndex &&
        other.endIndex >= match.endIndex,
    );
    if (!isNamed && countLetters(match) >= minLength) addMatch(match, 'close');
  }
  return matches;
}

function isCatalogName(name: IndexedName<PlantReference>): name is CatalogName {
  return 'toxicity' in name.target;
}

/** Nicknames, varieties, and species that have no care sheet of their own. */
function getOwnIndex(plants: IdentifiedPlant[]): NameIndex<PlantReference> {
  let index = indexesByPlantList.get(plants);
  if (!index) {
    const typedNames = new Set(
      plants.map((plant) => plant.speciesName).filter((name) => !hasOwnCareSheet(name)),
    );
    index = createNameIndex<PlantReference>([
      ...plants.flatMap(({ id, speciesName, customName, variety }) =>
        toIndexedNames(
          { speciesName, plantId: id },
          '',
          [customName, variety].flatMap((name) => name ?? []),
        ),
      ),
      ...[...typedNames].flatMap((speciesName) =>
        toIndexedNames({ speciesName }, '', [speciesName]),
      ),
    ]);
    indexesByPlantList.set(plants, index);
  }
  return index;
}

/** Finds "Palme" in "Sagopalme", where it is the noun, and in "Palmfarn". */
function matchCompounds(
  words: string[],
  languages: string[],
  index: Pick<NameIndex<PlantReference>, 'listNamesWithPart'>,
) {
  return words.flatMap((word, startIndex) => {
    const parts = [word, ...removeSuffixes(word, languages)].filter(
      (part) => part.length >= MIN_COMPOUND_PART_LENGTH,
    );
    if (parts.length === 0) return [];
    const ending = new RegExp(`...(${parts.join('|')})[aeiouy]?$`);
    return index.listNamesWithPart(parts).map((name) => ({
      name,
      startIndex,
      endIndex: startIndex + 1,
      cost: WORD_COSTS.misspelled,
      isNoun: name.language !== LATIN && ending.test(getNoun(name) ?? ''),
    }));
  });
}

/** Names in any language, also run together, as in "snakeplant". */
function matchUninflectedNames(words: string[]): NameMatch<PlantReference>[] {
  return words.flatMap((_, startIndex) =>
    words.slice(startIndex, startIndex + MAX_FOREIGN_NAME_WORDS).flatMap((__, offset) => {
      const endIndex = startIndex + offset + 1;
      return findExactNames(words.slice(startIndex, endIndex))
        .filter((name) => name.words.length > offset)
        .map((name) => ({ name, startIndex, endIndex, cost: WORD_COSTS.inflected }));
    }),
  );
}
