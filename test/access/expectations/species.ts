import { expectAnyUser, type Expectations } from '../expectation';

export const expectations: Expectations = {
  'GET /species': expectAnyUser(() => ({ query: { q: 'rose' } })),
  'GET /species/{name}': expectAnyUser(() => ({ params: { name: 'Solanum lycopersicum' } })),
};
