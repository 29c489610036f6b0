import type { CreatePostInput, Post, SocketEvent } from '@plotling/contract';
import { useQuery } from '@tanstack/react-query';
import {
  createPost,
  deletePost,
  fetchFeed,
  fetchGardenPosts,
  fetchPost,
  updatePost,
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
import { homeKeys, useHome } from './home';

interface PostDraft extends Pick<CreatePostInput, 'kind' | 'text' | 'audience'> {
  photos: DraftPhoto[];
}

const postKeys = {
  all: ['posts'] as const,
  feed: ['posts', 'feed'] as const,
  list: (filter: PostFilter) => ['posts', 'list', filter] as const,
  detail: (postId: string) => ['posts', 'detail', postId] as const,
};

/** Whether `event` changes a list of posts, or the garden name or comment count on one of them. */
function affectsPosts(event: SocketEvent, posts: Post[]): boolean {
  if (event.type === 'commentChanged') return posts.some((post) => post.id === event.postId);
  if (event.type === 'gardenChanged') return posts.some((post) => post.gardenId === event.gardenId);
  return event.type === 'postChanged';
}

export function useFeed() {
  const query = usePagedQuery(postKeys.feed, fetchFeed);
  useLiveInvalidation('feed', postKeys.feed, (event) => affectsPosts(event, query.items));
  return query;
}

/** Home, with its posts kept up to date. It shows no comment counts. */
export function useHomeWithLiveFeed() {
  const query = useHome();
  useLiveInvalidation(
    'feed',
    homeKeys.summary,
    (event) => event.type !== 'commentChanged' && affectsPosts(event, query.data?.feed ?? []),
  );
  return query;
}

export function useGardenPosts(filter: PostFilter) {
  const queryKey = postKeys.list(filter);
  const query = usePagedQuery(queryKey, (cursor) => fetchGardenPosts(filter, cursor));
  useLiveInvalidation(
    `garden:${filter.gardenId}`,
    queryKey,
    (event) =>
      'gardenId' in event && event.gardenId === filter.gardenId && affectsPosts(event, query.items),
  );
  return query;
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

/** An update keeps the comments that the post already has, but cannot change its kind. */
async function revisePost(post: Post, input: CreatePostInput, idempotencyKey: string) {
  const { kind, text, photoIds } = input;
  if (kind === post.kind) return updatePost(post.id, { text, photoIds });
  await deletePost(post.id);
  return createPost(input, idempotencyKey);
}

export function useCreatePost() {
  const sendPost = useIdempotentRequest(createPost, { update: revisePost });
  const resolvePhotoIds = usePhotoIdResolver('story');
  return useAppMutation({
    mutationFn: async ({ photos, ...input }: PostDraft) => {
      const photoIds = await resolvePhotoIds(photos);
      return sendPost({ ...input, photoIds });
    },
    invalidates: GARDEN_PROFILE_QUERIES,
  });
}

export function useUpdatePost(postId: string) {
  const resolvePhotoIds = usePhotoIdResolver('story');
  return useAppMutation({
    mutationFn: async ({ text, photos }: Pick<PostDraft, 'text' | 'photos'>) =>
      updatePost(postId, { text, photoIds: await resolvePhotoIds(photos) }),
    invalidates: [...POST_QUERIES, 'mapPins'],
  });
}

export function useDeletePost(postId: string) {
  return useAppMutation({
    mutationFn: () => deletePost(postId),
    invalidates: [...POST_QUERIES, 'gardenPages', 'mapPins', 'progress'],
    hasInlineError: true,
  });
}
