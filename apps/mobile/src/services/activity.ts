import type { Activity, MarkActivityReadInput, Page } from '@plotling/contract';
import { apiClient, fetchPage, type Cursor } from './api-client';

export function fetchActivities(cursor: Cursor): Promise<Page<Activity>> {
  return fetchPage('/activity', { cursor });
}

export async function markActivitiesRead(input: MarkActivityReadInput): Promise<void> {
  await apiClient.post('/activity/read', input);
}
