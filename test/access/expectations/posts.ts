import { addPost } from '../../support/community-fixtures';
import {
  allowUsers,
  canSeeGarden,
  expectAnyUser,
  expectOwnerOnly,
  isActiveFollower,
  type Expectations,
} from '../expectation';
import { MARKERS } from '../scenario';

const text = MARKERS.gardenContent;

export const expectations: Expectations = {
  'GET /feed': {
    ...expectAnyUser(),
    contains: {
      text,
      audience: (role, visibility) => role === 'owner' || isActiveFollower(role, visibility),
    },
  },
  'GET /posts': {
    status: allowUsers(canSeeGarden),
    prepareRequest: ({ gardenId }) => ({ query: { gardenId } }),
    contains: { text, audience: canSeeGarden },
  },
  'POST /posts': expectOwnerOnly(({ sharedPhoto }) => ({
    body: { kind: 'story', text, photoIds: [sharedPhoto.id] },
  })),
  'GET /posts/{id}': {
    status: allowUsers(canSeeGarden),
    prepareRequest: ({ post }) => ({ params: { id: post.id } }),
  },
  'PATCH /posts/{id}': expectOwnerOnly(({ post }) => ({ params: { id: post.id }, body: { text } })),
  'DELETE /posts/{id}': expectOwnerOnly(async ({ owner }) => ({
    params: { id: (await addPost(owner)).id },
  })),
};
