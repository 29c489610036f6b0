import { getLaterDate, type Task } from '@plotling/contract';

export type AgendaRow =
  { type: 'day'; key: string; date: string } | { type: 'task'; key: string; task: Task };

/** Overdue tasks are listed under today. */
function getListedDate(task: Task, today: string): string {
  if (task.completedOn) return task.completedOn;
  return task.state === 'skipped' ? task.dueOn : getLaterDate(task.dueOn, today);
}

/** Independent of the task's state, so that a row stays in place when it is completed. */
function getSortKey({ plant, title, id }: Task): string {
  return [plant?.zone, plant?.commonName ?? title, id].join('\n').toLowerCase();
}

/** A heading row for each day that has tasks, followed by that day's tasks. */
export function buildAgendaRows(tasks: Task[], today: string): AgendaRow[] {
  const entries = tasks.map((task) => {
    const date = getListedDate(task, today);
    return { task, date, sortKey: date + getSortKey(task) };
  });
  entries.sort((first, second) => (first.sortKey < second.sortKey ? -1 : 1));

  return entries.flatMap(({ task, date }, index): AgendaRow[] => {
    const taskRow: AgendaRow = { type: 'task', key: task.id, task };
    return entries[index - 1]?.date === date
      ? [taskRow]
      : [{ type: 'day', key: date, date }, taskRow];
  });
}
