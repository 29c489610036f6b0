import { canDiscoverGarden, expectAnyUser, type Expectations } from '../expectation';
import { MARKERS } from '../scenario';

export const expectations: Expectations = {
  'GET /map': {
    ...expectAnyUser(() => ({ query: { zoom: '0' } })),
    contains: { text: '"lat":51.31', audience: canDiscoverGarden },
  },
  'GET /map/previews': {
    ...expectAnyUser(),
    contains: { text: MARKERS.gardenContent, audience: canDiscoverGarden },
  },
  'GET /map/config': expectAnyUser(),
};
