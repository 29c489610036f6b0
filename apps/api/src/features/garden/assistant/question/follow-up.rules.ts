import type { GardenSnapshot } from '../garden-snapshot';
import { HOUSEHOLD_CONCEPTS } from './concept-groups';
import { listOtherAnimalIndexes } from './other-animals';
import { listSpanIndexes, parseText, type ParsedText } from './parse-text';
import { applySuggestion } from './suggested-questions';

/** They may accompany the new part, as in "what about my apple tree?". */
const NEUTRAL_TAGS = new Set(['own', 'which', 'subordinator', 'plants', 'tree', 'shrub']);

type Slot = 'plant' | 'household' | 'date';

/**
 * Parses `text`. If it only names another plant, pet or month, as "and the apple?" does, the rest
 * comes from the previous question. `previousTexts` are newest first.
 */
export function parseWithPrevious(
  text: string,
  previousTexts: string[],
  garden: GardenSnapshot,
): ParsedText {
  const parsed = applySuggestion(parseText(text, garden), garden.language);
  const [previousText, ...earlierTexts] = previousTexts;
  const slots = listSlots(parsed);
  const hasOwnSubject =
    parsed.freeIndexes.some((index) => !slots[index]) ||
    parsed.tags.some((tags, index) => !slots[index] && tags.some((tag) => !NEUTRAL_TAGS.has(tag)));
  if (previousText === undefined || hasOwnSubject || !slots.some(Boolean)) return parsed;

  const previous = parseWithPrevious(previousText, earlierTexts, garden);
  const previousSlots = listSlots(previous);
  const keptWords = previous.words.filter(
    (_, index) => !previousSlots[index] || !slots.includes(previousSlots[index]),
  );
  return parseText(
    [...keptWords, ...parsed.words.filter((_, index) => slots[index])].join(' '),
    garden,
  );
}

/** For each word, the replaceable part of a question that it belongs to. */
function listSlots(parsed: ParsedText): (Slot | undefined)[] {
  const { tags, names } = parsed;
  const animalIndexes = listOtherAnimalIndexes(parsed);
  const nameIndexes = names.flatMap(listSpanIndexes);
  return tags.map((wordTags, index) => {
    if (nameIndexes.includes(index)) return 'plant';
    if (animalIndexes.includes(index)) return 'household';
    if (HOUSEHOLD_CONCEPTS.some((concept) => wordTags.includes(concept))) return 'household';
    return wordTags.includes('date') ? 'date' : undefined;
  });
}
