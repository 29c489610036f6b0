import type {
  AgendaOverview,
  CalendarDay,
  CreateTaskInput,
  ListChanges,
  LogWateringsInput,
  ProjectionQuery,
  RepeatProjection,
  Task,
  TaskBatchResult,
  UpdateTaskInput,
  WateringProjection,
} from '@plotling/contract';
import { toTaskBatch } from '../utils/provisional-watering';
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

export function fetchCalendarDays(range: ProjectionQuery): Promise<CalendarDay[]> {
  return fetchAllPages('GET /agenda/calendar', { query: range });
}

export function fetchProjections(range: ProjectionQuery): Promise<WateringProjection[]> {
  return fetchAllPages('GET /agenda/projections', { query: range });
}

export function fetchRepeats(range: ProjectionQuery): Promise<RepeatProjection[]> {
  return fetchAllPages('GET /agenda/repeats', { query: range });
}

export function completeTasks(taskIds: string[], completedAt: string): Promise<TaskBatchResult> {
  return callApi('POST /tasks/complete', { body: { ...toTaskBatch(taskIds), completedAt } });
}

export async function undoCompletions(taskIds: string[]): Promise<void> {
  await callApi('POST /tasks/undo', { body: toTaskBatch(taskIds) });
}

export function snoozeTask(taskId: string, until: string): Promise<Task> {
  return callApi('POST /tasks/:id/snooze', { params: { id: taskId }, body: { until } });
}

export function cancelSnooze(taskId: string): Promise<Task> {
  return callApi('DELETE /tasks/:id/snooze', { params: { id: taskId } });
}

export function createTask(input: CreateTaskInput, idempotencyKey: string): Promise<Task> {
  return callApi('POST /tasks', { body: input, idempotencyKey });
}

export function updateTask(taskId: string, input: UpdateTaskInput): Promise<Task> {
  return callApi('PATCH /tasks/:id', { params: { id: taskId }, body: input });
}

export async function deleteTask(taskId: string): Promise<void> {
  await callApi('DELETE /tasks/:id', { params: { id: taskId } });
}

export async function logWaterings(input: LogWateringsInput): Promise<void> {
  await callApi('POST /waterings', { body: input });
}

/** Moves a done watering to `wateredOn`, or removes it if that is null. */
export async function correctWatering(taskId: string, wateredOn: string | null): Promise<void> {
  const params = { id: taskId };
  if (wateredOn) await callApi('PATCH /waterings/:id', { params, body: { wateredOn } });
  else await callApi('DELETE /waterings/:id', { params });
}
