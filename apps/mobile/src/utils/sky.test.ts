import { expect, test } from '@jest/globals';
import { selectSky } from './sky';

test.each([
  [12, null, 'clear'],
  [12, { precipMm: 0.5, maxC: 18 }, 'cloudy'],
  [12, { precipMm: 8, maxC: 18 }, 'rain'],
  [12, { precipMm: 8, maxC: -2 }, 'snow'],
  [6, { precipMm: 0, maxC: 18 }, 'dawn'],
  [19, { precipMm: 0, maxC: 18 }, 'dusk'],
  [19, { precipMm: 8, maxC: 18 }, 'rain'],
  [23, { precipMm: 8, maxC: 18 }, 'night'],
])('hour %i with forecast %j gives %s', (hour, forecast, expectedSky) => {
  expect(selectSky(hour, forecast)).toBe(expectedSky);
});
