import { randomUUID } from 'node:crypto';
import { MS_PER_DAY } from '@plotling/contract';
import { describe, expect, test } from 'vitest';
import {
  addReports,
  createMember,
  createModerator,
  listItems,
} from '../../../../../../test/support/community-fixtures';
import { uploadTinyPhoto, uploadTinyPhotos } from '../../../../../../test/support/photo-fixtures';
import {
  addReadyReel,
  addReel,
  renderWithStub,
  STUB_VIDEO_CONTENT,
} from '../../../../../../test/support/reel-fixtures';
import { startSuiteServer } from '../../../../../../test/support/suite-server';
import { deleteUnusedPhotosJob } from '../../account/media/media.jobs';

const server = await startSuiteServer();

describe('creating a reel', () => {
  test.each([2, 31])('refuses %i photos', async (photoCount) => {
    const photoIds = Array.from({ length: photoCount }, () => randomUUID());

    await expect(addReel(await server.createGardener(), { photoIds })).rejects.toMatchObject({
      code: 'invalidRequest',
      message: expect.stringContaining('must have 3 to 30 photos'),
    });
  });

  test("refuses someone else's photo", async () => {
    const gardener = await server.createGardener();
    const foreignId = await uploadTinyPhoto(await server.createGardener());
    const photoIds = [...(await uploadTinyPhotos(gardener)), foreignId];

    await expect(addReel(gardener, { photoIds })).rejects.toThrow(`photo ${foreignId} not found`);
    expect(await listItems(gardener, '/reels')).toEqual([]);
  });

  test('allows three unfinished reels, also when requests are concurrent', async () => {
    const gardener = await server.createGardener();
    const photoIds = await uploadTinyPhotos(gardener);

    const results = await Promise.allSettled(
      Array.from({ length: 4 }, () => addReel(gardener, { photoIds })),
    );

    const outcomes = results.map((result) => result.value?.state ?? result.reason.code);
    expect(outcomes.sort()).toEqual(['queued', 'queued', 'queued', 'renderLimitReached']);
  });

  test('is refused when the quota is used up', async () => {
    const gardener = await server.createGardener();
    const photoIds = await uploadTinyPhotos(gardener);
    await server.context.database.update('storage_usage', gardener.userId, { byteCount: 5e9 });

    await expect(addReel(gardener, { photoIds })).rejects.toMatchObject({ code: 'storageFull' });
  });

  test('makes one reel for a repeated Idempotency-Key', async () => {
    const gardener = await server.createGardener();
    const input = { template: 'reel', photoIds: await uploadTinyPhotos(gardener) };

    await gardener.post('/reels', input, { 'idempotency-key': 'key' });
    await gardener.post('/reels', input, { 'idempotency-key': 'key' });

    expect(await listItems(gardener, '/reels')).toHaveLength(1);
  });
});

test('a retry renders uploaded photos after unused photos are deleted', async () => {
  const gardener = await server.createGardener();
  const reel = await addReel(gardener);
  await renderWithStub(server, reel, () => Promise.reject(new Error('encoder crashed')));
  server.clock.advanceBy(2 * MS_PER_DAY);
  await deleteUnusedPhotosJob.run(server.context, {});

  await gardener.post(`/reels/${reel.id}/retry`);

  expect((await renderWithStub(server, reel)).photos).toHaveLength(3);
});

describe('changing the mood', () => {
  test('keeps the video until the new one is ready', async () => {
    const gardener = await server.createGardener();
    const reel = await addReadyReel(server, gardener);

    const changed = await gardener.patch(`/reels/${reel.id}`, { mood: 'calm' });

    expect(changed).toMatchObject({ state: 'queued', video: { id: reel.video.id } });
  });

  test('restores the previous music when it fails', async () => {
    const gardener = await server.createGardener();
    const reel = await addReadyReel(server, gardener);
    await gardener.patch(`/reels/${reel.id}`, { mood: 'calm' });

    await renderWithStub(server, reel, () => Promise.reject(new Error('encoder crashed')));

    expect(await gardener.get(`/reels/${reel.id}`)).toEqual(reel);
  });

  test('discards a render of the previous mood', async () => {
    const gardener = await server.createGardener();
    const reel = await addReel(gardener);

    await renderWithStub(server, reel, () => gardener.patch(`/reels/${reel.id}`, { mood: 'calm' }));

    expect(await gardener.get(`/reels/${reel.id}`)).toMatchObject({ state: 'queued', video: null });
  });
});

describe('posting a reel', () => {
  async function addReelPost() {
    const author = await createMember(server);
    const reel = await addReadyReel(server, author);
    return author.post(`/reels/${reel.id}/posts`, { text: 'June' });
  }

  test("puts its video in a follower's feed", async () => {
    const follower = await createMember(server);
    await follower.put(`/follows/${(await addReelPost()).gardenId}`);

    const [post] = await listItems(follower, '/feed');

    expect(post).toMatchObject({ kind: 'reel', text: 'June', mediaUrls: [post.video.url] });
    expect(await (await fetch(post.video.url)).text()).toBe(STUB_VIDEO_CONTENT);
  });

  test("puts its video on the garden's web page", async () => {
    const post = await addReelPost();

    const page = await (await fetch(`${server.apiUrl}/g/${post.gardenId}`)).text();

    expect(page).toContain(`src="${server.apiUrl}/videos/${post.video.id}/video.mp4`);
  });

  test('shows its video to a moderator once it is reported', async () => {
    const post = await addReelPost();
    const moderator = await createModerator(server);

    await addReports([moderator], { targetType: 'post', targetId: post.id });

    expect(await listItems(moderator, '/reports')).toMatchObject([{ video: post.video }]);
  });

  test('saves a new audience with the post', async () => {
    const author = await createMember(server, { visibility: 'private' });
    const reel = await addReadyReel(server, author);
    const audience = { visibility: 'public', showOnMap: false };

    await author.post(`/reels/${reel.id}/posts`, { text: '', audience });

    expect(await author.get(`/gardens/${author.garden.id}`)).toMatchObject(audience);
  });

  test('is refused before the first render has finished', async () => {
    const author = await createMember(server);
    const reel = await addReel(author);

    await expect(author.post(`/reels/${reel.id}/posts`, { text: '' })).rejects.toMatchObject({
      code: 'reelNotReady',
    });
  });
});
