import path from 'node:path';
import { addHolidayLink } from '../../support/holiday-fixtures';
import type { TestGardener } from '../../support/test-server';
import { allowWithoutSession, expectAnyUser, isOwner, type Expectations } from '../expectation';
import { MARKERS, type Scenario } from '../scenario';

/** Only the owner has the link's token. Other callers try their session's token in its place. */
async function prepareRoundRequest({ owner, plant }: Scenario, caller: TestGardener) {
  const { url } = await addHolidayLink(owner);
  return { params: { token: caller === owner ? path.basename(url) : caller.token, id: plant.id } };
}

const roundExpectation = {
  status: allowWithoutSession(isOwner),
  prepareRequest: prepareRoundRequest,
  hasOwnCredential: true,
};

export const expectations: Expectations = {
  'GET /holiday-link': {
    ...expectAnyUser(async ({ owner }) => {
      await addHolidayLink(owner);
      return {};
    }),
    contains: { text: 'startsOn', audience: isOwner },
  },
  'PUT /holiday-link': expectAnyUser(({ owner }) => ({
    body: { startsOn: owner.getDate(), endsOn: owner.getDate(6) },
  })),
  'DELETE /holiday-link': expectAnyUser(),
  'GET /h/{token}': {
    ...roundExpectation,
    contains: { text: MARKERS.privateData, audience: isOwner },
  },
  'POST /h/{token}': {
    ...roundExpectation,
    status: (role) => (role === 'owner' ? 303 : 404),
    prepareRequest: async (scenario, caller) => ({
      ...(await prepareRoundRequest(scenario, caller)),
      body: { action: 'undo', taskIds: scenario.plant.id },
    }),
  },
  'GET /h/{token}/plants/{id}/photo': roundExpectation,
};
