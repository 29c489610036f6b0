import { addComment } from '../../support/community-fixtures';
import { allowUsers, canSeeGarden, expectOwnerOnly, type Expectations } from '../expectation';
import { MARKERS } from '../scenario';

const text = MARKERS.gardenContent;

export const expectations: Expectations = {
  'GET /comments': {
    status: allowUsers(canSeeGarden),
    prepareRequest: ({ post }) => ({ query: { postId: post.id } }),
    contains: { text, audience: canSeeGarden },
  },
  'POST /comments': {
    status: allowUsers(canSeeGarden),
    prepareRequest: ({ gardenId }) => ({ body: { gardenId, text } }),
  },
  'PATCH /comments/{id}': expectOwnerOnly(({ comment }) => ({
    params: { id: comment.id },
    body: { text },
  })),
  'DELETE /comments/{id}': expectOwnerOnly(async ({ owner, gardenId }) => ({
    params: { id: (await addComment(owner, { gardenId })).id },
  })),
};
