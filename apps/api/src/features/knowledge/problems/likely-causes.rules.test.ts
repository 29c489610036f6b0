import { addDays } from '@plotling/contract';
import { expect, test } from 'vitest';
import { findCareSheet } from '../species/species-catalog';
import { rankLikelyCauses } from './likely-causes.rules';
import { listPlantConditions } from './plant-conditions.rules';

const TODAY = '2027-07-20';

function rankCodes(speciesName, symptomCode, { history = {}, weather, ...overrides } = {}) {
  const careSheet = findCareSheet(speciesName);
  const exposure = careSheet.usualExposure;
  const plant = {
    exposure,
    isInGround: exposure === 'open',
    plantedOn: null,
    wateringEveryDays: 7,
    wateringDates: [],
    ...history,
  };
  const weatherDays = weather
    ? Array.from({ length: 14 }, (_, index) => ({ date: addDays(TODAY, -1 - index), ...weather }))
    : [];
  return rankLikelyCauses([symptomCode], {
    careSheet,
    exposure,
    climate: { lat: 51, climateZone: 'oceanic' },
    today: TODAY,
    conditions: listPlantConditions(plant, weatherDays, TODAY),
    ...overrides,
  }).map(({ problem }) => problem.code);
}

test('mosaic virus is the last cause of a mottled Monstera', () => {
  expect(rankCodes('Monstera deliciosa', 'mottling').at(-1)).toBe('mosaic-virus');
});

test.each([
  ['overwatering', [1, 3, 5, 7]],
  ['underwatering', [25, 32]],
])('%s explains yellow leaves best after waterings %j days ago', (expected, dayCounts) => {
  const history = { wateringDates: dayCounts.map((dayCount) => addDays(TODAY, -dayCount)) };

  expect(rankCodes('Monstera deliciosa', 'evenYellowing', { history })[0]).toBe(expected);
});

test('dry weather ranks slugs lower than wet weather does', () => {
  const rankSlugs = (precipMm) =>
    rankCodes('Brassica oleracea', 'largeHoles', {
      weather: { precipMm, maxC: 22, minC: 12 },
    }).indexOf('slugs');

  expect(rankSlugs(0)).toBeGreaterThan(rankSlugs(6));
});

test('a southern garden has the same ranking six months later', () => {
  const south = { climate: { lat: -38, climateZone: 'oceanic' }, today: '2028-01-20' };

  expect(rankCodes('Rosa', 'curling', south)).toEqual(rankCodes('Rosa', 'curling'));
});
