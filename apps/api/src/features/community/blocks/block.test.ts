import { describe, expect, test } from 'vitest';
import {
  addComment,
  addPost,
  addReply,
  addReports,
  addTopic,
  createMembers,
  listItems,
} from '../../../../../../test/support/community-fixtures';
import { startSuiteServer } from '../../../../../../test/support/suite-server';

const server = await startSuiteServer();

describe.each(['viewer', 'author'])('a block by the %s', (blockerRole) => {
  function addBlock(viewer, author) {
    const [blocker, blocked] = blockerRole === 'viewer' ? [viewer, author] : [author, viewer];
    return blocker.put(`/blocks/${blocked.userId}`);
  }

  test("hides comments and replies on a third user's garden and topic", async () => {
    const [viewer, author, host] = await createMembers(server, 3);
    const topic = await addTopic(host);
    await addReply(author, topic.id);
    await addComment(author, { gardenId: host.garden.id });

    await addBlock(viewer, author);

    expect(await listItems(viewer, `/forum/${topic.id}/replies`)).toEqual([]);
    expect(await listItems(viewer, `/comments?gardenId=${host.garden.id}`)).toEqual([]);
  });

  test("leaves the author's replies out of the viewer's reply count only", async () => {
    const [viewer, author, host] = await createMembers(server, 3);
    const topic = await addTopic(host);
    await addReply(author, topic.id);
    await addReply(host, topic.id);

    await addBlock(viewer, author);

    expect(await viewer.get(`/forum/${topic.id}`)).toMatchObject({ replyCount: 1 });
    expect(await host.get(`/forum/${topic.id}`)).toMatchObject({ replyCount: 2 });
  });

  test("leaves the author's comments out of the viewer's comment count only", async () => {
    const [viewer, author, host] = await createMembers(server, 3);
    const post = await addPost(host);
    await addComment(author, { postId: post.id });
    await addComment(host, { postId: post.id });

    await addBlock(viewer, author);

    expect(await viewer.get(`/posts/${post.id}`)).toMatchObject({ commentCount: 1 });
    expect(await host.get(`/posts/${post.id}`)).toMatchObject({ commentCount: 2 });
  });

  test("leaves the author's comments on the viewer's post out of everyone's count", async () => {
    const [viewer, author, visitor] = await createMembers(server, 3);
    const post = await addPost(viewer);
    await addComment(author, { postId: post.id });

    await addBlock(viewer, author);

    expect(await visitor.get(`/posts/${post.id}`)).toMatchObject({ commentCount: 0 });
  });

  test("hides the author's comments in the viewer's garden from everyone", async () => {
    const [viewer, author, visitor] = await createMembers(server, 3);
    await addComment(author, { gardenId: viewer.garden.id });

    await addBlock(viewer, author);

    expect(await listItems(visitor, `/comments?gardenId=${viewer.garden.id}`)).toEqual([]);
  });

  test("removes the author's follow", async () => {
    const [viewer, author] = await createMembers(server, 2);
    await author.put(`/follows/${viewer.garden.id}`);

    await addBlock(viewer, author);

    expect(await listItems(viewer, '/followers')).toEqual([]);
  });

  test("removes the author from the viewer's activity", async () => {
    const [viewer, author] = await createMembers(server, 2);
    await addComment(author, { gardenId: viewer.garden.id });

    await addBlock(viewer, author);

    expect(await listItems(viewer, '/activity')).toEqual([]);
  });
});

test('a reply that is both hidden and blocked is subtracted from the count once', async () => {
  const [viewer, author, ...reporters] = await createMembers(server, 5);
  const topic = await addTopic(viewer, { category: 'soil' });
  await addReply(viewer, topic.id);
  const reply = await addReply(author, topic.id);
  await addReports(reporters, { targetType: 'reply', targetId: reply.id });

  await viewer.put(`/blocks/${author.userId}`);

  expect(await listItems(viewer, '/forum?category=soil')).toMatchObject([{ replyCount: 1 }]);
});

test('only the blocker can remove a block', async () => {
  const [blocker, blocked] = await createMembers(server, 2);
  const getGarden = () => blocked.get(`/gardens/${blocker.garden.id}`);
  await blocker.put(`/blocks/${blocked.userId}`);

  await blocked.delete(`/blocks/${blocker.userId}`);
  await expect(getGarden()).rejects.toMatchObject({ status: 404 });

  await blocker.delete(`/blocks/${blocked.userId}`);
  expect(await getGarden()).toMatchObject({ access: 'visitor' });
});
