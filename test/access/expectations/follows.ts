import {
  allowOtherUsers,
  canFindGarden,
  expectAnyUser,
  expectOwnerOnly,
  isActiveFollower,
  isOwner,
  type Expectations,
} from '../expectation';
import { MARKERS, type Scenario } from '../scenario';

const prepareGardenRequest = ({ gardenId }: Scenario) => ({ params: { gardenId } });
const prepareFollowerRequest = ({ follower }: Scenario) => ({
  params: { userId: follower.userId },
});

export const expectations: Expectations = {
  'GET /follows': {
    ...expectAnyUser(),
    contains: { text: MARKERS.gardenName, audience: isActiveFollower },
  },
  'PUT /follows/{gardenId}': {
    status: allowOtherUsers(canFindGarden),
    prepareRequest: prepareGardenRequest,
    changesRelations: true,
  },
  'DELETE /follows/{gardenId}': { ...expectAnyUser(prepareGardenRequest), changesRelations: true },
  'GET /followers': { ...expectAnyUser(), contains: { text: 'displayName', audience: isOwner } },
  'PUT /followers/{userId}': expectOwnerOnly(prepareFollowerRequest),
  'DELETE /followers/{userId}': {
    ...expectAnyUser(prepareFollowerRequest),
    changesRelations: true,
  },
};
