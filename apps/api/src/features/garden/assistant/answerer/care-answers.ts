import type { CareSheet } from '@plotling/contract';
import { listPlantGuides, type GuideId } from '@plotling/data';
import { hasAnyConcept } from '../../../knowledge/text/terms';
import { CARE_TOPICS, type CareTopic } from '../question/concept-groups';
import type { Question } from '../question/parse-question';
import { describeCare } from './care-facts';
import { findCareGuideId } from './care-guides';
import { findConfidentMatch } from './guide-answers';
import { countFreeWords, describeSubject, getGuideLead, type Answerer } from './reply';

const MAX_TOPICS = 2;
/** With more unknown words, the question asks something that the sheet's fact does not answer. */
const MAX_FREE_WORDS = { plain: 1, askingForTime: 2 };
const OVERVIEW_TOPICS: CareTopic[] = ['light', 'water', 'hardiness'];
const GROWING_GUIDE_ID =
  /^grow-(?!from)|(?<!mower)-care$|^(tropical-foliage|ferns-and-calatheas|mediterranean-herbs|japanese-maple|avocado-plant|lucky-bamboo|carnivorous-plants|rebloom-gift-plants)$/;

/** When and how to do one thing for the named plants. */
export const answerCareQuestion: Answerer = (context) => {
  const { question, garden } = context;
  const { subjects } = question;
  const topics = listAskedTopics(question);
  const isAskingForTime = hasAnyConcept(question, ['when', 'howOften']);
  if (subjects.length === 0 || topics.length === 0) return undefined;
  // "Which tomatoes grow best" asks for varieties, and "potatoes between tomatoes" for neighbors.
  const isAboutVarieties = question.names.some(({ startIndex }) =>
    question.tags[startIndex - 1]?.includes('which'),
  );
  const isAboutNeighbors = topics[0] === 'planting' && subjects.length > 1 && !isAskingForTime;
  const isAboutSavingSeed =
    topics.includes('harvest') && topics.includes('sow') && !isAskingForTime;
  if (isAboutVarieties || isAboutNeighbors || isAboutSavingSeed || question.concepts.has('sick'))
    return undefined;
  if (countFreeWords(question) > MAX_FREE_WORDS[isAskingForTime ? 'askingForTime' : 'plain'])
    return undefined;
  // "Why doesn't it flower" is not answered by its flowering time.
  if (hasAnyConcept(question, ['not', 'why']) && !isAskingForTime) return undefined;

  const facts = subjects.flatMap((subject) =>
    describeSubject(
      subject,
      [...new Set(topics.flatMap((topic) => describeCare(topic, subject, context)))],
      garden,
    ),
  );
  const careGuideIds = subjects.flatMap(({ careSheet, plants }) =>
    topics.flatMap((topic) => (careSheet && findCareGuideId(topic, careSheet, plants[0])) ?? []),
  );
  const isOnlyAboutFlowers = topics[0] === 'bloom' && !isAskingForTime;
  if (isOnlyAboutFlowers && (question.freeIndexes.length > 0 || findConfidentMatch(question)))
    return undefined;

  const [guideId] = careGuideIds;
  if (guideId) facts.push(getGuideLead(guideId, garden));
  const growingGuideIds = subjects.flatMap(({ careSheet }) =>
    listGrowingGuideIds(careSheet).slice(0, 1),
  );
  return facts.length > 0
    ? { facts, guideIds: [...careGuideIds, ...growingGuideIds], subjects }
    : undefined;
};

/** How to care for a plant in general. */
export const answerOverviewQuestion: Answerer = (context) => {
  const { question, garden } = context;
  const subjects = question.subjects.filter(({ careSheet }) => careSheet);
  const isAboutCare =
    hasAnyConcept(question, ['care', 'recommend', 'tasks', 'pot']) &&
    !hasAnyConcept(question, ['not', 'why', 'bloom']);
  const guideIds = subjects.flatMap(({ careSheet }) => listGrowingGuideIds(careSheet));
  const isPlain =
    countFreeWords(question) === 0 &&
    !hasAnyConcept(question, ['seedling', 'sow', 'weather', 'split']);
  if (subjects.length === 0 || !isAboutCare) return undefined;
  if (!isPlain && !isAboutGuides(question, guideIds)) return undefined;
  const isOutdoorPlant = subjects.some(({ careSheet }) => careSheet?.usualExposure !== 'indoor');
  // The sheet's light and hardiness describe the plant outdoors.
  if (isOutdoorPlant && question.concepts.has('indoor') && !question.concepts.has('pot'))
    return undefined;
  const potGuideIds: GuideId[] =
    isOutdoorPlant && question.concepts.has('pot') ? ['container-growing'] : [];

  const facts = subjects.flatMap((subject) => {
    const topics: CareTopic[] = subject.careSheet?.sowing
      ? ['light', 'sow', 'water']
      : OVERVIEW_TOPICS;
    return describeSubject(
      subject,
      topics.flatMap((topic) => describeCare(topic, subject, context)),
      garden,
    );
  });
  return {
    facts: [
      ...potGuideIds.map((id) => getGuideLead(id, garden)),
      ...facts,
      ...guideIds.slice(0, 1).map((id) => getGuideLead(id, garden)),
    ],
    guideIds: [...potGuideIds, ...guideIds],
    subjects,
  };
};

/** The topics of the question's main sentences, most specific first. */
export function listAskedTopics(question: Question): CareTopic[] {
  const mainTags = question.tags.filter((_, index) => question.emphases[index] === 1).flat();
  const topics = CARE_TOPICS.filter((topic) => mainTags.includes(topic));
  const isAskingWhen = question.concepts.has('when');
  if (question.concepts.has('where') && !isAskingWhen) return ['light', 'soil'];
  // As in "when do onions go into the soil".
  if (topics[0] === 'soil' && isAskingWhen) return ['planting'];
  if (topics[0] === 'bloom' && mainTags.includes('subordinator') && mainTags.includes('tasks'))
    return ['prune'];
  if (topics.length === 0 && question.seasons.includes('winter')) return ['overwinter'];
  if (topics.length === 0 && question.concepts.has('outdoor')) return ['hardiness'];
  // Beside another topic, these mostly give the circumstances: "prune after flowering".
  const isSecondary = (topic: CareTopic) => ['bloom', 'planting', 'soil'].includes(topic);
  return topics.filter((topic, index) => index === 0 || !isSecondary(topic)).slice(0, MAX_TOPICS);
}

/** Whether the question has few unknown words, and its best match is one of `guideIds`. */
function isAboutGuides(question: Question, guideIds: GuideId[]): boolean {
  return (
    countFreeWords(question) <= MAX_FREE_WORDS.plain &&
    guideIds.some((id) => id === question.guideMatches[0]?.guide.id)
  );
}

function listGrowingGuideIds(sheet: CareSheet | undefined): GuideId[] {
  return (sheet ? listPlantGuides(sheet) : [])
    .map(({ id }) => id)
    .filter((id) => GROWING_GUIDE_ID.test(id));
}
