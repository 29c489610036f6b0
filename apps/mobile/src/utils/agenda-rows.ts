import { getLaterDate, getTaskRank, padNumbers, type Task } from '@plotling/contract';
import { groupIntoRounds, groupTasks, type RoundEntry, type TaskEntry } from './task-rounds';
import { getTaskZone } from './task-state';

export type AgendaRow =
  | { type: 'day'; key: string; date: string; tasks: Task[] }
  | { type: 'zone'; key: string; date: string; zone: string; tasks: Task[] }
  | RoundEntry
  | TaskEntry;

/** Overdue tasks are listed under today. A task that was done today stays where it was ticked. */
function getListedDate(task: Task, today: string): string {
  if (task.completedOn && task.completedOn < today) return task.completedOn;
  return task.state === 'skipped' ? task.dueOn : getLaterDate(task.dueOn, today);
}

/** The order is independent of state, so that a row does not move when it is completed. */
export function sortTasks(tasks: Task[]): Task[] {
  return tasks
    .map((task) => {
      const name = task.title ?? task.plant?.commonName;
      const sortKey = [padNumbers(getTaskZone(task)), getTaskRank(task), name, task.id].join('\n');
      // NFD sorts an accented letter with its base letter.
      return { task, sortKey: sortKey.toLowerCase().normalize('NFD') };
    })
    .sort((first, second) => (first.sortKey < second.sortKey ? -1 : 1))
    .map(({ task }) => task);
}

export function groupTasksByDate(tasks: Task[], today: string): Map<string, Task[]> {
  return groupTasks(tasks, (task) => getListedDate(task, today));
}

/** The day's heading, the rows that need no zone heading, then each other zone's heading and rows. */
export function buildDayRows(date: string, tasks: Task[]): AgendaRow[] {
  const firstRows: AgendaRow[] = [{ type: 'day', key: date, date, tasks }];
  const zoneRows: AgendaRow[] = [];
  for (const [zone, zoneTasks] of groupTasks(sortTasks(tasks), (task) => getTaskZone(task))) {
    const rows = groupIntoRounds(zoneTasks, date);
    // A single row names its zone itself.
    if (!zone || rows.length === 1) firstRows.push(...rows);
    else
      zoneRows.push(
        { type: 'zone', key: `${date}/${zone}`, date, zone, tasks: zoneTasks },
        ...rows,
      );
  }
  return [...firstRows, ...zoneRows];
}

/** The rows of every day from `today` on that has tasks. */
export function buildAgendaRows(tasks: Task[], today: string): AgendaRow[] {
  return [...groupTasksByDate(tasks, today)]
    .filter(([date]) => date >= today)
    .sort(([first], [second]) => (first < second ? -1 : 1))
    .flatMap(([date, dayTasks]) => buildDayRows(date, dayTasks));
}
