import type { PinFilter } from '@plotling/contract';
import { useIsFocused } from '@react-navigation/native';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import {
  fetchMapConfig,
  fetchMapPage,
  fetchPinPreviews,
  type ClusterFilter,
} from '../../services/map';
import { LIVE_QUERY_OPTIONS } from '../../offline/query-client';
import { usePagedQuery } from '../usePagedQuery';

export const mapKeys = {
  config: ['mapConfig'] as const,
  pins: ['mapPins'] as const,
  page: (filter: ClusterFilter) => ['mapPins', 'page', filter] as const,
  previews: (filter: PinFilter) => ['mapPins', 'previews', filter] as const,
};

export function useMapConfig() {
  return useQuery({ queryKey: mapKeys.config, queryFn: fetchMapConfig, enabled: useIsFocused() });
}

export function useMapPage(filter: ClusterFilter) {
  return useQuery({
    queryKey: mapKeys.page(filter),
    queryFn: () => fetchMapPage(filter),
    placeholderData: keepPreviousData,
    enabled: useIsFocused(),
    ...LIVE_QUERY_OPTIONS,
  });
}

export function usePinPreviews(filter: PinFilter) {
  return usePagedQuery(mapKeys.previews(filter), (cursor) => fetchPinPreviews(filter, cursor));
}
