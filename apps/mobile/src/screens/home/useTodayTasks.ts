import { getTaskRank, HOME_TASK_LIMIT, type Home } from '@plotling/contract';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useTasks } from '../../hooks/queries/agenda';
import { useCompletionQueue } from '../../offline/useCompletionQueue';
import { applyQueueToTasks } from '../../offline/queued-tasks';
import { isTaskDue } from '../../utils/task-state';

/**
 * The first due tasks. They come from the full list, which stays correct offline and past
 * midnight; `home.tasks` serves until it has loaded. A row that is ticked here stays until Home
 * loses focus, so that it can be undone.
 */
export function useTodayTasks(home: Home, today: string) {
  const queue = useCompletionQueue();
  const { data: allTasks } = useTasks();
  const [retainedIds, setRetainedIds] = useState<string[]>([]);
  const retainTask = useCallback((taskId: string) => setRetainedIds((ids) => [...ids, taskId]), []);
  useFocusEffect(useCallback(() => () => setRetainedIds([]), []));

  const knownTasks = allTasks ?? applyQueueToTasks(home.tasks, queue);
  const unloadedCount = allTasks ? 0 : home.dueTaskCount - home.tasks.length;
  const listedTasks = knownTasks
    .filter(
      (task) =>
        isTaskDue(task, today) || (task.completedOn === today && retainedIds.includes(task.id)),
    )
    .sort((first, second) => getTaskRank(first) - getTaskRank(second));
  const doneCount = listedTasks.filter((task) => task.state === 'done').length;

  return {
    tasks: listedTasks.slice(0, HOME_TASK_LIMIT + doneCount),
    dueTaskCount: listedTasks.length - doneCount + unloadedCount,
    retainTask,
  };
}
