import { allowOtherUsers, canSeeGarden, expectAnyUser, type Expectations } from '../expectation';

export const expectations: Expectations = {
  'PUT /ratings/{gardenId}': {
    status: allowOtherUsers(canSeeGarden),
    prepareRequest: ({ gardenId }) => ({ params: { gardenId }, body: { stars: 5 } }),
  },
  'DELETE /ratings/{gardenId}': expectAnyUser(({ gardenId }) => ({ params: { gardenId } })),
};
