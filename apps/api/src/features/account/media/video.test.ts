import { MS_PER_DAY } from '@plotling/contract';
import { describe, expect, test } from 'vitest';
import { createMember } from '../../../../../../test/support/community-fixtures';
import {
  addReadyReel,
  listVideoKeys,
  renderWithStub,
  runEnqueuedJobs,
  STUB_VIDEO_CONTENT,
} from '../../../../../../test/support/reel-fixtures';
import { startSuiteServer } from '../../../../../../test/support/suite-server';
import { deleteMediaFilesJob } from './media.jobs';
import { deleteUnusedVideosJob } from './video.jobs';
import { copyVideo } from './video.service';

const server = await startSuiteServer();
const { video } = await addReadyReel(server, await server.createGardener());

describe('a video link', () => {
  test.each([
    ['bytes=0-1', '01', 'bytes 0-1/10'],
    ['bytes=7-', '789', 'bytes 7-9/10'],
    ['bytes=-2', '89', 'bytes 8-9/10'],
    ['bytes=8-500', '89', 'bytes 8-9/10'],
  ])('answers %s with 206', async (range, expectedBody, expectedRange) => {
    const response = await fetch(video.url, { headers: { range } });

    expect([response.status, await response.text()]).toEqual([206, expectedBody]);
    expect(Object.fromEntries(response.headers)).toMatchObject({
      'content-type': 'video/mp4',
      'content-range': expectedRange,
      'content-length': `${expectedBody.length}`,
    });
  });

  test.each([{}, { range: 'malformed' }, { range: 'bytes=0-1,4-5' }])(
    'answers %j with the whole file',
    async (headers) => {
      const response = await fetch(video.url, { headers });

      expect([response.status, await response.text()]).toEqual([200, STUB_VIDEO_CONTENT]);
      expect(response.headers.get('accept-ranges')).toBe('bytes');
    },
  );

  test('answers a range past the end with 416', async () => {
    const response = await fetch(video.url, { headers: { range: 'bytes=10-' } });

    expect([response.status, response.headers.get('content-range')]).toEqual([416, 'bytes */10']);
  });

  test.each(['url', 'posterUrl'])('%s expires', async (linkName) => {
    server.clock.advanceBy(MS_PER_DAY);

    expect((await fetch(video[linkName])).status).toBe(403);
  });
});

describe('video files', () => {
  async function addPostedReel() {
    const member = await createMember(server);
    const reel = await addReadyReel(server, member);
    const post = await member.post(`/reels/${reel.id}/posts`, { text: '' });
    return { member, reel, post, keys: await listVideoKeys(server, member.userId) };
  }

  /** Runs the pending deletions, and returns the video id of each of `keys` that remains. */
  async function listStoredVideoIds(keys) {
    await runEnqueuedJobs(server, deleteMediaFilesJob);
    const videoIds = [];
    for (const key of keys) {
      const stream = await server.context.adapters.mediaStore.openFile(key);
      stream?.destroy();
      if (stream) videoIds.push(/[\da-f-]{36}/.exec(key)[0]);
    }
    return videoIds.sort();
  }

  test("are listed for their owner, the reel's and the post's", async () => {
    const { reel, post, keys } = await addPostedReel();

    const expectedIds = [reel.video.id, reel.video.id, post.video.id, post.video.id];
    expect(await listStoredVideoIds(keys)).toEqual(expectedIds.sort());
  });

  test('are deleted with their reel', async () => {
    const { member, reel, post, keys } = await addPostedReel();

    await member.delete(`/reels/${reel.id}`);

    expect(await listStoredVideoIds(keys)).toEqual([post.video.id, post.video.id]);
  });

  test('are deleted with their post', async () => {
    const { member, reel, post, keys } = await addPostedReel();

    await member.delete(`/posts/${post.id}`);

    expect(await listStoredVideoIds(keys)).toEqual([reel.video.id, reel.video.id]);
  });

  test('are deleted when a new render replaces them', async () => {
    const { member, reel, post, keys } = await addPostedReel();

    await renderWithStub(server, await member.patch(`/reels/${reel.id}`, { mood: 'mute' }));

    expect(await listStoredVideoIds(keys)).toEqual([post.video.id, post.video.id]);
  });

  test('are deleted after a day if nothing uses them', async () => {
    const gardener = await server.createGardener();
    const reel = await addReadyReel(server, gardener);
    await copyVideo(server.context, gardener.userId, reel.video.id);
    const keys = await listVideoKeys(server, gardener.userId);

    server.clock.advanceBy(MS_PER_DAY);
    await deleteUnusedVideosJob.run(server.context, {});

    expect(await listStoredVideoIds(keys)).toEqual([reel.video.id, reel.video.id]);
  });
});
