import { useQuery } from '@tanstack/react-query';
import { TRANSIENT_QUERY_OPTIONS } from '../../services/query-client';
import { fetchSoilMoisture, fetchWateringSavings } from '../../services/soil';

const soilKeys = {
  moisture: (plantId: string) => ['soil', 'moisture', plantId] as const,
  savings: ['soil', 'savings'] as const,
};

/** Not stored on the device, since an estimate is valid for one day. */
export function useSoilMoisture(plantId: string) {
  return useQuery({
    ...TRANSIENT_QUERY_OPTIONS,
    queryKey: soilKeys.moisture(plantId),
    queryFn: () => fetchSoilMoisture(plantId),
  });
}

export function useWateringSavings() {
  return useQuery({ queryKey: soilKeys.savings, queryFn: fetchWateringSavings });
}
