import { readFile } from 'node:fs/promises';
import { expect, test, vi } from 'vitest';
import { renderReelJob } from '../../apps/api/src/features/studio/reels/reel.jobs';
import { createMember } from '../support/community-fixtures';
import { addPlant } from '../support/garden-fixtures';
import { addPlantPhotos } from '../support/photo-fixtures';
import {
  addReadyReel,
  addReel,
  renderWithStub,
  runEnqueuedJobs,
  STUB_VIDEO_CONTENT,
} from '../support/reel-fixtures';
import { findText, openMenuItem, openTab, pressButton } from './support/actions';
import { startAppSuite } from './support/app-suite';

// Renders run at a low priority, so they are slow on a busy machine.
vi.setConfig({ testTimeout: 300_000 });

const { server, openApp } = await startAppSuite();

/** The photos are from this week, newest first, as the Studio lists them. */
async function createPhotographer(photoCount) {
  const gardener = await server.createGardener();
  const captureTimes = Array.from(
    { length: photoCount },
    (_, index) => `2027-06-09T${20 - index}:00:00Z`,
  );
  const photoIds = await addPlantPhotos(gardener, (await addPlant(gardener)).id, captureTimes);
  return { gardener, photoIds };
}

async function openStudio(gardener) {
  const page = await openApp(gardener);
  await openMenuItem(page, 'Studio');
  return page;
}

async function expectPlayback(page) {
  await pressButton(page, 'Play video');
  const getCurrentTime = () => page.locator('video').evaluate((video) => video.currentTime);
  await expect.poll(getCurrentTime, { timeout: 20_000 }).toBeGreaterThan(0.5);
}

test('acceptance check 10: a reel of 5 photos goes from queued to ready, and its preview plays', async () => {
  const page = await openStudio((await createPhotographer(5)).gardener);
  await pressButton(page, /^Reel/);
  for (let index = 0; index < 5; index++) await page.getByRole('checkbox').nth(index).click();
  await pressButton(page, 'Next');
  await pressButton(page, 'Make video');
  await expect(findText(page, 'In the queue')).toBeVisible();

  await runEnqueuedJobs(server, renderReelJob);

  await expectPlayback(page);
});

test('a posted reel plays in the feed', async () => {
  const member = await createMember(server);
  await addReel(member, { mood: 'playful' });
  await runEnqueuedJobs(server, renderReelJob);
  const page = await openStudio(member);

  await pressButton(page, /Ready/);
  await pressButton(page, 'Post to feed');
  await pressButton(page, 'Publish');
  await findText(page, 'Video').waitFor();
  await page.goto(new URL(page.url()).origin);
  await openTab(page, 'Community');

  await expectPlayback(page);
});

test('a failed reel can be retried', async () => {
  const gardener = await server.createGardener();
  await renderWithStub(server, await addReel(gardener), () => Promise.reject(new Error('crash')));
  const page = await openStudio(gardener);

  await pressButton(page, /Couldn't be made/);
  await pressButton(page, 'Try again');

  await expect(findText(page, 'In the queue')).toBeVisible();
});

test('polls the state while the socket is down', async () => {
  const gardener = await server.createGardener();
  const reel = await addReel(gardener);
  const page = await openApp(gardener);
  await page.routeWebSocket(/\/ws$/, (socket) => socket.close());
  await page.reload();
  await openMenuItem(page, 'Studio');
  await pressButton(page, /In the queue/);
  await findText(page, '0%').waitFor();

  await renderWithStub(server, reel);

  await expect(page.getByRole('button', { name: 'Play video' })).toBeVisible();
});

test('saves the video file', async () => {
  const gardener = await server.createGardener();
  await addReadyReel(server, gardener);
  const page = await openStudio(gardener);
  await pressButton(page, /Ready/);

  const [download] = await Promise.all([page.waitForEvent('download'), pressButton(page, 'Save')]);

  expect(await readFile(await download.path(), 'utf8')).toBe(STUB_VIDEO_CONTENT);
});
