import { setTimeout as sleep } from 'node:timers/promises';
import { expect, test, vi } from 'vitest';
import { uploadTinyPhotos } from '../../../../../../test/support/photo-fixtures';
import { startSuiteServer } from '../../../../../../test/support/suite-server';
import { createSolidJpeg } from '../../../../../../test/support/test-images';

const RIGHT_HALF = { left: 0.5, top: 0, width: 0.5, height: 1 };

const server = await startSuiteServer({ environment: { ANALYSIS_TIMEOUT_MS: '200' } });

async function prepareScan() {
  const gardener = await server.createGardener();
  const { id: photoId } = await gardener.uploadPhoto(await createSolidJpeg());
  return { gardener, photoId, requestScan: () => gardener.post('/identify', { photoId }) };
}

function scriptCandidates(candidates) {
  const prediction = { isPlant: candidates.length > 0, candidates, condition: 'unknown' };
  vi.spyOn(server.recognizer, 'predictSpecies').mockResolvedValue(prediction);
}

test('a candidate below 0.4 is uncertain', async () => {
  scriptCandidates([
    { species: 'Rosa', confidence: 0.4 },
    { species: 'Paeonia', confidence: 0.399 },
  ]);

  const { candidates } = await (await prepareScan()).requestScan();

  expect(candidates.map((candidate) => candidate.isUncertain)).toEqual([false, true]);
});

test('a lily warns about cats before it is added', async () => {
  scriptCandidates([{ species: 'Lilium', confidence: 0.9 }]);

  const { candidates } = await (await prepareScan()).requestScan();

  expect(candidates[0].careSheet.toxicity.cats).toBe('toxic');
});

test.each(['Daucus carota', 'Fragaria', 'Rosa'])(
  'a scan of %s never reads as safe',
  async (species) => {
    scriptCandidates([{ species, confidence: 0.99 }]);

    const [{ careSheet }] = (await (await prepareScan()).requestScan()).candidates;

    expect(careSheet).toMatchObject({
      toxicity: { cats: 'unknown', dogs: 'unknown', people: 'unknown' },
    });
  },
);

test('a scan names the toxic parts, but no edible part', async () => {
  scriptCandidates([{ species: 'Solanum lycopersicum', confidence: 0.99 }]);

  const [{ careSheet }] = (await (await prepareScan()).requestScan()).candidates;

  expect(careSheet.toxicParts).toContain('leaves');
  expect(careSheet.ediblePart).toBeUndefined();
});

test('a scan sends all of its photos to the recognizer', async () => {
  const predictSpecies = vi.spyOn(server.recognizer, 'predictSpecies');
  const { gardener, photoId } = await prepareScan();

  await gardener.post('/identify', { photoId, extraPhotoIds: await uploadTinyPhotos(gardener, 2) });

  expect(predictSpecies.mock.lastCall[0]).toHaveLength(3);
});

test("another user's extra photo is not found", async () => {
  const { gardener, photoId } = await prepareScan();
  const input = { photoId, extraPhotoIds: [(await prepareScan()).photoId] };

  await expect(gardener.post('/identify', input)).rejects.toMatchObject({ status: 404 });
});

test('a species without a care sheet is still a candidate', async () => {
  scriptCandidates([{ species: 'Welwitschia mirabilis', confidence: 0.9 }]);

  const { candidates } = await (await prepareScan()).requestScan();

  expect(candidates).toMatchObject([{ species: 'Welwitschia mirabilis', careSheet: null }]);
});

test('a non-plant has no candidates and no care text', async () => {
  scriptCandidates([]);

  const identification = await (await prepareScan()).requestScan();

  expect(identification).toMatchObject({ isPlant: false, candidates: [], careText: '' });
});

test("the care text is in the user's language", async () => {
  const { gardener, requestScan } = await prepareScan();
  await gardener.patch('/me', { language: 'de' });

  expect((await requestScan()).careText).toMatch(/gießen\. Am besten in voller Sonne\.$/);
});

test('a timeout saves nothing', async () => {
  vi.spyOn(server.recognizer, 'predictSpecies').mockImplementation((_image, signal) =>
    sleep(60_000, null, { signal }),
  );
  const { photoId, requestScan } = await prepareScan();

  await expect(requestScan()).rejects.toMatchObject({ code: 'analysisFailed' });
  expect(await server.context.database.countBy('identifications', { photoId })).toBe(0);
});

test('analysis is refused without model weights', async () => {
  vi.spyOn(server.recognizer, 'getStatus').mockReturnValue('unavailable');
  const { requestScan } = await prepareScan();

  await expect(requestScan()).rejects.toMatchObject({ code: 'recognizerUnavailable' });
});

test("another user's photo is not found", async () => {
  const { photoId } = await prepareScan();
  const stranger = await server.createGardener();

  await expect(stranger.post('/identify', { photoId })).rejects.toMatchObject({ status: 404 });
});

test('a video frame lists its certain plants only', async () => {
  vi.spyOn(server.recognizer, 'detectSpecies').mockResolvedValue([
    { species: 'Rosa', confidence: 0.4, region: RIGHT_HALF },
    { species: 'Paeonia', confidence: 0.399, region: RIGHT_HALF },
  ]);
  const { gardener, photoId } = await prepareScan();

  const { detections } = await gardener.post('/identify/frame', { photoId });

  expect(detections).toMatchObject([{ species: 'Rosa', careSheet: { commonName: 'Rose' } }]);
});

test("a detected plant's photo is its part of the frame", async () => {
  const detection = { species: 'Rosa', confidence: 0.9, region: RIGHT_HALF };
  vi.spyOn(server.recognizer, 'detectSpecies').mockResolvedValue([detection]);
  const { gardener, photoId } = await prepareScan();

  const { detections } = await gardener.post('/identify/frame', { photoId });

  expect(detections[0].photo).toMatchObject({ width: 320, height: 480 });
});
