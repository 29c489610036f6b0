import type {
  Comment,
  CommentParent,
  CreateCommentInput,
  Page,
  UpdateCommentInput,
} from '@plotling/contract';
import { apiClient, createIdempotentConfig, fetchPage, type Cursor } from './api-client';

export function fetchComments(parent: CommentParent, cursor: Cursor): Promise<Page<Comment>> {
  return fetchPage('/comments', { ...parent, cursor });
}

export async function createComment(
  input: CreateCommentInput,
  idempotencyKey: string,
): Promise<Comment> {
  const config = createIdempotentConfig(idempotencyKey);
  return (await apiClient.post<Comment>('/comments', input, config)).data;
}

export async function updateComment(
  commentId: string,
  input: UpdateCommentInput,
): Promise<Comment> {
  return (await apiClient.patch<Comment>(`/comments/${commentId}`, input)).data;
}

export async function deleteComment(commentId: string): Promise<void> {
  await apiClient.delete(`/comments/${commentId}`);
}
