import { expect, test } from 'vitest';
import { buildProblemPrediction } from './problem-prediction';

const manifest = {
  species: [],
  problemCodes: ['aphids', 'leaf-spot', 'powdery-mildew', 'rust'],
  hostIndependentCodes: ['aphids'],
  hosts: {
    Fragaria: { hasHealthyPhotos: true, problemCodes: ['leaf-spot', 'powdery-mildew'] },
    Cucurbita: { hasHealthyPhotos: false, problemCodes: ['powdery-mildew'] },
    Prunus: { hasHealthyPhotos: true, problemCodes: [] },
  },
};

function predictProblem({
  species = 'Fragaria',
  problemCodes = manifest.problemCodes,
  plant = 1,
  healthy = 0,
  probabilityByCode = { 'leaf-spot': 1 },
}) {
  const problems = manifest.problemCodes.map((code) => probabilityByCode[code] ?? 0);
  const probabilities = { plant, healthy, species: [], problems };
  return buildProblemPrediction(probabilities, { species, problemCodes }, manifest);
}

test('names a confident problem of a covered host', () => {
  const { outcome, problems } = predictProblem({ healthy: 0.1 });

  expect(outcome).toBe('problem');
  expect(problems[0]).toEqual({ code: 'leaf-spot', confidence: 0.9 });
});

test('returns healthy for a healthy covered host', () => {
  expect(predictProblem({ healthy: 0.95 }).outcome).toBe('healthy');
});

test('returns notPlant without problems for a non-plant', () => {
  expect(predictProblem({ plant: 0.1 })).toMatchObject({ outcome: 'notPlant', problems: [] });
});

test('returns only the queried codes', () => {
  const { problems } = predictProblem({ problemCodes: ['aphids', 'root-rot'] });

  expect(problems.map(({ code }) => code)).toEqual(['aphids']);
});

test('does not transfer the probability of an excluded code to the queried codes', () => {
  const { problems } = predictProblem({
    species: 'Rosa',
    problemCodes: ['aphids'],
    probabilityByCode: { aphids: 0.1, rust: 0.9 },
  });

  expect(problems[0].confidence).toBeCloseTo(0.1);
});

test('prefers a problem that was trained on the host', () => {
  const { problems } = predictProblem({ probabilityByCode: { 'leaf-spot': 0.4, rust: 0.6 } });

  expect(problems[0].code).toBe('leaf-spot');
});

test('is uncertain when no problem is confident', () => {
  const probabilityByCode = { aphids: 0.3, 'leaf-spot': 0.4, 'powdery-mildew': 0.3 };

  expect(predictProblem({ probabilityByCode }).outcome).toBe('uncertain');
});

test.each(['Cucurbita', 'Rosa', null])(
  'is uncertain of a disease on uncovered host %s',
  (species) => {
    const { outcome } = predictProblem({ species, probabilityByCode: { 'powdery-mildew': 1 } });

    expect(outcome).toBe('uncertain');
  },
);

test('is uncertain of health on a host without sick training photos', () => {
  expect(predictProblem({ species: 'Prunus', healthy: 0.99 }).outcome).toBe('uncertain');
});

test('names a pest on an uncovered host', () => {
  const { outcome } = predictProblem({ species: 'Rosa', probabilityByCode: { aphids: 1 } });

  expect(outcome).toBe('problem');
});
