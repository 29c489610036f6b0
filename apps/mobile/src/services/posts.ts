import type { CreatePostInput, Page, Post, PostQuery, UpdatePostInput } from '@plotling/contract';
import { apiClient, createIdempotentConfig, fetchPage, type Cursor } from './api-client';

export type PostFilter = Pick<PostQuery, 'gardenId' | 'kind'>;

export function fetchFeed(cursor: Cursor): Promise<Page<Post>> {
  return fetchPage('/feed', { cursor });
}

export function fetchGardenPosts(filter: PostFilter, cursor: Cursor): Promise<Page<Post>> {
  return fetchPage('/posts', { ...filter, cursor });
}

export async function fetchPost(postId: string): Promise<Post> {
  return (await apiClient.get<Post>(`/posts/${postId}`)).data;
}

export async function createPost(input: CreatePostInput, idempotencyKey: string): Promise<Post> {
  const config = createIdempotentConfig(idempotencyKey);
  return (await apiClient.post<Post>('/posts', input, config)).data;
}

export async function updatePost(postId: string, input: UpdatePostInput): Promise<Post> {
  return (await apiClient.patch<Post>(`/posts/${postId}`, input)).data;
}

export async function deletePost(postId: string): Promise<void> {
  await apiClient.delete(`/posts/${postId}`);
}
