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
import { callApi, fetchAllPages } from './call-api';

export function fetchAgendaOverview(): Promise<AgendaOverview> {
  return callApi('GET /agenda');
}

export function fetchTaskChanges(syncToken?: string): Promise<ListChanges<Task>> {
  return callApi('GET /tasks/changes', { query: { syncToken } });
}

export function fetchTasks(range: ProjectionQuery): Promise<Task[]> {
  return fetchAllPages('GET /tasks', { query: range });
}

export function fetchProjections(range: ProjectionQuery): Promise<WateringProjection[]> {
  return fetchAllPages('GET /agenda/projections', { query: range });
}

export function completeTasks(taskIds: string[], completedAt: string): Promise<TaskBatchResult> {
  return callApi('POST /tasks/complete', { body: { taskIds, completedAt } });
}

export async function undoCompletions(taskIds: string[]): Promise<void> {
  await callApi('POST /tasks/undo', { body: { taskIds } });
}

export function snoozeTask(taskId: string, until: string): Promise<Task> {
  return callApi('POST /tasks/:id/snooze', { params: { id: taskId }, body: { until } });
}

export function createTask(input: CreateTaskInput, idempotencyKey: string): Promise<Task> {
  return callApi('POST /tasks', { body: input, idempotencyKey });
}

export async function deleteTask(taskId: string): Promise<void> {
  await callApi('DELETE /tasks/:id', { params: { id: taskId } });
}

export function fetchSeasonalIntervals(): Promise<SeasonalIntervals> {
  return callApi('GET /plants/seasonal-intervals');
}

export async function applySeasonalIntervals(plantIds: string[]): Promise<void> {
  await callApi('POST /plants/seasonal-intervals', { body: { plantIds } });
}
