import { addDays, countDaysBetween, getWeekday } from '@plotling/contract';
import { careSheets } from '@plotling/data';
import { describe, expect, test } from 'vitest';
import { findCareSheet } from '../../../../knowledge/species/species-catalog';
import { getCurrentInterval } from './interval.rules';
import { planWaterings } from './plan-waterings';
import { projectWateringDates } from './projection.rules';

/** A Thursday. The watering days are Wednesday and Sunday. */
const TODAY = '2027-06-10';
const LEIPZIG = { lat: 51.34, lng: 12.37, elevationM: 116, climateZone: 'oceanic' };
const HELSINKI = { lat: 60.17, lng: 24.94, elevationM: 26, climateZone: 'continental' };
const MADRID = { lat: 40.42, lng: -3.7, elevationM: 665, climateZone: 'mediterranean' };

const IN_GROUND = { isInGround: true, isEstablished: true };
const INDOORS = { exposure: 'indoor' };

const getDate = (offset) => addDays(TODAY, offset);

function createPlant(speciesName, overrides = {}) {
  return {
    id: speciesName,
    careSheet: findCareSheet(speciesName),
    exposure: 'open',
    isInGround: false,
    potSize: 'medium',
    isEstablished: false,
    hasCustomInterval: false,
    addedOn: '2027-03-01',
    plantedOn: null,
    lastWateredOn: null,
    lastSkippedOn: null,
    lastSkipForecastMm: null,
    ...overrides,
  };
}

/** Constant weather from 60 days ago, dry except for `rainMmByOffset`. */
function createInput(plant, options = {}) {
  const { today = TODAY, climate = LEIPZIG, maxC = 24, rainMmByOffset = {}, soil } = options;
  const weatherSeries = Array.from({ length: 76 }, (_, index) => ({
    date: addDays(today, index - 60),
    precipMm: rainMmByOffset[index - 60] ?? 0,
    maxC,
    minC: maxC - 10,
  }));
  return {
    today,
    climate,
    forecast: options.forecast ?? weatherSeries.slice(60),
    soil: {
      soilType: 'loam',
      soilAwareWatering: true,
      wateringWeekdays: [3, 7],
      weatherSeries,
      fetchedOn: today,
      ...soil,
    },
    plants: [plant],
    openTasks: options.openTasks ?? [],
    doneTasks: [],
  };
}

const planWatering = (plant, options?) => planWaterings(createInput(plant, options))[0];

/** The dates of the next `count` waterings, if each is done when it is due. */
function listWateringDates(plant, count, options = {}) {
  let today = TODAY;
  return Array.from({ length: count }, () => {
    today = planWatering({ ...plant, lastWateredOn: today }, { ...options, today }).dueOn;
    return today;
  });
}

describe('life stage', () => {
  const plannedTomato = createPlant('Solanum lycopersicum', { plantedOn: getDate(21) });

  test('a tomato with a planting date three weeks ahead gets no watering', () => {
    expect(planWatering(plannedTomato)).toBeUndefined();
  });

  test('a planned tomato is due on its planting date', () => {
    expect(planWatering(plannedTomato, { today: getDate(21) }).dueOn).toBe(getDate(21));
  });

  test.each([
    [
      'a tomato from May, in winter',
      'Solanum lycopersicum',
      '2027-12-15',
      { plantedOn: '2027-05-15' },
    ],
    ['knotweed', 'Reynoutria japonica', TODAY, {}],
    ['giant hogweed', 'Heracleum mantegazzianum', TODAY, {}],
    ['a water lily', 'Nymphaea', TODAY, {}],
    ['a dormant tulip', 'Tulipa', '2027-08-01', {}],
    ['a Lithops that renews its leaves', 'Lithops', '2028-02-01', INDOORS],
  ])('%s gets no watering', (_name, speciesName, today, overrides) => {
    expect(planWatering(createPlant(speciesName, overrides), { today })).toBeUndefined();
  });

  test('a dormant rose is watered in on the day it is added', () => {
    const rose = createPlant('Rosa', { isInGround: true, addedOn: '2028-01-10' });

    expect(planWatering(rose, { today: '2028-01-10', maxC: 5 }).dueOn).toBe('2028-01-10');
  });

  test('projections end before a dry rest', () => {
    const lithops = createPlant('Lithops', { ...INDOORS, addedOn: '2027-10-03' });
    const watering = planWatering(lithops, { today: '2027-10-03' });

    const dates = projectWateringDates(watering, '2027-10-03', { from: TODAY, to: '2028-03-01' });

    expect(dates).toEqual(['2027-10-24']);
  });
});

describe('automatic interval', () => {
  test('a plant that was added in January has the summer interval in July', () => {
    const monstera = createPlant('Monstera', { ...INDOORS, addedOn: '2027-01-10' });

    expect(getCurrentInterval(monstera, { today: '2027-07-10', climate: LEIPZIG })).toBe(
      monstera.careSheet.wateringDays.summer,
    );
  });

  test('lavender in a small pot in Madrid at 38 °C is watered every two days', () => {
    const lavender = createPlant('Lavandula', { potSize: 'small' });

    const dates = listWateringDates(lavender, 3, { climate: MADRID, maxC: 38 });

    expect(dates).toEqual([2, 4, 6].map(getDate));
  });

  test('a shorter interval in a new season makes no watering late', () => {
    const rosemary = createPlant('Salvia rosmarinus', { lastWateredOn: '2028-02-16' });
    const openTasks = [planWatering(rosemary, { today: '2028-02-29' })];

    expect(planWatering(rosemary, { today: '2028-03-01', openTasks }).dueOn).toBe('2028-03-01');
  });

  test('a watering that was left undone keeps its date', () => {
    const rosemary = createPlant('Salvia rosmarinus', { lastWateredOn: TODAY });
    const watering = planWatering(rosemary);

    const replanned = planWatering(rosemary, { today: getDate(10), openTasks: [watering] });

    expect(replanned.dueOn).toBe(watering.dueOn);
  });
});

describe('typed interval', () => {
  const TYPED = { hasCustomInterval: true, wateringEveryDays: 7, lastWateredOn: getDate(-6) };

  test.each([
    ['the watering days', 'Monstera', INDOORS, {}],
    ['rain that fell', 'Pelargonium', {}, { [-1]: 40 }],
    ['dry soil', 'Lactuca sativa', IN_GROUND, {}],
    ['moist soil', 'Betula pendula', IN_GROUND, {}],
    ['a sheet that asks for no watering', 'Nymphaea', {}, {}],
  ])('it is not changed by %s', (_name, speciesName, overrides, rainMmByOffset) => {
    const plant = createPlant(speciesName, { ...TYPED, ...overrides });

    expect(planWatering(plant, { rainMmByOffset }).dueOn).toBe(getDate(1));
  });
});

describe('rain that fell', () => {
  test('an open bed is not due after 78 mm in three days', () => {
    const lettuce = createPlant('Lactuca sativa', { ...IN_GROUND, lastWateredOn: getDate(-5) });

    const watering = planWatering(lettuce, { rainMmByOffset: { [-3]: 26, [-2]: 26, [-1]: 26 } });

    expect(watering).toMatchObject({ dueOn: getDate(2), wateringReason: 'soilMoist' });
  });

  test.each([
    ['watered before', { lastWateredOn: getDate(-3) }],
    ['added today', { addedOn: TODAY }],
  ])('an open pot that was %s is not due after 40 mm yesterday', (_name, overrides) => {
    const pelargonium = createPlant('Pelargonium', overrides);

    expect(planWatering(pelargonium, { rainMmByOffset: { [-1]: 40 } })).toMatchObject({
      dueOn: getDate(2),
      wateringReason: 'rainFell',
    });
  });

  test.each([
    ['40 mm', 'covered', 40],
    ['a shower', 'open', 4],
  ])('%s leaves a pot that is %s due', (_name, exposure, rainMm) => {
    const pelargonium = createPlant('Pelargonium', { exposure, lastWateredOn: getDate(-3) });

    expect(planWatering(pelargonium, { rainMmByOffset: { [-1]: rainMm } }).dueOn).toBe(TODAY);
  });
});

describe('soil', () => {
  const onion = createPlant('Allium cepa', { ...IN_GROUND, lastWateredOn: getDate(-3) });

  test("dry soil advances an onion's watering to today, and gives the reason", () => {
    expect(planWatering(onion, { soil: { soilType: 'sandy' } })).toMatchObject({
      dueOn: TODAY,
      wateringReason: 'soilDry',
    });
  });

  test('dry soil advances a watering by at most half of its interval', () => {
    const garlic = createPlant('Allium sativum', { ...IN_GROUND, lastWateredOn: TODAY });

    expect(planWatering(garlic).dueOn).toBe(getDate(5));
  });

  test('forecast rain skips a watering that dry soil made due', () => {
    expect(planWatering(onion, { rainMmByOffset: { 0: 8 } }).skipReason).toBe('rain expected');
  });

  test('a seedling is due before a grown plant', () => {
    const [seedling, grownPlant] = [-2, -50].map((offset) =>
      createPlant('Solanum lycopersicum', {
        isInGround: true,
        plantedOn: getDate(offset),
        lastWateredOn: TODAY,
      }),
    );

    const dayCount = countDaysBetween(planWatering(seedling).dueOn, planWatering(grownPlant).dueOn);

    expect(dayCount).toBeGreaterThan(0);
  });
});

describe('established plants', () => {
  const birch = createPlant('Betula pendula', IN_GROUND);

  test('a mature birch in Helsinki gets no watering after three dry weeks', () => {
    const rainMmByOffset = { [-50]: 40, [-36]: 40, [-22]: 40 };

    expect(planWatering(birch, { climate: HELSINKI, rainMmByOffset })).toBeUndefined();
  });

  test('it is watered after two dry months', () => {
    expect(planWatering(birch, { climate: HELSINKI })).toMatchObject({
      dueOn: TODAY,
      wateringReason: 'drought',
    });
  });

  test('it gets no watering on the day it is added, even in a drought', () => {
    expect(planWatering({ ...birch, addedOn: TODAY })).toBeUndefined();
  });

  test('a planting date years ago makes a plant established', () => {
    const oldBirch = { ...birch, isEstablished: false, plantedOn: '2015-04-01', addedOn: TODAY };

    expect(planWatering(oldBirch)).toBeUndefined();
  });

  test.each([
    [1, undefined],
    [8, 'weather unavailable'],
  ])('after a weather outage of %i days its watering has the tag %s', (dayCount, weatherTag) => {
    const soil = { weatherSeries: [], fetchedOn: getDate(-dayCount) };

    expect(planWatering(birch, { soil, forecast: [] })?.weatherTag).toBe(weatherTag);
  });
});

describe('rounds', () => {
  const houseplants = careSheets
    .filter((sheet) => sheet.usualExposure === 'indoor' && !sheet.dormancy)
    .filter(({ wateringDays }) => wateringDays.summer >= 3 && wateringDays.summer <= 14)
    .map((sheet) => createPlant(sheet.speciesName, INDOORS));

  test('houseplants are watered in two rounds a week', () => {
    const dates = houseplants.flatMap((plant) => listWateringDates(plant, 5).slice(1));

    expect(new Set(dates.map(getWeekday))).toEqual(new Set([3, 7]));
  });

  test('a round moves no watering by half of its interval or more', () => {
    const shares = houseplants.map((plant) => {
      const dayCount = countDaysBetween(TODAY, listWateringDates(plant, 1)[0]);
      return Math.abs(dayCount / plant.careSheet.wateringDays.summer - 1);
    });

    expect(Math.max(...shares)).toBeLessThan(0.5);
  });

  test('a fern that cannot wait for a round keeps its interval', () => {
    expect(listWateringDates(createPlant('Adiantum', INDOORS), 2)).toEqual([2, 4].map(getDate));
  });

  test("a watering moves to the gardener's weekday, and gives the reason", () => {
    const monstera = createPlant('Monstera', { ...INDOORS, lastWateredOn: TODAY });

    expect(planWatering(monstera, { soil: { wateringWeekdays: [6] } })).toMatchObject({
      dueOn: '2027-06-19',
      wateringReason: 'round',
    });
  });

  test('projections equal the waterings that follow', () => {
    const calathea = createPlant('Calathea', { ...INDOORS, lastWateredOn: TODAY });
    const [, ...laterDates] = listWateringDates(calathea, 6);

    const range = { from: TODAY, to: laterDates.at(-1) };
    expect(projectWateringDates(planWatering(calathea), TODAY, range)).toEqual(laterDates);
  });
});
