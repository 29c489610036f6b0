import { describe, expect, test } from 'vitest';
import {
  addPost,
  createMember,
  listItems,
} from '../../../../../../test/support/community-fixtures';
import { addPlant, completeTask, listTasks } from '../../../../../../test/support/garden-fixtures';
import { addPlantPhotos, uploadTinyPhoto } from '../../../../../../test/support/photo-fixtures';
import { addReel, renderWithStub } from '../../../../../../test/support/reel-fixtures';
import { startSuiteServer, SUITE_START_TIME } from '../../../../../../test/support/suite-server';

const server = await startSuiteServer();

// The week of SUITE_START_TIME starts at 22:00 UTC on 6 June.
const LAST_SUNDAY = '2027-06-06T21:59:00Z';
const THIS_WEEK = ['2027-06-06T22:00:00Z', '2027-06-08T10:00:00Z', '2027-06-09T10:00:00Z'];
const SATURDAY = '2027-06-11T22:00:00Z';

async function createPhotographer(captureTimes = THIS_WEEK) {
  const gardener = await createMember(server);
  const plant = await addPlant(gardener, { speciesName: 'Solanum lycopersicum' });
  return { gardener, photoIds: await addPlantPhotos(gardener, plant.id, captureTimes) };
}

async function getStoryboard(gardener, input) {
  const storyboard = await renderWithStub(server, await addReel(gardener, input));
  return { ...storyboard, captions: storyboard.photos.map((photo) => photo.caption) };
}

test("lists the garden's photos, newest first, without unused uploads", async () => {
  const { gardener, photoIds } = await createPhotographer([LAST_SUNDAY]);
  const postPhotoId = await uploadTinyPhoto(gardener, THIS_WEEK[0]);
  await addPost(gardener, { photoIds: [postPhotoId] });
  await uploadTinyPhoto(gardener);

  expect(await listItems(gardener, '/reels/photos?limit=1')).toMatchObject([
    { id: postPhotoId },
    { id: photoIds[0] },
  ]);
});

test("filters photos by the owner's week", async () => {
  const { gardener, photoIds } = await createPhotographer([LAST_SUNDAY, THIS_WEEK[0]]);

  expect(await listItems(gardener, '/reels/photos?period=thisWeek')).toMatchObject([
    { id: photoIds[1] },
  ]);
});

test('filters photos by plant', async () => {
  const { gardener } = await createPhotographer();
  const plant = await addPlant(gardener);
  const [id] = await addPlantPhotos(gardener, plant.id, [LAST_SUNDAY]);

  expect(await listItems(gardener, `/reels/photos?plantId=${plant.id}`)).toMatchObject([{ id }]);
});

test('lists the plants that have photos, most photographed first', async () => {
  const { gardener } = await createPhotographer([LAST_SUNDAY]);
  await addPlant(gardener);
  const bean = await addPlant(gardener, { speciesName: "Gran's bean" });
  await addPlantPhotos(gardener, bean.id, THIS_WEEK);

  expect(await listItems(gardener, '/reels/plants')).toMatchObject([
    { id: bean.id },
    { commonName: 'Tomato' },
  ]);
});

describe('a reel', () => {
  test('keeps the chosen order', async () => {
    const { gardener, photoIds } = await createPhotographer();
    const chosenIds = [photoIds[1], photoIds[2], photoIds[0]];

    expect((await addReel(gardener, { photoIds: chosenIds })).photoIds).toEqual(chosenIds);
  });

  test("captions photos with plant names in the owner's language", async () => {
    const { gardener, photoIds } = await createPhotographer();
    await gardener.patch('/me', { language: 'de' });
    photoIds.push(await uploadTinyPhoto(gardener));

    expect(await getStoryboard(gardener, { photoIds })).toMatchObject({
      subtitle: 'Juni 2027',
      captions: ['Tomate', 'Tomate', 'Tomate', undefined],
    });
  });
});

describe('a timelapse', () => {
  test('shows photos of August, May and June as May, June, August', async () => {
    const captureTimes = ['2026-08-01T10:00:00Z', '2026-04-30T22:30:00Z', '2026-06-01T10:00:00Z'];
    const { gardener, photoIds } = await createPhotographer(captureTimes);

    expect(await getStoryboard(gardener, { template: 'timelapse', photoIds })).toMatchObject({
      title: 'Tomato',
      subtitle: '93 days of growth',
      captions: ['1 May 2026', '1 Jun 2026', '1 Aug 2026'],
    });
  });

  test('shows an undated photo where it was placed, without a date', async () => {
    const { gardener, photoIds } = await createPhotographer([
      '2026-05-03T10:00:00Z',
      '2026-05-01T10:00:00Z',
    ]);
    photoIds.splice(1, 0, await uploadTinyPhoto(gardener));

    expect(await getStoryboard(gardener, { template: 'timelapse', photoIds })).toMatchObject({
      subtitle: '3 days of growth',
      captions: ['1 May 2026', undefined, '3 May 2026'],
    });
  });

  test('states no time span when its last photo is undated', async () => {
    const { gardener, photoIds } = await createPhotographer();
    photoIds.push(await uploadTinyPhoto(gardener));

    const { subtitle } = await getStoryboard(gardener, { template: 'timelapse', photoIds });

    expect(subtitle).toBeUndefined();
  });

  test('refuses photos of two plants', async () => {
    const { gardener, photoIds } = await createPhotographer();
    const otherPlant = await addPlant(gardener);
    photoIds.push(...(await addPlantPhotos(gardener, otherPlant.id, [LAST_SUNDAY])));

    await expect(addReel(gardener, { template: 'timelapse', photoIds })).rejects.toThrow(
      'must show one plant',
    );
  });
});

describe('a weekly recap', () => {
  test("counts only this week's activity", async () => {
    server.clock.setTime(LAST_SUNDAY);
    const gardener = await createMember(server);
    const plant = await addPlant(gardener);
    await addPost(gardener);
    server.clock.setTime(SUITE_START_TIME);
    await addPlant(gardener);
    for (const task of await listTasks(gardener)) await completeTask(gardener, task);
    const photoIds = await addPlantPhotos(gardener, plant.id, [LAST_SUNDAY, ...THIS_WEEK]);

    const { figures } = await getStoryboard(gardener, { template: 'weekly', photoIds });

    expect(figures).toEqual([
      { value: '2', label: 'tasks done' },
      { value: '1', label: 'new plant' },
      { value: '3', label: 'photos taken' },
      { value: '20', label: 'points earned' },
    ]);
  });

  test.each([
    ['Friday', '2027-06-11T21:59:00Z', null],
    ['Saturday', SATURDAY, { photoCount: 3 }],
    ['Sunday', '2027-06-13T21:59:00Z', { photoCount: 3 }],
    ['Monday', '2027-06-13T22:00:00Z', null],
  ])("on %s (%s), Home's offer is %j", async (_weekday, instant, expectedOffer) => {
    const { gardener } = await createPhotographer();

    server.clock.setTime(instant);

    expect((await gardener.get('/home')).recapOffer).toEqual(expectedOffer);
  });

  test('is not offered for two photos', async () => {
    const { gardener } = await createPhotographer([LAST_SUNDAY, ...THIS_WEEK.slice(1)]);

    server.clock.setTime(SATURDAY);

    expect((await gardener.get('/home')).recapOffer).toBeNull();
  });

  test('is not offered twice', async () => {
    const { gardener, photoIds } = await createPhotographer();
    server.clock.setTime(SATURDAY);

    await addReel(gardener, { template: 'weekly', photoIds });

    expect((await gardener.get('/home')).recapOffer).toBeNull();
  });
});
