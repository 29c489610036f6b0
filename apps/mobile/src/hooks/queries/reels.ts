import {
  isReelUnfinished,
  type CreateReelPostInput,
  type Reel,
  type ReelMood,
  type StudioPhotoFilter,
} from '@plotling/contract';
import { skipToken, useQuery, useQueryClient } from '@tanstack/react-query';
import { LIVE_QUERY_OPTIONS } from '../../offline/query-client';
import {
  changeReelMood,
  createReel,
  deleteReel,
  fetchAllStudioPhotos,
  fetchReel,
  fetchReels,
  fetchStudioPhotos,
  fetchStudioPlants,
  postReel,
  retryReel,
} from '../../services/reels';
import { updatePost } from '../../services/posts';
import type { DraftPhoto } from '../../utils/local-photo';
import { useIdempotentRequest } from '../useIdempotentRequest';
import { usePagedQuery } from '../usePagedQuery';
import { usePhotoIdResolver } from '../usePhotoIdResolver';
import { useSocketEvents } from '../useSocketEvents';
import { useAppMutation } from '../useAppMutation';
import { GARDEN_PROFILE_QUERIES } from './query-groups';

const POLL_INTERVAL_MS = 3000;
/** A draft starts from the first reply, so that must not be an old one. */
const UNCACHED_OPTIONS = { ...LIVE_QUERY_OPTIONS, gcTime: 0 };

interface NewReel extends Pick<Reel, 'template' | 'mood'> {
  photos: DraftPhoto[];
}

const reelKeys = {
  list: ['reels', 'list'] as const,
  photos: ['reels', 'photos'] as const,
  plants: ['reels', 'plants'] as const,
  detail: (reelId: string) => ['reels', 'detail', reelId] as const,
};

export function useReels() {
  const queryClient = useQueryClient();
  const query = usePagedQuery(reelKeys.list, fetchReels);

  useSocketEvents(null, (event) => {
    if (event.type !== 'reelChanged') return;
    const listedReel = query.items.find((reel) => reel.id === event.reelId);
    if (listedReel?.state === event.state) return;
    // Progress events repeat, so they must not restart a slow refetch.
    const cancelRefetch = event.state !== 'rendering';
    void queryClient.invalidateQueries({ queryKey: reelKeys.list }, { cancelRefetch });
  });
  return query;
}

/** Follows the socket, and polls an unfinished reel in case the socket is down. */
export function useReel(reelId: string) {
  const queryClient = useQueryClient();
  const queryKey = reelKeys.detail(reelId);

  useSocketEvents(null, (event) => {
    if (event.type !== 'reelChanged' || event.reelId !== reelId) return;
    const { state, percent } = event;
    if (isReelUnfinished(event)) {
      queryClient.setQueryData<Reel>(queryKey, (reel) => reel && { ...reel, state, percent });
    } else {
      void queryClient.invalidateQueries({ queryKey });
    }
  });

  return useQuery({
    queryKey,
    queryFn: () => fetchReel(reelId),
    refetchInterval: ({ state: { data } }) => data && isReelUnfinished(data) && POLL_INTERVAL_MS,
    ...LIVE_QUERY_OPTIONS,
  });
}

export function useStudioPlants() {
  return useQuery({ queryKey: reelKeys.plants, queryFn: fetchStudioPlants, ...UNCACHED_OPTIONS });
}

export function useStudioPhotos(plantId: string | undefined) {
  return usePagedQuery([...reelKeys.photos, 'paged', plantId], (cursor) =>
    fetchStudioPhotos({ plantId }, cursor),
  );
}

/** Fetches nothing without a filter. */
export function useAllStudioPhotos(filter: StudioPhotoFilter | null) {
  return useQuery({
    queryKey: [...reelKeys.photos, 'all', filter],
    queryFn: filter ? () => fetchAllStudioPhotos(filter) : skipToken,
    ...UNCACHED_OPTIONS,
  });
}

export function useCreateReel() {
  const sendReel = useIdempotentRequest(createReel, { remove: ({ id }) => deleteReel(id) });
  const resolvePhotoIds = usePhotoIdResolver('story');
  return useAppMutation({
    mutationFn: async ({ photos, ...input }: NewReel) =>
      sendReel({ ...input, photoIds: await resolvePhotoIds(photos) }),
    invalidates: [reelKeys.list],
  });
}

export function useChangeReelMood(reelId: string) {
  const queryClient = useQueryClient();
  return useAppMutation({
    mutationFn: (mood: ReelMood) => changeReelMood(reelId, mood),
    onSuccess: (reel) => queryClient.setQueryData(reelKeys.detail(reelId), reel),
    invalidates: [reelKeys.list, reelKeys.detail(reelId)],
  });
}

export function useRetryReel(reelId: string) {
  return useAppMutation({
    mutationFn: () => retryReel(reelId),
    invalidates: [reelKeys.list, reelKeys.detail(reelId)],
  });
}

export function useDeleteReel(reelId: string) {
  return useAppMutation({
    mutationFn: () => deleteReel(reelId),
    invalidates: [reelKeys.list],
  });
}

export function usePostReel(reelId: string) {
  const sendPost = useIdempotentRequest(
    (input: CreateReelPostInput, idempotencyKey) => postReel(reelId, input, idempotencyKey),
    { update: ({ id }, { text }) => updatePost(id, { text }) },
  );
  return useAppMutation({
    mutationFn: sendPost,
    invalidates: GARDEN_PROFILE_QUERIES,
  });
}
