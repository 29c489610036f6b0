import { updateComment } from '../../services/comments';
import { updateReply } from '../../services/forum';
import type { QueryTargets } from '../../types/query-keys';
import { useAppMutation } from '../useAppMutation';

export type EditableType = 'comment' | 'reply';

const TEXT_UPDATERS: Record<EditableType, (id: string, text: string) => Promise<unknown>> = {
  comment: (id, text) => updateComment(id, { text }),
  reply: (id, body) => updateReply(id, { body }),
};

const EDITED_QUERIES: Record<EditableType, QueryTargets> = {
  comment: ['comments'],
  reply: ['forum'],
};

export function useUpdateText(type: EditableType, id: string) {
  return useAppMutation({
    mutationFn: (text: string) => TEXT_UPDATERS[type](id, text),
    invalidates: EDITED_QUERIES[type],
  });
}
