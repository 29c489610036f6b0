import { expect, test } from '@jest/globals';
import { createHomeCamera, createWorldCamera, getVisibleArea } from './map-camera';
import { mergeOverlappingMarkers } from './merge-markers';

const PHONE_SIZE = { width: 390, height: 844 };
const LEIPZIG = { lat: 51.33962, lng: 12.37129 };

test('the home camera has the rounded position of the garden', () => {
  expect(createHomeCamera(LEIPZIG)).toMatchObject({ lat: 51.34, lng: 12.37 });
});

test('the visible area surrounds the camera', () => {
  expect(getVisibleArea({ lat: 51.34, lng: 12.37, zoom: 10 }, PHONE_SIZE)).toEqual({
    zoom: 10,
    bbox: [12.2, 51.14, 12.54, 51.54],
  });
});

test('an area across the date line has a west edge greater than its east edge', () => {
  const [west, , east] = getVisibleArea({ lat: -17, lng: 180, zoom: 10 }, PHONE_SIZE).bbox;

  expect([west, east]).toEqual([179.83, -179.83]);
});

test('the world camera requests all pins', () => {
  expect(getVisibleArea(createWorldCamera(LEIPZIG), PHONE_SIZE)).toEqual({ zoom: 0 });
});

test.each([
  [9.5, { pins: [], clusters: [{ pinCount: 4, isSinglePosition: false }] }],
  [11.5, { pins: [{ id: 'pin' }], clusters: [{ pinCount: 3, isSinglePosition: true }] }],
])('at zoom %d, a pin and a cluster 2 km apart do not cover each other', (zoom, expected) => {
  const items = [{ id: 'pin', lat: 51.34, lng: 12.37 }];
  const clusters = [{ lat: 51.36, lng: 12.37, pinCount: 3, isSinglePosition: true }];

  expect(mergeOverlappingMarkers({ items, clusters }, zoom)).toMatchObject(expected);
});
