import { GUIDE_ID_BY_FACT } from '@plotling/data';
import { SAFETY_CONCEPTS } from '../question/concept-groups';
import { findSymptoms } from '../question/symptoms.rules';
import { answerCalendarQuestion, answerTaskQuestion } from './calendar-answers';
import { answerCareQuestion, answerOverviewQuestion } from './care-answers';
import { askWhichOwnPlant, askWhichPlant, askWhichTopic } from './clarifications';
import { ignoresEdibility } from './edibility.rules';
import {
  answerClimateQuestion,
  answerInventoryQuestion,
  answerPlantRecordQuestion,
} from './garden-answers';
import {
  answerCuttingsQuestion,
  answerFromGuide,
  answerFromSpecificGuide,
  answerFromTopicGuide,
  listNearestGuideIds,
} from './guide-answers';
import {
  answerMissingCropQuestion,
  answerProblemQuestion,
  answerSymptomQuestion,
  answerWeedQuestion,
} from './problem-answers';
import { answerWhatToGrow } from './recommendation-answers';
import type { Answerer, QuestionContext, Reply } from './reply';
import { coversQuestion, isLongQuestion } from './reply-coverage';
import { answerSafetyQuestion } from './safety-answers';

/** They reply with names, dates and fixed sentences, which do not repeat the question's words. */
const LOOKUP_ANSWERERS: Answerer[] = [
  answerSafetyQuestion,
  askWhichOwnPlant,
  answerPlantRecordQuestion,
  answerClimateQuestion,
  answerWhatToGrow,
  answerCalendarQuestion,
  answerTaskQuestion,
  answerInventoryQuestion,
];

/** The first that replies wins. */
const ANSWERERS: Answerer[] = [
  ...LOOKUP_ANSWERERS,
  answerCuttingsQuestion,
  answerProblemQuestion,
  answerFromSpecificGuide,
  answerMissingCropQuestion,
  answerSymptomQuestion,
  answerWeedQuestion,
  answerCareQuestion,
  answerOverviewQuestion,
  answerFromGuide,
  answerFromTopicGuide,
  askWhichPlant,
  askWhichTopic,
];

/** Answers from the care sheets, guides, problem catalog and the garden's records. */
export function findReply(context: QuestionContext): Reply {
  for (const answerQuestion of ANSWERERS) {
    const reply = answerQuestion(context);
    if (!reply) continue;
    if (!reply.isAboutSafety && ignoresEdibility(reply.facts, context))
      return { facts: [], guideIds: [GUIDE_ID_BY_FACT.toxicLookalike] };
    const isLookup = LOOKUP_ANSWERERS.includes(answerQuestion);
    return isRelevant(reply, context, isLookup) ? reply : createUnansweredReply(context, reply);
  }
  return createUnansweredReply(context);
}

function isRelevant(reply: Reply, context: QuestionContext, isLookup: boolean): boolean {
  const { question } = context;
  if (reply.isUrgent || reply.facts.length === 0) return true;
  const isAskingAboutSafety = question.tags.some(
    (tags, index) =>
      question.emphases[index] === 1 && SAFETY_CONCEPTS.some((concept) => tags.includes(concept)),
  );
  if (reply.isAboutSafety && reply.subjects && isAskingAboutSafety) return true;
  return (isLookup && !isLongQuestion(question)) || coversQuestion(reply, context);
}

function createUnansweredReply({ question }: QuestionContext, rejectedReply?: Reply): Reply {
  const { guideIds = [], isAboutSafety, offersDiagnosis = false } = rejectedReply ?? {};
  return {
    facts: [],
    relatedFacts: rejectedReply?.facts,
    guideIds: [...listNearestGuideIds(question), ...guideIds.slice(0, 1)],
    noteKeys: isAboutSafety ? ['safety'] : [],
    offersDiagnosis: offersDiagnosis || findSymptoms(question).length > 0,
    isAboutSafety,
  };
}
