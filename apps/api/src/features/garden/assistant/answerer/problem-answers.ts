import type { Exposure } from '@plotling/contract';
import {
  getTaskGuideId,
  GUIDE_ID_BY_FACT,
  listHostProblems,
  type GuideId,
  type Problem,
  type ProblemCondition,
} from '@plotling/data';
import { rankLikelyCauses } from '../../../knowledge/problems/likely-causes.rules';
import {
  listPlantConditions,
  listWeatherConditions,
} from '../../../knowledge/problems/plant-conditions.rules';
import { getProblem, localizeProblem } from '../../../knowledge/problems/problem-catalog';
import { hasAnyConcept } from '../../../knowledge/text/terms';
import { createFormatters } from '../formatters';
import type { GardenSnapshot } from '../garden-snapshot';
import type { Subject } from '../question/subjects';
import { findSymptoms } from '../question/symptoms.rules';
import { describeLastWatering } from './garden-answers';
import { findConfidentMatch } from './guide-answers';
import {
  countAllFreeWords,
  countFreeWords,
  describeSubject,
  getGuideLead,
  type Answerer,
  type QuestionContext,
  type Reply,
} from './reply';

const MAX_CAUSES = 3;
const MAX_TREATMENT_STEPS = 3;
const MAX_SEARCHED_MATCHES = 3;
/** With more unknown words, a vague "sick" is not what the question is about. */
const MAX_FREE_WORDS_WITHOUT_SYMPTOM = 2;
/** A longer account usually names a cause or circumstance that the ranking does not weigh. */
const MAX_FREE_WORDS_WITH_SYMPTOM = 8;
const TREE_FORMS = ['tree', 'conifer'];
const JOB_TOPICS = ['prune', 'divide', 'propagate', 'harvest', 'spacing'] as const;
/** A cause with less than this share of the first one's weight is left out. */
const MIN_WEIGHT_SHARE = 0.1;
const STATED_CONDITIONS: ProblemCondition[] = [
  'frequentWatering',
  'missedWatering',
  'wetWeather',
  'dryWeather',
  'frost',
  'heat',
];

/** For a question that names a pest or disease of the catalog. */
export const answerProblemQuestion: Answerer = ({ question, garden }) => {
  if (question.freeIndexes.length === 0) return undefined;
  const careSheet = question.subjects[0]?.careSheet;
  const confidentGuide = findConfidentMatch(question)?.guide;
  const hostCodes = careSheet && listHostProblems(careSheet).map(({ code }) => code);
  const [named] = question.guideMatches
    .slice(0, MAX_SEARCHED_MATCHES)
    .filter(({ guide }) => !confidentGuide || guide === confidentGuide)
    .flatMap(({ guide, phrases }) => phrases.map((phrase) => ({ guide, ...phrase })))
    .filter(({ problemCode, wordIndexes }) => {
      if (!problemCode || hostCodes?.includes(problemCode) === false) return false;
      // "Black spots" describes a symptom; only a word beyond the lexicon names a problem.
      return wordIndexes.some(
        (index) => question.freeIndexes.includes(index) && question.emphases[index] === 1,
      );
    })
    .sort((first, second) => second.wordIndexes.length - first.wordIndexes.length);
  if (!named?.problemCode) return undefined;
  const problem = getProblem(named.problemCode);
  if (problem.kind !== 'pest' && problem.kind !== 'disease') return undefined;

  // The lead of a guide on many problems may not mention this one.
  const isMainProblem =
    named.guide.problems.indexOf(problem.code) === 0 || named.guide.problems.length <= 2;
  const { problem: name, description, treatment } = localizeProblem(problem, garden.language);
  const details = [description, ...treatment.slice(0, MAX_TREATMENT_STEPS)].join(' ');
  return {
    facts: [
      isMainProblem && ['pests', 'diseases'].includes(named.guide.category)
        ? getGuideLead(named.guide.id, garden)
        : createFormatters(garden).formatLabeled(name, details),
    ],
    guideIds: [named.guide.id],
    subjects: question.subjects,
  };
};

/** A plant that does not flower or fruit has no pest to rank, so its guide answers. */
export const answerMissingCropQuestion: Answerer = ({ question, garden }) => {
  const { concepts, subjects } = question;
  const isMissing =
    concepts.has('not') && hasAnyConcept(question, ['bloom', 'fruit']) && !concepts.has('when');
  if (!isMissing || countFreeWords(question) > 1 || findSymptoms(question).length > 0)
    return undefined;
  const sheet = subjects[0]?.careSheet;
  const fruitGuideId = sheet?.sowing ? 'hand-pollinate' : 'fruit-tree-no-fruit';
  const guideId = concepts.has('fruit') ? fruitGuideId : 'no-flowers';
  const plantGuide = findConfidentMatch(question)?.guide;
  const guideIds: GuideId[] =
    sheet && plantGuide?.plants.length && plantGuide.id !== guideId
      ? [guideId, plantGuide.id]
      : [guideId];
  return { facts: guideIds.map((id) => getGuideLead(id, garden)), guideIds, subjects };
};

/** Whatever else is asked about a weed, the gardener wants it gone. */
export const answerWeedQuestion: Answerer = ({ question, garden }) => {
  const [subject, ...otherSubjects] = question.subjects;
  const sheet = subject?.careSheet;
  if (!sheet?.isWeed || countFreeWords(question) > MAX_FREE_WORDS_WITHOUT_SYMPTOM + 1)
    return undefined;
  if (hasAnyConcept(question, ['care', 'sow', 'bloom', 'harvest', 'feed', 'water']))
    return undefined;
  let guideId = getTaskGuideId('remove', sheet);
  if (otherSubjects.some(({ careSheet }) => careSheet?.lawn)) guideId = 'lawn-weeds';
  else if (guideId === GUIDE_ID_BY_FACT.weed && sheet.lifecycle === 'perennial')
    guideId = 'perennial-weeds';
  return {
    facts: [getGuideLead(guideId, garden)],
    guideIds: [guideId],
    subjects: question.subjects,
  };
};

/** The likeliest causes of the described symptoms on this plant. */
export const answerSymptomQuestion: Answerer = (context) => {
  const { question, garden } = context;
  const [subject] = question.subjects;
  const symptoms = findSymptoms(question);
  const firstTags = question.tags
    .filter((_, index) => question.sentenceIndexes[index] === 0)
    .flat();
  const isAboutJob =
    JOB_TOPICS.some((topic) => firstTags.includes(topic)) && !firstTags.includes('why');
  const isVague = symptoms.length === 0;
  // A symptom in a long question's background is not what is asked.
  const mainTags = question.tags.map((tags, index) => (question.emphases[index] === 1 ? tags : []));
  const isAsked =
    findSymptoms({ ...question, tags: mainTags }).length > 0 ||
    mainTags.flat().some((tag) => ['sick', 'why', 'leaf', 'dying'].includes(tag));
  const isTooDetailed =
    countFreeWords(question) > 0 && countAllFreeWords(question) > MAX_FREE_WORDS_WITH_SYMPTOM;
  if (!isAsked || isTooDetailed) return undefined;
  if (
    isAboutJob ||
    (isVague &&
      !(
        question.concepts.has('sick') && countFreeWords(question) <= MAX_FREE_WORDS_WITHOUT_SYMPTOM
      ))
  )
    return undefined;
  if (isVague && subject)
    return describeOpenDiagnoses(subject, context) ?? describeCauses([], subject, context);
  if (subject?.careSheet?.lawn)
    return hasAnyConcept(question, ['yellow', 'brown', 'spots', 'dying'])
      ? describeCauses(['lawnPatches'], subject, context)
      : undefined;
  if (subject) return describeCauses(symptoms, subject, context);

  const guideId = findConfidentMatch(question)?.guide.id ?? (isVague ? 'sick-plant' : undefined);
  if (guideId)
    return { facts: [getGuideLead(guideId, garden)], guideIds: [guideId], offersDiagnosis: true };
  const isAboutPlant =
    question.names.length > 0 ||
    hasAnyConcept(question, [
      'plants',
      'leaf',
      'indoor',
      'pot',
      'soil',
      'seedling',
      'tree',
      'shrub',
    ]);
  const maxFreeWords = question.concepts.has('leaf') ? MAX_FREE_WORDS_WITHOUT_SYMPTOM : 0;
  return isAboutPlant && countFreeWords(question) <= maxFreeWords
    ? describeCauses(symptoms, undefined, context)
    : undefined;
};

export function describeOpenDiagnoses(
  subject: Subject,
  { garden, records }: QuestionContext,
): Reply | undefined {
  const diagnoses = records.openDiagnoses.filter(({ plantId }) =>
    subject.plants.some(({ id }) => id === plantId),
  );
  const problems = [...new Set(diagnoses.map(({ problemCode }) => problemCode))]
    .slice(0, MAX_CAUSES)
    .map(getProblem);
  if (problems.length === 0) return undefined;
  const { translate } = createFormatters(garden);
  const sentences = problems
    .map((problem) => localizeProblem(problem, garden.language))
    .map(({ problem, treatment }) =>
      translate('diagnosis', { problem, step: treatment.slice(0, MAX_TREATMENT_STEPS).join(' ') }),
    );
  return {
    facts: describeSubject(subject, sentences, garden),
    guideIds: problems.map(({ guideId }) => guideId),
    subjects: [subject],
  };
}

function describeCauses(
  symptoms: string[],
  subject: Subject | undefined,
  context: QuestionContext,
): Reply | undefined {
  const { garden } = context;
  const { translate, formatList } = createFormatters(garden);
  const situation = getSituation(subject, context);
  const isTree = TREE_FORMS.includes(subject?.careSheet?.growthForm ?? '');
  const problems = rankLikelyCauses(symptoms, situation)
    .filter(({ problem }) => !isTree || problem.guideId !== 'slugs')
    .filter(({ weight }, _, [first]) => weight >= (first?.weight ?? 0) * MIN_WEIGHT_SHARE)
    .map(({ problem }) => problem)
    .filter(({ isNatural }) => symptoms.length > 0 || !isNatural)
    // Slugs and snails share a guide and a treatment, and would fill the list.
    .filter(
      ({ guideId }, index, all) => all.findIndex((other) => other.guideId === guideId) === index,
    )
    .slice(0, MAX_CAUSES);
  if (problems.length === 0) return undefined;

  const relevantConditions = problems.flatMap(({ favoredBy }) => favoredBy);
  const isAboutWatering = relevantConditions.some((condition) => condition.endsWith('Watering'));
  const names = problems.map((problem) => localizeProblem(problem, garden.language).problem);
  const sentences = [
    translate('causes', { value: formatList(names) }),
    ...STATED_CONDITIONS.filter(
      (condition) =>
        situation.conditions.includes(condition) && relevantConditions.includes(condition),
    ).map((condition) => translate(`conditions.${condition}`)),
    (subject && isAboutWatering && describeLastWatering(subject, context)) || [],
  ].flat();
  return {
    facts: [
      ...(subject ? describeSubject(subject, sentences, garden) : [sentences.join(' ')]),
      ...problems.map((problem, index) => describeCause(problem, index === 0 ? 2 : 1, garden)),
    ],
    guideIds: problems.map(({ guideId }) => guideId),
    subjects: subject && [subject],
    offersDiagnosis: true,
  };
}

function describeCause(cause: Problem, stepCount: number, garden: GardenSnapshot): string {
  const { problem, sign, treatment } = localizeProblem(cause, garden.language);
  return createFormatters(garden).formatLabeled(
    problem,
    [sign, ...treatment.slice(0, stepCount)].join(' '),
  );
}

function getSituation(
  subject: Subject | undefined,
  { question, garden, records }: QuestionContext,
) {
  const { today, climate } = garden;
  const [plant] = subject?.plants ?? [];
  const careSheet = subject?.careSheet;
  const exposure: Exposure =
    plant?.exposure ??
    (question.concepts.has('indoor') ? 'indoor' : (careSheet?.usualExposure ?? 'open'));
  const conditions = plant
    ? listPlantConditions(
        { ...plant, wateringDates: records.wateringDates.get(plant.id) ?? [] },
        records.weatherDays,
        today,
      )
    : listWeatherConditions(exposure, records.weatherDays, today);
  return { careSheet, exposure, climate, today, conditions };
}
