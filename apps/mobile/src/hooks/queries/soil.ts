import { useQuery } from '@tanstack/react-query';
import { TRANSIENT_QUERY_OPTIONS } from '../../offline/query-client';
import { fetchSoilMoisture, fetchWateringSavings } from '../../services/soil';
import { isSoilMoist } from '../../utils/plant-mood';
import { tasksQueryOptions } from './agenda';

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

/** Whether the plant's due watering can wait for the soil to dry. Reads the cached task list. */
export function useCanWateringWait(plantId: string, today: string): boolean {
  const { data: tasks = [] } = useQuery(tasksQueryOptions);
  return tasks.some(
    (task) => task.plantId === plantId && task.dueOn <= today && isSoilMoist(task, today),
  );
}

export function useIsWateringSkipped(plantId: string): boolean {
  const { data: tasks = [] } = useQuery(tasksQueryOptions);
  return tasks.some(
    (task) => task.plantId === plantId && task.type === 'water' && task.state === 'skipped',
  );
}

export function useWateringSavings() {
  return useQuery({ queryKey: soilKeys.savings, queryFn: fetchWateringSavings });
}
