import {
  LIMITS,
  type CreatePlantInput,
  type Page,
  type Plant,
  type Task,
} from '@plotling/contract';
import type { ApiClient } from '../../dev/server/api-client';

/** Free text has no care sheet, so the plant gets waterings and no other task. */
const PLAIN_PLANT = { speciesName: 'Test plant', wateringEveryDays: 7 };

export function addPlant(client: ApiClient, overrides: Partial<CreatePlantInput> = {}) {
  return client.post<Plant>('/plants', { ...PLAIN_PLANT, ...overrides });
}

export async function addPlants(client: ApiClient, plantCount: number): Promise<void> {
  for (let addedCount = 0; addedCount < plantCount; addedCount += LIMITS.plantsPerBatch) {
    const length = Math.min(LIMITS.plantsPerBatch, plantCount - addedCount);
    await client.post('/plants/batch', { plants: Array.from({ length }, () => PLAIN_PLANT) });
  }
}

export async function listTasks(client: ApiClient, query = ''): Promise<Task[]> {
  const page = await client.get<Page<Task>>(`/tasks${query}`);
  return page.items;
}

export async function listOpenWaterings(client: ApiClient): Promise<Task[]> {
  const tasks = await listTasks(client, '?to=2099-01-01');
  return tasks.filter((task) => task.type === 'water' && task.state !== 'done');
}

export function completeTask(client: ApiClient, task: Pick<Task, 'id'>, completedAt?: string) {
  return client.post<Task>(`/tasks/${task.id}/complete`, { completedAt });
}
