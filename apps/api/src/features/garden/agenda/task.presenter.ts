import type { Language, PlantSummary, Task, TaskType } from '@plotling/contract';
import type { AppContext } from '../../../context';
import { toPlantSummary } from '../../knowledge/species/plant-summary';
import { findCareSheet } from '../../knowledge/species/species-catalog';
import { getProblemName } from '../../knowledge/problems/problem-catalog';
import { findTaskGuideId } from './task-guide.rules';
import { findPlantSummaryRows, type TaskRow } from './task.queries';

const HANDLING_TYPES = new Set<TaskType>(['prune', 'divide', 'lift', 'remove']);

export async function presentTasks(
  context: AppContext,
  tasks: TaskRow[],
  language: Language,
): Promise<Task[]> {
  const frostPlantsById = await getFrostPlantsById(context, tasks, language);
  return tasks.map((task) => toTask(task, frostPlantsById, language));
}

async function getFrostPlantsById(
  { database }: AppContext,
  tasks: TaskRow[],
  language: Language,
): Promise<Map<string, PlantSummary>> {
  const plantIds = tasks.flatMap((task) => task.frostPlantIds ?? []);
  if (plantIds.length === 0) return new Map();

  const plants = await findPlantSummaryRows(database, plantIds);
  return new Map(plants.map((plant) => [plant.id, toPlantSummary(plant, language)]));
}

function toTask(
  task: TaskRow,
  frostPlantsById: Map<string, PlantSummary>,
  language: Language,
): Task {
  const sheet = task.plantId ? findCareSheet(task.speciesName) : undefined;
  // Spreading `task` and then adding fields is slow in V8, and a list has up to 2,000 tasks.
  return {
    id: task.id,
    gardenId: task.gardenId,
    plantId: task.plantId,
    type: task.type,
    origin: task.origin,
    title: task.title,
    zone: task.ownZone,
    repeat: task.repeat,
    guideId: findTaskGuideId(task, sheet),
    contactHazard: (HANDLING_TYPES.has(task.type) && sheet?.contactHazard) || null,
    problem: task.problemCode && getProblemName(task.problemCode, language),
    dueOn: task.dueOn,
    skipReason: task.skipReason,
    weatherTag: task.weatherTag,
    forecastValue: task.forecastValue,
    moistUntil: task.moistUntil,
    missedRain: task.missedRain,
    wateringReason: task.wateringReason,
    wateringCycle: task.wateringCycle,
    windowEndsOn: task.windowEndsOn,
    state: task.state === 'cancelled' ? 'skipped' : task.state,
    plant: task.plantId ? toPlantSummary({ ...task, id: task.plantId }, language) : null,
    pruneMethod: task.type === 'prune' && sheet ? sheet.pruneMethod : null,
    hasToxicLookalike: task.type === 'harvest' && sheet?.hasToxicLookalike === true,
    frostPlants: task.frostPlantIds?.flatMap((id) => frostPlantsById.get(id) ?? []) ?? [],
    // In Home's rows, which arrive as JSON, it is a string.
    remindAt: task.remindAt && new Date(task.remindAt).toISOString(),
    completedAt: task.completedAt?.toISOString() ?? null,
    completedOn: task.state === 'done' ? task.closedOn : null,
  };
}
