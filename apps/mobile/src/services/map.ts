import type { MapConfig, MapPage, Page, PinFilter, PinPreview } from '@plotling/contract';
import { apiClient, fetchPage, type Cursor } from './api-client';

export interface ClusterFilter extends PinFilter {
  zoom: number;
}

export async function fetchMapConfig(): Promise<MapConfig> {
  return (await apiClient.get<MapConfig>('/map/config')).data;
}

export async function fetchMapPage(filter: ClusterFilter): Promise<MapPage> {
  const params = { ...filter, bbox: filter.bbox?.join() };
  return (await apiClient.get<MapPage>('/map', { params })).data;
}

export function fetchPinPreviews(filter: PinFilter, cursor: Cursor): Promise<Page<PinPreview>> {
  return fetchPage('/map/previews', { ...filter, bbox: filter.bbox?.join(), cursor });
}
