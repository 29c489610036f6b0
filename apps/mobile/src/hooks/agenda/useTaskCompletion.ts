import type { Task } from '@plotling/contract';
import { useUser } from '../queries/user';
import { enqueueItem } from '../../offline/completion-queue-store';
import { canUndoTask } from '../../utils/task-state';

/** The only way that a screen completes or reopens tasks. Both go through the queue. */
export function useTaskCompletion(tasks: Task[], today: string) {
  const userId = useUser().data?.id;
  const isDone = tasks.every((task) => task.state === 'done');
  const targets = tasks.filter((task) =>
    isDone ? canUndoTask(task, today) : task.state !== 'done',
  );

  function toggleCompletion() {
    if (!userId) return;
    enqueueItem({
      userId,
      action: isDone ? 'undo' : 'complete',
      taskIds: targets.map((task) => task.id),
      tappedAt: new Date().toISOString(),
      tappedOn: today,
    });
  }

  return { isDone, canToggle: targets.length > 0, toggleCompletion };
}
