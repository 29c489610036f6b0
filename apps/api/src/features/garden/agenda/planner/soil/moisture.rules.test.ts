import { addDays } from '@plotling/contract';
import { expect, test } from 'vitest';
import { findCareSheet } from '../../../../knowledge/species/species-catalog';
import { computeExtraterrestrialRadiation } from './fao56.rules';
import { getSoilConditions, toBalanceDay } from './moisture.rules';
import { CROPS_BY_SPECIES } from './water-properties';

const LYON_LATITUDE = 45.72;
const JULY_DAY = { date: '2027-07-15', precipMm: 0, maxC: 26.6, minC: 14.8 };

test('a day without ET0 uses the Hargreaves equation', () => {
  expect(toBalanceDay(JULY_DAY, LYON_LATITUDE).et0Mm).toBeCloseTo(5, 1);
});

test("the weather server's ET0 takes precedence", () => {
  expect(toBalanceDay({ ...JULY_DAY, et0Mm: 3 }, LYON_LATITUDE).et0Mm).toBe(3);
});

test('the polar night has no radiation', () => {
  expect(computeExtraterrestrialRadiation(78, 355)).toBeCloseTo(0);
});

test('the balance starts after a day with unknown rain', () => {
  const weatherSeries = [0, null, 0, 0].map((precipMm, index) => ({
    ...JULY_DAY,
    date: addDays('2027-07-12', index),
    precipMm,
  }));

  const { days } = getSoilConditions({
    today: JULY_DAY.date,
    climate: { lat: LYON_LATITUDE },
    soil: { soilType: 'loam', weatherSeries },
  });

  expect(days.map((day) => day.date)).toEqual(['2027-07-14', '2027-07-15']);
});

test('every listed crop has a care sheet', () => {
  expect(Object.keys(CROPS_BY_SPECIES).filter((name) => !findCareSheet(name))).toEqual([]);
});
