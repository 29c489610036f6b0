import { uploadTestPhoto } from '../../support/diagnosis-fixtures';
import { addListing } from '../../support/listing-fixtures';
import {
  allowOtherUsers,
  allowUsers,
  expectAnyUser,
  expectOwnerOnly,
  isOwner,
  isThreadParticipant,
  isUnblocked,
  type Expectations,
} from '../expectation';
import { MARKERS, type Scenario } from '../scenario';

const selectListing = ({ listing }: Scenario) => ({ params: { id: listing.id } });
const selectThread = ({ thread }: Scenario) => ({ params: { id: thread.id } });
const containsListing = { text: MARKERS.listingContent, audience: isUnblocked };
const containsMessage = { text: MARKERS.threadContent, audience: isThreadParticipant };
const threadRoute = { status: allowUsers(isThreadParticipant), prepareRequest: selectThread };

export const expectations: Expectations = {
  'GET /listings': { ...expectAnyUser(), contains: containsListing },
  'GET /me/listings': { ...expectAnyUser(), contains: { ...containsListing, audience: isOwner } },
  'POST /listings': expectOwnerOnly(async ({ owner }) => ({
    body: { type: 'help', title: 'Hedge', body: '', photoId: (await uploadTestPhoto(owner)).id },
  })),
  'GET /listings/{id}': {
    status: allowUsers(isUnblocked),
    prepareRequest: selectListing,
    contains: containsListing,
  },
  'PATCH /listings/{id}': expectOwnerOnly((scenario) => ({
    ...selectListing(scenario),
    body: { state: 'open' },
  })),
  'POST /listings/{id}/renew': expectOwnerOnly(selectListing),
  'DELETE /listings/{id}': expectOwnerOnly(async ({ owner }) => ({
    params: { id: (await addListing(owner)).id },
  })),
  'PUT /listings/{id}/thread': {
    status: allowOtherUsers(isUnblocked),
    prepareRequest: selectListing,
  },
  'GET /threads': { ...expectAnyUser(), contains: containsMessage },
  'GET /threads/{id}': { ...threadRoute, contains: containsMessage },
  'GET /threads/{id}/messages': { ...threadRoute, contains: containsMessage },
  'POST /threads/{id}/messages': {
    ...threadRoute,
    prepareRequest: (scenario) => ({
      ...selectThread(scenario),
      body: { text: MARKERS.threadContent },
    }),
  },
  'POST /threads/{id}/read': threadRoute,
};
