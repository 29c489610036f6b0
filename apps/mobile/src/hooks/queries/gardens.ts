import type { CreateGardenInput, UpdateGardenInput } from '@plotling/contract';
import { keepPreviousData, skipToken, useQuery, useQueryClient } from '@tanstack/react-query';
import { createGarden, fetchGarden, searchTowns, updateGarden } from '../../services/gardens';
import { TRANSIENT_QUERY_OPTIONS } from '../../offline/query-client';
import { updateUser } from '../../services/user';
import { useIdempotentRequest } from '../useIdempotentRequest';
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
  const sendGarden = useIdempotentRequest(createGarden, {
    update: ({ id }, input) => updateGarden(id, input),
  });

  return useAppMutation({
    mutationFn: async ({ displayName, ...input }: CreateGardenInput & { displayName: string }) => {
      const user = await updateUser({ displayName });
      return { user, garden: await sendGarden(input) };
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
