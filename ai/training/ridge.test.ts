import { expect, test } from 'vitest';
import { computeDotProduct } from '../../apps/api/src/adapters/recognizer/vectors';
import { factorGramInverse } from './gram-inverse';
import { appendInterceptFeature, fitRidge } from './ridge';

const samples = Array.from({ length: 11 }, (_, row) => ({
  unitFeatures: Float32Array.from({ length: 6 }, (_, column) => Math.sin((6 * row + column) ** 2)),
  targets: [row % 2, row % 3],
  penalty: 0.5 + row / 10,
  source: row < 4 ? 'first' : 'second',
}));

const createMatchers = (values) => Array.from(values, (value) => expect.closeTo(value, 4));

test('the factor of the Gram inverse does not depend on the tile size', async () => {
  const rows = samples.map(({ unitFeatures }) => unitFeatures);
  const penalties = samples.map(({ penalty }) => penalty);

  const tiled = await factorGramInverse(rows, penalties, 1, 3);

  const whole = await factorGramInverse(rows, penalties, 1, rows.length);
  expect([...tiled.values]).toEqual(createMatchers(whole.values));
});

test('the weights have a zero gradient of the penalized squared error', async () => {
  const [weights] = (await fitRidge(samples)).weights;

  const expected = weights.map((_, column) =>
    samples.reduce((sum, { unitFeatures, targets, penalty }) => {
      const row = appendInterceptFeature(unitFeatures);
      const error = targets[0] - computeDotProduct(row, weights);
      return sum + (error * row[column]) / penalty;
    }, 0),
  );
  expect([...weights]).toEqual(createMatchers(expected));
});

test('cross-validation equals refitting without the group', async () => {
  const ridge = await fitRidge(samples);

  const [{ unitFeatures, scores }] = await ridge.crossValidate(({ source }) => source);

  const { weights } = await fitRidge(samples.filter(({ source }) => source === 'second'));
  const expected = weights.map((vector) =>
    computeDotProduct(appendInterceptFeature(unitFeatures), vector),
  );
  expect([...scores]).toEqual(createMatchers(expected));
});
