import { expect, test } from '@jest/globals';
import { listPlantOptions, moveItem, preselectPhotos, sortByCaptureTime } from './photo-selection';

const ROSE = { id: 'rose', commonName: 'Rose' };
const FERN = { id: 'fern', commonName: 'Fern' };

function createPhoto(day, overrides = {}) {
  const takenAt = new Date(Date.UTC(2027, 0, day)).toISOString();
  return { id: day, takenAt, plants: [ROSE], isFromThisWeek: true, ...overrides };
}

const getIds = (photos) => photos.map((photo) => photo.id);

test("a weekly recap preselects this week's photos, oldest first", () => {
  const photos = [createPhoto(9), createPhoto(8), createPhoto(1, { isFromThisWeek: false })];

  expect(getIds(preselectPhotos('weekly', photos))).toEqual([8, 9]);
});

test("a timelapse preselects one plant's photos", () => {
  const photos = [createPhoto(3), createPhoto(2, { plants: [FERN] }), createPhoto(1)];

  expect(getIds(preselectPhotos('timelapse', photos, 'rose'))).toEqual([1, 3]);
});

test('a preselection from 59 photos takes every second one', () => {
  const photos = Array.from({ length: 59 }, (_, index) => createPhoto(index));

  const expectedIds = Array.from({ length: 30 }, (_, index) => 2 * index);
  expect(getIds(preselectPhotos('timelapse', photos, 'rose'))).toEqual(expectedIds);
});

test('a photo without a capture time sorts last', () => {
  const photos = [createPhoto(1, { takenAt: undefined }), createPhoto(2)];

  expect(getIds(sortByCaptureTime(photos))).toEqual([2, 1]);
});

test('the most photographed plant is the first option', () => {
  const photos = [createPhoto(1, { plants: [FERN, ROSE] }), createPhoto(2)];

  expect(listPlantOptions(photos)).toMatchObject([{ label: 'Rose' }, { label: 'Fern' }]);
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

  const options = listPlantOptions([createPhoto(1, { plants })]);

  expect(options.map((option) => option.label)).toEqual(expectedLabels);
});
