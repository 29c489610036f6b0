import { OPTIONAL_KINDS, type OptionalKind } from './care-settings';
import type { Task } from './task';

/**
 * In the order of a day's list. A `deadline` cannot be snoozed. A `day` task is late after its
 * date. A `window` lasts for weeks, so it is announced once and left out of "all done". A
 * `flexible` task is also announced once, but is done in one go with others.
 */
const TASK_TIMINGS = ['deadline', 'day', 'flexible', 'window'] as const;
type TaskTiming = (typeof TASK_TIMINGS)[number];

/** `type` says what to do and `origin` why. Only the pair identifies a kind. */
export type TaskIdentity = Pick<Task, 'type' | 'origin'>;

/** The server's `TASK_RULES` and the app's `TASK_APPEARANCES` need an entry for each kind. */
export const TASK_KINDS = {
  water: { type: 'water', origin: 'interval', timing: 'day' },
  prune: { type: 'prune', origin: 'season', timing: 'window' },
  harvest: { type: 'harvest', origin: 'season', timing: 'window' },
  feed: { type: 'feed', origin: 'season', timing: 'flexible' },
  repot: { type: 'repot', origin: 'season', timing: 'window' },
  mulch: { type: 'mulch', origin: 'season', timing: 'flexible' },
  divide: { type: 'divide', origin: 'season', timing: 'window' },
  mow: { type: 'mow', origin: 'season', timing: 'flexible' },
  repairLawn: { type: 'repairLawn', origin: 'season', timing: 'window' },
  wrap: { type: 'wrap', origin: 'season', timing: 'window' },
  lift: { type: 'lift', origin: 'season', timing: 'window' },
  plantOut: { type: 'plantOut', origin: 'season', timing: 'window' },
  bringIn: { type: 'bringIn', origin: 'season', timing: 'day' },
  putOut: { type: 'putOut', origin: 'season', timing: 'window' },
  clear: { type: 'clear', origin: 'season', timing: 'window' },
  remove: { type: 'remove', origin: 'season', timing: 'window' },
  kindQuestion: { type: 'check', origin: 'season', timing: 'window' },
  blossom: { type: 'check', origin: 'blossom', timing: 'deadline' },
  frost: { type: 'check', origin: 'frost', timing: 'deadline' },
  inspection: { type: 'check', origin: 'inspection', timing: 'day' },
  treat: { type: 'treat', origin: 'diagnosis', timing: 'day' },
  recheck: { type: 'check', origin: 'diagnosis', timing: 'day' },
  custom: { type: 'custom', origin: 'user', timing: 'day' },
} as const satisfies Record<string, TaskIdentity & { timing: TaskTiming }>;

export type TaskKind = keyof typeof TASK_KINDS;

const KIND_NAMES = Object.keys(TASK_KINDS) as TaskKind[];

/** An installed app treats a kind from a newer server as `custom`. */
export function getTaskKind({ type, origin }: TaskIdentity): TaskKind {
  const isMatch = (kind: TaskKind) =>
    TASK_KINDS[kind].type === type && TASK_KINDS[kind].origin === origin;
  return KIND_NAMES.find(isMatch) ?? 'custom';
}

export function getTaskIdentity(kind: TaskKind): TaskIdentity {
  const { type, origin } = TASK_KINDS[kind];
  return { type, origin };
}

export function getTaskTiming(task: TaskIdentity): TaskTiming {
  return TASK_KINDS[getTaskKind(task)].timing;
}

/** Whether the task can be done on any day until `windowEndsOn`. */
export function hasTaskWindow(task: TaskIdentity): boolean {
  const timing = getTaskTiming(task);
  return timing === 'window' || timing === 'flexible';
}

/** The switch that turns a kind off. Undefined for a kind that has none. */
export function getOptionalKind(kind: TaskKind): OptionalKind | undefined {
  if (kind === 'kindQuestion') return 'prune';
  return OPTIONAL_KINDS.find((optionalKind) => optionalKind === kind);
}

/** A lower rank is listed first. */
export function getTaskRank(task: TaskIdentity): number {
  return TASK_TIMINGS.indexOf(getTaskTiming(task));
}
