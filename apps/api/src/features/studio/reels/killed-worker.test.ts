import { fork } from 'node:child_process';
import { once } from 'node:events';
import { readdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { beforeAll, describe, expect, test, vi } from 'vitest';
import { addReel, runEnqueuedJobs } from '../../../../../../test/support/reel-fixtures';
import { startSuiteServer } from '../../../../../../test/support/suite-server';
import { createSolidJpeg } from '../../../../../../test/support/test-images';
import { openBitmap } from '../../../adapters/video/graphics/bitmap';
import { createTitleCard } from '../../../adapters/video/templates/title-cards';
import { isolateTemporaryDirectory } from '../../../adapters/video/test/temporary-directory';
import {
  classifyColor,
  extractFrames,
  probeVideo,
  readPixel,
} from '../../../adapters/video/test/video-inspection';
import { recoverStalledReelsJob, renderReelJob } from './reel.jobs';

const WORKER_URL = new URL('../../../../../../test/support/worker-process.ts', import.meta.url);
const WAIT_OPTIONS = { timeout: 240_000, interval: 100 };
const GARDEN_NAME = "Tom's 100% %{x}: <b>\\";
const COLORS = ['blue', 'red', 'lime'];
/** Far above the encoder's noise, and far below the contrast of a letter with its outline. */
const CHANNEL_TOLERANCE = 110;

// Renders run at a low priority, so they are slow on a busy machine.
vi.setConfig({ hookTimeout: 300_000 });

const server = await startSuiteServer();
// The worker's heartbeats use the system clock, so the session must be valid at that time.
server.clock.setTime(new Date());
const temporaryDirectory = isolateTemporaryDirectory();
const gardener = await server.createGardener({ name: GARDEN_NAME });
const jpegs = await Promise.all(COLORS.map((color) => createSolidJpeg({ color })));
const photos = await Promise.all(
  jpegs.map((jpeg) => gardener.uploadPhoto(jpeg, { takenAt: '2020-06-10T08:00:00Z' })),
);
const reel = await addReel(gardener, { photoIds: photos.map(({ id }) => id), mood: 'playful' });
const getReel = ({ id } = reel) => gardener.get(`/reels/${id}`);
let secondReelState;

beforeAll(async () => {
  const secondReel = await addReel(gardener);
  const worker = fork(WORKER_URL, { execArgv: ['--import', 'tsx'] });
  const exit = once(worker, 'exit');
  worker.send(server.context.settings);
  try {
    await vi.waitUntil(async () => (await getReel()).percent > 0, WAIT_OPTIONS);
    secondReelState = (await getReel(secondReel)).state;
  } finally {
    worker.kill('SIGKILL');
    await exit;
  }
  await gardener.delete(`/reels/${secondReel.id}`);
});

test('a worker renders one reel at a time', () => {
  expect(secondReelState).toBe('queued');
});

test("a killed worker's reel reads as queued once its heartbeat is overdue", async () => {
  server.clock.setTime(new Date(Date.now() + 31_000));

  expect(await getReel()).toMatchObject({ state: 'queued', percent: 0 });
});

test('a killed worker leaves no render directory', async () => {
  await expect
    .poll(() => readdir(temporaryDirectory), { timeout: 30_000 })
    .not.toContainEqual(expect.stringContaining('plotling-render-'));
});

describe("a killed worker's reel, after recovery,", () => {
  const videoPath = path.join(temporaryDirectory, 'reel.mp4');

  beforeAll(async () => {
    server.clock.setTime(new Date(Date.now() + 31_000));
    await recoverStalledReelsJob.run(server.context, {});
    await runEnqueuedJobs(server, renderReelJob);
    await writeFile(videoPath, (await fetch((await getReel()).videoUrl)).body);
  });

  test('is a 720x1280 H.264 video with AAC', () => {
    expect(probeVideo(videoPath).streams).toMatchObject([
      { codec_name: 'h264', width: 720, height: 1280 },
      { codec_name: 'aac' },
    ]);
  });

  test('shows the chosen photos in order', () => {
    // The title card and each photo last 60 frames at this mood's tempo.
    const frames = extractFrames(videoPath, [100, 150, 210]);

    expect(frames.map((frame) => classifyColor(readPixel(frame)))).toEqual(COLORS);
  });

  test("shows the garden's name as typed", async () => {
    const card = await createTitleCard(
      { title: GARDEN_NAME, subtitle: 'June 2020' },
      { jpeg: jpegs.at(-1) },
    );
    const expectedFrame = await openBitmap(card.poster).removeAlpha().raw().toBuffer();

    const [frame] = extractFrames(videoPath, [0]);

    const titleArea = frame.subarray(0, 720 * 480 * 3);
    const mismatches = titleArea.filter(
      (value, index) => Math.abs(value - expectedFrame[index]) > CHANNEL_TOLERANCE,
    );
    expect(mismatches).toHaveLength(0);
  });
});
