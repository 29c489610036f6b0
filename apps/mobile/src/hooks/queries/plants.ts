import type {
  CreatePlantBatchInput,
  CreatePlantInput,
  Plant,
  UpdatePlantInput,
} from '@plotling/contract';
import { useInfiniteQuery, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import {
  createPlant,
  createPlantBatch,
  deletePlant,
  fetchPlant,
  fetchPlantHistory,
  fetchPlants,
  updatePlant,
} from '../../services/plants';
import { useIdempotencyKey } from '../useIdempotencyKey';

export const plantKeys = {
  list: ['plants', 'list'] as const,
  detail: (plantId: string) => ['plants', 'detail', plantId] as const,
  history: (plantId: string) => ['plants', 'history', plantId] as const,
  photos: (plantId: string) => ['plants', 'photos', plantId] as const,
};

export function usePlants() {
  return useQuery({ queryKey: plantKeys.list, queryFn: fetchPlants });
}

/** Starts from the inventory's copy, so that every listed plant opens at once and offline. */
export function usePlant(plantId: string) {
  const listState = useQueryClient().getQueryState<Plant[]>(plantKeys.list);
  return useQuery({
    queryKey: plantKeys.detail(plantId),
    queryFn: () => fetchPlant(plantId),
    initialData: () => listState?.data?.find((plant) => plant.id === plantId),
    initialDataUpdatedAt: 0,
  });
}

export function usePlantHistory(plantId: string) {
  return useInfiniteQuery({
    queryKey: plantKeys.history(plantId),
    queryFn: ({ pageParam }) => fetchPlantHistory(plantId, pageParam),
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
  });
}

export function useCreatePlant() {
  const { idempotencyKey } = useIdempotencyKey();
  return useMutation({
    mutationFn: (input: CreatePlantInput) => createPlant(input, idempotencyKey),
  });
}

export function useCreatePlantBatch() {
  const { idempotencyKey } = useIdempotencyKey();
  return useMutation({
    mutationFn: (input: CreatePlantBatchInput) => createPlantBatch(input, idempotencyKey),
  });
}

export function useUpdatePlant(plantId: string) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (input: UpdatePlantInput) => updatePlant(plantId, input),
    onSuccess: (plant) => queryClient.setQueryData(plantKeys.detail(plantId), plant),
  });
}

export function useDeletePlant(plantId: string) {
  return useMutation({ mutationFn: () => deletePlant(plantId) });
}
