import type {
  AnchoredPage,
  Comment,
  CommentParent,
  CreateCommentInput,
  UpdateCommentInput,
} from '@plotling/contract';
import { callApi, type Cursor } from './call-api';

export function fetchComments(
  parent: CommentParent,
  cursor: Cursor,
  anchorId?: string,
): Promise<AnchoredPage<Comment>> {
  return callApi('GET /comments', { query: { ...parent, cursor, anchorId } });
}

export function createComment(input: CreateCommentInput, idempotencyKey: string): Promise<Comment> {
  return callApi('POST /comments', { body: input, idempotencyKey });
}

export function updateComment(commentId: string, input: UpdateCommentInput): Promise<Comment> {
  return callApi('PATCH /comments/:id', { params: { id: commentId }, body: input });
}

export async function deleteComment(commentId: string): Promise<void> {
  await callApi('DELETE /comments/:id', { params: { id: commentId } });
}
