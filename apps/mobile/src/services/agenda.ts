import type {
  AgendaOverview,
  CreateTaskInput,
  ListChanges,
  ProjectionQuery,
  SeasonalIntervals,
  Task,
  TaskBatchResult,
  WateringProjection,
} from '@plotling/contract';
import { apiClient, createIdempotentConfig, fetchAllPages } from './api-client';

export async function fetchAgendaOverview(): Promise<AgendaOverview> {
  return (await apiClient.get<AgendaOverview>('/agenda')).data;
}

export async function fetchTaskChanges(syncToken?: string): Promise<ListChanges<Task>> {
  return (await apiClient.get<ListChanges<Task>>('/tasks/changes', { params: { syncToken } })).data;
}

export function fetchTasks(range: ProjectionQuery): Promise<Task[]> {
  return fetchAllPages<Task>('/tasks', range);
}

export function fetchProjections(range: ProjectionQuery): Promise<WateringProjection[]> {
  return fetchAllPages<WateringProjection>('/agenda/projections', range);
}

export async function completeTasks(
  taskIds: string[],
  completedAt: string,
): Promise<TaskBatchResult> {
  return (await apiClient.post<TaskBatchResult>('/tasks/complete', { taskIds, completedAt })).data;
}

export async function undoCompletions(taskIds: string[]): Promise<void> {
  await apiClient.post('/tasks/undo', { taskIds });
}

export async function snoozeTask(taskId: string, until: string): Promise<Task> {
  return (await apiClient.post<Task>(`/tasks/${taskId}/snooze`, { until })).data;
}

export async function createTask(input: CreateTaskInput, idempotencyKey: string): Promise<Task> {
  return (await apiClient.post<Task>('/tasks', input, createIdempotentConfig(idempotencyKey))).data;
}

export async function deleteTask(taskId: string): Promise<void> {
  await apiClient.delete(`/tasks/${taskId}`);
}

export async function fetchSeasonalIntervals(): Promise<SeasonalIntervals> {
  return (await apiClient.get<SeasonalIntervals>('/plants/seasonal-intervals')).data;
}

export async function applySeasonalIntervals(plantIds: string[]): Promise<void> {
  await apiClient.post('/plants/seasonal-intervals', { plantIds });
}
