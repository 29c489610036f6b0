import type {
  GuideSummary,
  LocalizedGuide,
  SnapshotQuery,
  SnapshotReply,
} from '@plotling/contract';
import { callApi } from './call-api';

export function fetchGuides(query: SnapshotQuery): Promise<SnapshotReply<LocalizedGuide>> {
  return callApi('GET /guides', { query });
}

export async function searchGuides(searchText: string): Promise<GuideSummary[]> {
  return (await callApi('GET /guides/search', { query: { q: searchText } })).items;
}
