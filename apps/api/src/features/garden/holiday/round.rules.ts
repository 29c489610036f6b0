import { getLaterDate, type Exposure } from '@plotling/contract';
import type { GardenDay } from '../agenda/garden-day';
import { findSkip, projectWateringDates } from '../agenda/planner/watering.rules';
import type { TaskEntity } from '../agenda/task.entity';

export interface RoundPlant {
  id: string;
  name: string;
  zone: string | null;
  exposure: Exposure;
  wateringEveryDays: number;
  hasToxicLookalike: boolean;
  photoId: string | null;
}

export interface RoundItem {
  /** Null for a projected watering. */
  taskId: string | null;
  action: 'water' | 'harvest' | 'protect';
  /** One plant, or all that a frost task names. */
  plants: RoundPlant[];
  state: 'open' | 'done' | 'skipped';
  adjustment: 'rain' | 'frozen' | 'heat' | 'missedRain' | null;
}

type RoundDay = Pick<GardenDay, 'today' | 'forecast'>;

const SKIP_ADJUSTMENTS = { 'rain expected': 'rain', 'ground frozen': 'frozen' } as const;

/** What a visitor sees on `date`. `tasks` are the garden's open tasks and those done today. */
export function planRound(
  tasks: TaskEntity[],
  plants: RoundPlant[],
  day: RoundDay,
  date: string,
): RoundItem[] {
  const plantsById = new Map<string | null, RoundPlant>(plants.map((plant) => [plant.id, plant]));

  return tasks.flatMap((task): RoundItem[] => {
    const taskPlants = (task.frostPlantIds ?? [task.plantId]).flatMap(
      (id) => plantsById.get(id) ?? [],
    );
    const [plant] = taskPlants;
    const action = plant && getSharedAction(task, plant);
    if (!action) return [];

    const taskDate = task.closedOn ?? getLaterDate(task.dueOn, day.today);
    if (taskDate === date) {
      const state = task.state === 'done' || task.state === 'skipped' ? task.state : 'open';
      return [
        { taskId: task.id, action, plants: taskPlants, state, adjustment: getAdjustment(task) },
      ];
    }
    return action === 'water' && task.closedOn === null
      ? projectWatering(task, plant, day, date)
      : [];
  });
}

/** Custom tasks, diagnoses, pruning and harvests that have a poisonous lookalike are not shared. */
function getSharedAction(task: TaskEntity, plant: RoundPlant): RoundItem['action'] | null {
  if (task.type === 'water') return 'water';
  if (task.type === 'harvest' && !plant.hasToxicLookalike) return 'harvest';
  return task.origin === 'frost' ? 'protect' : null;
}

function getAdjustment(task: TaskEntity): RoundItem['adjustment'] {
  if (task.state === 'done') return null;
  if (task.skipReason) return SKIP_ADJUSTMENTS[task.skipReason];
  if (task.weatherTag === 'moved for heat') return 'heat';
  return task.missedRain ? 'missedRain' : null;
}

function projectWatering(
  { dueOn }: TaskEntity,
  plant: RoundPlant,
  day: RoundDay,
  date: string,
): RoundItem[] {
  const weather = day.forecast.find((forecastDay) => forecastDay.date === date);
  const skipReason = weather && findSkip(plant, weather)?.skipReason;
  const schedule = { dueOn, wateringEveryDays: plant.wateringEveryDays };
  return projectWateringDates(schedule, day.today, { from: date, to: date }).map(() => ({
    taskId: null,
    action: 'water',
    plants: [plant],
    state: skipReason ? 'skipped' : 'open',
    adjustment: skipReason ? SKIP_ADJUSTMENTS[skipReason] : null,
  }));
}
