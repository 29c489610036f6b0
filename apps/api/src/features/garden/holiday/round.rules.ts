import { addDays, getLaterDate, getTaskKind, type Exposure } from '@plotling/contract';
import type { GardenDay } from '../agenda/garden-day';
import { projectWateringDates } from '../agenda/planner/watering/projection.rules';
import { findSkip } from '../agenda/planner/watering/weather.rules';
import type { TaskEntity } from '../agenda/task.entity';
import { TASK_RULES, type HolidayAction } from '../agenda/planner/task-rules';

export interface RoundPlant {
  id: string;
  name: string;
  zone: string | null;
  exposure: Exposure;
  hasToxicLookalike: boolean;
  photoId: string | null;
}

export interface RoundItem {
  /** Null for a projected watering. */
  taskId: string | null;
  action: HolidayAction;
  /** One plant, or all that a frost task names. */
  plants: RoundPlant[];
  state: 'open' | 'done' | 'skipped';
  adjustment: 'rain' | 'frozen' | 'heat' | 'missedRain' | 'wetSoil' | null;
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
  const getWorkKey = (task: TaskEntity) => `${getTaskKind(task)}:${task.plantId}`;
  const doneKeys = new Set(tasks.filter((task) => task.state === 'done').map(getWorkKey));

  return tasks.flatMap((task): RoundItem[] => {
    const taskPlants = (task.frostPlantIds ?? [task.plantId]).flatMap(
      (id) => plantsById.get(id) ?? [],
    );
    const [plant] = taskPlants;
    const action = plant && getSharedAction(task, plant);
    if (!action) return [];

    // A harvest stays open after a picking, and is asked for again the next day.
    const firstDate =
      doneKeys.has(getWorkKey(task)) && task.plantId ? addDays(day.today, 1) : day.today;
    const taskDate = task.closedOn ?? getLaterDate(task.dueOn, firstDate);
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

/** A visitor is not asked to pick a crop that has a poisonous lookalike. */
function getSharedAction(task: TaskEntity, plant: RoundPlant): HolidayAction | null {
  const action = TASK_RULES[getTaskKind(task)].holidayAction;
  return action === 'harvest' && plant.hasToxicLookalike ? null : action;
}

function getAdjustment(task: TaskEntity): RoundItem['adjustment'] {
  if (task.state === 'done') return null;
  if (task.skipReason) return SKIP_ADJUSTMENTS[task.skipReason];
  if (task.problemCode) return 'wetSoil';
  if (task.weatherTag === 'moved for heat') return 'heat';
  return task.missedRain ? 'missedRain' : null;
}

function projectWatering(
  task: TaskEntity,
  plant: RoundPlant,
  day: RoundDay,
  date: string,
): RoundItem[] {
  const weather = day.forecast.find((forecastDay) => forecastDay.date === date);
  const skipReason = weather && findSkip(plant, weather)?.skipReason;
  return projectWateringDates(task, day.today, { from: date, to: date }).map(() => ({
    taskId: null,
    action: 'water',
    plants: [plant],
    state: skipReason ? 'skipped' : 'open',
    adjustment: skipReason ? SKIP_ADJUSTMENTS[skipReason] : null,
  }));
}
