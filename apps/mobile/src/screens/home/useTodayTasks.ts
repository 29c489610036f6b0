import { getTaskRank, HOME_TASK_LIMIT, type Home, type Task } from '@plotling/contract';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useTasks } from '../../hooks/queries/agenda';
import { useCompletionQueue } from '../../offline/useCompletionQueue';
import { applyQueueToTasks } from '../../offline/queued-tasks';
import { sortTasks } from '../../utils/agenda-rows';
import { groupIntoRounds } from '../../utils/task-rounds';
import { isTaskDue } from '../../utils/task-state';

/**
 * The first due tasks and rounds. They come from the full list, which stays correct offline and past
 * midnight; `home.tasks` serves until it has loaded. A row that is ticked here stays until Home
 * loses focus, so that it can be undone.
 */
export function useTodayTasks(home: Home, today: string) {
  const queue = useCompletionQueue();
  const { data: allTasks } = useTasks();
  const [retainedIds, setRetainedIds] = useState(new Set<string>());
  const retainTasks = useCallback(
    (taskIds: string[]) => setRetainedIds((ids) => new Set([...ids, ...taskIds])),
    [],
  );
  useFocusEffect(useCallback(() => () => setRetainedIds(new Set()), []));

  const knownTasks = allTasks ?? applyQueueToTasks(home.tasks, queue);
  const unloadedCount = allTasks ? 0 : home.dueTaskCount - home.tasks.length;
  const listedTasks = sortTasks(
    knownTasks.filter(
      (task) => isTaskDue(task, today) || (task.completedOn === today && retainedIds.has(task.id)),
    ),
  ).sort((first, second) => getTaskRank(first) - getTaskRank(second));
  const entries = groupIntoRounds(listedTasks, today);
  const doneEntries = entries.filter((entry) =>
    entry.type === 'round' ? entry.tasks.every(isDone) : isDone(entry.task),
  );
  const maxEntryCount = HOME_TASK_LIMIT + doneEntries.length;

  return {
    entries: entries.slice(0, maxEntryCount),
    dueTaskCount: listedTasks.filter((task) => !isDone(task)).length + unloadedCount,
    retainTasks,
  };
}

function isDone(task: Task): boolean {
  return task.state === 'done';
}
