import type { Language } from '@plotling/contract';
import { lexicons } from '@plotling/data';
import { splitWords } from '../../../../lib/search-text';
import { findExactNames, LATIN } from '../../../knowledge/species/names/catalog-names';
import {
  findPlantMentions,
  type PlantMention,
} from '../../../knowledge/species/names/plant-mentions';
import { splitSentences } from '../../../knowledge/text/sentences';
import {
  containsTerm,
  detectLanguages,
  findTerms,
  type Concept,
  type Terms,
} from '../../../knowledge/text/terms';
import { isFillerWord, listCompoundSplits } from '../../../knowledge/text/word-forms';
import type { GardenSnapshot } from '../garden-snapshot';
import { QUESTION_CONCEPTS, SAFETY_CONCEPTS } from './concept-groups';

const EVERYDAY_CONCEPTS: Concept[] = [
  ...QUESTION_CONCEPTS,
  ...SAFETY_CONCEPTS,
  'ate',
  'eats',
  'not',
  'month',
  'week',
  'tasks',
];
/** A longer word that matches a wildcard is a compound, as "kissanminttua" (catnip) is. */
const MAX_EVERYDAY_WORD_LENGTH = 10;
/** For sentences other than the first and those that ask, which mostly give background. */
const BACKGROUND_EMPHASIS = 0.4;
/** What follows a plant's name in a compound such as "Tomatenblätter". */
const COMPOUND_ENDINGS: Concept[] = [
  'plants',
  'leaf',
  'seedling',
  'tree',
  'shrub',
  'hedge',
  'sow',
  'prune',
  'harvest',
  'feed',
  'care',
  'bloom',
  'propagate',
  'root',
];

/** The terms leave out the words of `names`, so that "water lily" is not about watering. */
export interface ParsedText extends Terms {
  /** Normalized. */
  words: string[];
  /** For each word, how much it counts: 1, or less in a background sentence. */
  emphases: number[];
  /** For each word, the index of its sentence. */
  sentenceIndexes: number[];
  languages: Language[];
  /** Everything that may be a plant's name. */
  mentions: PlantMention[];
  /** The mentions that are plant names. */
  names: PlantMention[];
  /** Indexes of the words that are no plant name, filler word or lexicon term. */
  freeIndexes: number[];
}

type Garden = Pick<GardenSnapshot, 'language' | 'plants'>;

export function parseText(text: string, garden: Garden): ParsedText {
  const sentenceWords = splitSentences(text).flatMap((sentence, index) =>
    splitWords(sentence)
      .flatMap((word) => splitPlantCompound(word, garden))
      .map((word) => ({
        word,
        sentenceIndex: index,
        emphasis: index === 0 || /[?;]/.test(sentence) ? 1 : BACKGROUND_EMPHASIS,
      })),
  );
  const words = sentenceWords.map(({ word }) => word);
  const languages = detectLanguages(words, garden.language);
  const fillers = words.map((word) => languages.some((language) => isFillerWord(word, language)));
  const allTerms = findTerms(words, languages);
  const isOrdinary = (index: number) =>
    fillers[index] === true || Boolean(allTerms.tags[index]?.length);

  const mentions = findPlantMentions(words.join(' '), languages, garden.plants);
  const names = mentions
    .filter((mention) => !isColorOfSpots(mention, allTerms))
    .filter((mention) =>
      mention.certainty === 'exact'
        ? !isEverydayWord(mention, { words, languages, fillers, tags: allTerms.tags }) &&
          !isPartOfNeighbor(mention, mentions, allTerms)
        : mention.certainty !== 'weak' && !listSpanIndexes(mention).every(isOrdinary),
    );
  const nameIndexes = new Set(names.flatMap(listSpanIndexes));
  const hasTaggedName = [...nameIndexes].some((index) => allTerms.tags[index]?.length);
  const terms = hasTaggedName
    ? findTerms(
        words.map((word, index) => (nameIndexes.has(index) ? '' : word)),
        languages,
      )
    : allTerms;
  return {
    ...terms,
    words,
    emphases: sentenceWords.map(({ emphasis }) => emphasis),
    sentenceIndexes: sentenceWords.map(({ sentenceIndex }) => sentenceIndex),
    languages,
    mentions,
    names,
    freeIndexes: [...words.keys()].filter((index) => !nameIndexes.has(index) && !isOrdinary(index)),
  };
}

export function listSpanIndexes({ startIndex, endIndex }: PlantMention): number[] {
  return Array.from({ length: endIndex - startIndex }, (_, offset) => startIndex + offset);
}

/** Finnish "kissalle" is "to the cat", although it is also a form of the plant name "kissus". */
function isEverydayWord(
  { startIndex, endIndex, references }: PlantMention,
  {
    words,
    languages,
    fillers,
    tags,
  }: Pick<ParsedText, 'words' | 'languages' | 'tags'> & { fillers: boolean[] },
): boolean {
  const word = words[startIndex] ?? '';
  if (endIndex - startIndex > 1 || word.length > MAX_EVERYDAY_WORD_LENGTH) return false;
  const isEveryday =
    fillers[startIndex] === true ||
    EVERYDAY_CONCEPTS.some((concept) => tags[startIndex]?.includes(concept));
  const isUninflectedName = findExactNames([word]).some(({ language }) =>
    [LATIN, ...languages].includes(language),
  );
  const isNickname = references.some(({ plantId }) => plantId);
  return isEveryday && !isUninflectedName && !isNickname;
}

/** "Orange spots" names no plant. */
function isColorOfSpots(
  { startIndex, endIndex, references }: PlantMention,
  { tags }: Terms,
): boolean {
  return (
    references.some(({ speciesName }) => speciesName === 'Citrus sinensis') &&
    [startIndex - 1, endIndex].some((index) => tags[index]?.includes('spots'))
  );
}

/** Many languages call a tulip's bulb an onion. */
function isPartOfNeighbor(
  mention: PlantMention,
  mentions: PlantMention[],
  { tags }: Terms,
): boolean {
  return (
    tags[mention.startIndex]?.includes('root') === true &&
    mentions.some(
      (other) =>
        other.certainty === 'exact' &&
        (other.endIndex === mention.startIndex || other.startIndex === mention.endIndex),
    )
  );
}

/** A word that resembles a plant's name as a whole stays whole. */
function splitPlantCompound(word: string, { language, plants }: Garden): string[] {
  const { concepts } = lexicons[language];
  const splits = listCompoundSplits(word, language).filter(([, ending]) =>
    COMPOUND_ENDINGS.some((concept) => containsTerm([ending], concepts[concept])),
  );
  const findCertainty = (text: string) => findPlantMentions(text, [language], plants)[0]?.certainty;
  if (splits.length === 0 || findCertainty(word)) return [word];
  return splits.find(([start]) => findCertainty(start) === 'exact') ?? [word];
}
