import type { CreateGardenInput, UpdateGardenInput } from '@plotling/contract';
import { keepPreviousData, skipToken, useQuery, useQueryClient } from '@tanstack/react-query';
import { useRef } from 'react';
import { createGarden, fetchGarden, searchTowns, updateGarden } from '../../services/gardens';
import { TRANSIENT_QUERY_OPTIONS } from '../../offline/query-client';
import { updateUser } from '../../services/user';
import { useIdempotencyKey } from '../useIdempotencyKey';
import { userKeys, useUser } from './user';
import { useAppMutation } from '../useAppMutation';
import { GARDEN_PROFILE_QUERIES, GARDEN_SITE_QUERIES } from './query-groups';

const gardenKeys = {
  own: ['gardens', 'own'] as const,
  townSearch: (searchText: string) => ['towns', searchText] as const,
};

export function useOwnGarden() {
  const gardenId = useUser().data?.gardenId;
  return useQuery({
    queryKey: gardenKeys.own,
    queryFn: gardenId ? () => fetchGarden(gardenId) : skipToken,
  });
}

export function useTownSearch(searchText: string) {
  return useQuery({
    queryKey: gardenKeys.townSearch(searchText),
    queryFn: () => searchTowns(searchText),
    placeholderData: keepPreviousData,
    ...TRANSIENT_QUERY_OPTIONS,
  });
}

/** Saves the display name and creates the garden. The navigator then replaces onboarding. */
export function useCompleteOnboarding() {
  const queryClient = useQueryClient();
  const { idempotencyKey } = useIdempotencyKey();
  const attemptCountRef = useRef(0);

  return useAppMutation({
    mutationFn: async ({ displayName, ...input }: CreateGardenInput & { displayName: string }) => {
      const user = await updateUser({ displayName });
      attemptCountRef.current += 1;
      const garden = await createGarden(input, idempotencyKey);
      // A user has one garden, so a retry may return an earlier attempt's, without later edits.
      if (attemptCountRef.current > 1)
        return { user, garden: await updateGarden(garden.id, input) };
      return { user, garden };
    },
    onSuccess: ({ user, garden }) => {
      queryClient.setQueryData(gardenKeys.own, garden);
      queryClient.setQueryData(userKeys.current, { ...user, gardenId: garden.id });
    },
    invalidates: ['user'],
  });
}

export function useUpdateGarden(gardenId: string) {
  const queryClient = useQueryClient();
  return useAppMutation({
    mutationFn: (input: UpdateGardenInput) => updateGarden(gardenId, input),
    onSuccess: (garden) => queryClient.setQueryData(gardenKeys.own, garden),
    invalidates: [...GARDEN_PROFILE_QUERIES, ...GARDEN_SITE_QUERIES],
  });
}
