import { expectAnyUser, type Expectations } from '../expectation';

export const expectations: Expectations = {
  'GET /activity': expectAnyUser(),
  'POST /activity/read': expectAnyUser(({ post }) => ({ body: { until: post.createdAt } })),
};
