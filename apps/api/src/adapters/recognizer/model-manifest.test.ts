import { fileURLToPath } from 'node:url';
import { careSheets, problems } from '@plotling/data';
import { expect, test } from 'vitest';
import { loadHeads } from './heads';
import { HEALTHY_CODE, readModelManifest } from './model-manifest';

const FEATURE_COUNT = 34_708;
const graphDirectory = fileURLToPath(new URL('../../../../../ai/model', import.meta.url));
const manifest = await readModelManifest(graphDirectory);

test('every species has a care sheet', () => {
  const speciesNames = careSheets.map(({ speciesName }) => speciesName);

  expect(manifest.species.filter((species) => !speciesNames.includes(species))).toEqual([]);
});

test('every problem code is in the catalog', () => {
  const validCodes = [HEALTHY_CODE, ...problems.map(({ code }) => code)];

  expect(manifest.conditions.filter(({ code }) => !validCodes.includes(code))).toEqual([]);
});

test('the heads return one probability for each label', async () => {
  const heads = await loadHeads(graphDirectory);

  const probabilities = await heads.classifyFeatures(new Float32Array(FEATURE_COUNT));

  expect(probabilities.species).toHaveLength(manifest.species.length);
  expect(probabilities.conditions).toHaveLength(manifest.conditions.length);
});
