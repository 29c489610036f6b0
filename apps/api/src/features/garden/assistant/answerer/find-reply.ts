import { findSymptoms } from '../question/symptoms.rules';
import { answerCalendarQuestion, answerTaskQuestion } from './calendar-answers';
import { answerCareQuestion, answerOverviewQuestion } from './care-answers';
import { askWhichOwnPlant, askWhichPlant, askWhichTopic } from './clarifications';
import {
  answerClimateQuestion,
  answerInventoryQuestion,
  answerPlantRecordQuestion,
} from './garden-answers';
import {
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
import { answerSafetyQuestion } from './safety-answers';

/** The first that replies wins. */
const ANSWERERS: Answerer[] = [
  answerSafetyQuestion,
  askWhichOwnPlant,
  answerPlantRecordQuestion,
  answerClimateQuestion,
  answerWhatToGrow,
  answerCalendarQuestion,
  answerTaskQuestion,
  answerInventoryQuestion,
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
    if (reply) return reply;
  }
  const { question } = context;
  return {
    facts: [],
    guideIds: listNearestGuideIds(question),
    offersDiagnosis: findSymptoms(question).length > 0,
  };
}
