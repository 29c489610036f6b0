import type { UpdateCarePlanInput } from '@plotling/contract';
import { skipToken, useQuery, useQueryClient } from '@tanstack/react-query';
import {
  fetchCarePlan,
  fetchFrostDates,
  fetchGardenCareSettings,
  fetchMonthJobs,
  skipTask,
  updateCarePlan,
  updateGardenCareSettings,
} from '../../services/seasonal-care';
import { useAppMutation } from '../useAppMutation';
import { INVENTORY_QUERIES } from './query-groups';
import { useUser } from './user';

// A tick does not change the month's jobs, so they are not under the root `agenda`.
const seasonalCareKeys = {
  plan: (plantId: string) => ['seasonalCare', 'plan', plantId] as const,
  settings: ['seasonalCare', 'settings'] as const,
  monthJobs: ['seasonalCare', 'month'] as const,
  frostDates: ['seasonalCare', 'frost-dates'] as const,
};

export function useCarePlan(plantId: string) {
  return useQuery({
    queryKey: seasonalCareKeys.plan(plantId),
    queryFn: () => fetchCarePlan(plantId),
  });
}

export function useUpdateCarePlan(plantId: string, { hasInlineError } = { hasInlineError: false }) {
  const client = useQueryClient();
  return useAppMutation({
    mutationFn: (input: UpdateCarePlanInput) => updateCarePlan(plantId, input),
    onSuccess: (plan) => client.setQueryData(seasonalCareKeys.plan(plantId), plan),
    invalidates: INVENTORY_QUERIES,
    hasInlineError,
  });
}

export function useSkipTask(taskId: string) {
  return useAppMutation({
    mutationFn: () => skipTask(taskId),
    invalidates: INVENTORY_QUERIES,
    hasInlineError: true,
  });
}

export function useGardenCareSettings() {
  return useQuery({ queryKey: seasonalCareKeys.settings, queryFn: fetchGardenCareSettings });
}

export function useUpdateGardenCareSettings() {
  const client = useQueryClient();
  return useAppMutation({
    mutationFn: updateGardenCareSettings,
    onSuccess: (settings) => client.setQueryData(seasonalCareKeys.settings, settings),
    invalidates: INVENTORY_QUERIES,
  });
}

export function useMonthJobs() {
  return useQuery({ queryKey: seasonalCareKeys.monthJobs, queryFn: fetchMonthJobs });
}

export function useFrostDates() {
  const gardenId = useUser().data?.gardenId;
  return useQuery({
    queryKey: seasonalCareKeys.frostDates,
    queryFn: gardenId ? () => fetchFrostDates(gardenId) : skipToken,
  });
}
