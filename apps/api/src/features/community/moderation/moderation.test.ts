import { describe, expect, test } from 'vitest';
import { downloadExport } from '../../../../../../test/account/export-archive';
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
import {
  addListing,
  addMessage,
  openThread,
} from '../../../../../../test/support/listing-fixtures';
import { addPlant } from '../../../../../../test/support/garden-fixtures';
import { addHolidayLink } from '../../../../../../test/support/holiday-fixtures';
import { startSuiteServer } from '../../../../../../test/support/suite-server';
import { connectSocket } from '../../../../../../test/support/test-socket';

const server = await startSuiteServer();
const moderator = await createModerator(server);
const [reader, ...reporters] = await createMembers(server, 4);

/** Each creates a record and returns it with the path of a list that shows it. */
const TARGET_FACTORIES = {
  garden: async (author) => [author.garden, '/gardens?q=back'],
  post: async (author) => [await addPost(author), `/posts?gardenId=${author.garden.id}`],
  listing: async (author) => [await addListing(author), '/listings'],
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

test('a repeated report of restored content is answered as reviewed', async () => {
  const { target } = await createTarget();
  await addReports([reader], target);
  await restoreTarget(target);

  expect(await reader.post('/reports', { ...target, reason: 'spam' })).toEqual({
    state: 'dismissed',
  });
});

test('reports give a moderator one unread notice', async () => {
  const newModerator = await createModerator(server);

  await addReports([reader], (await createTarget()).target);
  await addReports([reader], (await createTarget()).target);

  expect(await listItems(newModerator, '/activity')).toMatchObject([{ kind: 'reviewRequested' }]);
});

test("a report reaches a moderator's open queue", async () => {
  const client = await connectSocket(server, moderator);

  await addReports([reader], (await createTarget()).target);

  expect(await client.readEvents()).toContainEqual({ type: 'moderationChanged' });
});

test('a post that was restored by mistake can be hidden again', async () => {
  const { target, isVisible } = await createTarget();
  await addReports(reporters, target);
  await restoreTarget(target);

  await hideTarget(target);

  expect(await isVisible()).toBe(false);
  expect(await listForTarget('/moderation/actions', target)).toMatchObject([
    { isLatest: true },
    { isLatest: false },
    { isLatest: false },
  ]);
});

test('the notice of a restored comment names its post', async () => {
  const author = await createMember(server);
  const post = await addPost(reader);
  const target = {
    targetType: 'comment',
    targetId: (await addComment(author, { postId: post.id })).id,
  };
  await addReports(reporters, target);

  await restoreTarget(target);

  expect(await listItems(author, '/activity')).toMatchObject([
    {
      kind: 'contentRestored',
      subjectId: target.targetId,
      details: { parent: { type: 'post', id: post.id } },
    },
  ]);
});

describe('a suspended user', () => {
  const suspension = { reason: 'abuse', note: 'Insults in the forum' };
  const suspendUser = ({ userId }) =>
    moderator.put(`/moderation/suspensions/${userId}`, suspension);
  const reinstateUser = ({ userId }) => moderator.delete(`/moderation/suspensions/${userId}`);

  async function createSuspendedUser() {
    const user = await createMember(server);
    await suspendUser(user);
    return user;
  }

  test('reads the reason', async () => {
    const user = await createSuspendedUser();

    expect(await user.get('/me')).toMatchObject({ suspension });
    expect(await listItems(user, '/activity')).toMatchObject([
      { kind: 'suspended', excerpt: suspension.note },
    ]);
  });

  test('is listed for moderators', async () => {
    const user = await createSuspendedUser();

    expect(await listItems(moderator, '/moderation/suspensions')).toContainEqual(
      expect.objectContaining({ id: user.userId, ...suspension }),
    );
  });

  test.each([
    ['post', (user) => addPost(user)],
    ['comment', (user) => addComment(user, { gardenId: reader.garden.id })],
    ['start a topic', (user) => addTopic(user)],
    ['list a cutting', (user) => addListing(user)],
    ['open a thread', async (user) => openThread(user, (await addListing(reader)).id)],
    ['follow', (user) => user.put(`/follows/${reader.garden.id}`)],
    ['rate', (user) => user.put(`/ratings/${reader.garden.id}`, { stars: 1 })],
    ['report', (user) => addReports([user], { targetType: 'garden', targetId: reader.garden.id })],
    ['reply', async (user) => addReply(user, (await addTopic(reader)).id)],
    [
      'suggest a species',
      async (user) =>
        user.put(`/forum/${(await addTopic(reader)).id}/own-suggestion`, { speciesName: 'Rose' }),
    ],
    ['create a holiday link', (user) => addHolidayLink(user)],
    ['change their name', (user) => user.patch('/me', { displayName: 'Call me' })],
  ])('cannot %s', async (_action, sendRequest) => {
    await expect(sendRequest(await createSuspendedUser())).rejects.toMatchObject({
      code: 'accountSuspended',
    });
  });

  test.each([
    ['add a plant', (user) => addPlant(user)],
    ['export', (user) => downloadExport(server, user)],
    ['delete their account', (user) => user.delete('/me')],
  ])('can %s', async (_action, sendRequest) => {
    await expect(sendRequest(await createSuspendedUser())).resolves.not.toThrow();
  });

  test.each(Object.keys(TARGET_FACTORIES))(
    'has their %s hidden until reinstated',
    async (targetType) => {
      const { author, isVisible } = await createTarget(targetType);
      const isShown = () => isVisible().catch(({ code }) => code !== 'notFound');

      await suspendUser(author);
      expect(await isShown()).toBe(false);

      await reinstateUser(author);
      expect(await isShown()).toBe(true);
    },
  );

  test.each([
    ['holiday page', async (user) => (await addHolidayLink(user)).url],
    ['public page', async (user) => (await user.get(`/gardens/${user.garden.id}`)).shareUrl],
  ])('has their %s disabled until reinstated', async (_page, getPageUrl) => {
    const user = await createMember(server);
    const url = await getPageUrl(user);

    await suspendUser(user);
    expect((await fetch(url)).status).toBe(404);

    await reinstateUser(user);
    expect((await fetch(url)).status).toBe(200);
  });

  test('is not shown their disabled holiday link as valid', async () => {
    const user = await createMember(server);
    await addHolidayLink(user);

    await suspendUser(user);

    expect(await user.get('/holiday-link')).toEqual({ link: null });
  });

  test('cannot show their garden again by renaming it', async () => {
    const user = await createSuspendedUser();

    expect(await user.patch(`/gardens/${user.garden.id}`, { name: 'New name' })).toMatchObject({
      hidden: true,
    });
  });

  test('does not regain a topic that a moderator hid', async () => {
    const { author, target, isVisible } = await createTarget('topic');
    await addReports([reader], target);
    await suspendUser(author);
    await hideTarget(target);

    await reinstateUser(author);

    expect(await isVisible()).toBe(false);
  });

  test('does not regain a topic whose reports are dismissed', async () => {
    const { author, target, isVisible } = await createTarget('topic');
    await addReports([reader], target);
    await suspendUser(author);

    await restoreTarget(target);

    expect(await isVisible()).toBe(false);
  });
});

const ABUSE = 'Fuck off, neighbour';

/** Each writes `text`, and returns the record's id, a path that shows it and the request of an edit. */
const TEXT_WRITERS = {
  async post(author, text) {
    const { id, gardenId } = await addPost(author, { text });
    return [id, `/posts?gardenId=${gardenId}`, `/posts/${id}`, 'text'];
  },
  async comment(author, text) {
    const { id, postId } = await addComment(author, { postId: (await addPost(reader)).id }, text);
    return [id, `/comments?postId=${postId}`, `/comments/${id}`, 'text'];
  },
  async topic(author, title) {
    const { id } = await addTopic(author, { title });
    return [id, `/forum/${id}`, `/forum/${id}`, 'title'];
  },
  async reply(author, body) {
    const { id, topicId } = await addReply(author, (await addTopic(reader)).id, body);
    return [id, `/forum/${topicId}/replies`, `/forum/replies/${id}`, 'body'];
  },
  async listing(author, body) {
    const { id } = await addListing(author, { body });
    return [id, `/listings/${id}`, `/listings/${id}`, 'body'];
  },
  async message(author, text) {
    const thread = await openThread(author, (await addListing(reader)).id);
    return [(await addMessage(author, thread.id, text)).id, `/threads/${thread.id}/messages`];
  },
  async garden(author, name) {
    const { id } = await author.patch(`/gardens/${author.garden.id}`, { name });
    return [id, `/gardens/${id}`, `/gardens/${id}`, 'name'];
  },
  async profile(author, displayName) {
    await author.patch('/me', { displayName });
    return [author.userId, `/gardens/${author.garden.id}`, '/me', 'displayName'];
  },
};

async function writeText(targetType, text) {
  const author = await createMember(server);
  const [targetId, readPath, editPath, field] = await TEXT_WRITERS[targetType](author, text);
  async function readAsOtherUser() {
    const record = await reader.get(readPath).catch(({ code }) => code);
    const activities = (await reader.get('/activity')).items.filter(
      ({ sourceId }) => sourceId === targetId,
    );
    return JSON.stringify([record, activities]);
  }
  const editText = (newText) => author.patch(editPath, { [field]: newText });
  return { author, target: { targetType, targetId }, readAsOtherUser, editText };
}

describe.each(Object.keys(TEXT_WRITERS))('abusive text in a %s', (targetType) => {
  test('reaches only the moderators', async () => {
    const { author, target, readAsOtherUser } = await writeText(targetType, ABUSE);

    const [item] = await listForTarget('/reports', target);

    expect(await readAsOtherUser()).not.toContain(ABUSE);
    expect([item.title, item.text]).toContain(ABUSE);
    expect(await listItems(author, '/activity')).toMatchObject([{ kind: 'contentHeld' }]);
  });

  test('is shown once a moderator allows it', async () => {
    const { target, readAsOtherUser } = await writeText(targetType, ABUSE);

    await restoreTarget(target);

    expect(await readAsOtherUser()).toContain(ABUSE);
  });
});

describe.each(Object.keys(TEXT_WRITERS).filter((type) => type !== 'message'))(
  'an edit of a %s',
  (targetType) => {
    test('is held when it adds abuse', async () => {
      const { readAsOtherUser, editText } = await writeText(targetType, 'Sweet peas');

      await editText(ABUSE);

      expect(await readAsOtherUser()).not.toContain(ABUSE);
    });

    test('ends the hold when it removes the abuse', async () => {
      const { target, readAsOtherUser, editText } = await writeText(targetType, ABUSE);

      await editText('Sweet peas');

      expect(await readAsOtherUser()).toContain('Sweet peas');
      expect(await listForTarget('/reports', target)).toEqual([]);
    });
  },
);

test("a new account's link is held as spam", async () => {
  const { target } = await writeText('reply', 'Cheap seeds at https://seeds.example/offer');

  expect(await listForTarget('/reports', target)).toMatchObject([
    { holdReason: 'spam', hidden: true },
  ]);
});

test('the recipient of a held message is told once it is allowed', async () => {
  const { target } = await writeText('message', ABUSE);

  await restoreTarget(target);

  expect(await listItems(reader, '/activity')).toContainEqual(
    expect.objectContaining({ kind: 'message', sourceId: target.targetId }),
  );
});

describe('an abusive post in a private garden', () => {
  async function createPrivatePost() {
    const owner = await createMember(server, { visibility: 'private' });
    const post = await addPost(owner, { text: ABUSE });
    return { owner, target: { targetType: 'post', targetId: post.id } };
  }

  test('is not shown to moderators', async () => {
    const { target } = await createPrivatePost();

    expect(await listForTarget('/reports', target)).toEqual([]);
  });

  test('is held once the garden is shared', async () => {
    const { owner, target } = await createPrivatePost();

    await owner.patch(`/gardens/${owner.garden.id}`, { visibility: 'public' });

    expect(await listForTarget('/reports', target)).toMatchObject([{ hidden: true }]);
  });
});
