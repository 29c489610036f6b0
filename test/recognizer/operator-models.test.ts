import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, afterEach, beforeAll, describe, expect, onTestFinished, test } from 'vitest';
import { readLabeledPhotos } from '../../ai/photo-labels';
import { loadRecognizer } from '../../ai/real-recognizer';
import { exportConfirmedPhotos } from '../../ai/training/export-confirmed-photos';
import { writeHeads } from '../../ai/training/head-files';
import { learnConfirmedPhotos } from '../../ai/training/learn-confirmed-photos';
import { trainBaseHeads } from '../../ai/training/train-base-heads';
import {
  findActiveHeadsDirectory,
  getOperatorDirectories,
} from '../../apps/api/src/adapters/recognizer/model-files';
import { readCompatibleManifest } from '../../apps/api/src/adapters/recognizer/model-manifest';
import {
  loadSpeciesClassifier,
  readClassifierDescription,
} from '../../apps/api/src/adapters/recognizer/species-classifier';
import {
  addIdentificationTopic,
  createMembers,
  suggestSpecies,
} from '../support/community-fixtures';
import { startTestServer } from '../support/test-server';
import { createPhoto, writeClassifier, writeEncoder, writePhotos } from './generated-model';

const ROSE = { species: 'Rosa', color: [220, 60, 20] };
const HOSTA = { species: 'Hosta', color: [30, 200, 20] };
const BASIL = { species: 'Ocimum basilicum', color: [170, 190, 130] };
const BLUE = [20, 20, 220];
const SPECIES_WITHOUT_SHEET = 'Welwitschia mirabilis';

const { signal } = new AbortController();
const directory = await mkdtemp(join(tmpdir(), 'models-'));
const files = await writeEncoder(directory);
const { learnedHeads, speciesClassifier } = getOperatorDirectories(files);
const photoDirectory = join(directory, 'photos');

const removeDirectory = (path) => rm(path, { recursive: true, force: true });
const readActiveManifest = () => readCompatibleManifest(findActiveHeadsDirectory(files), files);
const learnPhotos = async (sets) =>
  learnConfirmedPhotos(await writePhotos(photoDirectory, sets), { files });

async function scanColors(recognizer, ...colors) {
  return recognizer.predictSpecies(await Promise.all(colors.map(createPhoto)), signal);
}

beforeAll(async () => {
  const sets = [ROSE, HOSTA].map((set) => ({ ...set, photosPerSource: 13 }));
  const photos = await readLabeledPhotos(await writePhotos(photoDirectory, sets), 'train');
  const { heads } = await trainBaseHeads(photos, { files });
  await writeHeads(heads, files.bundledDirectory);
});

afterAll(() => removeDirectory(directory));

describe('a recognizer that has learned a species from confirmed photos', () => {
  let recognizer;

  beforeAll(async () => {
    await learnPhotos([BASIL]);
    recognizer = await loadRecognizer(files);
    return () => Promise.all([recognizer.close(), removeDirectory(learnedHeads)]);
  });

  test.each([BASIL, ROSE])('names $species with certainty', async ({ species, color }) => {
    const { candidates } = await scanColors(recognizer, color);

    expect(candidates[0].species).toBe(species);
    expect(candidates[0].confidence).toBeGreaterThan(0.4);
  });

  test('rejects a non-plant', async () => {
    expect(await scanColors(recognizer, BLUE)).toMatchObject({ isPlant: false, candidates: [] });
  });

  test('ignores a non-plant among the photos of a scan', async () => {
    expect(await scanColors(recognizer, BLUE, ROSE.color)).toEqual(
      await scanColors(recognizer, ROSE.color),
    );
  });
});

describe('a species that gardeners confirm in Ask gardeners', () => {
  async function uploadBasil(member, index) {
    const color = BASIL.color.map((value, channel) => value + ((index * (channel + 2)) % 7) - 3);
    return (await member.uploadPhoto(await createPhoto(color))).id;
  }

  /** Each member asks twice with three photos, and the other two confirm. */
  async function addConfirmedTopics(members) {
    for (const [topicIndex, asker] of [...members, ...members].entries()) {
      await asker.patch('/me', { allowsPhotoTraining: true });
      const uploads = [0, 1, 2].map((index) => uploadBasil(asker, 3 * topicIndex + index));
      const topic = await addIdentificationTopic(asker, await Promise.all(uploads));
      const supporters = members.filter((member) => member !== asker);
      await Promise.all(supporters.map((member) => suggestSpecies(member, topic.id, 'Basil')));
    }
  }

  test('is recognized after the export and the training', async () => {
    const server = await startTestServer();
    onTestFinished(() => Promise.all([server.close(), removeDirectory(learnedHeads)]));
    const members = await createMembers(server, 3);
    await addConfirmedTopics(members);
    const exportDirectory = await mkdtemp(join(directory, 'export-'));

    await exportConfirmedPhotos(server.context.settings, exportDirectory);
    const { addedSpecies } = await learnConfirmedPhotos(exportDirectory, { files });
    const recognizer = await loadRecognizer(files);
    onTestFinished(() => recognizer.close());
    server.recognizer.predictSpecies = (...args) => recognizer.predictSpecies(...args);
    const { id: photoId } = await members[0].uploadPhoto(await createPhoto(BASIL.color));
    const scan = await members[0].post('/identify', { photoId });

    expect(addedSpecies).toEqual([BASIL.species]);
    expect(scan.candidates[0]).toMatchObject({ species: BASIL.species, isUncertain: false });
  });
});

describe('learnConfirmedPhotos', () => {
  afterEach(() => removeDirectory(learnedHeads));

  test.each([
    ['too few photos', { photosPerSource: 4 }],
    ['too few sources', { sourceCount: 2, photosPerSource: 10 }],
    ['no care sheet', { species: SPECIES_WITHOUT_SHEET }],
  ])('skips a species with %s', async (_, overrides) => {
    const set = { ...BASIL, ...overrides };

    expect(await learnPhotos([set])).toMatchObject({
      addedSpecies: [],
      skippedSpecies: [set.species],
    });
  });

  test('discards heads that name a base species less often', async () => {
    const unusualRoses = { ...ROSE, color: [190, 110, 60], photosPerSource: 1 };

    const report = await learnPhotos([unusualRoses, { ...BASIL, color: unusualRoses.color }]);

    expect(report.isKept).toBe(false);
    expect((await readActiveManifest()).species).toEqual(['Hosta', 'Rosa']);
  });

  test('removes a species whose photos were withdrawn', async () => {
    await learnPhotos([BASIL]);

    await learnPhotos([]);

    expect((await readActiveManifest()).species).toEqual(['Hosta', 'Rosa']);
  });

  test('names a file that is not an image', async () => {
    await writePhotos(photoDirectory, [{ ...ROSE, photosPerSource: 1 }]);
    await writeFile(join(photoDirectory, '2.jpg'), 'text');

    await expect(learnConfirmedPhotos(photoDirectory, { files })).rejects.toThrow(
      '2.jpg cannot be decoded',
    );
  });
});

describe('a recognizer with a species classifier in MODEL_DIR', () => {
  let recognizer;

  beforeAll(async () => {
    await writeClassifier(speciesClassifier, [
      'Rosa L.',
      `${SPECIES_WITHOUT_SHEET} Hook.f.`,
      'Iris',
    ]);
    recognizer = await loadRecognizer(files);
    return () => recognizer.close();
  });

  test('scans a species that only the classifier knows', async () => {
    const { candidates } = await scanColors(recognizer, BASIL.color);

    expect(candidates[0].species).toBe(SPECIES_WITHOUT_SHEET);
  });

  test('detects that species in a video frame', async () => {
    const detections = await recognizer.detectSpecies(await createPhoto(BASIL.color), signal);

    expect(detections.map(({ species }) => species)).toEqual([SPECIES_WITHOUT_SHEET]);
  });
});

describe('loadSpeciesClassifier', () => {
  async function loadClassifier(overrides, labels = ['Rosa', 'Hosta', 'Iris']) {
    await writeClassifier(speciesClassifier, labels, overrides);
    return loadSpeciesClassifier(await readClassifierDescription(speciesClassifier));
  }

  test.each(['NCHW', 'NHWC'])('normalizes the input in the layout %s', async (layout) => {
    const classifier = await loadClassifier({ layout, temperature: 16 });
    const pixels = Uint8Array.from(Array(4).fill([255, 0, 0]).flat());

    const [red, green] = await classifier.classifyImage({ pixels });

    expect(Math.log(red / green)).toBeCloseTo(1);
  });

  test('rejects a label count that differs from the output count', async () => {
    await expect(loadClassifier({}, ['Rosa'])).rejects.toThrow('3 outputs, but labels.txt has 1');
  });

  test('rejects logits that are described as probabilities', async () => {
    await expect(loadClassifier({ output: 'probabilities' })).rejects.toThrow('no probabilities');
  });

  test('names an invalid field of the description', async () => {
    await expect(loadClassifier({ size: '224' })).rejects.toThrow(/model\.json is invalid.*size/s);
  });
});
