import { describe, expect, test } from 'vitest';
import {
  addApprovedFollower,
  addComment,
  addPost,
  addReply,
  addReports,
  addTopic,
  createMember,
  createMembers,
  createModerator,
  listItems,
} from '../../../../../../test/support/community-fixtures';
import { startSuiteServer } from '../../../../../../test/support/suite-server';

const server = await startSuiteServer();
const moderator = await createModerator(server);
const [reader, ...reporters] = await createMembers(server, 4);

/** Each creates a record and returns it with the path of a list that shows it. */
const TARGET_FACTORIES = {
  garden: async (author) => [author.garden, '/gardens?q=back'],
  post: async (author) => [await addPost(author), `/posts?gardenId=${author.garden.id}`],
  topic: async (author) => [await addTopic(author), '/forum'],
  async comment(author) {
    const post = await addPost(reader);
    return [await addComment(author, { postId: post.id }), `/comments?postId=${post.id}`];
  },
  async reply(author) {
    const topic = await addTopic(reader);
    return [await addReply(author, topic.id), `/forum/${topic.id}/replies`];
  },
};

async function createTarget(targetType = 'post') {
  const author = await createMember(server);
  const [{ id }, listPath] = await TARGET_FACTORIES[targetType](author);
  const isVisible = async () => (await listItems(reader, listPath)).some((item) => item.id === id);
  return { author, target: { targetType, targetId: id }, isVisible };
}

async function listForTarget(path, { targetId }) {
  return (await listItems(moderator, path)).filter((item) => item.targetId === targetId);
}

const hideTarget = (target) =>
  moderator.post('/moderation/actions', { ...target, action: 'hide', reason: 'abuse' });
const restoreTarget = (target) =>
  moderator.post('/moderation/actions', { ...target, action: 'restore' });

describe.each(Object.keys(TARGET_FACTORIES))('a %s', (targetType) => {
  test('is hidden by three simultaneous reports', async () => {
    const { target, isVisible } = await createTarget(targetType);

    await addReports(reporters, target);

    expect(await isVisible()).toBe(false);
  });

  test('that reports hide gives its author a notice with the reason', async () => {
    const { author, target } = await createTarget(targetType);

    await addReports(reporters, target);

    expect(await listItems(author, '/activity')).toMatchObject([
      { kind: 'contentHidden', actor: null, details: { targetType, reason: 'spam' } },
    ]);
  });

  test('is visible once restored, with its reports dismissed', async () => {
    const { target, isVisible } = await createTarget(targetType);
    await addReports(reporters, target);

    await restoreTarget(target);

    expect(await isVisible()).toBe(true);
    expect(await listForTarget('/reports', target)).toEqual([]);
    expect(await listForTarget('/reports?state=dismissed', target)).toHaveLength(1);
  });
});

test('three reports from one account hide nothing', async () => {
  const { target, isVisible } = await createTarget();

  await addReports([reader, reader, reader], target);

  expect(await isVisible()).toBe(true);
});

test('the same accounts cannot hide a restored post again', async () => {
  const { target, isVisible } = await createTarget();
  await addReports(reporters, target);
  await restoreTarget(target);

  await addReports(reporters, target);

  expect(await isVisible()).toBe(true);
});

test('a restored post can be reported again after an edit', async () => {
  const { author, target, isVisible } = await createTarget();
  await addReports(reporters, target);
  await restoreTarget(target);
  await author.patch(`/posts/${target.targetId}`, { text: 'Buy now' });

  await addReports(reporters, target);

  expect(await isVisible()).toBe(false);
});

test('a post that a moderator hid stays visible to its author only', async () => {
  const { author, target, isVisible } = await createTarget();
  await addReports([reader], target);

  await hideTarget(target);

  expect(await isVisible()).toBe(false);
  expect(await author.get(`/posts/${target.targetId}`)).toMatchObject({ hidden: true });
});

test('confirming an automatic hide leaves the author one notice, with the final reason', async () => {
  const { author, target } = await createTarget();
  await addReports(reporters, target);

  await hideTarget(target);

  expect(await listItems(author, '/activity')).toMatchObject([{ details: { reason: 'abuse' } }]);
});

describe('a hidden post whose reporters have deleted their accounts', () => {
  async function createOrphanedTarget() {
    const { target, isVisible } = await createTarget();
    const temporaryReporters = await createMembers(server, 3);
    await addReports(temporaryReporters, target);
    await Promise.all(temporaryReporters.map((reporter) => reporter.delete('/me')));
    return { target, isVisible };
  }

  test('stays in the queue', async () => {
    const { target } = await createOrphanedTarget();

    expect(await listForTarget('/reports', target)).toMatchObject([
      { text: 'First shoots', hidden: true, reports: [] },
    ]);
  });

  test('can be restored', async () => {
    const { target, isVisible } = await createOrphanedTarget();

    await restoreTarget(target);

    expect(await isVisible()).toBe(true);
  });

  test('moves from open to actioned when a moderator keeps it hidden', async () => {
    const { target } = await createOrphanedTarget();

    await hideTarget(target);

    expect(await listForTarget('/reports', target)).toEqual([]);
    expect(await listForTarget('/reports?state=actioned', target)).toHaveLength(1);
  });
});

test.each(['/reports?state=actioned', '/moderation/actions'])(
  '%s does not name the user who reported an assistant answer',
  async (path) => {
    const reporter = await createMember(server);
    const answer = await reporter.post('/assistant', { text: 'When do I prune roses?' });
    const target = { targetType: 'answer', targetId: answer.id };
    await addReports([reporter], target);

    await hideTarget(target);

    expect(await listForTarget(path, target)).toMatchObject([
      { author: { displayName: 'Plotling', gardenId: null } },
    ]);
  },
);

test('the queue shows a comment in context, with its text before an edit', async () => {
  const { author, target } = await createTarget('comment');
  await addReports([reader], target);
  await author.patch(`/comments/${target.targetId}`, { text: 'Edited' });

  expect(await listForTarget('/reports', target)).toMatchObject([
    {
      author: { id: author.userId },
      text: 'Edited',
      contextTitle: 'Back garden',
      contextText: 'First shoots',
      reports: [{ reason: 'spam', originalText: 'Lovely' }],
    },
  ]);
});

test('the queue keeps a post that was deleted after its report', async () => {
  const { author, target } = await createTarget();
  await addReports([reader], target);

  await author.delete(`/posts/${target.targetId}`);

  expect(await listForTarget('/reports', target)).toMatchObject([
    { isDeleted: true, text: 'First shoots' },
  ]);
});

describe('a reported followers garden', () => {
  async function createReportedGarden() {
    const owner = await createMember(server, { visibility: 'followers' });
    await owner.patch(`/gardens/${owner.garden.id}`, { description: 'Roses' });
    const target = { targetType: 'garden', targetId: owner.garden.id };
    await addReports([moderator], target);
    return { owner, target };
  }

  test('shows only its name when no reporter is a follower', async () => {
    const { target } = await createReportedGarden();

    expect(await listForTarget('/reports', target)).toMatchObject([
      { title: 'Back garden', text: '', reports: [{ originalText: null }] },
    ]);
  });

  test('shows its description once a follower reports it', async () => {
    const { owner, target } = await createReportedGarden();
    await addApprovedFollower(owner, reader);

    await addReports([reader], target);

    expect(await listForTarget('/reports', target)).toMatchObject([
      { text: 'Roses', reports: [{ originalText: null }, { originalText: null }] },
    ]);
  });
});

test('a dismissed report does not show later edits', async () => {
  const { author, target } = await createTarget();
  await addReports([reader], target);
  await restoreTarget(target);

  await author.patch(`/posts/${target.targetId}`, { text: 'Edited' });

  expect(await listForTarget('/reports?state=dismissed', target)).toMatchObject([
    { text: 'First shoots' },
  ]);
});

test('the history holds each decision once, newest first', async () => {
  const { target } = await createTarget();
  await addReports(reporters, target);
  await hideTarget(target);
  await hideTarget(target);
  await restoreTarget(target);

  expect(await listForTarget('/moderation/actions', target)).toMatchObject([
    { action: 'restore', moderator: { id: moderator.userId } },
    { action: 'hide', reason: 'abuse' },
    { action: 'autoHide', moderator: null },
  ]);
});

test('a moderator cannot act on a record that nobody reported', async () => {
  const { target } = await createTarget();

  await expect(hideTarget(target)).rejects.toMatchObject({ status: 404 });
});
