import { expectAnyUser, type Expectations } from '../expectation';

export const expectations: Expectations = {
  'GET /home': expectAnyUser(),
};
