import type { Task } from '@plotling/contract';
import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { tasksQueryOptions, useAgendaRange } from '../../hooks/queries/agenda';
import { useCompletionQueue } from '../../offline/useCompletionQueue';
import { getMonthRange } from '../../utils/calendar-month';
import { applyQueueToTasks } from '../../offline/queued-tasks';
import { groupTasksByDate } from '../../utils/agenda-rows';

export interface CalendarDay {
  date: string;
  tasks: Task[];
  projectedPlantIds: string[];
}

/** The month of `date`, merged with the upcoming tasks, which add overdue ones and work offline. */
export function useCalendarMonth(date: string, today: string) {
  const queue = useCompletionQueue();
  const { data: upcomingTasks } = useQuery(tasksQueryOptions);
  const monthQuery = useAgendaRange(getMonthRange(date));
  const { tasks: monthTasks, projections } = monthQuery.data ?? {};

  const tasksByDate = useMemo(() => {
    const tasks = [...(monthTasks ?? []), ...(upcomingTasks ?? [])];
    const uniqueTasks = [...new Map(tasks.map((task) => [task.id, task])).values()];
    return groupTasksByDate(applyQueueToTasks(uniqueTasks, queue), today);
  }, [monthTasks, queue, today, upcomingTasks]);

  function getDay(dayDate: string): CalendarDay {
    return {
      date: dayDate,
      tasks: tasksByDate.get(dayDate) ?? [],
      projectedPlantIds:
        projections?.find((projection) => projection.date === dayDate)?.plantIds ?? [],
    };
  }

  return { monthQuery, getDay };
}
