import {
  applyTaskChanges,
  type ProjectionQuery,
  type SyncedList,
  type Task,
  type UpdateTaskInput,
} from '@plotling/contract';
import { queryOptions, useQuery } from '@tanstack/react-query';
import { useCallback, useMemo } from 'react';
import {
  cancelSnooze,
  correctWatering,
  createTask,
  deleteTask,
  fetchAgendaOverview,
  fetchCalendarDays,
  fetchProjections,
  fetchRepeats,
  fetchTaskChanges,
  fetchTasks,
  logWaterings,
  snoozeTask,
  updateTask,
} from '../../services/agenda';
import { TRANSIENT_QUERY_OPTIONS } from '../../offline/query-client';
import { applyQueueToTasks } from '../../offline/queued-tasks';
import { useCompletionQueue } from '../../offline/useCompletionQueue';
import { useIdempotentRequest } from '../useIdempotentRequest';
import { useAppMutation } from '../useAppMutation';
import { CARE_QUERIES, TASK_QUERIES } from './query-groups';

export const agendaKeys = {
  overview: ['agenda', 'overview'] as const,
  tasks: ['agenda', 'tasks'] as const,
  reminders: ['agenda', 'reminders'] as const,
  calendar: (range: ProjectionQuery) => ['agenda', 'calendar', range] as const,
  day: (date: string) => ['agenda', 'day', date] as const,
};

/** The server's tasks. Screens read them through `useTasks`, which applies the queue. */
export const tasksQueryOptions = queryOptions({
  queryKey: agendaKeys.tasks,
  queryFn: async ({ client, queryKey }) => {
    const cachedList = client.getQueryData<SyncedList<Task>>(queryKey);
    const changes = await fetchTaskChanges(cachedList?.syncToken);
    return applyTaskChanges(cachedList?.items ?? [], changes);
  },
  select: (list) => list.items,
});

export function useAgendaOverview() {
  return useQuery({ queryKey: agendaKeys.overview, queryFn: fetchAgendaOverview });
}

/** Tasks that are overdue, done today or due within 14 days. */
export function useTasks() {
  const queue = useCompletionQueue();
  const select = useCallback(
    (list: SyncedList<Task>) => applyQueueToTasks(list.items, queue),
    [queue],
  );
  return useQuery({ ...tasksQueryOptions, select });
}

/** The waterings that the queue completes or reopens, by plant id. */
export function useQueuedWaterings(): ReadonlyMap<string | null, Task> {
  const queue = useCompletionQueue();
  const { data: tasks } = useTasks();
  return useMemo(() => {
    const waterings = tasks?.filter((task) => task.type === 'water' && queue.has(task.id));
    return new Map(waterings?.map((task) => [task.plantId, task]));
  }, [queue, tasks]);
}

export function useCalendarDays(range: ProjectionQuery) {
  return useQuery({
    ...TRANSIENT_QUERY_OPTIONS,
    queryKey: agendaKeys.calendar(range),
    queryFn: () => fetchCalendarDays(range),
  });
}

export function useAgendaDay(date: string) {
  const range = { from: date, to: date };
  return useQuery({
    ...TRANSIENT_QUERY_OPTIONS,
    queryKey: agendaKeys.day(date),
    queryFn: async () => {
      const [tasks, projections, repeats] = await Promise.all([
        fetchTasks(range),
        fetchProjections(range),
        fetchRepeats(range),
      ]);
      return { tasks, projections, repeats };
    },
  });
}

export function useCreateTask() {
  return useAppMutation({
    mutationFn: useIdempotentRequest(createTask, { remove: ({ id }) => deleteTask(id) }),
    invalidates: TASK_QUERIES,
  });
}

export function useUpdateTask(taskId: string) {
  return useAppMutation({
    mutationFn: (input: UpdateTaskInput) => updateTask(taskId, input),
    invalidates: TASK_QUERIES,
  });
}

export function useSnoozeTask(taskId: string, { hasInlineError } = { hasInlineError: true }) {
  return useAppMutation({
    mutationFn: (until: string) => snoozeTask(taskId, until),
    invalidates: CARE_QUERIES,
    hasInlineError,
  });
}

export function useCancelSnooze(taskId: string) {
  return useAppMutation({
    mutationFn: () => cancelSnooze(taskId),
    invalidates: CARE_QUERIES,
    hasInlineError: true,
  });
}

export function useLogWaterings() {
  return useAppMutation({
    mutationFn: logWaterings,
    invalidates: CARE_QUERIES,
    hasInlineError: true,
  });
}

export function useCorrectWatering(taskId: string) {
  return useAppMutation({
    mutationFn: (wateredOn: string | null) => correctWatering(taskId, wateredOn),
    invalidates: [...CARE_QUERIES, 'progress'],
    hasInlineError: true,
  });
}

export function useDeleteTask(taskId: string) {
  return useAppMutation({
    mutationFn: () => deleteTask(taskId),
    invalidates: [...TASK_QUERIES, 'progress'],
    hasInlineError: true,
  });
}
