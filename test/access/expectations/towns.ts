import { expectAnyUser, type Expectations } from '../expectation';

export const expectations: Expectations = {
  'GET /towns': expectAnyUser(() => ({ query: { q: 'Athens' } })),
  'POST /towns/nearest': expectAnyUser(() => ({ body: { lat: 37.98, lng: 23.73 } })),
};
