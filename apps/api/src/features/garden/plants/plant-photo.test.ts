import { expect, test } from 'vitest';
import { uploadTestPhoto } from '../../../../../../test/support/diagnosis-fixtures';
import { addPlant } from '../../../../../../test/support/garden-fixtures';
import { startSuiteServer } from '../../../../../../test/support/suite-server';

const server = await startSuiteServer();

async function preparePlantWithPhotos(months) {
  const gardener = await server.createGardener();
  const photosPath = `/plants/${(await addPlant(gardener)).id}/photos`;
  const photoIds = [];
  for (const month of months) {
    const { id } = await uploadTestPhoto(gardener, { takenAt: `${month}-15T10:00:00Z` });
    await gardener.put(`${photosPath}/${id}`);
    photoIds.push(id);
  }
  const listMonths = async () =>
    (await gardener.get(photosPath)).items.map((photo) => photo.takenAt.slice(0, 7));
  return { gardener, photosPath, photoIds, listMonths };
}

test('photos are listed by capture date', async () => {
  const { listMonths } = await preparePlantWithPhotos(['2026-08', '2026-05', '2026-06']);

  expect(await listMonths()).toEqual(['2026-05', '2026-06', '2026-08']);
});

test('a photo that is added twice is listed once', async () => {
  const { gardener, photosPath, photoIds, listMonths } = await preparePlantWithPhotos(['2026-05']);

  await gardener.put(`${photosPath}/${photoIds[0]}`);

  expect(await listMonths()).toEqual(['2026-05']);
});

test('a removed photo is no longer listed', async () => {
  const { gardener, photosPath, photoIds, listMonths } = await preparePlantWithPhotos(['2026-05']);

  await gardener.delete(`${photosPath}/${photoIds[0]}`);

  expect(await listMonths()).toEqual([]);
});

test("another user's photo cannot be added", async () => {
  const { gardener, photosPath } = await preparePlantWithPhotos([]);
  const { id } = await uploadTestPhoto(await server.createGardener());

  await expect(gardener.put(`${photosPath}/${id}`)).rejects.toMatchObject({ status: 404 });
});

test("another user cannot list a plant's photos", async () => {
  const { photosPath } = await preparePlantWithPhotos(['2026-05']);
  const stranger = await server.createGardener();

  await expect(stranger.get(photosPath)).rejects.toMatchObject({ status: 404 });
});
