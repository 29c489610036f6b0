import { allowWithoutSession, isGardenPublic, type Expectations } from '../expectation';
import { MARKERS, type Scenario } from '../scenario';

const status = allowWithoutSession(isGardenPublic);
const prepareRequest = ({ gardenId }: Scenario) => ({ params: { id: gardenId } });

export const expectations: Expectations = {
  'GET /g/{id}': {
    status,
    prepareRequest,
    contains: { text: MARKERS.gardenContent, audience: isGardenPublic },
  },
  'GET /g/{id}/cover': { status, prepareRequest },
};
