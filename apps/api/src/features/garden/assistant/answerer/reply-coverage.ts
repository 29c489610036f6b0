import { listPlantGuides, type Guide } from '@plotling/data';
import { splitWords } from '../../../../lib/search-text';
import { compareStems } from '../../../knowledge/guides/term-matches';
import { getCommonName } from '../../../knowledge/species/species-catalog';
import { findTerms, type Concept } from '../../../knowledge/text/terms';
import { stemWord } from '../../../knowledge/text/word-forms';
import { CARE_TOPICS } from '../question/concept-groups';
import type { Question } from '../question/parse-question';
import { listSpanIndexes } from '../question/parse-text';
import type { QuestionContext, Reply } from './reply';

/** Lexicon concepts that change what is asked. Symptoms, plant parts and places mostly describe. */
const SUBJECT_CONCEPTS: (Concept | 'date')[] = [...CARE_TOPICS, 'product'];
/** For a word that only the guide's keywords have. It is often a synonym of a word in the reply. */
const KEYWORD_OMISSION_WEIGHT = 0.4;
/** For a job, a product or the named plants. */
const SUBJECT_OMISSION_WEIGHT = 1.7;
/** Chosen on real questions: the longer one is, the likelier an omitted word is its point. */
const MAX_WORD_COUNTS = { short: 7, medium: 12, long: 20 };
const MAX_OMISSION_WEIGHTS = { short: 2, medium: 1.9, long: 1, longer: 0.5 };

export function isLongQuestion({ words }: Question): boolean {
  return words.length > MAX_WORD_COUNTS.long;
}

/** Whether `reply` accounts for enough of the question to be given as its answer. */
export function coversQuestion(reply: Reply, context: QuestionContext): boolean {
  const length = (['short', 'medium', 'long'] as const).find(
    (name) => context.question.words.length <= MAX_WORD_COUNTS[name],
  );
  return weighOmissions(reply, context) <= MAX_OMISSION_WEIGHTS[length ?? 'longer'];
}

/** The total weight of what the question has and `reply` lacks. A free word weighs 1. */
function weighOmissions(reply: Reply, context: QuestionContext): number {
  const { question, garden } = context;
  const { words, freeIndexes, names, tags } = question;
  const { language } = garden;
  const replyWords = splitWords(reply.facts.join(' '));
  const replyStems = [...new Set(replyWords)].map((word) => stemWord(word, language));
  const replyConcepts = new Set(findTerms(replyWords, [language]).tags.flat());
  const guideId = reply.guideIds?.[0];
  const match = guideId && question.guideMatches.find(({ guide }) => guide.id === guideId);

  const getStem = (index: number) => stemWord(words[index] ?? '', language);
  const keywordStems = match?.phrases.flatMap(({ wordIndexes }) => wordIndexes.map(getStem));
  function weighStem(stem: string): number {
    const isInReply = replyStems.some(
      (other) => other === stem || (language !== 'en' && compareStems(other, stem) > 0),
    );
    if (isInReply) return 0;
    return keywordStems?.includes(stem) ? KEYWORD_OMISSION_WEIGHT : 1;
  }
  const isOmitted = (index: number) => weighStem(getStem(index)) === 1;

  const wordWeight = [...new Set(freeIndexes.map(getStem))].reduce(
    (sum, stem) => sum + weighStem(stem),
    0,
  );
  const omittedConcepts = tags.flatMap((wordTags, index) => {
    const concept = wordTags.find((tag) => SUBJECT_CONCEPTS.includes(tag));
    return concept && !wordTags.some((tag) => replyConcepts.has(tag)) && isOmitted(index)
      ? concept
      : [];
  });
  const omitsPlants =
    names.length > 0 &&
    names.flatMap(listSpanIndexes).every(isOmitted) &&
    !appliesToSubjects(reply, match?.guide, context);
  const subjectCount = new Set(omittedConcepts).size + Number(omitsPlants);
  return wordWeight + subjectCount * SUBJECT_OMISSION_WEIGHT;
}

/** A guide on a problem holds for any plant that has the problem. */
function appliesToSubjects(
  { facts, guideIds }: Reply,
  guide: Guide | undefined,
  { question, garden }: QuestionContext,
): boolean {
  if (guide?.problems.length) return true;
  return question.subjects.some(
    ({ speciesName, careSheet }) =>
      facts.some((fact) => fact.includes(getCommonName(speciesName, garden.language))) ||
      (careSheet && listPlantGuides(careSheet).some(({ id }) => id === guideIds?.[0])),
  );
}
