import {
  addIdentificationTopic,
  addReply,
  addTopic,
  suggestSpecies,
} from '../../support/community-fixtures';
import { uploadTestPhoto } from '../../support/diagnosis-fixtures';
import {
  allowOtherUsers,
  allowUsers,
  expectAnyUser,
  expectOwnerOnly,
  isUnblocked,
  type Expectations,
} from '../expectation';
import { MARKERS, type Scenario } from '../scenario';

const status = allowUsers(isUnblocked);
const contains = { text: MARKERS.forumContent, audience: isUnblocked };
const body = { body: MARKERS.forumContent };
const prepareRequest = ({ topic }: Scenario) => ({ params: { id: topic.id } });

async function prepareSuggestion({ owner, follower }: Scenario) {
  const { id } = await addIdentificationTopic(owner, [(await uploadTestPhoto(owner)).id]);
  await suggestSpecies(follower, id, MARKERS.forumContent);
  return { params: { id }, body: { speciesName: MARKERS.forumContent } };
}

export const expectations: Expectations = {
  'GET /forum': { ...expectAnyUser(() => ({ query: { q: MARKERS.forumContent } })), contains },
  'POST /forum': expectOwnerOnly(async ({ owner }) => ({
    body: {
      ...body,
      title: 'Slugs',
      category: 'general',
      photoId: (await uploadTestPhoto(owner)).id,
    },
  })),
  'GET /forum/{id}': { status, prepareRequest, contains },
  'PATCH /forum/{id}': expectOwnerOnly(({ topic }) => ({ params: { id: topic.id }, body })),
  'DELETE /forum/{id}': expectOwnerOnly(async ({ owner }) => ({
    params: { id: (await addTopic(owner)).id },
  })),
  'GET /forum/{id}/replies': { status, prepareRequest, contains },
  'POST /forum/{id}/replies': {
    status,
    prepareRequest: ({ topic }) => ({ params: { id: topic.id }, body }),
  },
  'GET /forum/{id}/suggestions': {
    status,
    contains,
    prepareRequest: async (scenario) => ({ params: (await prepareSuggestion(scenario)).params }),
  },
  'PUT /forum/{id}/own-suggestion': {
    status: allowOtherUsers(isUnblocked),
    prepareRequest: prepareSuggestion,
  },
  'PUT /forum/{id}/accepted-suggestion': expectOwnerOnly(prepareSuggestion),
  'PATCH /forum/replies/{id}': expectOwnerOnly(({ reply }) => ({ params: { id: reply.id }, body })),
  'DELETE /forum/replies/{id}': expectOwnerOnly(async ({ owner, topic }) => ({
    params: { id: (await addReply(owner, topic.id)).id },
  })),
};
