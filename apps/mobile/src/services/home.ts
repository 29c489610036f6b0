import type { Home } from '@plotling/contract';
import { apiClient } from './api-client';

export async function fetchHome(): Promise<Home> {
  return (await apiClient.get<Home>('/home')).data;
}
