import { canDiscoverGarden, expectAnyUser, type Expectations } from '../expectation';
import { MARKERS } from '../scenario';

export const expectations: Expectations = {
  'GET /progress': expectAnyUser(),
  'GET /badges/unseen': expectAnyUser(),
  'PUT /badges/{code}/seen': expectAnyUser(() => ({ params: { code: 'firstPlant' } })),
  'GET /leaderboards/{scope}': {
    ...expectAnyUser(() => ({ params: { scope: 'world' } })),
    contains: {
      text: MARKERS.gardenName,
      audience: (role, visibility) => role === 'owner' || canDiscoverGarden(role, visibility),
    },
  },
};
