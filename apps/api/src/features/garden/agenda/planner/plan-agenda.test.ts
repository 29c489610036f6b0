import { addDays, getTaskKind, TASK_KINDS } from '@plotling/contract';
import { describe, expect, test } from 'vitest';
import { planAgenda } from './plan-agenda';

const TODAY = '2027-06-10';
const MELBOURNE = { lat: -37.8, climateZone: 'oceanic' };

/** Plans one plant that is due on 13 June, under mild weather except for `weatherByDate`. */
function planOnePlant({ plant = {}, weatherByDate = {}, ...inputOverrides } = {}) {
  const dates = Array.from({ length: 16 }, (_, index) => addDays(TODAY, index));
  return planAgenda({
    today: TODAY,
    climate: { lat: 51.3, climateZone: 'oceanic' },
    forecast: dates.map((date) => ({
      date,
      precipMm: 0,
      maxC: 20,
      minC: 12,
      ...weatherByDate[date],
    })),
    plants: [
      {
        id: 'plant-1',
        exposure: 'open',
        wateringEveryDays: 7,
        hasCustomInterval: true,
        addedOn: TODAY,
        lastWateredOn: '2027-06-06',
        lastSkippedOn: null,
        ...plant,
      },
    ],
    openTasks: [],
    doneTasks: [],
    ...inputOverrides,
  });
}

const planByOrigin = (origin, options?) =>
  planOnePlant(options).filter((task) => task.origin === origin);
const planWatering = (options?) => planByOrigin('interval', options)[0];
const createCareSheet = (overrides) => ({
  minTempC: -20,
  pruneWindows: [],
  harvestWindows: [],
  ...overrides,
});

describe('interval', () => {
  test('a new plant is due today', () => {
    expect(planWatering({ plant: { lastWateredOn: null } }).dueOn).toBe(TODAY);
  });

  test('it counts from the last watering', () => {
    expect(planWatering().dueOn).toBe('2027-06-13');
  });

  test('it counts from a later skip', () => {
    expect(planWatering({ plant: { lastSkippedOn: '2027-06-09' } }).dueOn).toBe('2027-06-16');
  });
});

describe('rain', () => {
  test.each([
    [4.9, 'pending'],
    [5, 'skipped'],
  ])('%f mm leaves the watering %s', (precipMm, state) => {
    expect(planWatering({ weatherByDate: { '2027-06-13': { precipMm } } }).state).toBe(state);
  });

  test.each([
    ['open', 'rain expected'],
    ['covered', null],
    ['indoor', null],
  ])('8 mm on an %s plant gives skipReason %s', (exposure, skipReason) => {
    const weatherByDate = { '2027-06-13': { precipMm: 8 } };

    expect(planWatering({ plant: { exposure }, weatherByDate }).skipReason).toBe(skipReason);
  });

  test("today's rain skips an overdue watering", () => {
    const options = {
      plant: { lastWateredOn: '2027-05-01' },
      weatherByDate: { [TODAY]: { precipMm: 8 } },
    };

    expect(planWatering(options)).toMatchObject({ state: 'skipped', dueOn: TODAY });
  });

  test('rain takes precedence over heat', () => {
    const weatherByDate = { '2027-06-13': { precipMm: 8, maxC: 35 } };

    expect(planWatering({ weatherByDate })).toMatchObject({
      state: 'skipped',
      dueOn: '2027-06-13',
    });
  });
});

describe('heat', () => {
  const hotDueDay = { '2027-06-13': { maxC: 33 } };

  test.each([
    [29.9, '2027-06-13'],
    [30, '2027-06-12'],
  ])('%f °C gives the due date %s', (maxC, dueOn) => {
    expect(planWatering({ weatherByDate: { '2027-06-13': { maxC } } }).dueOn).toBe(dueOn);
  });

  test.each([
    ['covered', '2027-06-12'],
    ['indoor', '2027-06-13'],
  ])('a %s plant is due on %s', (exposure, dueOn) => {
    expect(planWatering({ plant: { exposure }, weatherByDate: hotDueDay }).dueOn).toBe(dueOn);
  });

  test('a heat wave moves the watering once', () => {
    const weatherByDate = { ...hotDueDay, '2027-06-12': { maxC: 33 }, '2027-06-11': { maxC: 33 } };

    expect(planWatering({ weatherByDate }).dueOn).toBe('2027-06-12');
  });

  test('it never moves a watering into the past', () => {
    expect(planWatering({ today: '2027-06-13', weatherByDate: hotDueDay }).dueOn).toBe(
      '2027-06-13',
    );
  });

  test('it never moves a watering onto a rainy day', () => {
    const weatherByDate = { ...hotDueDay, '2027-06-12': { precipMm: 6 } };

    expect(planWatering({ weatherByDate }).dueOn).toBe('2027-06-13');
  });

  test('it never moves a watering onto a day already watered', () => {
    const options = {
      plant: { wateringEveryDays: 1, lastWateredOn: TODAY },
      weatherByDate: { '2027-06-11': { maxC: 33 } },
    };

    expect(planWatering(options).dueOn).toBe('2027-06-11');
  });
});

describe('other weather', () => {
  test.each([
    ['a missing day', { forecast: [] }],
    ['a null precipitation', { weatherByDate: { '2027-06-13': { precipMm: null } } }],
    ['a null maximum', { weatherByDate: { '2027-06-13': { maxC: null } } }],
  ])('%s gives the plain interval with the tag', (_name, options) => {
    expect(planWatering(options)).toMatchObject({
      dueOn: '2027-06-13',
      state: 'pending',
      weatherTag: 'weather unavailable',
    });
  });

  test.each([
    ['open', 0, 'ground frozen'],
    ['open', 0.1, null],
    ['indoor', -5, null],
  ])('an %s plant at a maximum of %f °C has skipReason %s', (exposure, maxC, skipReason) => {
    const options = { plant: { exposure }, weatherByDate: { '2027-06-13': { maxC } } };

    expect(planWatering(options).skipReason).toBe(skipReason);
  });
});

describe('month windows', () => {
  const planHarvest = (window, options = {}) =>
    planByOrigin('season', {
      plant: { careSheet: createCareSheet({ harvestWindows: [window] }) },
      ...options,
    });
  const julyToSeptember = { from: 7, to: 9 };

  test.each([
    [julyToSeptember, '2028-01-01', '2028-03-31'],
    [{ from: 11, to: 2 }, '2028-05-01', '2028-08-31'],
  ])('%o is flipped in Melbourne', (window, dueOn, windowEndsOn) => {
    expect(planHarvest(window, { climate: MELBOURNE, today: '2027-10-01' })).toMatchObject([
      { dueOn, windowEndsOn },
    ]);
  });

  test.each([
    ['mediterranean', '2027-06-17'],
    ['oceanic', '2027-07-01'],
    ['subarctic', '2027-07-15'],
  ])('the %s zone starts a July window on %s', (climateZone, dueOn) => {
    expect(planHarvest(julyToSeptember, { climate: { lat: 45, climateZone } })).toMatchObject([
      { dueOn },
    ]);
  });

  test('the tropics have no window tasks', () => {
    expect(planHarvest(julyToSeptember, { climate: { lat: 1, climateZone: 'tropical' } })).toEqual(
      [],
    );
  });

  test('a plant added within a window is due on the day it was added', () => {
    expect(planHarvest({ from: 5, to: 7 })).toMatchObject([{ dueOn: TODAY }]);
  });

  test('a window that wraps the year is still open in January', () => {
    expect(planHarvest({ from: 11, to: 2 }, { today: '2028-01-15' })).toMatchObject([
      { dueOn: '2027-11-01', windowEndsOn: '2028-02-29' },
    ]);
  });

  test('a done task is not planned again in its window', () => {
    const doneTasks = planHarvest(julyToSeptember);

    expect(planHarvest(julyToSeptember, { doneTasks })).toEqual([]);
  });
});

describe('first pruning', () => {
  const planPruning = (window, plantedOn = null) =>
    planByOrigin('season', {
      plant: { plantedOn, careSheet: createCareSheet({ pruneWindows: [window] }) },
    })[0];

  test('it is due 21 days after the plant was added', () => {
    expect(planPruning({ from: 6, to: 8 }).dueOn).toBe('2027-07-01');
  });

  test('it moves to next year when the window ends sooner', () => {
    expect(planPruning({ from: 6, to: 6 }).dueOn).toBe('2028-06-01');
  });

  test('it is due at once for a plant that was planted long ago', () => {
    expect(planPruning({ from: 6, to: 6 }, '2020-04-01').dueOn).toBe(TODAY);
  });
});

describe('frost', () => {
  const tenderPlant = { careSheet: createCareSheet({ minTempC: 2 }) };
  const weatherByDate = { '2027-06-14': { minC: -1 }, '2027-06-15': { minC: -3 } };

  test('one task on the eve of the first cold night names the plant', () => {
    expect(planByOrigin('frost', { plant: tenderPlant, weatherByDate })).toMatchObject([
      { dueOn: '2027-06-13', forecastValue: -3, frostPlantIds: ['plant-1'] },
    ]);
  });

  test.each([
    ['a hardy plant', { careSheet: createCareSheet({ minTempC: -3 }) }],
    ['an indoor plant', { ...tenderPlant, exposure: 'indoor' }],
  ])('%s needs no protection', (_name, plant) => {
    expect(planByOrigin('frost', { plant, weatherByDate })).toEqual([]);
  });

  test('a protected plant is not named again in the same cold spell', () => {
    const doneTasks = planByOrigin('frost', { plant: tenderPlant, weatherByDate });

    expect(planByOrigin('frost', { plant: tenderPlant, weatherByDate, doneTasks })).toEqual([]);
  });
});

describe('inspection', () => {
  test('a day with nothing due offers one', () => {
    expect(planByOrigin('inspection')).toMatchObject([{ type: 'check', dueOn: TODAY }]);
  });

  test('a day with a due task offers none', () => {
    expect(planByOrigin('inspection', { plant: { lastWateredOn: null } })).toEqual([]);
  });

  test('a day with a done task offers none', () => {
    expect(planByOrigin('inspection', { doneTasks: [{ closedOn: TODAY }] })).toEqual([]);
  });

  test('an empty garden has no tasks', () => {
    expect(planOnePlant({ plants: [] })).toEqual([]);
  });
});

test("a watering beyond the forecast's range has no weather tag", () => {
  expect(planWatering({ plant: { wateringEveryDays: 30 } }).weatherTag).toBeNull();
});

test.each(Object.keys(TASK_KINDS))('no other kind has the type and origin of %s', (kind) => {
  expect(getTaskKind(TASK_KINDS[kind])).toBe(kind);
});
