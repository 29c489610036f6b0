import { rankGuides, type GuideMatch } from '../../../knowledge/guides/guide-ranking';
import { findCareSheet } from '../../../knowledge/species/species-catalog';
import { hasAnyConcept } from '../../../knowledge/text/terms';
import type { GardenSnapshot } from '../garden-snapshot';
import { QUESTION_CONCEPTS, SAFETY_CONCEPTS } from './concept-groups';
import { parseWithPrevious } from './follow-up.rules';
import { listSpanIndexes, type ParsedText } from './parse-text';
import {
  resolveQuestionPlants,
  type KnownPlants,
  type QuestionPlants,
} from './question-plants.rules';
import { createSubjects, type Subject } from './subjects';

/** Later words of a long question add CPU time, and little else. */
const MAX_SEARCHED_WORDS = 80;

export interface Conversation extends KnownPlants {
  /** The user's earlier questions, newest first. */
  previousTexts?: string[];
}

export interface Question extends ParsedText, QuestionPlants {
  /** As typed. */
  text: string;
  subjects: Subject[];
  /** Best first. The search runs on first use. */
  guideMatches: GuideMatch[];
}

export function parseQuestion(
  text: string,
  garden: GardenSnapshot,
  conversation: Conversation = {},
): Question {
  const parsed = parseWithPrevious(text, conversation.previousTexts ?? [], garden);
  const question = createQuestion(text, parsed, garden, conversation);
  if (parsed.freeIndexes.length === 0 || hasAnyConcept(parsed, SAFETY_CONCEPTS)) return question;
  const names = parsed.names.filter(
    (name) => !isPartOfOtherTerm(listSpanIndexes(name), parsed, question.guideMatches),
  );
  return names.length < parsed.names.length
    ? createQuestion(text, { ...parsed, names }, garden, conversation)
    : question;
}

function createQuestion(
  text: string,
  parsed: ParsedText,
  garden: GardenSnapshot,
  knownPlants: KnownPlants,
): Question {
  const plants = resolveQuestionPlants(parsed, knownPlants);
  let guideMatches: GuideMatch[] | undefined;
  return {
    ...parsed,
    ...plants,
    text,
    subjects: createSubjects(plants.references, garden),
    get guideMatches() {
      return (guideMatches ??= searchGuides(parsed, plants, garden));
    },
  };
}

function searchGuides(
  parsed: ParsedText,
  plants: QuestionPlants,
  garden: GardenSnapshot,
): GuideMatch[] {
  const certainNames = parsed.names.filter(({ certainty }) => certainty !== 'unsure');
  const nameIndexes = certainNames.flatMap(listSpanIndexes);
  const words = parsed.words.slice(0, MAX_SEARCHED_WORDS).map((word, index) => {
    const tags = parsed.tags[index] ?? [];
    const isQuestionWord =
      tags.length > 0 && tags.every((tag) => QUESTION_CONCEPTS.some((name) => name === tag));
    return {
      text: isQuestionWord ? '' : word,
      emphasis: parsed.emphases[index],
      isPlantName: nameIndexes.includes(index),
    };
  });
  const sheets = plants.references.flatMap(({ speciesName }) => findCareSheet(speciesName) ?? []);
  // Some users ask in English whatever the app's language. Other detected languages are too often a close relative.
  return rankGuides(words, parsed.languages.includes('en') ? 'en' : garden.language, sheets);
}

/** "Coffee grounds" and "wood ash" name no plant: a guide for no particular plant has them as a keyword. */
function isPartOfOtherTerm(
  nameIndexes: number[],
  { freeIndexes }: ParsedText,
  matches: GuideMatch[],
): boolean {
  const isAdjacentFreeWord = (index: number) =>
    freeIndexes.includes(index) &&
    (nameIndexes.includes(index - 1) || nameIndexes.includes(index + 1));
  return matches
    .filter(({ guide }) => guide.plants.length === 0 && guide.problems.length === 0)
    .flatMap(({ phrases }) => phrases)
    .some(
      ({ wordIndexes }) =>
        nameIndexes.every((index) => wordIndexes.includes(index)) &&
        wordIndexes.some(isAdjacentFreeWord),
    );
}
