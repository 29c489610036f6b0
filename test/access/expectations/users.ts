import { expectAnyUser, isModerator, type Expectations } from '../expectation';

export const expectations: Expectations = {
  'GET /me': expectAnyUser(),
  'PATCH /me': {
    ...expectAnyUser(() => ({ body: { displayName: 'Robin', role: 'moderator' } })),
    contains: { text: '"role":"moderator"', audience: isModerator },
  },
  'PUT /me/community-rules': expectAnyUser(),
};
