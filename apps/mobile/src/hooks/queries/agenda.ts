import { useQuery } from '@tanstack/react-query';
import { fetchAgendaOverview, fetchTasks } from '../../services/agenda';

export const agendaKeys = {
  overview: ['agenda', 'overview'] as const,
  tasks: ['agenda', 'tasks'] as const,
};

export function useAgendaOverview() {
  return useQuery({ queryKey: agendaKeys.overview, queryFn: fetchAgendaOverview });
}

export function useTasks() {
  return useQuery({ queryKey: agendaKeys.tasks, queryFn: fetchTasks });
}
