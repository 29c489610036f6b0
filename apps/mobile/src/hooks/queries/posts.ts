import type { CreatePostInput, Garden } from '@plotling/contract';
import { useQuery } from '@tanstack/react-query';
import { updateGarden } from '../../services/gardens';
import {
  createPost,
  deletePost,
  fetchFeed,
  fetchGardenPosts,
  fetchPost,
  type PostFilter,
} from '../../services/posts';
import { LIVE_QUERY_OPTIONS } from '../../offline/query-client';
import type { DraftPhoto } from '../../utils/local-photo';
import { useIdempotentRequest } from '../useIdempotentRequest';
import { useLiveInvalidation } from '../useLiveInvalidation';
import { usePagedQuery } from '../usePagedQuery';
import { usePhotoIdResolver } from '../usePhotoIdResolver';
import { useAppMutation } from '../useAppMutation';
import { GARDEN_PROFILE_QUERIES, POST_QUERIES } from './query-groups';

export type Audience = Pick<Garden, 'visibility' | 'showOnMap'>;

interface PostDraft extends Pick<CreatePostInput, 'kind' | 'text'> {
  photos: DraftPhoto[];
  /** Saved on the garden before the post is created. */
  audience?: Audience;
}

const postKeys = {
  all: ['posts'] as const,
  feed: ['posts', 'feed'] as const,
  list: (filter: PostFilter) => ['posts', 'list', filter] as const,
  detail: (postId: string) => ['posts', 'detail', postId] as const,
};

export function useFeed() {
  return usePagedQuery(postKeys.feed, fetchFeed);
}

export function useGardenPosts(filter: PostFilter) {
  const queryKey = postKeys.list(filter);
  useLiveInvalidation(
    `garden:${filter.gardenId}`,
    queryKey,
    (event) => event.type === 'postChanged' && event.gardenId === filter.gardenId,
  );
  return usePagedQuery(queryKey, (cursor) => fetchGardenPosts(filter, cursor));
}

/** Also keeps the post's card in the lists up to date. */
export function usePost(postId: string) {
  const queryKey = postKeys.detail(postId);
  useLiveInvalidation(
    `post:${postId}`,
    postKeys.all,
    (event) => 'postId' in event && event.postId === postId,
  );
  return useQuery({ queryKey, queryFn: () => fetchPost(postId), ...LIVE_QUERY_OPTIONS });
}

export function useCreatePost(gardenId: string) {
  const sendPost = useIdempotentRequest(createPost);
  const resolvePhotoIds = usePhotoIdResolver('story');
  return useAppMutation({
    mutationFn: async ({ photos, audience, ...input }: PostDraft) => {
      const photoIds = await resolvePhotoIds(photos);
      if (audience) await updateGarden(gardenId, audience);
      return sendPost({ ...input, photoIds });
    },
    invalidates: GARDEN_PROFILE_QUERIES,
  });
}

export function useDeletePost(postId: string) {
  return useAppMutation({
    mutationFn: () => deletePost(postId),
    invalidates: [...POST_QUERIES, 'gardenPages', 'mapPins', 'progress'],
    hasInlineError: true,
  });
}
