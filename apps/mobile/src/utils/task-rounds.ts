import { getLaterDate, getTaskKind, getTaskTiming, type Task } from '@plotling/contract';
import { isTaskOpen } from './task-state';

/** One kind of work for several plants of a zone on one day. */
export interface RoundEntry {
  type: 'round';
  key: string;
  tasks: [Task, ...Task[]];
}

export interface TaskEntry {
  type: 'task';
  key: string;
  task: Task;
  isInRound?: boolean;
}

const MIN_ZONE_ROUND_SIZE = 2;
/** A few plants without a zone are clearer one by one. */
const MIN_ROUND_SIZE_WITHOUT_ZONE = 4;

export function groupTasks(tasks: Task[], getKey: (task: Task) => string) {
  const groups = new Map<string, [Task, ...Task[]]>();
  for (const task of tasks) {
    const key = getKey(task);
    const group = groups.get(key);
    if (group) group.push(task);
    else groups.set(key, [task]);
  }
  return groups;
}

/** Keeps the order of `tasks`, which are those of `date`. A round takes its first task's place. */
export function groupIntoRounds(tasks: Task[], date: string): (RoundEntry | TaskEntry)[] {
  const groups = groupTasks(tasks, (task) => getRoundKey(task, date) ?? task.id);
  return [...groups].flatMap<RoundEntry | TaskEntry>(([key, group]) => {
    const minSize = group[0].plant?.zone ? MIN_ZONE_ROUND_SIZE : MIN_ROUND_SIZE_WITHOUT_ZONE;
    return group.length >= minSize
      ? { type: 'round', key, tasks: group }
      : group.map((task) => ({ type: 'task', key: task.id, task }));
  });
}

/** A task without a plant that has only the reasons that the round's remaining tasks share. */
export function createRoundSummary({ tasks }: RoundEntry): Task {
  const openTasks = tasks.filter(isTaskOpen);
  const comparedTasks = openTasks.length > 0 ? openTasks : tasks;
  const [first = tasks[0]] = openTasks;
  function findShared<Name extends keyof Task>(name: Name) {
    return comparedTasks.every((task) => task[name] === first[name]) ? first[name] : null;
  }

  return {
    ...first,
    plant: null,
    missedRain: null,
    state: findShared('state') ?? 'pending',
    dueOn: comparedTasks.reduce((date, task) => getLaterDate(date, task.dueOn), first.dueOn),
    problem: findShared('problem'),
    weatherTag: findShared('weatherTag'),
    forecastValue: findShared('forecastValue'),
    moistUntil: findShared('moistUntil'),
    wateringReason: findShared('wateringReason'),
  };
}

/** Null for work that is ticked plant by plant, such as pruning. */
function getRoundKey(task: Task, date: string): string | null {
  const isRoundWork =
    task.type === 'water' || (task.origin === 'season' && getTaskTiming(task) !== 'window');
  return isRoundWork && task.plant
    ? [date, getTaskKind(task), task.skipReason, task.plant.zone].join('/')
    : null;
}
