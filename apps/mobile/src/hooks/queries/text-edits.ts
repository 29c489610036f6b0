import { updateComment } from '../../services/comments';
import { updateReply } from '../../services/forum';
import { updatePost } from '../../services/posts';
import type { QueryTargets } from '../../types/query-keys';
import { useAppMutation } from '../useAppMutation';
import { POST_QUERIES } from './query-groups';

export type EditableType = 'post' | 'comment' | 'reply';

const TEXT_UPDATERS: Record<EditableType, (id: string, text: string) => Promise<unknown>> = {
  post: (id, text) => updatePost(id, { text }),
  comment: (id, text) => updateComment(id, { text }),
  reply: (id, body) => updateReply(id, { body }),
};

const EDITED_QUERIES: Record<EditableType, QueryTargets> = {
  post: [...POST_QUERIES, 'mapPins'],
  comment: ['comments'],
  reply: ['forum'],
};

export function useUpdateText(type: EditableType, id: string) {
  return useAppMutation({
    mutationFn: (text: string) => TEXT_UPDATERS[type](id, text),
    invalidates: EDITED_QUERIES[type],
  });
}
