import { getTaskKind, type MonthJob, type TaskIdentity, type TaskKind } from '@plotling/contract';
import type { GuideId } from '@plotling/data';
import { createMultimap } from '../../../lib/multimap';
import {
  convertHemisphereMonth,
  getWindowRegion,
  hasSeasons,
  type GardenClimate,
} from '../../knowledge/climate/climate.rules';
import { findTaskGuideId } from '../agenda/task-guide.rules';
import { GENERAL_JOBS, type GeneralJob, type JobPlant } from './general-jobs';

type Job = Omit<MonthJob, 'title' | 'guideId'> & { guideId: GuideId };

export interface MonthInput {
  month: number;
  climate: GardenClimate;
  plants: JobPlant[];
  /** The tasks whose window overlaps the month, done ones included. */
  tasks: (TaskIdentity & JobPlant)[];
}

const JOB_COUNT = { min: 5, max: 10, maxFromTasks: 8 };
const MAX_PLANT_NAMES = 3;

/** What costs a plant or a crop if it is missed comes first. */
const KINDS_BY_PRIORITY: TaskKind[] = [
  'bringIn',
  'lift',
  'wrap',
  'putOut',
  'plantOut',
  'prune',
  'harvest',
  'feed',
  'repot',
  'mow',
  'mulch',
  'divide',
  'repairLawn',
  'clear',
];

/** Five to ten jobs, one for each guide: the garden's own tasks, then the season's general jobs. */
export function selectMonthJobs(input: MonthInput): Job[] {
  const seasonalJobs = GENERAL_JOBS.filter((job) => isInMonth(job, input));
  const timelyJobs = removeDuplicates([
    ...listTaskJobs(input).slice(0, JOB_COUNT.maxFromTasks),
    ...listGeneralJobs(seasonalJobs, input),
  ]);
  if (timelyJobs.length >= JOB_COUNT.min) return timelyJobs.slice(0, JOB_COUNT.max);

  const yearRoundJobs = GENERAL_JOBS.filter((job) => !job.months);
  const jobs = removeDuplicates([...timelyJobs, ...listGeneralJobs(yearRoundJobs, input)]);
  return jobs.slice(0, JOB_COUNT.min);
}

/** Each kind's largest job comes before any kind's second, so that no kind fills the list. */
function listTaskJobs({ tasks }: MonthInput): Job[] {
  const tasksByKind = createMultimap(tasks, (task) => [getTaskKind(task)]);
  const rankedJobs = KINDS_BY_PRIORITY.flatMap((kind) => {
    const tasksByGuide = createMultimap(tasksByKind.get(kind) ?? [], (task) => {
      const guideId = findTaskGuideId(task, task.careSheet);
      return guideId ? [guideId] : [];
    });
    return [...tasksByGuide]
      .map(([guideId, group]) => ({ guideId, type: group[0]?.type ?? null, ...namePlants(group) }))
      .sort((first, second) => second.plantCount - first.plantCount)
      .map((job, rank) => ({ job, rank }));
  });
  return rankedJobs.sort((first, second) => first.rank - second.rank).map(({ job }) => job);
}

function listGeneralJobs(jobs: GeneralJob[], { plants }: MonthInput): Job[] {
  return jobs.flatMap(({ guideId, appliesTo, namesPlants }) => {
    const matches = plants.filter(appliesTo);
    if (matches.length === 0) return [];
    return { guideId, type: null, ...namePlants(namesPlants ? matches : []) };
  });
}

function isInMonth(job: GeneralJob, { month, climate }: MonthInput): boolean {
  const region = getWindowRegion(climate);
  if (!job.months || region === 'tropical' || !hasSeasons(climate)) return false;
  return ((region && job[region]) ?? job.months).includes(convertHemisphereMonth(month, climate));
}

function namePlants(plants: JobPlant[]) {
  const names = [...new Set(plants.map((plant) => plant.name))].sort();
  return { plantNames: names.slice(0, MAX_PLANT_NAMES), plantCount: names.length };
}

function removeDuplicates(jobs: Job[]): Job[] {
  return jobs.filter(
    (job, index) => jobs.findIndex(({ guideId }) => guideId === job.guideId) === index,
  );
}
