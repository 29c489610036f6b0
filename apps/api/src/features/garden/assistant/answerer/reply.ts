import type { AnswerContent } from '@plotling/contract';
import { loadGuideTexts, type GuideId } from '@plotling/data';
import { getCommonName } from '../../../knowledge/species/species-catalog';
import { createFormatters } from '../formatters';
import type { GardenRecords, GardenSnapshot } from '../garden-snapshot';
import { QUESTION_CONCEPTS } from '../question/concept-groups';
import type { Question } from '../question/parse-question';
import type { Subject } from '../question/subjects';

/** A question with everything that its answer is made from and checked against. */
export interface QuestionContext {
  question: Question;
  garden: GardenSnapshot;
  records: GardenRecords;
}

/** The built-in answer. Without `facts` and `choices`, the question is unanswered. */
export interface Reply {
  /** Paragraphs, the direct reply first. */
  facts: string[];
  /** On the question's subject, but no answer to it. Only a language model gets them. */
  relatedFacts?: string[];
  guideIds?: GuideId[];
  /** Keys of `assistant:notes`. */
  noteKeys?: string[];
  /** The plants that `facts` are based on. */
  subjects?: Subject[];
  choices?: AnswerContent['choices'];
  offersDiagnosis?: boolean;
  /** True for answers on toxicity, which no language model may word. */
  isAboutSafety?: boolean;
  isUrgent?: boolean;
}

/** Returns undefined for a question of another kind. */
export type Answerer = (context: QuestionContext) => Reply | undefined;

export function getGuideLead(guideId: GuideId, { language }: GardenSnapshot): string {
  return loadGuideTexts(language)[guideId].lead;
}

/** One paragraph that starts with the subject's name, or none without `sentences`. */
export function describeSubject(
  subject: Subject,
  sentences: string[],
  garden: GardenSnapshot,
): string[] {
  if (sentences.length === 0) return [];
  const name = getCommonName(subject.speciesName, garden.language);
  return [createFormatters(garden).formatLabeled(name, sentences.join(' '))];
}

/** The words of the question's main sentences that no plant name or lexicon term accounts for. */
export function countFreeWords({ freeIndexes, emphases, words }: Question): number {
  return new Set(freeIndexes.filter((index) => emphases[index] === 1).map((index) => words[index]))
    .size;
}

/** Like `countFreeWords`, with the background sentences included. */
export function countAllFreeWords({ freeIndexes, words }: Question): number {
  return new Set(freeIndexes.map((index) => words[index])).size;
}

/** False if the question's plants, if any, come from the previous answer. */
export function hasNamedPlant({ subjects, names, isInherited }: Question): boolean {
  return names.length > 0 || (subjects.length > 0 && !isInherited);
}

/** Whether each word that the lexicon knows is a question word or belongs to one of `allowed`. */
export function hasOnlyConcepts({ tags }: Question, allowed: Question['tags'][number]): boolean {
  const allowedTags = [...allowed, ...QUESTION_CONCEPTS];
  return tags.every(
    (wordTags) => wordTags.length === 0 || wordTags.some((tag) => allowedTags.includes(tag)),
  );
}
