import sharp from 'sharp';
import { expect, test } from 'vitest';
import { loadRealRecognizer } from '../../ai/real-recognizer';
import { startSuiteServer } from '../support/suite-server';
import { readDevSplitPhoto, readDevSplitPhotos } from './dev-split-photos';

const FRAME_SPECIES = [
  ['Rosa', 'Narcissus'],
  ['Helianthus annuus', 'Petunia'],
  ['Anthurium', 'Passiflora'],
];

const { signal } = new AbortController();
const recognizer = await loadRealRecognizer();
const server = await startSuiteServer({ recognizer });

/** Sets one photo of each species side by side. */
async function createFrame(speciesNames) {
  const columns = await Promise.all(
    speciesNames.map(async (name) =>
      sharp(await readDevSplitPhoto(name))
        .resize(480, 540)
        .toBuffer(),
    ),
  );
  return sharp(columns, { join: { across: columns.length } })
    .jpeg()
    .toBuffer();
}

test('acceptance check 2 with the real recognizer: a scanned sunflower gets a watering', async () => {
  const gardener = await server.createGardener();
  const { id: photoId } = await gardener.uploadPhoto(await readDevSplitPhoto('Helianthus annuus'));

  const [best] = (await gardener.post('/identify', { photoId })).candidates;
  const plant = await gardener.post('/plants', { speciesName: best.species, photoId });

  expect(best).toMatchObject({ species: 'Helianthus annuus', isUncertain: false });
  expect((await gardener.get('/tasks')).items).toContainEqual(
    expect.objectContaining({ plantId: plant.id, type: 'water' }),
  );
});

test('acceptance check 3 with the real recognizer: frames yield at least 3 filmed plants', async () => {
  const gardener = await server.createGardener();
  const foundSpecies = [];

  for (const speciesNames of FRAME_SPECIES) {
    const { id: photoId } = await gardener.uploadPhoto(await createFrame(speciesNames));
    const { detections } = await gardener.post('/identify/frame', { photoId });
    foundSpecies.push(...detections.map(({ species }) => species));
  }

  expect(foundSpecies.length).toBeGreaterThanOrEqual(3);
  expect(FRAME_SPECIES.flat()).toEqual(expect.arrayContaining(foundSpecies));
});

test('no photo of an animal or object gets a certain species or a condition', async () => {
  const photos = await readDevSplitPhotos(({ source }) => source === 'imagenet-samples', 12);

  const results = await Promise.all(
    photos.map((photo) => recognizer.predictSpecies([photo], signal)),
  );

  const claims = results.filter(
    ({ candidates, condition }) => candidates[0]?.confidence >= 0.4 || condition !== 'unknown',
  );
  expect(claims).toEqual([]);
});
