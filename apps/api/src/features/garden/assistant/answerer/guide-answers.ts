import type { GuideId } from '@plotling/data';
import type { GuideMatch } from '../../../knowledge/guides/guide-ranking';
import { findMatchingStep } from '../../../knowledge/guides/guide-steps';
import { hasAnyConcept } from '../../../knowledge/text/terms';
import { CARE_TOPICS, PLANT_GROUP_CONCEPTS, type CareTopic } from '../question/concept-groups';
import type { Question } from '../question/parse-question';
import { findSymptoms } from '../question/symptoms.rules';
import { findCareGuideId } from './care-guides';
import {
  countAllFreeWords,
  countFreeWords,
  getGuideLead,
  hasOnlyConcepts,
  type Answerer,
  type QuestionContext,
  type Reply,
} from './reply';

/** Chosen on real questions. Below `MIN_CONFIDENCE`, a guide is linked but not given as the answer. */
const CONFIDENCE_WEIGHTS = { lead: 0.7, phrase: 0.03, title: 0.2 };
const MIN_CONFIDENCE = { short: 0.94, other: 1.1 };
const MAX_PHRASE_WEIGHT = 8;
const MIN_SCORE = 3;
/** A detailed question often shares a guide's subject and asks something else about it. */
const MIN_COVERAGE = { short: 0.3, detailed: 0.55 };
const MAX_SHORT_QUESTION_FREE_WORDS = 2;
/** A second guide is linked if it has this share of the best one's score. */
const RUNNER_UP_SHARE = 0.8;
const MAX_NEAREST_GUIDES = 3;
const MIN_NEAREST_COVERAGE = 0.2;

const GENERAL_GUIDE_IDS: Partial<Record<CareTopic, GuideId>> = {
  water: 'water-beds',
  prune: 'pruning-basics',
  feed: 'feeding-basics',
  repot: 'repot',
  mulch: 'mulch',
  overwinter: 'protect-in-winter',
  hardiness: 'protect-from-frost',
  propagate: 'stem-cuttings',
  divide: 'divide-perennials',
  spacing: 'plant-spacing',
};

export const answerFromGuide: Answerer = (context) => {
  const match = findConfidentMatch(context.question);
  return match && toGuideReply(match, context);
};

/** For a question that goes beyond a care sheet's topics, as "coffee grounds as rose feed" does. */
export const answerFromSpecificGuide: Answerer = (context) => {
  const { freeIndexes, subjects, concepts } = context.question;
  if (freeIndexes.length === 0) return undefined;
  const match = findConfidentMatch(context.question);
  const isSpecific = match?.keywordIndexes.some((index) => freeIndexes.includes(index));
  if (!match || !isSpecific) return undefined;
  // These answers link the same guide, and add what holds for this plant in this garden.
  const isCareGuide = subjects.some(({ careSheet, plants }) =>
    CARE_TOPICS.some(
      (topic) =>
        careSheet &&
        concepts.has(topic) &&
        findCareGuideId(topic, careSheet, plants[0]) === match.guide.id,
    ),
  );
  const isSymptomGuide =
    subjects.length > 0 &&
    match.guide.category === 'symptoms' &&
    match.guide.problems.length > 1 &&
    findSymptoms(context.question).length > 0;
  return (isCareGuide && countFreeWords(context.question) <= 1) || isSymptomGuide
    ? undefined
    : toGuideReply(match, context);
};

/** Several guides are about cuttings, so the search has no clear winner for "how do I take cuttings?". */
export const answerCuttingsQuestion: Answerer = ({ question, garden }) => {
  const { concepts, subjects, names, freeIndexes } = question;
  const isGeneral =
    subjects.length + names.length + freeIndexes.length === 0 &&
    !concepts.has('why') &&
    hasOnlyConcepts(question, ['propagate', 'prune', 'plants']);
  if (!concepts.has('propagate') || !isGeneral) return undefined;
  return {
    facts: [getGuideLead('stem-cuttings', garden)],
    guideIds: ['stem-cuttings', 'softwood-cuttings', 'hardwood-cuttings'],
  };
};

/** For a job in general, as in "how often should I feed my plants?". */
export const answerFromTopicGuide: Answerer = ({ question, garden }) => {
  const topic = CARE_TOPICS.find((name) => question.concepts.has(name));
  const isGeneral =
    hasAnyConcept(question, ['plants', 'days', 'outdoor', ...PLANT_GROUP_CONCEPTS]) &&
    question.names.length === 0;
  const guideId =
    topic && isGeneral && question.freeIndexes.length === 0 && GENERAL_GUIDE_IDS[topic];
  return guideId ? { facts: [getGuideLead(guideId, garden)], guideIds: [guideId] } : undefined;
};

export function findConfidentMatch(question: Question): GuideMatch | undefined {
  const [best, next] = question.guideMatches;
  const isShort = countAllFreeWords(question) <= MAX_SHORT_QUESTION_FREE_WORDS;
  const minCoverage = MIN_COVERAGE[isShort ? 'short' : 'detailed'];
  if (!best || best.score < MIN_SCORE || best.coverage < minCoverage) return undefined;
  const confidence =
    best.coverage +
    CONFIDENCE_WEIGHTS.lead * (1 - (next?.score ?? 0) / best.score) +
    CONFIDENCE_WEIGHTS.phrase * Math.min(best.phraseWeight, MAX_PHRASE_WEIGHT) +
    CONFIDENCE_WEIGHTS.title * Number(best.hasTitleWord);
  const isShortAndGeneral = isShort && question.subjects.length === 0;
  return confidence >= MIN_CONFIDENCE[isShortAndGeneral ? 'short' : 'other'] ? best : undefined;
}

export function listNearestGuideIds({ guideMatches }: Question): GuideId[] {
  return guideMatches
    .slice(0, MAX_NEAREST_GUIDES)
    .filter((match) => match.keywordIndexes.length > 0 && match.coverage >= MIN_NEAREST_COVERAGE)
    .map(({ guide }) => guide.id);
}

function toGuideReply({ guide, score }: GuideMatch, { question, garden }: QuestionContext): Reply {
  const runnerUp = question.guideMatches
    .slice(1, 2)
    .find((match) => match.score >= score * RUNNER_UP_SHARE);
  const mainWords = question.words.filter((_, index) => question.emphases[index] === 1);
  const step = findMatchingStep(guide.id, mainWords, garden.language);
  return {
    facts: [getGuideLead(guide.id, garden), ...(step ? [step] : [])],
    guideIds: runnerUp ? [guide.id, runnerUp.guide.id] : [guide.id],
    subjects: question.isInherited ? [] : question.subjects,
    offersDiagnosis: guide.category === 'symptoms',
  };
}
