import { beforeAll, describe, expect, test } from 'vitest';
import {
  addReply,
  addTopic,
  createMember,
  createMembers,
  listItems,
  MIXED_TEXT,
} from '../../../../../../test/support/community-fixtures';
import { uploadTestPhoto } from '../../../../../../test/support/diagnosis-fixtures';
import { startSuiteServer } from '../../../../../../test/support/suite-server';

const server = await startSuiteServer();

test('a topic comes back as typed, with its photo', async () => {
  const member = await createMember(server);
  const photo = await uploadTestPhoto(member);

  const topic = await addTopic(member, { title: MIXED_TEXT, body: MIXED_TEXT, photoId: photo.id });

  expect(topic).toMatchObject({ title: MIXED_TEXT, body: MIXED_TEXT, photo });
});

test.each([
  ['title', 120],
  ['body', 10_000],
])('the %s takes at most %i characters', async (field, maxLength) => {
  const member = await createMember(server);
  const text = 'x'.repeat(maxLength);

  expect(await addTopic(member, { [field]: text })).toMatchObject({ [field]: text });
  await expect(addTopic(member, { [field]: `${text}x` })).rejects.toMatchObject({ status: 400 });
});

test('replies are listed oldest first', async () => {
  const member = await createMember(server);
  const topic = await addTopic(member);
  const replies = [await addReply(member, topic.id), await addReply(member, topic.id, MIXED_TEXT)];

  expect(await listItems(member, `/forum/${topic.id}/replies?limit=1`)).toEqual(replies);
});

test('a reply moves its topic to the top of the category', async () => {
  const member = await createMember(server);
  const older = await addTopic(member, { category: 'soil' });
  const newer = await addTopic(member, { category: 'soil' });

  await addReply(member, older.id);

  expect(await listItems(member, '/forum?category=soil')).toMatchObject([
    { id: older.id },
    { id: newer.id },
  ]);
});

test("editing a reply updates its excerpt in the topic author's activity", async () => {
  const [author, replier] = await createMembers(server, 2);
  const topic = await addTopic(author);
  const reply = await addReply(replier, topic.id);

  await replier.patch(`/forum/replies/${reply.id}`, { body: 'Ducks' });

  expect(await listItems(author, '/activity')).toMatchObject([
    { kind: 'reply', subjectId: topic.id, excerpt: 'Ducks' },
  ]);
});

test('search covers the title and the edited body, without case or accents', async () => {
  const member = await createMember(server);
  const { id } = await addTopic(member, { title: 'Blattläuse' });
  await member.patch(`/forum/${id}`, { body: 'Auf der Ντομάτα' });

  expect(await listItems(member, '/forum?q=BLATTLAUS ντοματα')).toMatchObject([{ id }]);
});

test('paging returns each of 1,000 topics once, in order, despite equal timestamps', async () => {
  const member = await createMember(server);
  const expected = await server.context.database.query(
    `WITH inserted AS (
       INSERT INTO forum_topics (id, "authorId", category, title, body, "searchVector", "createdAt", "lastActiveAt")
       SELECT gen_random_uuid(), $1, 'fruit', 'Title', 'Body', '', now(), now() - index / 7 * interval '1 minute'
       FROM generate_series(1, 1000) index RETURNING *
     ) SELECT id FROM inserted ORDER BY "lastActiveAt" DESC, id DESC`,
    [member.userId],
  );

  expect(await listItems(member, '/forum?category=fruit')).toMatchObject(expected);
});

describe('a member who replied in a topic', () => {
  async function createAnsweredTopic() {
    const [author, replier, answerer] = await createMembers(server, 3);
    const topic = await addTopic(author);
    await addReply(replier, topic.id);
    return { topic, replier, answerer };
  }

  test('gets a notice that names the topic and the next reply', async () => {
    const { topic, replier, answerer } = await createAnsweredTopic();

    const answer = await addReply(answerer, topic.id);

    expect(await listItems(replier, '/activity')).toMatchObject([
      { kind: 'reply', topicTitle: topic.title, subjectId: topic.id, sourceId: answer.id },
    ]);
  });

  test('gets no notice from a blocked user', async () => {
    const { topic, replier, answerer } = await createAnsweredTopic();
    await replier.put(`/blocks/${answerer.userId}`);

    await addReply(answerer, topic.id);

    expect(await listItems(replier, '/activity')).toEqual([]);
  });

  test('finds it among their own topics', async () => {
    const { topic, replier, answerer } = await createAnsweredTopic();
    const ownTopic = await addTopic(replier);
    await addTopic(answerer);

    expect(await listItems(replier, '/forum?scope=own')).toMatchObject([
      { id: ownTopic.id },
      { id: topic.id },
    ]);
  });
});

test('search finds a topic through a reply, without case or accents', async () => {
  const member = await createMember(server);
  const topic = await addTopic(member);
  const reply = await addReply(member, topic.id, 'Try Nützlinge');

  expect(await listItems(member, '/forum?q=nutzl')).toMatchObject([
    { id: topic.id, matchingReply: { id: reply.id, excerpt: 'Try Nützlinge' } },
  ]);
});

test("search does not read a blocked user's reply", async () => {
  const [member, blocked] = await createMembers(server, 2);
  await addReply(blocked, (await addTopic(member)).id, 'Hedgehogs');
  await member.put(`/blocks/${blocked.userId}`);

  expect(await listItems(member, '/forum?q=hedgehogs')).toEqual([]);
});

describe('a page of 2 among 5 replies', () => {
  let member, path, replyIds;

  beforeAll(async () => {
    member = await createMember(server);
    const topic = await addTopic(member);
    path = `/forum/${topic.id}/replies?limit=2`;
    replyIds = [];
    for (const body of '01234') replyIds.push((await addReply(member, topic.id, body)).id);
  });

  test.each([
    [1, '01', false],
    [2, '12', true],
    [4, '34', true],
  ])('anchored at reply %i holds %s', async (index, expectedBodies, hasSkippedItems) => {
    const page = await member.get(`${path}&anchorId=${replyIds[index]}`);

    expect(page).toMatchObject({
      items: [...expectedBodies].map((body) => ({ body })),
      hasSkippedItems,
    });
  });

  test('continues after its anchor', async () => {
    const replies = await listItems(member, `${path}&anchorId=${replyIds[2]}`);

    expect(replies.map((reply) => reply.body).join('')).toBe('1234');
  });
});
