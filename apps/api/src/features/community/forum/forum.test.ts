import { expect, test } from 'vitest';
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
