import { expect, test } from 'vitest';
import {
  addApprovedFollower,
  addPost,
  createMember,
  createMembers,
  listItems,
} from '../../../../../../test/support/community-fixtures';
import { startSuiteServer } from '../../../../../../test/support/suite-server';

const server = await startSuiteServer();

async function createFollowRequest() {
  const owner = await createMember(server, { visibility: 'followers' });
  const follower = await createMember(server);
  const post = await addPost(owner);
  const page = await follower.put(`/follows/${owner.garden.id}`);
  return { owner, follower, post, page };
}

test('a follow request reveals only the names', async () => {
  const { owner, follower, page } = await createFollowRequest();

  expect(page).toEqual({
    access: 'locked',
    followState: 'requested',
    id: owner.garden.id,
    name: 'Back garden',
    ownerId: owner.userId,
    ownerName: 'Robin',
    visibility: 'followers',
  });
  expect(await listItems(follower, '/feed')).toEqual([]);
});

test('a repeated request notifies the owner once', async () => {
  const { owner, follower } = await createFollowRequest();

  await follower.put(`/follows/${owner.garden.id}`);

  expect(await listItems(owner, '/followers?state=requested')).toMatchObject([
    { id: follower.userId },
  ]);
  expect(await listItems(owner, '/activity')).toMatchObject([{ kind: 'followRequest' }]);
});

test("approval adds the garden's posts to the feed", async () => {
  const { owner, follower, post } = await createFollowRequest();

  await owner.put(`/followers/${follower.userId}`);

  expect(await listItems(follower, '/feed')).toEqual([post]);
});

test('approval notifies the follower', async () => {
  const { owner, follower } = await createFollowRequest();

  await owner.put(`/followers/${follower.userId}`);

  expect(await listItems(follower, '/activity')).toMatchObject([{ kind: 'followApproved' }]);
});

test('a removed follower loses access', async () => {
  const { owner, follower, post } = await createFollowRequest();
  await owner.put(`/followers/${follower.userId}`);

  await owner.delete(`/followers/${follower.userId}`);

  await expect(follower.get(`/posts/${post.id}`)).rejects.toMatchObject({ status: 404 });
});

test('a withdrawn request leaves no activity', async () => {
  const { owner, follower } = await createFollowRequest();

  await follower.delete(`/follows/${owner.garden.id}`);

  expect(await owner.get('/activity')).toMatchObject({ items: [], unreadCount: 0 });
});

test('leaving public turns followers who were never approved into requests', async () => {
  const [owner, approved, unapproved] = await createMembers(server, 3);
  const path = `/gardens/${owner.garden.id}`;
  await addApprovedFollower(owner, approved);
  await unapproved.put(`/follows/${owner.garden.id}`);

  const garden = await owner.patch(path, { visibility: 'followers' });

  expect(garden).toMatchObject({ followerCount: 1, followRequestCount: 1 });
  expect(await unapproved.get(path)).toMatchObject({ access: 'locked', followState: 'requested' });
});

test.each([
  [true, { access: 'visitor', followState: 'following' }],
  [false, { access: 'locked', followState: 'none' }],
])(
  'leaving public with keepFollowers %s leaves no request',
  async (keepFollowers, expectedPage) => {
    const [owner, follower] = await createMembers(server, 2);
    const path = `/gardens/${owner.garden.id}`;
    await follower.put(`/follows/${owner.garden.id}`);

    await owner.patch(path, { visibility: 'followers', keepFollowers });

    expect(await follower.get(path)).toMatchObject(expectedPage);
  },
);
