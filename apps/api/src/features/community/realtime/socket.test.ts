import { SOCKET_CLOSE_CODES } from '@plotling/contract';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import {
  addApprovedFollower,
  addComment,
  addPost,
  addReply,
  addReports,
  addTopic,
  createMember,
  createMembers,
} from '../../../../../../test/support/community-fixtures';
import { getFreePort } from '../../../../../../test/support/free-port';
import {
  addPlant,
  completeTask,
  listOpenWaterings,
} from '../../../../../../test/support/garden-fixtures';
import { startSuiteServer } from '../../../../../../test/support/suite-server';
import { connectSocket, openSocket } from '../../../../../../test/support/test-socket';
import { startServer } from '../../../server';
import { publishGardenChange } from '../garden-pages/garden.events';

const server = await startSuiteServer();
const reporters = await createMembers(server, 3);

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

test.each([
  ['score', async (owner) => completeTask(owner, (await listOpenWaterings(owner))[0])],
  ['plant count', (owner, plant) => owner.patch(`/plants/${plant.id}`, { status: 'dead' })],
])("a change of a garden's %s reaches its viewer", async (_name, applyChange) => {
  const { owner, gardenId, client } = await createViewedGarden();
  const plant = await addPlant(owner);
  await client.readEvents();

  await applyChange(owner, plant);

  expect(await client.readEvents()).toEqual([{ type: 'achievementsChanged', gardenId }]);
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
  await client.readEvents();

  await addComment(blocked, { gardenId });

  expect(await client.readEvents()).toEqual([]);
});

describe.each([
  ['the feed', () => 'feed'],
  ['a post', (post) => `post:${post.id}`],
  ['a garden page', (post) => `garden:${post.gardenId}`],
])('a follower who has %s open', (_screen, getChannel) => {
  test.each([
    [
      'the garden turns private',
      'accessChanged',
      ({ owner, post }) => owner.patch(`/gardens/${post.gardenId}`, { visibility: 'private' }),
    ],
    [
      'the owner blocks them',
      'accessChanged',
      ({ owner, follower }) => owner.put(`/blocks/${follower.userId}`),
    ],
    ['the owner deletes their account', 'accessChanged', ({ owner }) => owner.delete('/me')],
    ['the post is deleted', 'postChanged', ({ owner, post }) => owner.delete(`/posts/${post.id}`)],
    [
      'the post is edited',
      'postChanged',
      ({ owner, post }) => owner.patch(`/posts/${post.id}`, { text: 'Edited' }),
    ],
    [
      'reports hide the post',
      'postChanged',
      ({ post }) => addReports(reporters, { targetType: 'post', targetId: post.id }),
    ],
    [
      'the post gets a comment',
      'commentChanged',
      ({ owner, post }) => addComment(owner, { postId: post.id }),
    ],
  ])('is told when %s', async (_change, expectedType, applyChange) => {
    const owner = await createMember(server);
    const [follower] = reporters;
    const post = await addPost(owner);
    await follower.put(`/follows/${post.gardenId}`);
    const client = await connectSocket(server, follower, [getChannel(post)]);
    onTestFinished(() => client.socket.close());
    await client.readEvents();

    await applyChange({ owner, follower, post });

    expect((await client.readEvents()).map((event) => event.type)).toContain(expectedType);
  });
});

test('a new post reaches the feed of a follower and of nobody else', async () => {
  const [owner, follower, stranger] = await createMembers(server, 3);
  await follower.put(`/follows/${owner.garden.id}`);
  const followerClient = await connectSocket(server, follower, ['feed']);
  const strangerClient = await connectSocket(server, stranger, ['feed']);

  await addPost(owner);

  expect(await followerClient.readEvents()).toMatchObject([
    { type: 'postChanged', change: 'created' },
  ]);
  expect(await strangerClient.readEvents()).toEqual([]);
});

test('a blocked visitor who never followed gets accessChanged', async () => {
  const { owner, viewer, client } = await createViewedGarden();

  await owner.put(`/blocks/${viewer.userId}`);

  expect(await client.readEvents()).toEqual([{ type: 'accessChanged' }]);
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
