import { expectAnyUser, expectOwnerOnly, type Expectations } from '../expectation';

export const expectations: Expectations = {
  'GET /plants/{id}/moisture': expectOwnerOnly(({ plant }) => ({ params: { id: plant.id } })),
  'GET /agenda/savings': expectAnyUser(),
};
