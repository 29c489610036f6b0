import type { MapConfig, MapPage, Page, PinFilter, PinPreview } from '@plotling/contract';
import { callApi, type Cursor } from './call-api';

export interface ClusterFilter extends PinFilter {
  zoom: number;
}

export function fetchMapConfig(): Promise<MapConfig> {
  return callApi('GET /map/config');
}

export function fetchMapPage(filter: ClusterFilter): Promise<MapPage> {
  const query = { ...filter, bbox: filter.bbox?.join() };
  return callApi('GET /map', { query });
}

export function fetchPinPreviews(filter: PinFilter, cursor: Cursor): Promise<Page<PinPreview>> {
  return callApi('GET /map/previews', { query: { ...filter, bbox: filter.bbox?.join(), cursor } });
}
