import { getLaterDate } from '@plotling/contract';
import { GUIDE_ID_BY_FACT, GUIDE_ID_BY_SOIL_TYPE, type GuideId } from '@plotling/data';
import { splitWords } from '../../../../lib/search-text';
import { findNearestWinter } from '../../../knowledge/climate/frost-dates.rules';
import { getProblemName } from '../../../knowledge/problems/problem-catalog';
import { hasAnyConcept } from '../../../knowledge/text/terms';
import { stemWord } from '../../../knowledge/text/word-forms';
import { createFormatters } from '../formatters';
import type { GardenSnapshot, OwnedPlant } from '../garden-snapshot';
import type { Subject } from '../question/subjects';
import { findSymptoms } from '../question/symptoms.rules';
import { findConfidentMatch } from './guide-answers';
import {
  countFreeWords,
  describeSubject,
  getGuideLead,
  hasNamedPlant,
  hasOnlyConcepts,
  type Answerer,
  type QuestionContext,
} from './reply';

const HEAT_C = 30;
const MAX_INVENTORY_NAMES = 30;

/** When a plant was last watered, where it stands, and how many the garden has. */
export const answerPlantRecordQuestion: Answerer = (context) => {
  const { question, garden } = context;
  const { concepts, subjects } = question;
  const { translate, formatNames, formatLabeled } = createFormatters(garden);
  const isAboutWatering =
    concepts.has('last') &&
    concepts.has('water') &&
    countFreeWords(question) <= 1 &&
    findSymptoms(question).length === 0;
  const isAboutPlace =
    concepts.has('own') &&
    hasAnyConcept(question, ['whereIs', 'howMany']) &&
    question.freeIndexes.length === 0 &&
    hasOnlyConcepts(question, ['plants', 'tree', 'planting']);
  if (subjects.length === 0 || !(isAboutWatering || isAboutPlace)) return undefined;

  function describeRecords(subject: Subject): string[] {
    const { plants } = subject;
    if (plants.length === 0) return [translate('notInGarden')];
    if (isAboutWatering)
      return [
        describeLastWatering(subject, context) ?? translate('neverWatered'),
        ...describeNextTask('water', subject, context),
      ];
    const zones = plants.flatMap(({ zone }) => zone ?? []);
    const count = `${formatLabeled(translate('ownPlants'), String(plants.length))}.`;
    return zones.length > 0 ? [translate('place', { value: formatNames(zones) }), count] : [count];
  }
  return {
    facts: subjects.flatMap((subject) =>
      describeSubject(subject, describeRecords(subject), garden),
    ),
    subjects,
  };
};

/** The forecast, the frost dates and the garden's soil. */
export const answerClimateQuestion: Answerer = ({ question, garden }) => {
  const { concepts } = question;
  if (hasNamedPlant(question)) return undefined;
  const guideId =
    question.freeIndexes.length > 0 ? findConfidentMatch(question)?.guide.id : undefined;
  const isAboutOwnSoil =
    concepts.has('soil') && concepts.has('own') && hasOnlyConcepts(question, ['soil']);
  if (isAboutOwnSoil && (question.freeIndexes.length === 0 || guideId === 'improve-soil')) {
    const { translate } = createFormatters(garden);
    const soilGuideId = GUIDE_ID_BY_SOIL_TYPE[garden.soilType];
    const soil = translate('gardenSoil', { soil: translate(`soils.${garden.soilType}`) });
    return {
      facts: [`${soil} ${getGuideLead(soilGuideId, garden)}`],
      guideIds: [soilGuideId, 'improve-soil'],
    };
  }
  const isPlain = hasOnlyConcepts(question, [
    'weather',
    'hardiness',
    'week',
    'days',
    'plants',
    'tasks',
  ]);
  if (
    !isPlain ||
    countFreeWords(question) > Number(!guideId || hasAnyConcept(question, ['when', 'last']))
  )
    return undefined;

  if (concepts.has('hardiness') && hasAnyConcept(question, ['when', 'last']))
    return { facts: [describeFrostDates(garden)], guideIds: [GUIDE_ID_BY_FACT.frostAlert] };
  const isAboutNextDays = concepts.has('hardiness') && hasAnyConcept(question, ['present', 'week']);
  if (!isAboutNextDays && !(concepts.has('weather') && question.freeIndexes.length === 0))
    return undefined;
  const guideIds = listWeatherGuideIds(garden);
  return {
    facts: [describeForecast(garden), ...guideIds.map((id) => getGuideLead(id, garden))],
    guideIds,
  };
};

/** What is in a zone, which plants are sick, and what the garden has. */
export const answerInventoryQuestion: Answerer = (context) => {
  const { question, garden, records } = context;
  const { translate, formatLabeled, formatNames, formatPlantName } = createFormatters(garden);
  if (!hasAnyConcept(question, ['which', 'howMany'])) return undefined;
  const listPlants = (label: string, plants: OwnedPlant[]) => ({
    facts: [
      plants.length > 0
        ? `${formatLabeled(`${label} (${plants.length})`, formatNames(plants.map(formatPlantName), MAX_INVENTORY_NAMES))}.`
        : translate('noMatchingPlants'),
    ],
  });

  const zone = findZone(context);
  if (zone && findSymptoms(question).length === 0)
    return listPlants(
      zone,
      garden.plants.filter((plant) => plant.zone === zone),
    );
  if (hasNamedPlant(question) || question.freeIndexes.length > 0) return undefined;

  if (
    question.concepts.has('sick') &&
    hasOnlyConcepts(question, ['sick', 'plants']) &&
    records.openDiagnoses.length > 0 &&
    !question.isInherited
  ) {
    const lines = records.openDiagnoses.flatMap(({ plantId, problemCode }) =>
      garden.plants
        .filter(({ id }) => id === plantId)
        .map((plant) =>
          formatLabeled(formatPlantName(plant), getProblemName(problemCode, garden.language)),
        ),
    );
    return { facts: [lines.slice(0, MAX_INVENTORY_NAMES).join('\n')], offersDiagnosis: true };
  }
  if (!question.concepts.has('own') || !hasOnlyConcepts(question, ['plants', 'indoor', 'outdoor']))
    return undefined;
  const isIndoor = question.concepts.has('indoor');
  const hasPlace = isIndoor || question.concepts.has('outdoor');
  return listPlants(
    translate('ownPlants'),
    garden.plants.filter(({ exposure }) => !hasPlace || (exposure === 'indoor') === isIndoor),
  );
};

/** The zone that the question names, if it has no other unknown words. The longest name wins. */
export function findZone({ question, garden }: QuestionContext): string | undefined {
  const toStems = (words: string[]) => words.map((word) => stemWord(word, garden.language));
  const questionStems = toStems(question.words);
  const zones = [...new Set(garden.plants.flatMap(({ zone }) => zone ?? []))];
  return zones
    .sort((first, second) => second.length - first.length)
    .find((zone) => {
      const stems = toStems(splitWords(zone));
      return (
        ` ${questionStems.join(' ')} `.includes(` ${stems.join(' ')} `) &&
        question.freeIndexes.every((index) => stems.includes(questionStems[index] ?? ''))
      );
    });
}

export function describeLastWatering(
  { plants }: Subject,
  { garden, records }: QuestionContext,
): string | undefined {
  const { translate, formatDay } = createFormatters(garden);
  const date = plants
    .flatMap(({ id }) => records.wateringDates.get(id)?.[0] ?? [])
    .sort()
    .at(-1);
  return date && translate('lastWatered', { value: formatDay(date) });
}

/** The agenda's own date. An overdue task is due today. */
export function describeNextTask(
  type: string,
  { plants }: Subject,
  { garden, records }: QuestionContext,
): string[] {
  const { translate, formatDay } = createFormatters(garden);
  const task = records.openTasks.find(
    (item) => item.type === type && plants.some(({ id }) => id === item.plantId),
  );
  return task
    ? [translate('nextTasks', { tasks: formatDay(getLaterDate(task.dueOn, garden.today)) })]
    : [];
}

export function describeForecast(garden: GardenSnapshot): string {
  const { translate, formatTemperature, formatRainfall } = createFormatters(garden);
  // A missing value makes the result NaN, so that it never reads as 0.
  const lowC = Math.min(...garden.forecast.map((day) => day.minC ?? NaN));
  const highC = Math.max(...garden.forecast.map((day) => day.maxC ?? NaN));
  const rainMm = garden.forecast.reduce((sum, day) => sum + (day.precipMm ?? NaN), 0);
  if (![lowC, highC, rainMm].every(Number.isFinite)) return translate('noForecast');
  return translate('forecast', {
    low: formatTemperature(lowC),
    high: formatTemperature(highC),
    rain: formatRainfall(rainMm),
  });
}

export function describeFrostDates(garden: GardenSnapshot): string {
  const { translate, formatDay } = createFormatters(garden);
  const frost = findNearestWinter(garden.climate, garden.today)?.frost;
  if (!frost) return translate('winter.noFrost');
  return translate('winter.frostDates', {
    last: formatDay(frost.lastOn),
    first: formatDay(frost.firstOn),
  });
}

function listWeatherGuideIds({ forecast }: GardenSnapshot): GuideId[] {
  if (forecast.some(({ minC }) => minC !== null && minC <= 0)) return [GUIDE_ID_BY_FACT.frostAlert];
  return forecast.some(({ maxC }) => maxC !== null && maxC >= HEAT_C)
    ? [GUIDE_ID_BY_FACT.heatAlert]
    : [];
}
