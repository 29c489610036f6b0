import type { Task } from '@plotling/contract';
import { useMutation } from '@tanstack/react-query';
import { completeTask } from '../../services/agenda';

/** The only way that a screen completes a task. The tick shows before the server replies. */
export function useTaskCompletion(task: Task) {
  const completion = useMutation({
    mutationFn: ({ id }: Task) => completeTask(id, new Date().toISOString()),
  });

  // Compared by identity: a refetched task, or another task in a recycled row, has its own state.
  const isAwaitingRefetch = completion.variables === task && !completion.isError;
  return {
    isDone: task.state === 'done' || isAwaitingRefetch,
    markDone: () => completion.mutate(task),
  };
}
