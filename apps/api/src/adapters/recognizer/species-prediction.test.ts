import { describe, expect, test } from 'vitest';
import { buildSpeciesDetections, buildSpeciesPrediction } from './species-prediction';

const manifest = {
  species: ['Rosa', 'Cucurbita', 'Hosta', 'Iris'],
  conditions: [
    { host: 'Rosa', code: 'healthy' },
    { host: 'Rosa', code: 'rust' },
    { host: 'Cucurbita', code: 'powdery-mildew' },
  ],
};

function createProbabilities({ plant = 1, species = [1, 0, 0, 0], healthy = 1 }) {
  return { plant, species, conditions: [healthy, 1 - healthy, 0] };
}

describe('buildSpeciesPrediction', () => {
  const predictSpecies = (overrides) =>
    buildSpeciesPrediction(createProbabilities(overrides), manifest);

  test('returns the three best species in order', () => {
    const { candidates } = predictSpecies({ species: [0.1, 0.05, 0.6, 0.2] });

    expect(candidates.map(({ species }) => species)).toEqual(['Hosta', 'Iris', 'Rosa']);
  });

  test('scales the confidence by the plant probability', () => {
    const { candidates } = predictSpecies({ plant: 0.6, species: [0.5, 0, 0, 0] });

    expect(candidates[0].confidence).toBeCloseTo(0.3);
  });

  test('returns no candidates for a non-plant', () => {
    expect(predictSpecies({ plant: 0.1 })).toEqual({
      isPlant: false,
      candidates: [],
      condition: 'unknown',
    });
  });

  test.each([
    [0.98, 'healthy'],
    [0.5, 'unknown'],
    [0.02, 'sick'],
  ])('maps a healthy probability of %f to %s', (healthy, expectedCondition) => {
    expect(predictSpecies({ healthy }).condition).toBe(expectedCondition);
  });

  test('does not return healthy for an uncertain species', () => {
    expect(predictSpecies({ species: [0.3, 0, 0, 0] }).condition).toBe('unknown');
  });

  test('does not return healthy for a host without sick training photos', () => {
    expect(predictSpecies({ species: [0, 0, 1, 0] }).condition).toBe('unknown');
  });

  test('does not return sick for a host without healthy training photos', () => {
    expect(predictSpecies({ healthy: 0.02, species: [0, 1, 0, 0] }).condition).toBe('unknown');
  });
});

describe('buildSpeciesDetections', () => {
  const leftTile = { left: 0, top: 0, width: 0.5, height: 1 };
  const rightTile = { left: 0.5, top: 0, width: 0.5, height: 1 };
  const detectSpecies = (leftSpecies, rightSpecies) =>
    buildSpeciesDetections(
      [
        { region: leftTile, probabilities: createProbabilities({ species: leftSpecies }) },
        { region: rightTile, probabilities: createProbabilities({ species: rightSpecies }) },
      ],
      manifest,
    );

  test('returns the species of each tile, best first', () => {
    const detections = detectSpecies([0.9, 0, 0, 0], [0, 0, 0.95, 0]);

    expect(detections.map(({ species }) => species)).toEqual(['Hosta', 'Rosa']);
  });

  test('returns a species once, with its best region', () => {
    expect(detectSpecies([0.9, 0, 0, 0], [0.95, 0, 0, 0])).toEqual([
      { species: 'Rosa', confidence: 0.95, region: rightTile },
    ]);
  });

  test('omits low-confidence species', () => {
    expect(detectSpecies([0.45, 0, 0, 0], [0, 0.2, 0, 0])).toEqual([]);
  });
});
