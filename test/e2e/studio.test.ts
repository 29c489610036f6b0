import { readFile } from 'node:fs/promises';
import { expect, test, vi } from 'vitest';
import { renderReelJob } from '../../apps/api/src/features/studio/reels/reel.jobs';
import { createMember, listItems } from '../support/community-fixtures';
import { addPlant } from '../support/garden-fixtures';
import {
  addPlantPhotos,
  addReadyReel,
  addReel,
  renderWithStub,
  runEnqueuedJobs,
  STUB_VIDEO_CONTENT,
} from '../support/reel-fixtures';
import { createSolidJpeg } from '../support/test-images';
import {
  choosePhoto,
  findText,
  openMenuItem,
  openTab,
  pressButton,
  selectOption,
  setOffline,
} from './support/actions';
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

test('a reel of 5 photos goes from queued to ready, and its preview plays', async () => {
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

test('sends garden and library photos in the chosen order, with the chosen mood', async () => {
  const { gardener, photoIds } = await createPhotographer(2);
  const page = await openStudio(gardener);
  await pressButton(page, /^Reel/);

  await page.getByRole('checkbox').first().click();
  await page.getByRole('checkbox').last().click();
  await choosePhoto(page, await createSolidJpeg(), 'Add from library');
  await pressButton(page, 'Next');
  await pressButton(page, 'Move later');
  await pressButton(page, 'Move later');
  await selectOption(page, 'No music');
  await pressButton(page, 'Make video');
  await findText(page, 'In the queue').waitFor();

  expect(await listItems(gardener, '/reels')).toMatchObject([
    { mood: 'mute', photoIds: [photoIds[1], expect.any(String), photoIds[0]] },
  ]);
});

test('going back from the second step keeps the chosen photos', async () => {
  const page = await openStudio((await createPhotographer(4)).gardener);
  await pressButton(page, /^Timelapse/);
  await page.getByRole('checkbox').first().click();
  await pressButton(page, 'Next');

  await pressButton(page, 'Back');

  await expect(findText(page, 'Chosen: 3 of 30')).toBeVisible();
});

test("Home offers the recap on Sunday, with the week's photos preselected", async () => {
  server.clock.setTime('2027-06-13T10:00:00Z');
  const page = await openApp((await createPhotographer(4)).gardener);

  await pressButton(page, /Turn this week's 4 photos into a video/);

  await expect(findText(page, 'Chosen: 4 of 30')).toBeVisible();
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

test('a deleted reel leaves the list', async () => {
  const gardener = await server.createGardener();
  await addReadyReel(server, gardener);
  const page = await openStudio(gardener);
  await pressButton(page, /Ready/);

  await pressButton(page, 'Delete video');
  await pressButton(page, 'Delete');

  await expect(findText(page, 'No videos yet')).toBeVisible();
});

test('needs a connection, and recovers by itself', async () => {
  const page = await openStudio(await server.createGardener());

  await setOffline(page, true);
  await expect(findText(page, 'Needs a connection')).toBeVisible();
  await setOffline(page, false);

  await expect(findText(page, 'No videos yet')).toBeVisible();
});
