import { expect, test } from '@jest/globals';
import { buildChecklist } from './film-checklist';

const TOMATO = 'Solanum lycopersicum';

function createFrame(confidenceBySpecies, photoId = 'frame') {
  const detections = Object.entries(confidenceBySpecies).map(([species, confidence]) => ({
    species,
    confidence,
    photo: { id: photoId },
  }));
  return { analysis: { photo: { id: photoId }, detections } };
}

test('four roses, five tomatoes and a wall give two rows, the rose already in the garden', () => {
  const frames = [
    ...Array(4).fill(createFrame({ Rosa: 0.9 })),
    ...Array(5).fill(createFrame({ [TOMATO]: 0.8 })),
    createFrame({}),
  ];

  const rows = buildChecklist(frames, [{ speciesName: 'Rosa', status: 'healthy' }], {});

  expect(rows).toMatchObject([
    { species: 'Rosa', isInGarden: true },
    { species: TOMATO, isInGarden: false },
  ]);
});

test('each row takes the frame in which its species scored best', () => {
  const frames = [
    createFrame({ Rosa: 0.5, [TOMATO]: 0.9 }, 'first'),
    createFrame({ Rosa: 0.8, [TOMATO]: 0.6 }, 'second'),
  ];

  expect(buildChecklist(frames, [], {}).map((row) => row.photo.id)).toEqual(['second', 'first']);
});

test('a dead plant does not count as already in the garden', () => {
  const plants = [{ speciesName: 'Rosa', status: 'dead' }];

  const [row] = buildChecklist([createFrame({ Rosa: 0.9 })], plants, {});

  expect(row.isInGarden).toBe(false);
});

test('a row below 0.7 is uncertain', () => {
  const rows = buildChecklist([createFrame({ Rosa: 0.7, [TOMATO]: 0.69 })], [], {});

  expect(rows.map((row) => row.isUncertain)).toEqual([false, true]);
});

test('a row that is corrected to a listed species merges with it', () => {
  const frames = [createFrame({ Rosa: 0.5, [TOMATO]: 0.6 })];

  const rows = buildChecklist(frames, [], { Rosa: { species: TOMATO } });

  expect(rows).toMatchObject([{ species: TOMATO, isUncertain: false }]);
});

test('a named frame becomes a row with that frame as its photo', () => {
  const rows = buildChecklist([createFrame({}, 'first')], [], { first: { species: 'Hosta' } });

  expect(rows).toMatchObject([{ species: 'Hosta', photo: { id: 'first' } }]);
});
