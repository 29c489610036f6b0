import type { HomeWithFeed } from '@plotling/contract';
import { apiClient } from './api-client';

export async function fetchHome(): Promise<HomeWithFeed> {
  return (await apiClient.get<HomeWithFeed>('/home')).data;
}
