import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import type { CalendarDay } from '@plotling/contract';
import { tasksQueryOptions, useAgendaDay, useCalendarDays } from '../../hooks/queries/agenda';
import { applyQueueToTasks } from '../../offline/queued-tasks';
import { useCompletionQueue } from '../../offline/useCompletionQueue';
import { groupTasksByDate } from '../../utils/agenda-rows';
import { getMonthRange } from '../../utils/calendar-month';

/**
 * The marks of the month and the tasks of `selectedDate`. Both are merged with the upcoming tasks,
 * which add overdue ones and work offline.
 */
export function useCalendarMonth(selectedDate: string, today: string) {
  const queue = useCompletionQueue();
  const { data: upcomingTasks } = useQuery(tasksQueryOptions);
  const { data: markedDays } = useCalendarDays(getMonthRange(selectedDate));
  const dayQuery = useAgendaDay(selectedDate);
  const { tasks: dayTasks, projections } = dayQuery.data ?? {};

  const tasksByDate = useMemo(() => {
    const tasks = [...(dayTasks ?? []), ...(upcomingTasks ?? [])];
    const uniqueTasks = [...new Map(tasks.map((task) => [task.id, task])).values()];
    return groupTasksByDate(applyQueueToTasks(uniqueTasks, queue), today);
  }, [dayTasks, queue, today, upcomingTasks]);

  function getDay(date: string): CalendarDay {
    const markedDay = markedDays?.find((day) => day.date === date);
    const tasks = tasksByDate.get(date)?.filter((task) => task.state !== 'skipped') ?? [];
    return {
      date,
      taskTypes: [...(markedDay?.taskTypes ?? []), ...tasks.map((task) => task.type)],
      repeatTypes: markedDay?.repeatTypes ?? [],
      hasProjection: markedDay?.hasProjection ?? false,
    };
  }

  return {
    dayQuery,
    getDay,
    tasks: tasksByDate.get(selectedDate) ?? [],
    projectedPlantIds: projections?.[0]?.plantIds ?? [],
  };
}
