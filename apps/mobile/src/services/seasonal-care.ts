import type {
  CarePlan,
  FrostDates,
  GardenCareSettings,
  MonthJobs,
  UpdateCarePlanInput,
  UpdateGardenCareInput,
} from '@plotling/contract';
import { callApi } from './call-api';

export function fetchCarePlan(plantId: string): Promise<CarePlan> {
  return callApi('GET /plants/:id/care-plan', { params: { id: plantId } });
}

export function updateCarePlan(plantId: string, input: UpdateCarePlanInput): Promise<CarePlan> {
  return callApi('PATCH /plants/:id/care-plan', { params: { id: plantId }, body: input });
}

export async function skipTask(taskId: string): Promise<void> {
  await callApi('POST /tasks/:id/skip', { params: { id: taskId } });
}

export function fetchGardenCareSettings(): Promise<GardenCareSettings> {
  return callApi('GET /agenda/settings');
}

export function updateGardenCareSettings(
  input: UpdateGardenCareInput,
): Promise<GardenCareSettings> {
  return callApi('PATCH /agenda/settings', { body: input });
}

export function fetchMonthJobs(): Promise<MonthJobs> {
  return callApi('GET /agenda/month');
}

export function fetchFrostDates(gardenId: string): Promise<FrostDates> {
  return callApi('GET /gardens/:id/climate', { params: { id: gardenId } });
}
