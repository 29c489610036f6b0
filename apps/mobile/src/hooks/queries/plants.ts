import {
  applyPlantChanges,
  type Plant,
  type SyncedList,
  type UpdatePlantInput,
} from '@plotling/contract';
import { queryOptions, useInfiniteQuery, useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';
import {
  createPlant,
  createPlantBatch,
  deletePlant,
  fetchPlant,
  fetchPlantChanges,
  fetchPlantHistory,
  updatePlant,
} from '../../services/plants';
import type { Cursor } from '../../services/call-api';
import { applyWateringToPlant } from '../../offline/queued-tasks';
import { useIdempotentRequest } from '../useIdempotentRequest';
import { useQueuedWaterings } from './agenda';
import { useAppMutation } from '../useAppMutation';
import { INVENTORY_QUERIES } from './query-groups';

export const plantKeys = {
  list: ['plants', 'list'] as const,
  detail: (plantId: string) => ['plants', 'detail', plantId] as const,
  history: (plantId: string) => ['plants', 'history', plantId] as const,
  photos: (plantId: string) => ['plantPhotos', plantId] as const,
};

export const plantsQueryOptions = queryOptions({
  queryKey: plantKeys.list,
  queryFn: async ({ client, queryKey, signal }) => {
    const cachedList = client.getQueryData<SyncedList<Plant>>(queryKey);
    const changes = await fetchPlantChanges(cachedList?.syncToken);
    // A visited plant page is not refetched while closed, and may next be opened offline.
    // A cancelled fetch's reply may be older than that page.
    for (const plant of signal.aborted ? [] : changes.items) {
      client.setQueryData<Plant>(plantKeys.detail(plant.id), (cached) => cached && plant);
    }
    return applyPlantChanges(cachedList?.items ?? [], changes);
  },
});

export function usePlants() {
  const waterings = useQueuedWaterings();
  const select = useCallback(
    (list: SyncedList<Plant>) =>
      list.items.map((plant) => applyWateringToPlant(plant, waterings.get(plant.id))),
    [waterings],
  );
  return useQuery({ ...plantsQueryOptions, select });
}

/** Starts from the inventory's copy, so that every listed plant opens at once and offline. */
export function usePlant(plantId: string) {
  const cachedList = useQueryClient().getQueryData<SyncedList<Plant>>(plantKeys.list);
  const watering = useQueuedWaterings().get(plantId);
  return useQuery({
    queryKey: plantKeys.detail(plantId),
    queryFn: () => fetchPlant(plantId),
    initialData: () => cachedList?.items.find((plant) => plant.id === plantId),
    initialDataUpdatedAt: 0,
    select: (plant) => applyWateringToPlant(plant, watering),
  });
}

export function usePlantHistory(plantId: string) {
  return useInfiniteQuery({
    queryKey: plantKeys.history(plantId),
    queryFn: ({ pageParam }) => fetchPlantHistory(plantId, pageParam),
    initialPageParam: undefined as Cursor,
    getNextPageParam: (page) => page.nextCursor,
  });
}

export function useCreatePlant() {
  return useAppMutation({
    mutationFn: useIdempotentRequest(createPlant, { remove: ({ id }) => deletePlant(id) }),
    invalidates: INVENTORY_QUERIES,
  });
}

export function useCreatePlantBatch() {
  return useAppMutation({
    mutationFn: useIdempotentRequest(createPlantBatch, {
      remove: async (plants) => {
        for (const { id } of plants) await deletePlant(id);
      },
    }),
    invalidates: INVENTORY_QUERIES,
  });
}

export function useUpdatePlant(plantId: string) {
  const queryClient = useQueryClient();
  return useAppMutation({
    mutationFn: (input: UpdatePlantInput) => updatePlant(plantId, input),
    onSuccess: (plant) => queryClient.setQueryData(plantKeys.detail(plantId), plant),
    invalidates: ['diagnoses', ...INVENTORY_QUERIES],
  });
}

export function useDeletePlant(plantId: string) {
  return useAppMutation({ mutationFn: () => deletePlant(plantId), invalidates: INVENTORY_QUERIES });
}
