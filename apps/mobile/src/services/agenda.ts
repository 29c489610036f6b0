import type { AgendaOverview, Task } from '@plotling/contract';
import { apiClient, fetchAllPages } from './api-client';

export async function fetchAgendaOverview(): Promise<AgendaOverview> {
  return (await apiClient.get<AgendaOverview>('/agenda')).data;
}

export function fetchTasks(): Promise<Task[]> {
  return fetchAllPages<Task>('/tasks');
}

export async function completeTask(taskId: string, completedAt: string): Promise<Task> {
  return (await apiClient.post<Task>(`/tasks/${taskId}/complete`, { completedAt })).data;
}
