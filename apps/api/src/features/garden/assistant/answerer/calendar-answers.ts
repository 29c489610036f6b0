import { addDays } from '@plotling/contract';
import { guideIdSchema, type GuideId } from '@plotling/data';
import { createMultimap } from '../../../../lib/multimap';
import { findNearestWinter } from '../../../knowledge/climate/frost-dates.rules';
import { findCareSheet } from '../../../knowledge/species/species-catalog';
import { hasAnyConcept } from '../../../knowledge/text/terms';
import { createFormatters } from '../formatters';
import type { GardenSnapshot, OwnedPlant } from '../garden-snapshot';
import { PLANT_GROUP_CONCEPTS } from '../question/concept-groups';
import type { Question } from '../question/parse-question';
import {
  getMonth,
  listCareTimes,
  listNamedMonths,
  listTimeMonths,
  TIMED_TOPICS,
  type TimedTopic,
} from './care-times';
import { recommendPlants } from './recommendation-answers';
import {
  countFreeWords,
  getGuideLead,
  hasNamedPlant,
  hasOnlyConcepts,
  type Answerer,
} from './reply';

const MONTH_JOB_TOPICS: TimedTopic[] = ['prune', 'harvest', 'feed', 'mulch', 'mow'];
const SEASON_GUIDE_IDS: Partial<Record<string, GuideId>> = {
  spring: 'spring-jobs',
  autumn: 'autumn-jobs',
};

/** What flowers, or is to be pruned, sown or harvested, in a month. */
export const answerCalendarQuestion: Answerer = (context) => {
  const { question, garden } = context;
  const topics = TIMED_TOPICS.filter((name) => name !== 'propagate' && question.concepts.has(name));
  // In several languages one word is both "plants" and "to plant".
  const topic = topics.find((name) => name !== 'planting') ?? topics[0];
  const isAboutPeriod =
    hasAnyConcept(question, ['month', 'week']) &&
    !hasAnyConcept(question, ['when', 'howOften', 'every']) &&
    !question.isInherited;
  if (
    !topic ||
    !(question.concepts.has('which') || isAboutPeriod) ||
    hasNamedPlant(question) ||
    countFreeWords(question) > 0
  )
    return undefined;
  const namedMonths = listNamedMonths(question, garden);
  const hasTime = namedMonths.length > 0 || hasAnyConcept(question, ['present', 'month', 'week']);
  const isCurrent =
    (topic === 'harvest' || topic === 'bloom') &&
    !question.isInherited &&
    !hasAnyConcept(question, ['when', 'why', 'not']);
  const isPlain = hasOnlyConcepts(question, [
    ...topics,
    ...PLANT_GROUP_CONCEPTS,
    'plants',
    'date',
    'month',
    'week',
    'tasks',
    'recommend',
    'indoor',
    'outdoor',
    'fruit',
  ]);
  if (!isPlain || !(hasTime || isCurrent || question.concepts.has('tasks'))) return undefined;

  const months = namedMonths.length > 0 ? namedMonths : [getMonth(garden.today)];
  const isNewPlant = topic === 'sow' || topic === 'planting';
  const ownLines = isNewPlant ? [] : listPlantsByTopic([topic], months, garden);
  if (ownLines.length > 0)
    return { facts: [[formatMonths(months, garden), ...ownLines].join('\n')] };
  const { translate } = createFormatters(garden);
  const suggestions =
    isNewPlant || topic === 'bloom' ? recommendPlants(context, { topic, months }).facts : [];
  if (isNewPlant) {
    if (suggestions.length > 0) return { facts: suggestions };
    // Without frost dates there are no sowing dates, which does not mean that nothing can be sown.
    return {
      facts: findNearestWinter(garden.climate, garden.today)?.frost
        ? [translate('isNotTimeNow')]
        : [],
    };
  }
  return { facts: [translate('noMatchingPlants'), ...suggestions] };
};

/** What to do today, this week or this month, from the agenda; in another month, from the care sheets. */
export const answerTaskQuestion: Answerer = ({ question, garden, records }) => {
  const { concepts } = question;
  const isAboutWatering =
    concepts.has('water') &&
    !question.isInherited &&
    (concepts.has('present') || (concepts.has('which') && concepts.has('tasks')));
  const isPlain = hasOnlyConcepts(question, [
    'tasks',
    'water',
    'plants',
    'date',
    'month',
    'week',
    'outdoor',
  ]);
  const isAboutTasks = concepts.has('water') ? isAboutWatering : concepts.has('tasks');
  if (
    !isAboutTasks ||
    !isPlain ||
    concepts.has('howOften') ||
    hasNamedPlant(question) ||
    countFreeWords(question) > 0
  )
    return undefined;
  const { translate, formatDay, formatLabeled, formatNames, formatPlantName } =
    createFormatters(garden);

  const months = listNamedMonths(question, garden);
  if (months.some((month) => month !== getMonth(garden.today))) {
    const guideIds = question.seasons.flatMap((season) => SEASON_GUIDE_IDS[season] ?? []);
    const lines = listPlantsByTopic(MONTH_JOB_TOPICS, months, garden);
    const jobs = [
      formatMonths(months, garden),
      ...(lines.length > 0 ? lines : [translate('noMatchingPlants')]),
    ];
    return {
      facts: [...guideIds.map((id) => getGuideLead(id, garden)), jobs.join('\n')],
      guideIds,
    };
  }

  if (records.monthJobs?.length && !isAboutWatering) {
    const lines = records.monthJobs.map(({ title, plantNames, plantCount }) => {
      const otherCount =
        plantCount > plantNames.length ? ` (+${plantCount - plantNames.length})` : '';
      return plantCount > 0 ? formatLabeled(title, plantNames.join(', ') + otherCount) : title;
    });
    return {
      facts: [[formatMonths([getMonth(garden.today)], garden), ...lines].join('\n')],
      guideIds: records.monthJobs.map(({ guideId }) => guideIdSchema.parse(guideId)),
    };
  }

  const lastDueOn = getLastDueDate(question, garden);
  const tasks = records.openTasks.filter(
    ({ dueOn, type }) => dueOn <= lastDueOn && (!isAboutWatering || type === 'water'),
  );
  const value = formatDay(lastDueOn);
  if (tasks.length === 0) {
    const text = translate('nothingDueBy', { value });
    if (isAboutWatering) return { facts: [formatLabeled(translate('taskTypes.water'), text)] };
    return { facts: [lastDueOn === garden.today ? translate('noDueTasks') : text] };
  }
  const plantsById = new Map<string | null, OwnedPlant>(
    garden.plants.map((plant) => [plant.id, plant]),
  );
  const lines = [...createMultimap(tasks, ({ type }) => [type])].map(([type, typeTasks]) => {
    const names = typeTasks.flatMap(({ plantId, title }) => {
      const plant = plantsById.get(plantId);
      return title ?? (plant ? formatPlantName(plant) : []);
    });
    return formatLabeled(
      translate(`taskTypes.${type}`),
      formatNames(names) || String(typeTasks.length),
    );
  });
  return { facts: [[translate('dueBy', { value }), ...lines].join('\n')] };
};

export function isAboutThisMonth(
  { concepts, months }: Question,
  { today }: GardenSnapshot,
): boolean {
  return concepts.has('tasks') && (concepts.has('month') || months.includes(getMonth(today)));
}

/** The end of the period that a question on the agenda asks about. */
export function getLastDueDate({ concepts, months }: Question, { today }: GardenSnapshot): string {
  if (concepts.has('week')) return addDays(today, 6);
  if (!concepts.has('month') && months.length === 0)
    return concepts.has('tomorrow') ? addDays(today, 1) : today;
  const dateInNextMonth = addDays(`${today.slice(0, 7)}-01`, 31);
  return addDays(`${dateInNextMonth.slice(0, 7)}-01`, -1);
}

function listPlantsByTopic(
  topics: TimedTopic[],
  months: number[],
  garden: GardenSnapshot,
): string[] {
  const { translate, formatLabeled, formatNames, formatPlantName } = createFormatters(garden);
  return topics.flatMap((topic) => {
    const plants = garden.plants.filter((plant) => {
      const subject = {
        speciesName: plant.speciesName,
        careSheet: findCareSheet(plant.speciesName),
        plants: [plant],
      };
      // Like the agenda, this orders no cut until the plant's kind is known.
      const times = listCareTimes(topic, subject, garden).filter(
        ({ kind, action }) => !kind && action === topic,
      );
      return listTimeMonths(times).some((month) => months.includes(month));
    });
    const label = translate(topic === 'bloom' ? 'inBloom' : `taskTypes.${topic}`);
    return plants.length > 0 ? formatLabeled(label, formatNames(plants.map(formatPlantName))) : [];
  });
}

function formatMonths(months: number[], garden: GardenSnapshot): string {
  const { formatLabeled, formatList, formatMonth } = createFormatters(garden);
  return formatLabeled(formatList(months.map(formatMonth)), '').trim();
}
