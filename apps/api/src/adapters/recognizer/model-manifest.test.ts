import { careSheets, problems } from '@plotling/data';
import { expect, test } from 'vitest';
import { loadHeads } from './heads';
import { getModelFiles } from './model-files';
import { HEALTHY_CODE, readCompatibleManifest } from './model-manifest';

const FEATURE_COUNT = 28_996;
const files = getModelFiles('unused');
const manifest = await readCompatibleManifest(files.bundledDirectory, files);

test('every species has a care sheet that is not a kind of another', () => {
  const speciesNames = careSheets
    .filter(({ kindOf }) => !kindOf)
    .map(({ speciesName }) => speciesName);

  expect(manifest.species.filter((species) => !speciesNames.includes(species))).toEqual([]);
});

test('every problem code is in the catalog', () => {
  const validCodes = [HEALTHY_CODE, ...problems.map(({ code }) => code)];

  expect(manifest.conditions.filter(({ code }) => !validCodes.includes(code))).toEqual([]);
});

test('the heads return one score for each label', async () => {
  const heads = await loadHeads(files.bundledDirectory);

  const scores = await heads.scoreEncoding({
    features: new Float32Array(FEATURE_COUNT),
    objects: [],
  });

  expect(scores.species).toHaveLength(manifest.species.length);
  expect(scores.conditions).toHaveLength(manifest.conditions.length);
});
