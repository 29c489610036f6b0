import type { Activity, MarkActivityReadInput, Page } from '@plotling/contract';
import { callApi, type Cursor } from './call-api';

export function fetchActivities(cursor: Cursor): Promise<Page<Activity>> {
  return callApi('GET /activity', { query: { cursor } });
}

export async function markActivitiesRead(input: MarkActivityReadInput): Promise<void> {
  await callApi('POST /activity/read', { body: input });
}
