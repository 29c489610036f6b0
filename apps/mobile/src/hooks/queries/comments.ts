import type { OutgoingMessage } from '../../components';
import {
  createComment,
  deleteComment,
  fetchComments,
  updateComment,
} from '../../services/comments';
import { useLiveInvalidation } from '../useLiveInvalidation';
import { useAppMutation } from '../useAppMutation';
import { POST_QUERIES } from './query-groups';
import { useAnchoredQuery } from '../community/useAnchoredQuery';

/** The garden page or the post that comments belong to. */
export interface CommentThread {
  type: 'garden' | 'post';
  id: string;
}

function getCommentParent({ type, id }: CommentThread) {
  return type === 'post' ? { postId: id } : { gardenId: id };
}

/** Newest first. */
export function useComments(thread: CommentThread, initialCommentId?: string) {
  const queryKey = ['comments', thread] as const;
  useLiveInvalidation(
    `${thread.type}:${thread.id}`,
    queryKey,
    (event) => event.type === 'commentChanged' && (event.postId ?? event.gardenId) === thread.id,
  );
  return useAnchoredQuery(
    queryKey,
    (cursor, anchorId) => fetchComments(getCommentParent(thread), cursor, anchorId),
    initialCommentId,
  );
}

export function useCreateComment(thread: CommentThread) {
  return useAppMutation({
    mutationFn: async ({ text, idempotencyKey }: OutgoingMessage) => {
      const comment = await createComment({ ...getCommentParent(thread), text }, idempotencyKey);
      return comment.text === text ? comment : updateComment(comment.id, { text });
    },
    invalidates: thread.type === 'post' ? ['comments', ...POST_QUERIES] : ['comments'],
  });
}

export function useDeleteComment(commentId: string) {
  return useAppMutation({
    mutationFn: () => deleteComment(commentId),
    invalidates: ['comments', ...POST_QUERIES],
    hasInlineError: true,
  });
}
