import { describe, expect, test } from 'vitest';
import {
  addComment,
  addPost,
  addReply,
  addTopic,
  createMember,
  createMembers,
  listItems,
  MIXED_TEXT,
} from '../../../../../../test/support/community-fixtures';
import { uploadTestPhoto } from '../../../../../../test/support/diagnosis-fixtures';
import { addListing } from '../../../../../../test/support/listing-fixtures';
import { startSuiteServer } from '../../../../../../test/support/suite-server';
import { enforceRateLimit } from '../../../lib/rate-limit';
import { COMMUNITY_WRITE_LIMIT } from '../../access/community-write';

const server = await startSuiteServer();

describe('posts', () => {
  test('the first post requires the community rules', async () => {
    const gardener = await server.createGardener();

    await expect(addPost(gardener)).rejects.toMatchObject({ code: 'rulesNotAccepted' });
  });

  test('an edit comes back as typed', async () => {
    const member = await createMember(server);
    const post = await addPost(member);

    expect(await member.patch(`/posts/${post.id}`, { text: MIXED_TEXT })).toMatchObject({
      text: MIXED_TEXT,
      editedAt: expect.any(String),
    });
  });

  test.each([
    ['text over 10,000 characters', { text: 'x'.repeat(10_001) }],
    ['a post without text or photos', { text: ' ' }],
    ['a before/after post without two photos', { kind: 'beforeAfter' }],
  ])('%s is refused', async (_name, overrides) => {
    const member = await createMember(server);

    await expect(addPost(member, overrides)).rejects.toMatchObject({ code: 'invalidRequest' });
  });

  test('photos keep their order', async () => {
    const member = await createMember(server);
    const [after, before] = [await uploadTestPhoto(member), await uploadTestPhoto(member)];

    const post = await addPost(member, { kind: 'beforeAfter', photoIds: [before.id, after.id] });

    expect(post.photos).toEqual([before, after]);
  });

  test("another user's photo is refused", async () => {
    const [member, other] = await createMembers(server, 2);
    const photo = await uploadTestPhoto(other);

    await expect(addPost(member, { photoIds: [photo.id] })).rejects.toMatchObject({ status: 404 });
  });

  test.each([
    [{ showOnMap: true }, { lat: 51.34, lng: 12.37 }],
    [{ showOnMap: false }, { lat: null, lng: null }],
    [
      { showOnMap: true, visibility: 'followers' },
      { lat: null, lng: null },
    ],
  ])('a post from a garden with %o has the position %o', async (garden, expected) => {
    const member = await createMember(server, garden);

    expect(await addPost(member, { kind: 'bloom' })).toMatchObject(expected);
  });

  test('a retry makes one post and earns 3 points once', async () => {
    const member = await createMember(server);
    const sendPost = () =>
      member.post('/posts', { kind: 'story', text: 'Hi' }, { 'idempotency-key': 'a' });

    await Promise.all([sendPost(), sendPost()]);

    expect(await member.get('/home')).toMatchObject({ score: 3 });
    expect(await listItems(member, '/feed')).toMatchObject([{ text: 'Hi' }]);
  });

  test('deleting a post on the same day takes its points back', async () => {
    const member = await createMember(server);
    const post = await addPost(member);

    await member.delete(`/posts/${post.id}`);

    expect(await member.get('/me')).toMatchObject({ score: 0, streakDays: 0 });
  });

  test('bloom stories are the posts of kind bloom', async () => {
    const member = await createMember(server);
    const bloom = await addPost(member, { kind: 'bloom' });
    await addPost(member);

    expect(await listItems(member, `/posts?gardenId=${member.garden.id}&kind=bloom`)).toEqual([
      bloom,
    ]);
  });

  test('a write past the rate limit is refused', async () => {
    const member = await createMember(server);
    for (let count = 0; count < COMMUNITY_WRITE_LIMIT.maxRequests; count++) {
      await enforceRateLimit(server.context, COMMUNITY_WRITE_LIMIT, member.userId);
    }

    await expect(addPost(member)).rejects.toMatchObject({ code: 'rateLimited' });
  });
});

describe('feed', () => {
  test('limit=5 gives the newest 5 posts of followed gardens', async () => {
    const [reader, followed, other] = await createMembers(server, 3);
    await reader.put(`/follows/${followed.garden.id}`);
    for (const text of '123456') await addPost(followed, { text });
    await addPost(other);

    const { items } = await reader.get('/feed?limit=5');

    expect(items.map((post) => post.text)).toEqual([...'65432']);
  });

  test('paging returns each of 1,000 posts once, in order, despite equal timestamps', async () => {
    const [reader, ...owners] = await createMembers(server, 3);
    const gardenIds = owners.map((owner) => owner.garden.id);
    for (const gardenId of gardenIds) await reader.put(`/follows/${gardenId}`);
    const expected = await server.context.database.query(
      `WITH inserted AS (
         INSERT INTO posts (id, "gardenId", kind, text, "createdAt")
         SELECT gen_random_uuid(), garden, 'story', 'Post', now() - index / 7 * interval '1 minute'
         FROM unnest($1::uuid[]) garden, generate_series(1, 500) index RETURNING *
       ) SELECT id FROM inserted ORDER BY "createdAt" DESC, id DESC`,
      [gardenIds],
    );

    expect(await listItems(reader, '/feed')).toMatchObject(expected);
  });
});

describe('comments', () => {
  async function createCommentedPost() {
    const [owner, visitor] = await createMembers(server, 2);
    const post = await addPost(owner);
    const comment = await addComment(visitor, { postId: post.id }, MIXED_TEXT);
    return { owner, visitor, post, comment };
  }

  test('a comment is listed as typed under its post, and not under the garden', async () => {
    const { owner, post } = await createCommentedPost();

    expect(await listItems(owner, `/comments?postId=${post.id}`)).toMatchObject([
      { text: MIXED_TEXT },
    ]);
    expect(await listItems(owner, `/comments?gardenId=${owner.garden.id}`)).toEqual([]);
  });

  test('a comment over 1,000 characters is refused', async () => {
    const member = await createMember(server);

    const request = addComment(member, { gardenId: member.garden.id }, 'x'.repeat(1001));

    await expect(request).rejects.toMatchObject({ code: 'invalidRequest' });
  });

  test("the owner is told of others' comments only", async () => {
    const { owner, visitor, post } = await createCommentedPost();
    await addComment(owner, { postId: post.id });

    expect(await listItems(owner, '/activity')).toMatchObject([
      {
        kind: 'postComment',
        actor: { id: visitor.userId },
        subjectId: post.id,
        excerpt: MIXED_TEXT,
      },
    ]);
  });

  test('a comment after the last one read stays unread', async () => {
    const { owner, visitor, post } = await createCommentedPost();
    const [shownActivity] = await listItems(owner, '/activity');
    await addComment(visitor, { postId: post.id });

    await owner.post('/activity/read', { until: shownActivity.createdAt });

    expect(await owner.get('/home')).toMatchObject({ unreadActivityCount: 1 });
  });

  test('a deleted comment leaves the count and the activity', async () => {
    const { owner, post, comment } = await createCommentedPost();

    await owner.delete(`/comments/${comment.id}`);

    expect(await owner.get('/home')).toMatchObject({ unreadActivityCount: 0 });
    expect(await owner.get(`/posts/${post.id}`)).toMatchObject({ commentCount: 0 });
  });
});

describe("a post that changes its garden's audience", () => {
  const audience = { visibility: 'public', showOnMap: true };

  test('saves the audience', async () => {
    const owner = await createMember(server, { visibility: 'private' });

    await addPost(owner, { audience });

    expect(await owner.get(`/gardens/${owner.garden.id}`)).toMatchObject(audience);
  });

  test('leaves the garden private when it fails', async () => {
    const owner = await createMember(server, { visibility: 'private' });

    const request = addPost(owner, { audience, photoIds: [crypto.randomUUID()] });

    await expect(request).rejects.toMatchObject({ code: 'notFound' });
    expect(await owner.get(`/gardens/${owner.garden.id}`)).toMatchObject({
      visibility: 'private',
      showOnMap: false,
    });
  });
});

describe('editing', () => {
  async function createComparison() {
    const owner = await createMember(server);
    const photoIds = [(await uploadTestPhoto(owner)).id, (await uploadTestPhoto(owner)).id];
    const post = await addPost(owner, { kind: 'beforeAfter', photoIds });
    const savePhotos = (ids) =>
      owner.patch(`/posts/${post.id}`, { text: post.text, photoIds: ids });
    return { owner, photoIds, savePhotos };
  }

  test('replaces a photo of a before/after post', async () => {
    const { owner, photoIds, savePhotos } = await createComparison();
    const newPhotoIds = [(await uploadTestPhoto(owner)).id, photoIds[0]];

    const edited = await savePhotos(newPhotoIds);

    expect(edited.photos.map((photo) => photo.id)).toEqual(newPhotoIds);
  });

  test('cannot leave a before/after post with one photo', async () => {
    const { photoIds, savePhotos } = await createComparison();

    await expect(savePhotos([photoIds[0]])).rejects.toMatchObject({ code: 'invalidRequest' });
  });

  test.each([
    ['/posts', 'text', (author) => addPost(author)],
    ['/comments', 'text', (author) => addComment(author, { gardenId: author.garden.id })],
    ['/forum', 'body', (author) => addTopic(author)],
    ['/forum/replies', 'body', async (author) => addReply(author, (await addTopic(author)).id)],
    ['/listings', 'body', (author) => addListing(author)],
  ])('under %s without a change leaves no mark', async (path, field, addRecord) => {
    const author = await createMember(server);
    const record = await addRecord(author);

    const saved = await author.patch(`${path}/${record.id}`, { [field]: ` ${record[field]} ` });

    expect(saved.editedAt).toBeNull();
  });
});
