import type { Reminders } from '@plotling/contract';
import { apiClient } from './api-client';

export async function fetchReminders(): Promise<Reminders> {
  return (await apiClient.get<Reminders>('/agenda/reminders')).data;
}
