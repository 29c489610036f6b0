import { useMutation } from '@tanstack/react-query';
import { updateComment } from '../../services/comments';
import { updateReply } from '../../services/forum';
import { updatePost } from '../../services/posts';

export type EditableType = 'post' | 'comment' | 'reply';

const TEXT_UPDATERS: Record<EditableType, (id: string, text: string) => Promise<unknown>> = {
  post: (id, text) => updatePost(id, { text }),
  comment: (id, text) => updateComment(id, { text }),
  reply: (id, body) => updateReply(id, { body }),
};

export function useUpdateText(type: EditableType, id: string) {
  return useMutation({ mutationFn: (text: string) => TEXT_UPDATERS[type](id, text) });
}
