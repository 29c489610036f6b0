import {
  allowUsers,
  canFindGarden,
  canSeeGarden,
  expectAnyUser,
  expectOwnerOnly,
  type Expectations,
} from '../expectation';
import { MARKERS } from '../scenario';

export const expectations: Expectations = {
  'POST /gardens': {
    status: allowUsers(() => false, 409),
    prepareRequest: () => ({ body: { name: 'Second', soilType: 'loam', lat: 51.34, lng: 12.37 } }),
  },
  'GET /gardens': {
    ...expectAnyUser(() => ({ query: { q: MARKERS.gardenName } })),
    contains: { text: MARKERS.gardenName, audience: canFindGarden },
  },
  'GET /gardens/suggestions': {
    ...expectAnyUser(),
    contains: {
      text: MARKERS.gardenName,
      audience: (role, visibility) =>
        visibility === 'public' && ['stranger', 'moderator'].includes(role),
    },
  },
  'GET /gardens/{id}': {
    status: allowUsers(canFindGarden),
    prepareRequest: ({ gardenId }) => ({ params: { id: gardenId } }),
    contains: { text: MARKERS.gardenContent, audience: canSeeGarden },
  },
  'PATCH /gardens/{id}': expectOwnerOnly(({ gardenId }) => ({
    params: { id: gardenId },
    body: { soilType: 'silt' },
  })),
};
