import { expect, test } from 'vitest';
import { buildProblemPrediction } from './problem-prediction';

const manifest = {
  species: [],
  conditions: [
    { host: null, code: 'aphids' },
    { host: 'Cucurbita', code: 'powdery-mildew' },
    { host: 'Fragaria', code: 'grey-mould' },
    { host: 'Fragaria', code: 'healthy' },
    { host: 'Fragaria', code: 'leaf-spot' },
    { host: 'Prunus', code: 'healthy' },
    { host: 'Zea mays', code: 'rust' },
  ],
};

/** Splits the probability of each code evenly between its classes. */
function predictProblem({
  species = 'Fragaria',
  problemCodes = ['aphids', 'grey-mould', 'leaf-spot', 'powdery-mildew', 'rust'],
  isPlant = true,
  probabilityByCode = { 'leaf-spot': 1 },
}) {
  const conditions = manifest.conditions.map(({ code }) => {
    const classCount = manifest.conditions.filter((condition) => condition.code === code).length;
    return (probabilityByCode[code] ?? 0) / classCount;
  });
  const probabilities = { isPlant, species: [], conditions };
  return buildProblemPrediction(probabilities, { species, problemCodes }, manifest);
}

test('names a confident problem of a covered host', () => {
  const { outcome, problems } = predictProblem({
    probabilityByCode: { 'leaf-spot': 0.9, aphids: 0.1 },
  });

  expect(outcome).toBe('problem');
  expect(problems[0]).toEqual({ code: 'leaf-spot', confidence: 0.9 });
});

test('returns healthy for a healthy covered host', () => {
  expect(predictProblem({ probabilityByCode: { healthy: 1 } }).outcome).toBe('healthy');
});

test('returns notPlant without problems for a non-plant', () => {
  expect(predictProblem({ isPlant: false })).toMatchObject({ outcome: 'notPlant', problems: [] });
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

test('gives a likelihood ratio above 1 only to the problem that the photo shows', () => {
  const { likelihoodRatios } = predictProblem({ problemCodes: ['aphids', 'leaf-spot'] });

  expect(likelihoodRatios).toEqual({ aphids: 0, 'leaf-spot': 6 });
});

test('gives a likelihood ratio of 1 to a problem without training photos', () => {
  const { likelihoodRatios } = predictProblem({ species: 'Rosa', problemCodes: ['black-spot'] });

  expect(likelihoodRatios).toEqual({ 'black-spot': 1 });
});

test('gives a likelihood ratio of 1 to a disease that was trained only on another host', () => {
  expect(predictProblem({ problemCodes: ['rust'] }).likelihoodRatios).toEqual({ rust: 1 });
});

test('prefers a problem that was trained on the host', () => {
  const { problems } = predictProblem({ probabilityByCode: { 'leaf-spot': 0.4, rust: 0.6 } });

  expect(problems[0].code).toBe('leaf-spot');
});

test('is uncertain when no problem is confident', () => {
  const probabilityByCode = { aphids: 0.3, 'leaf-spot': 0.4, 'grey-mould': 0.3 };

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
  expect(predictProblem({ species: 'Prunus', probabilityByCode: { healthy: 1 } }).outcome).toBe(
    'uncertain',
  );
});

test('names a pest on an uncovered host', () => {
  const { outcome } = predictProblem({ species: 'Rosa', probabilityByCode: { aphids: 1 } });

  expect(outcome).toBe('problem');
});

test('does not bias a host without healthy training photos toward its problem', () => {
  const probabilityByCode = { healthy: 0.6, 'powdery-mildew': 0.4 };

  const { healthyConfidence } = predictProblem({ species: 'Cucurbita', probabilityByCode });

  expect(healthyConfidence).toBeCloseTo(0.6);
});
