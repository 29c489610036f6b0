import type { Comment } from '@plotling/contract';
import { useDeleteComment } from '../../hooks/queries/comments';
import { useUser } from '../../hooks/queries/user';
import { MessageCard } from './MessageCard';

export function CommentCard({ comment }: { comment: Comment }) {
  const deleteComment = useDeleteComment(comment.id);
  const isInOwnGarden = useUser().data?.gardenId === comment.gardenId;

  return (
    <MessageCard
      type="comment"
      message={comment}
      text={comment.text}
      deletion={deleteComment}
      canDelete={isInOwnGarden}
    />
  );
}
