import type {
  CareProfile,
  CareSheetListItem,
  Page,
  SharedCareProfile,
  SnapshotQuery,
  SnapshotReply,
  SpeciesFilter,
} from '@plotling/contract';
import { callApi, type Cursor } from './call-api';

export function fetchSpeciesCare(speciesName: string): Promise<CareProfile> {
  return callApi('GET /species/:name/care', { params: { name: speciesName } });
}

export function fetchPlantCare(plantId: string): Promise<CareProfile> {
  return callApi('GET /plants/:id/care', { params: { id: plantId } });
}

export function fetchOwnCareProfiles(
  query: SnapshotQuery,
): Promise<SnapshotReply<SharedCareProfile>> {
  return callApi('GET /care-profiles', { query });
}

export function fetchCareSheets(
  filter: SpeciesFilter,
  cursor: Cursor,
): Promise<Page<CareSheetListItem>> {
  return callApi('GET /care-sheets', { query: { ...filter, cursor } });
}
