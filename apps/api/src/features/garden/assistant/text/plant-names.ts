import type { Language } from '@plotling/contract';
import { lexicons } from '@plotling/data';
import { splitWords } from '../../../../lib/search-text';
import type { IdentifiedPlant } from '../../../knowledge/species/names/mention-matches';
import { findPlantMentions } from '../../../knowledge/species/names/plant-mentions';
import { containsTerm, countCommonWords, detectLanguages } from './terms';

/** Leaves room for one adjective, as in "your young fig". */
const POSSESSIVE_DISTANCE = 2;
/** For "your lovely old fig". A common word, as in "your roses with lavender", rules it out. */
const EXTENDED_POSSESSIVE_DISTANCE = 3;

/** The whole plant names in the model's prose. */
export function findPlantNames(text: string, language: Language, plants: IdentifiedPlant[]) {
  return findPlantMentions(text, detectLanguages(splitWords(text), language), plants)
    .filter(({ certainty }) => certainty === 'exact')
    .flatMap(({ references, startIndex }) =>
      references.map((reference) => ({ startIndex, ...reference })),
    );
}

/** Whether `text` calls the matched plant the reader's own. */
export function hasPossessive(
  text: string,
  { startIndex }: { startIndex: number },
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
