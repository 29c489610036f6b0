import { askAssistant } from '../../support/assistant-fixtures';
import { expectAnyUser, expectOwnerOnly, isOwner, type Expectations } from '../expectation';
import { MARKERS } from '../scenario';

export const expectations: Expectations = {
  'GET /assistant': expectOwnerOnly(({ plant }) => ({ query: { plantId: plant.id } })),
  'POST /assistant': expectOwnerOnly(({ plant }) => ({
    body: { text: 'How do I water it?', plantId: plant.id },
  })),
  'GET /assistant/messages': {
    ...expectAnyUser(async ({ owner }) => {
      await askAssistant(owner, MARKERS.privateData);
      return {};
    }),
    contains: { text: MARKERS.privateData, audience: isOwner },
  },
  'DELETE /assistant/messages': expectAnyUser(),
  'POST /assistant/messages/{id}/task': expectOwnerOnly(async ({ owner, plant }) => {
    const answer = await askAssistant(owner, 'How do I water it?', plant.id);
    return { params: { id: answer.id } };
  }),
  'POST /assistant/second-opinion': expectOwnerOnly(({ sharedPhoto }) => ({
    body: { photoId: sharedPhoto.id },
  })),
};
