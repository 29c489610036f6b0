import type { HomeWithFeed } from '@plotling/contract';
import { callApi } from './call-api';

export function fetchHome(): Promise<HomeWithFeed> {
  return callApi('GET /home');
}
