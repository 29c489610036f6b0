import { expectAnyUser, type Expectations } from '../expectation';

export const expectations: Expectations = {
  'GET /towns': expectAnyUser(() => ({ query: { q: 'Athens' } })),
};
