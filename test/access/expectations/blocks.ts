import {
  allowOtherUsers,
  expectAnyUser,
  isOwner,
  isSignedIn,
  type Expectations,
} from '../expectation';
import { type Scenario } from '../scenario';

const prepareRequest = ({ owner }: Scenario) => ({ params: { userId: owner.userId } });

export const expectations: Expectations = {
  'GET /blocks': { ...expectAnyUser(), contains: { text: 'displayName', audience: isOwner } },
  'PUT /blocks/{userId}': {
    status: allowOtherUsers(isSignedIn),
    prepareRequest,
    changesRelations: true,
  },
  'DELETE /blocks/{userId}': expectAnyUser(prepareRequest),
};
