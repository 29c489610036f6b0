import { expect, test } from '@jest/globals';
import { listPlantOptions, moveItem, preselectPhotos } from './photo-selection';

const ROSE = { id: 'rose', commonName: 'Rose' };

test('a preselection is ordered oldest first', () => {
  expect(preselectPhotos(['newest', 'oldest'])).toEqual(['oldest', 'newest']);
});

test('a preselection from 59 photos takes every second one', () => {
  const photos = Array.from({ length: 59 }, (_, index) => 58 - index);

  expect(preselectPhotos(photos)).toEqual(Array.from({ length: 30 }, (_, index) => 2 * index));
});

test.each([
  [0, 1, 'bac'],
  [2, 1, 'acb'],
])('moving index %i to %i gives %s', (fromIndex, toIndex, expected) => {
  expect(moveItem([...'abc'], fromIndex, toIndex).join('')).toBe(expected);
});

test.each([
  [
    ['Bed', 'Porch'],
    ['Rose · Bed', 'Rose · Porch'],
  ],
  [
    ['Bed', null],
    ['Rose · Bed', 'Rose'],
  ],
  [
    [null, null],
    ['Rose · 1', 'Rose · 2'],
  ],
])('roses in the zones %j are labelled %j', (zones, expectedLabels) => {
  const plants = zones.map((zone, index) => ({ ...ROSE, id: index, zone }));

  const options = listPlantOptions(plants);

  expect(options.map((option) => option.label)).toEqual(expectedLabels);
});
