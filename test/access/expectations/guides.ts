import { expectAnyUser, type Expectations } from '../expectation';

export const expectations: Expectations = {
  'GET /guides': expectAnyUser(),
  'GET /guides/search': expectAnyUser(() => ({ query: { q: 'compost' } })),
};
