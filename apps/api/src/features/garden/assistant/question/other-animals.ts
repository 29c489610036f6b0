import { lexicons } from '@plotling/data';
import { containsTerm } from '../../../knowledge/text/terms';
import { listSpanIndexes, type ParsedText } from './parse-text';

/** Indexes of the words for animals that care sheets have no toxicity for. "Horse chestnut" has none. */
export function listOtherAnimalIndexes({ words, names, languages }: ParsedText): number[] {
  const nameIndexes = names
    .filter(({ certainty }) => certainty === 'exact')
    .flatMap(listSpanIndexes);
  return words.flatMap((word, index) =>
    !nameIndexes.includes(index) &&
    languages.some((language) => containsTerm([word], lexicons[language].otherAnimals))
      ? index
      : [],
  );
}
