import type { UpdateGardenInput } from '@plotling/contract';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import {
  approveFollower,
  deleteRating,
  fetchFollowedGardens,
  fetchFollowers,
  fetchGardenPage,
  fetchGardenSuggestions,
  followGarden,
  rateGarden,
  removeFollower,
  searchGardens,
  unfollowGarden,
  type FollowerState,
} from '../../services/garden-pages';
import { updateGarden } from '../../services/gardens';
import { LIVE_QUERY_OPTIONS } from '../../offline/query-client';
import type { DraftPhoto } from '../../utils/local-photo';
import { useLiveInvalidation } from '../useLiveInvalidation';
import { usePagedQuery } from '../usePagedQuery';
import { usePhotoIdResolver } from '../usePhotoIdResolver';
import { useAppMutation } from '../useAppMutation';
import { FOLLOW_QUERIES, GARDEN_PROFILE_QUERIES } from './query-groups';

interface GardenPageChanges extends UpdateGardenInput {
  /** One photo sets the cover, an empty array removes it, and undefined keeps it. */
  coverPhotos: DraftPhoto[] | undefined;
}

export const gardenPageKeys = {
  all: ['gardenPages'] as const,
  detail: (gardenId: string) => ['gardenPages', 'detail', gardenId] as const,
  search: (searchText: string) => ['gardenPages', 'search', searchText] as const,
  suggestions: ['gardenPages', 'suggestions'] as const,
  followed: ['gardenPages', 'followed'] as const,
  followers: (state: FollowerState) => ['gardenPages', 'followers', state] as const,
};

export function useGardenPage(gardenId: string) {
  const queryKey = gardenPageKeys.detail(gardenId);
  useLiveInvalidation(
    `garden:${gardenId}`,
    queryKey,
    (event) =>
      (event.type === 'gardenChanged' ||
        event.type === 'achievementsChanged' ||
        event.type === 'postChanged') &&
      event.gardenId === gardenId,
  );
  return useQuery({ queryKey, queryFn: () => fetchGardenPage(gardenId), ...LIVE_QUERY_OPTIONS });
}

export function useGardenSearch(searchText: string) {
  return usePagedQuery(gardenPageKeys.search(searchText), (cursor) =>
    searchGardens(searchText, cursor),
  );
}

export function useGardenSuggestions() {
  return useQuery({
    queryKey: gardenPageKeys.suggestions,
    queryFn: fetchGardenSuggestions,
    ...LIVE_QUERY_OPTIONS,
  });
}

export function useFollowedGardens() {
  return usePagedQuery(gardenPageKeys.followed, fetchFollowedGardens);
}

export function useFollowers(state: FollowerState) {
  return usePagedQuery(gardenPageKeys.followers(state), (cursor) => fetchFollowers(state, cursor));
}

export function useUpdateGardenPage(gardenId: string) {
  const resolvePhotoIds = usePhotoIdResolver('garden');
  return useAppMutation({
    mutationFn: async ({ coverPhotos, ...input }: GardenPageChanges) => {
      if (!coverPhotos) return updateGarden(gardenId, input);
      const [coverPhotoId = null] = await resolvePhotoIds(coverPhotos);
      return updateGarden(gardenId, { ...input, coverPhotoId });
    },
    invalidates: GARDEN_PROFILE_QUERIES,
  });
}

export function useFollowGarden(gardenId: string) {
  const queryClient = useQueryClient();
  return useAppMutation({
    mutationFn: () => followGarden(gardenId),
    onSuccess: (garden) => queryClient.setQueryData(gardenPageKeys.detail(gardenId), garden),
    invalidates: FOLLOW_QUERIES,
  });
}

export function useUnfollowGarden(gardenId: string) {
  return useAppMutation({
    mutationFn: () => unfollowGarden(gardenId),
    invalidates: FOLLOW_QUERIES,
  });
}

export function useRateGarden(gardenId: string) {
  const queryClient = useQueryClient();
  return useAppMutation({
    mutationFn: (stars: number) => rateGarden(gardenId, stars),
    // Mutations of one scope run in order, so the last tap wins.
    scope: { id: `rating:${gardenId}` },
    onSuccess: (garden) => queryClient.setQueryData(gardenPageKeys.detail(gardenId), garden),
    invalidates: [gardenPageKeys.all],
  });
}

export function useDeleteRating(gardenId: string) {
  return useAppMutation({
    mutationFn: () => deleteRating(gardenId),
    scope: { id: `rating:${gardenId}` },
    invalidates: [gardenPageKeys.all],
  });
}

export function useApproveFollower() {
  return useAppMutation({
    mutationFn: approveFollower,
    invalidates: ['gardenPages', 'activity', 'home'],
  });
}

export function useRemoveFollower() {
  return useAppMutation({
    mutationFn: removeFollower,
    invalidates: ['gardenPages', 'activity', 'home'],
  });
}
