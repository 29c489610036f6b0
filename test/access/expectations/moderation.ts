import { addPost, addReports, addTopic } from '../../support/community-fixtures';
import {
  allowOtherUsers,
  allowUsers,
  canSeeGarden,
  isModerator,
  type Expectations,
} from '../expectation';

const status = allowUsers(isModerator, 403);

export const expectations: Expectations = {
  'POST /reports': {
    status: allowOtherUsers(canSeeGarden),
    prepareRequest: async ({ owner }) => ({
      body: { targetType: 'post', targetId: (await addPost(owner)).id, reason: 'spam' },
    }),
  },
  'GET /reports': { status },
  'POST /moderation/actions': {
    status,
    async prepareRequest({ owner, stranger }) {
      const target = { targetType: 'topic', targetId: (await addTopic(owner)).id } as const;
      await addReports([stranger], target);
      return { body: { ...target, action: 'restore' } };
    },
  },
  'GET /moderation/actions': { status },
  'GET /moderation/suspensions': { status },
  'PUT /moderation/suspensions/{userId}': {
    status,
    prepareRequest: async ({ server }) => ({
      params: { userId: (await server.signIn()).userId },
      body: { reason: 'spam', note: '' },
    }),
  },
  'DELETE /moderation/suspensions/{userId}': {
    status,
    prepareRequest: ({ owner }) => ({ params: { userId: owner.userId } }),
  },
};
