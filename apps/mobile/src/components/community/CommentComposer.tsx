import { LIMITS } from '@plotling/contract';
import { useTranslation } from 'react-i18next';
import { useCreateComment, type CommentThread } from '../../hooks/queries/comments';
import { CommunityComposer } from './CommunityComposer';

export function CommentComposer({
  thread,
  onSent,
}: {
  thread: CommentThread;
  onSent(commentId: string): void;
}) {
  const { t } = useTranslation('community');
  const createComment = useCreateComment(thread);

  return (
    <CommunityComposer
      draftKey={`${thread.type}:${thread.id}`}
      label={t('comments.write')}
      maxLength={LIMITS.commentLength}
      onSend={(message) =>
        createComment.mutateAsync(message, { onSuccess: ({ id }) => onSent(id) })
      }
    />
  );
}
