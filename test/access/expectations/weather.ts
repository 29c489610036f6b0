import { expectAnyUser, type Expectations } from '../expectation';

export const expectations: Expectations = {
  'GET /weather': expectAnyUser(() => ({ query: { lat: '51.34', lng: '12.37' } })),
};
