import { VISIBILITIES } from '@plotling/contract';
import { beforeAll, describe, expect, test } from 'vitest';
import { addComment, addPost, addReply, addTopic } from '../support/community-fixtures';
import { startSuiteServer } from '../support/suite-server';
import { connectSocket } from '../support/test-socket';
import { canSeeGarden, isUnblocked, ROLES } from './expectation';
import { findLeaks } from './leaks';
import { expectations, fetchRoute, getOperationsByRoute } from './routes';
import { createScenario } from './scenario';

const server = await startSuiteServer();

const operationsByRoute = await getOperationsByRoute(server);

async function sendRequest(route, request) {
  const response = await fetchRoute(server, route, request);
  return { status: response.ok ? 'success' : response.status, text: await response.text() };
}

async function callRoute(route, scenario, role) {
  const { prepareRequest, changesRelations } = expectations[route];
  const caller = scenario.users[role];
  const request = await prepareRequest?.(scenario, caller ?? scenario.stranger);
  const reply = await sendRequest(route, {
    ...request,
    token: caller && (request?.token ?? caller.token),
  });
  if (changesRelations) await scenario.resetRelations();
  return reply;
}

test('every route in the OpenAPI document has an expectation', () => {
  expect(Object.keys(expectations).toSorted()).toEqual(Object.keys(operationsByRoute).toSorted());
});

describe.each(VISIBILITIES)('a %s garden', (visibility) => {
  let scenario;
  beforeAll(async () => {
    scenario = await createScenario(server, visibility);
  });

  test.each(Object.entries(expectations))(
    '%s',
    async (route, { status, contains, hasOwnCredential }) => {
      const isAnonymous = operationsByRoute[route].security?.length === 0 && !hasOwnCredential;
      await server.context.database.query('DELETE FROM rate_limits');

      for (const role of ROLES) {
        const reply = await callRoute(route, scenario, role);

        const label = `${role} got ${reply.text.slice(0, 200)}`;
        expect(reply.status, label).toBe(status(role, visibility));
        expect(findLeaks(reply.text, scenario, isAnonymous ? 'signedOut' : role), label).toEqual(
          [],
        );
        if (contains) {
          expect(reply.text.includes(contains.text), label).toBe(
            contains.audience(role, visibility),
          );
        }
      }
    },
  );

  test.each(ROLES.filter((role) => role !== 'signedOut'))('socket events for %s', async (role) => {
    const { owner, gardenId, post } = scenario;
    const topic = await addTopic(owner);
    const channels = [
      `garden:${gardenId}`,
      `post:${post.id}`,
      `topic:${topic.id}`,
      'forum',
      'feed',
    ];
    const client = await connectSocket(server, scenario.users[role], channels);
    await client.readEvents();

    await owner.patch(`/gardens/${gardenId}`, { soilType: 'clay' });
    await addPost(owner);
    await addComment(owner, { postId: post.id });
    await addComment(owner, { gardenId });
    await addTopic(owner);
    await addReply(owner, topic.id);

    const events = await client.readEvents();
    expect(findLeaks(JSON.stringify(events), scenario, role)).toEqual([]);
    // A permitted viewer gets this event only while the owner is below the daily point cap.
    const optionalType = canSeeGarden(role, visibility) && 'achievementsChanged';
    expect(events.map((event) => event.type).filter((type) => type !== optionalType)).toEqual([
      ...(canSeeGarden(role, visibility)
        ? ['gardenChanged', 'postChanged', 'commentChanged', 'commentChanged']
        : []),
      ...(isUnblocked(role, visibility) ? ['topicChanged', 'replyChanged'] : []),
    ]);
  });
});
