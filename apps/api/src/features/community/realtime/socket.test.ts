import { SOCKET_CLOSE_CODES } from '@plotling/contract';
import { expect, onTestFinished, test, vi } from 'vitest';
import {
  addApprovedFollower,
  addComment,
  addReply,
  addReports,
  addTopic,
  createMember,
  createMembers,
} from '../../../../../../test/support/community-fixtures';
import { getFreePort } from '../../../../../../test/support/free-port';
import { startSuiteServer } from '../../../../../../test/support/suite-server';
import { connectSocket, openSocket } from '../../../../../../test/support/test-socket';
import { startServer } from '../../../server';
import { publishGardenChange } from '../garden-pages/garden.events';

const server = await startSuiteServer();

async function createViewedGarden(socketServer = server) {
  const [owner, viewer] = await createMembers(server, 2);
  const gardenId = owner.garden.id;
  const client = await connectSocket(socketServer, viewer, [`garden:${gardenId}`]);
  return { owner, viewer, gardenId, client };
}

test('a comment reaches a viewer on a second server, as ids only', async () => {
  const settings = { ...server.context.settings, PORT: await getFreePort() };
  const secondServer = await startServer({ ...server.context, settings });
  onTestFinished(() => secondServer.close());
  const apiUrl = `http://127.0.0.1:${settings.PORT}`;
  const { owner, gardenId, client } = await createViewedGarden({ ...secondServer, apiUrl });

  const comment = await addComment(owner, { gardenId });

  expect(await client.readEvents()).toEqual([
    { type: 'commentChanged', change: 'created', commentId: comment.id, gardenId, postId: null },
  ]);
});

test('activity reaches its user without a subscription', async () => {
  const [author, replier] = await createMembers(server, 2);
  const topic = await addTopic(author);
  const client = await connectSocket(server, author);

  await addReply(replier, topic.id);

  expect(await client.readEvents()).toEqual([{ type: 'activityChanged' }]);
});

test('a viewer gets only accessChanged once the garden is private', async () => {
  const { owner, gardenId, client } = await createViewedGarden();

  await owner.patch(`/gardens/${gardenId}`, { visibility: 'private' });
  await addComment(owner, { gardenId });

  expect(await client.readEvents()).toEqual([{ type: 'accessChanged' }]);
});

test('a viewer gets accessChanged when reports hide the garden', async () => {
  const { gardenId, client } = await createViewedGarden();

  await addReports(await createMembers(server, 3), { targetType: 'garden', targetId: gardenId });

  expect(await client.readEvents()).toEqual([{ type: 'accessChanged' }]);
});

test('a removed follower gets accessChanged, and no later event of the garden', async () => {
  const owner = await createMember(server, { visibility: 'followers' });
  const follower = await createMember(server);
  await addApprovedFollower(owner, follower);
  const client = await connectSocket(server, follower, [`garden:${owner.garden.id}`]);
  await client.readEvents();

  await owner.delete(`/followers/${follower.userId}`);
  await owner.patch(`/gardens/${owner.garden.id}`, { description: 'Roses' });

  expect(await client.readEvents()).toEqual([
    { type: 'activityChanged' },
    { type: 'accessChanged' },
  ]);
});

test("a blocked user's comment on a third garden is not delivered", async () => {
  const { viewer, gardenId, client } = await createViewedGarden();
  const blocked = await createMember(server);
  await viewer.put(`/blocks/${blocked.userId}`);

  await addComment(blocked, { gardenId });

  expect(await client.readEvents()).toEqual([]);
});

test('unsubscribing stops events', async () => {
  const { owner, gardenId, client } = await createViewedGarden();
  client.sendMessage({ type: 'unsubscribe', channel: `garden:${gardenId}` });
  client.sendMessage({ type: 'subscribe', channel: 'forum' });
  await client.readUntil('subscribed');

  await addComment(owner, { gardenId });

  expect(await client.readEvents()).toEqual([]);
});

test('one access query serves every subscriber of an event', async () => {
  const { viewer, gardenId } = await createViewedGarden();
  const clients = await Promise.all(
    Array.from({ length: 20 }, () => connectSocket(server, viewer, [`garden:${gardenId}`])),
  );
  const logQuery = vi.spyOn(server.context.database.dataSource.logger, 'logQuery');

  await publishGardenChange(server.context, { id: gardenId });
  await Promise.all(clients.map((client) => client.readUntil('gardenChanged')));

  expect(logQuery.mock.calls.filter(([sql]) => sql.includes('gardens'))).toHaveLength(1);
});

test.each([
  ['signing out', (user) => user.post('/auth/logout')],
  ['deleting the user', (user) => server.context.database.delete('users', { id: user.userId })],
])(
  '%s closes the socket',
  async (_name, endSession) => {
    const { viewer, client } = await createViewedGarden();

    await endSession(viewer);

    expect(await client.closeCode).toBe(SOCKET_CLOSE_CODES.unauthorized);
  },
  10_000,
);

test.each([
  ['an unknown token', '{"type":"authenticate","token":"x"}', SOCKET_CLOSE_CODES.unauthorized],
  [
    'subscribing first',
    '{"type":"subscribe","channel":"forum"}',
    SOCKET_CLOSE_CODES.invalidMessage,
  ],
  ['invalid JSON', '{', SOCKET_CLOSE_CODES.invalidMessage],
  ['an oversized message', 'x'.repeat(2000), 1009],
])('%s closes the socket', async (_name, message, expectedCode) => {
  const { socket, closeCode } = await openSocket(server.apiUrl);

  socket.send(message);

  expect(await closeCode).toBe(expectedCode);
});

test('after a lost LISTEN connection, sockets get resync and then events again', async () => {
  const { owner, gardenId, client } = await createViewedGarden();

  await server.context.database.query(
    `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
     WHERE datname = current_database() AND application_name = 'plotling-listener'`,
  );
  await client.readUntil('resync');
  await addComment(owner, { gardenId });

  expect(await client.readEvents()).toMatchObject([{ type: 'commentChanged' }]);
});
