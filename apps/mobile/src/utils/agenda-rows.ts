import { getLaterDate, getTaskRank, padNumbers, type Task } from '@plotling/contract';

export type AgendaRow =
  | { type: 'day'; key: string; date: string; tasks: Task[] }
  | { type: 'zone'; key: string; date: string; zone: string; tasks: Task[] }
  | { type: 'task'; key: string; task: Task };

/** Overdue tasks are listed under today. A task that was done today stays where it was ticked. */
function getListedDate(task: Task, today: string): string {
  if (task.completedOn && task.completedOn < today) return task.completedOn;
  return task.state === 'skipped' ? task.dueOn : getLaterDate(task.dueOn, today);
}

/** The order is independent of state, so that a row does not move when it is completed. */
function sortTasks(tasks: Task[]): Task[] {
  return tasks
    .map((task) => {
      const name = task.title ?? task.plant?.commonName;
      const sortKey = [padNumbers(task.plant?.zone ?? ''), getTaskRank(task), name, task.id].join(
        '\n',
      );
      // NFD sorts an accented letter with its base letter.
      return { task, sortKey: sortKey.toLowerCase().normalize('NFD') };
    })
    .sort((first, second) => (first.sortKey < second.sortKey ? -1 : 1))
    .map(({ task }) => task);
}

function groupTasks(tasks: Task[], getKey: (task: Task) => string): Map<string, Task[]> {
  const groups = new Map<string, Task[]>();
  for (const task of tasks) {
    const key = getKey(task);
    const group = groups.get(key) ?? [];
    group.push(task);
    groups.set(key, group);
  }
  return groups;
}

export function groupTasksByDate(tasks: Task[], today: string): Map<string, Task[]> {
  return groupTasks(tasks, (task) => getListedDate(task, today));
}

/** The day's heading, its tasks without a zone, then each zone's heading and tasks. */
export function buildDayRows(date: string, tasks: Task[]): AgendaRow[] {
  const rows: AgendaRow[] = [{ type: 'day', key: date, date, tasks }];
  for (const [zone, zoneTasks] of groupTasks(sortTasks(tasks), (task) => task.plant?.zone ?? '')) {
    if (zone) rows.push({ type: 'zone', key: `${date}/${zone}`, date, zone, tasks: zoneTasks });
    for (const task of zoneTasks) rows.push({ type: 'task', key: task.id, task });
  }
  return rows;
}

/** The rows of every day from `today` on that has tasks. */
export function buildAgendaRows(tasks: Task[], today: string): AgendaRow[] {
  return [...groupTasksByDate(tasks, today)]
    .filter(([date]) => date >= today)
    .sort(([first], [second]) => (first < second ? -1 : 1))
    .flatMap(([date, dayTasks]) => buildDayRows(date, dayTasks));
}
