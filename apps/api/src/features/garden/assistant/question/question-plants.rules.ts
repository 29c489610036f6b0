import type { PlantReference } from '../../../knowledge/species/names/mention-matches';
import {
  hasToxicAlternative,
  type PlantMention,
} from '../../../knowledge/species/names/plant-mentions';
import { hasAnyConcept, type Concept } from '../../../knowledge/text/terms';
import { isFillerWord } from '../../../knowledge/text/word-forms';
import { PLANT_GROUP_CONCEPTS, QUESTION_CONCEPTS, SAFETY_CONCEPTS } from './concept-groups';
import type { ParsedText } from './parse-text';

/** Leaves out the other concepts, whose wildcards match plants too: `heat*` matches "heather". */
const SAFETY_FOLLOW_UP_CONCEPTS: Concept[] = [
  ...SAFETY_CONCEPTS,
  ...QUESTION_CONCEPTS,
  'ate',
  'eats',
  'not',
];

export interface QuestionPlants {
  references: PlantReference[];
  /** True if `references` are those of the previous answer. */
  isInherited?: boolean;
  /** Set when a plant is meant, but it is not certain which. */
  candidates?: PlantReference[];
}

export interface KnownPlants {
  /** The plant that the question was sent with. */
  selected?: PlantReference;
  /** The plants of the previous answer. */
  previous?: PlantReference[];
}

/** Decides which plants a question is about. A name that matches nothing inherits no plant. */
export function resolveQuestionPlants(
  text: ParsedText,
  { selected, previous = [] }: KnownPlants = {},
): QuestionPlants {
  const { names, mentions } = text;
  const isAboutSafety = hasAnyConcept(text, SAFETY_CONCEPTS);
  const isDoubtful = (mention: PlantMention) =>
    mention.certainty === 'unsure' || (isAboutSafety && mention.hasToxicAlternative);

  if (selected) {
    // Asking again would lose the selection, so a further doubtful name gets all of its plants.
    const others = names
      .filter(
        ({ candidates }) => !candidates.some((item) => item.speciesName === selected.speciesName),
      )
      .flatMap((mention) => (isDoubtful(mention) ? mention.candidates : mention.references));
    return { references: [selected, ...others] };
  }
  const doubtfulName = names.find(isDoubtful);
  const references = names.filter((name) => !isDoubtful(name)).flatMap((name) => name.references);
  if (doubtfulName && (isAboutSafety || references.length === 0))
    return { references: [], candidates: doubtfulName.candidates };
  if (references.length > 0) return { references };

  const similarPlants = mentions.flatMap(({ candidates }) => candidates);
  const mayNameToxicPlant = isAboutSafety && hasToxicAlternative(previous, similarPlants);
  if (previous.length > 0 && isFollowUp(text, isAboutSafety) && !mayNameToxicPlant)
    return { references: previous, isInherited: true };
  return isAboutSafety
    ? { references: [], candidates: [...similarPlants, ...previous] }
    : { references: [] };
}

/** Whether the lexicon knows every word as something other than a plant or a group of plants. */
function isFollowUp(text: ParsedText, isAboutSafety: boolean): boolean {
  if (hasAnyConcept(text, PLANT_GROUP_CONCEPTS)) return false;
  return text.words.every(
    (word, index) =>
      text.languages.some((language) => isFillerWord(word, language)) ||
      text.tags[index]?.some(
        (tag) => !isAboutSafety || SAFETY_FOLLOW_UP_CONCEPTS.some((name) => name === tag),
      ),
  );
}
