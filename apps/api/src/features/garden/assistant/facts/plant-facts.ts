import { getLaterDate, listWindowMonths, type CareSheet, type Species } from '@plotling/contract';
import { getTranslator } from '../../../../lib/translate';
import { getProblem, localizeProblem } from '../../../knowledge/problems/problem-catalog';
import { listQuestionKinds, localizeCareSheet } from '../../../knowledge/species/species-catalog';
import { WINDOW_TOPICS, type Fact, type GardenSnapshot, type Subject } from './fact';
import { createFactFormatters } from './formatters';

const MAX_DIAGNOSES = 3;

export function listPlantFacts(subject: Subject, garden: GardenSnapshot): Fact[] {
  const species = subject.careSheet && localizeCareSheet(subject.careSheet, garden);
  const facts = [
    ...(species ? listCareFacts(species, garden) : []),
    ...listScheduleFacts(subject, species, garden),
    ...listToxicityFacts(subject, garden),
    ...listDiagnosisFacts(subject, garden),
    ...listTaskFacts(subject, garden),
  ];
  return facts.map((fact) => ({ ...fact, id: `${subject.key}.${fact.id}`, subject }));
}

/** A general sheet has no prune windows, so its kinds' are given. The value is the commonest kind's. */
function createKindPruningFact(kinds: CareSheet[], garden: GardenSnapshot): Fact {
  const { translate, formatList, formatWindow } = createFactFormatters(garden);
  const localKinds = kinds.map((kind) => localizeCareSheet(kind, garden));
  const labels = localKinds.map(
    ({ pruneWindows, commonName }) =>
      `${formatList(pruneWindows.map(formatWindow))} (${commonName})`,
  );
  return {
    id: 'pruneMonths',
    topic: 'prune',
    value: listWindowMonths(localKinds[0]?.pruneWindows ?? []).join(),
    sentence: translate('windows.prune', { months: formatList(labels) }),
  };
}

function listCareFacts(species: Species, garden: GardenSnapshot): Fact[] {
  const { translate, formatList, formatWindow, formatTemperature } = createFactFormatters(garden);
  const translateCare = getTranslator(garden.language, 'care');
  const intervalDays = species.wateringDays[species.season];
  const soils = formatList(species.soils.map((soil) => translate(`soils.${soil}`)));

  const prunedKinds = listQuestionKinds(species.speciesName).filter((kind) => kind.pruningGroup);

  const windowFacts = WINDOW_TOPICS.map((topic): Fact => {
    if (topic === 'prune' && prunedKinds.length > 0)
      return createKindPruningFact(prunedKinds, garden);
    const id = `${topic}Months`;
    const windows = species[`${topic}Windows`];
    if (windows.length === 0)
      return { id, topic, value: 'none', sentence: translate(`noWindows.${topic}`) };
    const sentence = translate(`windows.${topic}`, {
      months: formatList(windows.map(formatWindow)),
    });
    return { id, topic, value: listWindowMonths(windows).join(), sentence };
  });

  return [
    {
      id: 'waterEveryDays',
      topic: 'water',
      value: String(intervalDays),
      sentence: translateCare('watering', { count: intervalDays }),
    },
    ...windowFacts,
    {
      id: 'light',
      topic: 'light',
      value: species.light,
      sentence: translateCare(`light.${species.light}`),
    },
    {
      id: 'soils',
      topic: 'soil',
      value: species.soils.join(),
      sentence: translate('suitableSoils', { soils }),
    },
    {
      id: 'minTempC',
      topic: 'hardiness',
      value: String(species.minTempC),
      sentence: translate('hardiness', { temperature: formatTemperature(species.minTempC) }),
    },
  ];
}

/** The gardener's own interval, where the plants share one that differs from the care sheet's. */
function listScheduleFacts(
  { plants }: Subject,
  species: Species | undefined,
  garden: GardenSnapshot,
): Fact[] {
  const [count, ...otherIntervals] = new Set(plants.map((plant) => plant.wateringEveryDays));
  if (!count || otherIntervals.length > 0 || count === species?.wateringDays[species.season])
    return [];
  const sentence = createFactFormatters(garden).translate('schedule', { count });
  return [{ id: 'agendaWatersEveryDays', topic: 'water', value: String(count), sentence }];
}

function listToxicityFacts({ careSheet }: Subject, garden: GardenSnapshot): Fact[] {
  const { translate } = createFactFormatters(garden);
  return (['cats', 'dogs', 'people'] as const).map((group) => {
    const value = careSheet?.toxicity[group] ?? 'unknown';
    return {
      id: `toxicity.${group}`,
      topic: 'toxicity',
      value,
      sentence: translate(`toxicity.${group}.${value}`),
    };
  });
}

function listDiagnosisFacts(subject: Subject, garden: GardenSnapshot): Fact[] {
  const { translate } = createFactFormatters(garden);
  const problemCodes = new Set(
    filterBySubject(garden.openDiagnoses, subject).map((row) => row.problemCode),
  );
  return [...problemCodes].slice(0, MAX_DIAGNOSES).map((value, index) => {
    const { problem, treatment } = localizeProblem(getProblem(value), garden.language);
    const sentence = translate('diagnosis', { problem, step: treatment[0] ?? '' });
    return { id: `diagnosis${index + 1}`, topic: 'diagnosis', value, sentence };
  });
}

/** The next task of each type. An overdue one is due today. */
function listTaskFacts(subject: Subject, garden: GardenSnapshot): Fact[] {
  const { translate, formatList, formatDay } = createFactFormatters(garden);
  const nextTasks = filterBySubject(garden.openTasks, subject)
    .filter((task, index, tasks) => tasks.findIndex(({ type }) => type === task.type) === index)
    .map(({ type, dueOn }) => ({ type, dueOn: getLaterDate(dueOn, garden.today) }));
  if (nextTasks.length === 0) return [];

  const value = nextTasks.map(({ type, dueOn }) => `${type} ${dueOn}`).join();
  const labels = nextTasks.map(
    ({ type, dueOn }) => `${translate(`taskTypes.${type}`)} (${formatDay(dueOn)})`,
  );
  return [
    {
      id: 'nextTasks',
      topic: 'tasks',
      value,
      sentence: translate('nextTasks', { tasks: formatList(labels) }),
    },
  ];
}

function filterBySubject<Row extends { plantId: string | null }>(
  rows: Row[],
  { plants }: Subject,
): Row[] {
  const plantIds = new Set<string | null>(plants.map((plant) => plant.id));
  return rows.filter((row) => plantIds.has(row.plantId));
}
