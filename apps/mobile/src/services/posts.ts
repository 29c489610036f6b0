import type { CreatePostInput, Page, Post, PostQuery, UpdatePostInput } from '@plotling/contract';
import { callApi, type Cursor } from './call-api';

export type PostFilter = Pick<PostQuery, 'gardenId' | 'kind'>;

export function fetchFeed(cursor: Cursor): Promise<Page<Post>> {
  return callApi('GET /feed', { query: { cursor } });
}

export function fetchGardenPosts(filter: PostFilter, cursor: Cursor): Promise<Page<Post>> {
  return callApi('GET /posts', { query: { ...filter, cursor } });
}

export function fetchPost(postId: string): Promise<Post> {
  return callApi('GET /posts/:id', { params: { id: postId } });
}

export function createPost(input: CreatePostInput, idempotencyKey: string): Promise<Post> {
  return callApi('POST /posts', { body: input, idempotencyKey });
}

export function updatePost(postId: string, input: UpdatePostInput): Promise<Post> {
  return callApi('PATCH /posts/:id', { params: { id: postId }, body: input });
}

export async function deletePost(postId: string): Promise<void> {
  await callApi('DELETE /posts/:id', { params: { id: postId } });
}
