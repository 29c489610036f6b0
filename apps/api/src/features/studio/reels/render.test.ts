import { once } from 'node:events';
import { describe, expect, test, vi } from 'vitest';
import { addPlant } from '../../../../../../test/support/garden-fixtures';
import { addPlantPhotos } from '../../../../../../test/support/photo-fixtures';
import {
  addReadyReel,
  addReel,
  listVideoKeys,
  renderWithStub,
  STUB_VIDEO_CONTENT,
} from '../../../../../../test/support/reel-fixtures';
import { startSuiteServer, SUITE_START_TIME } from '../../../../../../test/support/suite-server';
import { connectSocket } from '../../../../../../test/support/test-socket';
import { recoverStalledReelsJob, renderReelJob } from './reel.jobs';

const server = await startSuiteServer({ environment: { FFMPEG_PATH: 'missing-ffmpeg' } });

async function addQueuedReel(photoCount = 3) {
  const gardener = await server.createGardener();
  const plant = await addPlant(gardener);
  const captureTimes = Array(photoCount).fill(SUITE_START_TIME);
  const photoIds = await addPlantPhotos(gardener, plant.id, captureTimes);
  const reel = await addReel(gardener, { photoIds });
  return {
    gardener,
    reel,
    getReel: () => gardener.get(`/reels/${reel.id}`),
    retryReel: () => gardener.post(`/reels/${reel.id}/retry`),
    deleteFirstPhoto: () => gardener.delete(`/plants/${plant.id}/photos/${photoIds[0]}`),
  };
}

test('pushes each state and the percentage over the socket', async () => {
  const gardener = await server.createGardener();
  const socket = await connectSocket(server, gardener);
  const reel = await addReel(gardener);

  await renderWithStub(server, reel, async ({ onProgress }) => {
    onProgress(40);
    const isSaved = async () => (await gardener.get(`/reels/${reel.id}`)).percent === 40;
    await vi.waitUntil(isSaved, { timeout: 10_000 });
  });

  const updates = (await socket.readEvents()).map(({ state, percent }) => `${state} ${percent}`);
  expect([...new Set(updates)]).toEqual(['queued 0', 'rendering 0', 'rendering 40', 'ready 100']);
});

test("another user's reel goes before a user's second and third", async () => {
  const { jobQueue } = server.context;
  const [first, second] = [await server.createGardener(), await server.createGardener()];
  await jobQueue.purgeQueue(renderReelJob.name);
  const reelIds = [];
  for (const gardener of [first, first, first, second]) {
    reelIds.push((await addReel(gardener)).id);
    server.clock.advanceBy(30_000);
  }

  const order = [];
  while (order.length < reelIds.length) {
    const [job] = await jobQueue.fetch(renderReelJob.name);
    order.push(reelIds.indexOf(job.data.reelId));
  }

  expect(order).toEqual([0, 3, 1, 2]);
});

test('a change of music keeps the pictures of deleted photos', async () => {
  const { gardener, reel, getReel, deleteFirstPhoto } = await addQueuedReel();
  await renderWithStub(server, reel);
  await deleteFirstPhoto();
  await gardener.patch(`/reels/${reel.id}`, { mood: 'calm' });

  const change = await renderWithStub(server, reel);

  expect(change).toMatchObject({
    video: Buffer.from(STUB_VIDEO_CONTENT),
    oldMood: 'sunny',
    newMood: 'calm',
  });
  expect(await getReel()).toMatchObject({ state: 'ready', mood: 'calm', photoIds: reel.photoIds });
});

test('ignores a repeated job', async () => {
  const reel = await addReadyReel(server, await server.createGardener());

  expect(await renderWithStub(server, reel)).toBeUndefined();
});

test('fails with ffmpegMissing on a server without ffmpeg', async () => {
  const { reel, getReel } = await addQueuedReel();

  await renderReelJob.run(server.context, { reelId: reel.id });

  expect(await getReel()).toMatchObject({ state: 'failed', failureCode: 'ffmpegMissing' });
});

test('fails with timedOut after RENDER_TIMEOUT_MS', async () => {
  const { reel, getReel } = await addQueuedReel();
  const settings = { ...server.context.settings, RENDER_TIMEOUT_MS: 1 };

  await renderWithStub({ context: { ...server.context, settings } }, reel, ({ signal }) =>
    vi.waitUntil(() => signal.aborted),
  );

  expect(await getReel()).toMatchObject({ state: 'failed', failureCode: 'timedOut' });
});

test('renders a failed reel on retry', async () => {
  const { reel, getReel, retryReel } = await addQueuedReel();
  await renderWithStub(server, reel, () => Promise.reject(new Error('encoder crashed')));

  await renderWithStub(server, await retryReel());

  expect(await getReel()).toMatchObject({ state: 'ready', failureCode: null });
});

test('aborts the render of a deleted reel and stores nothing', async () => {
  const { gardener, reel } = await addQueuedReel();

  await renderWithStub(server, reel, ({ signal }) =>
    Promise.all([once(signal, 'abort'), gardener.delete(`/reels/${reel.id}`)]),
  );

  expect(await listVideoKeys(server, gardener.userId)).toEqual([]);
});

describe('a photo deleted mid-render', () => {
  test('fails the reel with photoDeleted', async () => {
    const { reel, getReel, deleteFirstPhoto } = await addQueuedReel();

    await renderWithStub(server, reel, deleteFirstPhoto);

    expect(await getReel()).toMatchObject({ failureCode: 'photoDeleted', video: null });
  });

  test('is left out of the retry', async () => {
    const { reel, retryReel, deleteFirstPhoto } = await addQueuedReel(4);
    await renderWithStub(server, reel, deleteFirstPhoto);

    expect(await retryReel()).toMatchObject({ state: 'queued', photoIds: reel.photoIds.slice(1) });
  });

  test('prevents a retry when two photos remain', async () => {
    const { reel, retryReel, deleteFirstPhoto } = await addQueuedReel(3);
    await renderWithStub(server, reel, deleteFirstPhoto);

    await expect(retryReel()).rejects.toMatchObject({ code: 'reelPhotosDeleted' });
  });
});

describe('recovery', () => {
  /** Runs the recovery job as if the last heartbeat were `elapsedMs` old. */
  function runRecovery(elapsedMs) {
    const clock = { now: () => new Date(server.clock.now().getTime() + elapsedMs) };
    return recoverStalledReelsJob.run({ ...server.context, clock }, {});
  }

  test('leaves a render with a recent heartbeat running', async () => {
    const { reel, getReel } = await addQueuedReel();

    await renderWithStub(server, reel, () => runRecovery(0));

    expect((await getReel()).state).toBe('ready');
  });

  test('renders a reel after a media store outage that spans several attempts', async () => {
    const { reel, getReel } = await addQueuedReel();
    const writeFile = vi.spyOn(server.context.adapters.mediaStore, 'writeFile');
    for (let attemptIndex = 0; attemptIndex < 3; attemptIndex++) {
      writeFile.mockRejectedValueOnce(new Error('simulated outage'));
      await renderWithStub(server, reel);
      await runRecovery(60_000);
    }

    await renderWithStub(server, reel);

    expect((await getReel()).state).toBe('ready');
  });

  test('fails a reel that stalls three times', async () => {
    const { reel, getReel } = await addQueuedReel();

    for (let attemptIndex = 0; attemptIndex < 3; attemptIndex++) {
      await renderWithStub(server, reel, () => runRecovery(60_000));
    }

    expect(await getReel()).toMatchObject({ state: 'failed', failureCode: 'interrupted' });
  });
});
