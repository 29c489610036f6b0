import { addReply, addTopic } from '../../support/community-fixtures';
import { uploadTestPhoto } from '../../support/diagnosis-fixtures';
import {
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
  'PATCH /forum/replies/{id}': expectOwnerOnly(({ reply }) => ({ params: { id: reply.id }, body })),
  'DELETE /forum/replies/{id}': expectOwnerOnly(async ({ owner, topic }) => ({
    params: { id: (await addReply(owner, topic.id)).id },
  })),
};
